import { isFixCurrent } from '../../../domain/position/fixTime';
import type { Trip } from '../../../domain/trips/trip';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { selectOpenSegment } from '../../store/slices/tripsSlice';
import type { Tone } from '../../theme';

interface RecordingStatus {
  label: string;
  tone: Tone;
}

/** Says "Recording" only while fixes are reaching the track. */
export function useRecordingStatus({ mode }: Trip, now: number): RecordingStatus {
  const isLocationDenied = useAppSelector(selectIsLocationDenied);
  const segment = useAppSelector(selectOpenSegment);
  if (isLocationDenied) {
    return { label: 'Location is off', tone: 'warning' };
  }
  if (
    segment === null ||
    segment.lastPointAt === null ||
    !isFixCurrent(segment.lastFix.recordedAt, now)
  ) {
    return { label: 'Waiting for GPS', tone: 'warning' };
  }
  return { label: mode === 'background' ? 'Recording' : 'Recording while open', tone: 'success' };
}
