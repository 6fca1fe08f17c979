import type { TryOnStage } from '#contract';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { toAppError } from '../platform/toAppError.ts';
import { draw, keep, prepare } from './drawing.ts';
import { advance, failTryOn, millisecondsLeft } from './progress.ts';
import { tryOnQueue } from './request.ts';
import { isUnfinished, tryOns, type TryOnRow } from './tables.ts';
import { storedPieces } from './tryOns.ts';

/** A stage is announced once it has lasted this long. Nobody would see a shorter one, and telling takes time. */
const BLINK_MILLISECONDS = 60;

/** Throws for a job that is out of time, or that was ended or deleted meanwhile: a late result loses to the refund. */
async function finish(ctx: Context, { id, createdAt }: TryOnRow, resultUrl: string): Promise<void> {
  if (millisecondsLeft(ctx, createdAt) <= 0) throw new AppError('timed_out');
  found(await advance(ctx, id, { status: 'done', stage: null, resultUrl }));
}

async function during<Result>(ctx: Context, id: string, stage: TryOnStage, work: Promise<Result>) {
  let announcing: Promise<unknown> | undefined;
  // If this fails, so does the step that ends the job, which reports it.
  const timer = setTimeout(
    () => (announcing = advance(ctx, id, { stage }).catch(() => undefined)),
    BLINK_MILLISECONDS,
  );
  try {
    return await work;
  } finally {
    clearTimeout(timer);
    await announcing;
  }
}

async function work(ctx: Context, job: TryOnRow): Promise<void> {
  const tryOn = { ...job, pieces: await storedPieces(ctx, [job.id]) };
  const ingredients = await prepare(ctx, tryOn);
  const drawing = await during(ctx, job.id, 'fitting', draw(ctx, ingredients, job.fit));
  await during(
    ctx,
    job.id,
    'finishing',
    keep(ctx, tryOn, drawing, (ctx, resultUrl) => finish(ctx, job, resultUrl)),
  );
}

async function runTryOn(ctx: Context, id: string): Promise<void> {
  const job = await advance(ctx, id, { status: 'processing', stage: 'preparing' });
  if (!job) return;
  const deadline = AbortSignal.timeout(Math.max(0, millisecondsLeft(ctx, job.createdAt)));
  try {
    await work({ ...ctx, engine: ctx.engine.until(deadline) }, job);
  } catch (err) {
    const { code, status } = toAppError(err);
    if (status >= 500) ctx.log.error({ err, tryOnId: id }, 'A try-on failed');
    await failTryOn(ctx, id, code);
  }
}

/** The embedded database has one worker, so whatever is unfinished when that starts was cut off by a crash. */
async function resumeOrphans({ db, jobs }: Context): Promise<void> {
  const orphans = await db.select({ id: tryOns.id }).from(tryOns).where(isUnfinished);
  for (const { id } of orphans) await jobs.send(db, tryOnQueue, { id }, 0);
}

export async function workOnTryOns(ctx: Context): Promise<void> {
  if (!ctx.config.DATABASE_URL) await resumeOrphans(ctx);
  await ctx.jobs.work(tryOnQueue, ({ id }) => runTryOn(ctx, id));
}
