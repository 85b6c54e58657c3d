import { zipObject } from 'es-toolkit';
import { z } from 'zod';

import { listStoredCells } from '../../../domain/alerts/alertCells';
import type { WeatherObservation } from '../../../domain/alerts/observation';

const MISSING_VALUE = 'MM';
const STATION_RADIUS_M = 1;

const numberSchema = z.coerce.number<string>();

function createReadingSchema(min: number, max: number): z.ZodType<number | null> {
  return z.union([z.literal(MISSING_VALUE).transform(() => null), numberSchema.min(min).max(max)]);
}

/** Keys are NDBC's column names, in which `MM` is the month and `mm` the minute. */
const rowSchema = z.object({
  STN: z.string().regex(/^[A-Za-z0-9]+$/),
  LAT: numberSchema.min(-90).max(90),
  LON: numberSchema.min(-180).max(180),
  YYYY: numberSchema,
  MM: numberSchema,
  DD: numberSchema,
  hh: numberSchema,
  mm: numberSchema,
  WDIR: createReadingSchema(0, 360),
  WSPD: createReadingSchema(0, 150),
  GST: createReadingSchema(0, 150),
  WVHT: createReadingSchema(0, 40),
  DPD: createReadingSchema(0, 60),
  ATMP: createReadingSchema(-90, 60),
  WTMP: createReadingSchema(-10, 60),
});

function splitColumns(line: string): string[] {
  return line.trim().replace(/^#/, '').split(/\s+/);
}

function createObservation(row: z.infer<typeof rowSchema>): WeatherObservation {
  const coordinates = { lat: row.LAT, lon: row.LON };
  return {
    ...coordinates,
    stationId: row.STN,
    observedAt: Date.UTC(row.YYYY, row.MM - 1, row.DD, row.hh, row.mm),
    windFromDeg: row.WDIR,
    windSpeedMps: row.WSPD,
    gustSpeedMps: row.GST,
    waveHeightM: row.WVHT,
    wavePeriodS: row.DPD,
    airTemperatureC: row.ATMP,
    waterTemperatureC: row.WTMP,
    geohashCells: listStoredCells(coordinates, STATION_RADIUS_M),
  };
}

/** Parses NDBC's `latest_obs.txt`. It skips an invalid row, and throws for a missing column. */
export function parseObservations(text: string): WeatherObservation[] {
  const [columnNames, _units, ...rows] = text.trim().split('\n').map(splitColumns);
  const missingNames = Object.keys(rowSchema.shape).filter(name => !columnNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`The observation feed lacks the columns ${missingNames.join(', ')}`);
  }
  return rows
    .filter(values => values.length === columnNames.length)
    .flatMap(values => rowSchema.safeParse(zipObject(columnNames, values)).data ?? [])
    .map(createObservation);
}
