import { setLogLevel } from 'firebase/app';
import { browserSessionPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { createFirestorePushGateway } from '../../src/api/firestorePushGateway';
import type { AppServices } from '../../src/services/appServices';
import type { KeyValueStorage } from '../../src/services/storage';
import { createEmulatorClient } from '../emulatorClient';
import type { DeviceFakes } from '../fakes/createDeviceFakes';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { httpChartStorage, leafletMapPrimitives, PREVIEW_SEAMARK_TILE_URL } from './map';

/** `sessionStorage` belongs to one tab, so two tabs are two phones. */
const tabStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export function createPreviewServices(fakes: DeviceFakes): AppServices {
  // The SDK logs each simulated outage as an error.
  setLogLevel('silent');
  const firebase = createEmulatorClient({ persistence: browserSessionPersistence });
  // The emulator keeps evaluating the listeners of a page that closed without ending them.
  window.addEventListener('pagehide', () =>
    [firebase.firestore, firebase.nearby.firestore].forEach(terminate),
  );
  return {
    ...fakes,
    config: {
      seamarkTileUrl: PREVIEW_SEAMARK_TILE_URL,
      termsUrl: 'https://sternlight.test/terms',
      privacyUrl: 'https://sternlight.test/privacy',
    },
    firebase,
    storage: tabStorage,
    pushGateway: createFirestorePushGateway(firebase, tabStorage, 'ios'),
    photoPicker: browserPhotoPicker,
    chartStorage: httpChartStorage,
    map: leafletMapPrimitives,
    DateTimePicker: BrowserDateTimePicker,
  };
}
