import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

import type { Endpoint } from '../../domain/endpoint';
import { SECOND_MS } from '../../domain/time';
import { classifyRequestError, ConnectionError } from './errors';
import type { FirebaseServices } from './firebase';

/** Shorter than the 10 s retry interval, so that attempts do not overlap. */
export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Awaits a Firebase request. Rejects only with a `RefusalError` or a `ConnectionError`. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    throw classifyRequestError(error);
  }
}

/**
 * Like `awaitResponse`, but rejects when the account has signed out in the meantime, so that a late
 * response cannot put its data in the store that the next account uses.
 */
export async function awaitRequest<Result>(
  { auth }: FirebaseServices,
  request: Promise<Result>,
  timeoutMs?: number,
): Promise<Result> {
  // `currentUser` is null at launch, until Firebase Auth has loaded the stored session.
  const userId = auth.currentUser?.uid;
  const result = await awaitResponse(request, timeoutMs);
  if (userId !== undefined && auth.currentUser?.uid !== userId) {
    throw new ConnectionError('auth.currentUser changed before the response arrived');
  }
  return result;
}

/** Sets no timeout, because the SDK's does not cover the token refresh that precedes the call. */
export async function sendCall(
  { functions }: FirebaseServices,
  name: string,
  input: unknown,
): Promise<unknown> {
  return (await httpsCallable(functions, name)(input)).data;
}

export function callFunction(
  firebase: FirebaseServices,
  name: string,
  input: unknown,
  timeoutMs?: number,
): Promise<unknown> {
  return awaitRequest(firebase, sendCall(firebase, name, input), timeoutMs);
}

export async function callEndpoint<Schema extends z.ZodType, Output>(
  firebase: FirebaseServices,
  endpoint: Endpoint<Schema, Output>,
  input: z.input<Schema>,
  timeoutMs?: number,
): Promise<Output> {
  return endpoint.outputSchema.parse(await callFunction(firebase, endpoint.name, input, timeoutMs));
}
