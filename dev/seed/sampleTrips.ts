import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
} from '../../domain/geo/geodesy';
import type { LocationFix } from '../../domain/position/position';
import { SECOND_MS } from '../../domain/time';
import type { TripMode } from '../../domain/trips/trip';
import { MPH_PER_MPS } from '../../domain/units';

const FIX_INTERVAL_S = 5;
const WAYPOINT_RADIUS_M = 25;
/** The boat slows down within this distance of either end. */
const HARBOR_RADIUS_M = 500;
const HARBOR_SPEED_RATIO = 0.25;

export interface SampleTrip {
  id: string;
  title: string;
  mode: TripMode;
  ageDays: number;
  departure: { hours: number; minutes: number };
  speedMph: number;
  /** `[lat, lon]` pairs in San Francisco Bay. */
  waypoints: [number, number][];
}

// prettier-ignore
export const SAILING_TRIPS: SampleTrip[] = [
  {
    id: 'ayala-cove', title: 'Gashouse Cove to Ayala Cove', mode: 'background',
    ageDays: 2, departure: { hours: 10, minutes: 12 }, speedMph: 5.6,
    waypoints: [[37.8095, -122.4325], [37.8155, -122.4445], [37.8115, -122.4525], [37.8215, -122.4625], [37.8175, -122.4705], [37.8305, -122.4665], [37.8465, -122.4655], [37.8585, -122.4545], [37.8675, -122.4445], [37.8705, -122.4385], [37.8688, -122.4362]],
  },
  {
    id: 'angel-island', title: 'Around Angel Island', mode: 'background',
    ageDays: 6, departure: { hours: 11, minutes: 40 }, speedMph: 5.9,
    waypoints: [[37.8585, -122.4745], [37.8485, -122.4585], [37.8465, -122.4345], [37.8475, -122.4135], [37.8605, -122.4085], [37.8765, -122.4185], [37.8785, -122.4305], [37.8695, -122.4445], [37.8575, -122.4565], [37.8565, -122.4675], [37.8592, -122.4752]],
  },
  {
    id: 'south-beach', title: 'Sausalito to South Beach', mode: 'background',
    ageDays: 13, departure: { hours: 13, minutes: 5 }, speedMph: 6.4,
    waypoints: [[37.8585, -122.4745], [37.8445, -122.4625], [37.8365, -122.4405], [37.8335, -122.4185], [37.8165, -122.4005], [37.8015, -122.3855], [37.7905, -122.3815], [37.7825, -122.3825]],
  },
  {
    id: 'paradise-cove', title: 'Berkeley Marina to Paradise Cove', mode: 'foreground',
    ageDays: 27, departure: { hours: 9, minutes: 25 }, speedMph: 5.1,
    waypoints: [[37.8665, -122.3225], [37.8785, -122.3505], [37.8665, -122.3655], [37.8845, -122.3905], [37.8745, -122.4055], [37.8925, -122.4285], [37.8985, -122.4485], [37.8975, -122.4555]],
  },
];

// prettier-ignore
export const KAYAK_TRIPS: SampleTrip[] = [
  {
    id: 'crissy-field', title: 'Aquatic Park to Crissy Field', mode: 'foreground',
    ageDays: 3, departure: { hours: 8, minutes: 20 }, speedMph: 3.1,
    waypoints: [[37.8112, -122.4235], [37.8122, -122.4285], [37.8108, -122.4365], [37.8102, -122.4445], [37.8082, -122.4525], [37.8072, -122.4605]],
  },
  {
    id: 'richardson-bay', title: 'Around Richardson Bay', mode: 'foreground',
    ageDays: 10, departure: { hours: 16, minutes: 45 }, speedMph: 2.9,
    waypoints: [[37.8645, -122.4845], [37.8715, -122.4925], [37.8795, -122.4905], [37.8765, -122.4805], [37.8665, -122.4745], [37.8635, -122.4825]],
  },
];

/** Returns the fixes of a boat that follows the waypoints, with gusts and an unsteady helm. */
export function simulateFixes(
  { waypoints, speedMph }: SampleTrip,
  startedAt: number,
): LocationFix[] {
  const [start, ...targets] = waypoints.map(([lat, lon]) => ({ lat, lon }));
  const end = targets[targets.length - 1];
  const fixes: LocationFix[] = [];
  let position = start;

  for (const target of targets) {
    while (calculateDistanceM(position, target) > WAYPOINT_RADIUS_M) {
      const elapsedS = fixes.length * FIX_INTERVAL_S;
      const harborDistanceM = Math.min(
        calculateDistanceM(position, start),
        calculateDistanceM(position, end),
      );
      const harborRatio = Math.min(HARBOR_SPEED_RATIO + harborDistanceM / HARBOR_RADIUS_M, 1);
      const gustRatio = 1 + 0.2 * Math.sin(elapsedS / 640) + 0.08 * Math.sin(elapsedS / 130);
      const speedMps = (speedMph / MPH_PER_MPS) * harborRatio * gustRatio;
      const headingDeg =
        (calculateBearingDeg(position, target) + 9 * Math.sin(elapsedS / 70) + 360) % 360;
      const recordedAt = startedAt + elapsedS * SECOND_MS;
      fixes.push({ ...position, speedMps, headingDeg, accuracyM: 5, recordedAt });
      position = calculateDestination(position, speedMps * FIX_INTERVAL_S, headingDeg);
    }
  }
  return fixes;
}
