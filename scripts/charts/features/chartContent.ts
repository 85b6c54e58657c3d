import { DEPTH_BANDS_FT } from '../../../domain/charts/chartFeatures';
import type {
  ChartLineKind,
  ChartPointFeature,
  ChartSurface,
} from '../../../domain/charts/chartFeatures';
import type { Path, Point, Region } from '../geometry';

/** From the shallowest to the deepest. An unknown depth counts as shallow. */
export const SURFACES: ChartSurface[] = [
  { kind: 'land' },
  { kind: 'drying' },
  { kind: 'unsurveyed' },
  ...DEPTH_BANDS_FT.map(minDepthFt => ({ kind: 'depth' as const, minDepthFt })),
];

export const LAND_INDEX = 0;
export const DRYING_INDEX = 1;
export const UNSURVEYED_INDEX = 2;
export const FIRST_DEPTH_INDEX = 3;

export interface LineGroup {
  kind: ChartLineKind;
  paths: Path[];
}

export interface ChartPoint {
  position: Point;
  feature: ChartPointFeature;
  /** An integer from 0. Among points of one kind, the lowest wins a contested position. */
  rank: number;
  /** The lowest tile zoom that shows the point. */
  minZoom: number;
  /** Exempts the point from thinning, because no higher zoom is sure to show it. */
  isRequired?: boolean;
}

/** The content of a cell, or of a part of the chart at one zoom. */
export interface ChartContent {
  /** One region for each entry of `SURFACES`. */
  surfaces: Region[];
  lineGroups: LineGroup[];
  points: ChartPoint[];
}
