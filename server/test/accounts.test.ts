import { describe, expect, it } from 'vitest';
import { DAY } from '../src/platform/clock.ts';
import { createClient, PASSWORD } from './support/client.ts';
import { useServer } from './support/index.ts';

const server = useServer();
const logIn = (email, password = PASSWORD, headers = {}) =>
  server.anonymous.post('/auth/login', { email, password }, headers);

describe('signing up', () => {
  it('gives 200 credits and 2 free try-ons', async () => {
    const ann = await server.signUp();
    expect(ann.user).toMatchObject({ credits: 200, freeTryOnsLeft: 2, plan: 'free', bodyPhotoUrl: null });
    expect((await ann.get('/me')).body).toEqual(ann.user);
    expect((await ann.get('/credits/ledger')).body).toMatchObject({
      items: [{ delta: 200, reason: 'signup' }],
      nextCursor: null,
    });
  });

  it('takes null for a field that may be left out, unless null has a meaning', async () => {
    const ann = await server.signUp({ handle: 'nulls', displayName: null, language: null, inviteCode: null });
    expect(ann.user).toMatchObject({ displayName: 'nulls', language: 'en', referredBy: null });
    await ann.patch('/me', { avatarUrl: await ann.upload() });
    const { body } = await ann.patch('/me', { avatarUrl: null, displayName: null });
    expect(body).toMatchObject({ avatarUrl: null, displayName: 'nulls' });
    await expect(server.signUp({ password: null })).rejects.toThrow('"field":"password"');
  });

  it('ignores case and spaces in e-mail and handle', async () => {
    await server.signUp({ handle: ' Mara ', email: ' Mara@Example.com ' });
    const again = (fields) => server.anonymous.post('/auth/signup', { password: PASSWORD, ...fields });
    expect((await again({ handle: 'MARA', email: 'other@example.com' })).body.code).toBe('handle_taken');
    expect((await again({ handle: 'other', email: 'MARA@example.com' })).body.code).toBe('email_taken');
    expect((await logIn('mara@EXAMPLE.com ')).body.user.handle).toBe('mara');
  });

  it.each(['/auth/signup', '/auth/login'])(
    'refuses a control character in the e-mail at %s',
    async (path) => {
      const account = { email: 'a\0b@example.com', password: 'a long password', handle: 'abc' };
      expect((await server.anonymous.post(path, account)).body).toMatchObject({
        code: 'invalid_request',
        params: { field: 'email' },
      });
    },
  );

  it('names the field that is not valid', async () => {
    const answer = await server.anonymous.post('/auth/signup', {
      email: 'a@example.com',
      password: 'short',
      handle: 'abc',
    });
    expect(answer).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', params: { field: 'password' } },
    });
  });
});

describe('sessions', () => {
  it('answers a wrong e-mail and a wrong password alike, in the language asked for', async () => {
    const { user } = await server.signUp();
    const german = { 'accept-language': 'de-AT,en;q=0.5' };
    const wrongPassword = await logIn(user.email, 'not the password', german);
    expect(wrongPassword).toMatchObject({
      status: 401,
      body: { message: 'E-Mail-Adresse oder Passwort ist falsch.' },
    });
    expect((await logIn('nobody@example.com', PASSWORD, german)).body).toEqual(wrongPassword.body);
  });

  it('accepts a password however its accents were composed', async () => {
    const { user } = await server.signUp({ password: 'crème brûlée'.normalize('NFC') });
    expect((await logIn(user.email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  it('ends at sign-out, also for a client that calls every request JSON', async () => {
    const ann = await server.signUp();
    expect((await ann.post('/auth/logout', undefined, { 'content-type': 'application/json' })).status).toBe(
      204,
    );
    expect((await ann.get('/me')).status).toBe(401);
  });

  it('ends everywhere else when the password changes', async () => {
    const ann = await server.signUp();
    const tablet = createClient(server.url, (await logIn(ann.user.email)).body.token);
    const change = (currentPassword) =>
      ann.post('/me/password', { currentPassword, newPassword: 'another password' });
    expect((await change('a guess')).body.code).toBe('wrong_password');
    expect((await change(PASSWORD)).status).toBe(204);
    expect([(await ann.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
    expect((await logIn(ann.user.email)).status).toBe(401);
    expect((await logIn(ann.user.email, 'another password')).status).toBe(200);
  });

  it('expires after 90 days without use', async () => {
    const [active, idle] = [await server.signUp(), await server.signUp()];
    server.clock.advance(60 * DAY);
    await active.get('/me');
    server.clock.advance(60 * DAY);
    expect([(await active.get('/me')).status, (await idle.get('/me')).status]).toEqual([200, 401]);
  });
});

describe('the profile', () => {
  it('changes name and language, but not credits or plan', async () => {
    const ann = await server.signUp();
    const { body } = await ann.patch('/me', {
      displayName: ' Ayşe ',
      language: 'tr',
      credits: 9999,
      plan: 'premium',
    });
    expect(body).toMatchObject({ displayName: 'Ayşe', language: 'tr', credits: 200, plan: 'free' });
    expect((await ann.get('/credits/ledger?cursor=x')).body.message).toBe('Geçersiz bir bilgi var: cursor.');
  });

  it('shows an avatar to members, and removes it once replaced', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    const avatarUrl = await ann.upload();
    expect((await bob.get(avatarUrl)).status).toBe(404);
    expect((await bob.patch('/me', { avatarUrl })).status).toBe(404);
    await ann.patch('/me', { avatarUrl });
    expect((await bob.get(`${avatarUrl}?size=thumb`)).status).toBe(200);
    expect((await server.anonymous.get(avatarUrl)).status).toBe(401);
    await ann.patch('/me', { avatarUrl: null });
    expect((await ann.get(avatarUrl)).status).toBe(404);
  });
});
