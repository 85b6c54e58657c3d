import type { FilteredFix } from '../../../domain/position/position';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/slices/boatsSlice';

const MAX_CURRENT_FIX_AGE_MS = 2 * MINUTE_MS;

interface OwnFix {
  /** Null before the first fix, and without the location permission. */
  fix: FilteredFix | null;
  /** False when `fix` is only the last known position. */
  isCurrent: boolean;
  now: number;
}

export function useOwnFix(): OwnFix {
  const now = useNow(10 * SECOND_MS);
  const fix = useAppSelector(selectOwnFix);
  return { fix, isCurrent: fix !== null && now - fix.recordedAt <= MAX_CURRENT_FIX_AGE_MS, now };
}
