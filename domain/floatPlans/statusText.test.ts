import { buildCrewMember, NOW } from '../../tests/support/builders';
import { buildActivePlan, OVERDUE_AT, RETURN_AT } from '../../tests/support/floatPlanBuilders';
import { MINUTE_MS } from '../time';
import { formatContactHeadline, formatCountdown, formatOwnerGuidance } from './statusText';

describe('formatContactHeadline', () => {
  it.each([
    ['Sam is due in 4 h', NOW],
    ['Sam was due 5 min ago', RETURN_AT + 5 * MINUTE_MS],
    ['Check on Sam', OVERDUE_AT],
  ])('says "%s" of a plan that was last known to be active', (expected, now) => {
    expect(formatContactHeadline(buildActivePlan(), now)).toBe(expected);
  });

  it('reports the overdue state when the device clock is behind', () => {
    expect(formatContactHeadline(buildActivePlan({ state: 'overdue' }), NOW)).toBe(
      'Sam is overdue',
    );
  });
});

describe('formatCountdown', () => {
  it.each([
    ['4 h', 'active', NOW],
    ['15 min ago', 'active', OVERDUE_AT],
    ['15 min late', 'overdue', OVERDUE_AT],
    ['Overdue', 'overdue', NOW],
  ] as const)('says "%s" of an %s plan', (expected, state, now) => {
    expect(formatCountdown(buildActivePlan({ state }), now)).toBe(expected);
  });
});

describe('formatOwnerGuidance', () => {
  const members = [
    buildCrewMember({ userId: 'contact', displayName: 'Dana Wu' }),
    buildCrewMember(),
  ];

  it('names the overdue time and only the chosen contacts', () => {
    expect(formatOwnerGuidance(buildActivePlan(), members, NOW)).toBe(
      'If you’re not back by 3:15 PM PDT, we alert Dana.',
    );
  });

  it('promises no alert when no contact is left', () => {
    expect(formatOwnerGuidance(buildActivePlan({ notifyUserIds: [] }), members, NOW)).toContain(
      'can’t alert anyone',
    );
  });
});
