import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { lte } from 'drizzle-orm';
import { addSeconds } from './clock.ts';
import type { Context } from './context.ts';
import type { Feature } from './feature.ts';
import { periodicRuns } from './tables.ts';

const LONGEST_PAUSE_SECONDS = 60;

type Task = NonNullable<Feature['periodic']>[number];

/** True for one process in each of the task's periods. */
async function claim({ db, clock }: Context, { name, everySeconds }: Task): Promise<boolean> {
  const startedAt = clock.now();
  const claimed = await db
    .insert(periodicRuns)
    .values({ name, startedAt })
    .onConflictDoUpdate({
      target: periodicRuns.name,
      set: { startedAt },
      setWhere: lte(periodicRuns.startedAt, addSeconds(startedAt, -everySeconds)),
    })
    .returning();
  return claimed.length > 0;
}

async function repeat(ctx: Context, task: Task, signal: AbortSignal): Promise<void> {
  const pause = Math.min(task.everySeconds, LONGEST_PAUSE_SECONDS) * 1000;
  while (!signal.aborted) {
    try {
      if (await claim(ctx, task)) await task.run(ctx);
    } catch (err) {
      ctx.log.error({ err }, `The periodic task ${task.name} failed`);
    }
    await sleep(pause, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the tasks and waits for those that are running. */
export function startPeriodicWork(ctx: Context): () => Promise<unknown> {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const tasks = ctx.features.flatMap((feature) => feature.periodic ?? []);
  const loops = tasks.map((task) => repeat(ctx, task, stopping.signal));
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
