import { useConfirm } from '../contexts/ConfirmContext';
import { useAppStore } from '../store/hooks';
import { selectPlanInProgress } from '../store/slices/floatPlansSlice';
import { closeFloatPlan } from '../store/thunks/floatPlansThunks';

/** Returns a function that offers to mark the user's open float plan returned, if there is one. */
export function useMarkReturnedOffer(): () => Promise<void> {
  const store = useAppStore();
  const requestConfirmation = useConfirm();

  return async () => {
    const plan = selectPlanInProgress(store.getState());
    if (plan === null) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Back ashore?',
      message: `Mark your float plan to ${plan.destLabel} returned. That ends the watch and sends your contacts the all-clear.`,
      confirmLabel: 'Mark returned',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) {
      store.dispatch(closeFloatPlan(plan.id, 'returned'));
    }
  };
}
