import { randomUUID } from 'node:crypto';
import { exportSPKI, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { startIdentityProvider } from './support/identityProvider.ts';
import { useServer } from './support/index.ts';

const provider = await startIdentityProvider();
const server = useServer(provider.environment);
afterAll(provider.stop);

const GOOGLE = { iss: 'https://accounts.google.com', aud: 'google-web' };
const APPLE = { iss: 'https://appleid.apple.com', aud: 'app.tryonstyling' };

async function claims(overrides = {}) {
  const { nonce } = (await server.anonymous.post('/auth/nonce')).body;
  return {
    ...GOOGLE,
    sub: randomUUID(),
    nonce,
    exp: server.clock.now().getTime() / 1000 + 600,
    ...overrides,
  };
}
const token = async (overrides = {}) => provider.sign(await claims(overrides));
const signIn = (idToken, fields = {}) =>
  server.anonymous.post('/auth/oauth', { provider: 'google', idToken, ...fields });

it('makes one account on the first sign-in and finds it again', async () => {
  const person = { sub: 'one', name: 'Şule Öztürk' };
  const [first, twin] = await Promise.all([token(person).then(signIn), token(person).then(signIn)]);
  expect(first.body.user).toMatchObject({ displayName: 'Şule Öztürk', credits: 200, freeTryOnsLeft: 2 });
  expect(first.body.user.handle).toMatch(/^suleozturk\d{6}$/);
  expect((await server.as(twin.body).get('/me')).body.id).toBe(first.body.user.id);
});

it('never links by e-mail, nor across providers', async () => {
  const ann = await server.signUp();
  const person = { sub: 'same', email: ann.user.email, email_verified: 'false' };
  const google = await signIn(await token(person));
  const apple = await signIn(await token({ ...person, ...APPLE }), { provider: 'apple' });
  expect(new Set([ann.id, google.body.user.id, apple.body.user.id]).size).toBe(3);
});

it.each([
  ['another audience', () => token({ aud: 'someone-else' })],
  ['no audience', () => token({ aud: undefined })],
  ['another issuer', () => token({ iss: APPLE.iss })],
  ['an unknown nonce', () => token({ nonce: 'made-up' })],
  ['no nonce', () => token({ nonce: undefined })],
  ['a past expiry', () => token({ exp: server.clock.now().getTime() / 1000 - 120 })],
  ['no expiry', () => token({ exp: undefined })],
  [
    'a stranger’s key',
    async () => provider.sign(await claims(), (await generateKeyPair('RS256')).privateKey),
  ],
  ['no signature', async () => new UnsecuredJWT(await claims()).encode()],
  [
    'HS256 over the public key',
    async () =>
      new SignJWT(await claims())
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.from(await exportSPKI(provider.key.publicKey))),
  ],
  ['no form at all', () => 'not a token'],
])('refuses a token with %s', async (_name, makeToken) => {
  expect(await signIn(await makeToken())).toMatchObject({ status: 401, body: { code: 'id_token_invalid' } });
});

it('accepts a token once', async () => {
  const idToken = await token();
  const answers = await Promise.all([signIn(idToken), signIn(idToken)]);
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 401]);
});

it('says when new keys cannot be fetched, and follows the rotation once they can', async () => {
  await signIn(await token());
  await provider.rotateKey();
  const idToken = await token();
  provider.isDown = true;
  await expect
    .poll(async () => (await signIn(idToken)).body.code, { timeout: 10_000 })
    .toBe('provider_unreachable');
  provider.isDown = false;
  expect((await signIn(idToken)).status).toBe(200);
});

it('turns off a provider that has no client id', async () => {
  const idToken = await token();
  server.ctx.config.GOOGLE_WEB_CLIENT_ID = undefined;
  expect((await server.anonymous.get('/auth/providers')).body).toEqual({ apple: true, google: {} });
  expect((await signIn(idToken)).body.code).toBe('provider_off');
  server.ctx.config.GOOGLE_WEB_CLIENT_ID = GOOGLE.aud;
});

it('revokes Apple’s token after the account is deleted, even if Apple is down at the time', async () => {
  const apple = { provider: 'apple', displayName: 'Ada', authorizationCode: 'abc' };
  const signInAsAda = async (fields) => (await signIn(await token({ ...APPLE, sub: 'ada' }), fields)).body;
  await expect
    .poll(async () => (await signInAsAda(apple)).user?.displayName, { timeout: 10_000 })
    .toBe('Ada');
  // Apple gives the name on the first sign-in only.
  const ada = await signInAsAda({ provider: 'apple' });
  expect(ada.user.displayName).toBe('Ada');

  provider.isDown = true;
  expect((await server.as(ada).delete('/me')).status).toBe(204);
  await server.runPeriodic('revoke-apple-tokens');
  expect(provider.revoked).toEqual([]);
  provider.isDown = false;
  await server.runPeriodic('revoke-apple-tokens');
  await server.runPeriodic('revoke-apple-tokens');
  expect(provider.revoked).toEqual(['refresh-abc']);
});

it('goes on revoking after a token that Apple refuses', async () => {
  for (const sub of ['refused', 'later']) {
    const { body } = await signIn(await token({ ...APPLE, sub }), {
      provider: 'apple',
      authorizationCode: sub,
    });
    await server.as(body).delete('/me');
  }
  await server.runPeriodic('revoke-apple-tokens');
  expect(provider.revoked.at(-1)).toBe('refresh-later');
});
