import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseServices, type FirebaseServices } from '../src/api/firebase';
import { DEV_PROJECT_ID, EMULATOR_HOST, EMULATOR_PORTS } from './emulators';

interface EmulatorClientOptions {
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
  host?: string;
  ports?: typeof EMULATOR_PORTS;
}

/** Returns the app's Firebase clients, connected to the local emulators. */
export function createEmulatorClient({
  persistence,
  appName,
  host = EMULATOR_HOST,
  ports = EMULATOR_PORTS,
}: EmulatorClientOptions): FirebaseServices {
  const options = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };
  const firebase = createFirebaseServices(options, persistence, appName);
  for (const { auth, firestore } of [firebase, firebase.nearby]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
  }
  connectFirestoreLiteEmulator(firebase.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
