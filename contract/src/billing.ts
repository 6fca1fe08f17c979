import { z } from 'zod';
import { idSchema, timeSchema } from './common.ts';
import { PREMIUM_CREDITS } from './credits.ts';

export const PREMIUM_PERIOD_DAYS = 30;

export const BILLING_PLANS = {
  premium_monthly: { kind: 'subscription', credits: PREMIUM_CREDITS },
  credits_200: { kind: 'pack', credits: 200 },
  credits_500: { kind: 'pack', credits: 500 },
  credits_1500: { kind: 'pack', credits: 1500 },
} as const;
export type BillingPlanId = keyof typeof BILLING_PLANS;
export const BILLING_PLAN_IDS = Object.keys(BILLING_PLANS) as [BillingPlanId, ...BillingPlanId[]];

export const billingPlanSchema = z
  .object({ id: z.enum(BILLING_PLAN_IDS), kind: z.enum(['subscription', 'pack']), credits: z.int() })
  .meta({ id: 'BillingPlan' });
export type BillingPlan = z.infer<typeof billingPlanSchema>;

export const purchaseSchema = z.object({ planId: z.enum(BILLING_PLAN_IDS) });

export const SUBSCRIPTION_STATUSES = ['active', 'canceled', 'past_due'] as const;

/** `local` renews until it is cancelled; `operator` runs for the months that the operator granted. */
export const SUBSCRIPTION_PROVIDERS = ['local', 'operator'] as const;

export const subscriptionSchema = z
  .object({
    userId: idSchema,
    providerId: z.enum(SUBSCRIPTION_PROVIDERS),
    status: z.enum(SUBSCRIPTION_STATUSES),
    periodEnd: timeSchema,
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const billingStatusSchema = z.object({ subscription: subscriptionSchema.nullable() });
export type BillingStatus = z.infer<typeof billingStatusSchema>;
