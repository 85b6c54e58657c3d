import type { ChartAid, ChartHazard, ChartPointFeature } from './chartFeatures';
import type { ChartLabel } from './chartScene';
import { MIN_HARBOR_ZOOM } from './tileFormat';

const MIN_LIGHT_CHARACTERISTIC_ZOOM = 14;

/** A longer name is broken into two lines. */
const MAX_LINE_LENGTH = 15;

/** A generous mean glyph width of the system fonts, as a share of the font size. */
const GLYPH_WIDTH = 0.6;
const LABEL_PADDING = 6;

function measureLabel(lines: string[], fontSize: number): ChartLabel {
  const lineHeight = fontSize + 2;
  const maxLength = lines.reduce((length, line) => Math.max(length, line.length), 0);
  return {
    text: lines.join('\n'),
    fontSize,
    lineHeight,
    width: Math.ceil(maxLength * fontSize * GLYPH_WIDTH) + LABEL_PADDING,
    height: lines.length * lineHeight,
  };
}

/** Breaks a long name at the space nearest to its middle. */
function wrapName(name: string): string[] {
  if (name.length <= MAX_LINE_LENGTH || !name.includes(' ')) {
    return [name];
  }
  const middle = name.length / 2;
  const before = name.lastIndexOf(' ', middle);
  const after = name.indexOf(' ', middle);
  const index = Math.abs(before - middle) <= Math.abs(after - middle) ? before : after;
  return [name.slice(0, index), name.slice(index + 1)];
}

export function getSymbolSize(kind: ChartPointFeature['kind'], zoom: number): number {
  if (kind === 'sounding' || kind === 'placeName') {
    return 0;
  }
  return zoom < MIN_HARBOR_ZOOM ? 14 : 20;
}

function listAidLabels({ number, light }: ChartAid, zoom: number): ChartLabel[] {
  const numberLines = number && zoom >= MIN_HARBOR_ZOOM ? [`"${number}"`] : [];
  const labels: ChartLabel[] = [];
  if (light && zoom >= MIN_LIGHT_CHARACTERISTIC_ZOOM) {
    labels.push(measureLabel([...numberLines, light.characteristic], 10));
  }
  if (numberLines.length > 0) {
    labels.push(measureLabel(numberLines, 10));
  }
  return labels;
}

function listHazardLabels({ depthFt }: ChartHazard, zoom: number): ChartLabel[] {
  if (depthFt === null || zoom < MIN_HARBOR_ZOOM) {
    return [];
  }
  return [measureLabel([depthFt < 0 ? `Dries ${-depthFt} ft` : `${depthFt} ft`], 10)];
}

/** Returns the labels that a feature can have at `zoom`, the most detailed first. */
export function listLabels(feature: ChartPointFeature, zoom: number): ChartLabel[] {
  switch (feature.kind) {
    case 'sounding':
      return [measureLabel([String(feature.depthFt)], 11)];
    case 'placeName':
      return [measureLabel(wrapName(feature.name), feature.placeKind === 'town' ? 12 : 11)];
    case 'aid':
      return listAidLabels(feature, zoom);
    case 'hazard':
      return listHazardLabels(feature, zoom);
    default:
      return [];
  }
}
