import { createFixFilter, filterFix, type FixFilter } from '../../../../domain/position/fixFilter';
import type { LocationFix } from '../../../../domain/position/position';
import { fixAccepted, selectLatestFix } from '../../slices/locationSlice';
import { recordingPaused } from '../../slices/tripsSlice';
import type { AppRuntime } from '../../store';

/** Filters the fixes of the foreground and background location services into the store. */
export interface FixPipeline {
  handleFix: (fix: LocationFix) => void;
  /** Marks a gap: the next fix does not continue from the last. */
  handlePause: () => void;
}

export function createFixPipeline({ store, flushStorage }: AppRuntime): FixPipeline {
  let filter = createResumedFilter();

  function createResumedFilter(): FixFilter {
    return createFixFilter(selectLatestFix(store.getState())?.recordedAt);
  }

  return {
    handleFix(locationFix) {
      const result = filterFix(filter, locationFix, Date.now());
      filter = result.filter;
      for (const { fix, ...movement } of result.acceptedFixes) {
        store.dispatch(fixAccepted(fix, movement));
      }
      void flushStorage();
    },
    handlePause() {
      filter = createResumedFilter();
      store.dispatch(recordingPaused());
      void flushStorage();
    },
  };
}
