import { and, eq } from 'drizzle-orm';
import {
  canMakeOutfit,
  GAP_MIN_ITEMS,
  STYLIST_OUTFITS,
  type GapAnalysis,
  type Occasion,
  type ShoppingCheck,
  type Suggestions,
} from '#contract';
import { analysePhoto } from '../closet/analysis.ts';
import { piecesById } from '../closet/pieces.ts';
import { typeTallies, wardrobeOf } from '../closet/wardrobe.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { composeLooks } from './compose.ts';
import { explainLook } from './explain.ts';
import { findGaps } from './gaps.ts';
import { findMatches } from './matches.ts';
import { recentLooks } from './tables.ts';

const REMEMBERED_LOOKS = 4 * STYLIST_OUTFITS;

async function recall(ctx: Context, ownerId: string, occasion: Occasion): Promise<string[][]> {
  const rows = await ctx.db
    .select({ looks: recentLooks.looks })
    .from(recentLooks)
    .where(and(eq(recentLooks.ownerId, ownerId), eq(recentLooks.occasion, occasion)));
  return rows.at(0)?.looks ?? [];
}

async function remember(ctx: Context, ownerId: string, occasion: Occasion, shown: string[][]): Promise<void> {
  const looks = shown.slice(0, REMEMBERED_LOOKS);
  await ctx.db
    .insert(recentLooks)
    .values({ ownerId, occasion, looks })
    .onConflictDoUpdate({ target: [recentLooks.ownerId, recentLooks.occasion], set: { looks } });
}

export async function suggestOutfits(
  ctx: Context,
  ownerId: string,
  occasion: Occasion,
): Promise<Suggestions> {
  const wardrobe = await wardrobeOf(ctx, ownerId);
  if (!canMakeOutfit(wardrobe)) throw new AppError('no_outfit_possible');

  const recent = await recall(ctx, ownerId, occasion);
  const looks = composeLooks(wardrobe, { occasion, recent, random: Math.random });
  const itemIds = looks.map((look) => look.map(({ itemId }) => itemId));
  await remember(ctx, ownerId, occasion, [...itemIds, ...recent]);
  const pieces = await piecesById(ctx, ownerId, itemIds.flat());
  return {
    outfits: looks.map((look, index) => ({
      itemIds: itemIds[index],
      pieces: look.map(({ itemId }) => found(pieces.get(itemId))),
      occasion,
      reasons: explainLook(look, occasion),
    })),
    shortfall: looks.length < STYLIST_OUTFITS ? 'too_few_pieces' : null,
  };
}

export async function analyseGaps(ctx: Context, ownerId: string): Promise<GapAnalysis> {
  const tallies = await typeTallies(ctx, ownerId);
  if (tallies.reduce((total, { pieces }) => total + pieces, 0) < GAP_MIN_ITEMS) {
    throw new AppError('too_few_items', { limit: GAP_MIN_ITEMS });
  }
  return { gaps: findGaps(tallies) };
}

export async function checkShopItem(ctx: Context, ownerId: string, url: string): Promise<ShoppingCheck> {
  const item = await analysePhoto(ctx, ownerId, { url, readBrand: false });
  const matches = findMatches(item, await wardrobeOf(ctx, ownerId));
  const pieces = await piecesById(
    ctx,
    ownerId,
    matches.map(({ piece }) => piece.itemId),
  );
  return {
    item,
    matches: matches.map(({ piece, reasons }) => ({ ...found(pieces.get(piece.itemId)), reasons })),
  };
}
