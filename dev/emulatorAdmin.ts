import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from './emulators';

export interface EmulatorAdmin {
  auth: Auth;
  firestore: Firestore;
}

/** Returns Admin SDK clients for `projectId` on the local emulators. */
export function getEmulatorAdmin(projectId: string = DEV_PROJECT_ID): EmulatorAdmin {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
