import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Endpoint } from '../../../domain/endpoint';
import { isRefusal } from '../../../domain/refusal';
import { SECOND_MS } from '../../../domain/time';
import type { CallRequest } from './context';

/**
 * Returns `{ [endpoint.name]: callable }`. The callable requires a signed-in caller, parses its
 * input with `endpoint.inputSchema`, and passes a thrown `RefusalError` on to the app.
 */
export function createCallable<Context, Schema extends z.ZodType, Output>(
  context: Context,
  endpoint: Endpoint<Schema, Output>,
  handler: (context: Context, request: CallRequest<z.output<Schema>>) => Promise<Output | void>,
  options: CallableOptions = {},
): Record<string, unknown> {
  const callable = onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'Sign in to continue.');
    }
    const parsed = endpoint.inputSchema.safeParse(data);
    if (!parsed.success) {
      const { message } = parsed.error.issues[0];
      throw new HttpsError('invalid-argument', message, { reason: 'invalid-input', message });
    }
    try {
      const request = {
        userId: auth.uid,
        input: parsed.data,
        now: Date.now(),
        authenticatedAt: auth.token.auth_time * SECOND_MS,
      };
      return (await handler(context, request)) ?? {};
    } catch (error) {
      if (isRefusal(error)) {
        const { reason, message } = error;
        throw new HttpsError('failed-precondition', message, { reason, message });
      }
      throw error;
    }
  });
  return { [endpoint.name]: callable };
}
