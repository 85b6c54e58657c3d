import { NOW } from '../../tests/support/builders';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { createShareLinkEndpoint, formatTimeLeft } from './shareLink';

it.each([
  [HOUR_MS - 2 * SECOND_MS, '1 h left'],
  [HOUR_MS + 2 * SECOND_MS, '1 h left'],
  [3 * HOUR_MS + 12 * MINUTE_MS, '3 h 12 min left'],
  [5 * SECOND_MS, '1 min left'],
])('formatTimeLeft formats %i ms as "%s"', (remainingMs, expected) => {
  expect(formatTimeLeft(NOW + remainingMs, NOW)).toBe(expected);
});

it.each([0, 2, 48, '4', null])(
  'a link request with durationHours %p names the valid durations',
  durationHours => {
    const { error } = createShareLinkEndpoint.inputSchema.safeParse({
      durationHours,
      requestedAt: NOW,
    });

    expect(error.issues[0].message).toBe('Choose 1, 4, 12 or 24 hours.');
  },
);
