import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { HOUR } from './clock.ts';
import { queryRows } from './database/queryRows.ts';
import type { Database, Db } from './database/types.ts';
import { defineChannel, publish, type Events } from './events.ts';

const DRAIN_MILLISECONDS = 20_000;

const jobAdded = defineChannel('job');

/** Jobs run at most once. `data` is never set: it only carries the type. */
export type Queue<Data extends object> = { name: string; timeLimitSeconds: number; data?: Data };

export type Jobs = {
  /** Commits with `db`'s transaction. A higher priority goes first. */
  send<Data extends object>(db: Db, queue: Queue<Data>, data: Data, priority: number): Promise<void>;
  /** Takes one job at a time. */
  work<Data extends object>(queue: Queue<Data>, handle: (data: Data) => Promise<void>): Promise<void>;
  /** Lets the jobs in hand finish. */
  close(): Promise<void>;
};

/** Runs pg-boss's `$1` statements through drizzle, so that they join its transaction. */
const asBossDb = (db: Db): PgBoss.Db => ({
  async executeSql(text, values) {
    const parts = text
      .split(/\$(\d+)/)
      .map((part, index) => (index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)));
    return { rows: await queryRows(db, sql.join(parts)) };
  },
});

export async function openJobs(
  database: Database,
  queues: Queue<object>[],
  events: Events,
  log: Logger,
): Promise<Jobs> {
  const boss = new PgBoss({
    db: database,
    schedule: false,
    archiveCompletedAfterSeconds: HOUR,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  // Processes that make the same queue at once deadlock.
  await database.alone(async () => {
    await boss.start();
    for (const { name } of queues) await boss.createQueue(name);
  });

  return {
    async send(db, { name, timeLimitSeconds }, data, priority) {
      const options = { priority, retryLimit: 0, expireInSeconds: timeLimitSeconds };
      await boss.send(name, data, { ...options, db: asBossDb(db) });
      await publish({ db }, jobAdded, name, null);
    },

    async work<Data extends object>({ name }: Queue<Data>, handle: (data: Data) => Promise<void>) {
      const workerId = await boss.work<Data>(name, async ([job]) => {
        await handle(job.data).catch((err: unknown) => log.error({ err }, `A ${name} job failed`));
        // Otherwise pg-boss sleeps out its polling interval while other jobs wait.
        boss.notifyWorker(workerId);
      });
      events.subscribe(jobAdded, name, () => boss.notifyWorker(workerId));
    },

    close: () => boss.stop({ timeout: DRAIN_MILLISECONDS }),
  };
}
