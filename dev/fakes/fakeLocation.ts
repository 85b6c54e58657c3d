import type { LocationFix } from '../../domain/position/position';
import type {
  BackgroundLocationService,
  BackgroundPurpose,
  LocationService,
} from '../../src/services/location';
import { createObservableValue, type ObservableValue } from './observableValue';

type FixHandler = (fix: LocationFix) => void;

/** One receiver behind both location services. */
export interface FakeLocation extends LocationService, BackgroundLocationService {
  backgroundPurpose: ObservableValue<BackgroundPurpose | null>;
  getWatcherCount(): number;
  /** Delivers `fix` to background tracking, and to watchers while the app is in the foreground. */
  emitFix(fix: LocationFix): void;
}

export function createFakeLocation(isForeground: ObservableValue<boolean>): FakeLocation {
  const watchers = new Set<FixHandler>();
  const backgroundPurpose = createObservableValue<BackgroundPurpose | null>(null);
  let backgroundHandler: FixHandler | null = null;
  return {
    backgroundPurpose,
    getWatcherCount: () => watchers.size,
    emitFix(fix) {
      backgroundHandler?.(fix);
      if (isForeground.getValue()) {
        watchers.forEach(onFix => onFix(fix));
      }
    },
    watchFixes(onFix) {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
    async start(purpose, onFix) {
      backgroundHandler = onFix;
      backgroundPurpose.setValue(purpose);
    },
    async stop() {
      backgroundHandler = null;
      backgroundPurpose.setValue(null);
    },
  };
}
