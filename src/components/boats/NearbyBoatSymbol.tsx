import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { lightColors } from '../../theme';
import { markerColors } from '../../theme/chartColors';
import type { MarkerContent } from './markerContent';

export const NEARBY_SYMBOL_SIZE = 32;

const SMALL_HULL_PATH = 'M0 -13C5 -7.5 6.8 -1 5.6 10H-5.6C-6.8 -1 -5 -7.5 0 -13Z';

interface NearbyBoatSymbolProps {
  content: Pick<MarkerContent, 'headingDeg' | 'isStale'>;
}

/** A hull that points along the heading, or a dot when the heading is unknown. */
export function NearbyBoatSymbol({
  content: { headingDeg, isStale },
}: NearbyBoatSymbolProps): ReactElement {
  const fill = isStale ? markerColors.stale : lightColors.textPrimary;
  const paint = { fill, stroke: markerColors.outline, strokeWidth: 2, opacity: isStale ? 0.7 : 1 };
  return (
    <Svg width={NEARBY_SYMBOL_SIZE} height={NEARBY_SYMBOL_SIZE} viewBox="-16 -16 32 32">
      {headingDeg === null ? (
        <Circle r={7} {...paint} />
      ) : (
        <Path
          d={SMALL_HULL_PATH}
          transform={`rotate(${headingDeg})`}
          strokeLinejoin="round"
          {...paint}
        />
      )}
    </Svg>
  );
}
