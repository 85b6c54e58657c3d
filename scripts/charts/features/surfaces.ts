import { intersectRegions, subtractRegion } from '../geometry';
import type { Region } from '../geometry';
import type { S57Feature } from '../source/s57';
import { LAND_INDEX, SURFACES, UNSURVEYED_INDEX } from './chartContent';
import { findSurfaceIndex } from './depths';
import { filterByClass, getRegion } from './featureGeometry';

/** `WATLEV` values: always under water, covers and uncovers, awash. */
const SUBMERGED_WATER_LEVELS = [3, 4, 5];

/** True for a wharf, breakwater or hulk that is wide enough to be charted as an area. */
export function isSolidStructure({ objectClass, attributes, geometry }: S57Feature): boolean {
  return (
    ['SLCONS', 'HULKES', 'FLODOC'].includes(objectClass) &&
    geometry.type === 'Polygon' &&
    !SUBMERGED_WATER_LEVELS.includes(attributes.WATLEV ?? 0)
  );
}

/** Returns one region for each entry of `SURFACES`. Solid structures count as land. */
export function extractSurfaces(features: S57Feature[]): Region[] {
  const surfaces = SURFACES.map((): Region => []);
  for (const feature of filterByClass(features, 'DEPARE', 'DRGARE', 'UNSARE')) {
    surfaces[findSurfaceIndex(feature.attributes.DRVAL1)].push(...getRegion(feature));
  }

  // Inland water is charted on top of the land, and a pontoon in place of the depth area.
  const land = filterByClass(features, 'LNDARE').flatMap(getRegion);
  const inlandWater = filterByClass(
    features,
    'LAKARE',
    'RIVERS',
    'CANALS',
    'DOCARE',
    'LOKBSN',
  ).flatMap(getRegion);
  surfaces[UNSURVEYED_INDEX].push(
    ...intersectRegions(inlandWater, land),
    ...filterByClass(features, 'PONTON').flatMap(getRegion),
  );
  surfaces[LAND_INDEX] = [
    ...subtractRegion(land, inlandWater),
    ...features.filter(isSolidStructure).flatMap(getRegion),
  ];
  return surfaces;
}
