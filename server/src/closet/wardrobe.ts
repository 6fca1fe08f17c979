import { count, eq, sql } from 'drizzle-orm';
import type { Item } from '#contract';
import type { Context } from '../platform/context.ts';
import { items } from './tables.ts';

/** What styling needs to know of a piece. */
export type Traits = Pick<Item, 'category' | 'type' | 'color' | 'pattern' | 'style'>;
export type WardrobePiece = Traits & { itemId: string };
export type TypeTally = Pick<Traits, 'category' | 'type' | 'style'> & { pieces: number };

type Packed = [
  itemId: string,
  Traits['category'],
  Traits['type'],
  color: string,
  Traits['pattern'],
  style: string,
];

/** Every item of the member's. They come as one JSON value, which the drivers read much faster than rows. */
export async function wardrobeOf(ctx: Context, ownerId: string): Promise<WardrobePiece[]> {
  const piece = sql`array[${items.id}::text, ${items.category}, ${items.type}, ${items.color}, ${items.pattern}, ${items.style}]`;
  const [{ packed }] = await ctx.db
    .select({ packed: sql<Packed[] | null>`json_agg(${piece})` })
    .from(items)
    .where(eq(items.ownerId, ownerId));
  return (packed ?? []).map(([itemId, category, type, color, pattern, style]) => ({
    itemId,
    category,
    type,
    color,
    pattern,
    style,
  }));
}

export const typeTallies = (ctx: Context, ownerId: string): Promise<TypeTally[]> =>
  ctx.db
    .select({ category: items.category, type: items.type, style: items.style, pieces: count() })
    .from(items)
    .where(eq(items.ownerId, ownerId))
    .groupBy(items.category, items.type, items.style);
