import { parse } from 'csv-parse/sync';
import { parseISO } from 'date-fns';

import type { LocationFix } from '../../domain/position/position';

const REQUIRED_COLUMNS = ['time', 'lat', 'lon'];
/** Typical of a phone under open sky. */
const DEFAULT_ACCURACY_M = 5;
const HEADER_PATTERN = /(^|[,;\t|])[\s"]*lat[\s"]*([,;\t|]|$)/i;
const DELIMITER_PATTERN = /[,;\t|]/;
const UNICODE_MINUS = '\u2212';
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(Z|[+-]\d\d(?::?\d\d)?)?$/;

type Row = Partial<Record<string, string>>;

function normalizeColumnNames(header: string[]): string[] {
  const names = header.map(name =>
    name
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  const missingNames = REQUIRED_COLUMNS.filter(name => !names.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`The header has no column named ${missingNames.join(' or ')}`);
  }
  return names;
}

/** A time without an offset is UTC. */
function parseTime(text = ''): number {
  const match = TIME_PATTERN.exec(text.toUpperCase());
  const timestamp = match ? parseISO(match[1] ? match[0] : `${match[0]}Z`).getTime() : NaN;
  if (Number.isNaN(timestamp)) {
    throw new Error(`time must be ISO 8601, like 2026-06-10T17:00:00Z, received "${text}"`);
  }
  return timestamp;
}

/** A comma is a decimal separator: a coordinate, speed or course never has a thousands group. */
function parseNumber(row: Row, column: string, min = -Infinity, max = Infinity): number {
  const text = (row[column] ?? '').replace(UNICODE_MINUS, '-');
  if (!NUMBER_PATTERN.test(text)) {
    throw new Error(`${column} must be a number, received "${text}"`);
  }
  const value = Number(text.replace(',', '.'));
  if (value < min || value > max) {
    throw new Error(`${column} must be between ${min} and ${max}, received ${text}`);
  }
  return value;
}

function parseRow(row: Row, lineNumber: number): LocationFix {
  try {
    return {
      recordedAt: parseTime(row.time),
      lat: parseNumber(row, 'lat', -90, 90),
      lon: parseNumber(row, 'lon', -180, 180),
      speedMps: row.speed_mps ? parseNumber(row, 'speed_mps') : null,
      headingDeg: row.course_deg ? parseNumber(row, 'course_deg') : null,
      accuracyM: row.accuracy_m ? parseNumber(row, 'accuracy_m') : DEFAULT_ACCURACY_M,
    };
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${(error as Error).message}`);
  }
}

/**
 * Parses the columns `time`, `lat`, `lon` and, when present, `speed_mps`, `course_deg` and
 * `accuracy_m`. Lines above the header are ignored, and the header sets the delimiter.
 */
export function parseTrackCsv(text: string): LocationFix[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(line => HEADER_PATTERN.test(line));
  if (headerIndex === -1) {
    throw new Error(`Expected UTF-8 text with the header columns ${REQUIRED_COLUMNS.join(', ')}`);
  }
  return parse<LocationFix, Row>(lines.slice(headerIndex).join('\n'), {
    bom: true,
    trim: true,
    delimiter: DELIMITER_PATTERN.exec(lines[headerIndex])?.[0],
    columns: normalizeColumnNames,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count_less: true,
    on_record: (row, context) => parseRow(row, headerIndex + context.lines),
  });
}
