import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { markerColors } from '../../theme/chartColors';
import { MarineMap, type MarineMapHandle } from './MarineMap';
import { OwnBoatMarker } from './OwnBoatMarker';

/** The tip is at the origin. */
const PIN_PATH = 'M0 -3C-4 -13 -15 -20 -15 -31A15 15 0 0 1 15 -31C15 -20 4 -13 0 -3Z';

interface PositionPickerProps {
  /** Null starts at the map's default position. */
  initialCoordinates: Coordinates | null;
  /** Called with the first position under the pin, then after each movement. */
  onChange: (coordinates: Coordinates) => void;
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A map that the user drags, or taps, to bring a position under a fixed pin. */
export function PositionPicker({
  initialCoordinates,
  onChange,
  style = styles.fill,
  children,
}: PositionPickerProps): ReactElement {
  const mapRef = useRef<MarineMapHandle>(null);
  return (
    <View style={[styles.container, style]}>
      <MarineMap
        ref={mapRef}
        initialPoints={initialCoordinates ? [initialCoordinates] : []}
        onCenterChange={({ lat, lon }) => onChange({ lat, lon })}
        onPress={coordinates => mapRef.current?.centerOn(coordinates)}
      >
        {children}
        <OwnBoatMarker />
      </MarineMap>
      <View style={styles.pin}>
        <Svg width={40} height={100} viewBox="-20 -50 40 100">
          <Circle r={3} fill={markerColors.end} stroke={markerColors.outline} strokeWidth={1.5} />
          <Path
            d={PIN_PATH}
            fill={markerColors.end}
            stroke={markerColors.outline}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cy={-31} r={5.5} fill={markerColors.outline} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
