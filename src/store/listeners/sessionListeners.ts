import { subscribeToAccount, type Account } from '../../api/authApi';
import { subscribeToUser } from '../../api/userApi';
import type { Unsubscribe } from '../../utils/subscription';
import { listenerSyncChanged } from '../slices/connectivitySlice';
import {
  selectIsOnboarded,
  sessionEnded,
  sessionStarted,
  userReceived,
} from '../slices/sessionSlice';
import type { AppRuntime } from '../store';
import { clearAccountData, signOutUser } from '../thunks/sessionThunks';
import type { ListenerContext } from './context';

/**
 * Follows Firebase Auth. An expired session keeps its unsent data for the same account's next
 * sign-in; another account's sign-in clears it.
 */
export function startAuthListener({ store, services }: AppRuntime): Unsubscribe {
  async function handleAccountChange(account: Account | null): Promise<void> {
    if (account === null) {
      store.dispatch(sessionEnded());
      return;
    }
    const storedAccount = store.getState().session.account;
    if (storedAccount !== null && storedAccount.id !== account.id) {
      await store.dispatch(clearAccountData());
    }
    store.dispatch(sessionStarted(account));
  }

  return subscribeToAccount(services.firebase, handleAccountChange);
}

/** This listener's state also reports that of the others on the main stream. */
export function startProfileListener({ store, services, userId }: ListenerContext): Unsubscribe {
  return subscribeToUser(services.firebase, userId, {
    onData: user => {
      store.dispatch(listenerSyncChanged(true));
      if (user === null && selectIsOnboarded(store.getState())) {
        // Only account deletion removes a profile.
        void store.dispatch(signOutUser());
      } else {
        store.dispatch(userReceived(user));
      }
    },
    onStale: () => store.dispatch(listenerSyncChanged(false)),
  });
}
