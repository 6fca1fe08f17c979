import { Readable } from 'node:stream';
import type { FileStore } from './types.ts';

// Each copy mostly waits, for the network or for the disk to sync.
const COPIES_AT_ONCE = 16;

/** Returns how many files it copied. One that is removed meanwhile is passed over. */
export function copyFiles(from: FileStore, to: FileStore, folder: string): Promise<number> {
  async function copy(key: string): Promise<number> {
    const bytes = await from.read(key);
    if (!bytes) return 0;
    await to.write(key, bytes);
    return 1;
  }
  return Readable.from(from.list(folder))
    .map(copy, { concurrency: COPIES_AT_ONCE })
    .reduce((count: number, copied: number) => count + copied, 0);
}
