import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { makeFolder } from '../files/durable.ts';
import { OperatorError } from '../operatorError.ts';

// The holder touches its lock every second. A long query can delay that, so only a much older lock is taken over.
const LOCK = { update: 1000, stale: 10_000 };
const RETRY_MILLISECONDS = 250;

function unlessLocked(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ELOCKED') throw error;
}

/**
 * Two processes on one embedded database corrupt it without an error. A lock left by a crash is waited out; one
 * that is being touched is refused at once. Returns the way to unlock.
 */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  await makeFolder(dataDir);
  const lockfilePath = join(dataDir, 'lock');
  const touchedAt = () =>
    stat(lockfilePath).then(
      ({ mtimeMs }) => mtimeMs,
      () => undefined,
    );

  const firstSeen = await touchedAt();
  for (let waited = 0; waited < 2 * LOCK.stale; waited += RETRY_MILLISECONDS) {
    const unlock = await lockfile.lock(dataDir, { ...LOCK, lockfilePath }).catch(unlessLocked);
    if (unlock) return unlock;
    if ((await touchedAt()) !== firstSeen) break;
    await sleep(RETRY_MILLISECONDS);
  }
  throw new OperatorError(
    `Another process is using ${dataDir}. Stop it, choose another DATA_DIR, or set DATABASE_URL to run several.`,
  );
}
