import type { ReactElement } from 'react';

import { MapMarker } from './MapMarker';
import { OwnBoatSymbol } from './OwnBoatSymbol';
import { useOwnFix } from './useOwnFix';

const SIZE = 60;
/** Each new heading redraws the marker's bitmap. */
const HEADING_STEP_DEG = 3;

export function OwnBoatMarker(): ReactElement | null {
  const { fix, isCurrent } = useOwnFix();
  if (fix === null) {
    return null;
  }
  const headingDeg =
    fix.headingDeg === null
      ? null
      : Math.round(fix.headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  return (
    <MapMarker
      coordinates={fix}
      width={SIZE}
      height={SIZE}
      contentKey={`${headingDeg}:${isCurrent}`}
      layer="self"
      accessibilityLabel={isCurrent ? 'Your boat' : 'Your last known position'}
    >
      <OwnBoatSymbol size={SIZE} headingDeg={headingDeg} isStale={!isCurrent} />
    </MapMarker>
  );
}
