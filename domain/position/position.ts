import type { Coordinates } from '../geo/coordinates';
import { encodeGeohash, GEOHASH_PRECISION, POSITION_CELL_PRECISION } from '../geo/geohash';
import type { ProfileNames, User, Visibility } from '../user/user';

/** Five statute miles: the radius of nearby boaters and of a public SOS. */
export const NEARBY_RADIUS_M = 8050;

/** A reading from the device, before filtering. An unknown speed or heading is null. */
export interface LocationFix extends Coordinates {
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number;
  recordedAt: number;
}

/** A fix that the filter accepted, with its speed resolved. */
export interface FilteredFix extends Coordinates {
  speedMph: number;
  headingDeg: number | null;
  accuracyM: number;
  recordedAt: number;
}

/** `positions/{uid}`: a user's live position. */
export interface Position extends FilteredFix, ProfileNames {
  userId: string;
  tripId: string | null;
  visibility: Visibility;
  geohash: string;
  geohashCell: string;
}

export function createPosition(
  user: Pick<User, 'id' | 'displayName' | 'boatName' | 'visibility'>,
  fix: FilteredFix,
  tripId: string | null = null,
): Position {
  const geohash = encodeGeohash(fix, GEOHASH_PRECISION);
  return {
    userId: user.id,
    displayName: user.displayName,
    boatName: user.boatName,
    visibility: user.visibility,
    lat: fix.lat,
    lon: fix.lon,
    speedMph: fix.speedMph,
    headingDeg: fix.headingDeg,
    accuracyM: fix.accuracyM,
    recordedAt: fix.recordedAt,
    tripId,
    geohash,
    geohashCell: geohash.slice(0, POSITION_CELL_PRECISION),
  };
}
