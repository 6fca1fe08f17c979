import { and, eq, lte } from 'drizzle-orm';
import { TRY_ON_TIME_LIMIT_SECONDS, type ErrorCode, type TryOn, type TryOnStage } from '#contract';
import { refund } from '../credits/charges.ts';
import { addSeconds } from '../platform/clock.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { defineChannel, publish } from '../platform/events.ts';
import { isUnfinished, tryOns } from './tables.ts';
import { getTryOn } from './tryOns.ts';

/** The topic is the try-on's id. */
const progressed = defineChannel('try-on');

/** The limit runs from the request, so time in the queue counts. */
export const millisecondsLeft = ({ clock }: Context, createdAt: Date | string): number =>
  addSeconds(new Date(createdAt), TRY_ON_TIME_LIMIT_SECONDS).getTime() - clock.now().getTime();

/** Changes a job unless it has ended, which is what makes it end once. Returns the row if it did. */
export async function advance(ctx: Context, id: string, change: Partial<typeof tryOns.$inferInsert>) {
  const changed = await ctx.db
    .update(tryOns)
    .set(change)
    .where(and(eq(tryOns.id, id), isUnfinished))
    .returning();
  if (changed.length) await publish(ctx, progressed, id, null);
  return changed.at(0);
}

export const failTryOn = (ctx: Context, id: string, error: ErrorCode): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    if (await advance(ctx, id, { status: 'failed', stage: null, error })) await refund(ctx, id);
  });

/** Also ends the jobs of workers that crashed. */
export async function failOverdue(ctx: Context): Promise<void> {
  const cutOff = addSeconds(ctx.clock.now(), -TRY_ON_TIME_LIMIT_SECONDS);
  const overdue = await ctx.db
    .select({ id: tryOns.id })
    .from(tryOns)
    .where(and(isUnfinished, lte(tryOns.createdAt, cutOff)));
  for (const { id } of overdue) await failTryOn(ctx, id, 'timed_out');
}

const hasEnded = ({ status }: TryOn) => status === 'done' || status === 'failed';

async function currentTryOn(ctx: Context, ownerId: string, id: string): Promise<TryOn> {
  const tryOn = await getTryOn(ctx, ownerId, id);
  if (hasEnded(tryOn) || millisecondsLeft(ctx, tryOn.createdAt) > 0) return tryOn;
  await failTryOn(ctx, id, 'timed_out');
  return getTryOn(ctx, ownerId, id);
}

type Poll = { wait: number; stage?: TryOnStage };

/** Answers as soon as the job is no longer at `stage` (queued, if left out), or when the wait is over. */
export async function pollTryOn(
  ctx: Context,
  ownerId: string,
  id: string,
  { wait, stage }: Poll,
  closing: AbortSignal,
): Promise<TryOn> {
  let wake = () => {};
  const woken = new Promise<void>((resolve) => (wake = resolve));
  // Listening starts before the first look, so that no change can fall between the two.
  const unsubscribe = ctx.events.subscribe(progressed, id, wake);
  const timer = setTimeout(wake, wait * 1000);
  closing.addEventListener('abort', wake);
  try {
    const tryOn = await currentTryOn(ctx, ownerId, id);
    if (!wait || closing.aborted || hasEnded(tryOn) || tryOn.stage !== (stage ?? null)) return tryOn;
    await woken;
    return await currentTryOn(ctx, ownerId, id);
  } finally {
    unsubscribe();
    clearTimeout(timer);
    closing.removeEventListener('abort', wake);
  }
}
