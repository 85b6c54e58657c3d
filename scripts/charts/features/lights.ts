import { compact, maxBy, uniq } from 'es-toolkit';

import type { AidColor, ChartAid } from '../../../domain/charts/chartFeatures';
import type { S57Attributes } from '../source/s57';

const COLORS: Record<string, AidColor | undefined> = {
  1: 'white',
  2: 'black',
  3: 'red',
  4: 'green',
  5: 'blue',
  6: 'yellow',
  7: 'gray',
  9: 'yellow',
  11: 'orange',
};

const COLOR_ABBREVIATIONS: Partial<Record<AidColor, string>> = {
  white: 'W',
  red: 'R',
  green: 'G',
  blue: 'Bu',
  yellow: 'Y',
  orange: 'Or',
};

/** By `LITCHR`. */
const RHYTHMS: Record<number, string | undefined> = {
  1: 'F',
  2: 'Fl',
  3: 'LFl',
  4: 'Q',
  5: 'VQ',
  6: 'UQ',
  7: 'Iso',
  8: 'Oc',
  9: 'IQ',
  10: 'IVQ',
  11: 'IUQ',
  12: 'Mo',
  13: 'FFl',
  17: 'Al Oc',
  18: 'Al LFl',
  19: 'Al Fl',
  28: 'Al',
  29: 'Al FFl',
};

export function getColors({ COLOUR = [] }: S57Attributes): AidColor[] {
  return compact(COLOUR.map(code => COLORS[code]));
}

/**
 * Uses the notation of US charts, which omit a group of one, the colour white, and the period of a
 * continuous quick light.
 */
function formatCharacteristic(light: S57Attributes, colors: AidColor[]): string {
  const { LITCHR = 0, SIGGRP = '', SIGPER } = light;
  const group = ['()', '(1)'].includes(SIGGRP) ? '' : SIGGRP;
  const rhythm = `${RHYTHMS[LITCHR] ?? 'Lt'}${group}`;
  const colorText = colors.map(color => COLOR_ABBREVIATIONS[color]).join('');
  return compact([
    rhythm,
    colorText !== 'W' && colorText,
    rhythm !== 'Q' && SIGPER && `${SIGPER}s`,
  ]).join(' ');
}

/** Describes the light with the longest range at one position, with the colours of its sectors. */
export function describeLight(lights: S57Attributes[]): ChartAid['light'] {
  const mainLight = maxBy(lights, ({ VALNMR = 0 }) => VALNMR);
  if (!mainLight) {
    return null;
  }
  const sectors = lights.filter(
    ({ LITCHR, SIGPER }) => LITCHR === mainLight.LITCHR && SIGPER === mainLight.SIGPER,
  );
  const colors = uniq([mainLight, ...sectors].flatMap(getColors));
  return { characteristic: formatCharacteristic(mainLight, colors), color: colors[0] ?? 'white' };
}
