import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../src/platform/clock.ts';
import { readConfig } from '../src/platform/config.ts';
import { inTransaction } from '../src/platform/context.ts';
import { queryRows } from '../src/platform/database/queryRows.ts';
import { defineChannel, publish } from '../src/platform/events.ts';
import { createHttp } from '../src/platform/http/index.ts';
import { startPeriodicWork } from '../src/platform/periodic.ts';
import { PASSWORD } from './support/client.ts';
import { useServer } from './support/index.ts';
import { usesPostgres } from './support/storage.ts';

const server = useServer({ RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' });

describe('settings', () => {
  it('listen on loopback by default, and treat an empty value as unset', () => {
    expect(readConfig({ HOST: '', DATABASE_URL: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      RATE_LIMITS: true,
    });
  });

  it.each([{ PORT: 'eighty' }, { PUBLIC_URL: 'example.com' }, { DATABASE_URL: 'mysql://db' }])(
    'refuse %o by name',
    (setting) => {
      expect(() => readConfig(setting)).toThrow(Object.keys(setting)[0]);
    },
  );
});

describe('access', () => {
  it('must be declared by every route', async () => {
    const features = [{ routes: (app) => void app.get('/forgotten', () => 'open') }];
    await expect(createHttp({ ...server.ctx, features }, vi.fn())).rejects.toThrow(
      'GET /forgotten does not say',
    );
  });

  it('ends for an open socket at sign-out, on any server', async () => {
    const ann = await server.signUp();
    const path = `/rooms/${(await ann.post('/rooms', { name: 'Fitting' })).body.id}/socket`;
    await expect(server.anonymous.socket(path)).rejects.toThrow('401');
    const socket = await (await server.startPeer()).as(ann).socket(path);
    const [[code]] = await Promise.all([once(socket, 'close'), ann.post('/auth/logout')]);
    expect([socket.protocol, code]).toEqual(['bearer', 4401]);
  });
});

describe('rate limits', () => {
  it('stop guesses from one address behind a proxy, on every server, for a while', async () => {
    const [{ user }, peer] = [await server.signUp(), await server.startPeer()];
    const logIn = ({ anonymous }, password, address) =>
      anonymous.post('/auth/login', { email: user.email, password }, { 'x-forwarded-for': address });
    for (let guess = 0; guess < 10; guess++)
      expect((await logIn(server, 'a guess', '192.0.2.1')).status).toBe(401);
    expect(await logIn(peer, PASSWORD, '192.0.2.1')).toMatchObject({
      status: 429,
      body: { params: { max: 10 } },
    });
    expect((await logIn(peer, PASSWORD, '192.0.2.2')).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await logIn(peer, PASSWORD, '192.0.2.1')).status).toBe(200);
  });

  it('cap the sign-ups that one member’s invites bring from one address in a day', async () => {
    const host = await server.signUp();
    const { inviteCode } = (await host.post('/rooms', { name: 'Party' })).body;
    const invite = () => server.signUp({ inviteCode: host.user.referralCode });
    await Promise.all(Array.from({ length: 20 }, invite));
    await expect(server.signUp({ inviteCode })).rejects.toThrow('too_many_invitees');
    expect((await host.get('/me')).body.credits).toBe(2200);

    const elsewhere = { email: 'far@example.com', password: PASSWORD, handle: 'far', inviteCode };
    const answer = await server.anonymous.post('/auth/signup', elsewhere, { 'x-forwarded-for': '192.0.2.9' });
    expect(answer.body.user.credits).toBe(300);
    server.clock.advance(DAY);
    expect((await invite()).user.credits).toBe(300);
  });

  it('count for each member, and say when to try again', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    const change = (member) => member.post('/me/password', {});
    for (let attempt = 0; attempt < 10; attempt++) await change(ann);
    const refused = await change(ann);
    expect([refused.status, (await change(bob)).status]).toEqual([429, 400]);
    expect(Number(refused.headers.get('retry-after'))).toBe(refused.body.params.seconds);
  });
});

it('sends an event only when its transaction commits', async () => {
  const [channel, heard] = [defineChannel('test'), []];
  server.ctx.events.subscribe(channel, 'topic', (payload) => heard.push(payload));
  const undone = inTransaction(server.ctx, async (ctx) => {
    await publish(ctx, channel, 'topic', 'undone');
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow();
  await publish(server.ctx, channel, 'other topic', 'elsewhere');
  await inTransaction(server.ctx, (ctx) => publish(ctx, channel, 'topic', 'kept'));
  await expect.poll(() => heard).toEqual(['kept']);
});

it.runIf(usesPostgres)('gets both sides of a deadlock through', async () => {
  const lockInOrder = (...keys) =>
    inTransaction(server.ctx, async ({ db }) => {
      for (const key of keys) await db.execute(sql`select pg_advisory_xact_lock(${key}), pg_sleep(0.2)`);
      return 'committed';
    });
  expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual(['committed', 'committed']);
});

it('runs periodic work once a period, however many processes there are', async () => {
  const run = vi.fn();
  const ctx = { ...server.ctx, features: [{ periodic: [{ name: 'test', everySeconds: HOUR, run }] }] };
  const startThree = () => Promise.all([1, 2, 3].map(() => startPeriodicWork(ctx)()));
  await startThree();
  await startThree();
  expect(run).toHaveBeenCalledTimes(1);
  server.clock.advance(5 * HOUR);
  await startThree();
  expect(run).toHaveBeenCalledTimes(2);
});

it('has an index for every foreign key, without which deletions would scan whole tables', async () => {
  const unindexed = await queryRows(
    server.ctx.db,
    sql`select conname from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
        and not exists (select from pg_index where indrelid = conrelid and indkey[0] = any(conkey))`,
  );
  expect(unindexed).toEqual([]);
});
