import L from 'leaflet';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps, MarkerPressEvent } from 'react-native-maps';

import { convertToLeafletPath, useLayer, useLeafletMap } from '../../../viewer/map/leafletLayers';

/** Leaflet adds a marker's y position to its offset. */
const Z_INDEX_STEP = 100_000;

export function LeafletMarker({
  coordinate: { latitude, longitude },
  anchor = { x: 0.5, y: 1 },
  zIndex = 0,
  tappable = true,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([latitude, longitude], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    }),
  );
  useLayer(marker);

  useLayoutEffect(() => {
    marker.setLatLng(convertToLeafletPath(map, [{ latitude, longitude }])[0]);
  }, [map, marker, latitude, longitude]);

  // Unlike the DOM's click event, Leaflet's does not fire at the end of a drag.
  useEffect(() => {
    const event = { nativeEvent: { coordinate: { latitude, longitude } } } as MarkerPressEvent;
    marker.on('click', () => onPress?.(event));
    return () => {
      marker.off('click');
    };
  }, [marker, latitude, longitude, onPress]);

  const contentProps = {
    className: 'map-marker',
    style: { translate: `${-anchor.x * 100}% ${-anchor.y * 100}%` },
    'aria-label': accessibilityLabel,
    children,
  };
  return createPortal(
    tappable ? (
      <button type="button" {...contentProps} />
    ) : (
      <div role="img" aria-hidden={accessibilityLabel === undefined} {...contentProps} />
    ),
    element,
  );
}
