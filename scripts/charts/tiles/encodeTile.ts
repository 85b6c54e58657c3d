/// <reference path="./vtPbf.d.ts" />
import { getBounds, translatePaths } from 'clipper2-ts';
import { groupBy, mapValues, range } from 'es-toolkit';
import { fromGeojsonVt } from 'vt-pbf';

import type { Box } from '../../../domain/charts/box';
import {
  COVERAGE_GRID_SIZE,
  packShapeSummary,
  TILE_EXTENT,
} from '../../../domain/charts/tileFormat';
import type { TileAddress, TileLayerName } from '../../../domain/charts/tileFormat';
import { SURFACES } from '../features/chartContent';
import type { ChartContent, ChartPoint, LineGroup } from '../features/chartContent';
import { closeRing, isPointInRegion, measureArea, splitIntoPolygons } from '../geometry';
import type { Path, Region } from '../geometry';
import { UNITS_PER_POINT } from '../units';
import { clipContent, getTileBox } from './blocks';
import { mergeBranches } from './joinLines';

const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };
const MIN_FULL_COVERAGE = 0.995;
const PIER_JUNCTION_TOLERANCE = 0.6 * UNITS_PER_POINT;

interface TileFeature {
  layer: TileLayerName;
  type: number;
  /** The packed summary of a shape, or the rank of a point. The reader selects features by it. */
  id: number;
  paths: Path[];
  details?: unknown;
}

function moveToOrigin(paths: Path[], box: Box): Path[] {
  return translatePaths(paths, -box.left, -box.top);
}

function createShapeId(paths: Path[]): number {
  return packShapeSummary({ ...getBounds(paths[0]), vertexCount: paths.flat().length });
}

function createAreaFeatures(surfaces: Region[], box: Box): TileFeature[] {
  return SURFACES.flatMap((surface, index) =>
    splitIntoPolygons(moveToOrigin(surfaces[index], box)).map(polygon => ({
      layer: surface.kind,
      type: GEOMETRY_TYPES.polygon,
      id: createShapeId(polygon),
      paths: polygon.map(closeRing),
      details: surface,
    })),
  );
}

function createLineFeatures({ kind, paths }: LineGroup, box: Box): TileFeature[] {
  const lines = kind === 'pier' ? mergeBranches(paths, PIER_JUNCTION_TOLERANCE) : paths;
  return moveToOrigin(lines, box).map(line => ({
    layer: kind,
    type: GEOMETRY_TYPES.line,
    id: createShapeId([line]),
    paths: [line],
  }));
}

function createPointFeature({ position, feature, rank }: ChartPoint, box: Box): TileFeature {
  return {
    layer: feature.kind === 'zone' ? `${feature.type}Symbol` : feature.kind,
    type: GEOMETRY_TYPES.point,
    id: rank,
    paths: moveToOrigin([[position]], box),
    details: feature,
  };
}

function createCoverageFeature(surfaces: Region[], box: Box): TileFeature {
  const squareSize = TILE_EXTENT / COVERAGE_GRID_SIZE;
  const isCovered = measureArea(surfaces.flat()) >= MIN_FULL_COVERAGE * TILE_EXTENT ** 2;
  const mask = range(COVERAGE_GRID_SIZE ** 2).map(index => {
    const center = {
      x: box.left + ((index % COVERAGE_GRID_SIZE) + 0.5) * squareSize,
      y: box.top + (Math.floor(index / COVERAGE_GRID_SIZE) + 0.5) * squareSize,
    };
    return isCovered || surfaces.some(region => isPointInRegion(center, region)) ? '1' : '0';
  });
  const paths = [[{ x: 0, y: 0 }]];
  return { layer: 'coverage', type: GEOMETRY_TYPES.point, id: 0, paths, details: mask.join('') };
}

/** Returns the part of a block's content at `address` as a Mapbox Vector Tile. */
export function encodeTile(content: ChartContent, address: TileAddress): Uint8Array {
  const box = getTileBox(address);
  const { surfaces, lineGroups, points } = clipContent(content, box);
  const features = [
    createCoverageFeature(surfaces, box),
    ...createAreaFeatures(surfaces, box),
    ...lineGroups.flatMap(group => createLineFeatures(group, box)),
    ...points.map(point => createPointFeature(point, box)),
  ];
  const layers = mapValues(
    groupBy(features, ({ layer }) => layer),
    layerFeatures => ({
      features: layerFeatures.map(({ type, id, paths, details }) => {
        const parts = paths.map(path => path.map(({ x, y }) => [x, y]));
        return {
          type,
          id,
          geometry: type === GEOMETRY_TYPES.point ? parts[0] : parts,
          tags: { details: details === undefined ? null : JSON.stringify(details) },
        };
      }),
    }),
  );
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
