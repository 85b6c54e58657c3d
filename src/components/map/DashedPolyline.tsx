import { getPathLength } from 'geolib';
import { useContext, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { LatLng, MapPolylineProps } from 'react-native-maps';

import { useServices } from '../../contexts/ServicesContext';
import { MetersPerPointContext } from './MetersPerPointContext';

const DASH_LENGTH = 7;
const GAP_LENGTH = 5;
/** iOS creates an object for every dash, including those outside the screen. */
const MAX_DASH_COUNT = 2000;

/** Returns `metersPerPoint`, or more for a line that would exceed `MAX_DASH_COUNT`. */
function calculateDashScale(path: LatLng[], metersPerPoint: number): number {
  const minScale = getPathLength(path) / (MAX_DASH_COUNT * (DASH_LENGTH + GAP_LENGTH));
  return Math.max(metersPerPoint, minScale);
}

export function DashedPolyline(props: MapPolylineProps): ReactElement {
  const { Polyline } = useServices().map;
  const metersPerPoint = useContext(MetersPerPointContext);
  // Google Maps measures the pattern in metres on iOS and in physical pixels on Android.
  const unitsPerPoint =
    Platform.OS === 'ios'
      ? calculateDashScale(props.coordinates, metersPerPoint)
      : PixelRatio.get();
  return (
    <Polyline
      {...props}
      // With a round cap, Android draws dots in place of dashes.
      lineCap="butt"
      lineDashPattern={[DASH_LENGTH * unitsPerPoint, GAP_LENGTH * unitsPerPoint]}
    />
  );
}
