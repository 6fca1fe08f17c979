import { and, eq, inArray, or } from 'drizzle-orm';
import type { Relation } from '#contract';
import { memberById } from '../accounts/members.ts';
import { betweenMembers, requireUnblocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { buddies } from './tables.ts';

const sideOf = (userId: string, otherId: string) =>
  and(eq(buddies.userId, userId), eq(buddies.otherId, otherId));

const bothSides = (memberId: string, otherId: string) =>
  or(sideOf(memberId, otherId), sideOf(otherId, memberId));

/** Returns a look-up of how the member stands with each of `otherIds`. */
export async function relationsWith(ctx: Context, memberId: string, otherIds: string[]) {
  const rows = await ctx.db
    .select({ otherId: buddies.otherId, relation: buddies.relation })
    .from(buddies)
    .where(and(eq(buddies.userId, memberId), inArray(buddies.otherId, otherIds)));
  const relations = new Map(rows.map(({ otherId, relation }) => [otherId, relation]));
  return (otherId: string): Relation => (otherId === memberId ? 'self' : (relations.get(otherId) ?? 'none'));
}

export async function relationWith(ctx: Context, memberId: string, otherId: string): Promise<Relation> {
  return memberId === otherId ? 'self' : (await relationsWith(ctx, memberId, [otherId]))(otherId);
}

/** Sends a request, or accepts the other's. Two requests that cross make buddies. */
export const befriend = (ctx: Context, memberId: string, otherId: string): Promise<Relation> =>
  betweenMembers(ctx, [memberId, otherId], async (ctx) => {
    const other = await memberById(ctx, otherId);
    await requireUnblocked(ctx, memberId, other.id);
    const relation = await relationWith(ctx, memberId, other.id);

    if (relation === 'none') {
      await ctx.db.insert(buddies).values([
        { userId: memberId, otherId, relation: 'sent' },
        { userId: otherId, otherId: memberId, relation: 'received' },
      ]);
      return 'sent';
    }
    if (relation === 'received') {
      await ctx.db.update(buddies).set({ relation: 'buddies' }).where(bothSides(memberId, otherId));
      return 'buddies';
    }
    return relation;
  });

/** Withdraws a request, declines one, or parts two buddies. */
export const part = (ctx: Context, memberId: string, otherId: string): Promise<Relation> =>
  betweenMembers(ctx, [memberId, otherId], async (ctx) => {
    await ctx.db.delete(buddies).where(bothSides(memberId, otherId));
    return 'none' as const;
  });
