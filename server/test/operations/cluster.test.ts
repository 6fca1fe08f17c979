import { once } from 'node:events';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { garmentPhoto } from '../../../fixtures/garments.ts';
import { createClient, fileForm, plainPicture, signUp } from '../support/client.ts';
import { accountOf, allPages } from '../support/inspect.ts';
import { startProcess } from '../support/processes.ts';
import { canStartServices, startServices } from '../support/services.ts';
import { createStorage } from '../support/storage.ts';
import { addBodyPhoto, follow, fromPhoto, startTryOn, tryOnToEnd } from '../support/tryOns.ts';

const PATIENCE = { timeout: 60_000, interval: 250 };

describe.runIf(canStartServices)('two servers and two workers on PostgreSQL and S3', () => {
  let services, storage, servers, workers, ann, annElsewhere, shirt;

  const start = (...args) =>
    startProcess(args, { ...storage.environment, RATE_LIMITS: 'on', ENGINE_THREADS: '1' });

  beforeAll(async () => {
    services = await startServices();
    storage = await createStorage(services.environment);
    // All at once on an empty database, as in a first deployment.
    const started = await Promise.all([
      start('serve', '--no-jobs'),
      start('serve', '--no-jobs'),
      start('worker'),
      start('worker'),
    ]);
    [servers, workers] = [started.slice(0, 2), started.slice(2)];
    ann = await signUp(servers[0].url);
    annElsewhere = createClient(servers[1].url, ann.token);
    await addBodyPhoto(ann);
    shirt = fromPhoto(await ann.upload(await garmentPhoto('t_shirt')));
  });

  afterAll(async () => {
    await Promise.all([...(servers ?? []), ...(workers ?? [])].map((process) => process.end()));
    await storage.remove().finally(() => services.stop());
  });

  /** Moves the jobs that nobody is working on past their time limit, and checks the books once all have ended. */
  async function expectSettled() {
    const client = new pg.Client(storage.environment.DATABASE_URL);
    await client.connect();
    await client.query(`update try_ons set created_at = created_at - interval '90 seconds'`);
    const unfinished = async () =>
      (await client.query(`select from try_ons where status in ('queued', 'processing')`)).rowCount;
    await expect.poll(unfinished, PATIENCE).toBe(0);
    await client.end();

    const done = (await allPages(ann, '/tryons')).filter(({ status }) => status === 'done');
    const credits = 200 - done.reduce((sum, { costCredits }) => sum + costCredits, 0);
    expect(await accountOf(ann)).toMatchObject({ credits, ledgerSum: credits });
  }

  it('shares out jobs, and serves their results from either server', async () => {
    const jobs = await Promise.all([startTryOn(ann, shirt), startTryOn(ann, shirt)]);
    for (const job of jobs) {
      const { resultUrl } = await follow(annElsewhere, job);
      expect((await annElsewhere.get(resultUrl)).body).toEqual((await ann.get(resultUrl)).body);
    }
  });

  it('counts wrong passwords across servers', async () => {
    const guess = async (client) =>
      (await client.post('/auth/login', { email: ann.user.email, password: 'a guess' })).status;
    for (let count = 0; count < 5; count++)
      expect([await guess(ann), await guess(annElsewhere)]).toEqual([401, 401]);
    expect([await guess(ann), await guess(annElsewhere)]).toEqual([429, 429]);
  });

  it('comes back by itself after PostgreSQL crashes mid-job', async () => {
    const room = (await ann.post('/rooms', { name: 'Before the crash' })).body;
    const closed = once(await annElsewhere.socket(`/rooms/${room.id}/socket`), 'close');
    await follow(ann, await startTryOn(ann, shirt), ({ stage }) => stage === 'fitting');
    await services.postgres.crash();
    expect((await ann.get('/health')).status).toBe(500);

    await services.postgres.start();
    expect((await closed)[0]).toBe(1012);
    expect((await annElsewhere.get(`/rooms/${room.id}`)).status).toBe(200);
    await expectSettled();
    expect((await tryOnToEnd(annElsewhere, shirt)).status).toBe('done');
  });

  it('refunds while the store is away, and works once it is back', async () => {
    const { resultUrl } = (await allPages(ann, '/tryons'))[0];
    await services.store.crash();
    expect((await ann.post('/media', fileForm(await plainPicture()))).body.code).toBe('storage_unavailable');
    expect(await tryOnToEnd(ann, shirt)).toMatchObject({ status: 'failed', error: 'storage_unavailable' });

    await services.store.start();
    await expect.poll(async () => (await ann.get(resultUrl)).status, PATIENCE).toBe(200);
    await expect.poll(async () => (await tryOnToEnd(ann, shirt)).status, PATIENCE).toBe('done');
    await expectSettled();
  });

  it('refunds the job of a worker that is killed', async () => {
    expect(await workers[0].end('SIGTERM')).toBe(0);
    const job = await follow(ann, await startTryOn(ann, shirt), ({ stage }) => stage !== null);
    await workers[1].end('SIGKILL');
    await expectSettled();
    expect((await ann.get(`/tryons/${job.id}`)).body).toMatchObject({ status: 'failed', error: 'timed_out' });

    workers.push(await start('worker'));
    expect((await tryOnToEnd(ann, shirt)).status).toBe('done');
  });
});
