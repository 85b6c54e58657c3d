/**
 * Reads Mapbox Vector Tiles lazily. General readers decode every string and allocate a point for
 * every vertex first, which takes most of the time on an engine with no JIT.
 */
/* eslint-disable no-bitwise -- The format packs its integers bit by bit. */
import Pbf from 'pbf';

import type { ChartVertex } from './chartScene';
import { unprojectLatitude, unprojectLongitude } from './mercator';
import { TILE_EXTENT } from './tileFormat';
import type { TileAddress } from './tileFormat';

/** A Protocol Buffers key is the field number times 8, plus the wire type. These take one byte. */
const LAYER_KEYS = { name: 0x0a, feature: 0x12, value: 0x22 };
const FEATURE_KEYS = { id: 0x08, tags: 0x12, geometry: 0x22 };

const MOVE_TO = 1;
const CLOSE_PATH = 7;

export interface EncodedFeature {
  id: number;
  /** Index into `valueOffsets` of the feature's only property, or -1. */
  valueIndex: number;
  geometryOffset: number;
}

export interface EncodedLayer {
  features: EncodedFeature[];
  valueOffsets: number[];
}

/** Returns the offset of each layer by name. */
export function readLayerOffsets(pbf: Pbf): Map<string, number> {
  const offsetsByName = new Map<string, number>();
  pbf.readFields(() => {
    const offset = pbf.pos;
    const end = pbf.readVarint() + pbf.pos;
    let key = pbf.readVarint();
    while (key !== LAYER_KEYS.name && pbf.pos < end) {
      pbf.skip(key);
      key = pbf.readVarint();
    }
    offsetsByName.set(pbf.readString(), offset);
    pbf.pos = end;
  }, null);
  return offsetsByName;
}

function readFeature(pbf: Pbf, end: number): EncodedFeature {
  const feature = { id: 0, valueIndex: -1, geometryOffset: 0 };
  while (pbf.pos < end) {
    const key = pbf.buf[pbf.pos++];
    const valueOffset = pbf.pos;
    // This is the value of an integer field, or the length of a packed one.
    const value = pbf.readVarint();
    if (key === FEATURE_KEYS.id) {
      feature.id = value;
    } else if (key === FEATURE_KEYS.tags && value > 0) {
      pbf.pos += 1; // The index of the property's name.
      feature.valueIndex = pbf.readVarint();
    } else if (key === FEATURE_KEYS.geometry) {
      feature.geometryOffset = valueOffset;
      pbf.pos += value;
    }
  }
  return feature;
}

export function readLayer(pbf: Pbf, offset: number): EncodedLayer {
  const layer: EncodedLayer = { features: [], valueOffsets: [] };
  pbf.pos = offset;
  const end = pbf.readVarint() + pbf.pos;
  while (pbf.pos < end) {
    const key = pbf.buf[pbf.pos++];
    if (key === LAYER_KEYS.feature) {
      layer.features.push(readFeature(pbf, pbf.readVarint() + pbf.pos));
    } else {
      if (key === LAYER_KEYS.value) {
        layer.valueOffsets.push(pbf.pos);
      }
      pbf.skip(key);
    }
  }
  return layer;
}

export function readStringValue(pbf: Pbf, offset: number): string {
  pbf.pos = offset;
  pbf.readVarint(); // The length of the value message.
  pbf.readVarint(); // The key of its string field.
  return pbf.readString();
}

/** Returns a point in tile units. */
export function readPoint(pbf: Pbf, offset: number): { x: number; y: number } {
  pbf.pos = offset;
  pbf.readVarint(); // The length of the geometry.
  pbf.readVarint(); // Its MoveTo command.
  return { x: pbf.readSVarint(), y: pbf.readSVarint() };
}

/**
 * Converts tile units to degrees. The latitude follows the parabola through the exact values at the
 * top, middle and bottom of the tile, which is within 0.03 points from zoom 6.
 */
export interface TileProjection {
  west: number;
  longitudeSlope: number;
  north: number;
  latitudeSlope: number;
  latitudeCurvature: number;
}

export function createTileProjection({ zoom, x, y }: TileAddress): TileProjection {
  const tileCount = 2 ** zoom;
  const north = unprojectLatitude(y / tileCount);
  const middle = unprojectLatitude((y + 0.5) / tileCount);
  const south = unprojectLatitude((y + 1) / tileCount);
  return {
    west: unprojectLongitude(x / tileCount),
    longitudeSlope: 360 / tileCount / TILE_EXTENT,
    north,
    latitudeSlope: (4 * middle - 3 * north - south) / TILE_EXTENT,
    latitudeCurvature: (2 * north - 4 * middle + 2 * south) / TILE_EXTENT ** 2,
  };
}

/** Returns the rings of a polygon, not closed, or the parts of a line. */
export function readPaths(pbf: Pbf, offset: number, projection: TileProjection): ChartVertex[][] {
  const { west, longitudeSlope, north, latitudeSlope, latitudeCurvature } = projection;
  const bytes = pbf.buf;
  const paths: ChartVertex[][] = [];
  let path: ChartVertex[] = [];
  let x = 0;
  let y = 0;
  pbf.pos = offset;
  const end = pbf.readVarint() + pbf.pos;
  while (pbf.pos < end) {
    const commandInteger = pbf.readVarint();
    const command = commandInteger & 7;
    if (command === MOVE_TO) {
      path = [];
      paths.push(path);
    }
    // Most of a scene's time is spent in this loop, so it makes no calls to read a step. A step is
    // at most `TILE_EXTENT`, which is a zigzag varint of one or two bytes.
    let position = pbf.pos;
    for (let count = command === CLOSE_PATH ? 0 : commandInteger >> 3; count > 0; count--) {
      let stepX = bytes[position++];
      if (stepX > 0x7f) {
        stepX = (stepX & 0x7f) | (bytes[position++] << 7);
      }
      let stepY = bytes[position++];
      if (stepY > 0x7f) {
        stepY = (stepY & 0x7f) | (bytes[position++] << 7);
      }
      x += (stepX >> 1) ^ (0 - (stepX & 1));
      y += (stepY >> 1) ^ (0 - (stepY & 1));
      path.push({
        latitude: north + y * (latitudeSlope + y * latitudeCurvature),
        longitude: west + x * longitudeSlope,
      });
    }
    pbf.pos = position;
  }
  return paths;
}
