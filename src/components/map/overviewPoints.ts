import type { ChartMetadata } from '../../../domain/charts/chartArchive';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDestination } from '../../../domain/geo/geodesy';
import { METERS_PER_MILE } from '../../../domain/units';

/** San Francisco Bay, which the default chart covers. */
export const DEFAULT_CENTER: Coordinates = { lat: 37.835, lon: -122.42 };
const SURROUNDING_RADIUS_M = 2.25 * METERS_PER_MILE;

/** Returns points whose frame shows `center` together with the closer nearby boats. */
export function getSurroundingPoints(center: Coordinates): Coordinates[] {
  return [90, 270].map(bearingDeg =>
    calculateDestination(center, SURROUNDING_RADIUS_M, bearingDeg),
  );
}

/**
 * Returns what to frame for a user with no position: the crew, or else the chart. Null keeps the
 * camera at `DEFAULT_CENTER`.
 */
export function getOverviewPoints(
  crewPositions: Coordinates[],
  chartBounds: ChartMetadata['bounds'] | undefined,
): Coordinates[] | null {
  if (crewPositions.length > 0) {
    return crewPositions;
  }
  if (chartBounds !== undefined) {
    const { west, south, east, north } = chartBounds;
    const { lat, lon } = DEFAULT_CENTER;
    if (lat < south || lat > north || lon < west || lon > east) {
      return [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ];
    }
  }
  return null;
}
