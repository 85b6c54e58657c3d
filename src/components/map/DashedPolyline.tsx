import { useContext, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { MapPolylineProps } from 'react-native-maps';

import { useServices } from '../../contexts/ServicesContext';
import { MetersPerPointContext } from './MetersPerPointContext';

const DASH_LENGTH = 7;
const GAP_LENGTH = 5;

export function DashedPolyline(props: MapPolylineProps): ReactElement {
  const { Polyline } = useServices().map;
  const metersPerPoint = useContext(MetersPerPointContext);
  // Google Maps measures the pattern in metres on iOS and in physical pixels on Android.
  const unitsPerPoint = Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get();
  return (
    <Polyline
      {...props}
      // With a round cap, Android draws dots in place of dashes.
      lineCap="butt"
      lineDashPattern={[DASH_LENGTH * unitsPerPoint, GAP_LENGTH * unitsPerPoint]}
    />
  );
}
