import { z } from 'zod';
import { memberSchema } from './accounts.ts';
import { RELATIONS } from './buddies.ts';
import { idSchema, timeSchema } from './common.ts';
import { CATEGORIES, COLORS, GARMENT_TYPES } from './garments.ts';
import { mediaUrlSchema } from './media.ts';
import { pageQuerySchema } from './paging.ts';
import { TEXT_LIMITS, textSchema } from './text.ts';

export const GALLERIES = ['style', 'tryon', 'outfits'] as const;
export type Gallery = (typeof GALLERIES)[number];

export const handleParamsSchema = z.object({ handle: z.string() });

const statsSchema = z.object({ outfits: z.int(), buddies: z.int(), brands: z.int() });
export type Stats = z.infer<typeof statsSchema>;

export const setCardSchema = z
  .object({
    user: memberSchema,
    stats: statsSchema,
    relation: z.enum(RELATIONS),
    /** The closet's main colours, commonest first. The default cover is drawn from them. */
    palette: z.array(z.enum(COLORS)),
    coverThumbhash: z.string().nullable(),
    /** The cover or the avatar is cut from a try-on, so a shared picture of the card says so. */
    showsTryOn: z.boolean(),
    /** The gallery with the newest post, where a visit starts. */
    latestGallery: z.enum(GALLERIES).nullable(),
  })
  .meta({ id: 'SetCard' });
export type SetCard = z.infer<typeof setCardSchema>;

export const brandTallySchema = z.object({ brand: z.string(), pieces: z.int() }).meta({ id: 'BrandTally' });
export type BrandTally = z.infer<typeof brandTallySchema>;

export const CARD_PICTURES = ['cover', 'avatar'] as const;
export type CardPicture = (typeof CARD_PICTURES)[number];

/** Width over height. */
export const CARD_PICTURE_ASPECTS: Record<CardPicture, number> = { cover: 1.8, avatar: 1 };

const fraction = z.number().min(0).max(1);

/** A part of a picture, in fractions of its width and height. */
export const cropRegionSchema = z.object({
  left: fraction,
  top: fraction,
  width: fraction.positive(),
  height: fraction.positive(),
});
export type CropRegion = z.infer<typeof cropRegionSchema>;

/** `PUT /me/cover` and `PUT /me/avatar`. Only the region is published, never the picture it is cut from. */
export const cardPictureRequestSchema = z.object({ url: mediaUrlSchema, region: cropRegionSchema });
export type CardPictureRequest = z.infer<typeof cardPictureRequestSchema>;

export const postSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    gallery: z.enum(GALLERIES),
    mediaUrl: mediaUrlSchema,
    thumbhash: z.string(),
    /** The picture's width over its height. */
    aspect: z.number(),
    /** The try-on or outfit that it was made from, which may since have been deleted. */
    refId: idSchema.nullable(),
    caption: z.string().nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    /** Whether the signed-in member likes it. */
    liked: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

/** A piece as it was when it was posted. Never its price or size. */
const postPieceSchema = z.object({
  imageUrl: mediaUrlSchema,
  category: z.enum(CATEGORIES),
  type: z.enum(GARMENT_TYPES).nullable(),
  brand: z.string().nullable(),
});
export type PostPiece = z.infer<typeof postPieceSchema>;

export const postDetailSchema = postSchema
  .extend({ owner: memberSchema, pieces: z.array(postPieceSchema) })
  .meta({ id: 'PostDetail' });
export type PostDetail = z.infer<typeof postDetailSchema>;

/** `refId` names a try-on or an outfit for its own gallery. Without one, `mediaUrl` is posted as it is. */
export const postRequestSchema = z.object({
  gallery: z.enum(GALLERIES),
  refId: idSchema.nullish(),
  mediaUrl: mediaUrlSchema.nullish(),
  caption: textSchema(TEXT_LIMITS.caption).nullish(),
});
export type PostRequest = z.infer<typeof postRequestSchema>;

export const postPatchSchema = z.object({ caption: textSchema(TEXT_LIMITS.caption).nullable() });

/** Newest first. With no gallery, all three. */
export const postListQuerySchema = pageQuerySchema.extend({ gallery: z.enum(GALLERIES).optional() });

/** How long `POST /posts/:id/restore` can bring a deleted post back. */
export const POST_UNDO_MINUTES = 10;

/** `GET /setcards/:handle/highlights` gives this many of the most liked posts. */
export const HIGHLIGHT_COUNT = 3;

/** `PUT` and `DELETE /posts/:id/like`. */
export const likeStateSchema = postSchema.pick({ liked: true, likeCount: true });
export type LikeState = z.infer<typeof likeStateSchema>;

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    userId: idSchema,
    author: memberSchema,
    text: z.string(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentRequestSchema = z.object({ text: textSchema(TEXT_LIMITS.comment).min(1) });

/** A like or a comment that another member left on one of the signed-in member's posts. */
export const activitySchema = z
  .object({
    id: idSchema,
    kind: z.enum(['like', 'comment']),
    actor: memberSchema,
    post: postSchema.pick({ id: true, mediaUrl: true, thumbhash: true }),
    text: z.string().nullable(),
    unread: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

/** `GET /activity/news`: what the badges show. */
export const newsSchema = z.object({ activity: z.int(), buddyRequests: z.int() });
export type News = z.infer<typeof newsSchema>;

/** `POST /activity/seen` names the newest entry shown, so that one arriving meanwhile stays unread. */
export const activitySeenSchema = z.object({ until: idSchema });
