import { buildTrack, buildTrackPoint } from '../../tests/support/tripBuilders';
import { listTrackLines } from './trackLines';

it('draws no line across a gap', () => {
  const points = [
    ...buildTrack(2),
    buildTrackPoint(2, { isSegmentStart: true }),
    buildTrackPoint(3),
  ];

  expect(listTrackLines(points).map(line => line.length)).toEqual([2, 2]);
});

it('reduces a straight course across the antimeridian to its ends', () => {
  const points = [179.99, 179.999, -179.999, -179.99].map((lon, seq) =>
    buildTrackPoint(seq, { lat: -17, lon }),
  );

  const [line] = listTrackLines(points);

  expect(line.map(({ lon }) => lon.toFixed(2))).toEqual(['179.99', '-179.99']);
});
