import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';

const SYNCS_AT_ONCE = 16;

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** A new or renamed entry survives a power cut only once its folder is synced. Windows cannot, and need not. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r');
}

/** Makes a private folder and those above it. Returns the folders that gained an entry. */
async function makeUnsynced(path: string): Promise<string[]> {
  const topmost = await mkdir(path, { recursive: true, mode: 0o700 });
  const changed: string[] = [];
  for (let made = path; topmost && made.length >= topmost.length; made = dirname(made))
    changed.push(dirname(made));
  return changed;
}

/** Makes a private folder and those above it, so that they survive a power cut. */
export async function makeFolder(path: string): Promise<void> {
  await Promise.all((await makeUnsynced(path)).map(syncFolder));
}

/** After a crash or a power cut the file is whole or absent, and once this resolves it is whole. */
export async function writeWhole(path: string, content: Parameters<typeof writeFile>[1]): Promise<void> {
  const changed = await makeUnsynced(dirname(path));
  const draft = `${path}.${randomUUID()}`;
  try {
    // Syncs that wait together can share one write to the disk.
    await Promise.all([writeFile(draft, content, { flush: true }), ...changed.map(syncFolder)]);
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncFolder(dirname(path));
}

/** Syncs a folder and everything in it. */
export async function syncTree(root: string): Promise<void> {
  const limit = pLimit(SYNCS_AT_ONCE);
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  await Promise.all(
    entries.map((entry) => {
      const path = join(entry.parentPath, entry.name);
      return limit(() => (entry.isDirectory() ? syncFolder(path) : sync(path, 'r+')));
    }),
  );
  await syncFolder(root);
}
