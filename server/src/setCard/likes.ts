import { and, eq } from 'drizzle-orm';
import type { LikeState, Page, PageQuery, RelatedMember } from '#contract';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { relateTo } from '../buddies/lists.ts';
import { notBlocked } from '../moderation/blocks.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { visiblePost } from './access.ts';
import { tellOwner } from './activity.ts';
import { addToCount, countsFor } from './counts.ts';
import { likes, posts } from './tables.ts';

async function likeState(ctx: Context, viewerId: string, postId: string): Promise<LikeState> {
  const { liked, likeCount } = countsFor(ctx, viewerId);
  const [state] = await ctx.db.select({ liked, likeCount }).from(posts).where(eq(posts.id, postId));
  return found(state);
}

/** The count moves only when a row was really added, so repeated and racing likes count once. */
export const like = (ctx: Context, userId: string, postId: string): Promise<LikeState> =>
  inTransaction(ctx, async (ctx) => {
    const post = await visiblePost(ctx, userId, postId);
    const added = await ctx.db.insert(likes).values({ postId, userId }).onConflictDoNothing().returning();
    for (const { id } of added) {
      await addToCount(ctx, postId, 'likeCount', 1);
      await tellOwner(ctx, post, { actorId: userId, likeId: id });
    }
    return likeState(ctx, userId, postId);
  });

export const unlike = (ctx: Context, userId: string, postId: string): Promise<LikeState> =>
  inTransaction(ctx, async (ctx) => {
    await visiblePost(ctx, userId, postId);
    const removed = await ctx.db
      .delete(likes)
      .where(and(eq(likes.postId, postId), eq(likes.userId, userId)))
      .returning();
    if (removed.length > 0) await addToCount(ctx, postId, 'likeCount', -1);
    return likeState(ctx, userId, postId);
  });

export async function listLikers(
  ctx: Context,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<RelatedMember>> {
  await visiblePost(ctx, viewerId, postId);
  const page = keyset(likes.id, query);
  const rows = await ctx.db
    .select({ id: likes.id, memberId: likes.userId })
    .from(likes)
    .where(and(eq(likes.postId, postId), notBlocked(viewerId, likes.userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return relateTo(ctx, viewerId, await pageOfMembers(ctx, page.of(rows), (member) => member));
}
