/** The steps that run in worker processes. Each holds one cell or one block in memory. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';

import type { ChartBounds } from '../../domain/charts/chartScene';
import type { ChartContent } from './features/chartContent';
import { summarizeCell } from './planChart';
import type { CellSummary } from './planChart';
import type { CellSource } from './source/encArchive';
import { readCell } from './source/readCell';
import { getBlockName, listBlockTiles } from './tiles/blocks';
import type { Block } from './tiles/blocks';
import { composeBlock } from './tiles/composeBlock';
import { cutFragments } from './tiles/cutFragments';
import { encodeTile } from './tiles/encodeTile';

async function createBlockDirectory(block: Block, workDirectory: string): Promise<string> {
  const directory = path.join(workDirectory, getBlockName(block));
  await mkdir(directory, { recursive: true });
  return directory;
}

export async function readCellSummary(
  source: CellSource,
  bounds: ChartBounds,
  cacheDirectory: string,
): Promise<CellSummary> {
  return summarizeCell(source.name, await readCell(source, cacheDirectory), bounds);
}

export async function writeFragments(
  source: CellSource,
  cell: CellSummary,
  blocks: Block[],
  directories: { cacheDirectory: string; workDirectory: string },
): Promise<void> {
  const { features } = await readCell(source, directories.cacheDirectory);
  for (const { block, fragment } of cutFragments(cell, features, blocks)) {
    const directory = await createBlockDirectory(block, directories.workDirectory);
    await writeFile(path.join(directory, `${cell.name}.json`), JSON.stringify(fragment));
  }
}

/** Returns the path of a file with the block's serialized `EncodedTile[]`. */
export async function writeBlockTiles(block: Block, workDirectory: string): Promise<string> {
  const directory = await createBlockDirectory(block, workDirectory);
  const fragments: ChartContent[] = [];
  for (const fileName of (await readdir(directory)).sort()) {
    fragments.push(JSON.parse(await readFile(path.join(directory, fileName), 'utf8')));
  }
  const content = composeBlock(fragments, block.zoom);
  const tiles = listBlockTiles(block).map(address => ({
    address,
    bytes: encodeTile(content, address),
  }));
  const outputPath = `${directory}.tiles`;
  await writeFile(outputPath, serialize(tiles));
  return outputPath;
}
