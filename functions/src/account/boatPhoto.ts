import { RefusalError } from '../../../domain/refusal';
import { BOAT_PHOTO_MAX_SIDE_PX } from '../../../domain/user/boatPhoto';
import type { CallRequest, ServerContext } from '../core/context';
import { generateToken } from '../core/token';
import { assertPlus, requireUser } from '../core/users';
import type { AccountContext } from './dependencies';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 16_000_000;
const JPEG_QUALITY = 76;

/** Decodes and re-encodes the image, which drops all metadata, including its GPS position. */
async function convertToJpeg(imageBase64: string): Promise<Buffer> {
  // Loaded on demand, so that no other function pays for the native module at a cold start.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(Buffer.from(imageBase64, 'base64'), { limitInputPixels: MAX_INPUT_PIXELS });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) {
      throw new Error(`Image format ${format} is not accepted`);
    }
    return await image
      .autoOrient()
      .resize(BOAT_PHOTO_MAX_SIDE_PX, BOAT_PHOTO_MAX_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new RefusalError('invalid-photo', 'That photo can’t be read. Choose a JPEG or PNG.');
  }
}

export async function setBoatPhoto(
  { firestore, getFunctionsBaseUrl }: AccountContext,
  { userId, input, now }: CallRequest<{ imageBase64: string }>,
): Promise<void> {
  assertPlus(await requireUser(firestore, userId), now);
  const jpeg = await convertToJpeg(input.imageBase64);
  const token = generateToken();
  await firestore
    .batch()
    .set(firestore.doc(`boatPhotos/${userId}`), { token, jpeg })
    .update(firestore.doc(`users/${userId}`), {
      boatPhotoUrl: `${getFunctionsBaseUrl()}/boatPhoto?token=${token}`,
    })
    .commit();
}

/** Needs no plan: a lapsed subscriber can still remove their photo. */
export async function removeBoatPhoto(
  { firestore }: ServerContext,
  { userId }: CallRequest,
): Promise<void> {
  await requireUser(firestore, userId);
  await firestore
    .batch()
    .delete(firestore.doc(`boatPhotos/${userId}`))
    .update(firestore.doc(`users/${userId}`), { boatPhotoUrl: null })
    .commit();
}

export async function findBoatPhoto(
  { firestore }: ServerContext,
  token: string,
): Promise<Buffer | null> {
  const { docs } = await firestore
    .collection('boatPhotos')
    .where('token', '==', token)
    .limit(1)
    .get();
  return docs.at(0)?.get('jpeg') ?? null;
}
