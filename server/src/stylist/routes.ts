import {
  gapAnalysisSchema,
  IDEMPOTENCY_HEADER,
  idempotencyHeadersSchema,
  pictureRequestSchema,
  shoppingCheckSchema,
  stylistRequestSchema,
  suggestionsSchema,
} from '#contract';
import { runPaid } from '../credits/paidCall.ts';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { analyseGaps, checkShopItem, suggestOutfits } from './advice.ts';

const config = { access: 'member' } as const;

export function stylistRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/stylist',
    {
      config,
      schema: {
        summary: 'Build three outfits for an occasion from my closet',
        headers: idempotencyHeadersSchema,
        body: stylistRequestSchema,
        response: { 200: suggestionsSchema },
      },
    },
    ({ member, headers, body }) =>
      runPaid(
        ctx,
        { userId: member.id, action: 'stylist', key: headers[IDEMPOTENCY_HEADER], request: body },
        () => suggestOutfits(ctx, member.id, body.occasion),
      ),
  );

  app.get(
    '/gaps',
    {
      config,
      schema: { summary: 'List the basics that my closet lacks', response: { 200: gapAnalysisSchema } },
    },
    ({ member }) => analyseGaps(ctx, member.id),
  );

  app.post(
    '/shopping-check',
    {
      config,
      schema: {
        summary: 'Tag a shop item and find what goes with it in my closet',
        headers: idempotencyHeadersSchema,
        body: pictureRequestSchema,
        response: { 200: shoppingCheckSchema },
      },
    },
    ({ member, headers, body }) =>
      runPaid(
        ctx,
        { userId: member.id, action: 'shopping_check', key: headers[IDEMPOTENCY_HEADER], request: body },
        () => checkShopItem(ctx, member.id, body.url),
      ),
  );
}
