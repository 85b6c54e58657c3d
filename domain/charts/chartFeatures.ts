/** Shallow limit of each depth band. A band ends where the next one starts. */
export const DEPTH_BANDS_FT = [0, 6, 12, 18, 30, 60, 120, 300, 600, 3000] as const;

export type DepthBandFt = (typeof DEPTH_BANDS_FT)[number];

/** What fills an area. `unsurveyed` is water with no charted depth, including inland lakes. */
export type ChartSurface =
  { kind: 'land' | 'drying' | 'unsurveyed' } | { kind: 'depth'; minDepthFt: DepthBandFt };

export type ChartLineKind =
  | 'coastline'
  | 'contour'
  | 'pier'
  | 'bridge'
  | 'restrictedArea'
  | 'foulArea'
  | 'trafficLane'
  | 'ferryRoute'
  | 'anchorage';

export type AidColor = 'white' | 'black' | 'red' | 'green' | 'blue' | 'yellow' | 'gray' | 'orange';

export type BuoyShape = 'nun' | 'can' | 'sphere' | 'pillar' | 'spar' | 'barrel';

export type DaymarkShape = 'triangle' | 'square' | 'diamond' | 'rectangle';

export interface ChartAid {
  kind: 'aid';
  /** `light` is a light on any other structure, such as a lighthouse or a pier. */
  structure: 'buoy' | 'beacon' | 'light';
  shape: BuoyShape | DaymarkShape | null;
  /** From top to bottom. Empty when the chart gives none. */
  colors: AidColor[];
  /** True when `colors` are vertical stripes, as on a safe water mark. */
  hasVerticalStripes: boolean;
  name: string | null;
  /** The number or letters painted on the aid: "1", "2A", "HR". */
  number: string | null;
  /** `characteristic` is in chart notation: "Fl(2+1) R 6s". */
  light: { characteristic: string; color: AidColor } | null;
  /** "Bell", "Horn". */
  fogSignal: string | null;
}

export interface ChartHazard {
  kind: 'hazard';
  type: 'wreck' | 'rock' | 'obstruction';
  name: string | null;
  /** Negative for a drying height. Null is an unknown depth, which is not a safe depth. */
  depthFt: number | null;
  /** "Dangerous wreck. Always under water." */
  description: string | null;
}

/** The symbol inside the outline of a restricted area or an anchorage. */
export interface ChartZone {
  kind: 'zone';
  type: 'restrictedArea' | 'anchorage';
  name: string | null;
  description: string | null;
}

export interface ChartLaneArrow {
  kind: 'laneArrow';
  /** Direction of traffic flow, in degrees true. */
  bearingDeg: number;
}

export interface ChartSounding {
  kind: 'sounding';
  /** Rounded down. Negative for a drying height. */
  depthFt: number;
}

export type ChartPlaceKind =
  'town' | 'island' | 'point' | 'land' | 'bay' | 'cove' | 'channel' | 'water' | 'marina';

export interface ChartPlaceName {
  kind: 'placeName';
  name: string;
  placeKind: ChartPlaceKind;
}

export type ChartPointFeature =
  ChartAid | ChartHazard | ChartZone | ChartLaneArrow | ChartSounding | ChartPlaceName;

/** One entry of `places.json`. */
export interface ChartPlace {
  name: string;
  kind: ChartPlaceKind;
  lat: number;
  lon: number;
}
