import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createPmtiles } from '../../domain/charts/chartArchive';
import type { ChartBounds } from '../../domain/charts/chartScene';
import { ROOT_DIRECTORY } from '../paths';
import { createFileRangeReader } from './createFileRangeReader';
import type { CellSource } from './source/encArchive';

const FORMAT_FILES = ['domain/charts/chartFeatures.ts', 'domain/charts/tileFormat.ts'];

/** Stored in the archive's metadata, so it cannot disagree with the archive. */
export interface BuildRecord {
  /** The states that were built whole. Empty for San Francisco Bay. */
  states: string[];
  /** Changes with the source cells, the bounds and the code of the build. */
  inputHash: string;
}

export async function hashBuildInputs(sources: CellSource[], bounds: ChartBounds): Promise<string> {
  const hash = createHash('sha1');
  hash.update(JSON.stringify([bounds, sources.map(({ checksum }) => checksum)]));
  const fileNames = await readdir(__dirname, { recursive: true });
  const codePaths = [
    ...fileNames
      .filter(name => /(?<!\.test)\.ts$/.test(name))
      .map(name => path.join(__dirname, name)),
    ...FORMAT_FILES.map(name => path.join(ROOT_DIRECTORY, name)),
  ];
  for (const codePath of codePaths.sort()) {
    hash.update(await readFile(codePath));
  }
  return hash.digest('hex');
}

/** Returns null when there is no readable archive at `archivePath`. */
export async function readBuildRecord(archivePath: string): Promise<BuildRecord | null> {
  const pmtiles = createPmtiles(createFileRangeReader(archivePath));
  try {
    return ((await pmtiles.getMetadata()) as { build: BuildRecord }).build;
  } catch {
    return null;
  }
}
