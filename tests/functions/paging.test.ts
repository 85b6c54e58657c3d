import { range } from 'es-toolkit';

import { processDocuments } from '../../functions/src/core/paging';
import { setUpServerContext } from '../support/serverContext';

jest.mock('firebase-functions/logger');

const { firestore } = setUpServerContext();

it('processes every page despite a failing document', async () => {
  const batch = firestore.batch();
  range(250).forEach(index => batch.set(firestore.doc(`items/${index}`), { index }));
  await batch.commit();
  const processedIndexes: number[] = [];

  await processDocuments(firestore.collection('items').orderBy('index'), async snapshot => {
    if (snapshot.get('index') === 0) {
      throw new Error('Malformed document');
    }
    processedIndexes.push(snapshot.get('index'));
  });

  expect(processedIndexes).toEqual(range(1, 250));
});
