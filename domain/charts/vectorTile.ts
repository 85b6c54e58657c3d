/**
 * Reads Mapbox Vector Tiles lazily. General readers decode every string and allocate a point for
 * every vertex first, which takes most of the time on an engine with no JIT.
 */
import Pbf from 'pbf';

import type { ChartVertex } from './chartScene';
import { unprojectLatitude, unprojectLongitude } from './mercator';
import { TILE_EXTENT } from './tileFormat';
import type { TileAddress } from './tileFormat';

const LAYER_FIELDS = { name: 1, feature: 2, value: 4 };
const FEATURE_FIELDS = { id: 1, tags: 2, geometry: 4 };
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
    while (Math.floor(key / 8) !== LAYER_FIELDS.name && pbf.pos < end) {
      pbf.skip(key);
      key = pbf.readVarint();
    }
    offsetsByName.set(pbf.readString(), offset);
    pbf.pos = end;
  }, null);
  return offsetsByName;
}

function readFeatureField(field: number, feature: EncodedFeature, pbf: Pbf): void {
  if (field === FEATURE_FIELDS.id) {
    feature.id = pbf.readVarint();
  } else if (field === FEATURE_FIELDS.tags) {
    feature.valueIndex = pbf.readPackedVarint()[1] ?? -1;
  } else if (field === FEATURE_FIELDS.geometry) {
    feature.geometryOffset = pbf.pos;
  }
}

function readLayerField(field: number, layer: EncodedLayer, pbf: Pbf): void {
  if (field === LAYER_FIELDS.feature) {
    layer.features.push(
      pbf.readMessage(readFeatureField, { id: 0, valueIndex: -1, geometryOffset: 0 }),
    );
  } else if (field === LAYER_FIELDS.value) {
    layer.valueOffsets.push(pbf.pos);
  }
}

export function readLayer(pbf: Pbf, offset: number): EncodedLayer {
  pbf.pos = offset;
  return pbf.readMessage(readLayerField, { features: [], valueOffsets: [] });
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

/** Returns the rings of a polygon, not closed, or the parts of a line. */
export function readPaths(pbf: Pbf, offset: number, address: TileAddress): ChartVertex[][] {
  const worldExtent = TILE_EXTENT * 2 ** address.zoom;
  const paths: ChartVertex[][] = [];
  let path: ChartVertex[] = [];
  let x = address.x * TILE_EXTENT;
  let y = address.y * TILE_EXTENT;
  pbf.pos = offset;
  const end = pbf.readVarint() + pbf.pos;
  while (pbf.pos < end) {
    const commandInteger = pbf.readVarint();
    const command = commandInteger % 8;
    if (command === MOVE_TO) {
      path = [];
      paths.push(path);
    }
    const vertexCount = command === CLOSE_PATH ? 0 : Math.floor(commandInteger / 8);
    for (let index = 0; index < vertexCount; index++) {
      x += pbf.readSVarint();
      y += pbf.readSVarint();
      path.push({
        latitude: unprojectLatitude(y / worldExtent),
        longitude: unprojectLongitude(x / worldExtent),
      });
    }
  }
  return paths;
}
