import {
  removeCrewMemberEndpoint,
  setLocationSharingEndpoint,
  setTrustedContactEndpoint,
  stopAllSharingEndpoint,
} from '../../../domain/crew/endpoints';
import type { ShareDuration } from '../../../domain/crew/sharing';
import { createInviteCode } from '../../api/crewApi';
import { createPendingInputsSelector, enqueueCommand } from '../slices/commandsSlice';
import { crewReceived } from '../slices/crewSlice';
import type { AppThunk } from '../store';
import { changeVisibility } from './sessionThunks';

const selectPendingSharingInputs = createPendingInputsSelector(setLocationSharingEndpoint);

export function requestInviteCode({
  shouldReplace,
}: {
  shouldReplace: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    dispatch(crewReceived(await createInviteCode(firebase, shouldReplace)));
  };
}

function changeSharing(
  memberId: string,
  shareLocation: boolean,
  durationHours: ShareDuration,
): AppThunk {
  return dispatch => {
    dispatch(
      enqueueCommand(
        setLocationSharingEndpoint,
        { memberId, shareLocation, durationHours, requestedAt: Date.now() },
        {
          key: memberId,
          refusalMessage: 'Sharing did not change.',
          // An end time can shorten sharing that is already on.
          restrictsVisibility: !shareLocation || durationHours !== null,
        },
      ),
    );
  };
}

export function startSharing(memberId: string, durationHours: ShareDuration): AppThunk {
  return changeSharing(memberId, true, durationHours);
}

export function stopSharing(memberId: string): AppThunk {
  return changeSharing(memberId, false, null);
}

export function stopAllSharing(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      enqueueCommand(
        stopAllSharingEndpoint,
        {},
        { key: 'all', refusalMessage: 'Sharing did not stop.', restrictsVisibility: true },
      ),
    );
    // These replace earlier pending commands, which would be sent first and reveal the position.
    dispatch(changeVisibility('hidden'));
    for (const { memberId } of selectPendingSharingInputs(getState())) {
      dispatch(stopSharing(memberId));
    }
  };
}

export function changeTrustedContact(memberId: string, trustedContact: boolean): AppThunk {
  return dispatch => {
    dispatch(
      enqueueCommand(
        setTrustedContactEndpoint,
        { memberId, trustedContact },
        { key: memberId, refusalMessage: 'Your trusted contacts did not change.' },
      ),
    );
  };
}

/** Also declines a received invite and cancels a sent one. */
export function removeCrewMember(memberId: string): AppThunk {
  return (dispatch, getState) => {
    // A pending command that starts sharing would be sent before the removal.
    if (selectPendingSharingInputs(getState()).some(input => input.memberId === memberId)) {
      dispatch(stopSharing(memberId));
    }
    dispatch(
      enqueueCommand(
        removeCrewMemberEndpoint,
        { memberId },
        { key: memberId, refusalMessage: 'Your crew did not change.', restrictsVisibility: true },
      ),
    );
  };
}
