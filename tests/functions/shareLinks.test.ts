import { range } from 'es-toolkit';

import { PLUS_REQUIRED } from '../../domain/refusal';
import { MAX_ACTIVE_LINK_COUNT } from '../../domain/shareLinks/shareLink';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { stopAllSharing } from '../../functions/src/crew/stopAllSharing';
import {
  createShareLink,
  CREATION_RATE_LIMIT,
} from '../../functions/src/shareLinks/createShareLink';
import {
  deleteExpiredShareLinks,
  getLinksCollection,
} from '../../functions/src/shareLinks/linkStore';
import { revokeShareLink } from '../../functions/src/shareLinks/revokeShareLinks';
import { deleteShareLinksData } from '../../functions/src/shareLinks/userData';
import { LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { exhaustRateLimit, setUpServerContext, storeUser } from '../support/serverContext';
import { buildShareLink } from '../support/shareLinkBuilders';

const context = { ...setUpServerContext(), getFunctionsBaseUrl: () => 'https://sternlight.test' };
const links = getLinksCollection(context.firestore);

function createLink(input = {}) {
  return createShareLink(context, {
    userId: 'owner',
    input: { durationHours: 1, requestedAt: NOW, ...input },
    now: NOW,
  });
}

function revokeLink(userId, now = NOW) {
  return revokeShareLink(context, { userId, input: { linkId: 'link' }, now });
}

function storeLinks(...overridesList) {
  return Promise.all(overridesList.map(buildShareLink).map(link => links.doc(link.id).set(link)));
}

/** Returns `field` of every stored link, in id order. */
async function listStoredValues(field) {
  return (await links.get()).docs.map(snapshot => snapshot.get(field));
}

beforeEach(() => storeUser(context, PLUS_PLAN));

describe('createShareLink', () => {
  it.each([1, 4, 12, 24])('stores a link that expires after %i hours', async durationHours => {
    await createLink({ durationHours });

    expect(await listStoredValues('expiresAt')).toEqual([NOW + durationHours * HOUR_MS]);
  });

  it('returns a URL with a 32-character token', async () => {
    const { url } = await createLink();

    expect(url).toMatch(/^https:\/\/sternlight\.test\/trip\/[\w-]{32}\/live$/);
  });

  it('gives each link its own token', async () => {
    expect((await createLink()).token).not.toBe((await createLink()).token);
  });

  it('starts at the device time when the device clock is ahead', async () => {
    const link = await createLink({ requestedAt: NOW + MINUTE_MS });

    expect(link.visibleFrom).toBe(NOW + MINUTE_MS);
  });

  it('starts at the server time when the device clock is behind', async () => {
    const link = await createLink({ requestedAt: NOW - MINUTE_MS });

    expect(link.visibleFrom).toBe(NOW);
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('refuses a %s user', async (_name, plan) => {
    await storeUser(context, plan);

    await expect(createLink()).rejects.toMatchObject({ reason: PLUS_REQUIRED });
  });

  it('refuses a link beyond the limit of active links', async () => {
    await storeLinks(...range(MAX_ACTIVE_LINK_COUNT).map(index => ({ id: `link-${index}` })));

    await expect(createLink()).rejects.toMatchObject({ reason: 'link-limit' });
  });

  it('refuses a link beyond the rate limit', async () => {
    await exhaustRateLimit(context, CREATION_RATE_LIMIT);

    await expect(createLink()).rejects.toMatchObject({ reason: 'rate-limited' });
  });

  it('excludes expired links from the limit', async () => {
    await storeLinks(
      ...range(MAX_ACTIVE_LINK_COUNT).map(index => ({ id: `link-${index}`, expiresAt: NOW })),
    );

    await expect(createLink()).resolves.toMatchObject({ userId: 'owner' });
  });
});

describe('revokeShareLink', () => {
  it('revokes the link of a lapsed user', async () => {
    await Promise.all([storeLinks({}), storeUser(context, LAPSED_PLAN)]);

    await revokeLink('owner');

    expect(await listStoredValues('revokedAt')).toEqual([NOW]);
  });

  it('keeps the first revocation time when it is repeated', async () => {
    await storeLinks({ revokedAt: NOW });

    await revokeLink('owner', NOW + MINUTE_MS);

    expect(await listStoredValues('revokedAt')).toEqual([NOW]);
  });

  it('ignores a link of another user', async () => {
    await storeLinks({});

    await revokeLink('stranger');

    expect(await listStoredValues('revokedAt')).toEqual([null]);
  });

  it('succeeds for a link that no longer exists', () =>
    expect(revokeLink('owner')).resolves.toBeUndefined());
});

it('stopAllSharing revokes every link of the caller and no other', async () => {
  await storeLinks({ id: 'a' }, { id: 'b' }, { id: 'c', userId: 'stranger' });

  await stopAllSharing(context, { userId: 'owner', input: {}, now: NOW });

  expect(await listStoredValues('revokedAt')).toEqual([NOW, NOW, null]);
});

it('deleteExpiredShareLinks deletes only expired links', async () => {
  await storeLinks({ id: 'active' }, { id: 'expired', expiresAt: NOW });

  await deleteExpiredShareLinks(context, NOW);

  expect(await listStoredValues('id')).toEqual(['active']);
});

it('deleteShareLinksData deletes every link of the user and no other', async () => {
  await storeLinks({ id: 'a' }, { id: 'b', revokedAt: NOW }, { id: 'c', userId: 'stranger' });

  await deleteShareLinksData(context, 'owner');

  expect(await listStoredValues('userId')).toEqual(['stranger']);
});
