import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createPmtiles } from '../../domain/charts/chartArchive';
import type { ChartBounds } from '../../domain/charts/chartScene';
import { ROOT_DIRECTORY } from '../paths';
import { createFileRangeReader } from './createFileRangeReader';
import type { CellSource } from './source/encArchive';

const CODE_DIRECTORIES = ['scripts/charts', 'domain/charts'];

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
  for (const directory of CODE_DIRECTORIES.map(name => path.join(ROOT_DIRECTORY, name))) {
    const fileNames = await readdir(directory, { recursive: true });
    for (const fileName of fileNames.filter(name => /(?<!\.test)\.ts$/.test(name)).sort()) {
      hash.update(await readFile(path.join(directory, fileName)));
    }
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
