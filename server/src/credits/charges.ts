import { and, eq, lt } from 'drizzle-orm';
import { quote, type PaidAction, type Quote } from '#contract';
import { addSeconds, DAY } from '../platform/clock.ts';
import { newId } from '../platform/columns.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { hashSecret } from '../platform/secrets.ts';
import { charges } from './tables.ts';
import { changeFreeTryOns, lockWallet, record, walletOf, type Wallet } from './wallet.ts';

const KEYS_LAST_SECONDS = 30 * DAY;

export type PaidCall = {
  userId: string;
  action: PaidAction;
  /** The client's Idempotency-Key. */
  key?: string;
  /** What was asked for. A key that comes back with another request is refused. */
  request: unknown;
};

type Charge = typeof charges.$inferSelect;

const hashOf = ({ request }: PaidCall) => hashSecret(JSON.stringify(request ?? null));

async function findEarlier({ db }: Context, call: PaidCall): Promise<Charge | undefined> {
  if (!call.key) return undefined;
  const [earlier] = await db
    .select()
    .from(charges)
    .where(
      and(
        eq(charges.userId, call.userId),
        eq(charges.action, call.action),
        eq(charges.idempotencyKey, call.key),
      ),
    );
  if (earlier && earlier.requestHash !== hashOf(call)) throw new AppError('idempotency_key_reused');
  return earlier;
}

function affordableQuote(action: PaidAction, wallet: Wallet): Quote {
  const cost = quote(action, wallet);
  if (cost.credits > wallet.credits) {
    throw new AppError('not_enough_credits', { cost: cost.credits, balance: wallet.credits });
  }
  return cost;
}

/** Before any work: the charge that this call repeats, or else a refusal if the member could not pay. */
export async function checkPaidCall(ctx: Context, call: PaidCall): Promise<Charge | undefined> {
  // Read in this order, a twin request that took the last credits in between is found as the earlier charge.
  const wallet = await walletOf(ctx, call.userId);
  const earlier = await findEarlier(ctx, call);
  if (!earlier) affordableQuote(call.action, wallet);
  return earlier;
}

/** Takes the payment, unless the call repeats an earlier one. Use its `id` for whatever was paid for. */
export const charge = (
  ctx: Context,
  call: PaidCall,
  answer?: unknown,
): Promise<Charge & { repeated: boolean }> =>
  inTransaction(ctx, async (ctx) => {
    const { userId, action, key } = call;
    const wallet = await lockWallet(ctx, userId);
    const earlier = await findEarlier(ctx, call);
    if (earlier) return { ...earlier, repeated: true };

    const cost = affordableQuote(action, wallet);
    const [made] = await ctx.db
      .insert(charges)
      .values({
        id: newId(),
        userId,
        action,
        ...cost,
        idempotencyKey: key,
        requestHash: hashOf(call),
        answer,
        createdAt: ctx.clock.now(),
      })
      .returning();
    if (cost.usesFreeTry) await changeFreeTryOns(ctx, userId, -1);
    if (cost.credits) await record(ctx, { userId, reason: action, refId: made.id }, -cost.credits);
    return { ...made, repeated: false };
  });

/** Gives back what a charge took, once. A free try-on that comes back shows in the ledger as a refund of 0. */
export const refund = (ctx: Context, chargeId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const [taken] = await ctx.db
      .update(charges)
      .set({ refunded: true })
      .where(and(eq(charges.id, chargeId), eq(charges.refunded, false)))
      .returning();
    if (!taken || (!taken.credits && !taken.usesFreeTry)) return;
    await record(ctx, { userId: taken.userId, reason: 'refund', refId: chargeId }, taken.credits);
    if (taken.usesFreeTry) await changeFreeTryOns(ctx, taken.userId, 1);
  });

export const dropOldCharges = ({ db, clock }: Context) =>
  db.delete(charges).where(lt(charges.createdAt, addSeconds(clock.now(), -KEYS_LAST_SECONDS)));
