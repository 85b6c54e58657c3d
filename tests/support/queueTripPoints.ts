import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { fixAccepted } from '../../src/store/slices/locationSlice';
import { selectUserId } from '../../src/store/slices/sessionSlice';
import { selectActiveTrip, tripStarted } from '../../src/store/slices/tripsSlice';
import type { AppStore } from '../../src/store/store';
import { buildFix } from './builders';
import { buildTrackPoint, buildTrip } from './tripBuilders';

/** Records `pointCount` points (at least 2) in the active trip, or in a new one, and returns it. */
export function queueTripPoints(store: AppStore, pointCount: number) {
  const userId = selectUserId(store.getState())!;
  store.dispatch(tripStarted(buildTrip({ id: randomUUID(), userId })));
  const trip = selectActiveTrip(store.getState())!;
  for (const seq of range(trip.pointCount, trip.pointCount + pointCount)) {
    const { lat, lon, speedMph, recordedAt } = buildTrackPoint(seq);
    const fix = buildFix({ lat, lon, speedMph, recordedAt });
    store.dispatch(fixAccepted(fix, { distanceM: 39, isContinuous: true }));
  }
  return selectActiveTrip(store.getState())!;
}
