import { groupBy, meanBy } from 'es-toolkit';

import { splitSegments, type TrackPoint } from './track';

const BUCKET_COUNT = 90;

export interface SpeedSample {
  /** Time from the first point (0) to the last (1). */
  progress: number;
  speedMph: number;
}

/** Returns each segment's speeds, averaged over equal periods, so that any trip draws alike. */
export function calculateSpeedProfile(points: TrackPoint[]): SpeedSample[][] {
  const startedAt = points.at(0)?.recordedAt ?? 0;
  const durationMs = (points.at(-1)?.recordedAt ?? 0) - startedAt;
  if (durationMs <= 0) {
    return [];
  }

  function getProgress({ recordedAt }: TrackPoint): number {
    return (recordedAt - startedAt) / durationMs;
  }

  return splitSegments(points).map(segment => {
    const buckets = groupBy(segment, point => Math.round(getProgress(point) * BUCKET_COUNT));
    return Object.values(buckets).map(bucket => ({
      progress: meanBy(bucket, getProgress),
      speedMph: meanBy(bucket, ({ speedMph }) => speedMph),
    }));
  });
}
