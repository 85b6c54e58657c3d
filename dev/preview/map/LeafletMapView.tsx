import { debounce } from 'es-toolkit';
import L from 'leaflet';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type RefAttributes,
} from 'react';
import { View } from 'react-native';
import type { EdgePadding, MapPressEvent, MapViewProps, Region } from 'react-native-maps';

import type { MapViewHandle } from '../../../src/services/mapPrimitives';
import { LeafletMapContext } from '../../../viewer/map/leafletLayers';
import { BaseMap } from './BaseMap';
import { createPaddedCamera, type PaddedCamera } from './paddedCamera';

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Lets the app's own layout catch up with a resize before the region is reported. */
const IDLE_DELAY_MS = 60;
/** Leaflet throws when a map is removed during its 250 ms zoom transition. */
const REMOVAL_DELAY_MS = 600;

interface MapInstance {
  map: L.Map;
  camera: PaddedCamera;
}

export function LeafletMapView({
  ref,
  style,
  mapPadding = NO_PADDING,
  children,
  ...props
}: MapViewProps & RefAttributes<MapViewHandle>): ReactElement {
  const hostRef = useRef<HTMLDivElement>(null);
  const [instance, setInstance] = useState<MapInstance | null>(null);

  const reportGestureStart = useEffectEvent((region: Region) =>
    props.onRegionChangeStart?.(region, { isGesture: true }),
  );
  const reportRegion = useEffectEvent((region: Region) =>
    props.onRegionChangeComplete?.(region, {}),
  );
  const reportPress = useEffectEvent(({ lat: latitude, lng: longitude }: L.LatLng) =>
    props.onPress?.({ nativeEvent: { coordinate: { latitude, longitude } } } as MapPressEvent),
  );

  const createInstance = useEffectEvent((container: HTMLElement): MapInstance => {
    const { initialCamera, scrollEnabled = true, zoomEnabled = true } = props;
    if (initialCamera === undefined) {
      throw new Error('LeafletMapView requires initialCamera');
    }
    const map = L.map(container, {
      attributionControl: false,
      zoomControl: false,
      boxZoom: false,
      keyboard: false,
      trackResize: false,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      minZoom: props.minZoomLevel,
      maxZoom: props.maxZoomLevel,
      dragging: scrollEnabled,
      scrollWheelZoom: zoomEnabled,
      doubleClickZoom: zoomEnabled,
      touchZoom: zoomEnabled,
    });
    const reportIdle = debounce(() => reportRegion(camera.getRegion()), IDLE_DELAY_MS);
    const camera = createPaddedCamera(map, initialCamera, mapPadding, () => {
      reportGestureStart(camera.getRegion());
      // A gesture at the zoom limit moves nothing, so it has no `moveend`.
      reportIdle();
    });
    map.on('moveend', reportIdle);
    map.on('movestart move unload', reportIdle.cancel);
    map.on('click', ({ latlng }) => reportPress(latlng));
    props.onMapReady?.();
    return { map, camera };
  });

  useLayoutEffect(() => {
    const container = L.DomUtil.create('div', 'map-container', hostRef.current!);
    const newInstance = createInstance(container);
    setInstance(newInstance);
    return () => {
      container.remove();
      setTimeout(() => newInstance.map.remove(), REMOVAL_DELAY_MS);
    };
  }, []);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => instance?.camera.updateLayout(mapPadding));
    observer.observe(hostRef.current!);
    return () => observer.disconnect();
  }, [instance, mapPadding]);

  useImperativeHandle(ref, () => ({ animateCamera: camera => instance?.camera.animateTo(camera) }));

  return (
    <View style={style}>
      <div ref={hostRef} className="map-host" />
      <div className="map-notes" style={mapPadding}>
        {instance && (
          <LeafletMapContext value={instance.map}>
            <BaseMap mapType={props.mapType} customMapStyle={props.customMapStyle} />
            {children}
          </LeafletMapContext>
        )}
      </div>
    </View>
  );
}
