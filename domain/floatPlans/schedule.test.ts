import { NOW } from '../../tests/support/builders';
import {
  buildActivePlan,
  OVERDUE_AT,
  RETURN_AT,
  WARNING_AT,
} from '../../tests/support/floatPlanBuilders';
import { HOUR_MS, MINUTE_MS } from '../time';
import { calculateExtendedReturnAt, getDueNotice, getNextCheckAt } from './schedule';

describe('getDueNotice', () => {
  it.each([
    ['nothing before the warning time', null, WARNING_AT - 1, null],
    ['the warning at its time', null, WARNING_AT, 'warning'],
    ['nothing after the warning was sent', WARNING_AT, OVERDUE_AT - 1, null],
    ['the overdue alert at its time', WARNING_AT, OVERDUE_AT, 'overdue'],
    ['the overdue alert after hours without a check', null, OVERDUE_AT + 3 * HOUR_MS, 'overdue'],
    ['nothing within an hour of the alert', OVERDUE_AT, OVERDUE_AT + HOUR_MS - 1, null],
    ['a reminder an hour after the alert', OVERDUE_AT, OVERDUE_AT + HOUR_MS, 'reminder'],
  ])('returns %s', (_description, lastCheckedAt, now, expectedType) => {
    const notice = getDueNotice(buildActivePlan({ lastCheckedAt }), now);

    expect(notice?.type ?? null).toBe(expectedType);
  });
});

describe('getNextCheckAt', () => {
  it.each([
    ['the overdue time after the warning', WARNING_AT, OVERDUE_AT],
    ['5 minutes later while overdue', OVERDUE_AT, OVERDUE_AT + 5 * MINUTE_MS],
    ['the next reminder when that is sooner', OVERDUE_AT + 58 * MINUTE_MS, OVERDUE_AT + HOUR_MS],
  ])('returns %s', (_description, now, expected) => {
    expect(getNextCheckAt(buildActivePlan(), now)).toBe(expected);
  });
});

describe('calculateExtendedReturnAt', () => {
  it('adds an hour to a future return time', () => {
    expect(calculateExtendedReturnAt(RETURN_AT, NOW)).toBe(RETURN_AT + HOUR_MS);
  });

  it('adds an hour to the current time when the return time has passed', () => {
    expect(calculateExtendedReturnAt(NOW - 3 * HOUR_MS, NOW)).toBe(NOW + HOUR_MS);
  });
});
