import { range } from 'es-toolkit';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import type { SharingRequest } from '../../domain/crew/sharing';
import { PLUS_REQUIRED } from '../../domain/refusal';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { createInviteCode } from '../../functions/src/crew/createInviteCode';
import { endExpiredCrewSharing } from '../../functions/src/crew/jobs';
import { setLocationSharing, setTrustedContact } from '../../functions/src/crew/memberToggles';
import { removeCrewMember } from '../../functions/src/crew/removeCrewMember';
import { stopAllSharing } from '../../functions/src/crew/stopAllSharing';
import { syncCrewSharing } from '../../functions/src/crew/syncCrewSharing';
import { deleteCrewData, updateCrewProfileCopies } from '../../functions/src/crew/userData';
import { buildUser, LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { setUpServerContext, storeUser } from '../support/serverContext';

const context = setUpServerContext();
const { firestore } = context;
const PLAN_EXPIRY_TIME = NOW + 30 * DAY_MS;
const SHARER_ROW = 'crews/sharer/members/viewer';
const VIEWER_ROW = 'crews/viewer/members/sharer';

function setSharing(overrides: Partial<SharingRequest & { memberId: string }> = {}, now = NOW) {
  const input = { memberId: 'viewer', shareLocation: true, durationHours: null, requestedAt: NOW };
  return setLocationSharing(context, { userId: 'sharer', input: { ...input, ...overrides }, now });
}

async function readField(path: string, field: string) {
  return (await firestore.doc(path).get()).get(field);
}

function readMirror() {
  return readField(VIEWER_ROW, 'isSharingWithOwner');
}

async function countRows() {
  return (await firestore.collectionGroup('members').get()).size;
}

beforeEach(async () => {
  const sharer = await storeUser(context, {
    id: 'sharer',
    plan: 'plus',
    planExpiresAt: PLAN_EXPIRY_TIME,
  });
  const viewer = await storeUser(context, { id: 'viewer' });
  await storeCrewPair(firestore, { user: sharer }, { user: viewer });
});

describe('setLocationSharing', () => {
  it('lets a free member watch a Plus sharer', async () => {
    await setSharing();

    expect(await readMirror()).toBe(true);
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('refuses a %s sharer', async (_name, plan) => {
    await storeUser(context, { id: 'sharer', ...plan });

    await expect(setSharing()).rejects.toMatchObject({ reason: PLUS_REQUIRED });
  });

  it('refuses a viewer who is not a member', () =>
    expect(setSharing({ memberId: 'stranger' })).rejects.toMatchObject({ reason: 'not-member' }));

  it('lets a lapsed sharer turn sharing off', async () => {
    await setSharing();

    await setSharing({ shareLocation: false }, PLAN_EXPIRY_TIME);

    expect(await readField(SHARER_ROW, 'shareLocation')).toBe(false);
  });

  it('does not lengthen a duration for a phone clock that is ahead', async () => {
    await setSharing({ durationHours: 1, requestedAt: NOW + 2 * HOUR_MS });

    expect(await readField(SHARER_ROW, 'shareUntil')).toBe(NOW + HOUR_MS);
  });

  it('refuses a start that arrives after a newer stop', async () => {
    await setSharing({ shareLocation: false });

    await expect(setSharing({ requestedAt: NOW - 1 })).rejects.toMatchObject({
      reason: 'superseded',
    });
  });

  it('accepts a stop from a phone whose clock is behind', async () => {
    await setSharing();

    await setSharing({ shareLocation: false, requestedAt: NOW - HOUR_MS });

    expect(await readMirror()).toBe(false);
  });

  it('does not share when the request arrives after its duration', async () => {
    await setSharing({ durationHours: 1 }, NOW + 2 * HOUR_MS);

    expect(await readMirror()).toBe(false);
  });
});

describe('endExpiredCrewSharing', () => {
  it('keeps sharing before its end time', async () => {
    await setSharing({ durationHours: 4 });

    await endExpiredCrewSharing(context, NOW + 4 * HOUR_MS - 1);

    expect(await readMirror()).toBe(true);
  });

  it('ends sharing at its end time', async () => {
    await setSharing({ durationHours: 4 });

    await endExpiredCrewSharing(context, NOW + 4 * HOUR_MS);

    expect(await readMirror()).toBe(false);
  });

  it('ends sharing at planExpiresAt', async () => {
    await setSharing();

    await endExpiredCrewSharing(context, PLAN_EXPIRY_TIME);

    expect(await readMirror()).toBe(false);
  });

  it('ends sharing when the plan was shortened without a sync', async () => {
    await setSharing();
    await storeUser(context, { id: 'sharer', ...LAPSED_PLAN });

    await endExpiredCrewSharing(context, NOW);

    expect(await readMirror()).toBe(false);
  });

  it('ends the sharing of 20 users whose plans expire together', async () => {
    const viewer = buildUser({ id: 'viewer' });
    for (const index of range(20)) {
      const user = await storeUser(context, { id: `sharer${index}`, ...PLUS_PLAN });
      await storeCrewPair(firestore, { user, shareLocation: true }, { user: viewer });
    }

    await endExpiredCrewSharing(context, PLUS_PLAN.planExpiresAt);

    const { docs } = await firestore.collection('crews/viewer/members').get();
    expect(docs.filter(row => row.get('isSharingWithOwner')).map(({ id }) => id)).toEqual([]);
  });

  it('extends sharing when the plan was renewed without a sync', async () => {
    await setSharing();
    await storeUser(context, { id: 'sharer', ...PLUS_PLAN });

    await endExpiredCrewSharing(context, PLAN_EXPIRY_TIME);

    expect(await readField(VIEWER_ROW, 'sharingEndsAt')).toBe(PLUS_PLAN.planExpiresAt);
  });
});

describe('syncCrewSharing', () => {
  it('resumes sharing when a lapsed plan is renewed', async () => {
    await setSharing();
    await endExpiredCrewSharing(context, PLAN_EXPIRY_TIME);
    await storeUser(context, { id: 'sharer', ...PLUS_PLAN });

    await syncCrewSharing(context, 'sharer', PLAN_EXPIRY_TIME);

    expect(await readMirror()).toBe(true);
  });
});

describe('stopAllSharing', () => {
  beforeEach(async () => {
    await setSharing();
    await stopAllSharing(context, { userId: 'sharer', input: {}, now: NOW });
  });

  it('ends crew sharing', async () => expect(await readMirror()).toBe(false));

  it('hides the user from nearby boaters', async () => {
    expect(await readField('users/sharer', 'visibility')).toBe('hidden');
  });
});

describe('setTrustedContact', () => {
  function trustMember(memberId: string) {
    return setTrustedContact(context, {
      userId: 'sharer',
      input: { memberId, trustedContact: true },
      now: NOW,
    });
  }

  it('changes only the caller’s row', async () => {
    await trustMember('viewer');

    expect(await readField(SHARER_ROW, 'trustedContact')).toBe(true);
    expect(await readField(VIEWER_ROW, 'trustedContact')).toBe(false);
  });

  it('refuses a user who is not a member', () =>
    expect(trustMember('stranger')).rejects.toMatchObject({ reason: 'not-member' }));
});

describe('removeCrewMember', () => {
  it('deletes the rows of both directions', async () => {
    await removeCrewMember(context, { userId: 'viewer', input: { memberId: 'sharer' }, now: NOW });

    expect(await countRows()).toBe(0);
  });
});

describe('deleteCrewData', () => {
  it('deletes the rows of both directions', async () => {
    await deleteCrewData(context, 'sharer');

    expect(await countRows()).toBe(0);
  });

  it('deletes the invite code', async () => {
    await createInviteCode(context, {
      userId: 'sharer',
      input: { shouldReplace: false },
      now: NOW,
    });

    await deleteCrewData(context, 'sharer');

    expect((await firestore.doc('crews/sharer').get()).exists).toBe(false);
  });
});

describe('updateCrewProfileCopies', () => {
  it('copies the names and photo into the other crew', async () => {
    const profile = {
      displayName: 'Sam Lee',
      boatName: 'Tern',
      boatPhotoUrl: 'https://sternlight.test/photo',
    };

    await updateCrewProfileCopies(context, buildUser({ id: 'sharer', ...profile }));

    expect((await firestore.doc(VIEWER_ROW).get()).data()).toMatchObject(profile);
  });
});
