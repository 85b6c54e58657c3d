import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';

/** Returns the device time, often enough for figures that show whole minutes. */
export function usePlanClock(): number {
  return useNow(5 * SECOND_MS);
}
