import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';

export function startTrackingListeners(_context: ListenerContext): Unsubscribe {
  return combineSubscriptions([]);
}
