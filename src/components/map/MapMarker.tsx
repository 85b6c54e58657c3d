import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Point } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { MarkerHandle } from '../../services/mapPrimitives';
import { startInterval } from '../../utils/subscription';
import { convertToLatLng } from './mapGeometry';

/** From bottom to top: people draw above everything charted or reported. */
const MARKER_LAYERS = [
  'chartLabel',
  'chartSymbol',
  'weather',
  'hazard',
  'route',
  'nearby',
  'crew',
  'self',
  'sos',
] as const;

type MarkerLayer = (typeof MARKER_LAYERS)[number];

const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 250;
const ANIMATION_FRAME_INTERVAL_MS = 100;

interface MapMarkerProps {
  coordinates: Coordinates;
  width: number;
  height: number;
  /** The point of the marker that lies on `coordinates`, as fractions of its size. */
  anchor?: Point;
  /** Must change whenever the child's appearance does: the native map draws a bitmap of it. */
  contentKey: string;
  layer: MarkerLayer;
  /** Redraws the bitmap continuously, which is affordable only for a few markers. */
  isAnimated?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactElement;
}

export function MapMarker({
  coordinates,
  width,
  height,
  anchor = CENTER_ANCHOR,
  contentKey,
  layer,
  isAnimated = false,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { Marker } = useServices().map;
  const markerRef = useRef<MarkerHandle>(null);
  const bitmapKey = `${contentKey}:${useTheme().isDark}`;
  const [drawnBitmapKey, setDrawnBitmapKey] = useState<string | null>(null);

  // Android stops tracking by itself unless the child's layout changes, so both effects redraw.
  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnBitmapKey(bitmapKey);
    }, VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bitmapKey]);

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    return startInterval(() => markerRef.current?.redraw(), ANIMATION_FRAME_INTERVAL_MS);
  }, [isAnimated]);

  return (
    <Marker
      // Android reads `zIndex` only when it creates the marker.
      key={layer}
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      anchor={anchor}
      zIndex={MARKER_LAYERS.indexOf(layer)}
      tracksViewChanges={isAnimated || drawnBitmapKey !== bitmapKey}
      tappable={onPress !== undefined}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
