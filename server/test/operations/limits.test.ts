import { readFile } from 'node:fs/promises';
import { once } from 'node:events';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { fileForm, signUp } from '../support/client.ts';
import { startProcess } from '../support/processes.ts';
import { createStorage } from '../support/storage.ts';

const HEAP_CAP_MEGABYTES = 256;
const GROWTH_CAP_MEGABYTES = 600;
const TIME_CAP_SECONDS = 60;

vi.setConfig({ testTimeout: TIME_CAP_SECONDS * 1000 });

let storage, server, ann, peakAtStart;

async function peakMegabytes() {
  const status = await readFile(`/proc/${server.pid}/status`, 'utf8').catch(() => '');
  return /VmHWM:\s+(\d+)/.exec(status)?.[1] / 1024;
}

beforeAll(async () => {
  storage = await createStorage();
  server = await startProcess(['serve'], {
    ...storage.environment,
    RATE_LIMITS: 'on',
    MEMBER_STORAGE_MB: '1',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEGABYTES}`,
  });
  ann = await signUp(server.url);
  peakAtStart = await peakMegabytes();
});

afterAll(async () => {
  await server.end();
  await storage.remove();
});

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: '#3f76c0' } });
const upload = (bytes) => ann.post('/media', fileForm(bytes));

it('takes several 48 MP photos at once, and one of 100 MP', async () => {
  const large = await blank(8000, 6000).jpeg({ optimiseCoding: false }).toBuffer();
  const largest = await blank(10_000, 10_000).png({ compressionLevel: 1 }).toBuffer();
  for (const { body } of await Promise.all([large, large, large, largest].map(upload)))
    expect(body.width).toBe(1600);
});

it('refuses more than 100 MP, naming the limit', async () => {
  const { status, body } = await upload(
    await blank(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect([status, body.message]).toEqual([
    413,
    'This picture has more than 100 megapixels. Choose a smaller one.',
  ]);
});

it('refuses more than 25 MB, naming the limit', async () => {
  const tooLarge = Buffer.alloc(25 * 1024 * 1024 + 1);
  for (const { status, body } of await Promise.all([tooLarge, tooLarge, Buffer.alloc(120e6)].map(upload))) {
    expect([status, body.message]).toEqual([413, 'This picture is larger than 25 MB. Choose a smaller one.']);
  }
});

it('refuses a large JSON body, naming the limit', async () => {
  const { status, body } = await ann.patch('/me', { displayName: 'x'.repeat(300_000) });
  expect([status, body.message]).toEqual([413, 'This request is larger than 256 KB.']);
});

it('closes a socket that sends too much', async () => {
  const socket = await ann.socket(`/rooms/${(await ann.post('/rooms', { name: 'Fitting' })).body.id}/socket`);
  socket.send('x'.repeat(1e6));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

it('refuses text past its length or its bytes', async () => {
  for (const displayName of ['x'.repeat(100_000), `x${'\u0301'.repeat(100_000)}`])
    expect((await ann.patch('/me', { displayName })).body).toMatchObject({
      params: { field: 'displayName' },
    });
});

it('refuses a flood of requests, naming the limit', async () => {
  const answers = await Promise.all(Array.from({ length: 200 }, () => ann.post('/tryons', {})));
  const refused = answers.filter(({ status }) => status === 429);
  expect([refused.length, refused[0].body.params.max]).toEqual([80, 120]);
});

it('refuses pictures past the member’s storage, naming the limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  await upload(
    await sharp({ create: { width: 1000, height: 1000, channels: 3, noise } })
      .png()
      .toBuffer(),
  );
  const { body } = await upload(await blank(600, 800).jpeg().toBuffer());
  expect(body).toMatchObject({ code: 'storage_full', params: { max: 1 } });
});

it.runIf(process.platform === 'linux')('did all that within its memory', async () => {
  expect((await ann.get('/health')).status).toBe(200);
  expect((await peakMegabytes()) - peakAtStart).toBeLessThan(GROWTH_CAP_MEGABYTES);
});
