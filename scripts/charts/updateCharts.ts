import { existsSync } from 'node:fs';
import path from 'node:path';

import { uniqBy } from 'es-toolkit';

import type { ChartBounds } from '../../domain/charts/chartScene';
import { buildArchive } from './buildArchive';
import type { BuildOptions } from './buildArchive';
import { hashBuildInputs, readBuildRecord } from './buildRecord';
import { ARCHIVE_FILE_NAME, PLACES_FILE_NAME } from './chartPaths';
import { filterCellsByBounds, listCells } from './source/encArchive';
import type { CellSource } from './source/encArchive';
import { findStateArchive } from './source/findStateArchive';
import type { SourceOptions } from './source/findStateArchive';

/** San Francisco, San Pablo and Suisun Bays, and the approaches out to the Farallon Islands. */
const BAY_BOUNDS: ChartBounds = { west: -123.2, south: 37.3, east: -121.8, north: 38.35 };
const BAY_STATE = 'CA';

export const WORLD_BOUNDS: ChartBounds = { west: -180, south: -85, east: 180, north: 85 };

async function listStateCells(states: string[], options: SourceOptions): Promise<CellSource[]> {
  const sources: CellSource[] = [];
  for (const state of states) {
    sources.push(...(await listCells(await findStateArchive(state, options))));
  }
  // Neighbouring states share the cells along their border.
  return uniqBy(sources, ({ name }) => name);
}

/**
 * Builds `requestedStates` whole, or the Bay when it is empty, unless the output is up to date.
 * Null keeps the region of the existing archive.
 */
export async function updateCharts(
  requestedStates: string[] | null,
  options: SourceOptions & BuildOptions,
): Promise<void> {
  const archivePath = path.join(options.outputDirectory, ARCHIVE_FILE_NAME);
  const previousBuild = await readBuildRecord(archivePath);
  const states = requestedStates ?? previousBuild?.states ?? [];
  const isBay = states.length === 0;
  const regionName = isBay ? 'San Francisco Bay' : states.join(', ');
  const bounds = isBay ? BAY_BOUNDS : WORLD_BOUNDS;
  const stateCells = await listStateCells(isBay ? [BAY_STATE] : states, options);
  const sources = isBay ? filterCellsByBounds(stateCells, BAY_BOUNDS) : stateCells;

  const inputHash = await hashBuildInputs(sources, bounds);
  const hasPlaces = existsSync(path.join(options.outputDirectory, PLACES_FILE_NAME));
  if (inputHash === previousBuild?.inputHash && hasPlaces) {
    options.log(`The chart of ${regionName} is up to date.`);
    return;
  }
  options.log(`Building the chart of ${regionName} from ${sources.length} cells.`);
  await buildArchive({ sources, bounds, build: { states, inputHash } }, options);
  options.log(`Wrote ${archivePath}`);
}
