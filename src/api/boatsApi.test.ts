import { initializeApp } from 'firebase/app';
import { onAuthStateChanged } from 'firebase/auth';
import { getFirestore, queryEqual } from 'firebase/firestore';

import { NOW } from '../../tests/support/builders';
import { CELL_RESUBSCRIBE_INTERVAL_MS, createCellQuery, subscribeToCell } from './boatsApi';
import type { FirebaseServices } from './firebase';
import { subscribeToQuery } from './subscriptions';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(() => jest.fn()) }));
jest.mock('./subscriptions', () => ({ subscribeToQuery: jest.fn(() => jest.fn()) }));
const subscribeMock = jest.mocked(subscribeToQuery);
const firestore = getFirestore(initializeApp({ projectId: 'demo-unused' }));
const auth = { currentUser: null as object | null };
const CELL = '9q8zn';

function setCurrentUser(user: object | null) {
  auth.currentUser = user;
  const handleChange = jest.mocked(onAuthStateChanged).mock.lastCall![1] as () => void;
  handleChange();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  subscribeMock.mockClear();
  subscribeToCell({ nearby: { auth, firestore } } as FirebaseServices, CELL, { onData: jest.fn() });
});
afterEach(() => jest.useRealTimers());

it('does not listen before the nearby client has a user', () => {
  setCurrentUser(null);

  expect(subscribeMock).not.toHaveBeenCalled();
});

it('listens with the nearby client once it has a user', () => {
  setCurrentUser({ uid: 'owner' });

  expect(subscribeMock.mock.lastCall![0].firestore).toBe(firestore);
});

describe('after CELL_RESUBSCRIBE_INTERVAL_MS', () => {
  beforeEach(() => {
    setCurrentUser({ uid: 'owner' });
    jest.advanceTimersByTime(CELL_RESUBSCRIBE_INTERVAL_MS);
  });

  it('listens with a current cutoff', () => {
    const expectedQuery = createCellQuery(firestore, CELL, NOW + CELL_RESUBSCRIBE_INTERVAL_MS);

    expect(queryEqual(subscribeMock.mock.lastCall![0], expectedQuery)).toBe(true);
  });

  it('has closed the previous listener', () => {
    expect(subscribeMock.mock.results[0].value).toHaveBeenCalledTimes(1);
  });
});
