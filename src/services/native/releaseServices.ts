import { createFirebaseServices } from '../../api/firebase';
import type { AppServices } from '../appServices';
import { nativeBilling } from './nativeBilling';
import { createNativeServices, nativeAuthPersistence } from './nativeServices';
import { getSetting } from './settings';

/** The native services, the stores' billing, and the Firebase project that `.env` names. */
export function createReleaseServices(): AppServices {
  const firebaseOptions = {
    apiKey: getSetting('FIREBASE_API_KEY'),
    projectId: getSetting('FIREBASE_PROJECT_ID'),
    appId: getSetting('FIREBASE_APP_ID'),
  };
  return {
    ...createNativeServices(createFirebaseServices(firebaseOptions, nativeAuthPersistence)),
    billing: nativeBilling,
    config: {
      seamarkTileUrl: getSetting('SEAMARK_TILE_URL'),
      termsUrl: getSetting('TERMS_URL'),
      privacyUrl: getSetting('PRIVACY_URL'),
    },
  };
}
