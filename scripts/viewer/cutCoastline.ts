import { encode } from '@mapbox/polyline';
import { range } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';
import geojsonvt from 'geojson-vt';

import { unprojectLatitude, unprojectLongitude } from '../../domain/charts/mercator';
import { wrapLongitude } from '../../domain/geo/geodesy';
import {
  COASTLINE_TILE_ZOOM,
  getCoastlineTilePath,
  type CoastlineTile,
} from '../../domain/shareLinks/coastline';

const TILES_PER_SIDE = 2 ** COASTLINE_TILE_ZOOM;
const TILE_EXTENT = 65_536;
const TILE_BUFFER = 512;

/** Makes longitudes continuous in a ring that crosses the antimeridian. */
function unwrapRing(ring: Position[]): Position[] {
  let [continuousLon] = ring[0];
  return ring.map(([lon, lat]) => {
    continuousLon += wrapLongitude(lon - continuousLon);
    return [continuousLon, lat];
  });
}

function encodeRing(ring: Position[], tileX: number, tileY: number): string {
  return encode(
    ring.map(([x, y]) => [
      unprojectLatitude((tileY + y / TILE_EXTENT) / TILES_PER_SIDE),
      unprojectLongitude((tileX + x / TILE_EXTENT) / TILES_PER_SIDE),
    ]),
  );
}

/** Returns every tile of the world by its path. A tile without land is empty. */
export function cutCoastline(polygons: MultiPolygon['coordinates']): Map<string, CoastlineTile> {
  const index = geojsonvt(
    { type: 'MultiPolygon', coordinates: polygons.map(rings => rings.map(unwrapRing)) },
    { maxZoom: COASTLINE_TILE_ZOOM, extent: TILE_EXTENT, buffer: TILE_BUFFER },
  );
  const tiles = new Map<string, CoastlineTile>();
  for (const x of range(TILES_PER_SIDE)) {
    for (const y of range(TILES_PER_SIDE)) {
      const features = index.getTile(COASTLINE_TILE_ZOOM, x, y)?.features ?? [];
      // The published types describe only point geometry.
      const rings = features.flatMap(({ geometry }) => geometry as unknown as Position[][]);
      tiles.set(
        getCoastlineTilePath({ x, y }),
        rings.map(ring => encodeRing(ring, x, y)),
      );
    }
  }
  return tiles;
}
