import { median } from 'es-toolkit';

import { createFixFilter, filterFix } from '../position/fixFilter';
import type { LocationFix } from '../position/position';
import type { TrackPoint } from './track';
import { closeSegment, recordFix, type RecorderResult } from './trackRecorder';
import { EMPTY_TRIP_TOTALS, type TripTotals } from './trip';

const CLOCK_WINDOW_RADIUS = 5;

interface RecordedTrack {
  totals: TripTotals;
  points: TrackPoint[];
}

/** A recording has no device clock. The median of nearby times is a fix's own, unless it is misdated. */
function estimateReceivedAt(fixes: LocationFix[], index: number): number {
  const radius = Math.min(CLOCK_WINDOW_RADIUS, index, fixes.length - 1 - index);
  return median(fixes.slice(index - radius, index + radius + 1).map(fix => fix.recordedAt));
}

/** Records one trip from `fixes`, in the order in which a device delivered them. */
export function replayFixes(fixes: LocationFix[]): RecordedTrack {
  const points: TrackPoint[] = [];
  let filter = createFixFilter();
  let recorder: RecorderResult = { totals: EMPTY_TRIP_TOTALS, segment: null, newPoints: [] };

  for (const [index, fix] of fixes.entries()) {
    const result = filterFix(filter, fix, estimateReceivedAt(fixes, index));
    filter = result.filter;
    for (const acceptedFix of result.acceptedFixes) {
      recorder = recordFix(recorder, acceptedFix);
      points.push(...recorder.newPoints);
    }
  }
  const { totals, newPoints } = closeSegment(recorder);
  return { totals, points: [...points, ...newPoints] };
}
