import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';

export function startBillingListeners(_context: ListenerContext): Unsubscribe {
  return combineSubscriptions([]);
}
