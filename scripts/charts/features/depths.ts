import { DEPTH_BANDS_FT } from '../../../domain/charts/chartFeatures';
import { METERS_PER_FOOT } from '../../../domain/units';
import type { S57Feature } from '../source/s57';
import { projectPosition } from '../units';
import { DRYING_INDEX, FIRST_DEPTH_INDEX, UNSURVEYED_INDEX } from './chartContent';
import type { ChartPoint } from './chartContent';
import { filterByClass } from './featureGeometry';

const MIN_SOUNDING_ZOOM = 8;

/** Keeps the rank of a drying height from being negative. */
const MAX_DRYING_HEIGHT_M = 100;

/** Keeps an exact number of feet from losing one through floating-point division. */
const EPSILON_FT = 1e-9;

export function convertToFeet(depthM: number): number {
  return Math.floor(depthM / METERS_PER_FOOT + EPSILON_FT);
}

/** A shallower depth has a lower rank. */
export function getDepthRank(depthM: number): number {
  return Math.round((depthM + MAX_DRYING_HEIGHT_M) * 10);
}

/** NOAA stores a contour in feet as metres cut to one decimal: 6 ft is 1.8 m. */
function getContourDepthM(depthFt: number): number {
  return Math.floor(depthFt * METERS_PER_FOOT * 10) / 10;
}

/** Returns the index in `SURFACES` for an area whose shallow limit is `minDepthM`. */
export function findSurfaceIndex(minDepthM: number | undefined): number {
  if (minDepthM === undefined) {
    return UNSURVEYED_INDEX;
  }
  if (minDepthM < 0) {
    return DRYING_INDEX;
  }
  const bandIndex = DEPTH_BANDS_FT.findLastIndex(depthFt => getContourDepthM(depthFt) <= minDepthM);
  return FIRST_DEPTH_INDEX + bandIndex;
}

export function extractSoundings(features: S57Feature[]): ChartPoint[] {
  return filterByClass(features, 'SOUNDG')
    .flatMap(({ geometry }) => (geometry.type === 'MultiPoint' ? geometry.coordinates : []))
    .map(([lon, lat, depthM]) => ({
      position: projectPosition([lon, lat]),
      feature: { kind: 'sounding', depthFt: convertToFeet(depthM) },
      rank: getDepthRank(depthM),
      minZoom: MIN_SOUNDING_ZOOM,
    }));
}
