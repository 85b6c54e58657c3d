import { useEffect, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import type { MapViewProps } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { fitCamera, type Camera, type Insets, type MapFrame } from '../../../domain/geo/viewport';
import type { MapViewHandle } from '../../services/mapPrimitives';
import { convertToCamera, convertToLatLng } from './mapGeometry';
import { DEFAULT_CENTER } from './overviewPoints';

const SINGLE_POINT_ZOOM = 13;
/** Nearby boats no longer cluster at this zoom, so framing a cluster separates it. */
const MAX_FRAMING_ZOOM = 15;
/** Leaves room for a marker and its label. */
const DEFAULT_MARGIN: Insets = { top: 48, right: 52, bottom: 48, left: 52 };

export interface MarineMapHandle {
  /** Pans and zooms until all `points` are at least `margin` inside the padding. */
  framePoints(points: Coordinates[], margin?: Insets): void;
  /** Pans without zooming. */
  centerOn(point: Coordinates): void;
}

interface MapCamera {
  /** The camera after the latest completed movement. */
  camera: Camera;
  mapViewProps: Pick<MapViewProps, 'initialCamera' | 'onMapReady' | 'onRegionChangeComplete'> & {
    ref: RefObject<MapViewHandle | null>;
  };
}

function frameCamera(points: Coordinates[], frame: MapFrame, margin = DEFAULT_MARGIN): Camera {
  return points.length > 1
    ? fitCamera(points, frame, margin, MAX_FRAMING_ZOOM)
    : { center: points[0] ?? DEFAULT_CENTER, zoom: SINGLE_POINT_ZOOM };
}

/** Tracks the camera of a `MapView`, and implements `handleRef` on it. */
export function useMapCamera(
  initialPoints: Coordinates[],
  frame: MapFrame,
  handleRef: Ref<MarineMapHandle> | undefined,
  onIdle: ((camera: Camera) => void) | undefined,
): MapCamera {
  const mapViewRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => frameCamera(initialPoints, frame));
  const [camera, setCamera] = useState(initialCamera);
  const [request, setRequest] = useState<{ center: Coordinates; zoom?: number } | null>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(
    handleRef,
    () => ({
      framePoints: (points, margin) => setRequest(frameCamera(points, frame, margin)),
      centerOn: center => setRequest({ center }),
    }),
    [frame],
  );

  // The native map drops a camera command that arrives before it is ready.
  useEffect(() => {
    if (isReady && request !== null) {
      mapViewRef.current?.animateCamera({ ...request, center: convertToLatLng(request.center) });
    }
  }, [isReady, request]);

  return {
    camera,
    mapViewProps: {
      ref: mapViewRef,
      initialCamera: {
        center: convertToLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      },
      onMapReady: () => setIsReady(true),
      onRegionChangeComplete: region => {
        // Android reports an empty region before its first layout.
        if (region.longitudeDelta !== 0) {
          const idleCamera = convertToCamera(region, frame);
          setCamera(idleCamera);
          onIdle?.(idleCamera);
        }
      },
    },
  };
}
