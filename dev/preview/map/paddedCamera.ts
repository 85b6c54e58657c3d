import L from 'leaflet';
import type { Camera, EdgePadding, Region } from 'react-native-maps';

import { convertToLeafletPath } from '../../../viewer/map/leafletLayers';

const ANIMATION_DURATION_S = 0.5;

/** Google Maps' camera model on Leaflet: the target is the centre of the area inside the padding. */
export interface PaddedCamera {
  animateTo(camera: Partial<Camera>): void;
  /** Keeps the target centred after a change of the padding or of the container's size. */
  updateLayout(padding: EdgePadding): void;
  getRegion(): Region;
}

export function createPaddedCamera(
  map: L.Map,
  initialCamera: Camera,
  initialPadding: EdgePadding,
  onGestureStart: () => void,
): PaddedCamera {
  let padding = initialPadding;
  let target = L.latLng(initialCamera.center.latitude, initialCamera.center.longitude);
  let zoom = initialCamera.zoom ?? map.getMinZoom();
  let isGesture = false;

  function getTargetOffset(): L.Point {
    return L.point(padding.left - padding.right, padding.top - padding.bottom).divideBy(2);
  }

  function moveToTarget(isAnimated: boolean): void {
    isGesture = false;
    const center = map.unproject(map.project(target, zoom).subtract(getTargetOffset()), zoom);
    if (isAnimated && zoom !== map.getZoom()) {
      map.flyTo(center, zoom, { duration: ANIMATION_DURATION_S });
    } else {
      map.setView(center, zoom, { animate: isAnimated, duration: ANIMATION_DURATION_S });
    }
  }

  function startGesture(): void {
    isGesture = true;
    onGestureStart();
  }

  moveToTarget(false);
  if (map.dragging.enabled()) {
    map.on('dragstart dblclick', startGesture);
    L.DomEvent.on(map.getContainer(), 'wheel', startGesture);
  }
  map.on('move', event => {
    if ('pinch' in event && !isGesture) {
      startGesture();
    }
    if (isGesture) {
      target = map.containerPointToLatLng(map.getSize().divideBy(2).add(getTargetOffset()));
      zoom = map.getZoom();
    }
  });

  return {
    animateTo(camera) {
      target = camera.center ? convertToLeafletPath(map, [camera.center])[0] : target;
      zoom = Math.max(camera.zoom ?? zoom, map.getMinZoom());
      moveToTarget(map.getBounds().pad(3).contains(target));
    },
    updateLayout(newPadding) {
      const { clientWidth, clientHeight } = map.getContainer();
      if (clientWidth === 0 || clientHeight === 0) {
        return;
      }
      const isResized = !map.getSize().equals([clientWidth, clientHeight]);
      padding = newPadding;
      isGesture = false;
      map.invalidateSize({ pan: false });
      moveToTarget(!isResized);
    },
    getRegion() {
      const northWest = map.containerPointToLatLng([padding.left, padding.top]);
      const southEast = map.containerPointToLatLng(
        map.getSize().subtract([padding.right, padding.bottom]),
      );
      return {
        latitude: (northWest.lat + southEast.lat) / 2,
        longitude: (northWest.lng + southEast.lng) / 2,
        latitudeDelta: northWest.lat - southEast.lat,
        longitudeDelta: southEast.lng - northWest.lng,
      };
    },
  };
}
