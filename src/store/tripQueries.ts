import type { TrackPoint } from '../../domain/trips/track';
import { fetchTrack, type TripKey } from '../api/tripsApi';
import { queryApi } from './queryApi';
import type { RootState } from './rootReducer';
import { selectLocalTrip } from './slices/tripsSlice';
import { readArchivedPoints, readLocalTrack } from './trackArchive';

export const { useTrackQuery, useArchivedPointsQuery } = queryApi.injectEndpoints({
  endpoints: build => ({
    /** An ended trip's points: from the device while it is queued, and then from the server. */
    track: build.query<TrackPoint[], TripKey>({
      async queryFn(trip, { getState }, _options, runApiCall) {
        const localTrip = selectLocalTrip(getState() as RootState, trip.id);
        const { data, error } = await runApiCall(({ firebase, storage }) =>
          localTrip ? readLocalTrack(storage, localTrip) : fetchTrack(firebase, trip),
        );
        return error ? { error } : { data: data as TrackPoint[] };
      },
    }),
    archivedPoints: build.query<TrackPoint[], { tripId: string; chunkCount: number }>({
      query:
        ({ tripId, chunkCount }) =>
        ({ storage }) =>
          readArchivedPoints(storage, tripId, chunkCount),
    }),
  }),
});
