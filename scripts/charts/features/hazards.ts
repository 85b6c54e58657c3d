import type { ChartHazard } from '../../../domain/charts/chartFeatures';
import type { ObjectClass, S57Feature } from '../source/s57';
import type { ChartPoint } from './chartContent';
import { convertToFeet, getDepthRank } from './depths';
import { findSymbolPoint } from './featureGeometry';
import { joinSentences } from './joinSentences';

const MIN_SHALLOW_HAZARD_ZOOM = 11;
const MIN_DEEP_HAZARD_ZOOM = 13;

/** A hazard with this much water over it is no danger to a small boat. */
const MIN_SAFE_DEPTH_M = 9.1;

const HAZARD_TYPES: Partial<Record<ObjectClass, ChartHazard['type']>> = {
  WRECKS: 'wreck',
  UWTROC: 'rock',
  OBSTRN: 'obstruction',
};

/** By `CATWRK`. */
const WRECK_CATEGORIES: Record<number, string | undefined> = {
  1: 'Charted as not dangerous',
  2: 'Dangerous wreck',
  3: 'Scattered remains',
  4: 'Mast showing',
  5: 'Hull showing',
};

/** By `CATOBS`. */
const OBSTRUCTION_CATEGORIES: Record<number, string | undefined> = {
  1: 'Snag or stump',
  2: 'Wellhead',
  3: 'Diffuser',
  4: 'Crib',
  5: 'Fish haven',
  6: 'Foul area',
  7: 'Foul ground',
  8: 'Ice boom',
  9: 'Ground tackle',
  10: 'Boom',
};

/** By `WATLEV`. */
const WATER_LEVELS: Record<number, string | undefined> = {
  1: 'Partly covered at high water',
  2: 'Always above water',
  3: 'Always under water',
  4: 'Covers and uncovers',
  5: 'Awash',
  7: 'Floating',
};

const ISLET_DESCRIPTION = 'Islet, always above water';

export function extractHazards(features: S57Feature[]): ChartPoint[] {
  return features.flatMap(source => {
    const isIslet = source.objectClass === 'LNDARE' && source.geometry.type === 'Point';
    const type = isIslet ? 'rock' : HAZARD_TYPES[source.objectClass];
    const position = type && findSymbolPoint(source);
    if (!type || !position) {
      return [];
    }
    const { OBJNAM, VALSOU, CATWRK = 0, CATOBS = 0, WATLEV = 0 } = source.attributes;
    const feature: ChartHazard = {
      kind: 'hazard',
      type,
      name: OBJNAM ?? null,
      depthFt: VALSOU === undefined ? null : convertToFeet(VALSOU),
      description: joinSentences([
        WRECK_CATEGORIES[CATWRK],
        OBSTRUCTION_CATEGORIES[CATOBS],
        isIslet ? ISLET_DESCRIPTION : WATER_LEVELS[WATLEV],
      ]),
    };
    // An unknown depth is ranked as if the hazard reached the surface.
    const depthM = VALSOU ?? 0;
    const minZoom = depthM < MIN_SAFE_DEPTH_M ? MIN_SHALLOW_HAZARD_ZOOM : MIN_DEEP_HAZARD_ZOOM;
    return [{ position, feature, rank: getDepthRank(depthM), minZoom }];
  });
}
