import firebaseConfig from '../firebase.dev.json';

const { auth, firestore, functions } = firebaseConfig.emulators;

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const DEV_PROJECT_ID = 'demo-sternlight';
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};
export const FUNCTIONS_BASE_URL = `http://${EMULATOR_HOST}:${functions.port}/${DEV_PROJECT_ID}/us-central1`;

export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${firestore.port}`,
  // Without this, Google's auth library requests the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
};
