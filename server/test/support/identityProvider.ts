import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';

/** Plays Apple's and Google's key, token and revocation endpoints on loopback. */
export async function startIdentityProvider() {
  const developerKey = await generateKeyPair('ES256', { extractable: true });
  const state = { isDown: false, keyId: 1, key: await generateKeyPair('RS256'), revoked: [] as string[] };

  async function answer(path: string, form: URLSearchParams) {
    if (path.endsWith('/keys')) {
      return { keys: [{ ...(await exportJWK(state.key.publicKey)), kid: `${state.keyId}`, alg: 'RS256' }] };
    }
    const expected = {
      issuer: 'TEAM',
      subject: form.get('client_id')!,
      audience: 'https://appleid.apple.com',
    };
    await jwtVerify(form.get('client_secret')!, developerKey.publicKey, expected);
    if (path.endsWith('/token')) return { refresh_token: `refresh-${form.get('code')}` };
    if (form.get('token') === 'refresh-refused') return undefined;
    state.revoked.push(form.get('token')!);
    return {};
  }

  const server = createServer(async (request, response) => {
    if (state.isDown) return request.destroy();
    const body = await answer(request.url!, new URLSearchParams(await text(request))).catch(() => undefined);
    response.writeHead(body ? 200 : 400).end(JSON.stringify(body ?? { error: 'invalid_client' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(state, {
    environment: {
      GOOGLE_WEB_CLIENT_ID: 'google-web',
      GOOGLE_KEYS_URL: `${url}/google/keys`,
      APPLE_CLIENT_ID: 'app.tryonstyling',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(developerKey.privateKey),
      APPLE_AUTH_URL: `${url}/apple`,
    },
    sign: (claims: JWTPayload, key = state.key.privateKey) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: `${state.keyId}` }).sign(key),
    rotateKey: async () =>
      Object.assign(state, { keyId: state.keyId + 1, key: await generateKeyPair('RS256') }),
    stop: () => server.close(),
  });
}
