import type { FilteredFix } from '../position/position';
import { MINUTE_MS } from '../time';

const MAX_IMPORT_AGE_MS = 15 * MINUTE_MS;
const MAX_FIX_AGE_MS = 30 * MINUTE_MS;

export const ALERT_IMPORT_PATH = 'weatherImports/alerts';

/** The document at `ALERT_IMPORT_PATH`: the latest poll that the alert feed answered. */
export interface AlertImport {
  checkedAt: number;
  /** False when a page, message or zone could not be read, so that an alert may be missing. */
  isComplete: boolean;
}

export type SyncState = 'loading' | 'synced' | 'stale';

/** Only `current` means that the list of alerts for the user's position is known to be whole. */
export type AlertsStatus =
  | 'noPosition'
  | 'loading'
  | 'offline'
  | 'weatherUnavailable'
  | 'weatherIncomplete'
  | 'oldPosition'
  | 'current';

export interface AlertsStatusInputs {
  fix: FilteredFix | null;
  syncState: SyncState;
  alertImport: AlertImport | null;
}

export function isFixRecent(fix: FilteredFix, now: number): boolean {
  return now - fix.recordedAt <= MAX_FIX_AGE_MS;
}

/** Returns why weather alerts may be missing for every position, or null when none are. */
export function findImportProblem(
  alertImport: AlertImport | null,
  now: number,
): 'weatherUnavailable' | 'weatherIncomplete' | null {
  if (alertImport === null || now - alertImport.checkedAt > MAX_IMPORT_AGE_MS) {
    return 'weatherUnavailable';
  }
  return alertImport.isComplete ? null : 'weatherIncomplete';
}

export function getAlertsStatus(
  { fix, syncState, alertImport }: AlertsStatusInputs,
  now: number,
): AlertsStatus {
  if (fix === null) {
    return 'noPosition';
  }
  if (syncState !== 'synced') {
    return syncState === 'loading' ? 'loading' : 'offline';
  }
  return findImportProblem(alertImport, now) ?? (isFixRecent(fix, now) ? 'current' : 'oldPosition');
}
