import { PLUS_REQUIRED } from '../../domain/refusal';
import { deleteTrip } from '../../functions/src/trips/deleteTrip';
import { enableBackgroundTracking } from '../../functions/src/trips/enableBackgroundTracking';
import { LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { setUpServerContext, storeUser } from '../support/serverContext';
import { buildTrip } from '../support/tripBuilders';

const context = setUpServerContext();
const tripReference = context.firestore.doc('users/owner/trips/trip');
const REQUEST = { userId: 'owner', input: { tripId: 'trip' }, now: NOW };

beforeEach(() => tripReference.set(buildTrip()));

describe('enableBackgroundTracking', () => {
  it('sets background mode for a Plus user', async () => {
    await storeUser(context, PLUS_PLAN);

    await enableBackgroundTracking(context, REQUEST);

    expect((await tripReference.get()).get('mode')).toBe('background');
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('refuses a %s user', async (_description, plan) => {
    await storeUser(context, plan);

    await expect(enableBackgroundTracking(context, REQUEST)).rejects.toMatchObject({
      reason: PLUS_REQUIRED,
    });
  });

  it('does not recreate a deleted trip', async () => {
    await storeUser(context, PLUS_PLAN);
    await tripReference.delete();

    await enableBackgroundTracking(context, REQUEST);

    expect((await tripReference.get()).exists).toBe(false);
  });
});

describe('deleteTrip', () => {
  it('leaves neither the trip nor its chunks', async () => {
    await tripReference.collection('trackChunks').doc('0').set({});

    await deleteTrip(context, REQUEST);

    // `listDocuments` includes a missing document that still has a subcollection.
    expect(await tripReference.parent.listDocuments()).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    await deleteTrip(context, REQUEST);

    await expect(deleteTrip(context, REQUEST)).resolves.toBeUndefined();
  });

  it('keeps the trip of another user', async () => {
    await deleteTrip(context, { ...REQUEST, userId: 'stranger' });

    expect((await tripReference.get()).exists).toBe(true);
  });
});
