import type { FilteredFix } from '../position/position';
import type { TrackPoint } from '../trips/track';
import type { ProfileNames } from '../user/user';

/**
 * For each trip id, the first `seq` that the viewer lacks. A trip uploads in `seq` order, so the
 * cursor also finds points that arrive long after they were recorded.
 */
export type TrackCursor = Record<string, number>;

export interface SharedTrack {
  tripId: string;
  nextSeq: number;
  points: TrackPoint[];
}

/** In a response, `tracks` lists every shared trip, with only the points from the cursor on. */
export interface ActiveViewerUpdate extends ProfileNames {
  state: 'active';
  serverTime: number;
  expiresAt: number;
  /** Null until the owner uploads a fix that was recorded after the link was created. */
  position: FilteredFix | null;
  tracks: SharedTrack[];
}

/** The response to one poll. Expired, revoked and unknown tokens are indistinguishable. */
export type ViewerUpdate = ActiveViewerUpdate | { state: 'ended' };

export function getTrackCursor(tracks: SharedTrack[]): TrackCursor {
  return Object.fromEntries(tracks.map(({ tripId, nextSeq }) => [tripId, nextSeq]));
}

/** Appends the points of `additions`. A trip that `additions` omits was deleted, and is dropped. */
export function mergeTracks(tracks: SharedTrack[], additions: SharedTrack[]): SharedTrack[] {
  return additions.map(addition => {
    const knownPoints = tracks.find(({ tripId }) => tripId === addition.tripId)?.points ?? [];
    return { ...addition, points: [...knownPoints, ...addition.points] };
  });
}
