import type { ReactElement } from 'react';

import { formatSpeed, joinMeasurement } from '../../domain/format/measurements';
import { getFirstName } from '../../domain/format/text';
import { formatAge } from '../../domain/format/time';
import { isPositionStale } from '../../domain/nearby/nearby';
import type { FilteredFix } from '../../domain/position/position';
import { AppText } from '../../src/components/common/AppText';
import { OwnBoatSymbol } from '../../src/components/map/OwnBoatSymbol';
import { ElementMarker } from './ElementMarker';
import { Z_INDEXES } from './zIndexes';

const SYMBOL_SIZE = 60;

interface BoatMarkerProps {
  displayName: string;
  position: FilteredFix;
  /** On the server's clock. */
  now: number;
}

export function BoatMarker({ displayName, position, now }: BoatMarkerProps): ReactElement {
  const isStale = isPositionStale(position, now);
  const detail = isStale
    ? formatAge(position.recordedAt, now)
    : joinMeasurement(formatSpeed(position.speedMph));
  return (
    <ElementMarker coordinates={position} anchorY={SYMBOL_SIZE / 2} zIndex={Z_INDEXES.boat}>
      <div className="boat-marker" role="img" aria-label={`${displayName}, ${detail}`}>
        <OwnBoatSymbol size={SYMBOL_SIZE} headingDeg={position.headingDeg} isStale={isStale} />
        <div className="boat-label">
          <AppText variant="detail" isBold numberOfLines={1}>
            {getFirstName(displayName)}
          </AppText>
          <AppText variant="detail">{detail}</AppText>
        </div>
      </div>
    </ElementMarker>
  );
}
