import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';

export function startPushListeners(_context: ListenerContext): Unsubscribe {
  return combineSubscriptions([]);
}
