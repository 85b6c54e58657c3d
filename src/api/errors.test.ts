import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { RefusalError } from '../../domain/refusal';
import { classifyRequestError, ConnectionError } from './errors';

it('passes on the reason and message of a refused call', () => {
  const details = { reason: 'code-expired', message: 'That code has expired.' };

  expect(
    classifyRequestError(new FunctionsError('failed-precondition', '', details)),
  ).toMatchObject(details);
});

it('treats a write that the rules deny as a refusal', () => {
  expect(classifyRequestError(new FirebaseError('permission-denied', ''))).toBeInstanceOf(
    RefusalError,
  );
});

it.each([
  'unauthenticated',
  'unavailable',
  'functions/unauthenticated',
  'functions/internal',
  'functions/not-found',
])('treats code %s as retryable', code => {
  expect(classifyRequestError(new FirebaseError(code, ''))).toBeInstanceOf(ConnectionError);
});
