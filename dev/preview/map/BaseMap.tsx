import { decode } from '@mapbox/polyline';
import L from 'leaflet';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import type { MapStyleElement, MapViewProps } from 'react-native-maps';

import { CHART_PALETTES } from '../../../src/theme/chartColors';
import {
  getPaneName,
  getRenderer,
  useLayer,
  useLeafletMap,
} from '../../../viewer/map/leafletLayers';
import shoreline from './shoreline.json';

const SHORELINE_Z_INDEX = -2;
const PLACE_NAME_Z_INDEX = -1;
const MIN_PLACE_NAME_ZOOM = 11;
const SHORELINE_RINGS = shoreline.rings.map(ring => decode(ring));
const SATELLITE_PALETTE = CHART_PALETTES.satellite.light;

const PLACES: Record<string, L.LatLngTuple> = {
  'San Francisco': [37.787, -122.425],
  Oakland: [37.812, -122.265],
  Berkeley: [37.87, -122.275],
  Richmond: [37.936, -122.35],
  Alameda: [37.768, -122.25],
  Sausalito: [37.852, -122.497],
  Tiburon: [37.886, -122.462],
  'Angel Island': [37.862, -122.431],
  'San Rafael': [37.973, -122.53],
};

type BaseMapProps = Pick<MapViewProps, 'mapType' | 'customMapStyle'>;

/** Merges the stylers of the rules that name `type` as their feature type or element type. */
function getStylers(rules: MapStyleElement[], type: string): Partial<Record<string, string>> {
  const matches = rules.filter(rule => rule.featureType === type || rule.elementType === type);
  return Object.assign({}, ...matches.flatMap(rule => rule.stylers));
}

function createShoreline(map: L.Map, landColor: string): L.Layer {
  return L.polygon(SHORELINE_RINGS, {
    renderer: getRenderer(map, SHORELINE_Z_INDEX),
    interactive: false,
    smoothFactor: 0.5,
    fillColor: landColor,
    fillOpacity: 1,
    color: 'rgb(125 138 145 / 55%)',
    weight: 1,
  });
}

function createPlaceNames(map: L.Map): L.Layer {
  const pane = getPaneName(map, PLACE_NAME_Z_INDEX);
  const markers = Object.entries(PLACES).map(([name, position]) => {
    const icon = L.divIcon({ html: name, className: 'map-place-name', iconSize: [120, 16] });
    return L.marker(position, { icon, pane, interactive: false, keyboard: false });
  });
  return L.layerGroup(markers);
}

/** Stands in for Google's map: a shoreline in the colours of the app's style rules. */
export function BaseMap({ mapType, customMapStyle: rules = [] }: BaseMapProps): ReactElement {
  const map = useLeafletMap();
  const landColor = getStylers(rules, 'landscape').color ?? SATELLITE_PALETTE.land;
  const waterColor = getStylers(rules, 'water').color ?? SATELLITE_PALETTE.water;
  const textColor = getStylers(rules, 'labels.text.fill').color ?? 'white';
  const hasRoads = getStylers(rules, 'road').visibility !== 'off';
  const hasPlaceNames =
    getStylers(rules, 'labels').visibility !== 'off' && map.getZoom() >= MIN_PLACE_NAME_ZOOM;

  useLayer(useMemo(() => createShoreline(map, landColor), [map, landColor]));
  useLayer(
    useMemo(() => (hasPlaceNames ? createPlaceNames(map) : L.layerGroup()), [map, hasPlaceNames]),
  );
  useLayoutEffect(() => {
    Object.assign(map.getContainer().style, { background: waterColor, color: textColor });
  }, [map, waterColor, textColor]);

  return (
    <>
      <span className="map-logo" title={shoreline.source}>
        © GSHHG
      </span>
      {hasRoads && (
        <span className="map-note">
          {mapType === 'standard' ? 'Roads show' : 'Satellite imagery shows'} on a phone
        </span>
      )}
    </>
  );
}
