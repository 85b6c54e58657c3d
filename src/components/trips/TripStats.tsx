import type { ReactElement } from 'react';

import { formatSpeed } from '../../../domain/format/measurements';
import type { Trip } from '../../../domain/trips/trip';
import { formatTripDistance, formatTripDuration } from '../../../domain/trips/tripText';
import { StatStrip } from '../common';

interface TripStatsProps {
  trip: Trip;
  now: number;
}

export function TripStats({ trip, now }: TripStatsProps): ReactElement {
  return (
    <StatStrip
      stats={[
        { label: 'Distance', ...formatTripDistance(trip.distanceNm) },
        { label: 'Duration', ...formatTripDuration((trip.endedAt ?? now) - trip.startedAt) },
        { label: 'Max speed', ...formatSpeed(trip.maxSpeedMph) },
      ]}
    />
  );
}
