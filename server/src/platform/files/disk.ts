import { readdir, readFile, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { makeFolder, syncFolder, writeWhole } from './durable.ts';
import type { FileStore } from './types.ts';

// Pictures stop short of filling the disk, so that the database beside them can still record deletions.
const SPARE_BYTES = 100 * 1024 * 1024;

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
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
      await makeFolder(root);
      const { bavail, bsize } = await statfs(root);
      if (bavail * bsize < SPARE_BYTES) throw new Error(`The disk that holds ${root} is nearly full`);
      await writeWhole(join(root, key), bytes);
    },
    read: (key) => readFile(join(root, key)).catch(unlessMissing),
    async removeFolder(folder) {
      const path = join(root, folder);
      // A rendition may be written into it meanwhile, which takes another pass.
      await rm(path, { recursive: true, force: true, maxRetries: 3 });
      // Otherwise a power cut could bring back a deleted photo, with no row to find it by.
      await syncFolder(dirname(path)).catch(unlessMissing);
    },
    list,
  };
}
