import sharp from 'sharp';

import { createDevAccountDependencies } from '../../dev/functions/accountDependencies';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { BOAT_PHOTO_MAX_BASE64_LENGTH, setBoatPhotoEndpoint } from '../../domain/user/boatPhoto';
import type { Visibility } from '../../domain/user/user';
import {
  findBoatPhoto,
  removeBoatPhoto,
  setBoatPhoto,
} from '../../functions/src/account/boatPhoto';
import { updateProfileCopies } from '../../functions/src/account/profileCopies';
import { setVisibility } from '../../functions/src/account/setVisibility';
import { buildPosition, LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { buildActivePlan } from '../support/floatPlanBuilders';
import { setUpServerContext, storeUser } from '../support/serverContext';
import { buildSosAlert } from '../support/sosBuilders';

const context = { ...setUpServerContext(), ...createDevAccountDependencies() };
const positionReference = context.firestore.doc('positions/owner');

describe('setVisibility', () => {
  function requestVisibility(visibility: Visibility, requestedAt = NOW) {
    return setVisibility(context, {
      userId: 'owner',
      input: { visibility, requestedAt },
      now: NOW,
    });
  }

  async function readPositionVisibility() {
    return (await positionReference.get()).get('visibility');
  }

  beforeEach(() => Promise.all([storeUser(context), positionReference.set(buildPosition())]));

  it('applies to the profile', async () => {
    await requestVisibility('hidden');

    expect((await context.firestore.doc('users/owner').get()).get('visibility')).toBe('hidden');
  });

  it('applies to the stored position', async () => {
    await requestVisibility('hidden');

    expect(await readPositionVisibility()).toBe('hidden');
  });

  it('refuses visible when it arrives after a newer request', async () => {
    await requestVisibility('hidden');

    await expect(requestVisibility('visible', NOW - MINUTE_MS)).rejects.toMatchObject({
      reason: 'superseded',
    });
  });

  it('accepts hidden from a phone whose clock is behind', async () => {
    await requestVisibility('visible');

    await requestVisibility('hidden', NOW - HOUR_MS);

    expect(await readPositionVisibility()).toBe('hidden');
  });

  it('accepts visible after a request from a phone whose clock was ahead', async () => {
    await requestVisibility('hidden', NOW + HOUR_MS);

    await requestVisibility('visible');

    expect(await readPositionVisibility()).toBe('visible');
  });
});

it.each([
  ['positions/owner', buildPosition()],
  ['floatPlans/plan', buildActivePlan()],
  ['sosAlerts/alert', buildSosAlert()],
])('copies a changed name to %s', async (path, data) => {
  const reference = context.firestore.doc(path);
  await Promise.all([storeUser(context, { displayName: 'Samantha' }), reference.set(data)]);

  await updateProfileCopies(context, 'owner');

  expect((await reference.get()).get('displayName')).toBe('Samantha');
});

describe('boat photo', () => {
  function createImage() {
    return sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'navy' } }).jpeg();
  }

  function uploadImage(image: Buffer) {
    return setBoatPhoto(context, {
      userId: 'owner',
      input: { imageBase64: image.toString('base64') },
      now: NOW,
    });
  }

  async function storePhoto(image = createImage()) {
    await storeUser(context, PLUS_PLAN);
    await uploadImage(await image.toBuffer());
    const url = (await context.firestore.doc('users/owner').get()).get('boatPhotoUrl');
    return new URL(url).searchParams.get('token')!;
  }

  async function readMetadata(token: string) {
    return sharp((await findBoatPhoto(context, token))!).metadata();
  }

  it('is stored as a resized JPEG', async () => {
    const token = await storePhoto(createImage().png());

    expect(await readMetadata(token)).toMatchObject({ format: 'jpeg', width: 960, height: 480 });
  });

  it('is stored without its location metadata', async () => {
    const token = await storePhoto(
      createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 49/1 37/1' } }),
    );

    expect((await readMetadata(token)).exif).toBeUndefined();
  });

  it('is rotated by its orientation tag', async () => {
    const token = await storePhoto(createImage().withMetadata({ orientation: 6 }));

    expect(await readMetadata(token)).toMatchObject({ width: 480, height: 960 });
  });

  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('is refused for a %s user', async (_name, plan) => {
    await storeUser(context, plan);

    await expect(uploadImage(await createImage().toBuffer())).rejects.toMatchObject({
      reason: 'plus-required',
    });
  });

  it.each([
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['empty', ''],
  ])('is refused when the file is %s', async (_name, content) => {
    await storeUser(context, PLUS_PLAN);

    await expect(uploadImage(Buffer.from(content))).rejects.toMatchObject({
      reason: 'invalid-photo',
    });
  });

  it('is refused above the size limit', () => {
    const imageBase64 = 'A'.repeat(BOAT_PHOTO_MAX_BASE64_LENGTH + 1);

    expect(setBoatPhotoEndpoint.inputSchema.safeParse({ imageBase64 }).success).toBe(false);
  });

  it('is no longer served by its old token after a replacement', async () => {
    const oldToken = await storePhoto();

    await storePhoto();

    expect(await findBoatPhoto(context, oldToken)).toBeNull();
  });

  it('can be removed after a lapse', async () => {
    const token = await storePhoto();
    await context.firestore.doc('users/owner').update(LAPSED_PLAN);

    await removeBoatPhoto(context, { userId: 'owner', input: {}, now: NOW });

    expect(await findBoatPhoto(context, token)).toBeNull();
  });
});
