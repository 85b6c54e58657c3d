import { SECOND_MS } from '../../domain/time';
import { useNow } from './useNow';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the time against which the expiry and age of alerts and observations are shown. */
export function useAlertClock(): number {
  return useNow(REFRESH_INTERVAL_MS);
}
