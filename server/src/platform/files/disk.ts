import { mkdir, readdir, readFile, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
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
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const { bavail, bsize } = await statfs(root);
      if (bavail * bsize < SPARE_BYTES) throw new Error(`The disk that holds ${root} is nearly full`);
      await writeFileAtomic(path, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    },
    read: (key) => readFile(join(root, key)).catch(unlessMissing),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    list,
  };
}
