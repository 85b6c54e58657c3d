import { createDeviceFakes } from '../../dev/fakes/createDeviceFakes';
import { DEFAULT_PERMISSIONS } from '../../dev/fakes/fakePermissions';
import { createFakePushGateway } from '../../dev/fakes/fakePushGateway';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import type { User } from '../../domain/user/user';
import type { AppServices } from '../../src/services/appServices';
import { permissionsChecked } from '../../src/store/slices/deviceSlice';
import { sessionStarted, userReceived } from '../../src/store/slices/sessionSlice';
import { createRuntime } from '../../src/store/store';
import { buildUser } from './builders';

function renderChildren({ children = null }) {
  return children;
}

export function createTestServices() {
  return {
    ...createDeviceFakes(),
    config: {
      seamarkTileUrl: 'http://127.0.0.1/{z}/{x}/{y}.png',
      termsUrl: 'https://sternlight.test/terms',
      privacyUrl: 'https://sternlight.test/privacy',
    },
    // A test either mocks the `src/api` modules that it reaches, or passes an emulator client.
    firebase: {} as AppServices['firebase'],
    storage: createFakeStorage(),
    pushGateway: createFakePushGateway(),
    photoPicker: { pickPhoto: async () => null },
    chartStorage: { readRange: () => Promise.reject(new Error('No chart archive is bundled')) },
    map: {
      MapView: renderChildren,
      Marker: renderChildren,
      Polygon: renderChildren,
      Polyline: renderChildren,
      UrlTile: renderChildren,
    } as unknown as AppServices['map'],
    DateTimePicker: () => null,
  };
}

export interface TestRuntimeOptions {
  user?: User;
  /** Pass an earlier runtime's `storage` to simulate a restart. */
  services?: Partial<AppServices>;
}

/** Returns a `ListenerContext` for a signed-in, onboarded user. No listener is started. */
export async function createTestRuntime({
  user = buildUser(),
  services: overrides,
}: TestRuntimeOptions = {}) {
  const services = Object.assign(createTestServices(), overrides);
  const runtime = await createRuntime(services);
  runtime.store.dispatch(
    sessionStarted({
      id: user.id,
      email: 'sam@sternlight.test',
      suggestedName: null,
      provider: 'password',
    }),
  );
  runtime.store.dispatch(userReceived(user));
  runtime.store.dispatch(permissionsChecked(DEFAULT_PERMISSIONS));
  return { ...runtime, services, userId: user.id };
}
