import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { markerColors } from '../../theme/chartColors';

const HULL_PATH = 'M0 -17C6.5 -10 9 -1 7.5 13Q0 15 -7.5 13C-9 -1 -6.5 -10 0 -17Z';

interface OwnBoatSymbolProps {
  size: number;
  /** Null draws a dot in place of the hull. */
  headingDeg: number | null;
  isStale?: boolean;
}

export function OwnBoatSymbol({
  size,
  headingDeg,
  isStale = false,
}: OwnBoatSymbolProps): ReactElement {
  const fill = isStale ? markerColors.stale : markerColors.ownBoat;
  const paint = { fill, stroke: markerColors.outline, strokeWidth: 2.5 };
  return (
    <Svg width={size} height={size} viewBox="-30 -30 60 60">
      <Circle r={29} fill={fill} fillOpacity={0.2} />
      {headingDeg === null ? (
        <Circle r={9} {...paint} />
      ) : (
        <Path d={HULL_PATH} transform={`rotate(${headingDeg})`} strokeLinejoin="round" {...paint} />
      )}
    </Svg>
  );
}
