import fs from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { folderOf } from '../../src/media/files.ts';
import { startServer } from '../support/index.ts';
import { temporaryFolder } from '../support/storage.ts';

// Every real sync is noted with what the file held then, which is all that a power cut is sure to leave.
const { synced, noteSync } = vi.hoisted(() => {
  const synced = new Map();
  return { synced, noteSync: ({ ino, mtimeMs, size }) => synced.set(ino, `${mtimeMs} ${size}`) };
});

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: (file) => (real.fsyncSync(file), noteSync(real.fstatSync(file))) };
});

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return {
    ...real,
    async open(...args) {
      const handle = await real.open(...args);
      const sync = handle.sync.bind(handle);
      return Object.assign(handle, { sync: async () => (await sync(), noteSync(await handle.stat())) });
    },
    async writeFile(path, content, options) {
      await real.writeFile(path, content, options);
      if (options?.flush) noteSync(await real.stat(path));
    },
  };
});

function isSynced(path) {
  const { ino, mtimeMs, size } = fs.statSync(path);
  return synced.get(ino) === `${mtimeMs} ${size}`;
}

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
}

let DATA_DIR, server;

beforeAll(async () => {
  DATA_DIR = await temporaryFolder();
  // What a first start that was cut off leaves behind.
  await mkdir(join(DATA_DIR, 'database.draft'));
  await writeFile(join(DATA_DIR, 'database.draft/PG_VERSION'), '');
  const remove = () => rm(DATA_DIR, { recursive: true });
  server = await startServer({}, { environment: { DATA_DIR }, remove });
});

afterAll(() => server.stop());

it('has synced the log when it acknowledges a write', async () => {
  const ann = await server.signUp();
  await ann.patch('/me', { displayName: 'Acknowledged' });
  const log = await filesIn(join(DATA_DIR, 'database/pg_wal'));
  expect(log.some((path) => fs.readFileSync(path).includes('Acknowledged'))).toBe(true);
  expect(log.filter((path) => !isSynced(path))).toEqual([]);
});

it('has synced every table of a new database by its first checkpoint', async () => {
  await server.runPeriodic('checkpoint');
  const tables = (await filesIn(join(DATA_DIR, 'database/base'))).filter((path) => /\d$/.test(path));
  expect(tables.length).toBeGreaterThan(500);
  expect(tables.filter((path) => !isSynced(path))).toEqual([]);
});

it('has synced a picture, and the folders that lead to it, when it acknowledges an upload', async () => {
  const url = await (await server.signUp()).upload();
  for (let path = join(DATA_DIR, 'files', folderOf(url), 'original'); path !== DATA_DIR; path = dirname(path))
    expect(isSynced(path), path).toBe(true);
});
