import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import lockfile from 'proper-lockfile';

export type ModelFile = { name: string; url: string; bytes: number; sha256: string };
export type OnProgress = (receivedBytes: number, totalBytes: number) => void;

const STALL_LIMIT_MS = 60_000;
/** A lock that its owner has not refreshed for this long was left by a process that died. */
const STALE_LOCK_MS = 10_000;
const WAIT_FOR_LOCK = { forever: true, minTimeout: 100, maxTimeout: 500 };

export class ModelDownloadError extends Error {
  constructor(file: ModelFile, target: string, cause: unknown) {
    super(
      `Could not download the try-on model: ${describe(cause)}.\n` +
        `Check the connection and the free disk space, then run the command again.\n` +
        `Or fetch ${file.url} yourself and save it as ${target}.`,
      { cause },
    );
    this.name = 'ModelDownloadError';
  }
}

/** Puts a checked copy of `file` in `folder`, unless one is there. Any number of processes may call it at once. */
export async function ensureFile(file: ModelFile, folder: string, onProgress?: OnProgress): Promise<void> {
  const target = path.join(folder, file.name);
  if (await isIntact(file, target)) return;
  try {
    await mkdir(folder, { recursive: true });
    await whileLocked(target, async () => {
      if (!(await isIntact(file, target))) await download(file, target, onProgress);
    });
  } catch (cause) {
    throw new ModelDownloadError(file, target, cause);
  }
}

async function whileLocked(target: string, work: () => Promise<void>): Promise<void> {
  // Losing the lock, as after a laptop's sleep, must not end the process: the checksum still guards the result.
  const options = { realpath: false, stale: STALE_LOCK_MS, onCompromised: () => undefined };
  // Only a lock that someone else holds is worth waiting for; an unwritable folder would be retried for ever.
  const release = await lockfile.lock(target, options).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ELOCKED') throw error;
    return lockfile.lock(target, { ...options, retries: WAIT_FOR_LOCK });
  });
  try {
    await work();
  } finally {
    await release().catch(() => undefined);
  }
}

async function download(file: ModelFile, target: string, onProgress?: OnProgress): Promise<void> {
  const partial = `${target}.partial`;
  const connection = new AbortController();
  const stall = setTimeout(() => connection.abort(new Error('the server stopped sending')), STALL_LIMIT_MS);
  try {
    const response = await fetch(file.url, { signal: connection.signal });
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    await pipeline(
      response.body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        let received = 0;
        for await (const chunk of chunks) {
          stall.refresh();
          received += chunk.length;
          if (received > file.bytes) throw new Error('the file is larger than expected');
          onProgress?.(received, file.bytes);
          yield chunk;
        }
      },
      createWriteStream(partial),
    );
    if ((await sha256Of(partial)) !== file.sha256) throw new Error('the file arrived damaged');
    await rename(partial, target);
    await recordCheck(file, target);
  } finally {
    clearTimeout(stall);
    await rm(partial, { force: true });
  }
}

/** Hashes the file only when it has changed since it last passed. */
async function isIntact(file: ModelFile, target: string): Promise<boolean> {
  const info = await stat(target).catch(() => null);
  if (info?.size !== file.bytes) return false;
  const recorded = await readFile(receiptPath(target), 'utf8').catch(() => null);
  if (recorded === receipt(file, info.mtimeMs)) return true;
  if ((await sha256Of(target)) !== file.sha256) return false;
  await recordCheck(file, target);
  return true;
}

async function recordCheck(file: ModelFile, target: string): Promise<void> {
  const { mtimeMs } = await stat(target);
  // A read-only folder still works; it is hashed at each start.
  await writeFile(receiptPath(target), receipt(file, mtimeMs)).catch(() => undefined);
}

const receiptPath = (target: string) => `${target}.checked`;
const receipt = (file: ModelFile, modifiedMs: number) => `${file.sha256} ${modifiedMs}\n`;

async function sha256Of(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** `fetch` reports every network fault as "fetch failed" and keeps the reason in `cause`. */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error && error.cause.message ? error.cause.message : error.message;
}
