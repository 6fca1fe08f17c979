import { and, count, eq, exists, sql } from 'drizzle-orm';
import { isBlocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { comments, likes, posts } from './tables.ts';

const COUNTED = { likeCount: likes, commentCount: comments };
type Counter = keyof typeof COUNTED;

/** The counts as one viewer sees them: without the members whom a block hides, so they match the lists. */
export function countsFor({ db }: Context, viewerId: string) {
  function visible(counter: Counter) {
    const table = COUNTED[counter];
    const hidden = db
      .select({ total: count() })
      .from(table)
      .where(and(eq(table.postId, posts.id), isBlocked(viewerId, table.userId)));
    return sql`${posts[counter]} - ${hidden}`.mapWith(Number);
  }

  const ownLike = db
    .select({ id: likes.id })
    .from(likes)
    .where(and(eq(likes.postId, posts.id), eq(likes.userId, viewerId)));
  return {
    likeCount: visible('likeCount'),
    commentCount: visible('commentCount'),
    liked: exists(ownLike).mapWith(Boolean),
  };
}

/** Call it in the transaction that adds or removes the row. */
export async function addToCount({ db }: Context, postId: string, counter: Counter, amount: number) {
  await db
    .update(posts)
    .set({ [counter]: sql`${posts[counter]} + ${amount}` })
    .where(eq(posts.id, postId));
}

/** Removes a leaving member's likes and comments. Counting what it removed, it never repeats a racing removal. */
export async function uncountMember({ db }: Context, userId: string): Promise<void> {
  for (const [counter, table] of Object.entries(COUNTED)) {
    const removed = db
      .$with('removed')
      .as(db.delete(table).where(eq(table.userId, userId)).returning({ postId: table.postId }));
    const leaving = db
      .select({ postId: removed.postId, total: count().as('total') })
      .from(removed)
      .groupBy(removed.postId)
      .as('leaving');
    await db
      .with(removed)
      .update(posts)
      .set({ [counter]: sql`${posts[counter as Counter]} - ${leaving.total}` })
      .from(leaving)
      .where(eq(posts.id, leaving.postId));
  }
}
