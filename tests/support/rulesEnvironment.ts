import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../../dev/emulators';

/** Loads firestore.rules into the test file's own project, which is emptied after each test. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const clients = new Map<string | null, Firestore>();

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: EMULATOR_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    /** Returns the client of `userId`, or a signed-out client for null. */
    getClient(userId: string | null): Firestore {
      if (!clients.has(userId)) {
        const context = userId
          ? environment.authenticatedContext(userId)
          : environment.unauthenticatedContext();
        clients.set(userId, context.firestore() as unknown as Firestore);
      }
      return clients.get(userId)!;
    },
    /** Writes documents by path, bypassing the rules. */
    async storeDocuments(documents: Record<string, object>) {
      await environment.withSecurityRulesDisabled(async context => {
        const firestore = context.firestore();
        await Promise.all(
          Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
        );
      });
    },
  };
}
