import type { ReactElement } from 'react';

import {
  formatCoordinates,
  formatLatitude,
  formatLongitude,
} from '../../../domain/format/coordinates';
import { formatBearing, formatDistance } from '../../../domain/format/measurements';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateBearingDeg, calculateDistanceM } from '../../../domain/geo/geodesy';
import { getSosPosition, isSosPositionStale, type SosAlert } from '../../../domain/sos/sosAlert';
import { useServerNow } from '../../hooks/useServerNow';
import { AppText, StatStrip, type Stat } from '../common';
import { useOwnFix } from '../map/useOwnFix';
import { InsetBox } from './InsetBox';

function createRelativeStats(from: Coordinates, to: Coordinates): Stat[] {
  return [
    { label: 'Distance', ...formatDistance(calculateDistanceM(from, to)) },
    { label: 'Bearing (true)', ...formatBearing(calculateBearingDeg(from, to)) },
  ];
}

function createCoordinateStats({ lat, lon }: Coordinates): Stat[] {
  return [
    { label: 'Latitude', value: formatLatitude(lat), unit: '' },
    { label: 'Longitude', value: formatLongitude(lon), unit: '' },
  ];
}

interface IncomingSosDetailsProps {
  alert: SosAlert;
}

/** Where the sender is and what is wrong. */
export function IncomingSosDetails({ alert }: IncomingSosDetailsProps): ReactElement {
  const now = useServerNow();
  const { fix, isCurrent } = useOwnFix();
  const position = getSosPosition(alert);
  const hasBothPositions = position !== null && fix !== null && isCurrent;
  return (
    <>
      {hasBothPositions && (
        <StatStrip stats={createRelativeStats(fix, position)} valueVariant="display" />
      )}
      {position && !hasBothPositions && (
        <StatStrip stats={createCoordinateStats(position)} valueVariant="heading" />
      )}
      {alert.state === 'active' && position && isSosPositionStale(position, now) && (
        <AppText aria-live="polite" variant="label" color="onWarningContainer" isCentered>
          Last known position. They may have moved.
        </AppText>
      )}
      {(alert.note !== null || hasBothPositions) && (
        <InsetBox>
          {alert.note !== null && <AppText>{`“${alert.note}”`}</AppText>}
          {hasBothPositions && (
            <AppText selectable variant="detail" color="textSecondary">
              {formatCoordinates(position)}
            </AppText>
          )}
        </InsetBox>
      )}
    </>
  );
}
