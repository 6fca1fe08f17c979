import { and, eq } from 'drizzle-orm';
import type { Media, PostDetail, PostPiece, PostRequest } from '#contract';
import { piecesById, piecesToWear } from '../closet/pieces.ts';
import { ownPicture, readPicture, requireStorageRoom, savePicture } from '../media/pictures.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { finishedTryOn } from '../tryOn/tryOns.ts';
import { drawCollage } from './drawing.ts';
import { getPost } from './posts.ts';
import { postPieces, posts } from './tables.ts';

type Content = { picture: Media; pieces: PostPiece[]; refId?: string };

async function tryOnContent(ctx: Context, ownerId: string, refId: string): Promise<Content> {
  const { resultUrl, pieces } = await finishedTryOn(ctx, ownerId, refId);
  const items = await piecesById(
    ctx,
    ownerId,
    pieces.flatMap(({ itemId }) => itemId ?? []),
  );
  return {
    picture: await ownPicture(ctx, ownerId, resultUrl),
    pieces: pieces.map((piece) => ({ ...piece, brand: items.get(piece.itemId ?? '')?.brand ?? null })),
    refId,
  };
}

async function outfitContent(ctx: Context, ownerId: string, refId: string): Promise<Content> {
  const pieces = await piecesToWear(ctx, ownerId, 'outfit', refId);
  await requireStorageRoom(ctx, ownerId);
  const cutouts = pieces.map(async ({ imageUrl, category }) => ({
    cutout: await readPicture(ctx, imageUrl),
    category,
  }));
  const picture = await savePicture(ctx, ownerId, await drawCollage(await Promise.all(cutouts)));
  return { picture, pieces, refId };
}

async function contentOf(ctx: Context, ownerId: string, request: PostRequest): Promise<Content> {
  const { gallery, refId, mediaUrl } = request;
  if (refId && gallery === 'tryon') return tryOnContent(ctx, ownerId, refId);
  if (refId && gallery === 'outfits') return outfitContent(ctx, ownerId, refId);
  if (mediaUrl) return { picture: await ownPicture(ctx, ownerId, mediaUrl), pieces: [] };
  throw new AppError('invalid_request', { field: gallery === 'style' ? 'mediaUrl' : 'refId' });
}

/** A repeated `requestKey` gives the first post back. */
export async function publishPost(
  ctx: Context,
  ownerId: string,
  request: PostRequest,
  requestKey?: string,
): Promise<PostDetail> {
  const { picture, pieces, refId } = await contentOf(ctx, ownerId, request);
  const post = {
    ownerId,
    gallery: request.gallery,
    mediaUrl: picture.url,
    thumbhash: picture.thumbhash,
    aspect: picture.width / picture.height,
    refId,
    caption: request.caption || null,
    requestKey,
  };

  return inTransaction(ctx, async (ctx) => {
    const [added] = await ctx.db.insert(posts).values(post).onConflictDoNothing().returning({ id: posts.id });
    if (!added) {
      const [first] = await ctx.db
        .select({ id: posts.id })
        .from(posts)
        .where(and(eq(posts.ownerId, ownerId), eq(posts.requestKey, found(requestKey))));
      return getPost(ctx, ownerId, found(first).id);
    }
    if (pieces.length > 0) {
      await ctx.db
        .insert(postPieces)
        .values(pieces.map((piece, position) => ({ ...piece, postId: added.id, position })));
    }
    return getPost(ctx, ownerId, added.id);
  });
}
