import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Geometry, Position } from 'geojson';

import { openChartArchive } from '../../domain/charts/chartArchive';
import type { ChartArchive, ReadRange } from '../../domain/charts/chartArchive';
import type { Coordinates } from '../../domain/geo/coordinates';
import { createMetadata } from '../../scripts/charts/buildArchive';
import { planChart, summarizeCell } from '../../scripts/charts/planChart';
import type {
  ObjectClass,
  S57Attributes,
  S57Cell,
  S57Feature,
} from '../../scripts/charts/source/s57';
import { listBlockTiles } from '../../scripts/charts/tiles/blocks';
import { composeBlock } from '../../scripts/charts/tiles/composeBlock';
import { cutFragments } from '../../scripts/charts/tiles/cutFragments';
import { encodeTile } from '../../scripts/charts/tiles/encodeTile';
import { writePmtiles } from '../../scripts/charts/tiles/writePmtiles';
import { WORLD_BOUNDS } from '../../scripts/charts/updateCharts';

/** Fixtures are drawn on a grid with this step, about 11 m, east and north of 1° N, 1° E. */
const GRID_STEP_DEG = 0.0001;

export function getGridCoordinates(x: number, y: number): Coordinates {
  return { lat: 1 + y * GRID_STEP_DEG, lon: 1 + x * GRID_STEP_DEG };
}

function getGridPosition(x: number, y: number): Position {
  const { lat, lon } = getGridCoordinates(x, y);
  return [lon, lat];
}

export function buildPoint(x: number, y: number): Geometry {
  return { type: 'Point', coordinates: getGridPosition(x, y) };
}

export function buildRectangle(west: number, south: number, east: number, north: number): Geometry {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => getGridPosition(x, y))] };
}

export function buildFeature(
  objectClass: ObjectClass,
  attributes: S57Attributes = {},
  geometry: Geometry = buildPoint(0, 0),
): S57Feature {
  return { objectClass, attributes, geometry };
}

export function buildSounding(x: number, y: number, depthM: number): S57Feature {
  const coordinates = [[...getGridPosition(x, y), depthM]];
  return buildFeature('SOUNDG', {}, { type: 'MultiPoint', coordinates });
}

/** A square cell of water `depthM` deep around the grid's origin, with `features` on top. */
export function buildCell(
  features: S57Feature[],
  {
    radius = 100,
    depthM = 20,
    ...overrides
  }: Partial<S57Cell> & { radius?: number; depthM?: number } = {},
): S57Cell {
  const extent = buildRectangle(-radius, -radius, radius, radius);
  return {
    scale: 80_000,
    issuedAt: Date.UTC(2026, 0, 15, 12),
    isCancelled: false,
    features: [
      buildFeature('M_COVR', { CATCOV: 1 }, extent),
      buildFeature('DEPARE', { DRVAL1: depthM }, extent),
      ...features,
    ],
    ...overrides,
  };
}

/** Runs the steps of the chart build on `cells` in this process. */
export async function buildTestArchive(...cells: S57Cell[]): Promise<ReadRange> {
  const plan = planChart(
    cells.map((cell, index) => summarizeCell(String(index), cell, WORLD_BOUNDS)),
  );
  const parts = plan.cells.flatMap(cell => [
    ...cutFragments(cell, cells[Number(cell.name)].features, plan.blocks),
  ]);
  const tiles = plan.blocks.flatMap(block => {
    const fragments = parts.filter(part => part.block === block).map(({ fragment }) => fragment);
    const content = composeBlock(fragments, block.zoom);
    return listBlockTiles(block).map(address => ({ address, bytes: encodeTile(content, address) }));
  });

  const directory = await mkdtemp(path.join(tmpdir(), 'chart-'));
  const archivePath = path.join(directory, 'chart.pmtiles');
  await writePmtiles(archivePath, tiles, createMetadata(plan));
  const { buffer } = new Uint8Array(await readFile(archivePath));
  await rm(directory, { recursive: true });
  return async (offset, length) => buffer.slice(offset, offset + length);
}

export async function buildTestChart(...cells: S57Cell[]): Promise<ChartArchive> {
  return openChartArchive(await buildTestArchive(...cells));
}
