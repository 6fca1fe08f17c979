import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { toAppError } from '../platform/toAppError.ts';
import { draw, keep, prepare } from './drawing.ts';
import { advance, failTryOn, millisecondsLeft } from './progress.ts';
import { tryOnQueue } from './request.ts';
import { isUnfinished, tryOns } from './tables.ts';
import { getTryOn } from './tryOns.ts';

type Row = typeof tryOns.$inferSelect;

/** Stops a job that is out of time, or that was ended or deleted meanwhile: a late result loses to the refund. */
async function moveOn(ctx: Context, { id, createdAt }: Row, change: Partial<Row>): Promise<void> {
  if (millisecondsLeft(ctx, createdAt) <= 0) throw new AppError('timed_out');
  found(await advance(ctx, id, change));
}

async function work(ctx: Context, job: Row): Promise<void> {
  const tryOn = await getTryOn(ctx, job.ownerId, job.id);
  const ingredients = await prepare(ctx, tryOn);
  await moveOn(ctx, job, { stage: 'fitting' });
  const drawing = await draw(ctx, ingredients, tryOn.fit);
  await moveOn(ctx, job, { stage: 'finishing' });
  await keep(ctx, tryOn, drawing, (ctx, resultUrl) =>
    moveOn(ctx, job, { status: 'done', stage: null, resultUrl }),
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
