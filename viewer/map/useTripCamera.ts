import { sumBy } from 'es-toolkit';
import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Coordinates } from '../../domain/geo/coordinates';
import type { SharedTrack } from '../../domain/shareLinks/viewerUpdate';
import { convertToMapPath, framePoints } from './camera';
import { useLeafletMap } from './leafletLayers';

/** Leaflet's own move events do not distinguish a gesture from a call. */
const GESTURE_EVENTS = 'pointerdown wheel keydown';

export interface CameraTarget {
  position: Coordinates;
  tracks: SharedTrack[];
  isCharted: boolean;
}

interface TripCamera {
  changeZoom: (zoomDelta: number) => void;
  resumeFraming: () => void;
}

/** Keeps the boat and its track framed, until the user moves the map. */
export function useTripCamera({ position, tracks, isCharted }: CameraTarget): TripCamera {
  const map = useLeafletMap();
  const [isFraming, setIsFraming] = useState(true);
  const pointCount = sumBy(tracks, ({ points }) => points.length);
  const frameTrip = useEffectEvent(() =>
    framePoints(map, [...tracks.flatMap(({ points }) => points), position], isCharted),
  );

  useEffect(() => {
    if (!isFraming) {
      return undefined;
    }
    const handleResize = (): void => frameTrip();
    const stopFraming = (): void => setIsFraming(false);
    frameTrip();
    map.on('resize', handleResize);
    L.DomEvent.on(map.getContainer(), GESTURE_EVENTS, stopFraming);
    return () => {
      map.off('resize', handleResize);
      L.DomEvent.off(map.getContainer(), GESTURE_EVENTS, stopFraming);
    };
  }, [map, isFraming, isCharted, position.lat, position.lon, pointCount]);

  function changeZoom(zoomDelta: number): void {
    setIsFraming(false);
    const [boat] = convertToMapPath(map, [position]);
    const anchor = map.getBounds().contains(boat) ? boat : map.getCenter();
    map.setZoomAround(anchor, map.getZoom() + zoomDelta);
  }

  return { changeZoom, resumeFraming: () => setIsFraming(true) };
}
