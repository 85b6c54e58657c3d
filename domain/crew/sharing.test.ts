import {
  buildCrewMember,
  buildUser,
  LAPSED_PLAN,
  NOW,
  PLUS_PLAN,
} from '../../tests/support/builders';
import { HOUR_MS } from '../time';
import { canWatchMember, createShareToggle, createSharingMirror } from './sharing';

const TOGGLE_ON = { shareLocation: true, shareUntil: null };

describe('createShareToggle', () => {
  it.each([1, 4, 12, 24] as const)('ends %i hours after the request', durationHours => {
    const toggle = createShareToggle({ shareLocation: true, durationHours, requestedAt: NOW });

    expect(toggle.shareUntil).toBe(NOW + durationHours * HOUR_MS);
  });

  it('has no end time without a duration', () => {
    const toggle = createShareToggle({
      shareLocation: true,
      durationHours: null,
      requestedAt: NOW,
    });

    expect(toggle).toEqual(TOGGLE_ON);
  });
});

describe('createSharingMirror', () => {
  it.each([
    ['Plus', PLUS_PLAN, true],
    ['hidden Plus', { ...PLUS_PLAN, visibility: 'hidden' as const }, true],
    ['free', {}, false],
    ['lapsed', LAPSED_PLAN, false],
  ])('follows the plan of a %s sharer', (_name, fields, expected) => {
    expect(createSharingMirror(buildUser(fields), TOGGLE_ON, NOW).isSharingWithOwner).toBe(
      expected,
    );
  });

  it('is off at the end time', () => {
    const mirror = createSharingMirror(
      buildUser(PLUS_PLAN),
      { ...TOGGLE_ON, shareUntil: NOW },
      NOW,
    );

    expect(mirror.isSharingWithOwner).toBe(false);
  });

  it('ends at the plan expiry when that precedes the end time', () => {
    const sharer = buildUser({ plan: 'plus', planExpiresAt: NOW + HOUR_MS });

    const mirror = createSharingMirror(
      sharer,
      { ...TOGGLE_ON, shareUntil: NOW + 4 * HOUR_MS },
      NOW,
    );

    expect(mirror.sharingEndsAt).toBe(NOW + HOUR_MS);
  });
});

describe('canWatchMember', () => {
  it('is false from sharingEndsAt on, before the mirror has changed', () => {
    const member = buildCrewMember({ isSharingWithOwner: true, sharingEndsAt: NOW });

    expect(canWatchMember(member, NOW)).toBe(false);
  });
});
