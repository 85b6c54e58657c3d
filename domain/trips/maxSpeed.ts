import type { FilteredFix } from '../position/position';
import { SECOND_MS } from '../time';

// An outlier inflates two calculated speeds, to it and back. A full window outlasts both.
const WINDOW_SAMPLE_COUNT = 3;
const WINDOW_DURATION_MS = 40 * SECOND_MS;
/** A speed above this multiple of its window's lowest does not count until the boat sustains it. */
const MAX_SPEED_RATIO = 1.25;

type SpeedSample = Pick<FilteredFix, 'speedMph' | 'recordedAt'>;

export interface MaxSpeedTracker {
  confirmedMph: number;
  /** The latest calculated speeds, oldest first. */
  samples: SpeedSample[];
}

function isFullWindow(samples: SpeedSample[]): boolean {
  return (
    samples.length >= WINDOW_SAMPLE_COUNT &&
    samples[samples.length - 1].recordedAt - samples[0].recordedAt >= WINDOW_DURATION_MS
  );
}

function findSustainedMph(samples: SpeedSample[]): number {
  const speedsMph = samples.map(({ speedMph }) => speedMph);
  const limitMph = Math.min(...speedsMph) * MAX_SPEED_RATIO;
  return Math.max(0, ...speedsMph.filter(speedMph => speedMph <= limitMph));
}

/** The device measures speed independently of position, so its speed counts at once. */
export function addDeviceSpeed(
  tracker: MaxSpeedTracker,
  { speedMph }: SpeedSample,
): MaxSpeedTracker {
  return { ...tracker, confirmedMph: Math.max(tracker.confirmedMph, speedMph) };
}

export function addCalculatedSpeed(tracker: MaxSpeedTracker, sample: SpeedSample): MaxSpeedTracker {
  const samples = [...tracker.samples, sample];
  while (isFullWindow(samples.slice(1))) {
    samples.shift();
  }
  const sustainedMph = isFullWindow(samples) ? findSustainedMph(samples) : 0;
  return { samples, confirmedMph: Math.max(tracker.confirmedMph, sustainedMph) };
}

/** Until a speed is confirmed, returns a provisional one that later samples can lower. */
export function getMaxSpeedMph({ confirmedMph, samples }: MaxSpeedTracker): number {
  return confirmedMph > 0 ? confirmedMph : findSustainedMph(samples);
}
