import { DAY_MS } from '../time';
import { getOverdueAt } from './schedule';
import { formatZonedTime, getLocalTimeZone } from './zonedTime';

const NEW_YORK = 'America/New_York';
const expectedReturnAt = Date.parse('2026-11-01T05:50Z');

describe('a return time 10 minutes before daylight saving time ends', () => {
  it('is shown in daylight time', () => {
    expect(formatZonedTime(expectedReturnAt, NEW_YORK, expectedReturnAt)).toBe('1:50 AM EDT');
  });

  it('becomes overdue after 15 elapsed minutes', () => {
    expect(getOverdueAt({ expectedReturnAt })).toBe(Date.parse('2026-11-01T06:05Z'));
  });

  it('has its overdue time shown in standard time', () => {
    const overdueAt = getOverdueAt({ expectedReturnAt });

    expect(formatZonedTime(overdueAt, NEW_YORK, expectedReturnAt)).toBe('1:05 AM EST');
  });
});

it('adds the date to a time on another day', () => {
  expect(formatZonedTime(expectedReturnAt, NEW_YORK, expectedReturnAt - DAY_MS)).toBe(
    '1:50 AM EDT on Sun, Nov 1',
  );
});

it('compares days in the given time zone', () => {
  const sameUtcDay = Date.parse('2026-11-01T03:00Z');

  expect(formatZonedTime(expectedReturnAt, NEW_YORK, sameUtcDay)).toContain('Nov 1');
});

it('uses the local time zone in place of an unknown one', () => {
  const localTime = formatZonedTime(expectedReturnAt, getLocalTimeZone(), expectedReturnAt);

  expect(formatZonedTime(expectedReturnAt, 'Atlantic/Atlantis', expectedReturnAt)).toBe(localTime);
});
