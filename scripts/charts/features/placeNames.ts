import { clamp } from 'es-toolkit';

import type { ChartPlaceKind, ChartPlaceName } from '../../../domain/charts/chartFeatures';
import type { S57Feature } from '../source/s57';
import type { ChartPoint } from './chartContent';
import { findSymbolPoint, findZoomForWidth, getRegion } from './featureGeometry';

/** An area gets its name once it is this many points wide. */
const MIN_NAMED_AREA_WIDTH = 28;

/** A cell's names appear between this many zooms below its highest zoom. */
const MIN_ZOOM_OFFSET = 2;
const MAX_ZOOM_OFFSET = 7;

const MARINA_CATEGORY = '5';

/** Named areas that are regulations or parts of structures, not places. */
const EXCLUDED_NAME_PATTERN = /\b(anchorage|zone|area|pylon|tower|pier [a-z])\b/i;

/** Added to the rank, so that a town wins over a creek that appears at the same zoom. */
const KIND_RANKS: Record<ChartPlaceKind, number> = {
  town: 0,
  island: 0,
  bay: 5,
  marina: 10,
  point: 10,
  cove: 15,
  channel: 20,
  land: 25,
  water: 25,
};

export interface PlacePoint extends ChartPoint {
  feature: ChartPlaceName;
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
  return features.flatMap(source => {
    const name = source.attributes.OBJNAM?.trim().replace(/\s+/g, ' ');
    const placeKind = name && !EXCLUDED_NAME_PATTERN.test(name) && classifyPlace(source, name);
    const position = placeKind && findSymbolPoint(source);
    if (!name || !placeKind || !position) {
      return [];
    }
    const minZoom = clamp(
      findZoomForWidth(getRegion(source), MIN_NAMED_AREA_WIDTH),
      maxZoom - MAX_ZOOM_OFFSET,
      maxZoom - MIN_ZOOM_OFFSET,
    );
    const rank = Math.max(0, Math.round(minZoom * 10)) + KIND_RANKS[placeKind];
    return [{ position, feature: { kind: 'placeName', name, placeKind }, rank, minZoom }];
  });
}
