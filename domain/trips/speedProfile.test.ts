import { buildTrack, buildTrackPoint } from '../../tests/support/tripBuilders';
import { calculateSpeedProfile } from './speedProfile';

it('has a bounded number of samples for a long track', () => {
  expect(calculateSpeedProfile(buildTrack(5000)).flat()).toHaveLength(91);
});

it('leaves the time of a gap empty', () => {
  const points = [
    ...buildTrack(2),
    buildTrackPoint(9, { isSegmentStart: true }),
    buildTrackPoint(10),
  ];

  const profile = calculateSpeedProfile(points);

  expect(profile.map(samples => samples.map(({ progress }) => progress))).toEqual([
    [0, 0.1],
    [0.9, 1],
  ]);
});

it('is empty for a single point', () => {
  expect(calculateSpeedProfile(buildTrack(1))).toEqual([]);
});
