import type { ReactElement } from 'react';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatZonedTime } from '../../../domain/floatPlans/zonedTime';
import { formatLatitude, formatLongitude } from '../../../domain/format/coordinates';
import { formatBearing, formatSpeed, joinMeasurement } from '../../../domain/format/measurements';
import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import { ListRow } from '../common';

interface LastPositionRowProps {
  plan: FloatPlan;
  now: number;
}

export function LastPositionRow({
  plan: { lastPosition, timeZone },
  now,
}: LastPositionRowProps): ReactElement {
  if (lastPosition === null) {
    return (
      <ListRow
        icon="location-off"
        tone="neutral"
        title="No last position"
        subtitle="The skipper’s phone has not sent one."
      />
    );
  }
  const { lat, lon, recordedAt, speedMph, headingDeg } = lastPosition;
  const speed = joinMeasurement(formatSpeed(speedMph));
  const motion =
    headingDeg === null ? speed : `${speed} · ${joinMeasurement(formatBearing(headingDeg))}`;
  return (
    <ListRow
      icon="sailing"
      tone="danger"
      title={[formatLatitude(lat), formatLongitude(lon)].map(preventLineBreaks).join(', ')}
      subtitle={`Last position, ${formatAge(recordedAt, now)}\n${formatZonedTime(recordedAt, timeZone, now)} · ${motion}`}
    />
  );
}
