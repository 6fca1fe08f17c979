import { z } from 'zod';
import { idSchema, timeSchema } from '../common.ts';
import { CATEGORIES, GARMENT_TYPES } from '../garments.ts';
import { mediaUrlSchema } from '../media.ts';
import { TEXT_LIMITS, textSchema } from '../text.ts';
import { OCCASIONS } from './styles.ts';

export const OUTFIT_MAX_ITEMS = 12;

export const OUTFIT_SOURCES = ['ai', 'manual'] as const;

/** What others may see of an item: no price, size or original. */
export const outfitPieceSchema = z
  .object({
    itemId: idSchema,
    imageUrl: mediaUrlSchema,
    category: z.enum(CATEGORIES),
    type: z.enum(GARMENT_TYPES).nullable(),
    color: z.string(),
    brand: z.string().nullable(),
  })
  .meta({ id: 'OutfitPiece' });
export type OutfitPiece = z.infer<typeof outfitPieceSchema>;

export const outfitSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    occasion: z.enum(OCCASIONS).nullable(),
    itemIds: z.array(idSchema),
    /** In the order of `itemIds`. */
    pieces: z.array(outfitPieceSchema),
    source: z.enum(OUTFIT_SOURCES),
    createdAt: timeSchema,
  })
  .meta({ id: 'Outfit' });
export type Outfit = z.infer<typeof outfitSchema>;

export const newOutfitSchema = z.object({
  name: textSchema(TEXT_LIMITS.name).min(1),
  itemIds: z.array(idSchema).min(1).max(OUTFIT_MAX_ITEMS),
  occasion: z.enum(OCCASIONS).nullish(),
  source: z.enum(OUTFIT_SOURCES).default('manual'),
});
export type NewOutfit = z.input<typeof newOutfitSchema>;
