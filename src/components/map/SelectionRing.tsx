import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { markerColors } from '../../theme/chartColors';
import { MapMarker } from './MapMarker';

const SIZE = 52;

interface SelectionRingProps {
  coordinates: Coordinates;
}

/** Circles the chart symbol whose card is open. */
export function SelectionRing({ coordinates }: SelectionRingProps): ReactElement {
  return (
    <MapMarker coordinates={coordinates} width={SIZE} height={SIZE} contentKey="ring" layer="route">
      <Svg width={SIZE} height={SIZE} viewBox="-26 -26 52 52" fill="none">
        <Circle r={23} stroke={markerColors.outline} strokeWidth={5} />
        <Circle r={23} stroke={markerColors.ownBoat} strokeWidth={2.5} />
      </Svg>
    </MapMarker>
  );
}
