import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import {
  CLOSET_MAX_ITEMS,
  searchTerms,
  suggestStyle,
  type Item,
  type ItemQuery,
  type Language,
  type newItemSchema,
  type Page,
  type SearchTerm,
} from '#contract';
import { cutoutTags } from '../garments/cutoutTags.ts';
import { ownPicture } from '../media/pictures.ts';
import { discardPictures } from '../media/sweep.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { announceDeleted, changeCloset } from './changes.ts';
import { itemColumns, type ItemChanges } from './itemFields.ts';
import { deleteEmptyOutfits } from './outfits.ts';
import { items } from './tables.ts';

type Owner = { id: string; language: Language };

const toItem = ({
  brandKey: _brandKey,
  words: _words,
  createdAt,
  ...fields
}: typeof items.$inferSelect): Item => ({
  ...fields,
  createdAt: createdAt.toISOString(),
});

const ownItem = (ownerId: string, id: string) => and(eq(items.ownerId, ownerId), eq(items.id, id));

export async function getItem(ctx: Context, ownerId: string, id: string): Promise<Item> {
  const [row] = await ctx.db.select().from(items).where(ownItem(ownerId, id));
  return toItem(found(row));
}

const matching = ({ word, colors, styles, types }: SearchTerm) =>
  or(
    inArray(items.color, colors),
    inArray(items.style, styles),
    inArray(items.type, types),
    sql`strpos(${items.words}, ${word}) > 0`,
  );

export async function listItems(ctx: Context, owner: Owner, query: ItemQuery): Promise<Page<Item>> {
  const page = keyset(items.id, query);
  const wanted = and(
    eq(items.ownerId, owner.id),
    query.category && eq(items.category, query.category),
    ...searchTerms(query.q ?? '', owner.language).map(matching),
    page.where,
  );
  const rows = await ctx.db.select().from(items).where(wanted).orderBy(page.orderBy).limit(page.limit);
  return page.of(rows.map(toItem));
}

/** Fields that are left out come from the picture's analysis, where there was one. */
export async function createItem(
  ctx: Context,
  owner: Owner,
  fields: z.output<typeof newItemSchema>,
): Promise<Item> {
  const tags = await cutoutTags(ctx, fields.imageUrl);
  const {
    imageUrl,
    originalUrl = imageUrl,
    type = tags?.type,
    pattern = tags?.pattern ?? 'plain',
    style = tags ? suggestStyle(tags) : 'casual',
    aiConfidence = tags?.confidence ?? 0,
  } = fields;
  const columns = itemColumns({ ...fields, type, pattern, style }, owner.language);
  return changeCloset(ctx, owner.id, async (ctx) => {
    for (const url of new Set([imageUrl, originalUrl])) await ownPicture(ctx, owner.id, url);
    if ((await ctx.db.$count(items, eq(items.ownerId, owner.id))) >= CLOSET_MAX_ITEMS) {
      throw new AppError('closet_full', { limit: CLOSET_MAX_ITEMS });
    }
    const [row] = await ctx.db
      .insert(items)
      .values({ ...columns, ownerId: owner.id, originalUrl, aiConfidence })
      .returning();
    return toItem(row);
  });
}

export const updateItem = (ctx: Context, owner: Owner, id: string, changes: ItemChanges): Promise<Item> =>
  changeCloset(ctx, owner.id, async (ctx) => {
    const item = await getItem(ctx, owner.id, id);
    if (changes.imageUrl) await ownPicture(ctx, owner.id, changes.imageUrl);
    const columns = itemColumns({ ...item, ...changes }, owner.language);
    const [row] = await ctx.db.update(items).set(columns).where(eq(items.id, id)).returning();
    return toItem(row);
  });

/** The item leaves its outfits, and an outfit with nothing left goes too. */
export async function deleteItem(ctx: Context, ownerId: string, id: string): Promise<void> {
  const pictures = await changeCloset(ctx, ownerId, async (ctx) => {
    const [row] = await ctx.db.delete(items).where(ownItem(ownerId, id)).returning();
    const { imageUrl, originalUrl } = found(row);
    await announceDeleted(ctx, [row.id, ...(await deleteEmptyOutfits(ctx, ownerId))]);
    // A photo keeps its cut-out, so the photo goes first.
    return [originalUrl, imageUrl];
  });
  await discardPictures(ctx, pictures);
}
