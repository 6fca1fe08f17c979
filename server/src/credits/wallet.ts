import { eq, inArray, sql } from 'drizzle-orm';
import { FREE_TRY_ONS, SIGN_UP_CREDITS, type CreditReason, type Plan } from '#contract';
import { inTransaction, type Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { ledger, wallets } from './tables.ts';

export type Wallet = typeof wallets.$inferSelect & { plan: Plan };

type Entry = { userId: string; reason: CreditReason; refId: string | null };

const withPlan = ({ clock }: Context, wallet: typeof wallets.$inferSelect): Wallet => ({
  ...wallet,
  plan: wallet.premiumUntil && wallet.premiumUntil > clock.now() ? 'premium' : 'free',
});

const selectWallet = ({ db }: Context, userId: string) =>
  db.select().from(wallets).where(eq(wallets.userId, userId));

export async function walletOf(ctx: Context, userId: string): Promise<Wallet> {
  const [wallet] = await selectWallet(ctx, userId);
  return withPlan(ctx, found(wallet));
}

/** Inside a transaction, makes the member's other payments wait until it ends. */
export async function lockWallet(ctx: Context, userId: string): Promise<Wallet> {
  const [wallet] = await selectWallet(ctx, userId).for('update');
  return withPlan(ctx, found(wallet));
}

export async function plansOf(ctx: Context, userIds: string[]): Promise<Map<string, Plan>> {
  const rows = await ctx.db.select().from(wallets).where(inArray(wallets.userId, userIds));
  return new Map(rows.map((wallet) => [wallet.userId, withPlan(ctx, wallet).plan]));
}

/** The only way that a balance changes. False if the ledger already has this reason and reference. */
export const record = (ctx: Context, entry: Entry, delta: number): Promise<boolean> =>
  inTransaction(ctx, async (ctx) => {
    await lockWallet(ctx, entry.userId);
    const added = await ctx.db
      .insert(ledger)
      .values({ ...entry, delta, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!added.length) return false;
    await ctx.db
      .update(wallets)
      .set({ credits: sql`${wallets.credits} + ${delta}` })
      .where(eq(wallets.userId, entry.userId));
    return true;
  });

/** Adds credits once for each reason and reference. True if this call added them. */
export const grant = (ctx: Context, { credits, ...entry }: Entry & { credits: number }) =>
  record(ctx, entry, credits);

export async function changeFreeTryOns({ db }: Context, userId: string, change: 1 | -1): Promise<void> {
  await db
    .update(wallets)
    .set({ freeTryOnsLeft: sql`${wallets.freeTryOnsLeft} + ${change}` })
    .where(eq(wallets.userId, userId));
}

export async function setPremiumUntil(
  { db }: Context,
  userId: string,
  premiumUntil: Date | null,
): Promise<void> {
  await db.update(wallets).set({ premiumUntil }).where(eq(wallets.userId, userId));
}

export async function openWallet(ctx: Context, userId: string): Promise<void> {
  await ctx.db.insert(wallets).values({ userId, freeTryOnsLeft: FREE_TRY_ONS });
  await grant(ctx, { userId, credits: SIGN_UP_CREDITS, reason: 'signup', refId: null });
}
