import { createPolygon } from './feedFormats';

export const BAY_ZONE_PATH = '/zones/forecast/BAY';
export const OCEAN_ZONE_PATH = '/zones/forecast/OCEAN';

// prettier-ignore
const BAY_OUTLINE = createPolygon([
  [37.811, -122.477], [37.826, -122.479], [37.833, -122.472], [37.856, -122.477], [37.876, -122.506],
  [37.893, -122.492], [37.872, -122.452], [37.883, -122.44], [37.915, -122.474], [37.94, -122.49],
  [37.943, -122.477], [37.964, -122.429], [37.923, -122.393], [37.907, -122.386], [37.906, -122.335],
  [37.866, -122.312], [37.836, -122.302], [37.821, -122.328], [37.795, -122.332], [37.77, -122.32],
  [37.752, -122.376], [37.79, -122.387], [37.808, -122.405], [37.81, -122.422], [37.805, -122.464],
]);

// prettier-ignore
const OCEAN_OUTLINE = createPolygon([
  [37.811, -122.477], [37.788, -122.488], [37.779, -122.515], [37.68, -122.497], [37.594, -122.522],
  [37.58, -122.8], [37.89, -122.88], [37.895, -122.7], [37.86, -122.585], [37.816, -122.53],
  [37.826, -122.479],
]);

/** Zone features by path. */
export const SAMPLE_ZONES: Record<string, object | undefined> = {
  [BAY_ZONE_PATH]: { type: 'Feature', geometry: BAY_OUTLINE },
  [OCEAN_ZONE_PATH]: { type: 'Feature', geometry: OCEAN_OUTLINE },
};
