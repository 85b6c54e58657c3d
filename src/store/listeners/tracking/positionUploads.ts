import { noop } from 'es-toolkit';

import { calculateClockErrorMs } from '../../../../domain/position/clock';
import { createPosition, type Position } from '../../../../domain/position/position';
import { isFixDue } from '../../../../domain/position/uploadInterval';
import { deletePosition, fetchServerTime, storePosition } from '../../../api/positionApi';
import type { Unsubscribe } from '../../../utils/subscription';
import type { RootState } from '../../rootReducer';
import { selectIsVisibilityRestrictionPending } from '../../slices/commandsSlice';
import { selectHasLocationPermission } from '../../slices/deviceSlice';
import {
  clockChecked,
  positionUploadAnswered,
  positionUploadStarted,
  positionWithdrawn,
  selectIsLocationDenied,
} from '../../slices/locationSlice';
import { selectUser } from '../../slices/sessionSlice';
import { selectIsLinkAwaitingPosition } from '../../slices/shareLinksSlice';
import { selectIsSosActive, selectIsSosActiveElsewhere } from '../../slices/sosSlice';
import {
  selectActiveTrip,
  selectAreActiveTripsKnown,
  selectRemoteTrip,
} from '../../slices/tripsSlice';
import type { ListenerContext } from '../context';
import { startUploadLoop } from '../uploadLoop';
import { submitWrite } from './submitWrite';

/** During an SOS or a trip, only the device that started it publishes the account's position. */
function selectIsPublishingDevice(state: RootState): boolean {
  if (selectIsSosActive(state)) {
    return true;
  }
  if (selectIsSosActiveElsewhere(state)) {
    return false;
  }
  if (selectActiveTrip(state) !== null) {
    return true;
  }
  return selectAreActiveTripsKnown(state) && selectRemoteTrip(state) === null;
}

function selectCanPublish(state: RootState): boolean {
  return (
    selectHasLocationPermission(state) &&
    selectIsPublishingDevice(state) &&
    !selectIsVisibilityRestrictionPending(state)
  );
}

function selectDuePosition(state: RootState): Position | null {
  const { latestFix, lastUpload, sequenceStartedAt } = state.location;
  const user = selectUser(state);
  if (latestFix === null || user === null || !selectCanPublish(state)) {
    return null;
  }
  const isDue =
    lastUpload === null ||
    isFixDue(latestFix, lastUpload.recordedAt) ||
    (sequenceStartedAt !== null && lastUpload.recordedAt < sequenceStartedAt) ||
    selectIsLinkAwaitingPosition(state) ||
    // An upload that races a change of visibility is refused.
    lastUpload.visibility !== user.visibility;
  return isDue ? createPosition(user, latestFix, selectActiveTrip(state)?.id) : null;
}

function selectNextItem(state: RootState): Position | 'withdrawal' | null {
  const mustWithdraw =
    selectIsLocationDenied(state) &&
    state.location.hasPublishedPosition &&
    selectIsPublishingDevice(state);
  return mustWithdraw ? 'withdrawal' : selectDuePosition(state);
}

/** Publishes the newest fix as the live position, and deletes that when location is denied. */
export function startPositionUploads(context: ListenerContext): Unsubscribe {
  const { store, services, userId } = context;
  const { firebase } = services;
  let isClockVerified = false;

  async function checkClock(): Promise<void> {
    const clockErrorMs = calculateClockErrorMs(await fetchServerTime(firebase), Date.now());
    isClockVerified = clockErrorMs === null;
    store.dispatch(clockChecked(clockErrorMs));
  }

  async function publishPosition(position: Position): Promise<void> {
    store.dispatch(positionUploadStarted());
    const isStored = await submitWrite(context, 'live position', storePosition(firebase, position));
    store.dispatch(positionUploadAnswered(position));
    // A clock that is behind can go unrefused, while other boaters discard its positions as old.
    if (!isStored || !isClockVerified) {
      // A failed check is repeated after the next upload.
      checkClock().catch(noop);
    }
  }

  async function withdrawPosition(): Promise<void> {
    await submitWrite(context, 'deletion of the live position', deletePosition(firebase, userId));
    store.dispatch(positionWithdrawn());
  }

  return startUploadLoop(store, {
    selectNextItem,
    uploadItem: item => (item === 'withdrawal' ? withdrawPosition() : publishPosition(item)),
  });
}
