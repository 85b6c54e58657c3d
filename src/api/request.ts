import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

import type { Endpoint } from '../../domain/endpoint';
import { SECOND_MS } from '../../domain/time';
import { classifyRequestError } from './errors';
import type { FirebaseServices } from './firebase';

/** Shorter than the 10 s retry interval, so that attempts do not overlap. */
export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Awaits a Firebase request. Rejects only with a `RefusalError` or a `ConnectionError`. */
export async function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    throw classifyRequestError(error);
  }
}

export async function callFunction(
  firebase: FirebaseServices,
  name: string,
  input: unknown,
  timeoutMs?: number,
): Promise<unknown> {
  // The SDK's own `timeout` option does not cover the token refresh that precedes the call.
  const result = await awaitRequest(httpsCallable(firebase.functions, name)(input), timeoutMs);
  return result.data;
}

export async function callEndpoint<Schema extends z.ZodType, Output>(
  firebase: FirebaseServices,
  endpoint: Endpoint<Schema, Output>,
  input: z.input<Schema>,
  timeoutMs?: number,
): Promise<Output> {
  return endpoint.outputSchema.parse(await callFunction(firebase, endpoint.name, input, timeoutMs));
}
