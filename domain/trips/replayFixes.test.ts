import { clamp, range } from 'es-toolkit';

import {
  buildLocationFix,
  buildMovingFix,
  listElapsedSeconds,
} from '../../tests/support/tripBuilders';
import { calculateDestination } from '../geo/geodesy';
import { replayFixes } from './replayFixes';

it('records a point every 15 seconds under way, and one at the end', () => {
  const track = replayFixes(range(51).map(second => buildMovingFix(second)));

  expect(listElapsedSeconds(track.points)).toEqual([0, 15, 30, 45, 50]);
});

it('leaves a first fix that is an outlier out of the track', () => {
  const laterFixes = range(1, 17).map(second => buildMovingFix(second));

  const track = replayFixes([buildLocationFix(0, { lat: 41.2 }), ...laterFixes]);

  expect(listElapsedSeconds(track.points)).toEqual([1, 16]);
});

it('measures the short way across the antimeridian', () => {
  const { totals } = replayFixes([
    buildLocationFix(0, { lat: -17, lon: 179.99 }),
    buildLocationFix(300, { lat: -17, lon: -179.99 }),
  ]);

  expect(totals.distanceNm).toBeCloseTo(1.148, 3);
});

describe('with an outlier between two fixes', () => {
  const fixes = [41, 42, 41.001].map((lat, index) => buildLocationFix(index * 15, { lat }));

  it('counts only the distance between the two', () => {
    expect(replayFixes(fixes).totals.distanceNm).toBeCloseTo(0.06, 3);
  });

  it('does not take the maximum speed from the outlier', () => {
    expect(replayFixes(fixes).totals.maxSpeedMph).toBeCloseTo(8.29);
  });
});

describe('at anchor with fixes that alternate 8 m apart', () => {
  const fixes = range(480).map(second =>
    buildLocationFix(second, { lat: 41 + (second % 2) * 0.000072, accuracyM: 15, speedMps: 0 }),
  );

  it('counts no distance', () => {
    expect(replayFixes(fixes).totals.distanceNm).toBe(0);
  });

  it('records a point every 60 seconds', () => {
    expect(listElapsedSeconds(replayFixes(fixes).points)).toEqual([...range(0, 480, 60), 479]);
  });
});

describe('after 10 minutes without a fix', () => {
  const fixes = [0, 15, 615, 630].map(second => buildMovingFix(second));

  it('starts a new segment', () => {
    const { points } = replayFixes(fixes);

    expect(points.map(point => point.isSegmentStart)).toEqual([true, false, true, false]);
  });

  it('counts the straight line across the gap', () => {
    expect(replayFixes(fixes).totals.distanceNm).toBeCloseTo((630 * 2.6) / 1852);
  });
});

describe('at 5.8 mph with no device speed', () => {
  it.each([
    { name: 'one outlier', intervalS: 15, outlierIndexes: [100], offsetM: 90 },
    { name: 'two outliers', intervalS: 15, outlierIndexes: [100, 101], offsetM: 90 },
    { name: 'an outlier as the second fix', intervalS: 15, outlierIndexes: [1], offsetM: 120 },
    { name: 'one outlier', intervalS: 60, outlierIndexes: [100], offsetM: 300 },
    { name: 'a scattered burst', intervalS: 1, outlierIndexes: range(100, 115), offsetM: 30 },
  ])(
    'does not take the maximum speed from $name at $intervalS s intervals',
    ({ intervalS, outlierIndexes, offsetM }) => {
      const fixes = range(200).map(index => {
        const fix = { ...buildMovingFix(index * intervalS), speedMps: null };
        return outlierIndexes.includes(index)
          ? { ...fix, ...calculateDestination(fix, offsetM, index * 137) }
          : fix;
      });

      expect(replayFixes(fixes).totals.maxSpeedMph).toBeCloseTo(5.8, 0);
    },
  );

  it('takes the maximum speed from a faster minute', () => {
    const fixes = range(0, 600, 15).map(second => {
      const extraS = clamp(second - 300, 0, 60);
      const { lat, lon } = buildMovingFix(second + extraS);
      return buildLocationFix(second, { lat, lon, speedMps: null });
    });

    expect(replayFixes(fixes).totals.maxSpeedMph).toBeCloseTo(11.6, 1);
  });
});
