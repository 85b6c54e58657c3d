import { buildPosition } from '../../tests/support/builders';
import { clusterBoats, UNCLUSTERED_ZOOM } from './clusterBoats';

const VIEWPORT = { west: -122.5, south: 37.75, east: -122.36, north: 37.91, zoom: 12.5 };
const ADJACENT_BOATS = [
  buildPosition({ userId: 'luis' }),
  buildPosition({ userId: 'ken', lat: 37.8301 }),
];

it('clusters boats whose markers would overlap', () => {
  expect(clusterBoats(ADJACENT_BOATS, VIEWPORT)).toMatchObject({
    singleUserIds: [],
    clusters: [{ userIds: ['ken', 'luis'] }],
  });
});

it('leaves a separate boat unclustered', () => {
  const positions = [...ADJACENT_BOATS, buildPosition({ userId: 'priya', lat: 37.86 })];

  expect(clusterBoats(positions, VIEWPORT).singleUserIds).toEqual(['priya']);
});

it('clusters nothing from UNCLUSTERED_ZOOM on', () => {
  const layout = clusterBoats(ADJACENT_BOATS, { ...VIEWPORT, zoom: UNCLUSTERED_ZOOM });

  expect(layout.singleUserIds).toEqual(['ken', 'luis']);
});

it('omits a boat far outside the viewport', () => {
  expect(clusterBoats([buildPosition({ lat: 38.2 })], VIEWPORT).singleUserIds).toEqual([]);
});

it('includes a boat across the antimeridian', () => {
  const viewport = { west: 179.92, south: -17.1, east: 180.06, north: -16.9, zoom: 12.5 };

  const layout = clusterBoats([buildPosition({ userId: 'ken', lat: -17, lon: -179.99 })], viewport);

  expect(layout.singleUserIds).toEqual(['ken']);
});
