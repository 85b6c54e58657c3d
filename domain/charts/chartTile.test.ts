import { VectorTile } from '@mapbox/vector-tile';
import { makePath, translatePath } from 'clipper2-ts';
import Pbf from 'pbf';

import { SURFACES } from '../../scripts/charts/features/chartContent';
import { encodeTile } from '../../scripts/charts/tiles/encodeTile';
import { ChartTile } from './chartTile';
import { TILE_EXTENT } from './tileFormat';

const ADDRESS = { zoom: 12, x: 655, y: 1582 };

/** Land with a lake. The edges include the longest step that a tile can hold. */
const LAND = [
  [0, 0, TILE_EXTENT, 0, TILE_EXTENT, 3000, 0, 3000],
  [1000, 1000, 1000, 2000, 1030, 1990],
].map(values => translatePath(makePath(values), ADDRESS.x * TILE_EXTENT, ADDRESS.y * TILE_EXTENT));

const surfaces = SURFACES.map(({ kind }) => (kind === 'land' ? LAND : []));
const { buffer } = encodeTile({ surfaces, lineGroups: [], points: [] }, ADDRESS).slice();

it('decodes the same rings as the reference vector tile reader', () => {
  const feature = new VectorTile(new Pbf(buffer)).layers.land.feature(0);
  const expectedRings = feature
    .toGeoJSON(ADDRESS.x, ADDRESS.y, ADDRESS.zoom)
    .geometry.coordinates.map(ring =>
      ring.slice(0, -1).map(([lon, lat]) => ({
        latitude: expect.closeTo(lat, 7),
        longitude: expect.closeTo(lon, 7),
      })),
    );

  const { coordinates, holes } = new ChartTile(ADDRESS, buffer).getAreas('land')[0].decode();

  expect([coordinates, ...holes]).toEqual(expectedRings);
});

it('summarizes a shape by its vertex count and a box that contains it', () => {
  const [{ summary }] = new ChartTile(ADDRESS, buffer).getAreas('land');

  expect(summary).toEqual({ vertexCount: 7, left: 0, top: 0, right: TILE_EXTENT, bottom: 3008 });
});
