import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '../../../domain/geo/coordinates';
import {
  calculateMetersPerPoint,
  calculateViewport,
  type MapFrame,
  type Viewport,
} from '../../../domain/geo/viewport';
import { useServices } from '../../contexts/ServicesContext';
import { convertToCoordinates } from './mapGeometry';
import { MetersPerPointContext } from './MetersPerPointContext';
import { useMapCamera, type MarineMapHandle } from './useMapCamera';

const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

export interface MapCanvasProps {
  frame: MapFrame;
  /** Framed by the first camera. Later changes are ignored: use `ref` to move the camera. */
  initialPoints: Coordinates[];
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: () => void;
  /** Called with the first centre, then after each movement. */
  onCenterChange?: (center: Coordinates) => void;
  onViewportChange?: (viewport: Viewport) => void;
  ref?: Ref<MarineMapHandle>;
  children?: ReactNode;
}

/** The content of a `MarineMap` whose size is known. */
export function MapCanvas({
  frame,
  initialPoints,
  isInteractive = true,
  onPress,
  onGestureStart,
  onCenterChange,
  onViewportChange,
  ref,
  children,
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices().map;
  const { camera, mapViewProps } = useMapCamera(initialPoints, frame, ref);
  const viewport = useMemo(() => calculateViewport(camera, frame), [camera, frame]);
  const roundedMetersPerPoint = 2 ** Math.round(Math.log2(calculateMetersPerPoint(viewport)));

  const reportCenter = useEffectEvent((center: Coordinates) => onCenterChange?.(center));
  const reportViewport = useEffectEvent((value: Viewport) => onViewportChange?.(value));
  useEffect(() => {
    reportCenter(camera.center);
  }, [camera]);
  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  return (
    <MetersPerPointContext value={roundedMetersPerPoint}>
      <MapView
        {...mapViewProps}
        provider="google"
        style={StyleSheet.absoluteFill}
        mapPadding={frame.padding}
        paddingAdjustmentBehavior="never"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // Headings are drawn into marker bitmaps, so north stays up.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent }) => onPress?.(convertToCoordinates(nativeEvent.coordinate))}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      >
        {children}
      </MapView>
    </MetersPerPointContext>
  );
}
