import { and, eq } from 'drizzle-orm';
import type { Media, PostDetail, PostPiece, PostRequest } from '#contract';
import { piecesToWear } from '../closet/pieces.ts';
import { ownPicture, readPicture, requireStorageRoom, savePicture } from '../media/pictures.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { drawCollage } from './drawing.ts';
import { getPost } from './posts.ts';
import { postPieces, posts } from './tables.ts';

type Content = { picture: Media; pieces: PostPiece[]; refId?: string };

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
  switch (request.gallery) {
    case 'style':
      return { picture: await ownPicture(ctx, ownerId, request.mediaUrl), pieces: [] };
    case 'tryon':
      throw new AppError('not_found');
    case 'outfits':
      return outfitContent(ctx, ownerId, request.refId);
  }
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
