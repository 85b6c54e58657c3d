import { clamp } from 'es-toolkit';

import type { ChartPlaceKind, ChartPlaceName } from '../../../domain/charts/chartFeatures';
import { getPointKey } from '../geometry';
import type { S57Feature } from '../source/s57';
import type { ChartPoint } from './chartContent';
import { filterByClass, findSymbolPoint, findZoomForWidth, getRegion } from './featureGeometry';

/** An area gets its name once it is this many points wide. */
const MIN_NAMED_AREA_WIDTH = 28;

/** A cell's names appear between this many zooms below its highest zoom. */
const MIN_ZOOM_OFFSET = 2;
const MAX_ZOOM_OFFSET = 7;

/** Land that is named below this zoom is over 3 km wide: mainland that carries a headland's name. */
const MIN_LOCAL_AREA_ZOOM = 10.2;

const MARINA_CATEGORY = '5';

/** Named areas that are regulations, parts of structures, or too large to have a position. */
const EXCLUDED_NAME_PATTERN =
  /\b(anchorage|scheme|zone|area|pylon|tower|pier [a-z]|urban cluster|ocean$)\b/i;

/** `rankOffset` lets an island win over a creek that appears at the same zoom. */
const KIND_PROMINENCE: Record<ChartPlaceKind, { minZoom: number; rankOffset: number }> = {
  town: { minZoom: 4, rankOffset: 5 },
  island: { minZoom: 7, rankOffset: 0 },
  bay: { minZoom: 7, rankOffset: 5 },
  point: { minZoom: 9, rankOffset: 15 },
  channel: { minZoom: 9, rankOffset: 15 },
  water: { minZoom: 10, rankOffset: 25 },
  cove: { minZoom: 12, rankOffset: 10 },
  marina: { minZoom: 13, rankOffset: 0 },
  land: { minZoom: 13, rankOffset: 25 },
};

export interface PlacePoint extends ChartPoint {
  feature: ChartPlaceName;
  /** True when the cell holds only a part of the named area. */
  isCutByCellEdge: boolean;
  /** The zoom at which the area is wide enough for its name. Lower for a larger area. */
  areaZoom: number;
}

function classifyWater(name: string): ChartPlaceKind {
  if (
    /\b(channel|strait|river|creek|slough|canal|inlet|pass|passage|cut|reach|kill)\b/i.test(name)
  ) {
    return 'channel';
  }
  if (/\b(marina|yacht)\b/i.test(name)) {
    return 'marina';
  }
  if (/\bcove\b/i.test(name)) {
    return 'cove';
  }
  return /\b(bay|harbor|sound|lagoon|gulf)\b/i.test(name) ? 'bay' : 'water';
}

function classifyLand(name: string): ChartPlaceKind {
  if (/\b(point|pt|cape|head|punta)\b/i.test(name)) {
    return 'point';
  }
  return /\b(islands?|isla|isle|keys?|rocks?)\b/i.test(name) ? 'island' : 'land';
}

function classifyPlace(
  { objectClass, attributes }: S57Feature,
  name: string,
): ChartPlaceKind | null {
  switch (objectClass) {
    case 'BUAARE':
      return 'town';
    case 'SEAARE':
      return classifyWater(name);
    case 'LNDARE':
    case 'LNDRGN':
      return classifyLand(name);
    case 'SMCFAC':
      return 'marina';
    case 'HRBFAC':
      return attributes.CATHAF?.includes(MARINA_CATEGORY) && !/terminal/i.test(name)
        ? 'marina'
        : 'land';
    default:
      return null;
  }
}

/** A name appears earlier the larger its area, and the smaller the scale of the cell that has it. */
export function extractPlaceNames(features: S57Feature[], maxZoom: number): PlacePoint[] {
  const edgeKeys = new Set(
    filterByClass(features, 'M_COVR').flatMap(getRegion).flat().map(getPointKey),
  );
  return features.flatMap(source => {
    const name = source.attributes.OBJNAM?.trim().replace(/\s+/g, ' ');
    const placeKind = name && !EXCLUDED_NAME_PATTERN.test(name) && classifyPlace(source, name);
    const position = placeKind && findSymbolPoint(source);
    if (!name || !placeKind || !position) {
      return [];
    }
    const region = getRegion(source);
    const areaZoom = findZoomForWidth(region, MIN_NAMED_AREA_WIDTH);
    if (['point', 'land'].includes(placeKind) && areaZoom < MIN_LOCAL_AREA_ZOOM) {
      return [];
    }
    const sizeZoom = clamp(areaZoom, maxZoom - MAX_ZOOM_OFFSET, maxZoom - MIN_ZOOM_OFFSET);
    const minZoom = Math.max(sizeZoom, KIND_PROMINENCE[placeKind].minZoom);
    const rank = Math.round(minZoom * 10) + KIND_PROMINENCE[placeKind].rankOffset;
    const isCutByCellEdge = region.flat().some(point => edgeKeys.has(getPointKey(point)));
    const feature: ChartPlaceName = { kind: 'placeName', name, placeKind };
    return [{ position, feature, rank, minZoom, isCutByCellEdge, areaZoom }];
  });
}
