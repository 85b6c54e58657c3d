import { subscribeToOwnPlans, subscribeToWatchedPlans } from '../../api/floatPlansApi';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import { ownPlansReceived, planSyncLost, watchedPlansReceived } from '../slices/floatPlansSlice';
import type { ListenerContext } from './context';
import { startFloatPlanReminders } from './floatPlanReminders';

export function startFloatPlansListeners(context: ListenerContext): Unsubscribe {
  const { store, services, userId } = context;
  return combineSubscriptions([
    subscribeToOwnPlans(services.firebase, userId, {
      onData: plans => store.dispatch(ownPlansReceived(plans)),
    }),
    subscribeToWatchedPlans(services.firebase, userId, {
      onData: plans => store.dispatch(watchedPlansReceived(plans)),
      onStale: () => store.dispatch(planSyncLost()),
    }),
    startFloatPlanReminders(context),
  ]);
}
