import { join } from 'node:path';
import type { Config } from '../config.ts';
import { AppError } from '../errors.ts';
import { openDiskStore } from './disk.ts';
import type { FileStore } from './types.ts';

function unavailable(cause: unknown): never {
  throw new AppError('storage_unavailable', undefined, { cause });
}

export async function openFileStore(config: Config): Promise<FileStore> {
  const store = config.S3_BUCKET
    ? (await import('./s3.ts')).openS3Store(config, config.S3_BUCKET)
    : openDiskStore(join(config.DATA_DIR, 'files'));
  return {
    ...store,
    write: (key, bytes) => store.write(key, bytes).catch(unavailable),
    read: (key) => store.read(key).catch(unavailable),
  };
}
