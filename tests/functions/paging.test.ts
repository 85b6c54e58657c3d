import { range } from 'es-toolkit';

import { processDocuments } from '../../functions/src/core/paging';
import { setUpServerContext } from '../support/serverContext';

jest.mock('firebase-functions/logger');

const { firestore } = setUpServerContext();

const ITEM_COUNT = 250;

/** Processes three pages of items, of which the first item fails. */
async function processItems() {
  const processedIndexes: number[] = [];
  const failureCount = await processDocuments(
    firestore.collection('items').orderBy('index'),
    async snapshot => {
      if (snapshot.get('index') === 0) {
        throw new Error('Malformed document');
      }
      processedIndexes.push(snapshot.get('index'));
    },
  );
  return { processedIndexes, failureCount };
}

beforeEach(() => {
  const batch = firestore.batch();
  range(ITEM_COUNT).forEach(index => batch.set(firestore.doc(`items/${index}`), { index }));
  return batch.commit();
});

it('processes every page despite a failing document', async () => {
  expect((await processItems()).processedIndexes).toEqual(range(1, ITEM_COUNT));
});

it('returns the number of failures', async () => {
  expect((await processItems()).failureCount).toBe(1);
});
