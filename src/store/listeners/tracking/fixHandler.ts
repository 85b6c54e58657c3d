import { filterFix, INITIAL_FIX_FILTER } from '../../../../domain/position/fixFilter';
import type { LocationFix } from '../../../../domain/position/position';
import { fixAccepted } from '../../slices/locationSlice';
import type { AppRuntime } from '../../store';

export type FixHandler = (fix: LocationFix) => void;

/** Returns the entry of the fix pipeline, which the foreground and background services share. */
export function createFixHandler({ store, flushStorage }: AppRuntime): FixHandler {
  let filter = INITIAL_FIX_FILTER;

  return locationFix => {
    const result = filterFix(filter, locationFix, Date.now());
    filter = result.filter;
    for (const { fix, ...movement } of result.acceptedFixes) {
      store.dispatch(fixAccepted(fix, movement));
    }
    void flushStorage();
  };
}
