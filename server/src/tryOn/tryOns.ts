import { and, eq, inArray } from 'drizzle-orm';
import type { Page, PageQuery, TryOn } from '#contract';
import { itemIdsByImage } from '../closet/itemsByImage.ts';
import { describePictures } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { tryOnPieces, tryOns } from './tables.ts';

type Row = typeof tryOns.$inferSelect;

async function piecesIn(ctx: Context, rows: Row[]) {
  const pieces = await ctx.db
    .select()
    .from(tryOnPieces)
    .where(
      inArray(
        tryOnPieces.tryOnId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(tryOnPieces.position);
  // A piece from a new photo may have been added to the closet since.
  const added = await itemIdsByImage(
    ctx,
    pieces.filter(({ itemId }) => !itemId).map(({ imageUrl }) => imageUrl),
  );
  return pieces.map((piece) => ({ ...piece, itemId: piece.itemId ?? added.get(piece.imageUrl) ?? null }));
}

async function toTryOns(ctx: Context, rows: Row[]): Promise<TryOn[]> {
  if (!rows.length) return [];
  const results = await describePictures(
    ctx,
    rows.flatMap(({ resultUrl }) => resultUrl ?? []),
  );
  const pieces = await piecesIn(ctx, rows);

  return rows.map((row) => {
    const result = row.resultUrl ? results.get(row.resultUrl) : undefined;
    return {
      ...row,
      thumbhash: result?.thumbhash ?? null,
      aspect: result ? result.width / result.height : null,
      pieces: pieces.filter(({ tryOnId }) => tryOnId === row.id),
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export const isOwn = (ownerId: string, id: string) => and(eq(tryOns.id, id), eq(tryOns.ownerId, ownerId));

export async function getTryOn(ctx: Context, ownerId: string, id: string): Promise<TryOn> {
  const [tryOn] = await toTryOns(ctx, await ctx.db.select().from(tryOns).where(isOwn(ownerId, id)));
  return found(tryOn);
}

export async function finishedTryOn(
  ctx: Context,
  ownerId: string,
  id: string,
): Promise<TryOn & { resultUrl: string }> {
  const { resultUrl, ...tryOn } = await getTryOn(ctx, ownerId, id);
  if (!resultUrl) throw new AppError('try_on_not_done');
  return { ...tryOn, resultUrl };
}

export async function listTryOns(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<TryOn>> {
  const page = keyset(tryOns.id, query);
  const rows = await ctx.db
    .select()
    .from(tryOns)
    .where(and(eq(tryOns.ownerId, ownerId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.of(rows);
  return { items: await toTryOns(ctx, items), nextCursor };
}

export const forgetItems = ({ db }: Context, itemIds: string[]) =>
  db.update(tryOnPieces).set({ itemId: null }).where(inArray(tryOnPieces.itemId, itemIds));
