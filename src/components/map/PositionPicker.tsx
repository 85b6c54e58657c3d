import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { projectToWorld, type Camera } from '../../../domain/geo/viewport';
import { markerColors } from '../../theme/chartColors';
import { MarineMap, type MarineMapHandle } from './MarineMap';
import { OwnBoatMarker } from './OwnBoatMarker';

/** The tip is at the origin. */
const PIN_PATH = 'M0 -3C-4 -13 -15 -20 -15 -31A15 15 0 0 1 15 -31C15 -20 4 -13 0 -3Z';
/** A layout change shifts the reported centre by up to this many screen points. */
const MAX_LAYOUT_SHIFT_POINTS = 2;

function isCenteredOn({ center, zoom }: Camera, coordinates: Coordinates): boolean {
  const centerPoint = projectToWorld(center, zoom);
  const point = projectToWorld(coordinates, zoom);
  return Math.hypot(point.x - centerPoint.x, point.y - centerPoint.y) <= MAX_LAYOUT_SHIFT_POINTS;
}

interface PositionPickerProps {
  /** Null starts at the map's default position. Later changes are ignored. */
  initialCoordinates: Coordinates | null;
  /** Called with each position that the user picks, and with null while a gesture moves the map. */
  onChange: (coordinates: Coordinates | null) => void;
}

/** A map that the user drags, or taps, to bring a position under a fixed pin. */
export function PositionPicker({
  initialCoordinates,
  onChange,
}: PositionPickerProps): ReactElement {
  const mapRef = useRef<MarineMapHandle>(null);
  const [initialPoints] = useState(initialCoordinates ? [initialCoordinates] : []);
  /** Set while the latest pick is a gesture. `end` is null until the camera stops. */
  const gesture = useRef<{ end: Coordinates | null } | null>(null);

  function handlePress(coordinates: Coordinates): void {
    gesture.current = null;
    onChange(coordinates);
    mapRef.current?.centerOn(coordinates);
  }

  function handleGestureStart(): void {
    gesture.current = { end: null };
    onChange(null);
  }

  function handleCameraIdle(camera: Camera): void {
    if (gesture.current === null) {
      return;
    }
    const { end } = gesture.current;
    if (end === null || !isCenteredOn(camera, end)) {
      gesture.current = { end: camera.center };
      onChange(camera.center);
    }
  }

  return (
    <View testID="position-picker" style={styles.container}>
      <MarineMap
        ref={mapRef}
        initialPoints={initialPoints}
        onPress={handlePress}
        onGestureStart={handleGestureStart}
        onCameraIdle={handleCameraIdle}
      >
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
  container: { flex: 1, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
