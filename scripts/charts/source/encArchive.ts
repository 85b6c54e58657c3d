import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import StreamZip from 'node-stream-zip';

import { doBoxesOverlap } from '../../../domain/charts/box';
import type { ChartBounds } from '../../../domain/charts/chartScene';
import { describeError } from '../describeError';
import { convertBoundsToBox } from '../units';

const CATALOG_ENTRY_NAME = 'ENC_ROOT/CATALOG.031';
const FIELD_TERMINATOR = '\x1e';
const UNIT_TERMINATOR = '\x1f';

/** A cell inside a state archive. */
export interface CellSource {
  name: string;
  archivePath: string;
  /** The base file and its updates. */
  entryNames: string[];
  /** Changes with the content of any entry. */
  checksum: string;
  bounds: ChartBounds;
}

/** Returns the bounds of each base cell in the ISO 8211 catalogue, by cell name. */
function parseCatalog(catalog: string): Map<string, ChartBounds> {
  const boundsByName = new Map<string, ChartBounds>();
  for (const field of catalog.split(FIELD_TERMINATOR)) {
    const [file, , , south, west, north, east] = field.split(UNIT_TERMINATOR);
    const name = /(\w{8})\.000$/.exec(file)?.[1];
    if (name) {
      boundsByName.set(name, {
        // The fixed-width IMPL subfield, "BIN", has no terminator before the latitude.
        south: Number(south.replace('BIN', '')),
        west: Number(west),
        north: Number(north),
        east: Number(east),
      });
    }
  }
  return boundsByName;
}

async function readZip<Result>(
  archivePath: string,
  read: (zip: StreamZip.StreamZipAsync) => Promise<Result>,
): Promise<Result> {
  const zip = new StreamZip.async({ file: archivePath });
  try {
    return await read(zip);
  } finally {
    await zip.close();
  }
}

export async function listCells(archivePath: string): Promise<CellSource[]> {
  try {
    return await readZip(archivePath, async zip => {
      const entries = Object.values(await zip.entries());
      const catalog = (await zip.entryData(CATALOG_ENTRY_NAME)).toString('latin1');
      return [...parseCatalog(catalog)].map(([name, bounds]) => {
        const entryPattern = new RegExp(`/${name}\\.\\d{3}$`);
        const cellEntries = entries.filter(entry => entryPattern.test(entry.name));
        const checksum = createHash('sha1')
          .update(cellEntries.map(entry => `${entry.name}:${entry.crc}`).join())
          .digest('hex');
        const entryNames = cellEntries.map(entry => entry.name);
        return { name, archivePath, entryNames, checksum, bounds };
      });
    });
  } catch (error) {
    throw new Error(`Cannot read the archive ${archivePath}: ${describeError(error)}`);
  }
}

export function filterCellsByBounds(sources: CellSource[], bounds: ChartBounds): CellSource[] {
  const box = convertBoundsToBox(bounds);
  return sources.filter(source => doBoxesOverlap(convertBoundsToBox(source.bounds), box));
}

export async function extractCell(source: CellSource, outputDirectory: string): Promise<void> {
  await readZip(source.archivePath, async zip => {
    for (const entryName of source.entryNames) {
      const outputPath = path.join(outputDirectory, path.basename(entryName));
      await writeFile(outputPath, await zip.entryData(entryName));
    }
  });
}
