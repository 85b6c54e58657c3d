import type { CrewMember } from '../../domain/crew/crew';
import { createPosition, type FilteredFix, type Position } from '../../domain/position/position';
import type { PushDevice } from '../../domain/push/push';
import { DAY_MS } from '../../domain/time';
import { createUser, type User } from '../../domain/user/user';

export const NOW = Date.parse('2026-06-10T18:00:00Z');
export const PLUS_PLAN = { plan: 'plus', planExpiresAt: Date.parse('2100-01-01') } as const;
/** Expired, before a job has changed `plan`. */
export const LAPSED_PLAN = { plan: 'plus', planExpiresAt: NOW - DAY_MS } as const;

export function buildUser({ id = 'owner', ...overrides }: Partial<User> = {}): User {
  const names = { displayName: 'Sam Carter', boatName: 'Osprey' };
  return {
    ...createUser({ id, ...names, visibility: 'visible', safetyAckAt: NOW }, NOW),
    ...overrides,
  };
}

export function buildFix(overrides: Partial<FilteredFix> = {}): FilteredFix {
  return {
    lat: 37.83,
    lon: -122.43,
    speedMph: 6.2,
    headingDeg: 48,
    accuracyM: 5,
    recordedAt: NOW,
    ...overrides,
  };
}

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    ...createPosition(buildUser({ id: overrides.userId }), buildFix(overrides)),
    ...overrides,
  };
}

export function buildCrewMember(overrides: Partial<CrewMember> = {}): CrewMember {
  return {
    crewId: 'owner',
    userId: 'member',
    displayName: 'Maya Reyes',
    boatName: 'Second Wind',
    boatPhotoUrl: null,
    status: 'active',
    shareLocation: false,
    shareUntil: null,
    trustedContact: false,
    isSharingWithOwner: false,
    sharingEndsAt: null,
    joinedAt: NOW,
    ...overrides,
  };
}

export function buildPushDevice(userId: string, endpointId = 'phone'): PushDevice {
  return { userId, platform: 'ios', deviceToken: `${userId}.${endpointId}`, endpointId };
}
