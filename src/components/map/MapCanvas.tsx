import {
  useEffect,
  useEffectEvent,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import type { ChartMarker } from '../../../domain/charts/chartScene';
import type { Coordinates } from '../../../domain/geo/coordinates';
import {
  calculateMetersPerPoint,
  calculateViewport,
  type Camera,
  type MapFrame,
  type Viewport,
} from '../../../domain/geo/viewport';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle } from '../../store/slices/mapSlice';
import { ChartLayer } from '../chart/ChartLayer';
import { findPressedMarker } from '../chart/findPressedMarker';
import { useChartPalette } from '../chart/useChartPalette';
import { useChartScene } from '../chart/useChartScene';
import { getBaseMapProps } from './baseMapStyle';
import { MapCredits } from './MapCredits';
import { convertToCoordinates } from './mapGeometry';
import { MetersPerPointContext, roundMetersPerPoint } from './MetersPerPointContext';
import { ScaleBar } from './ScaleBar';
import { SeamarkTiles } from './SeamarkTiles';
import { useMapCamera, type MarineMapHandle } from './useMapCamera';
import { useSettledViewport } from './useSettledViewport';

const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

export interface MapCanvasProps {
  frame: MapFrame;
  /** Framed by the first camera. Later changes are ignored: use `ref` to move the camera. */
  initialPoints: Coordinates[];
  isInteractive?: boolean;
  hasScaleBar?: boolean;
  /** False omits the chart's symbols, soundings and names. */
  hasChartMarkers?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  /** Makes aids and hazards pressable. A new function identity re-renders every chart marker. */
  onChartMarkerPress?: (marker: ChartMarker) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: () => void;
  /** Called when the camera stops after a gesture, an animation or a layout change. */
  onCameraIdle?: (camera: Camera) => void;
  onViewportChange?: (viewport: Viewport) => void;
  ref?: Ref<MarineMapHandle>;
  children?: ReactNode;
}

/** The content of a `MarineMap` whose size is known. */
export function MapCanvas({
  frame,
  initialPoints,
  isInteractive = true,
  hasScaleBar = false,
  hasChartMarkers = true,
  onPress,
  onChartMarkerPress,
  onGestureStart,
  onCameraIdle,
  onViewportChange,
  ref,
  children,
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices().map;
  const { camera, mapViewProps } = useMapCamera(initialPoints, frame, ref, onCameraIdle);
  const viewport = useSettledViewport(calculateViewport(camera, frame));
  const metersPerPoint = calculateMetersPerPoint(viewport);
  const mapStyle = useAppSelector(selectMapStyle);
  const palette = useChartPalette(mapStyle);
  const fullScene = useChartScene(viewport);
  const scene = useMemo(
    () => (fullScene && !hasChartMarkers ? { ...fullScene, markers: [] } : fullScene),
    [fullScene, hasChartMarkers],
  );
  const isOutsideChart = scene?.coverage === 'none';
  const hasSeamarkTiles = mapStyle === 'seamarks';

  const reportViewport = useEffectEvent((value: Viewport) => onViewportChange?.(value));
  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  function handlePress(coordinates: Coordinates): void {
    const marker = findPressedMarker(scene?.markers ?? [], coordinates, metersPerPoint);
    if (marker && onChartMarkerPress) {
      onChartMarkerPress(marker);
    } else {
      onPress?.(coordinates);
    }
  }

  return (
    <MetersPerPointContext value={roundMetersPerPoint(metersPerPoint)}>
      <MapView
        {...mapViewProps}
        {...getBaseMapProps(mapStyle, palette, !isOutsideChart)}
        provider="google"
        // The style rules supply the dark form: Android cannot change this prop on a live map.
        userInterfaceStyle="light"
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
        zoomControlEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent }) => handlePress(convertToCoordinates(nativeEvent.coordinate))}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      >
        {scene && (
          <ChartLayer scene={scene} mapStyle={mapStyle} onMarkerPress={onChartMarkerPress} />
        )}
        {hasSeamarkTiles && <SeamarkTiles />}
        {children}
      </MapView>
      <MapCredits
        padding={frame.padding}
        isOutsideChart={isOutsideChart}
        hasSeamarkTiles={hasSeamarkTiles}
      >
        {hasScaleBar && <ScaleBar metersPerPoint={metersPerPoint} />}
      </MapCredits>
    </MetersPerPointContext>
  );
}
