import {
  billingPlanSchema,
  billingStatusSchema,
  IDEMPOTENCY_HEADER,
  idempotencyHeadersSchema,
  pageSchema,
  purchaseSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { plansOnOffer, purchase } from './purchases.ts';
import { cancelSubscription, subscriptionStatus } from './subscriptions.ts';

export function billingRoutes(app: Routes, ctx: Context): void {
  const response = { 200: billingStatusSchema };

  app.get(
    '/billing/plans',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Premium and the credit packs; empty where purchases are off',
        response: { 200: pageSchema(billingPlanSchema) },
      },
    },
    () => ({ items: plansOnOffer(ctx), nextCursor: null }),
  );

  app.get(
    '/billing/status',
    {
      config: { access: 'member' },
      schema: { summary: 'The subscription, if there has been one', response },
    },
    ({ member }) => subscriptionStatus(ctx, member.id),
  );

  app.post(
    '/billing/purchase',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Subscribe, or add a credit pack',
        headers: idempotencyHeadersSchema,
        body: purchaseSchema,
        response,
      },
    },
    ({ member, body, headers }) => purchase(ctx, member.id, body.planId, headers[IDEMPOTENCY_HEADER]),
  );

  app.post(
    '/billing/cancel',
    {
      config: { access: 'member' },
      schema: { summary: 'Stop renewing; Premium runs to the end of its period', response },
    },
    ({ member }) => cancelSubscription(ctx, member.id),
  );
}
