import { around } from 'geokdbush';

import type { ChartPlaceKind } from '../charts/chartFeatures';
import { formatCoordinates } from '../format/coordinates';
import type { Coordinates } from '../geo/coordinates';
import type { Gazetteer } from './gazetteer';
import { createSpatialIndex } from './spatialIndex';

/** Most specific first. A place is stored as one point, so a radius stands in for its extent. */
const LOOKUP_TIERS: { kinds: ChartPlaceKind[]; radiusKm: number }[] = [
  { kinds: ['marina'], radiusKm: 0.3 },
  { kinds: ['marina', 'cove', 'point'], radiusKm: 0.5 },
  { kinds: ['cove', 'point', 'island', 'land', 'channel', 'bay', 'water', 'town'], radiusKm: 1.5 },
  { kinds: ['bay', 'town'], radiusKm: 5 },
];

/** Returns a function that gives the most specific name at a position, else its coordinates. */
export function createReverseLookup(gazetteer: Gazetteer): (position: Coordinates) => string {
  const spatialIndex = createSpatialIndex(gazetteer.lats, gazetteer.lons);

  return position => {
    for (const { kinds, radiusKm } of LOOKUP_TIERS) {
      const placeIndexes = around(spatialIndex, position.lon, position.lat, 1, radiusKm, index =>
        kinds.includes(gazetteer.kinds[index]),
      );
      if (placeIndexes.length > 0) {
        return gazetteer.names[placeIndexes[0]];
      }
    }
    return formatCoordinates(position);
  };
}
