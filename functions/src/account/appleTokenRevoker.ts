import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { SECOND_MS } from '../../../domain/time';
import type { AppleAuthorization } from '../../../domain/user/accountDeletion';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface AppleSignInSettings {
  baseUrl: string;
  teamId: string;
  keyId: string;
  /** PKCS #8 PEM of the Sign in with Apple key. */
  privateKey: string;
  /** The client id on iOS. */
  bundleId: string;
  /** The client id on Android, where Apple's web flow also needs `redirectUri`. */
  serviceId: string;
  redirectUri: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret(
  settings: AppleSignInSettings,
  clientId: string,
): Promise<string> {
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ID_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey, 'ES256'));
}

async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Exchanges the single-use authorization code for a refresh token, and revokes that token. */
export async function revokeAppleAuthorization(
  settings: AppleSignInSettings,
  { authorizationCode, idToken }: AppleAuthorization,
): Promise<void> {
  const isWebFlow = decodeJwt(idToken).aud === settings.serviceId;
  const clientId = isWebFlow ? settings.serviceId : settings.bundleId;
  const client = {
    client_id: clientId,
    client_secret: await createClientSecret(settings, clientId),
  };

  const tokenResponse = await postForm(`${settings.baseUrl}/auth/token`, {
    ...client,
    ...(isWebFlow && { redirect_uri: settings.redirectUri }),
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  await postForm(`${settings.baseUrl}/auth/revoke`, {
    ...client,
    token: tokenResponseSchema.parse(await tokenResponse.json()).refresh_token,
    token_type_hint: 'refresh_token',
  });
}
