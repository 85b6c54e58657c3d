import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';

export function startSosListeners(_context: ListenerContext): Unsubscribe {
  return combineSubscriptions([]);
}
