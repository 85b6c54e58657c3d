import { randomUUID } from 'node:crypto';

import { delay } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { createEmulatorClient } from '../../dev/emulatorClient';
import { getTestEmail, TEST_PASSWORD } from '../../dev/seed/accounts';
import type { User } from '../../domain/user/user';
import type { RootState } from '../../src/store/rootReducer';
import type { AppStore } from '../../src/store/store';
import { startLoopbackProxy, type LinkOptions } from './loopbackProxy';
import { createTestRuntime } from './testRuntime';

/** Longer than the Firestore SDK's longest backoff, which a benchmark's baseline waits for. */
const STATE_TIMEOUT_MS = 180_000;

const LISTENER_CLOSE_DELAY_MS = 300;

export type EmulatorPhone = Awaited<ReturnType<typeof openEmulatorPhone>>;

/**
 * Returns a runtime that reaches the emulators through its own proxy, signed in as `user`, who
 * comes from `createUserWithLogin`. No listener is started.
 */
export async function openEmulatorPhone(user: User, link: LinkOptions = {}) {
  // The SDK logs each simulated outage as an error.
  setLogLevel('silent');
  const proxy = await startLoopbackProxy(link);
  const firebase = createEmulatorClient({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    ports: proxy.ports,
  });
  await signInWithEmailAndPassword(firebase.auth, getTestEmail(user.id), TEST_PASSWORD);
  const runtime = await createTestRuntime({ user, services: { firebase } });

  async function closePhone() {
    // The emulator fails a write that matches a listener whose connection closed before it ended.
    await delay(2 * (link.roundTripMs ?? 0) + LISTENER_CLOSE_DELAY_MS);
    await Promise.all([firebase.auth.app, firebase.nearby.auth.app].map(deleteApp));
    proxy.close();
  }

  return { ...runtime, user, proxy, close: closePhone };
}

export function waitForState(store: AppStore, isExpected: (state: RootState) => boolean) {
  const stateReached = new Promise<void>(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
  return pTimeout(stateReached, { milliseconds: STATE_TIMEOUT_MS });
}
