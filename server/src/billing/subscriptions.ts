import { and, eq, lte } from 'drizzle-orm';
import { PREMIUM_CREDITS, PREMIUM_PERIOD_DAYS, type BillingStatus } from '#contract';
import { grant, lockWallet, setPremiumUntil } from '../credits/wallet.ts';
import { addSeconds, DAY, HOUR } from '../platform/clock.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { isLocalBillingOn } from './localBilling.ts';
import { subscriptions } from './tables.ts';

const PERIOD_SECONDS = PREMIUM_PERIOD_DAYS * DAY;

type Row = typeof subscriptions.$inferSelect;

/** Renewing a little early leaves no moment between two periods in which a try-on would cost credits. */
const renewalHorizon = ({ clock }: Context) => addSeconds(clock.now(), HOUR);

const isRunning = ({ clock }: Context, row: Row | undefined): row is Row =>
  row !== undefined && row.periodEnd > clock.now();

async function grantNextPeriod(ctx: Context, row: Row): Promise<Row> {
  const periodEnd = addSeconds(row.periodEnd, PERIOD_SECONDS);
  const refId = periodEnd.toISOString();
  await grant(ctx, { userId: row.userId, credits: PREMIUM_CREDITS, reason: 'premium_grant', refId });
  return { ...row, periodEnd };
}

/** Goes through every renewal that is due, so that downtime loses none. */
async function catchUp(ctx: Context, row: Row): Promise<Row> {
  if (row.periodEnd > renewalHorizon(ctx)) return row;
  if (row.giftedPeriods > 0) {
    return catchUp(ctx, await grantNextPeriod(ctx, { ...row, giftedPeriods: row.giftedPeriods - 1 }));
  }
  if (row.status !== 'active') return row;
  if (row.providerId === 'operator') return { ...row, status: 'canceled' };
  if (!isLocalBillingOn(ctx.config)) return { ...row, status: 'past_due' };
  return catchUp(ctx, await grantNextPeriod(ctx, row));
}

/** Brings the subscription up to date, applies `edit` and stores it. One runs at a time for each member. */
const update = (
  ctx: Context,
  userId: string,
  edit: (row: Row | undefined) => Row | undefined,
): Promise<BillingStatus> =>
  inTransaction(ctx, async (ctx) => {
    await lockWallet(ctx, userId);
    const [stored] = await ctx.db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
    const edited = edit(stored && (await catchUp(ctx, stored)));
    if (!edited) return { subscription: null };

    const row = await catchUp(ctx, edited);
    await ctx.db
      .insert(subscriptions)
      .values(row)
      .onConflictDoUpdate({ target: subscriptions.userId, set: row });
    const { giftedPeriods, periodEnd, ...subscription } = row;
    await setPremiumUntil(ctx, userId, addSeconds(periodEnd, giftedPeriods * PERIOD_SECONDS));
    return { subscription: { ...subscription, periodEnd: periodEnd.toISOString() } };
  });

/** The running subscription, or one whose first period is due now. */
const runningOrNew = (ctx: Context, userId: string, row: Row | undefined): Row =>
  isRunning(ctx, row)
    ? row
    : { userId, providerId: 'operator', status: 'active', periodEnd: ctx.clock.now(), giftedPeriods: 0 };

export const subscriptionStatus = (ctx: Context, userId: string) => update(ctx, userId, (row) => row);

/** Subscribing again before the period ends only turns renewal back on, so it brings no second grant. */
export const subscribe = (ctx: Context, userId: string) =>
  update(ctx, userId, (row) => ({
    ...runningOrNew(ctx, userId, row),
    providerId: 'local',
    status: 'active',
  }));

/** Months that the operator granted stay. */
export const cancelSubscription = (ctx: Context, userId: string) =>
  update(
    ctx,
    userId,
    (row) =>
      row && (row.giftedPeriods > 0 ? { ...row, providerId: 'operator' } : { ...row, status: 'canceled' }),
  );

export const giftPremium = (ctx: Context, userId: string, periods: number) =>
  update(ctx, userId, (stored) => {
    const row = runningOrNew(ctx, userId, stored);
    const providerId = row.status === 'active' ? row.providerId : 'operator';
    return { ...row, providerId, status: 'active', giftedPeriods: row.giftedPeriods + periods };
  });

export async function renewDueSubscriptions(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ userId: subscriptions.userId })
    .from(subscriptions)
    .where(and(eq(subscriptions.status, 'active'), lte(subscriptions.periodEnd, renewalHorizon(ctx))));
  for (const { userId } of due) await subscriptionStatus(ctx, userId);
}
