import Pbf from 'pbf';

import type { ChartLineKind, ChartPointFeature, ChartSurface } from './chartFeatures';
import type { ChartArea, ChartLine } from './chartScene';
import { unpackShapeSummary } from './tileFormat';
import type { PointLayerName, ShapeSummary, TileAddress, TileLayerName } from './tileFormat';
import {
  createTileProjection,
  readLayer,
  readLayerOffsets,
  readPaths,
  readPoint,
  readStringValue,
} from './vectorTile';
import type { EncodedFeature, TileProjection } from './vectorTile';

export interface TileShape<Shape> {
  summary: ShapeSummary;
  /** Returns the same object on every call. */
  decode(): Shape;
}

export interface TilePoint {
  /** Unique within the tile. */
  key: number;
  /** In tile units. */
  x: number;
  y: number;
  /** Among points of one kind, the lowest is placed first. */
  rank: number;
  decode(): ChartPointFeature;
}

/** One tile of the archive. It decodes a layer, and each feature in it, on first use. */
export class ChartTile {
  readonly id: string;
  private readonly pbf: Pbf;
  private readonly projection: TileProjection;
  private readonly layerOffsets: Map<string, number>;
  private readonly layers = new Map<TileLayerName, unknown[]>();
  private readonly valuesByOffset = new Map<number, unknown>();

  constructor(
    readonly address: TileAddress,
    bytes: ArrayBuffer,
  ) {
    this.id = `${address.zoom}/${address.x}/${address.y}`;
    this.pbf = new Pbf(bytes);
    this.projection = createTileProjection(address);
    this.layerOffsets = readLayerOffsets(this.pbf);
  }

  getAreas(kind: ChartSurface['kind']): TileShape<ChartArea>[] {
    return this.getLayer(kind, ({ id, geometryOffset }, valueOffset) => {
      let area: ChartArea | undefined;
      return {
        summary: unpackShapeSummary(id),
        decode: () => (area ??= this.decodeArea(geometryOffset, valueOffset)),
      };
    });
  }

  getLines(kind: ChartLineKind): TileShape<ChartLine>[] {
    return this.getLayer(kind, ({ id, geometryOffset }) => {
      let line: ChartLine | undefined;
      return {
        summary: unpackShapeSummary(id),
        decode: () => (line ??= this.decodeLine(geometryOffset, kind)),
      };
    });
  }

  getPoints(kind: PointLayerName): TilePoint[] {
    return this.getLayer(kind, ({ id, geometryOffset }, valueOffset) => {
      const { x, y } = readPoint(this.pbf, geometryOffset);
      const decode = (): ChartPointFeature => this.decodeValue(valueOffset);
      return { key: geometryOffset, x, y, rank: id, decode };
    });
  }

  getCoverageMask(): string {
    return this.getLayer('coverage', (_, valueOffset) => this.decodeValue<string>(valueOffset))[0];
  }

  private getLayer<Item>(
    name: TileLayerName,
    createItem: (feature: EncodedFeature, valueOffset: number) => Item,
  ): Item[] {
    const offset = this.layerOffsets.get(name);
    if (offset === undefined) {
      return [];
    }
    if (!this.layers.has(name)) {
      const { features, valueOffsets } = readLayer(this.pbf, offset);
      const items = features.map(feature => createItem(feature, valueOffsets[feature.valueIndex]));
      this.layers.set(name, items);
    }
    return this.layers.get(name) as Item[];
  }

  private decodeValue<Value>(valueOffset: number): Value {
    let value = this.valuesByOffset.get(valueOffset);
    if (value === undefined) {
      value = JSON.parse(readStringValue(this.pbf, valueOffset));
      this.valuesByOffset.set(valueOffset, value);
    }
    return value as Value;
  }

  private decodeArea(geometryOffset: number, valueOffset: number): ChartArea {
    const rings = readPaths(this.pbf, geometryOffset, this.projection);
    return {
      id: `${this.id}/${geometryOffset}`,
      surface: this.decodeValue(valueOffset),
      coordinates: rings[0],
      holes: rings.slice(1),
    };
  }

  private decodeLine(geometryOffset: number, kind: ChartLineKind): ChartLine {
    const coordinates = readPaths(this.pbf, geometryOffset, this.projection)[0];
    return { id: `${this.id}/${geometryOffset}`, kind, coordinates };
  }
}
