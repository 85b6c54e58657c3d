// The entry point of debug builds: native services, the local emulators and fake billing.
import { createNativeServices, nativeAuthPersistence } from '../src/services/native/nativeServices';
import { registerApp } from '../src/services/native/registerApp';
import { getSetting } from '../src/services/native/settings';
import { createEmulatorClient } from './emulatorClient';
import { createFakeBilling } from './fakes/fakeBilling';

registerApp({
  ...createNativeServices(createEmulatorClient({ persistence: nativeAuthPersistence })),
  billing: createFakeBilling(),
  config: {
    seamarkTileUrl: getSetting('SEAMARK_TILE_URL'),
    termsUrl: 'https://sternlight.test/terms',
    privacyUrl: 'https://sternlight.test/privacy',
  },
});
