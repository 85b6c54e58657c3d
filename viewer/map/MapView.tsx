import L from 'leaflet';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import type { Coordinates } from '../../domain/geo/coordinates';
import { COASTLINE_ZOOM, MAX_ZOOM, MIN_ZOOM } from './camera';
import { LeafletMapContext } from './leafletLayers';
import { useOceanPalette } from './useOceanPalette';

interface MapViewProps {
  initialCenter: Coordinates;
  children: ReactNode;
}

export function MapView({ initialCenter, children }: MapViewProps): ReactElement {
  const palette = useOceanPalette();
  const containerRef = useRef<HTMLDivElement>(null);
  const [center] = useState(() => L.latLng(initialCenter.lat, initialCenter.lon));
  const [map, setMap] = useState<L.Map | null>(null);

  // A layout effect is cleaned up before the observer can report the detached container.
  useLayoutEffect(() => {
    const createdMap = L.map(containerRef.current!, {
      center,
      zoom: COASTLINE_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
    });
    // The map's height also changes with the panel's, which Leaflet does not detect.
    const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
    resizeObserver.observe(createdMap.getContainer());
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [center]);

  return (
    <div className="map" style={{ background: palette.water }}>
      <div ref={containerRef} className="map-canvas" role="region" aria-label="Map" />
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </div>
  );
}
