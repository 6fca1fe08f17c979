import { z } from 'zod';
import { idSchema } from './common.ts';
import { CATEGORIES, COLORS, GARMENT_TYPES, type Category } from './garments.ts';
import { itemAnalysisSchema } from './wardrobe/items.ts';
import { outfitPieceSchema } from './wardrobe/outfits.ts';
import { OCCASIONS } from './wardrobe/styles.ts';

export const STYLIST_OUTFITS = 3;
export const GAP_MIN_ITEMS = 5;

export function canMakeOutfit(pieces: { category: Category }[]): boolean {
  const owns = (category: Category) => pieces.some((piece) => piece.category === category);
  return owns('dresses') || (owns('tops') && owns('bottoms'));
}

const REASON_CODES = [
  // How two colours relate.
  'neutrals',
  'accent',
  'tonal',
  'related',
  'contrast',
  'print',
  'bold',
  // How pieces relate to an occasion.
  'key_piece',
  'suits',
  'closest',
  'both_suit',
] as const;

/** A code with parameters, which the app puts into words. */
export const reasonSchema = z
  .object({
    code: z.enum(REASON_CODES),
    params: z
      .object({
        color: z.enum(COLORS),
        otherColor: z.enum(COLORS),
        type: z.enum(GARMENT_TYPES),
        occasion: z.enum(OCCASIONS),
      })
      .partial(),
  })
  .meta({ id: 'Reason' });
export type Reason = z.infer<typeof reasonSchema>;

export const stylistRequestSchema = z.object({ occasion: z.enum(OCCASIONS) });

const suggestionSchema = z.object({
  itemIds: z.array(idSchema),
  pieces: z.array(outfitPieceSchema),
  occasion: z.enum(OCCASIONS),
  reasons: z.array(reasonSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsSchema = z
  .object({
    outfits: z.array(suggestionSchema),
    /** Why there are fewer than three. */
    shortfall: z.literal('too_few_pieces').nullable(),
  })
  .meta({ id: 'Suggestions' });
export type Suggestions = z.infer<typeof suggestionsSchema>;

const gapSchema = z.object({
  category: z.enum(CATEGORIES),
  /** A piece of any of these types fills the gap. */
  types: z.array(z.enum(GARMENT_TYPES)),
  reason: z.object({
    code: z.enum(['none_owned', 'too_few_owned']),
    params: z.object({ occasions: z.array(z.enum(OCCASIONS)), needed: z.int(), owned: z.int() }),
  }),
});
export type Gap = z.infer<typeof gapSchema>;

export const gapAnalysisSchema = z.object({ gaps: z.array(gapSchema) }).meta({ id: 'GapAnalysis' });
export type GapAnalysis = z.infer<typeof gapAnalysisSchema>;

const matchSchema = outfitPieceSchema.extend({ reasons: z.array(reasonSchema) });
export type Match = z.infer<typeof matchSchema>;

export const shoppingCheckSchema = z
  .object({ item: itemAnalysisSchema, matches: z.array(matchSchema) })
  .meta({ id: 'ShoppingCheck' });
export type ShoppingCheck = z.infer<typeof shoppingCheckSchema>;
