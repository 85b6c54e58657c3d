import type { Firestore } from 'firebase-admin/firestore';

import { createPosition } from '../../domain/position/position';
import { SECOND_MS } from '../../domain/time';
import { startInterval, type Unsubscribe } from '../../src/utils/subscription';
import { SIMULATED_BOATERS } from '../seed/accounts';
import { calculateRouteMotion } from '../seed/routes';

const UPDATE_INTERVAL_MS = 3 * SECOND_MS;

async function storeSimulatedPositions(firestore: Firestore): Promise<void> {
  const now = Date.now();
  const batch = firestore.batch();
  for (const boater of SIMULATED_BOATERS) {
    const fix = { ...calculateRouteMotion(boater.routeName, now), accuracyM: 5, recordedAt: now };
    batch.set(
      firestore.doc(`positions/${boater.id}`),
      createPosition({ ...boater, visibility: 'visible' }, fix),
    );
  }
  await batch.commit();
}

export async function startBoatSimulator(firestore: Firestore): Promise<Unsubscribe> {
  await storeSimulatedPositions(firestore);
  return startInterval(
    () => storeSimulatedPositions(firestore).catch(console.error),
    UPDATE_INTERVAL_MS,
  );
}
