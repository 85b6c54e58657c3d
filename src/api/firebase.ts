import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  setLogLevel as setLiteLogLevel,
  type Firestore as FirestoreLite,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  /** For listeners only. Its writes would queue in memory while offline. */
  firestore: Firestore;
  /** For single reads and writes: one HTTP request each, with no queue and no backoff. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  // At any other level, a failed request writes its body, with names and positions, to the log.
  setLiteLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
