import {
  deleteStalePositions,
  POSITION_RETENTION_MS,
} from '../../functions/src/positions/deleteStalePositions';
import { buildPosition, NOW } from '../support/builders';
import { buildActivePlan } from '../support/floatPlanBuilders';
import { setUpServerContext } from '../support/serverContext';

const context = setUpServerContext();
const positionReference = context.firestore.doc('positions/owner');
const planReference = context.firestore.doc('floatPlans/plan');

async function isPositionStored() {
  return (await positionReference.get()).exists;
}

beforeEach(() => positionReference.set(buildPosition()));

it('keeps a position during the retention period', async () => {
  await deleteStalePositions(context, NOW + POSITION_RETENTION_MS - 1);

  expect(await isPositionStored()).toBe(true);
});

it('deletes a position after the retention period', async () => {
  await deleteStalePositions(context, NOW + POSITION_RETENTION_MS);

  expect(await isPositionStored()).toBe(false);
});

it.each(['active', 'overdue'] as const)('keeps the position of an %s float plan', async state => {
  await planReference.set(buildActivePlan({ state }));

  await deleteStalePositions(context, NOW + POSITION_RETENTION_MS);

  expect(await isPositionStored()).toBe(true);
});

it('deletes the position of a returned float plan', async () => {
  await planReference.set(buildActivePlan({ state: 'returned' }));

  await deleteStalePositions(context, NOW + POSITION_RETENTION_MS);

  expect(await isPositionStored()).toBe(false);
});
