import { and, eq, lte } from 'drizzle-orm';
import { TRY_ON_TIME_LIMIT_SECONDS, type ErrorCode, type TryOn, type TryOnStage } from '#contract';
import { refund } from '../credits/charges.ts';
import { addSeconds } from '../platform/clock.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson, defineChannel, publication } from '../platform/events.ts';
import { isUnfinished, tryOns, type TryOnRow } from './tables.ts';
import { ownRow, toTryOn } from './tryOns.ts';

/** The topic is the try-on's id. */
const progressed = defineChannel('try-on');

/** The limit runs from the request, so time in the queue counts. */
export const millisecondsLeft = ({ clock }: Context, createdAt: Date): number =>
  addSeconds(createdAt, TRY_ON_TIME_LIMIT_SECONDS).getTime() - clock.now().getTime();

/** Changes a job unless it has ended, which is what makes it end once. Returns the row if it did. */
export async function advance(ctx: Context, id: string, change: Partial<typeof tryOns.$inferInsert>) {
  const changed = await ctx.db
    .update(tryOns)
    .set(change)
    .where(and(eq(tryOns.id, id), isUnfinished))
    .returning({ row: tryOns, announced: publication(progressed, id, asJson(null)) });
  return changed.at(0)?.row;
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

const hasEnded = ({ status }: TryOnRow) => status === 'done' || status === 'failed';

async function currentRow(ctx: Context, ownerId: string, id: string): Promise<TryOnRow> {
  const row = await ownRow(ctx, ownerId, id);
  if (hasEnded(row) || millisecondsLeft(ctx, row.createdAt) > 0) return row;
  await failTryOn(ctx, id, 'timed_out');
  return ownRow(ctx, ownerId, id);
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
    const row = await currentRow(ctx, ownerId, id);
    if (!wait || closing.aborted || hasEnded(row) || row.stage !== (stage ?? null))
      return await toTryOn(ctx, row);
    await woken;
    return await toTryOn(ctx, await currentRow(ctx, ownerId, id));
  } finally {
    unsubscribe();
    clearTimeout(timer);
    closing.removeEventListener('abort', wake);
  }
}
