import { subscribeToCrew, subscribeToMembers } from '../../api/crewApi';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import { crewReceived, membersListenerFailed, membersReceived } from '../slices/crewSlice';
import type { ListenerContext } from './context';

export function startCrewListeners({ store, services, userId }: ListenerContext): Unsubscribe {
  return combineSubscriptions([
    subscribeToCrew(services.firebase, userId, {
      onData: crew => store.dispatch(crewReceived(crew)),
    }),
    subscribeToMembers(services.firebase, userId, {
      onData: members => store.dispatch(membersReceived(members)),
      onStale: () => store.dispatch(membersListenerFailed()),
    }),
  ]);
}
