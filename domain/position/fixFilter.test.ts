import fc from 'fast-check';
import { range, sumBy } from 'es-toolkit';

import { NOW } from '../../tests/support/builders';
import {
  buildLocationFix,
  buildMovingFix,
  listElapsedSeconds,
} from '../../tests/support/tripBuilders';
import { calculateDestination } from '../geo/geodesy';
import { HOUR_MS, SECOND_MS } from '../time';
import { createFixFilter, filterFix } from './fixFilter';
import type { LocationFix } from './position';

const PROPERTY_OPTIONS = { seed: 20260610, numRuns: 200 };

/** A fix is received at its `recordedAt` unless it has a `receivedAt`. */
function runFilter(fixes: (LocationFix & { receivedAt?: number })[]) {
  let filter = createFixFilter();
  return fixes.flatMap(({ receivedAt, ...fix }) => {
    const result = filterFix(filter, fix, receivedAt ?? fix.recordedAt);
    filter = result.filter;
    return result.acceptedFixes.map(accepted => ({ ...accepted, ...accepted.fix }));
  });
}

function displaceFix(fix: LocationFix, distanceM = 2000, bearingDeg = 0) {
  return { ...fix, ...calculateDestination(fix, distanceM, bearingDeg) };
}

function buildFixesWithOutliers(durationS: number, isOutlier: (second: number) => boolean) {
  return range(durationS).map(second =>
    isOutlier(second) ? displaceFix(buildMovingFix(second)) : buildMovingFix(second),
  );
}

describe('speed and heading', () => {
  const UNKNOWN = { speedMps: -1, headingDeg: -1 };

  it('converts the device speed to miles per hour', () => {
    const [fix] = runFilter([buildLocationFix(0, { speedMps: 10 })]);

    expect(fix.speedMph).toBeCloseTo(22.3694);
  });

  it('never outputs the -1 of an unknown speed or heading', () => {
    const [fix] = runFilter([buildLocationFix(0, UNKNOWN)]);

    expect(fix).toMatchObject({ speedMph: 0, headingDeg: null });
  });

  it('calculates an unknown speed from the last two fixes', () => {
    const fixes = runFilter([
      buildLocationFix(0, UNKNOWN),
      buildLocationFix(15, { ...UNKNOWN, lat: 41.0005 }),
    ]);

    expect(fixes[1].speedMph).toBeCloseTo(8.29);
  });

  it('calculates an unknown heading from the last two fixes', () => {
    const fixes = runFilter([buildLocationFix(0), buildLocationFix(15, { lat: 40.9995 })]);

    expect(fixes[1].headingDeg).toBeCloseTo(180);
  });

  it.each([0, null])('reads jitter at anchor as 0 mph when the device speed is %s', speedMps => {
    const fixes = range(480).map(index =>
      displaceFix(buildLocationFix(index * 15, { speedMps, accuracyM: 15 }), (index % 2) * 8),
    );

    expect(new Set(runFilter(fixes).map(fix => fix.speedMph))).toEqual(new Set([0]));
  });

  it('follows a boat at 25 m/s whose device reports no speed', () => {
    const fixes = range(30).map(second => ({ ...buildMovingFix(second, 25), speedMps: null }));

    expect(listElapsedSeconds(runFilter(fixes))).toEqual(range(30));
  });
});

describe('timestamps', () => {
  it('rejects a repeated or earlier timestamp', () => {
    const fixes = [40, 36, 40, 45].map(second => ({
      ...buildMovingFix(second),
      receivedAt: NOW + 45 * SECOND_MS,
    }));

    expect(listElapsedSeconds(runFilter(fixes))).toEqual([40, 45]);
  });

  it('rejects a cached fix from 2 hours ago and keeps the later ones', () => {
    const cachedFix = { ...displaceFix(buildLocationFix(-7200), 20_000), receivedAt: NOW };

    const fixes = runFilter([cachedFix, buildMovingFix(1), buildMovingFix(2)]);

    expect(listElapsedSeconds(fixes)).toEqual([1, 2]);
  });

  it('rejects a cached fix that the device keeps repeating', () => {
    const fixes = range(60).map(second => ({
      ...buildLocationFix(-7200),
      receivedAt: NOW + second * SECOND_MS,
    }));

    expect(runFilter(fixes)).toEqual([]);
  });

  it('accepts a correct fix after one dated 2 hours ahead', () => {
    const fixes = runFilter([{ ...buildLocationFix(7200), receivedAt: NOW }, buildLocationFix(1)]);

    expect(listElapsedSeconds(fixes)).toEqual([1]);
  });

  it('dates fixes by the device clock when the receiver has a constant offset from it', () => {
    const fixes = range(8).map(second => {
      const fix = buildMovingFix(second);
      return { ...fix, recordedAt: fix.recordedAt + HOUR_MS, receivedAt: fix.recordedAt };
    });

    expect(listElapsedSeconds(runFilter(fixes))).toEqual([5, 6, 7]);
  });

  it('keeps accepting fixes after the device clock is set back', () => {
    const fixes = runFilter([buildLocationFix(7200), buildLocationFix(1)]);

    expect(listElapsedSeconds(fixes)).toEqual([7200, 1]);
  });
});

describe('positions', () => {
  it.each([{ lat: NaN }, { lat: 91 }, { lat: 0, lon: 0 }, { accuracyM: -1 }])(
    'rejects a fix with %p',
    fields => {
      expect(runFilter([buildLocationFix(0, fields)])).toEqual([]);
    },
  );

  it('rejects a burst of outliers that agree with each other', () => {
    const fixes = buildFixesWithOutliers(50, second => second >= 30 && second < 45);

    expect(listElapsedSeconds(runFilter(fixes))).toEqual([...range(30), ...range(45, 50)]);
  });

  it('starts a new sequence when the first fix was the outlier', () => {
    const fixes = runFilter(buildFixesWithOutliers(4, second => second === 0));

    expect(fixes.map(fix => fix.isContinuous)).toEqual([false, false, true, true]);
  });

  it('moves to a distant position that persists for 20 seconds', () => {
    const fixes = buildFixesWithOutliers(81, second => second >= 60);

    expect(runFilter(fixes).at(-1)?.lat).toBe(fixes[80].lat);
  });

  it('counts no distance for the jump to that position', () => {
    const fixes = runFilter(buildFixesWithOutliers(81, second => second >= 60));

    expect(sumBy(fixes, fix => fix.distanceM)).toBeLessThan(80 * 2.6);
  });

  it('accepts a coarse fix when there is no other', () => {
    expect(runFilter([buildLocationFix(0, { accuracyM: 3000 })])).toHaveLength(1);
  });

  it('rejects a coarse fix that follows a precise one', () => {
    const fixes = runFilter([buildLocationFix(0), buildLocationFix(5, { accuracyM: 3000 })]);

    expect(listElapsedSeconds(fixes)).toEqual([0]);
  });
});

describe('properties', () => {
  const anyFixes = fc.array(
    fc
      .record({
        second: fc.integer({ min: -200, max: 200 }),
        lat: fc.oneof({ weight: 9, arbitrary: fc.double({ min: 41, max: 41.002 }) }, fc.double()),
        speedMps: fc.option(fc.double(), { freq: 2 }),
        headingDeg: fc.option(fc.double()),
        accuracyM: fc.integer({ min: -1, max: 120 }),
      })
      .map(({ second, ...fields }) => ({ ...buildLocationFix(second, fields), receivedAt: NOW })),
    { maxLength: 60, size: 'max' },
  );

  it('outputs strictly increasing times for any input', () => {
    fc.assert(
      fc.property(anyFixes, fixes => {
        const seconds = listElapsedSeconds(runFilter(fixes));

        expect(seconds).toEqual([...new Set(seconds)].sort((left, right) => left - right));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('outputs a finite speed that is not negative for any input', () => {
    fc.assert(
      fc.property(anyFixes, fixes =>
        runFilter(fixes).every(({ speedMph }) => Number.isFinite(speedMph) && speedMph >= 0),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts exactly the true fixes of a track with scattered outliers', () => {
    const outlier = fc.record({
      second: fc.integer({ min: 30, max: 119 }),
      distanceM: fc.integer({ min: 300, max: 100_000 }),
      bearingDeg: fc.nat(359),
    });
    fc.assert(
      fc.property(fc.array(outlier, { maxLength: 19 }), fc.nat(20), (outliers, speedMps) => {
        const trueFixes = range(120).map(second => buildMovingFix(second, speedMps));
        const fixes = [...trueFixes];
        for (const { second, distanceM, bearingDeg } of outliers) {
          fixes[second] = displaceFix(trueFixes[second], distanceM, bearingDeg);
        }

        expect(listElapsedSeconds(runFilter(fixes))).toEqual(
          listElapsedSeconds(fixes.filter(fix => trueFixes.includes(fix))),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
