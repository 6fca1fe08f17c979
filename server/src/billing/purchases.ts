import {
  BILLING_PLAN_IDS,
  BILLING_PLANS,
  type BillingPlan,
  type BillingPlanId,
  type BillingStatus,
} from '#contract';
import { grant } from '../credits/wallet.ts';
import { newId } from '../platform/columns.ts';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { hashSecret } from '../platform/secrets.ts';
import { isLocalBillingOn } from './localBilling.ts';
import { subscribe, subscriptionStatus } from './subscriptions.ts';

export const plansOnOffer = ({ config }: Context): BillingPlan[] =>
  isLocalBillingOn(config) ? BILLING_PLAN_IDS.map((id) => ({ id, ...BILLING_PLANS[id] })) : [];

/** A purchase that repeats its `key` adds nothing. */
export async function purchase(
  ctx: Context,
  userId: string,
  planId: BillingPlanId,
  key = newId(),
): Promise<BillingStatus> {
  if (!isLocalBillingOn(ctx.config)) throw new AppError('billing_off');
  const { kind, credits } = BILLING_PLANS[planId];
  if (kind === 'subscription') return subscribe(ctx, userId);
  await grant(ctx, { userId, credits, reason: 'purchase', refId: `${planId}:${hashSecret(key)}` });
  return subscriptionStatus(ctx, userId);
}
