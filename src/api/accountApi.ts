import { SECOND_MS } from '../../domain/time';
import { deleteAccountEndpoint, type AppleAuthorization } from '../../domain/user/accountDeletion';
import { removeBoatPhotoEndpoint, setBoatPhotoEndpoint } from '../../domain/user/boatPhoto';
import type { FirebaseServices } from './firebase';
import { awaitResponse, callEndpoint, sendCall } from './request';

const LONG_REQUEST_TIMEOUT_MS = 45 * SECOND_MS;

export async function uploadBoatPhoto(
  firebase: FirebaseServices,
  imageBase64: string,
): Promise<void> {
  await callEndpoint(firebase, setBoatPhotoEndpoint, { imageBase64 }, LONG_REQUEST_TIMEOUT_MS);
}

export async function removeBoatPhoto(firebase: FirebaseServices): Promise<void> {
  await callEndpoint(firebase, removeBoatPhotoEndpoint, {});
}

/** The profile listener can end the session before the response arrives. */
export async function requestAccountDeletion(
  firebase: FirebaseServices,
  appleAuthorization: AppleAuthorization | null,
): Promise<{ hasAppleRevocationFailed: boolean }> {
  const request = sendCall(firebase, deleteAccountEndpoint.name, { appleAuthorization });
  return deleteAccountEndpoint.outputSchema.parse(
    await awaitResponse(request, LONG_REQUEST_TIMEOUT_MS),
  );
}
