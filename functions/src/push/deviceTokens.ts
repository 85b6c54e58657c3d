import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

/** Firestore's limit on the values of one `in` filter. */
export const MAX_USERS_PER_QUERY = 30;
/** The rules cannot limit a user's devices, and one account must not stall an SOS to the others. */
export const MAX_DEVICES_PER_QUERY = 150;

/** `userIds` must have 1 to `MAX_USERS_PER_QUERY` elements. */
export async function listDeviceTokens(firestore: Firestore, userIds: string[]): Promise<string[]> {
  const { docs } = await firestore
    .collectionGroup('pushDevices')
    .where('userId', 'in', userIds)
    .limit(MAX_DEVICES_PER_QUERY)
    .get();
  if (docs.length < MAX_DEVICES_PER_QUERY || userIds.length === 1) {
    return docs.map(({ id }) => id);
  }
  return (await pMap(userIds, userId => listDeviceTokens(firestore, [userId]))).flat();
}
