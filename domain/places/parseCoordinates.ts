import { chunk, sum } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';

type ParsedCoordinates =
  | { type: 'valid'; coordinates: Coordinates }
  | { type: 'invalid'; message: string }
  | { type: 'notCoordinates' };

/** Degrees, then optional minutes and seconds. Only the last number can have a fraction. */
const ANGLE_PATTERN = /^[-+]?(\d+ ){0,2}\d+(\.\d+)?$/;
const HEMISPHERE_PATTERN = /[NSEW]/g;
const FORMAT_MESSAGE = 'Type a position like 37.8270, -122.4325 or 37 49.62 N 122 25.95 W.';

/** Reduces a position to numbers and hemisphere letters, separated by single spaces. */
function normalizePositionText(text: string): string {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/(\d)-(?=[\d.-]+ ?[NSEW])/g, '$1 ')
    .replace(/[°º˚'’′"”″,;/()\s]+/g, ' ')
    .trim();
}

function splitAngles(text: string, hasHemispheres: boolean): string[] {
  if (hasHemispheres) {
    return text
      .split(HEMISPHERE_PATTERN)
      .map(part => part.trim())
      .filter(part => part !== '');
  }
  const numbers = text.split(' ');
  return numbers.length % 2 === 0
    ? chunk(numbers, numbers.length / 2).map(part => part.join(' '))
    : [];
}

/** Returns null when the minutes or seconds of `angle` are 60 or more. */
function parseAngleDeg(angle: string, hemisphere: string | undefined): number | null {
  const parts = angle.split(' ').map(part => Math.abs(Number(part)));
  if (parts.slice(1).some(part => part >= 60)) {
    return null;
  }
  const magnitude = sum(parts.map((part, index) => part / 60 ** index));
  return angle.startsWith('-') || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Parses decimal degrees, or degrees with minutes and optional seconds, with signs or hemispheres. */
export function parseCoordinates(input: string): ParsedCoordinates {
  const text = normalizePositionText(input);
  if (!/\d/.test(text) || /[^-+.\dNSEW ]|[NSEW]{2}/.test(text)) {
    return { type: 'notCoordinates' };
  }
  const hemispheres = text.match(HEMISPHERE_PATTERN)?.join('') ?? '';
  const angles = splitAngles(text, hemispheres !== '');
  const hasTwoAngles = angles.length === 2 && angles.every(angle => ANGLE_PATTERN.test(angle));
  if (!hasTwoAngles || !/^([NS][EW]|[EW][NS])?$/.test(hemispheres)) {
    return { type: 'invalid', message: FORMAT_MESSAGE };
  }

  const [first, second] = angles.map((angle, index) => parseAngleDeg(angle, hemispheres[index]));
  const [lat, lon] = /^[EW]/.test(hemispheres) ? [second, first] : [first, second];
  if (lat === null || lon === null) {
    return { type: 'invalid', message: 'Minutes and seconds must be under 60.' };
  }
  if (Math.abs(lat) > 90) {
    return { type: 'invalid', message: 'Latitude comes first and can’t be over 90°.' };
  }
  if (Math.abs(lon) > 180) {
    return { type: 'invalid', message: 'Longitude can’t be over 180°.' };
  }
  return { type: 'valid', coordinates: { lat, lon } };
}
