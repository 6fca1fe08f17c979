import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Comment, Member, Page, PageQuery } from '#contract';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { memberById } from '../accounts/members.ts';
import { notBlocked } from '../moderation/blocks.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { visiblePost, visibleTo } from './access.ts';
import { tellOwner } from './activity.ts';
import { addToCount } from './counts.ts';
import { comments, posts } from './tables.ts';

const toComment = (author: Member, row: typeof comments.$inferSelect): Comment => ({
  ...row,
  author,
  createdAt: row.createdAt.toISOString(),
});

export async function listComments(
  ctx: Context,
  viewerId: string,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await visiblePost(ctx, viewerId, postId);
  const page = keyset(comments.id, query);
  const rows = await ctx.db
    .select({ ...getTableColumns(comments), memberId: comments.userId })
    .from(comments)
    .where(and(eq(comments.postId, postId), notBlocked(viewerId, comments.userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return pageOfMembers(ctx, page.of(rows), toComment);
}

type NewComment = { postId: string; text: string; requestKey?: string };

/** A repeated `requestKey` gives the first comment back. */
export const addComment = (
  ctx: Context,
  userId: string,
  { postId, text, requestKey }: NewComment,
): Promise<Comment> =>
  inTransaction(ctx, async (ctx) => {
    const post = await visiblePost(ctx, userId, postId);
    const author = await memberById(ctx, userId);
    const [added] = await ctx.db
      .insert(comments)
      .values({ postId, userId, text, requestKey })
      .onConflictDoNothing()
      .returning();

    if (!added) {
      const [first] = await ctx.db
        .select()
        .from(comments)
        .where(
          and(
            eq(comments.userId, userId),
            eq(comments.postId, postId),
            eq(comments.requestKey, found(requestKey)),
          ),
        );
      return toComment(author, found(first));
    }
    await addToCount(ctx, postId, 'commentCount', 1);
    await tellOwner(ctx, post, { actorId: userId, commentId: added.id });
    return toComment(author, added);
  });

export async function visibleComment(ctx: Context, viewerId: string, commentId: string) {
  const [comment] = await ctx.db
    .select({ authorId: comments.userId, text: comments.text, postOwnerId: posts.ownerId })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(eq(comments.id, commentId), visibleTo(viewerId), notBlocked(viewerId, comments.userId)));
  return found(comment);
}

export const removeComment = (ctx: Context, commentId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const removed = await ctx.db.delete(comments).where(eq(comments.id, commentId)).returning();
    for (const { postId } of removed) await addToCount(ctx, postId, 'commentCount', -1);
  });

/** For the comment's author and the post's owner. */
export async function deleteComment(ctx: Context, memberId: string, commentId: string): Promise<void> {
  const { authorId, postOwnerId } = await visibleComment(ctx, memberId, commentId);
  if (memberId !== authorId && memberId !== postOwnerId) throw new AppError('not_found');
  await removeComment(ctx, commentId);
}
