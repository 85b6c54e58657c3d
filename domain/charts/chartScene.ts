import type { ChartLineKind, ChartPointFeature, ChartSurface } from './chartFeatures';

/** Upper bounds of one scene. Shapes are areas plus lines. */
export const MAX_SHAPE_COUNT = 400;
export const MAX_VERTEX_COUNT = 15_000;
export const MAX_MARKER_COUNT = 150;

/** Decimal degrees. `west` is greater than `east` across the antimeridian. */
export interface ChartBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface ChartViewport {
  bounds: ChartBounds;
  /** Fractional Web Mercator zoom: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface ChartLayers {
  /** Land areas and the coastline. */
  land: boolean;
  /** Depth, drying and unsurveyed areas. */
  depthAreas: boolean;
  contours: boolean;
  soundings: boolean;
  /** Piers and bridges. */
  structures: boolean;
  placeNames: boolean;
  aids: boolean;
  /** Wrecks, rocks, obstructions, foul areas and restricted areas. */
  hazards: boolean;
  /** Traffic lanes with their arrows, ferry routes and anchorages. */
  traffic: boolean;
}

/** Has the field names of react-native-maps, so a scene is drawn without conversion. */
export interface ChartVertex {
  latitude: number;
  longitude: number;
}

/** Areas never overlap. They are cut at tile edges, so their outlines come as separate lines. */
export interface ChartArea {
  id: string;
  surface: ChartSurface;
  coordinates: ChartVertex[];
  holes: ChartVertex[][];
}

export interface ChartLine {
  id: string;
  kind: ChartLineKind;
  coordinates: ChartVertex[];
}

/** Text, with `\n` between lines, and the box in points that is reserved for it. */
export interface ChartLabel {
  text: string;
  fontSize: number;
  lineHeight: number;
  width: number;
  height: number;
}

export interface ChartMarker {
  id: string;
  coordinate: ChartVertex;
  feature: ChartPointFeature;
  /** Side in points of the square symbol centred on `coordinate`. 0 for text with no symbol. */
  symbolSize: number;
  /** Centred directly below the symbol, or on `coordinate` when there is no symbol. */
  label: ChartLabel | null;
}

/** An area or line keeps its object identity between scenes while its tile is cached. */
export interface ChartScene {
  areas: ChartArea[];
  lines: ChartLine[];
  markers: ChartMarker[];
  /** How much of the viewport has chart data, whichever layers are on. */
  coverage: 'full' | 'partial' | 'none';
}

export const EMPTY_CHART_SCENE: ChartScene = {
  areas: [],
  lines: [],
  markers: [],
  coverage: 'none',
};
