import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { calculateDestination } from '../../domain/geo/geodesy';
import type { LocationFix } from '../../domain/position/position';
import { replayFixes } from '../../domain/trips/replayFixes';
import { MARINE_DATA_DIRECTORY } from '../../scripts/paths';
import { parseTrackCsv } from '../../scripts/replay/parseTrackCsv';

/** The reference distance integrates the receiver's speed over time. */
const TRACKS = [
  { name: 'sail-china-camp-to-oyster-point', distanceNm: 22.32, maxSpeedMph: 6.7 },
  { name: 'sail-oyster-point-to-china-camp', distanceNm: 23.56, maxSpeedMph: 9.0 },
  { name: 'kayak-islais-creek', distanceNm: 4.87, maxSpeedMph: 6.3 },
];

/** Each returns how far the fix at `index` is displaced, in metres. */
const OUTLIER_PATTERNS = {
  'no outliers': () => 0,
  'single outliers': (index: number) => (index % 97 === 96 ? 150 + (index % 7) * 800 : 0),
  'bursts of outliers': (index: number) => (index % 400 >= 392 ? 600 : 0),
  'an outlier as the first fix': (index: number) => (index === 0 ? 20_000 : 0),
};

const VARIANTS = Object.entries(OUTLIER_PATTERNS).flatMap(([outliers, getOffsetM]) => [
  { outliers, getOffsetM, speeds: 'reported', tolerance: outliers === 'no outliers' ? 0.03 : 0.05 },
  { outliers, getOffsetM, speeds: 'removed', tolerance: 0.05 },
]);

function getTrackPath(name: string) {
  return path.join(MARINE_DATA_DIRECTORY, 'tracks', `${name}.csv`);
}

function calculateRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

describe.each(TRACKS)('$name', ({ name, distanceNm, maxSpeedMph }) => {
  const recordedFixes = parseTrackCsv(readFileSync(getTrackPath(name), 'utf8'));

  describe.each(VARIANTS)(
    'with $outliers and speeds $speeds',
    ({ getOffsetM, speeds, tolerance }) => {
      function alterFix(fix: LocationFix, index: number) {
        const coordinates = calculateDestination(fix, getOffsetM(index), index / 10);
        return { ...fix, ...coordinates, speedMps: speeds === 'removed' ? null : fix.speedMps };
      }

      it(`measures the distance within ${tolerance * 100}%`, () => {
        const { totals } = replayFixes(recordedFixes.map(alterFix));

        expect(calculateRelativeError(totals.distanceNm, distanceNm)).toBeLessThan(tolerance);
      });

      it('measures the maximum speed within 25%', () => {
        const { totals } = replayFixes(recordedFixes.map(alterFix));

        expect(calculateRelativeError(totals.maxSpeedMph, maxSpeedMph)).toBeLessThan(0.25);
      });
    },
  );
});

it('prints the totals as the last line of npm run replay', () => {
  const output = execFileSync('npm', ['run', 'replay', '--', getTrackPath('kayak-islais-creek')]);

  expect(JSON.parse(output.toString().trim().split('\n').at(-1)!)).toEqual({
    pointCount: expect.any(Number),
    distanceNm: expect.closeTo(4.87, 0),
    maxSpeedMph: expect.closeTo(6.3, 0),
  });
});
