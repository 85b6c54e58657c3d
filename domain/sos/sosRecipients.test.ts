import { buildCrewMember, buildPosition, buildUser, NOW } from '../../tests/support/builders';
import { buildSosAlert, SOS_FIX } from '../../tests/support/sosBuilders';
import type { CrewMember } from '../crew/crew';
import { calculateDestination } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { METERS_PER_MILE } from '../units';
import type { Visibility } from '../user/user';
import { createSosAck, selectSosRecipientIds } from './sosRecipients';

function buildPositionAt(distanceMiles: number, ageMinutes = 0) {
  return buildPosition({
    ...calculateDestination(SOS_FIX, distanceMiles * METERS_PER_MILE, 0),
    recordedAt: NOW - ageMinutes * MINUTE_MS,
  });
}

function createAck(visibility: Visibility, distanceMiles: number, crewMember?: CrewMember) {
  const user = buildUser({ visibility });
  const position = buildPositionAt(distanceMiles);
  return createSosAck(buildSosAlert(), { user, position, crewMember: crewMember ?? null }, NOW);
}

describe('selectSosRecipientIds', () => {
  it('includes a user at 5 miles whose fix is 30 minutes old', () => {
    expect(selectSosRecipientIds([buildPositionAt(5, 30)], SOS_FIX, NOW)).toEqual(['owner']);
  });

  it('excludes a user at 5.1 miles', () => {
    expect(selectSosRecipientIds([buildPositionAt(5.1)], SOS_FIX, NOW)).toEqual([]);
  });

  it('excludes a user whose fix is older than 30 minutes', () => {
    expect(selectSosRecipientIds([buildPositionAt(1, 31)], SOS_FIX, NOW)).toEqual([]);
  });
});

describe('createSosAck', () => {
  it("withholds a hidden user's name from a stranger", () => {
    expect(createAck('hidden', 1).displayName).toBeNull();
  });

  it("gives a hidden user's name to their crew", () => {
    expect(createAck('hidden', 1, buildCrewMember()).displayName).toBe('Sam Carter');
  });

  it.each(['crew', 'hidden'] as const)('withholds the distance for visibility %s', visibility => {
    expect(createAck(visibility, 1).distanceM).toBeNull();
  });

  it('withholds the distance of a far contact who does not share', () => {
    expect(createAck('visible', 50, buildCrewMember()).distanceM).toBeNull();
  });

  it('withholds the distance from sharingEndsAt on, before the mirror has changed', () => {
    const crewMember = buildCrewMember({ isSharingWithOwner: true, sharingEndsAt: NOW });

    expect(createAck('hidden', 50, crewMember).distanceM).toBeNull();
  });

  it('gives the distance of a far contact who shares', () => {
    const ack = createAck('hidden', 50, buildCrewMember({ isSharingWithOwner: true }));

    expect(ack.distanceM).toBeCloseTo(50 * METERS_PER_MILE, -3);
  });
});
