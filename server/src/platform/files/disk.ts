import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './types.ts';

// Pictures stop short of filling the disk, so that the database beside them can still record deletions.
const SPARE_BYTES = 100 * 1024 * 1024;

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}

export function openDiskStore(root: string): FileStore {
  async function* list(folder: string): AsyncIterable<string> {
    const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(unlessMissing);
    for (const entry of entries ?? []) {
      const key = `${folder}/${entry.name}`;
      yield* entry.isDirectory() ? list(key) : [key];
    }
  }

  return {
    async write(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const { bavail, bsize } = await statfs(root);
      if (bavail * bsize < SPARE_BYTES) throw new Error(`The disk that holds ${root} is nearly full`);
      await writeWhole(path, bytes);
    },
    read: (key) => readFile(join(root, key)).catch(unlessMissing),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    list,
  };
}
