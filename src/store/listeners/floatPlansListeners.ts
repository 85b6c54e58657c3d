import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';

export function startFloatPlansListeners(_context: ListenerContext): Unsubscribe {
  return combineSubscriptions([]);
}
