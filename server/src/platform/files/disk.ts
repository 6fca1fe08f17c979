import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { FileStore } from './types.ts';

export function openDiskStore(root: string): FileStore {
  async function* list(folder: string): AsyncIterable<string> {
    if (!existsSync(join(root, folder))) return;
    for (const entry of await readdir(join(root, folder), { withFileTypes: true })) {
      const key = `${folder}/${entry.name}`;
      yield* entry.isDirectory() ? list(key) : [key];
    }
  }

  return {
    async write(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFileAtomic(path, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    },
    read: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    list,
  };
}
