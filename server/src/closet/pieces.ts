import { and, asc, eq, inArray } from 'drizzle-orm';
import type { OutfitPiece } from '#contract';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { items, outfitItems } from './tables.ts';

const pieceColumns = {
  itemId: items.id,
  imageUrl: items.imageUrl,
  category: items.category,
  type: items.type,
  color: items.color,
  brand: items.brand,
};

/** Those of the ids that are the member's own items. */
export async function piecesById(
  ctx: Context,
  ownerId: string,
  itemIds: string[],
): Promise<Map<string, OutfitPiece>> {
  const pieces = await ctx.db
    .select(pieceColumns)
    .from(items)
    .where(and(eq(items.ownerId, ownerId), inArray(items.id, itemIds)));
  return new Map(pieces.map((piece) => [piece.itemId, piece]));
}

/** The pieces, in order, of those of the ids that are the member's own outfits. */
export async function piecesByOutfit(
  ctx: Context,
  ownerId: string,
  outfitIds: string[],
): Promise<Map<string, OutfitPiece[]>> {
  const rows = await ctx.db
    .select({ outfitId: outfitItems.outfitId, piece: pieceColumns })
    .from(outfitItems)
    .innerJoin(items, eq(items.id, outfitItems.itemId))
    .where(and(eq(items.ownerId, ownerId), inArray(outfitItems.outfitId, outfitIds)))
    .orderBy(asc(outfitItems.position));
  const pieces = new Map<string, OutfitPiece[]>();
  for (const { outfitId, piece } of rows) pieces.set(outfitId, [...(pieces.get(outfitId) ?? []), piece]);
  return pieces;
}

/** The member's own item alone, or their outfit's pieces. */
export async function piecesToWear(
  ctx: Context,
  ownerId: string,
  source: 'item' | 'outfit',
  id: string,
): Promise<OutfitPiece[]> {
  if (source === 'outfit') {
    const [pieces] = (await piecesByOutfit(ctx, ownerId, [id])).values();
    return found(pieces);
  }
  const [piece] = (await piecesById(ctx, ownerId, [id])).values();
  return [found(piece)];
}
