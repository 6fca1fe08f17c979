import { type Context, underLock } from '../platform/context.ts';

/** One member's changes take turns, so that racing ones neither pass the limit nor leave an empty outfit. */
export const changeCloset = <Result>(
  ctx: Context,
  ownerId: string,
  change: (ctx: Context) => Promise<Result>,
) => underLock(ctx, `closet ${ownerId}`, change);

/** Tells other features, inside the transaction, that these items and outfits are gone. */
export async function announceDeleted(ctx: Context, ids: string[]): Promise<void> {
  for (const feature of ctx.features) await feature.onDeleteContent?.(ctx, ids);
}
