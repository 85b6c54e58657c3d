import { groupBy } from 'es-toolkit';

import type {
  AidColor,
  BuoyShape,
  ChartAid,
  DaymarkShape,
} from '../../../domain/charts/chartFeatures';
import type { ObjectClass, S57Attributes, S57Feature } from '../source/s57';
import { normalizeAidName, parseAidNumber } from './aidNames';
import type { ChartPoint } from './chartContent';
import { filterByClass, findSymbolPoint } from './featureGeometry';
import { describeLight, getColors } from './lights';

const MIN_MAJOR_LIGHT_ZOOM = 9;
const MIN_LIGHTED_AID_ZOOM = 11;
const MIN_MINOR_AID_ZOOM = 13;

/** A light that reaches this far marks a landfall. */
const MIN_MAJOR_LIGHT_RANGE_NM = 10;

const VERTICAL_STRIPES_PATTERN = '2';
const BORDER_PATTERN = '6';
const EXTINGUISHED_STATUS = '11';
const MOORING_BUOY_CATEGORY = 7;

/** By `BOYSHP`. */
const BUOY_SHAPES: Record<number, BuoyShape | undefined> = {
  1: 'nun',
  2: 'can',
  3: 'sphere',
  4: 'pillar',
  5: 'spar',
  6: 'barrel',
  7: 'pillar',
  8: 'spar',
};

/** By `TOPSHP`. */
const DAYMARK_SHAPES: Record<number, DaymarkShape | undefined> = {
  12: 'diamond',
  19: 'square',
  20: 'rectangle',
  21: 'rectangle',
  24: 'triangle',
};

/** By `CATFOG`. */
const FOG_SIGNALS: Record<number, string | undefined> = {
  2: 'Diaphone',
  3: 'Siren',
  7: 'Bell',
  8: 'Whistle',
  9: 'Gong',
  10: 'Horn',
};

/** Structures that are aids only when they carry a light: lighthouses, moorings and platforms. */
const LIGHT_SUPPORT_CLASSES: ObjectClass[] = ['LNDMRK', 'MORFAC', 'OFSPLF'];

function isAidPart({ objectClass, attributes }: S57Feature): boolean {
  if (objectClass === 'LIGHTS') {
    return !attributes.STATUS?.includes(EXTINGUISHED_STATUS);
  }
  return (
    /^(BOY|BCN|DAYMAR|FOGSIG)/.test(objectClass) || LIGHT_SUPPORT_CLASSES.includes(objectClass)
  );
}

/** A daymark lists the colour of its border first, and usually repeats it for its face. */
function listPaintColors(paint: S57Attributes): AidColor[] {
  const { COLPAT = [] } = paint;
  const hasBorderAroundPattern = COLPAT.includes(BORDER_PATTERN) && COLPAT.length > 1;
  const colors = getColors(paint).slice(hasBorderAroundPattern ? 1 : 0);
  return colors.filter((color, index) => color !== colors[index - 1]);
}

/** Combines the structure, daymark, lights and fog signal at one position. */
function describeAid(parts: S57Feature[]): ChartAid | null {
  const lights = filterByClass(parts, 'LIGHTS').map(({ attributes }) => attributes);
  const supports = lights.length > 0 ? filterByClass(parts, ...LIGHT_SUPPORT_CLASSES) : [];
  const mooringBuoy = supports.find(
    ({ attributes }) => attributes.CATMOR === MOORING_BUOY_CATEGORY,
  );
  const buoy = (parts.find(({ objectClass }) => objectClass.startsWith('BOY')) ?? mooringBuoy)
    ?.attributes;
  const beacon = parts.find(({ objectClass }) => objectClass.startsWith('BCN'))?.attributes;
  const daymark = filterByClass(parts, 'DAYMAR').at(0)?.attributes;
  const fogSignal = filterByClass(parts, 'FOGSIG').at(0)?.attributes;
  const body = buoy ?? daymark ?? beacon;
  if (!body && lights.length === 0) {
    return null;
  }
  const paint = [body, beacon].find(part => part && getColors(part).length > 0) ?? {};
  const namedPart = [buoy, beacon, daymark, ...lights, supports.at(0)?.attributes].find(
    part => part?.OBJNAM,
  );
  const name = namedPart?.OBJNAM ? normalizeAidName(namedPart.OBJNAM) : null;
  const isLateral = filterByClass(parts, 'BOYLAT', 'BCNLAT').length > 0;
  const fixedStructure = body ? 'beacon' : 'light';
  return {
    kind: 'aid',
    structure: buoy ? 'buoy' : fixedStructure,
    shape: (buoy ? BUOY_SHAPES[buoy.BOYSHP ?? 0] : DAYMARK_SHAPES[daymark?.TOPSHP ?? 0]) ?? null,
    colors: listPaintColors(paint),
    hasVerticalStripes: paint.COLPAT?.includes(VERTICAL_STRIPES_PATTERN) ?? false,
    name,
    number: name && parseAidNumber(name, isLateral),
    light: describeLight(lights),
    fogSignal: FOG_SIGNALS[fogSignal?.CATFOG ?? 0] ?? null,
  };
}

/** Landfall lights come first, then channel and danger marks, then special purpose marks. */
function rankAid(aid: ChartAid, parts: S57Feature[]): Pick<ChartPoint, 'rank' | 'minZoom'> {
  if (parts.some(({ attributes }) => (attributes.VALNMR ?? 0) >= MIN_MAJOR_LIGHT_RANGE_NM)) {
    return { rank: 0, minZoom: MIN_MAJOR_LIGHT_ZOOM };
  }
  if (parts.some(({ objectClass }) => /(LAT|SAW|ISD|CAR)$/.test(objectClass))) {
    return aid.light
      ? { rank: 1, minZoom: MIN_LIGHTED_AID_ZOOM }
      : { rank: 2, minZoom: MIN_MINOR_AID_ZOOM };
  }
  return { rank: aid.light ? 3 : 4, minZoom: MIN_MINOR_AID_ZOOM };
}

export function extractAids(features: S57Feature[]): ChartPoint[] {
  const aidParts = features.filter(isAidPart);
  const partsByPosition = groupBy(aidParts, ({ geometry }) => JSON.stringify(geometry));
  return Object.values(partsByPosition).flatMap(parts => {
    const feature = describeAid(parts);
    const position = findSymbolPoint(parts[0]);
    return feature && position ? [{ position, feature, ...rankAid(feature, parts) }] : [];
  });
}
