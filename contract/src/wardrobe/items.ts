import { z } from 'zod';
import { idSchema, timeSchema } from '../common.ts';
import { CATEGORIES, COLORS, GARMENT_TYPES, PATTERNS, TAKES } from '../garments.ts';
import { mediaUrlSchema } from '../media.ts';
import { pageQuerySchema } from '../paging.ts';
import { TEXT_LIMITS, textSchema } from '../text.ts';
import { CURRENCY_CODE } from './prices.ts';
import { STYLES } from './styles.ts';

export const CLOSET_MAX_ITEMS = 5000;

export const itemSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    /** The cut-out, or the original where the member chose to keep it. */
    imageUrl: mediaUrlSchema,
    originalUrl: mediaUrlSchema,
    category: z.enum(CATEGORIES),
    /** Null when only the category is known. */
    type: z.enum(GARMENT_TYPES).nullable(),
    /** One of `COLORS`, or the member's own word. */
    color: z.string(),
    pattern: z.enum(PATTERNS),
    brand: z.string().nullable(),
    /** One of `STYLES`, or the member's own word. */
    style: z.string(),
    price: z.number().nullable(),
    currency: z.string().nullable(),
    size: z.string().nullable(),
    careLabel: z.string().nullable(),
    /** The probability that the suggested category was right; 0 for a piece that was not analysed. */
    aiConfidence: z.number(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

const shortText = textSchema(TEXT_LIMITS.name);

/** Null or a blank text clears a field. */
export const itemPatchSchema = z
  .object({
    imageUrl: mediaUrlSchema,
    category: z.enum(CATEGORIES),
    /** Dropped when it does not belong to the category. */
    type: z.enum(GARMENT_TYPES).nullable(),
    color: shortText.min(1),
    pattern: z.enum(PATTERNS),
    brand: shortText.nullable(),
    style: shortText.min(1),
    /** A number, or text as the member would type it: `1.299,00`, `€ 20`. */
    price: z.union([z.number(), shortText]).nullable(),
    currency: z
      .string()
      .trim()
      .refine((code) => code === '' || CURRENCY_CODE.test(code), 'A code such as EUR')
      .toUpperCase()
      .nullable(),
    size: shortText.nullable(),
    careLabel: textSchema(TEXT_LIMITS.careLabel).nullable(),
  })
  .partial();
export type ItemPatch = z.input<typeof itemPatchSchema>;

export const newItemSchema = itemPatchSchema
  .required({ imageUrl: true, category: true, color: true })
  .extend({
    originalUrl: mediaUrlSchema.optional(),
    aiConfidence: z.number().min(0).max(1).optional(),
  });
export type NewItem = z.input<typeof newItemSchema>;

export const itemQuerySchema = pageQuerySchema.extend({
  category: z.enum(CATEGORIES).optional(),
  /** Words that must each occur in the brand, or in the name of the colour, style or type. */
  q: textSchema(TEXT_LIMITS.name).optional(),
});
export type ItemQuery = z.infer<typeof itemQuerySchema>;

export const analysisRequestSchema = z.object({
  url: mediaUrlSchema,
  take: z.enum(TAKES).exclude(['look']).optional(),
  /** False answers sooner, and leaves the brand to `POST /items/read-brand`. */
  readBrand: z.boolean().default(true),
});
export type AnalysisRequest = z.input<typeof analysisRequestSchema>;

/** The suggested fields, which `POST /items` accepts as they are. */
export const itemAnalysisSchema = itemSchema
  .pick({ imageUrl: true, originalUrl: true, category: true, pattern: true, brand: true })
  .extend({
    type: z.enum(GARMENT_TYPES),
    color: z.enum(COLORS),
    style: z.enum(STYLES),
    aiConfidence: z.number(),
    /** The parts that a photo of a dressed person offers; empty for a garment alone. */
    takes: z.array(z.enum(TAKES).exclude(['look'])),
  })
  .meta({ id: 'ItemAnalysis' });
export type ItemAnalysis = z.infer<typeof itemAnalysisSchema>;

export const pictureRequestSchema = z.object({ url: mediaUrlSchema });

export const brandReadingSchema = z.object({ brand: z.string().nullable() });
export type BrandReading = z.infer<typeof brandReadingSchema>;

export const careLabelReadingSchema = z.object({ text: z.string() });
export type CareLabelReading = z.infer<typeof careLabelReadingSchema>;
