import { compact } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { countArchivedChunks, type LocalTrip } from '../../../domain/trips/localTrip';
import { useAppSelector } from '../../store/hooks';
import { selectOpenSegment } from '../../store/slices/tripsSlice';
import { useArchivedPointsQuery } from '../../store/tripQueries';
import { TrackLine } from './TrackLine';

interface LocalTrackLineProps {
  localTrip: LocalTrip;
}

/** Draws a growing track in three parts, so that a new fix redraws only the piece behind the boat. */
export function LocalTrackLine({ localTrip }: LocalTrackLineProps): ReactElement {
  const openSegment = useAppSelector(selectOpenSegment);
  const { data: archivedPoints } = useArchivedPointsQuery({
    tripId: localTrip.trip.id,
    chunkCount: countArchivedChunks(localTrip),
  });
  const recentPoints = useMemo(
    () => compact([archivedPoints?.at(-1), ...localTrip.recentPoints]),
    [archivedPoints, localTrip.recentPoints],
  );
  const lastPoint = recentPoints.at(-1);

  return (
    <>
      {archivedPoints && <TrackLine points={archivedPoints} />}
      <TrackLine points={recentPoints} />
      {lastPoint && openSegment?.lastPointAt === lastPoint.recordedAt && (
        <TrackLine
          points={[
            lastPoint,
            { ...openSegment.lastFix, seq: lastPoint.seq + 1, isSegmentStart: false },
          ]}
        />
      )}
    </>
  );
}
