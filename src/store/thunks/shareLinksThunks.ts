import {
  revokeShareLinkEndpoint,
  type LinkDurationHours,
} from '../../../domain/shareLinks/shareLink';
import { createShareLink } from '../../api/shareLinksApi';
import { enqueueCommand } from '../slices/commandsSlice';
import { linkCreated } from '../slices/shareLinksSlice';
import { showToast } from '../slices/toastSlice';
import type { AppThunk } from '../store';

export function requestShareLink(durationHours: LinkDurationHours): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    const link = await createShareLink(firebase, { durationHours, requestedAt: Date.now() });
    dispatch(linkCreated(link));
    dispatch(showToast('Link created. Copy or share it.'));
  };
}

export function revokeShareLink(linkId: string): AppThunk {
  return dispatch => {
    dispatch(
      enqueueCommand(
        revokeShareLinkEndpoint,
        { linkId },
        { key: linkId, refusalMessage: 'The link was not revoked.', restrictsVisibility: true },
      ),
    );
  };
}
