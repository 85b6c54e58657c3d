import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { wrapLongitude } from '../../../domain/geo/geodesy';
import {
  projectToWorld,
  unprojectFromWorld,
  type Camera,
  type MapFrame,
} from '../../../domain/geo/viewport';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

/** Google Maps reports the `region` inside the padding, centred in degrees and not on screen. */
export function convertToCamera(region: Region, { width, padding }: MapFrame): Camera {
  const { lat, lon } = convertToCoordinates(region);
  // Android reports a negative span across the antimeridian.
  const lonSpan = (region.longitudeDelta + 360) % 360;
  const top = projectToWorld({ lat: lat + region.latitudeDelta / 2, lon }, 0);
  const bottomRight = projectToWorld(
    { lat: lat - region.latitudeDelta / 2, lon: lon + lonSpan / 2 },
    0,
  );
  const halfWidth = (width - padding.left - padding.right) / 2;
  return {
    center: unprojectFromWorld({ x: top.x, y: (top.y + bottomRight.y) / 2 }, 0),
    // Rounding keeps the zoom constant during a pan.
    zoom: Math.round(Math.log2(halfWidth / (bottomRight.x - top.x)) * 100) / 100,
  };
}
