import type { FileStore } from './types.ts';

/** Returns how many files it copied. One that is removed meanwhile is passed over. */
export async function copyFiles(from: FileStore, to: FileStore, folder: string): Promise<number> {
  let count = 0;
  for await (const key of from.list(folder)) {
    const bytes = await from.read(key);
    if (!bytes) continue;
    await to.write(key, bytes);
    count += 1;
  }
  return count;
}
