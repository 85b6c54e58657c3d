import { DAY_MS } from '../../domain/time';
import { createUser, type User } from '../../domain/user/user';
import type { ServerContext } from '../../functions/src/core/context';
import {
  FREE_BOATER,
  getTestEmail,
  NEW_ACCOUNT_ID,
  PLUS_BOATER,
  SIMULATED_BOATERS,
  TEST_PASSWORD,
  type SeedBoater,
} from './accounts';
import { storeCrewPair } from './storeCrewPair';

const PLAN_DURATION_MS = 30 * DAY_MS;

export const TEST_LOGIN_IDS = [PLUS_BOATER.id, FREE_BOATER.id, NEW_ACCOUNT_ID];

function createSeedUser({ id, displayName, boatName, plan }: SeedBoater, now: number): User {
  return {
    ...createUser({ id, displayName, boatName, visibility: 'visible', safetyAckAt: now }, now),
    plan,
    planExpiresAt: plan === 'plus' ? now + PLAN_DURATION_MS : null,
  };
}

export async function seedAccounts({ auth, firestore }: ServerContext, now: number): Promise<void> {
  await Promise.all(
    TEST_LOGIN_IDS.map(uid =>
      auth.createUser({ uid, email: getTestEmail(uid), password: TEST_PASSWORD }),
    ),
  );

  const users = [PLUS_BOATER, FREE_BOATER, ...SIMULATED_BOATERS].map(boater =>
    createSeedUser(boater, now),
  );
  await Promise.all(users.map(user => firestore.doc(`users/${user.id}`).set(user)));

  const [sam, dana, maya, jonah] = users;
  const bothToggles = { shareLocation: true, trustedContact: true };
  await storeCrewPair(firestore, { user: sam, ...bothToggles }, { user: maya, ...bothToggles });
  await storeCrewPair(firestore, { user: sam }, { user: jonah, shareLocation: true });
  await storeCrewPair(firestore, { user: sam, ...bothToggles }, { user: dana });
}
