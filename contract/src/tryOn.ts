import { z } from 'zod';
import { idSchema, timeSchema } from './common.ts';
import { fitSchema, SKIP_REASONS } from './fit.ts';
import { CATEGORIES, COLORS, GARMENT_TYPES, TAKES } from './garments.ts';
import { mediaUrlSchema } from './media.ts';

export const GARMENT_SOURCES = ['photo', 'item', 'outfit'] as const;
export type GarmentSource = (typeof GARMENT_SOURCES)[number];

export const TRY_ON_STATUSES = ['queued', 'processing', 'done', 'failed'] as const;

/** What a processing job is doing, in order. */
export const TRY_ON_STAGES = ['preparing', 'fitting', 'finishing'] as const;
export type TryOnStage = (typeof TRY_ON_STAGES)[number];

const garmentHints = { take: z.enum(TAKES).optional(), type: z.enum(GARMENT_TYPES).optional() };

const pieceSchema = z.object({
  imageUrl: mediaUrlSchema,
  category: z.enum(CATEGORIES),
  type: z.enum(GARMENT_TYPES),
  color: z.enum(COLORS),
});

/** `POST /garments/preview`: free, and leaves the garment prepared for the try-on. */
export const garmentPreviewRequestSchema = z.object({ url: mediaUrlSchema, ...garmentHints });
export type GarmentPreviewRequest = z.input<typeof garmentPreviewRequestSchema>;

export const garmentPreviewSchema = z
  .object({
    pieces: z.array(pieceSchema.extend({ confidence: z.number() })),
    /** Empty unless the photo shows a dressed person. */
    takes: z.array(z.enum(TAKES)),
    take: z.enum(TAKES).nullable(),
  })
  .meta({ id: 'GarmentPreview' });
export type GarmentPreview = z.infer<typeof garmentPreviewSchema>;

export const tryOnRequestSchema = z.object({
  garmentSource: z.enum(GARMENT_SOURCES),
  /** A media url, an item id or an outfit id. */
  garmentRef: z.union([mediaUrlSchema, idSchema]),
  ...garmentHints,
  fit: fitSchema.optional(),
});
export type TryOnRequest = z.input<typeof tryOnRequestSchema>;

/** `GET /tryons/:id?wait=` holds the answer for up to that many seconds, until the job moves past `stage`. */
export const tryOnPollSchema = z.object({
  wait: z.coerce.number().int().min(0).max(25).default(0),
  stage: z.enum(TRY_ON_STAGES).optional(),
});

export const tryOnPieceSchema = pieceSchema.extend({
  /** Null for a piece that is not in the closet. */
  itemId: idSchema.nullable(),
  skipped: z.enum(SKIP_REASONS).nullable(),
});
export type TryOnPiece = z.infer<typeof tryOnPieceSchema>;

export const tryOnSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    garmentSource: z.enum(GARMENT_SOURCES),
    garmentRef: z.string(),
    status: z.enum(TRY_ON_STATUSES),
    stage: z.enum(TRY_ON_STAGES).nullable(),
    resultUrl: mediaUrlSchema.nullable(),
    thumbhash: z.string().nullable(),
    /** The result's width over its height. */
    aspect: z.number().nullable(),
    /** The body photo it was drawn on; null once the member has replaced or deleted that photo. */
    beforeUrl: mediaUrlSchema.nullable(),
    pieces: z.array(tryOnPieceSchema),
    fit: fitSchema,
    costCredits: z.int(),
    usedFreeTry: z.boolean(),
    /** An error code. */
    error: z.string().nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'TryOn' });
export type TryOn = z.infer<typeof tryOnSchema>;

/** `POST /tryons/:id/share`, `GET /shares`, `DELETE /shares/:id`. */
export const shareLinkSchema = z
  .object({
    id: idSchema,
    tryOnId: idSchema,
    url: z.string(),
    resultUrl: mediaUrlSchema,
    createdAt: timeSchema,
  })
  .meta({ id: 'ShareLink' });
export type ShareLink = z.infer<typeof shareLinkSchema>;
