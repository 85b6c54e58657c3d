import { subscribeToUnrevokedLinks } from '../../api/shareLinksApi';
import type { Unsubscribe } from '../../utils/subscription';
import { linksListenerFailed, linksReceived } from '../slices/shareLinksSlice';
import type { ListenerContext } from './context';

export function startShareLinksListeners({
  store,
  services,
  userId,
}: ListenerContext): Unsubscribe {
  return subscribeToUnrevokedLinks(services.firebase, userId, {
    onData: links => store.dispatch(linksReceived(links)),
    onStale: () => store.dispatch(linksListenerFailed()),
  });
}
