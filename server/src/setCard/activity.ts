import { and, count, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Activity, News, Page, PageQuery } from '#contract';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { countRelated } from '../buddies/lists.ts';
import { notBlocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { keyset } from '../platform/paging.ts';
import { activities, comments, posts } from './tables.ts';

// Written out, not as a parameter, so that the partial index applies.
const isUnread = sql`${activities.unread}`;

const onLivePost = and(eq(posts.id, activities.postId), isNull(posts.deletedAt));

const toldTo = (userId: string) => and(eq(activities.userId, userId), notBlocked(userId, activities.actorId));

export async function tellOwner(
  { db }: Context,
  post: { id: string; ownerId: string },
  entry: { actorId: string; likeId?: string; commentId?: string },
): Promise<void> {
  if (entry.actorId === post.ownerId) return;
  await db.insert(activities).values({ ...entry, userId: post.ownerId, postId: post.id });
}

export async function listActivity(ctx: Context, userId: string, query: PageQuery): Promise<Page<Activity>> {
  const page = keyset(activities.id, query);
  const rows = await ctx.db
    .select({
      id: activities.id,
      memberId: activities.actorId,
      unread: activities.unread,
      createdAt: activities.createdAt,
      text: comments.text,
      post: { id: posts.id, mediaUrl: posts.mediaUrl, thumbhash: posts.thumbhash },
    })
    .from(activities)
    .innerJoin(posts, onLivePost)
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(and(toldTo(userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);

  return pageOfMembers(ctx, page.of(rows), (actor, row) => ({
    ...row,
    actor,
    kind: row.text === null ? 'like' : 'comment',
    createdAt: row.createdAt.toISOString(),
  }));
}

// A badge says "9+" long before this, and the app asks often.
const MOST_COUNTED = 100;

export async function getNews(ctx: Context, userId: string): Promise<News> {
  const unread = ctx.db
    .select({ id: activities.id })
    .from(activities)
    .innerJoin(posts, onLivePost)
    .where(and(toldTo(userId), isUnread))
    .limit(MOST_COUNTED)
    .as('unread');
  const [{ activity }] = await ctx.db.select({ activity: count() }).from(unread);
  return { activity, buddyRequests: await countRelated(ctx, userId, 'received') };
}

export async function markSeen({ db }: Context, userId: string, untilId: string): Promise<void> {
  await db
    .update(activities)
    .set({ unread: false })
    .where(and(eq(activities.userId, userId), isUnread, lte(activities.id, untilId)));
}
