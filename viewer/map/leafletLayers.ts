import L from 'leaflet';
import { createContext, useContext, useLayoutEffect } from 'react';
import type { LatLng } from 'react-native-maps';

import { wrapLongitude } from '../../domain/geo/geodesy';

/** Between Leaflet's tile pane (200) and its marker pane (600). */
const BASE_PANE_Z_INDEX = 400;
/** The fraction of the map's size that a canvas extends beyond each edge, for drags. */
const CANVAS_PADDING = 0.4;

const renderersByPane = new WeakMap<HTMLElement, L.Renderer>();

export const LeafletMapContext = createContext<L.Map | null>(null);

export function useLeafletMap(): L.Map {
  const map = useContext(LeafletMapContext);
  if (map === null) {
    throw new Error('A map element was rendered outside a MapView');
  }
  return map;
}

/** Keeps `layer` on the enclosing map. */
export function useLayer(layer: L.Layer): void {
  const map = useLeafletMap();
  useLayoutEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

/** Returns the name of the pane for `zIndex`, which is created on first use. */
export function getPaneName(map: L.Map, zIndex: number): string {
  const name = `level${zIndex}`;
  if (map.getPane(name) === undefined) {
    const { style } = map.createPane(name);
    style.zIndex = String(BASE_PANE_Z_INDEX + zIndex);
    style.pointerEvents = 'none';
  }
  return name;
}

/** Returns the canvas that all shapes with `zIndex` share. */
export function getRenderer(map: L.Map, zIndex: number): L.Renderer {
  const pane = getPaneName(map, zIndex);
  const paneElement = map.getPane(pane)!;
  const renderer = renderersByPane.get(paneElement) ?? L.canvas({ pane, padding: CANVAS_PADDING });
  renderersByPane.set(paneElement, renderer);
  return renderer;
}

/** Like Google Maps, draws `path` on the nearest copy of the world, by its shortest segments. */
export function convertToLeafletPath(map: L.Map, path: LatLng[]): L.LatLng[] {
  let lon = map.getCenter().lng;
  return path.map(({ latitude, longitude }) => {
    lon += wrapLongitude(longitude - lon);
    return L.latLng(latitude, lon);
  });
}
