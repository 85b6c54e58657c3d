import { z } from 'zod';

import type { Endpoint } from '../endpoint';

const appleAuthorizationSchema = z.object({
  authorizationCode: z.string().max(1024),
  idToken: z.string().max(8192),
});
export type AppleAuthorization = z.infer<typeof appleAuthorizationSchema>;

export const deleteAccountEndpoint = {
  name: 'deleteAccount',
  inputSchema: z.object({ appleAuthorization: appleAuthorizationSchema.nullable() }),
  outputSchema: z.object({ hasAppleRevocationFailed: z.boolean() }),
} satisfies Endpoint;
