import { isOpen } from '../../domain/floatPlans/floatPlan';
import type { RootState } from './rootReducer';
import { selectPendingCommands } from './slices/commandsSlice';
import { selectOwnOpenPlan, selectWatchedPlans } from './slices/floatPlansSlice';
import { selectHasUnsentSos, selectIsSosActive } from './slices/sosSlice';
import { selectActiveTrip, selectHasUnsentTrips } from './slices/tripsSlice';

/** Returns what signing out now would lose or leave running, or null when there is nothing. */
export function selectSignOutWarning(state: RootState): string | null {
  const warnings = [
    selectHasUnsentSos(state) && 'Your latest SOS update has not been delivered and will be lost.',
    selectIsSosActive(state) && 'Your SOS will stop getting your position.',
    selectOwnOpenPlan(state) &&
      'Your float plan stays active, so your contacts will be alerted if it is not marked returned.',
    selectWatchedPlans(state).some(isOpen) &&
      'This phone will not alert you if a float plan you are watching is overdue.',
    selectActiveTrip(state) && 'Your trip will stop recording.',
    selectHasUnsentTrips(state) && 'Trip points that have not uploaded will be lost.',
    selectPendingCommands(state).length > 0 &&
      'Changes that are waiting for a signal will be lost.',
  ].filter(Boolean);
  return warnings.length > 0 ? warnings.join(' ') : null;
}
