import { uniq } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { createDevAccountDependencies } from '../../dev/functions/accountDependencies';
import { createDevBillingDependencies } from '../../dev/functions/billingDependencies';
import { createDevShareLinksDependencies } from '../../dev/functions/shareLinksDependencies';
import { drawBoatPicture } from '../../dev/seed/boatPicture';
import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { MINUTE_MS } from '../../domain/time';
import { getPublicProfile, type User } from '../../domain/user/user';
import { setBoatPhoto } from '../../functions/src/account/boatPhoto';
import {
  deleteAccount,
  DELETION_MARKER_LIFETIME_MS,
  purgeDeletedAccounts,
} from '../../functions/src/account/deleteAccount';
import { syncHazardReport } from '../../functions/src/alerts/syncHazardReport';
import { verifyPurchase } from '../../functions/src/billing/verifyPurchase';
import { createInviteCode } from '../../functions/src/crew/createInviteCode';
import { redeemInviteCode } from '../../functions/src/crew/redeemInviteCode';
import { markOverdueFloatPlans } from '../../functions/src/floatPlans/markOverdueFloatPlans';
import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { createShareLink } from '../../functions/src/shareLinks/createShareLink';
import { acknowledgeSos } from '../../functions/src/sos/acknowledgeSos';
import { syncSos } from '../../functions/src/sos/syncSos';
import { buildHazard } from '../support/alertBuilders';
import { buildPosition, NOW, PLUS_PLAN } from '../support/builders';
import { buildActivePlan, OVERDUE_AT } from '../support/floatPlanBuilders';
import { setUpServerContext, storeUser } from '../support/serverContext';
import { buildSosRequest } from '../support/sosBuilders';
import { buildTrip } from '../support/tripBuilders';

jest.mock('firebase-functions/logger');

const revokeAppleToken = jest.fn();
const serverContext = setUpServerContext();
const { firestore, auth } = serverContext;
const context = {
  ...serverContext,
  ...createDevAccountDependencies(),
  ...createDevBillingDependencies(),
  ...createDevShareLinksDependencies(),
  pushSender: createFirestorePushSender(firestore),
  revokeAppleToken,
};
const APPLE_AUTHORIZATION = { authorizationCode: 'code', idToken: 'token' };
const DELETED_USER = { id: 'deleted-uid', displayName: 'Zelda Quill', boatName: 'Xanadu' };
const DELETED_USER_PATTERN = /deleted-uid|Zelda|Quill|Xanadu/;

function buildRequest<Input>({ id }: { id: string }, input: Input) {
  return { userId: id, input, now: NOW, authenticatedAt: NOW };
}

function requestDeletion(appleAuthorization: typeof APPLE_AUTHORIZATION | null = null) {
  return deleteAccount(context, buildRequest(DELETED_USER, { appleAuthorization }));
}

/** Uses every feature as `user`, with `otherUser` as crew member, contact and SOS recipient. */
async function storeActivity(user: User, otherUser: User, id: string) {
  const ownerFields = { userId: user.id, ...getPublicProfile(user) };
  const imageBase64 = (await drawBoatPicture('white')).toString('base64');
  await firestore.doc(`positions/${user.id}`).set(buildPosition(ownerFields));
  await firestore.doc(`users/${user.id}/trips/${id}`).set(buildTrip({ userId: user.id }));
  await firestore.doc(`users/${user.id}/trips/${id}/trackChunks/0`).set({ points: {} });
  await firestore
    .doc(`floatPlans/${id}`)
    .set(buildActivePlan({ id, ...ownerFields, notifyUserIds: [otherUser.id] }));
  await setBoatPhoto(context, buildRequest(user, { imageBase64 }));
  await syncSos(
    context,
    buildRequest(user, buildSosRequest({ alertId: id, includesContacts: true })),
  );
  await acknowledgeSos(context, buildRequest(otherUser, { alertId: id }));
  await syncHazardReport(
    context,
    buildRequest(user, { alertId: `hazard-${id}`, hazard: buildHazard() }),
  );
  await createShareLink(context, buildRequest(user, { durationHours: 1, requestedAt: NOW }));
  await createInviteCode(context, buildRequest(user, { shouldReplace: false }));
  const code = (await firestore.doc(`crews/${user.id}`).get()).get('inviteCode');
  await redeemInviteCode(context, buildRequest({ id: 'invitee' }, { code }));
  await verifyPurchase(
    context,
    buildRequest(user, { store: 'appStore', token: `fake-purchase:${id}:renewing` }),
  );
}

async function storeActiveUsers() {
  const [user, member] = await Promise.all([
    storeUser(context, { ...DELETED_USER, ...PLUS_PLAN }),
    storeUser(context, { id: 'member', ...PLUS_PLAN }),
    storeUser(context, { id: 'invitee' }),
  ]);
  const toggles = { shareLocation: true, trustedContact: true };
  await storeCrewPair(firestore, { user, ...toggles }, { user: member, ...toggles });
  await storeActivity(user, member, 'first');
  await storeActivity(member, user, 'second');
  await markOverdueFloatPlans(context, OVERDUE_AT);
}

/** Returns every document in the database whose path or data names the deleted user. */
async function listMentioningPaths(
  parent: Firestore | DocumentReference = firestore,
): Promise<string[]> {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (
        snapshot.exists &&
        DELETED_USER_PATTERN.test(reference.path + JSON.stringify(snapshot.data()))
      ) {
        paths.push(reference.path);
      }
      paths.push(...(await listMentioningPaths(reference)));
    }
  }
  return paths;
}

beforeEach(() => revokeAppleToken.mockReset().mockResolvedValue(undefined));

it('refuses a caller who has not re-authenticated in the last 5 minutes', async () => {
  const request = {
    ...buildRequest(DELETED_USER, { appleAuthorization: null }),
    authenticatedAt: NOW - 6 * MINUTE_MS,
  };

  await expect(deleteAccount(context, request)).rejects.toMatchObject({
    reason: 'reauthentication-required',
  });
});

it('deletes the login at once', async () => {
  await auth.createUser({ uid: DELETED_USER.id });

  await requestDeletion();

  await expect(auth.getUser(DELETED_USER.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('revokes the token of an Apple account', async () => {
  await requestDeletion(APPLE_AUTHORIZATION);

  expect(revokeAppleToken).toHaveBeenCalledWith(APPLE_AUTHORIZATION);
});

it('reports a failed Apple revocation without failing the deletion', async () => {
  revokeAppleToken.mockRejectedValue(new Error('Apple is unreachable'));

  expect(await requestDeletion(APPLE_AUTHORIZATION)).toEqual({ hasAppleRevocationFailed: true });
});

it('keeps the marker while an ID token can still be valid', async () => {
  await requestDeletion();

  await purgeDeletedAccounts(context, NOW + 60 * MINUTE_MS);

  expect(await listMentioningPaths()).toEqual(['accountDeletions/deleted-uid']);
});

describe('for a user of every feature', () => {
  beforeEach(storeActiveUsers);

  it('finds the user in each of their collections before the deletion', async () => {
    const collectionIds = (await listMentioningPaths()).map(path => firestore.doc(path).parent.id);

    // prettier-ignore
    expect(uniq(collectionIds).sort()).toEqual([
      'acks', 'boatPhotos', 'crews', 'floatPlans', 'hazardReports', 'incomingSosAlerts', 'members',
      'positions', 'purchases', 'pushDeliveries', 'pushDevices', 'pushMessages', 'rateLimits',
      'shareLinks', 'sosAlerts', 'trackChunks', 'trips', 'users',
    ]);
  });

  it('stops live sharing before the job runs', async () => {
    await requestDeletion();

    const sharedPaths = (await listMentioningPaths()).filter(path =>
      /^(positions|crews|sosAlerts|floatPlans|shareLinks|boatPhotos)\//.test(path),
    );
    expect(sharedPaths).toEqual([]);
  });

  it("removes the user's messages from other users' devices before the job runs", async () => {
    await requestDeletion();

    const paths = await listMentioningPaths();
    expect(paths.filter(path => path.startsWith('users/member/'))).toEqual([]);
  });

  it('leaves no document that names the user', async () => {
    await requestDeletion();

    await purgeDeletedAccounts(context, NOW + DELETION_MARKER_LIFETIME_MS);

    expect(await listMentioningPaths()).toEqual([]);
  });

  it('resumes after a failed run', async () => {
    await requestDeletion();
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
    expect(await purgeDeletedAccounts(context, NOW + DELETION_MARKER_LIFETIME_MS)).toBe(1);

    await purgeDeletedAccounts(context, NOW + DELETION_MARKER_LIFETIME_MS);

    expect(await listMentioningPaths()).toEqual([]);
  });

  it("keeps another user's active SOS", async () => {
    await requestDeletion();

    await purgeDeletedAccounts(context, NOW + DELETION_MARKER_LIFETIME_MS);

    expect((await firestore.doc('sosAlerts/second').get()).get('state')).toBe('active');
  });
});
