import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { markerColors } from '../../theme/chartColors';
import { MapMarker } from './MapMarker';

const SIZE = 20;

interface EndpointMarkerProps {
  coordinates: Coordinates;
  kind: 'start' | 'end';
  accessibilityLabel?: string;
}

/** The dot at either end of a track or a planned route. */
export function EndpointMarker({
  coordinates,
  kind,
  accessibilityLabel = kind === 'start' ? 'Start' : 'End',
}: EndpointMarkerProps): ReactElement {
  return (
    <MapMarker
      coordinates={coordinates}
      width={SIZE}
      height={SIZE}
      contentKey={kind}
      layer="route"
      accessibilityLabel={accessibilityLabel}
    >
      <Svg width={SIZE} height={SIZE} viewBox="-10 -10 20 20">
        <Circle r={7.5} fill={markerColors[kind]} stroke={markerColors.outline} strokeWidth={3} />
      </Svg>
    </MapMarker>
  );
}
