import { METERS_PER_FOOT, METERS_PER_MILE } from '../../../domain/units';

const SCALE_STEPS = [
  ...[20, 50, 100, 200, 500, 1000].map(feet => ({
    label: `${feet} ft`,
    distanceM: feet * METERS_PER_FOOT,
  })),
  ...[0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500].map(miles => ({
    label: `${miles} mi`,
    distanceM: miles * METERS_PER_MILE,
  })),
];

/** Returns the longest round distance whose bar fits in `maxWidth` points. */
export function calculateScaleBar(
  metersPerPoint: number,
  maxWidth: number,
): { label: string; width: number } {
  const fittingSteps = SCALE_STEPS.filter(step => step.distanceM / metersPerPoint <= maxWidth);
  const { label, distanceM } = fittingSteps.at(-1) ?? SCALE_STEPS[0];
  return { label, width: distanceM / metersPerPoint };
}
