import { and, eq, inArray } from 'drizzle-orm';
import type { Page, PageQuery, TryOn } from '#contract';
import { itemIdsByImage } from '../closet/itemsByImage.ts';
import { describePictures } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { tryOnPieces, tryOns, type TryOnRow } from './tables.ts';

export const storedPieces = ({ db }: Context, tryOnIds: string[]) =>
  db.select().from(tryOnPieces).where(inArray(tryOnPieces.tryOnId, tryOnIds)).orderBy(tryOnPieces.position);

async function piecesIn(ctx: Context, rows: TryOnRow[]) {
  const pieces = await storedPieces(
    ctx,
    rows.map(({ id }) => id),
  );
  // A piece from a new photo may have been added to the closet since.
  const added = await itemIdsByImage(
    ctx,
    pieces.filter(({ itemId }) => !itemId).map(({ imageUrl }) => imageUrl),
  );
  return pieces.map((piece) => ({ ...piece, itemId: piece.itemId ?? added.get(piece.imageUrl) ?? null }));
}

async function toTryOns(ctx: Context, rows: TryOnRow[]): Promise<TryOn[]> {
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

export async function ownRow({ db }: Context, ownerId: string, id: string): Promise<TryOnRow> {
  const [row] = await db.select().from(tryOns).where(isOwn(ownerId, id));
  return found(row);
}

export const toTryOn = async (ctx: Context, row: TryOnRow): Promise<TryOn> => (await toTryOns(ctx, [row]))[0];

export const getTryOn = async (ctx: Context, ownerId: string, id: string): Promise<TryOn> =>
  toTryOn(ctx, await ownRow(ctx, ownerId, id));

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
