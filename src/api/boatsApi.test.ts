import { initializeApp } from 'firebase/app';
import { getFirestore, queryEqual } from 'firebase/firestore';

import { NOW } from '../../tests/support/builders';
import { CELL_RESUBSCRIBE_INTERVAL_MS, createCellQuery, subscribeToCell } from './boatsApi';
import type { FirebaseServices } from './firebase';
import { subscribeToQuery } from './subscriptions';

jest.mock('./subscriptions', () => ({ subscribeToQuery: jest.fn(() => jest.fn()) }));
const subscribeMock = jest.mocked(subscribeToQuery);
const firestore = getFirestore(initializeApp({ projectId: 'demo-unused' }));
const CELL = '9q8zn';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  subscribeMock.mockClear();
  subscribeToCell({ firestore } as FirebaseServices, CELL, { onData: jest.fn() });
  jest.advanceTimersByTime(CELL_RESUBSCRIBE_INTERVAL_MS);
});
afterEach(() => jest.useRealTimers());

describe('after CELL_RESUBSCRIBE_INTERVAL_MS', () => {
  it('listens with a current cutoff', () => {
    const expectedQuery = createCellQuery(firestore, CELL, NOW + CELL_RESUBSCRIBE_INTERVAL_MS);

    expect(queryEqual(subscribeMock.mock.lastCall![0], expectedQuery)).toBe(true);
  });

  it('has closed the previous listener', () => {
    expect(subscribeMock.mock.results[0].value).toHaveBeenCalledTimes(1);
  });
});
