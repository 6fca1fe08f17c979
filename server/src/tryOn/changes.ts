import type { Fit, TryOn } from '#contract';
import { inMembersTurn } from '../garments/prepared.ts';
import { discardPictures } from '../media/sweep.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { draw, keep, prepare } from './drawing.ts';
import { failTryOn } from './progress.ts';
import { tryOns } from './tables.ts';
import { finishedTryOn, getTryOn, isOwn } from './tryOns.ts';

/** Draws the same pieces again at no cost. Posts and rooms keep the picture that they were given. */
export async function adjustFit(ctx: Context, ownerId: string, id: string, fit: Fit): Promise<TryOn> {
  const ingredients = await prepare(ctx, await finishedTryOn(ctx, ownerId, id));
  // In turn, so that of several quick adjustments the last one stays.
  return inMembersTurn(ownerId, async () => {
    const tryOn = await finishedTryOn(ctx, ownerId, id);
    await keep(ctx, tryOn, await draw(ctx, ingredients, fit), async ({ db }, resultUrl) => {
      const [changed] = await db.update(tryOns).set({ fit, resultUrl }).where(isOwn(ownerId, id)).returning();
      found(changed);
    });
    await discardPictures(ctx, [tryOn.resultUrl]);
    return getTryOn(ctx, ownerId, id);
  });
}

/** Deleting one that has not finished cancels it, with a refund. */
export async function deleteTryOn(ctx: Context, ownerId: string, id: string): Promise<void> {
  await getTryOn(ctx, ownerId, id);
  const [deleted] = await inTransaction(ctx, async (ctx) => {
    await failTryOn(ctx, id, 'not_found');
    for (const feature of ctx.features) await feature.onDeleteContent?.(ctx, [id]);
    return ctx.db.delete(tryOns).where(isOwn(ownerId, id)).returning();
  });
  // The garment's photo is left to the sweep: it may still be picked in the app for another try.
  await discardPictures(ctx, [found(deleted).resultUrl]);
}
