import { groupBy } from 'es-toolkit';

import type { BuoyShape, ChartAid, DaymarkShape } from '../../../domain/charts/chartFeatures';
import type { S57Feature } from '../source/s57';
import type { ChartPoint } from './chartContent';
import { filterByClass, findSymbolPoint } from './featureGeometry';
import { describeLight, getColors } from './lights';

const MIN_MAJOR_LIGHT_ZOOM = 9;
const MIN_LIGHTED_AID_ZOOM = 11;
const MIN_MINOR_AID_ZOOM = 13;

/** A light that reaches this far marks a landfall. */
const MIN_MAJOR_LIGHT_RANGE_NM = 10;

const VERTICAL_STRIPES_PATTERN = '2';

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

/** Cells hold the number only at the end of the name: "Raccoon Strait Lighted Buoy 1". */
function parseAidNumber(name: string): string | null {
  return /(?:Buoy|Light|[Bb]eacon) ?([A-Z\d]{1,5})(?: \(.*\))?$/.exec(name)?.[1] ?? null;
}

/** Combines the structure, daymark, lights and fog signal at one position. */
function describeAid(parts: S57Feature[]): ChartAid | null {
  const buoy = parts.find(({ objectClass }) => objectClass.startsWith('BOY'))?.attributes;
  const beacon = parts.find(({ objectClass }) => objectClass.startsWith('BCN'))?.attributes;
  const daymark = filterByClass(parts, 'DAYMAR').at(0)?.attributes;
  const fogSignal = filterByClass(parts, 'FOGSIG').at(0)?.attributes;
  const lights = filterByClass(parts, 'LIGHTS').map(({ attributes }) => attributes);
  const body = buoy ?? daymark ?? beacon;
  if (!body && lights.length === 0) {
    return null;
  }
  const paint = [body, beacon].find(part => part && getColors(part).length > 0) ?? {};
  const name = (buoy ?? beacon ?? daymark ?? lights[0]).OBJNAM?.trim() ?? null;
  const fixedStructure = body ? 'beacon' : 'light';
  return {
    kind: 'aid',
    structure: buoy ? 'buoy' : fixedStructure,
    shape: (buoy ? BUOY_SHAPES[buoy.BOYSHP ?? 0] : DAYMARK_SHAPES[daymark?.TOPSHP ?? 0]) ?? null,
    colors: getColors(paint),
    hasVerticalStripes: paint.COLPAT?.includes(VERTICAL_STRIPES_PATTERN) ?? false,
    name,
    number: name && parseAidNumber(name),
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
  const aidParts = features.filter(({ objectClass }) =>
    /^(BOY|BCN|LIGHTS|DAYMAR|FOGSIG)/.test(objectClass),
  );
  const partsByPosition = groupBy(aidParts, ({ geometry }) => JSON.stringify(geometry));
  return Object.values(partsByPosition).flatMap(parts => {
    const feature = describeAid(parts);
    const position = findSymbolPoint(parts[0]);
    return feature && position ? [{ position, feature, ...rankAid(feature, parts) }] : [];
  });
}
