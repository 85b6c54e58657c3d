import { onSnapshot, type Query } from 'firebase/firestore';

import { subscribeToQuery } from './subscriptions';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }));
const observer = { onData: jest.fn(), onStale: jest.fn() };

function emitSnapshot(documents: string[], metadata: { fromCache: boolean }) {
  const [, , { next }] = (onSnapshot as jest.Mock).mock.lastCall;
  const docs = documents.map(document => ({ data: () => document }));
  next({ metadata, docs, empty: docs.length === 0 });
}

beforeEach(() => {
  jest.clearAllMocks();
  subscribeToQuery({} as Query, observer);
});

it('passes on the documents that the server confirmed', () => {
  emitSnapshot(['alert'], { fromCache: false });

  expect(observer.onData).toHaveBeenCalledWith(['alert']);
});

it('does not pass on cached documents', () => {
  emitSnapshot(['alert'], { fromCache: true });

  expect(observer.onData).not.toHaveBeenCalled();
});

it('is not stale when its first snapshot holds the documents of another listener', () => {
  emitSnapshot(['alert'], { fromCache: true });

  expect(observer.onStale).not.toHaveBeenCalled();
});

it('is stale when its first snapshot is empty and cached', () => {
  emitSnapshot([], { fromCache: true });

  expect(observer.onStale).toHaveBeenCalledTimes(1);
});

it('is stale when a cached snapshot follows a confirmed one', () => {
  emitSnapshot(['alert'], { fromCache: false });
  emitSnapshot(['alert'], { fromCache: true });

  expect(observer.onStale).toHaveBeenCalledTimes(1);
});
