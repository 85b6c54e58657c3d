import { buildFix, NOW } from '../../tests/support/builders';
import { formatRelativePosition } from '../format/measurements';
import { MINUTE_MS } from '../time';
import { predictPosition } from './courseVector';

it('ends 1 mile along the heading at 10 mph', () => {
  const fix = buildFix({ speedMph: 10, headingDeg: 90 });

  expect(formatRelativePosition(fix, predictPosition(fix, NOW)!)).toBe('1.0 mi E');
});

it.each([{ headingDeg: null }, { speedMph: 0.5 }, { recordedAt: NOW - 6 * MINUTE_MS }])(
  'returns null for %j',
  fields => expect(predictPosition(buildFix(fields), NOW)).toBeNull(),
);
