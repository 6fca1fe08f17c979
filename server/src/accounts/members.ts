import { eq, inArray, like, sql, type SQL } from 'drizzle-orm';
import { foldText, handleSchema, type Member, type User } from '#contract';
import { plansOf, walletOf } from '../credits/wallet.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { users } from './tables.ts';

const { id, handle, displayName, avatarUrl, coverUrl } = users;

const selectMembers = ({ db }: Context) =>
  db.select({ id, handle, displayName, avatarUrl, coverUrl }).from(users);

async function withPlans(ctx: Context, rows: Omit<Member, 'plan'>[]): Promise<Member[]> {
  if (!rows.length) return [];
  const plans = await plansOf(
    ctx,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, plan: plans.get(row.id) ?? 'free' }));
}

export async function membersById(ctx: Context, ids: string[]): Promise<Map<string, Member>> {
  const rows = ids.length ? await selectMembers(ctx).where(inArray(id, ids)) : [];
  return new Map((await withPlans(ctx, rows)).map((member) => [member.id, member]));
}

/** One query fewer than `membersById`. */
export async function namesById(
  { db }: Context,
  ids: string[],
): Promise<Map<string, Pick<Member, 'handle' | 'displayName'>>> {
  const rows = ids.length
    ? await db.select({ id, handle, displayName }).from(users).where(inArray(id, ids))
    : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export const memberById = async (ctx: Context, userId: string): Promise<Member> =>
  found((await membersById(ctx, [userId])).get(userId));

const asHandle = (typed: string) => foldText(typed).replace(/^@/, '');

export async function memberByHandle(ctx: Context, typed: string): Promise<Member> {
  const wanted = found(handleSchema.safeParse(asHandle(typed)).data);
  const [member] = await withPlans(ctx, await selectMembers(ctx).where(eq(handle, wanted)));
  return found(member);
}

/** Members whose handle starts with the text, in order, so an exact match comes first. */
export async function searchMembers(ctx: Context, typed: string, limit: number): Promise<Member[]> {
  const prefix = asHandle(typed);
  if (!/^[\w.-]+$/.test(prefix)) return [];
  const rows = await selectMembers(ctx)
    .where(like(handle, `${prefix.replaceAll('_', '\\_')}%`))
    // The prefix index's own order, so that the search stops at the limit.
    .orderBy(sql`${handle} using ~<~`)
    .limit(limit);
  return withPlans(ctx, rows);
}

export async function getUser(ctx: Context, userId: string): Promise<User> {
  const [row] = await ctx.db.select().from(users).where(eq(id, userId));
  const { passwordHash: _passwordHash, createdAt, ...profile } = found(row);
  const { credits, freeTryOnsLeft, plan, premiumUntil } = await walletOf(ctx, userId);
  return {
    ...profile,
    credits,
    freeTryOnsLeft,
    plan,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

/** The member's id, or null once they are deleted. A deletion waits for the statement that uses this. */
export const idWhileMember = (userId: string): SQL =>
  sql`(select ${id} from ${users} where ${id} = ${userId} for key share)`;

export const hasMembers = async (ctx: Context): Promise<boolean> =>
  (await selectMembers(ctx).limit(1)).length > 0;
