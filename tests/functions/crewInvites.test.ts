import { range } from 'es-toolkit';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { inviteCodeSchema } from '../../domain/crew/inviteCode';
import { PLUS_REQUIRED } from '../../domain/refusal';
import { DAY_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import { acceptCrewInvite } from '../../functions/src/crew/acceptCrewInvite';
import { createInviteCode } from '../../functions/src/crew/createInviteCode';
import { deleteExpiredCrewInvites } from '../../functions/src/crew/jobs';
import {
  INVITE_CODE_RATE_LIMIT,
  redeemInviteCode,
} from '../../functions/src/crew/redeemInviteCode';
import { removeCrewMember } from '../../functions/src/crew/removeCrewMember';
import { buildUser, LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { sendConcurrentCalls } from '../support/concurrentCalls';
import { setUpServerContext, storeUser } from '../support/serverContext';

const context = setUpServerContext();
const { firestore } = context;
const EXPIRY_TIME = NOW + 7 * DAY_MS;

async function createCode(userId: string, { shouldReplace = false, now = NOW } = {}) {
  return (await createInviteCode(context, { userId, input: { shouldReplace }, now })).inviteCode;
}

function redeemCode(userId: string, code: string, now = NOW) {
  return redeemInviteCode(context, { userId, input: { code }, now });
}

function acceptInvite(userId: string, memberId: string, now = NOW) {
  return acceptCrewInvite(context, { userId, input: { memberId }, now });
}

async function storeFullCrew(overrides: Partial<User>) {
  const user = await storeUser(context, overrides);
  for (const id of ['first', 'second']) {
    await storeCrewPair(firestore, { user }, { user: buildUser({ id }) });
  }
}

async function listRows() {
  return (await firestore.collectionGroup('members').get()).docs.map(row => row.data());
}

async function countActiveMembers(crewId: string) {
  return (await listRows()).filter(row => row.crewId === crewId && row.status === 'active').length;
}

beforeEach(async () => {
  await storeUser(context, { id: 'owner' });
  await storeUser(context, { id: 'joiner', displayName: 'Dana Wu' });
});

describe('createInviteCode', () => {
  it('returns a code that the form accepts', async () => {
    expect(inviteCodeSchema.safeParse(await createCode('owner')).success).toBe(true);
  });

  it('returns the same code until it expires', async () => {
    const code = await createCode('owner');

    expect(await createCode('owner', { now: EXPIRY_TIME - 1 })).toBe(code);
  });

  it('returns a new code after 7 days', async () => {
    const code = await createCode('owner');

    expect(await createCode('owner', { now: EXPIRY_TIME })).not.toBe(code);
  });

  it('invalidates a replaced code', async () => {
    const code = await createCode('owner');

    await createCode('owner', { shouldReplace: true });

    await expect(redeemCode('joiner', code)).rejects.toMatchObject({ reason: 'code-unknown' });
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('refuses a %s user with 2 members', async (_name, plan) => {
    await storeFullCrew({ id: 'owner', ...plan });

    await expect(createCode('owner')).rejects.toMatchObject({ reason: PLUS_REQUIRED });
  });
});

describe('redeemInviteCode', () => {
  let code: string;
  beforeEach(async () => {
    code = await createCode('owner');
  });

  it('returns the owner of the code', async () => {
    expect(await redeemCode('joiner', code)).toEqual({
      userId: 'owner',
      displayName: 'Sam Carter',
      boatName: 'Osprey',
    });
  });

  it('stores an invited row in both crews', async () => {
    await redeemCode('joiner', code);

    expect(await listRows()).toMatchObject([
      { crewId: 'joiner', userId: 'owner', status: 'invited' },
      { crewId: 'owner', userId: 'joiner', status: 'invited' },
    ]);
  });

  it('refuses the caller’s own code', () =>
    expect(redeemCode('owner', code)).rejects.toMatchObject({ reason: 'code-own' }));

  it('refuses an expired code', () =>
    expect(redeemCode('joiner', code, EXPIRY_TIME)).rejects.toMatchObject({
      reason: 'code-expired',
    }));

  it('refuses an existing member', async () => {
    await redeemCode('joiner', code);
    await acceptInvite('joiner', 'owner');

    await expect(redeemCode('joiner', code)).rejects.toMatchObject({ reason: 'already-member' });
  });

  it('refuses a correct code after too many wrong guesses', async () => {
    for (const attempt of range(INVITE_CODE_RATE_LIMIT.maxAttempts)) {
      await expect(redeemCode('joiner', `WRONG${attempt}`)).rejects.toThrow('No crew has');
    }

    await expect(redeemCode('joiner', code)).rejects.toMatchObject({ reason: 'rate-limited' });
  });

  it.each([
    ['joiner', PLUS_REQUIRED],
    ['owner', 'crew-full'],
  ])('refuses when the free crew of the %s is full', async (id, reason) => {
    await storeFullCrew({ id });

    await expect(redeemCode('joiner', code)).rejects.toMatchObject({ reason });
  });
});

describe('a pending invite', () => {
  beforeEach(async () => redeemCode('joiner', await createCode('owner')));

  it('makes both users active with their toggles off when accepted', async () => {
    await acceptInvite('joiner', 'owner');

    const expectedRow = { status: 'active', shareLocation: false, trustedContact: false };
    expect(await listRows()).toMatchObject([expectedRow, expectedRow]);
  });

  it('notifies the inviter once when accepted twice', async () => {
    await acceptInvite('joiner', 'owner');
    await acceptInvite('joiner', 'owner', NOW + 1);

    expect(context.pushSender.sentMessages).toMatchObject([
      { deviceToken: 'owner.phone', payload: { title: 'Dana Wu joined your crew' } },
    ]);
  });

  it('adds a third member to a Plus crew', async () => {
    await storeFullCrew({ id: 'owner', ...PLUS_PLAN });

    await acceptInvite('joiner', 'owner');

    expect(await countActiveMembers('owner')).toBe(3);
  });

  it('cannot be accepted by the inviter', () =>
    expect(acceptInvite('owner', 'joiner')).rejects.toMatchObject({ reason: 'invite-ended' }));

  it('cannot be accepted by a stranger', () =>
    expect(acceptInvite('stranger', 'owner')).rejects.toMatchObject({ reason: 'invite-ended' }));

  it('cannot be accepted after its code has expired', () =>
    expect(acceptInvite('joiner', 'owner', EXPIRY_TIME)).rejects.toMatchObject({
      reason: 'invite-ended',
    }));

  it('is deleted when declined', async () => {
    await removeCrewMember(context, { userId: 'joiner', input: { memberId: 'owner' }, now: NOW });

    expect(await listRows()).toEqual([]);
  });

  it('is deleted when its code is replaced', async () => {
    await createCode('owner', { shouldReplace: true });

    expect(await listRows()).toEqual([]);
  });

  it('is kept by the job until its code expires', async () => {
    await deleteExpiredCrewInvites(context, EXPIRY_TIME - 1);

    expect(await listRows()).toHaveLength(2);
  });

  it('is deleted by the job when its code expires', async () => {
    await deleteExpiredCrewInvites(context, EXPIRY_TIME);

    expect(await listRows()).toEqual([]);
  });
});

describe('the free limit under simultaneous joins', () => {
  const userIds = ['a', 'b', 'c', 'd'];
  beforeEach(() => Promise.all(userIds.map(id => storeUser(context, { id }))));

  it('holds for the inviter', async () => {
    for (const userId of userIds) {
      await redeemCode(userId, await createCode('owner'));
    }

    const outcomes = await sendConcurrentCalls(userIds, userId => acceptInvite(userId, 'owner'));

    expect(outcomes).toEqual(['accepted', 'accepted', 'crew-full', 'crew-full']);
    expect(await countActiveMembers('owner')).toBe(2);
  });

  it('holds for the joiner', async () => {
    for (const userId of userIds) {
      await redeemCode('joiner', await createCode(userId));
    }

    const outcomes = await sendConcurrentCalls(userIds, userId => acceptInvite('joiner', userId));

    expect(outcomes).toEqual(['accepted', 'accepted', PLUS_REQUIRED, PLUS_REQUIRED]);
    expect(await countActiveMembers('joiner')).toBe(2);
  });
});
