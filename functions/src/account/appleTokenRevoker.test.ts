import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';

import { setUpLoopbackServer } from '../../../tests/support/loopbackServer';
import { revokeAppleAuthorization } from './appleTokenRevoker';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const server = setUpLoopbackServer(({ url, body }) => {
  if (body.includes('code=expired')) {
    return { status: 400, body: { error: 'invalid_grant' } };
  }
  return url === '/auth/token' ? { body: { refresh_token: 'refresh' } } : {};
});

/** Returns the form fields of the two requests. */
async function revokeAuthorization({
  audience = 'app.sternlight',
  authorizationCode = 'valid',
} = {}) {
  await revokeAppleAuthorization(
    {
      baseUrl: server.getOrigin(),
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      bundleId: 'app.sternlight',
      serviceId: 'app.sternlight.web',
      redirectUri: 'https://sternlight.test/callback',
    },
    { authorizationCode, idToken: new UnsecuredJWT({ aud: audience }).encode() },
  );
  return server.requests.map(({ body }) => Object.fromEntries(new URLSearchParams(body)));
}

it('revokes the refresh token that the code was exchanged for', async () => {
  const [, revocation] = await revokeAuthorization();

  expect(revocation).toMatchObject({
    client_id: 'app.sternlight',
    token: 'refresh',
    token_type_hint: 'refresh_token',
  });
});

it('signs the client secret with the team key', async () => {
  const [exchange] = await revokeAuthorization();

  expect(await jwtVerify(exchange.client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.sternlight', aud: 'https://appleid.apple.com' },
  });
});

it('exchanges a code from the web flow with the Services ID and redirect URI', async () => {
  const [exchange] = await revokeAuthorization({ audience: 'app.sternlight.web' });

  expect(exchange).toMatchObject({
    client_id: 'app.sternlight.web',
    redirect_uri: 'https://sternlight.test/callback',
  });
});

it('rejects with the error that Apple returns', async () => {
  await expect(revokeAuthorization({ authorizationCode: 'expired' })).rejects.toThrow(
    'invalid_grant',
  );
});
