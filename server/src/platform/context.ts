import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Db } from './database/types.ts';
import type { EngineProcess } from './engine/engineProcess.ts';
import type { Events } from './events.ts';
import type { FileStore } from './files/types.ts';
import type { FeatureOf } from './hooks.ts';
import type { Jobs } from './jobs.ts';

/** Everything that a rule may depend on. */
export type Context = {
  config: Config;
  db: Db;
  clock: Clock;
  files: FileStore;
  events: Events;
  jobs: Jobs;
  engine: EngineProcess;
  log: Logger;
  features: FeatureOf<Context>[];
};

/**
 * Gives `work` a context whose queries, events and jobs commit together. Shadow the outer `ctx`: the embedded
 * database has one connection, so a query outside the transaction would wait for it forever.
 */
export const inTransaction = <Result>(ctx: Context, work: (ctx: Context) => Promise<Result>) =>
  ctx.db.transaction((db) => work({ ...ctx, db }));

/** Transactions that name the same lock take turns, on all servers. */
export const underLock = <Result>(ctx: Context, name: string, work: (ctx: Context) => Promise<Result>) =>
  inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
    return work(ctx);
  });
