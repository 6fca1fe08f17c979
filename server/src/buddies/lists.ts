import { and, eq } from 'drizzle-orm';
import type { BuddyList, Member, Page, PageQuery, RelatedMember } from '#contract';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { searchMembers } from '../accounts/members.ts';
import { blockedAmong, notBlocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { keyset } from '../platform/paging.ts';
import { relationsWith } from './relations.ts';
import { buddies } from './tables.ts';

const listOf = (userId: string, relation: BuddyList) =>
  and(eq(buddies.userId, userId), eq(buddies.relation, relation));

export const countRelated = (ctx: Context, memberId: string, relation: BuddyList): Promise<number> =>
  ctx.db.$count(buddies, listOf(memberId, relation));

/** Adds how the viewer stands with each member. */
export async function relateTo(
  ctx: Context,
  viewerId: string,
  page: Page<Member>,
): Promise<Page<RelatedMember>> {
  const relationOf = await relationsWith(
    ctx,
    viewerId,
    page.items.map(({ id }) => id),
  );
  return { ...page, items: page.items.map((member) => ({ ...member, relation: relationOf(member.id) })) };
}

export async function listRelated(
  ctx: Context,
  viewerId: string,
  list: { memberId: string; relation: BuddyList },
  query: PageQuery,
): Promise<Page<RelatedMember>> {
  const page = keyset(buddies.id, query);
  const rows = await ctx.db
    .select({ id: buddies.id, memberId: buddies.otherId })
    .from(buddies)
    .where(and(listOf(list.memberId, list.relation), notBlocked(viewerId, buddies.otherId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return relateTo(ctx, viewerId, await pageOfMembers(ctx, page.of(rows), (member) => member));
}

/** One page only: typing on narrows it. */
export async function findMembers(ctx: Context, viewerId: string, text: string, limit: number) {
  const matches = await searchMembers(ctx, text, limit);
  const hidden = await blockedAmong(
    ctx,
    viewerId,
    matches.map(({ id }) => id),
  );
  return relateTo(ctx, viewerId, { items: matches.filter(({ id }) => !hidden.has(id)), nextCursor: null });
}
