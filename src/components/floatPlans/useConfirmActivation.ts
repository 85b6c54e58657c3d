import type { FloatPlanDetails } from '../../../domain/floatPlans/details';
import { formatWatchTerms } from '../../../domain/floatPlans/statusText';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';

/** Returns a function that says what contacts will see, and resolves to whether the owner agreed. */
export function useConfirmActivation(): (details: FloatPlanDetails) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  const members = useAppSelector(selectActiveMembers);
  return details =>
    requestConfirmation({
      title: 'Activate this plan?',
      message: `${formatWatchTerms(details, members, Date.now())}\n\nYour contacts will see the plan. If you’re overdue, they also get your last position, even if you don’t share your location with them.`,
      confirmLabel: 'Activate',
      cancelLabel: 'Not yet',
    });
}
