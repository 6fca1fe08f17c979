import { and, eq, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { POST_UNDO_MINUTES, type PostDetail } from '#contract';
import { discardPictures } from '../media/sweep.ts';
import { addSeconds } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { getPost } from './posts.ts';
import { postPieces, posts } from './tables.ts';

const ownPost = (ownerId: string, postId: string) => and(eq(posts.id, postId), eq(posts.ownerId, ownerId));

const undoLimit = ({ clock }: Context) => addSeconds(clock.now(), -POST_UNDO_MINUTES * 60);

async function setDeletedAt({ db }: Context, which: SQL | undefined, deletedAt: Date | null): Promise<void> {
  const [post] = await db.update(posts).set({ deletedAt }).where(which).returning({ id: posts.id });
  found(post);
}

/** Hides the post from everyone at once. Its likes and comments wait with it, for an undo. */
export const deletePost = (ctx: Context, ownerId: string, postId: string): Promise<void> =>
  setDeletedAt(ctx, and(ownPost(ownerId, postId), isNull(posts.deletedAt)), ctx.clock.now());

export async function restorePost(ctx: Context, ownerId: string, postId: string): Promise<PostDetail> {
  const isInTime = or(isNull(posts.deletedAt), gt(posts.deletedAt, undoLimit(ctx)));
  await setDeletedAt(ctx, and(ownPost(ownerId, postId), isInTime), null);
  return getPost(ctx, ownerId, postId);
}

/** The operator's removal, which the owner cannot undo. */
export const takeDownPost = (ctx: Context, postId: string) =>
  ctx.db
    .update(posts)
    .set({ deletedAt: new Date(0) })
    .where(eq(posts.id, postId));

export async function purgeDeletedPosts(ctx: Context): Promise<void> {
  const isPastUndo = lte(posts.deletedAt, undoLimit(ctx));
  const pieces = await ctx.db
    .select({ url: postPieces.imageUrl })
    .from(postPieces)
    .where(inArray(postPieces.postId, ctx.db.select({ id: posts.id }).from(posts).where(isPastUndo)));
  const purged = await ctx.db.delete(posts).where(isPastUndo).returning({ url: posts.mediaUrl });
  await discardPictures(
    ctx,
    [...purged, ...pieces].map(({ url }) => url),
  );
}
