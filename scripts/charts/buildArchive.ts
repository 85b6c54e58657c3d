import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { deserialize } from 'node:v8';

import { getBoundsPaths } from 'clipper2-ts';
import { keyBy, round } from 'es-toolkit';
import { Worker } from 'jest-worker';
import type { JestWorkerFarm } from 'jest-worker';

import type { ChartMetadata } from '../../domain/charts/chartArchive';
import type { ChartPlace } from '../../domain/charts/chartFeatures';
import type { ChartBounds } from '../../domain/charts/chartScene';
import type { BuildRecord } from './buildRecord';
import { ARCHIVE_FILE_NAME, PLACES_FILE_NAME } from './chartPaths';
import type * as chartWorker from './chartWorker';
import { planChart } from './planChart';
import type { ChartPlan } from './planChart';
import type { CellSource } from './source/encArchive';
import { writePmtiles } from './tiles/writePmtiles';
import type { EncodedTile } from './tiles/writePmtiles';
import { convertBoxToBounds, unprojectPoint } from './units';

const CHART_ORIGIN = 'NOAA Office of Coast Survey, charts.noaa.gov';

/** A worker needs several hundred megabytes, so the count is limited on large machines too. */
const MAX_WORKER_COUNT = 4;

type WorkerPool = JestWorkerFarm<typeof chartWorker>;

interface BuildInput {
  sources: CellSource[];
  /** The cells are cut to these bounds. */
  bounds: ChartBounds;
  build: BuildRecord;
}

export interface BuildOptions {
  outputDirectory: string;
  cacheDirectory: string;
  /** Awaits the tasks of one step, like `Promise.all`, and may show their progress. */
  awaitTasks<Result>(label: string, tasks: Promise<Result>[]): Promise<Result[]>;
}

export function createMetadata({ cells }: ChartPlan): ChartMetadata {
  return {
    issuedAt: Math.max(...cells.map(({ issuedAt }) => issuedAt)),
    origin: CHART_ORIGIN,
    bounds: convertBoxToBounds(getBoundsPaths(cells.flatMap(({ coverage }) => coverage))),
  };
}

function listPlaces({ placeNames }: ChartPlan): ChartPlace[] {
  return placeNames.map(({ feature, position }) => {
    const { lat, lon } = unprojectPoint(position);
    return { name: feature.name, kind: feature.placeKind, lat: round(lat, 5), lon: round(lon, 5) };
  });
}

async function* readTiles(tilePaths: string[]): AsyncGenerator<EncodedTile> {
  for (const tilePath of tilePaths) {
    yield* deserialize(await readFile(tilePath));
  }
}

async function writeChartFiles(
  workers: WorkerPool,
  { sources, bounds, build }: BuildInput,
  { outputDirectory: workDirectory, cacheDirectory, awaitTasks }: BuildOptions,
): Promise<void> {
  const summaries = await awaitTasks(
    'Reading cells',
    sources.map(source => workers.readCellSummary(source, bounds, cacheDirectory)),
  );
  const plan = planChart(summaries);
  if (plan.cells.length === 0) {
    throw new Error(`No current cell covers the bounds ${JSON.stringify(bounds)}`);
  }
  const sourcesByName = keyBy(sources, ({ name }) => name);
  const directories = { cacheDirectory, workDirectory };
  await awaitTasks(
    'Generalizing',
    plan.cells.map(cell =>
      workers.writeFragments(sourcesByName[cell.name], cell, plan.blocks, directories),
    ),
  );
  const tilePaths = await awaitTasks(
    'Cutting tiles',
    plan.blocks.map(block => workers.writeBlockTiles(block, workDirectory)),
  );
  const archivePath = path.join(workDirectory, ARCHIVE_FILE_NAME);
  const metadata = { ...createMetadata(plan), build };
  await writePmtiles(archivePath, readTiles(tilePaths), metadata);
  await writeFile(path.join(workDirectory, PLACES_FILE_NAME), JSON.stringify(listPlaces(plan)));
}

/** Replaces the previous output only after every step has passed. */
export async function buildArchive(input: BuildInput, options: BuildOptions): Promise<void> {
  await mkdir(options.cacheDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(options.cacheDirectory, 'work-'));
  const workers = new Worker(require.resolve('./chartWorker'), {
    exposedMethods: ['readCellSummary', 'writeFragments', 'writeBlockTiles'],
    numWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    forkOptions: { execArgv: ['--require', 'tsx/cjs'] },
  }) as WorkerPool;
  try {
    await writeChartFiles(workers, input, { ...options, outputDirectory: workDirectory });
    await mkdir(options.outputDirectory, { recursive: true });
    for (const fileName of [PLACES_FILE_NAME, ARCHIVE_FILE_NAME]) {
      await rename(
        path.join(workDirectory, fileName),
        path.join(options.outputDirectory, fileName),
      );
    }
  } finally {
    await workers.end();
    await rm(workDirectory, { recursive: true });
  }
}
