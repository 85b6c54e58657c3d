import type { ReactElement } from 'react';

import { formatLatitude, formatLongitude } from '../../../domain/format/coordinates';
import { formatDistance, joinMeasurement } from '../../../domain/format/measurements';
import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common';
import { useOwnFix } from '../map/useOwnFix';
import { InsetBox } from './InsetBox';

export function MaydayPosition(): ReactElement {
  const now = useNow();
  const { fix, isCurrent } = useOwnFix();

  if (fix === null) {
    return (
      <InsetBox>
        <AppText variant="subheading" isBold>
          [Say where you are.]
        </AppText>
        <AppText variant="detail" color="textSecondary">
          This phone has no position. Use your chartplotter, or your distance and direction from a
          landmark or buoy.
        </AppText>
      </InsetBox>
    );
  }
  const age = preventLineBreaks(formatAge(fix.recordedAt, now));
  return (
    <InsetBox>
      <AppText variant="title">{formatLatitude(fix.lat)}</AppText>
      <AppText variant="title">{formatLongitude(fix.lon)}</AppText>
      {isCurrent ? (
        <AppText variant="detail" color="textSecondary">
          {`Accurate to ${joinMeasurement(formatDistance(fix.accuracyM))} · ${age}`}
        </AppText>
      ) : (
        <AppText variant="label" color="onWarningContainer">
          {`Say that this is your last known position, from ${age}.`}
        </AppText>
      )}
    </InsetBox>
  );
}
