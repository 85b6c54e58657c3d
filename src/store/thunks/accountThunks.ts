import { requestAccountDeletion } from '../../api/accountApi';
import { reauthenticateWith, type Credential } from '../../api/authApi';
import { showToast } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { unregisterPushDevice } from './pushThunks';
import { signOutUser } from './sessionThunks';
import { endTripBeforeSignOut } from './tripThunks';

/** Tells the server, if it is reachable, that this device no longer records or receives. */
export function releaseDeviceAndSignOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(endTripBeforeSignOut()), dispatch(unregisterPushDevice())]);
    await dispatch(signOutUser());
  };
}

export function deleteOwnAccount(credential: Credential): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    await reauthenticateWith(firebase, credential);
    const { hasAppleRevocationFailed } = await requestAccountDeletion(
      firebase,
      credential.provider === 'apple' ? credential : null,
    );
    await dispatch(signOutUser());
    dispatch(
      hasAppleRevocationFailed
        ? showToast(
            'Account deleted. Also remove Sternlight under Sign in with Apple in your Apple Account.',
            'info',
          )
        : showToast('Account deleted.'),
    );
  };
}
