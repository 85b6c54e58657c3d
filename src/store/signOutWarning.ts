import type { RootState } from './rootReducer';
import { selectPendingCommands } from './slices/commandsSlice';
import { selectHasUnsentSos, selectIsSosActive } from './slices/sosSlice';
import { selectActiveTrip, selectHasUnsentTrips } from './slices/tripsSlice';

/** Returns what signing out now would lose or leave running, or null when there is nothing. */
export function selectSignOutWarning(state: RootState): string | null {
  const warnings = [
    selectHasUnsentSos(state) && 'Your latest SOS update has not been delivered and will be lost.',
    selectIsSosActive(state) && 'Your SOS will stop getting your position.',
    selectActiveTrip(state) && 'Your trip will stop recording.',
    selectHasUnsentTrips(state) && 'Trip points that have not uploaded will be lost.',
    selectPendingCommands(state).length > 0 &&
      'Changes that are waiting for a signal will be lost.',
  ].filter(Boolean);
  return warnings.length > 0 ? warnings.join(' ') : null;
}
