import { and, asc, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { isColor, type Color } from '#contract';
import type { Context } from '../platform/context.ts';
import { items, outfits } from './tables.ts';

const MAIN_COLORS = 5;

type ClosetStats = { outfits: number; brands: number; colors: Color[] };

/** `colors` are the commonest, commonest first. */
export async function closetStats(ctx: Context, ownerId: string): Promise<ClosetStats> {
  const owned = eq(items.ownerId, ownerId);
  const brands = ctx.db
    .select({ key: items.brandKey })
    .from(items)
    .where(and(owned, isNotNull(items.brandKey)))
    .groupBy(items.brandKey);
  const colors = ctx.db
    .select({ color: items.color })
    .from(items)
    .where(owned)
    .groupBy(items.color)
    .orderBy(desc(count()), asc(items.color));
  const [stats] = await ctx.db
    .select({
      outfits: ctx.db.$count(outfits, eq(outfits.ownerId, ownerId)),
      brands: count(),
      colors: sql<string[]>`array${colors}`,
    })
    .from(brands.as('brands'));
  return { ...stats, colors: stats.colors.filter(isColor).slice(0, MAIN_COLORS) };
}

/** Each brand in its commonest spelling, those with most pieces first. */
export const brandTallies = (ctx: Context, ownerId: string): Promise<{ brand: string; pieces: number }[]> =>
  ctx.db
    .select({ brand: sql<string>`mode() within group (order by ${items.brand})`, pieces: count() })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), isNotNull(items.brandKey)))
    .groupBy(items.brandKey)
    .orderBy(desc(count()), asc(items.brandKey));
