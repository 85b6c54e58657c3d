import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { ChartMarker } from '../../../domain/charts/chartScene';
import { markerColors } from '../../theme/chartColors';
import { convertToCoordinates } from './mapGeometry';
import { MapMarker } from './MapMarker';

const SIZE = 52;

interface SelectionRingProps {
  marker: ChartMarker;
}

/** Circles the chart symbol whose card is open. */
export function SelectionRing({ marker }: SelectionRingProps): ReactElement {
  return (
    <MapMarker
      coordinates={convertToCoordinates(marker.coordinate)}
      width={SIZE}
      height={SIZE}
      contentKey="ring"
      layer="route"
    >
      <Svg width={SIZE} height={SIZE} viewBox="-26 -26 52 52" fill="none">
        <Circle r={23} stroke={markerColors.outline} strokeWidth={5} />
        <Circle r={23} stroke={markerColors.ownBoat} strokeWidth={2.5} />
      </Svg>
    </MapMarker>
  );
}
