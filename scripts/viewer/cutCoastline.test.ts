import { decode } from '@mapbox/polyline';

import { cutCoastline } from './cutCoastline';

function buildIsland(west, east) {
  // prettier-ignore
  return [[[west, -17], [west, -16], [east, -16], [east, -17], [west, -17]]];
}

function listLandTilePaths(tiles) {
  return [...tiles.keys()].filter(tilePath => tiles.get(tilePath).length > 0);
}

it('keeps the position of a vertex to a thousandth of a degree', () => {
  const [ring] = cutCoastline([buildIsland(170, 171)]).get('coastline/15-8.json');

  expect(decode(ring)).toContainEqual([expect.closeTo(-17, 3), expect.closeTo(170, 3)]);
});

it('puts an island on the antimeridian in the first and last column only', () => {
  const tiles = cutCoastline([buildIsland(179, -179)]);

  expect(listLandTilePaths(tiles)).toEqual(['coastline/0-8.json', 'coastline/15-8.json']);
});
