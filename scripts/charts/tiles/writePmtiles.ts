/** Writes version 3 of the PMTiles format. The `pmtiles` package only reads it. */
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';

import { chunk } from 'es-toolkit';
import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { Entry } from 'pmtiles';

import type { ChartMetadata } from '../../../domain/charts/chartArchive';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../domain/charts/tileFormat';
import type { TileAddress } from '../../../domain/charts/tileFormat';

const HEADER_LENGTH = 127;

/** The root directory must end within 16 kB, and a small leaf is quick to parse on a phone. */
const MAX_LEAF_COUNT = 1000;
const MIN_LEAF_ENTRY_COUNT = 256;

export interface EncodedTile {
  address: TileAddress;
  bytes: Uint8Array;
}

function encodeDirectory(entries: Entry[]): Uint8Array {
  const pbf = new Pbf();
  [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ].forEach(value => pbf.writeVarint(value));
  return pbf.finish();
}

function encodeDirectories(entries: Entry[]): { root: Uint8Array; leaves: Uint8Array } {
  const entryCount = Math.max(MIN_LEAF_ENTRY_COUNT, Math.ceil(entries.length / MAX_LEAF_COUNT));
  const rootEntries: Entry[] = [];
  const leaves: Uint8Array[] = [];
  let offset = 0;
  for (const leafEntries of chunk(
    entries.toSorted((a, b) => a.tileId - b.tileId),
    entryCount,
  )) {
    const leaf = encodeDirectory(leafEntries);
    rootEntries.push({ tileId: leafEntries[0].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: encodeDirectory(rootEntries), leaves: Buffer.concat(leaves) };
}

/** `sectionLengths` are those of the root directory, metadata, leaf directories and tile data. */
function encodeHeader(
  sectionLengths: number[],
  entries: Entry[],
  { bounds }: ChartMetadata,
): Buffer {
  const header = Buffer.alloc(HEADER_LENGTH);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_LENGTH;
  for (const length of sectionLengths) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  const distinctTileCount = new Set(entries.map(({ offset }) => offset)).size;
  for (const count of [entries.length, entries.length, distinctTileCount]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const isClustered = 0;
  for (const value of [
    isClustered,
    Compression.None,
    Compression.None,
    TileType.Mvt,
    MIN_TILE_ZOOM,
    MAX_TILE_ZOOM,
  ]) {
    position = header.writeUInt8(value, position);
  }
  const { west, south, east, north } = bounds;
  for (const degrees of [west, south, east, north]) {
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  }
  position = header.writeUInt8(MIN_TILE_ZOOM, position);
  for (const degrees of [(west + east) / 2, (south + north) / 2]) {
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  }
  return header;
}

/** Streams `tiles` to disk, and stores equal tiles, such as open water, once. */
export async function writePmtiles(
  outputPath: string,
  tiles: AsyncIterable<EncodedTile> | Iterable<EncodedTile>,
  metadata: ChartMetadata,
): Promise<void> {
  const entries: Entry[] = [];
  let dataLength = 0;

  async function* generateTileData(): AsyncGenerator<Uint8Array> {
    const offsetsByHash = new Map<string, number>();
    for await (const { address, bytes } of tiles) {
      const hash = createHash('sha1').update(bytes).digest('base64');
      const offset = offsetsByHash.get(hash) ?? dataLength;
      const tileId = zxyToTileId(address.zoom, address.x, address.y);
      entries.push({ tileId, offset, length: bytes.length, runLength: 1 });
      if (!offsetsByHash.has(hash)) {
        offsetsByHash.set(hash, offset);
        dataLength += bytes.length;
        yield bytes;
      }
    }
  }

  const dataPath = `${outputPath}.data`;
  await writeFile(dataPath, generateTileData());
  const { root, leaves } = encodeDirectories(entries);
  const json = Buffer.from(JSON.stringify(metadata));
  const header = encodeHeader(
    [root.length, json.length, leaves.length, dataLength],
    entries,
    metadata,
  );
  await writeFile(outputPath, [header, root, json, leaves]);
  await writeFile(outputPath, createReadStream(dataPath), { flag: 'a' });
  await rm(dataPath);
}
