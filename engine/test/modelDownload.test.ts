import { createHash, randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ensureFile } from '../src/models/download.ts';

const content = randomBytes(300_000);
const sendWhole = (response) => response.end(content);

let server, folder, file, target, respond, requests;

beforeEach(async () => {
  respond = sendWhole;
  requests = 0;
  server = createServer((_, response) => {
    requests++;
    respond(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  folder = await mkdtemp(path.join(tmpdir(), 'models-'));
  target = path.join(folder, 'model.bin');
  file = {
    name: 'model.bin',
    url: `http://127.0.0.1:${server.address().port}/model.bin`,
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
  };
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(folder, { recursive: true });
});

const isIntact = async () => content.equals(await readFile(target));

test('downloads once, and reports its progress up to the whole', async () => {
  const progress = [];
  await ensureFile(file, folder, (received, total) => progress.push(received / total));
  await ensureFile(file, folder);
  expect(await isIntact()).toBe(true);
  expect(requests).toBe(1);
  expect(progress.at(-1)).toBe(1);
});

test('callers that start together share one download', async () => {
  await Promise.all([1, 2, 3].map(() => ensureFile(file, folder)));
  expect(await isIntact()).toBe(true);
  expect(requests).toBe(1);
});

test.each([
  ['an error page', (response) => response.writeHead(503).end(), /answered 503/],
  ['other bytes', (response) => response.end(randomBytes(content.length)), /arrived damaged/],
  ['too many bytes', (response) => response.end(Buffer.concat([content, content])), /larger than expected/],
  [
    'a cut connection',
    (response) => response.write(content.subarray(0, 1000), () => response.destroy()),
    /Could not download/,
  ],
])('after %s it says what to do, leaves nothing, and the next run succeeds', async (_, fault, reason) => {
  respond = fault;
  const error = await ensureFile(file, folder).catch((failure) => failure);
  expect(error.message).toMatch(reason);
  expect(error.message).toContain(`fetch ${file.url} yourself and save it as ${target}`);
  expect(await readdir(folder)).toEqual([]);
  respond = sendWhole;
  await ensureFile(file, folder);
  expect(await isIntact()).toBe(true);
});

test('takes over from a process that was killed while downloading', async () => {
  await writeFile(`${target}.partial`, content.subarray(0, 500));
  await mkdir(`${target}.lock`);
  await utimes(`${target}.lock`, 0, 0);
  await ensureFile(file, folder);
  expect(await isIntact()).toBe(true);
});

test('accepts a copy that was put there by hand', async () => {
  await writeFile(target, content);
  await ensureFile(file, folder);
  expect(requests).toBe(0);
});

test('replaces a file that was damaged after its check', async () => {
  await ensureFile(file, folder);
  await writeFile(target, randomBytes(content.length));
  await ensureFile(file, folder);
  expect(await isIntact()).toBe(true);
});

test('does not hash a checked file again while its size and date stay the same', async () => {
  const writeDated = (bytes) => writeFile(target, bytes).then(() => utimes(target, 1000, 1000));
  await writeDated(content);
  await ensureFile(file, folder);
  await writeDated(randomBytes(content.length));
  await ensureFile(file, folder);
  expect(requests).toBe(0);
});
