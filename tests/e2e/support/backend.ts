import { randomUUID } from 'node:crypto';

import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { getTestEmail, TEST_PASSWORD } from '../../../dev/seed/accounts';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDestination } from '../../../domain/geo/geodesy';
import { createPosition, type FilteredFix } from '../../../domain/position/position';
import { METERS_PER_MILE } from '../../../domain/units';
import type { User } from '../../../domain/user/user';
import { createFirestorePushSender } from '../../../functions/src/push/firestorePushSender';
import { buildFix, buildUser } from '../../support/builders';

export const { auth, firestore } = getEmulatorAdmin();

/** For calling a scheduled job with a chosen time. */
export const serverContext = { auth, firestore, pushSender: createFirestorePushSender(firestore) };

/** Creates a login without a profile, and returns its uid. */
export async function createLogin() {
  const uid = randomUUID();
  await auth.createUser({ uid, email: getTestEmail(uid), password: TEST_PASSWORD });
  return uid;
}

export async function createUserWithLogin(overrides: Partial<User> = {}) {
  const user = buildUser({ ...overrides, id: await createLogin() });
  await firestore.doc(`users/${user.id}`).set(user);
  return user;
}

/** Stores the live position of a boater who has no open phone. */
export async function storePosition(user: User, fix: Partial<FilteredFix>) {
  await firestore
    .doc(`positions/${user.id}`)
    .set(createPosition(user, buildFix({ recordedAt: Date.now(), ...fix })));
}

export function offsetByMiles(origin: Coordinates, distanceMiles: number, bearingDeg = 0) {
  return calculateDestination(origin, distanceMiles * METERS_PER_MILE, bearingDeg);
}
