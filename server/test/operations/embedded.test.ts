import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { garmentPhoto } from '../../../fixtures/garments.ts';
import { createClient, fileForm, plainPicture, signUp } from '../support/client.ts';
import { startServer } from '../support/index.ts';
import { accountOf, allPages } from '../support/inspect.ts';
import { runCommand, startProcess } from '../support/processes.ts';
import { createStorage, temporaryFolder, usesPostgres } from '../support/storage.ts';
import { addBodyPhoto, follow, fromPhoto, startTryOn, tryOnToEnd } from '../support/tryOns.ts';

// A file size limit stands in for a full disk below. Unlike a full disk it also sends a signal, which is fatal.
const IGNORE_FILE_SIZE_SIGNAL = "--import=data:text/javascript,process.on('SIGXFSZ',()=>{})";

// Only the restore differs when the tests run again on PostgreSQL.
const itOnce = it.skipIf(usesPostgres);

let storage, server, ann, shirt;

async function start() {
  server = await startProcess(['serve'], { ...storage.environment, NODE_OPTIONS: IGNORE_FILE_SIZE_SIGNAL });
  ann = ann ? { ...ann, ...createClient(server.url, ann.token) } : await signUp(server.url);
}

beforeAll(async () => {
  storage = await createStorage({});
  await start();
  await addBodyPhoto(ann);
  shirt = fromPhoto(await ann.upload(await garmentPhoto('t_shirt')));
});

afterAll(async () => {
  await server.end();
  await storage.remove();
});

itOnce('refuses a second server, and a worker, on the same folder', async () => {
  const [second, worker] = await Promise.all(
    [['serve'], ['worker']].map((args) => runCommand(args, storage.environment)),
  );
  expect(second).toMatchObject({ code: 1, stderr: expect.stringContaining('Another process is using') });
  expect(worker).toMatchObject({ code: 1, stderr: expect.stringContaining('needs DATABASE_URL') });
});

itOnce('resets a password while the server runs', async () => {
  const bob = await signUp(server.url);
  const { stdout } = await runCommand(['reset-password', bob.user.handle], storage.environment);
  expect((await bob.get('/me')).status).toBe(401);
  const password = stdout.trim().split(' ').at(-1);
  expect((await bob.post('/auth/login', { email: bob.user.email, password })).status).toBe(200);
});

itOnce('loses nothing to kill -9, and finishes the jobs that were cut off', async () => {
  const jobs = [await startTryOn(ann, shirt), await startTryOn(ann, shirt), await startTryOn(ann, shirt)];
  await follow(ann, jobs[0], ({ stage }) => stage === 'fitting');
  await ann.patch('/me', { displayName: 'Acknowledged' });
  await server.end('SIGKILL');

  await start();
  for (const job of jobs) expect((await follow(ann, job)).status).toBe('done');
  expect((await ann.get('/me')).body.displayName).toBe('Acknowledged');
  expect(await accountOf(ann)).toMatchObject({ credits: 180, ledgerSum: 180, freeTryOnsLeft: 0 });
});

it.runIf(!usesPostgres && process.platform === 'linux')(
  'comes back by itself after the disk was full',
  async () => {
    const limitWrites = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const before = await accountOf(ann);
    limitWrites(0);
    expect((await ann.post('/media', fileForm(await plainPicture()))).status).toBeGreaterThanOrEqual(500);
    expect((await ann.post('/tryons', shirt)).status).toBeGreaterThanOrEqual(500);
    expect((await ann.get('/health')).status).toBe(500);

    limitWrites('unlimited');
    await expect.poll(async () => (await ann.get('/health')).status, { timeout: 30_000 }).toBe(200);
    expect(await accountOf(ann)).toEqual(before);
    expect((await tryOnToEnd(ann, shirt)).status).toBe('done');
  },
);

// The target is PostgreSQL and S3 when the tests are given those, which makes this the move between the two.
it('restores a backup, taken while it runs, somewhere else', async () => {
  await tryOnToEnd(ann, shirt);
  const folder = await temporaryFolder();
  expect((await runCommand(['backup', 'today'], storage.environment, folder)).code).toBe(0);
  const target = await createStorage();
  const restore = () => runCommand(['restore', join(folder, 'today')], target.environment);
  expect(await restore()).toMatchObject({ code: 0, stderr: '' });
  expect(await restore()).toMatchObject({ code: 1, stderr: expect.stringContaining('has members') });

  const copy = await startServer({}, target);
  try {
    const moved = copy.as(ann);
    const tryOns = await allPages(ann, '/tryons');
    expect(await allPages(moved, '/tryons')).toEqual(tryOns);
    expect(await accountOf(moved)).toEqual(await accountOf(ann));
    expect((await moved.get(tryOns[0].resultUrl)).body).toEqual((await ann.get(tryOns[0].resultUrl)).body);
    expect((await tryOnToEnd(moved, shirt)).status).toBe('done');
  } finally {
    await copy.stop();
    await rm(folder, { recursive: true });
  }
});

itOnce('finishes the job in hand on SIGTERM, and answers those who wait', async () => {
  const [first, second] = [await startTryOn(ann, shirt), await startTryOn(ann, shirt)];
  const waiting = ann.get(`/tryons/${second.id}?wait=25`);
  await follow(ann, first, ({ status }) => status === 'processing');
  await ann.get('/health');
  expect(await server.end('SIGTERM')).toBe(0);
  expect((await waiting).status).toBe(200);

  await start();
  expect((await ann.get(`/tryons/${first.id}`)).body.status).toBe('done');
  expect((await follow(ann, second)).status).toBe('done');
});
