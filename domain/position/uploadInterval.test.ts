import { buildFix, NOW } from '../../tests/support/builders';
import { SECOND_MS } from '../time';
import { isFixDue } from './uploadInterval';

it.each([
  { speedMph: 1.1, elapsedS: 14, expected: false },
  { speedMph: 1.1, elapsedS: 15, expected: true },
  { speedMph: 1, elapsedS: 59, expected: false },
  { speedMph: 1, elapsedS: 60, expected: true },
  { speedMph: 0, elapsedS: -3600, expected: true },
])('returns $expected at $speedMph mph after $elapsedS s', ({ speedMph, elapsedS, expected }) => {
  const fix = buildFix({ speedMph, recordedAt: NOW + elapsedS * SECOND_MS });

  expect(isFixDue(fix, NOW)).toBe(expected);
});
