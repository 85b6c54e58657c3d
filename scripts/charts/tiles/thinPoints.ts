import { groupBy } from 'es-toolkit';

import type { ChartPointFeature } from '../../../domain/charts/chartFeatures';
import { MIN_HARBOR_ZOOM } from '../../../domain/charts/tileFormat';
import type { ChartPoint } from '../features/chartContent';
import { isPointInRegion } from '../geometry';
import type { Region } from '../geometry';
import { UNITS_PER_POINT } from '../units';

/** The least distance between two points of one kind, in screen points. */
const SPACINGS: Record<ChartPointFeature['kind'], { overview: number; harbor: number }> = {
  aid: { overview: 26, harbor: 0 },
  hazard: { overview: 110, harbor: 40 },
  zone: { overview: 120, harbor: 80 },
  laneArrow: { overview: 24, harbor: 24 },
  sounding: { overview: 44, harbor: 46 },
  placeName: { overview: 64, harbor: 48 },
};

/** Kinds that would otherwise line every shore and cover the coastline. */
const OFFSHORE_KINDS: ChartPointFeature['kind'][] = ['hazard', 'sounding'];

/**
 * Keeps the points of each kind in order of rank, omitting those near a kept one, so the
 * shallowest sounding stays. Hazards and soundings inside `shore` are omitted too.
 */
export function thinPoints(points: ChartPoint[], zoom: number, shore: Region): ChartPoint[] {
  return Object.values(groupBy(points, ({ feature }) => feature.kind)).flatMap(group => {
    const { kind } = group[0].feature;
    const spacing =
      SPACINGS[kind][zoom < MIN_HARBOR_ZOOM ? 'overview' : 'harbor'] * UNITS_PER_POINT;
    const keptPoints: ChartPoint[] = [];
    const isCrowded = ({ position: { x, y } }: ChartPoint): boolean =>
      keptPoints.some(
        ({ position }) => (position.x - x) ** 2 + (position.y - y) ** 2 < spacing ** 2,
      );
    const isOnShore = ({ position }: ChartPoint): boolean =>
      OFFSHORE_KINDS.includes(kind) && isPointInRegion(position, shore);

    for (const point of group.toSorted((a, b) => a.rank - b.rank)) {
      if (point.isRequired || !(isCrowded(point) || isOnShore(point))) {
        keptPoints.push(point);
      }
    }
    return keptPoints;
  });
}
