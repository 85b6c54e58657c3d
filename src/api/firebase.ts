import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  onIdTokenChanged,
  updateCurrentUser,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  setLogLevel as setLiteLogLevel,
  type Firestore as FirestoreLite,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

interface NearbyClient {
  auth: Auth;
  firestore: Firestore;
}

export interface FirebaseServices {
  auth: Auth;
  /** For listeners only. Its writes would queue in memory while offline. */
  firestore: Firestore;
  /** For single reads and writes: one HTTP request each, with no queue and no backoff. */
  firestoreLite: FirestoreLite;
  functions: Functions;
  /** For the listeners of nearby boats only, so that an SOS never queues behind their updates. */
  nearby: NearbyClient;
}

/** A Firebase app has one listen stream, so this is a second app that follows the user of `mainAuth`. */
function createNearbyClient(mainAuth: Auth): NearbyClient {
  const app = initializeApp(mainAuth.app.options, `${mainAuth.app.name}-nearby`);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  onIdTokenChanged(mainAuth, user => updateCurrentUser(auth, user));
  return { auth, firestore: getFirestore(app) };
}

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  // At any other level, a failed request writes its body, with names and positions, to the log.
  setLiteLogLevel('silent');
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  return {
    auth,
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
    nearby: createNearbyClient(auth),
  };
}
