import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Member } from '#contract';
import { memberByHandle } from '../accounts/members.ts';
import { notBlocked, requireUnblocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { postPieces, posts } from './tables.ts';

/** Any member sees any post, unless it is deleted or there is a block between them and its owner. */
export const visibleTo = (viewerId: string) =>
  and(isNull(posts.deletedAt), notBlocked(viewerId, posts.ownerId));

export async function cardOwner(ctx: Context, viewerId: string, handle: string): Promise<Member> {
  const owner = await memberByHandle(ctx, handle);
  await requireUnblocked(ctx, viewerId, owner.id);
  return owner;
}

export async function visiblePost(ctx: Context, viewerId: string, postId: string) {
  const [post] = await ctx.db
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), visibleTo(viewerId)));
  return found(post);
}

export async function showsPicture({ db }: Context, viewerId: string, url: string): Promise<boolean> {
  const withPiece = db.select({ id: postPieces.postId }).from(postPieces).where(eq(postPieces.imageUrl, url));

  for (const usesPicture of [eq(posts.mediaUrl, url), inArray(posts.id, withPiece)]) {
    const showing = await db
      .select({ id: posts.id })
      .from(posts)
      .where(and(usesPicture, visibleTo(viewerId)))
      .limit(1);
    if (showing.length > 0) return true;
  }
  return false;
}
