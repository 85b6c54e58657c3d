import { useAppSelector } from '../store/hooks';
import { selectClockErrorMs } from '../store/slices/locationSlice';
import { useNow } from './useNow';

/** `useNow` corrected for a known error of the phone's clock, for the age of a server timestamp. */
export function useServerNow(): number {
  return useNow() - (useAppSelector(selectClockErrorMs) ?? 0);
}
