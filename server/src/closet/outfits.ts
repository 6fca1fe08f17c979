import { and, eq, notExists } from 'drizzle-orm';
import type { z } from 'zod';
import type { newOutfitSchema, Outfit, OutfitPiece, Page, PageQuery } from '#contract';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { announceDeleted, changeCloset } from './changes.ts';
import { piecesById, piecesByOutfit, piecesToWear } from './pieces.ts';
import { outfitItems, outfits } from './tables.ts';

const toOutfit = (row: typeof outfits.$inferSelect, pieces: OutfitPiece[]): Outfit => ({
  ...row,
  itemIds: pieces.map(({ itemId }) => itemId),
  pieces,
  createdAt: row.createdAt.toISOString(),
});

const ownOutfit = (ownerId: string, id: string) => and(eq(outfits.ownerId, ownerId), eq(outfits.id, id));

export async function getOutfit(ctx: Context, ownerId: string, id: string): Promise<Outfit> {
  const [row] = await ctx.db.select().from(outfits).where(ownOutfit(ownerId, id));
  return toOutfit(found(row), await piecesToWear(ctx, ownerId, 'outfit', id));
}

export async function listOutfits(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<Outfit>> {
  const page = keyset(outfits.id, query);
  const rows = await ctx.db
    .select()
    .from(outfits)
    .where(and(eq(outfits.ownerId, ownerId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  const ids = rows.map(({ id }) => id);
  const pieces = await piecesByOutfit(ctx, ownerId, ids);
  return page.of(rows.map((row) => toOutfit(row, pieces.get(row.id) ?? [])));
}

export const createOutfit = (
  ctx: Context,
  ownerId: string,
  { itemIds, ...fields }: z.output<typeof newOutfitSchema>,
): Promise<Outfit> =>
  changeCloset(ctx, ownerId, async (ctx) => {
    const owned = await piecesById(ctx, ownerId, itemIds);
    const pieces = [...new Set(itemIds)].map((itemId) => found(owned.get(itemId)));
    const [row] = await ctx.db
      .insert(outfits)
      .values({ ...fields, ownerId })
      .returning();
    await ctx.db
      .insert(outfitItems)
      .values(pieces.map(({ itemId }, position) => ({ outfitId: row.id, itemId, position })));
    return toOutfit(row, pieces);
  });

export const deleteOutfit = (ctx: Context, ownerId: string, id: string): Promise<void> =>
  changeCloset(ctx, ownerId, async (ctx) => {
    const [row] = await ctx.db.delete(outfits).where(ownOutfit(ownerId, id)).returning();
    await announceDeleted(ctx, [found(row).id]);
  });

/** Returns their ids. */
export async function deleteEmptyOutfits(ctx: Context, ownerId: string): Promise<string[]> {
  const itsItems = ctx.db.select().from(outfitItems).where(eq(outfitItems.outfitId, outfits.id));
  const rows = await ctx.db
    .delete(outfits)
    .where(and(eq(outfits.ownerId, ownerId), notExists(itsItems)))
    .returning({ id: outfits.id });
  return rows.map(({ id }) => id);
}
