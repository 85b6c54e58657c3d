import {
  createUser,
  setVisibilityEndpoint,
  type ProfileNames,
  type Visibility,
} from '../../../domain/user/user';
import { endAuthSession } from '../../api/authApi';
import { storeNewUser, updateUserNames } from '../../api/userApi';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage';
import { queryApi } from '../queryApi';
import { enqueueCommand } from '../slices/commandsSlice';
import { accountCleared, sessionEnded, userReceived } from '../slices/sessionSlice';
import type { AppThunk } from '../store';

/** Updates the profile, or creates it. A new profile is hidden until its owner chooses otherwise. */
export function saveProfile(names: ProfileNames): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    const { account, user, safetyAckAt } = getState().session;
    if (user !== null) {
      await updateUserNames(firebase, user.id, names);
      dispatch(userReceived({ ...(getState().session.user ?? user), ...names }));
      return;
    }
    if (account === null || safetyAckAt === null) {
      throw new Error('A new profile requires session.account and session.safetyAckAt');
    }
    const newUser = createUser(
      { id: account.id, ...names, visibility: 'hidden', safetyAckAt },
      Date.now(),
    );
    await storeNewUser(firebase, newUser);
    dispatch(userReceived(newUser));
  };
}

export function changeVisibility(visibility: Visibility): AppThunk {
  return dispatch => {
    dispatch(
      enqueueCommand(
        setVisibilityEndpoint,
        { visibility, requestedAt: Date.now() },
        {
          key: 'visibility',
          refusalMessage: 'Your visibility did not change.',
          restrictsVisibility: visibility !== 'visible',
        },
      ),
    );
  };
}

/** Removes the account's state, stored keys and notifications from the device. */
export function clearAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, notifications }) => {
    // Ending the session first stops the listeners, which would otherwise refill the slices.
    dispatch(sessionEnded());
    dispatch(accountCleared());
    dispatch(queryApi.util.resetApiState());
    const accountKeys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(ACCOUNT_KEY_PREFIX),
    );
    await Promise.all(accountKeys.map(key => storage.removeItem(key)));
    await notifications.cancelAllNotifications();
  };
}

export function signOutUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    await endAuthSession(firebase);
    await dispatch(clearAccountData());
  };
}
