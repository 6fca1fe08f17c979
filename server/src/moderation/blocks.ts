import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Member, Page, PageQuery } from '#contract';
import { memberById } from '../accounts/members.ts';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { type Context, underLock } from '../platform/context.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import { AppError } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { blocks } from './tables.ts';

/** A block hides each of the two from the other, whoever made it. */
const hiddenFrom = (viewerId: string) => sql`
  select blocked_id as id from ${blocks} where blocker_id = ${viewerId}
  union all
  select blocker_id from ${blocks} where blocked_id = ${viewerId}`;

/** A condition on a column of member ids. As an array, the blocks are read once for the whole query. */
export const isBlocked = (viewerId: string, member: Column): SQL =>
  sql`${member} = any(array(${hiddenFrom(viewerId)}))`;

export const notBlocked = (viewerId: string, member: Column): SQL => sql`not ${isBlocked(viewerId, member)}`;

/** Those of `otherIds` who blocked the member or were blocked by them. */
export async function blockedAmong(ctx: Context, memberId: string, otherIds: string[]): Promise<Set<string>> {
  const rows = await queryRows<{ id: string }>(
    ctx.db,
    sql`select id from (${hiddenFrom(memberId)}) hidden where id = any(${sql.param(otherIds)}::uuid[])`,
  );
  return new Set(rows.map(({ id }) => id));
}

/** To each other, two members with a block between them do not exist. */
export async function requireUnblocked(ctx: Context, memberId: string, otherId: string): Promise<void> {
  if (memberId !== otherId && (await blockedAmong(ctx, memberId, [otherId])).size > 0) {
    throw new AppError('not_found');
  }
}

/** Changes what is between two members, one change at a time, so that a request cannot slip past a block. */
export function betweenMembers<Result>(
  ctx: Context,
  [memberId, otherId]: [string, string],
  change: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (memberId === otherId) throw new AppError('not_with_yourself');
  return underLock(ctx, `members ${[memberId, otherId].sort().join()}`, change);
}

export const block = (ctx: Context, blockerId: string, otherId: string): Promise<void> =>
  betweenMembers(ctx, [blockerId, otherId], async (ctx) => {
    const { id: blockedId } = await memberById(ctx, otherId);
    await ctx.db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    for (const feature of ctx.features) await feature.onBlock?.(ctx, { blockerId, blockedId });
  });

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function listBlocked(ctx: Context, blockerId: string, query: PageQuery): Promise<Page<Member>> {
  const page = keyset(blocks.id, query);
  const rows = await ctx.db
    .select({ id: blocks.id, memberId: blocks.blockedId })
    .from(blocks)
    .where(and(eq(blocks.blockerId, blockerId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return pageOfMembers(ctx, page.of(rows), (member) => member);
}
