import type { ChartPointFeature } from '../../../domain/charts/chartFeatures';
import { intersectRegions } from '../geometry';
import type { Region } from '../geometry';
import type { S57Feature } from '../source/s57';
import type { ChartPoint } from './chartContent';
import {
  filterByClass,
  findInteriorPoint,
  findSymbolPoint,
  findZoomForWidth,
  getRegion,
} from './featureGeometry';
import { joinSentences } from './joinSentences';

const MIN_ZONE_SYMBOL_ZOOM = 12;
const MIN_LANE_ARROW_ZOOM = 9;

/** An area gets its symbol once it is this many points wide. */
const MIN_ZONE_WIDTH = 40;

/** By `CATREA`. */
const AREA_CATEGORIES: Record<string, string | undefined> = {
  1: 'Safety or security zone',
  4: 'Nature reserve',
  5: 'Bird sanctuary',
  6: 'Game preserve',
  7: 'Seal sanctuary',
  8: 'Degaussing range',
  9: 'Military area',
  10: 'Historic wreck area',
  12: 'Safety zone around an aid to navigation',
  14: 'Minefield',
  18: 'Swimming area',
  22: 'Fish sanctuary',
  23: 'Ecological reserve',
  24: 'No wake',
};

/** By `RESTRN`. */
const RESTRICTIONS: Record<string, string | undefined> = {
  1: 'No anchoring',
  2: 'Anchoring restricted',
  3: 'No fishing',
  4: 'Fishing restricted',
  5: 'No trawling',
  6: 'Trawling restricted',
  7: 'No entry',
  8: 'Entry restricted',
  9: 'No dredging',
  10: 'Dredging restricted',
  11: 'No diving',
  12: 'Diving restricted',
  13: 'No wake',
  14: 'Area to be avoided',
  16: 'No discharge',
  17: 'Discharge restricted',
  24: 'No dragging',
  25: 'No stopping',
  26: 'No landing',
  27: 'Speed restricted',
};

function describeZone({ objectClass, attributes }: S57Feature): ChartPointFeature | null {
  const { OBJNAM, ORIENT, CATREA = [], RESTRN = [], INFORM } = attributes;
  if (objectClass === 'TSSLPT') {
    return ORIENT === undefined ? null : { kind: 'laneArrow', bearingDeg: ORIENT };
  }
  return {
    kind: 'zone',
    type: objectClass === 'ACHARE' ? 'anchorage' : 'restrictedArea',
    name: OBJNAM ?? null,
    description: joinSentences([
      ...CATREA.map(code => AREA_CATEGORIES[code]),
      ...RESTRN.map(code => RESTRICTIONS[code]),
      // Most notes cite a regulation and then repeat a paragraph on where regulations are published.
      INFORM?.replace(/[:.]? *Navigation regulations are published.*/s, ''),
    ]),
  };
}

/** Returns the symbols of restricted areas and anchorages, and the arrows of traffic lanes. */
export function extractZoneSymbols(features: S57Feature[], coverage: Region): ChartPoint[] {
  return filterByClass(features, 'RESARE', 'ACHARE', 'TSSLPT').flatMap(source => {
    const feature = describeZone(source);
    const region = intersectRegions(getRegion(source), coverage);
    const isPoint = source.geometry.type === 'Point';
    const position = isPoint ? findSymbolPoint(source) : findInteriorPoint(region);
    if (!feature || !position) {
      return [];
    }
    const minZoom = Math.max(
      feature.kind === 'zone' ? MIN_ZONE_SYMBOL_ZOOM : MIN_LANE_ARROW_ZOOM,
      isPoint ? 0 : findZoomForWidth(region, MIN_ZONE_WIDTH),
    );
    return [{ position, feature, rank: Math.round(minZoom), minZoom }];
  });
}
