import type { LocationFix } from '../../domain/position/position';
import type { Unsubscribe } from '../utils/subscription';

/** Foreground fixes. */
export interface LocationService {
  watchFixes(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): Unsubscribe;
}

export type BackgroundPurpose = 'trip' | 'sos';

/** Keeps fixes and JavaScript timers running with the screen off, from `start` until `stop`. */
export interface BackgroundLocationService {
  /** `trip` needs the background permission, `sos` only while-in-use. A new call replaces the last. */
  start(purpose: BackgroundPurpose, onFix: (fix: LocationFix) => void): Promise<void>;
  stop(): Promise<void>;
}
