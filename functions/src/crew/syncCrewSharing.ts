import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CrewMember } from '../../../domain/crew/crew';
import {
  createSharingMirror,
  isShareToggleOn,
  SHARE_TOGGLE_OFF,
  SHARING_MIRROR_OFF,
} from '../../../domain/crew/sharing';
import type { User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { getMemberReference, getMembersCollection, readMembers } from './members';

/** Reads the rows in the crew of `sharerId` whose `shareLocation` is on. */
export function readSharedRows(
  firestore: Firestore,
  transaction: Transaction,
  sharerId: string,
): Promise<CrewMember[]> {
  const query = getMembersCollection(firestore, sharerId).where('shareLocation', '==', true);
  return readMembers(transaction, query);
}

/** Turns off the toggle of `row` and its mirror in the viewer's crew. */
export function clearSharing(
  firestore: Firestore,
  transaction: Transaction,
  row: CrewMember,
): void {
  transaction.update(getMemberReference(firestore, row.crewId, row.userId), SHARE_TOGGLE_OFF);
  transaction.update(getMemberReference(firestore, row.userId, row.crewId), SHARING_MIRROR_OFF);
}

/** Stores the toggle of `row`, which is in the crew of `sharer`, and its mirror as of `now`. */
export function writeSharing(
  firestore: Firestore,
  transaction: Transaction,
  { sharer, row }: { sharer: User; row: CrewMember },
  now: number,
): void {
  if (!isShareToggleOn(row, now)) {
    clearSharing(firestore, transaction, row);
    return;
  }
  const toggle = { shareLocation: row.shareLocation, shareUntil: row.shareUntil };
  const mirror = createSharingMirror(sharer, toggle, now);
  transaction.update(getMemberReference(firestore, row.crewId, row.userId), toggle);
  transaction.update(getMemberReference(firestore, row.userId, row.crewId), mirror);
}

/**
 * Recomputes who can see `userId` from their plan and toggles. A lapse keeps the toggles, so
 * sharing resumes with the plan.
 */
export async function syncCrewSharing(
  { firestore }: ServerContext,
  userId: string,
  now: number,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const sharer = (await transaction.get(firestore.doc(`users/${userId}`))).data() as
      User | undefined;
    for (const row of await readSharedRows(firestore, transaction, userId)) {
      if (sharer) {
        writeSharing(firestore, transaction, { sharer, row }, now);
      } else {
        clearSharing(firestore, transaction, row);
      }
    }
  });
}
