import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../operatorError.ts';

// A killed process leaves its lock behind, so the wait outlasts the time that a lock takes to go stale.
const LOCK = { stale: 10_000, update: 1000, retries: { retries: 24, factor: 1, minTimeout: 500 } };

/** Two processes on one embedded database corrupt it without an error. Returns the way to unlock. */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  try {
    return await lockfile.lock(dataDir, { ...LOCK, lockfilePath: join(dataDir, 'lock') });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new OperatorError(
      `Another process is using ${dataDir}. Stop it, choose another DATA_DIR, or set DATABASE_URL to run several.`,
    );
  }
}
