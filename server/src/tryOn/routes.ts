import {
  fitSchema,
  IDEMPOTENCY_HEADER,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  tryOnPollSchema,
  tryOnRequestSchema,
  tryOnSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { adjustFit, deleteTryOn } from './changes.ts';
import { pollTryOn } from './progress.ts';
import { requestTryOn } from './request.ts';
import { listTryOns } from './tryOns.ts';

const USES_THE_ENGINE = { max: 120, timeWindow: '1 minute' };

export function tryOnRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/tryons',
    {
      config: { access: 'member', rateLimit: USES_THE_ENGINE },
      schema: {
        summary: 'Start a try-on; a refusal costs nothing',
        headers: idempotencyHeadersSchema,
        body: tryOnRequestSchema,
        response: { 200: tryOnSchema },
      },
    },
    ({ member, body, headers }) => requestTryOn(ctx, member.id, body, headers[IDEMPOTENCY_HEADER]),
  );

  app.get(
    '/tryons',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The member’s try-ons, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(tryOnSchema) },
      },
    },
    ({ member, query }) => listTryOns(ctx, member.id, query),
  );

  app.get(
    '/tryons/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A try-on; with `wait`, once it has moved past `stage`',
        params: idParamsSchema,
        querystring: tryOnPollSchema,
        response: { 200: tryOnSchema },
      },
    },
    ({ member, params, query }) => pollTryOn(ctx, member.id, params.id, query, app.closing),
  );

  app.post(
    '/tryons/:id/fit',
    {
      config: { access: 'member', rateLimit: USES_THE_ENGINE },
      schema: {
        summary: 'Redraw with another fit, at no cost',
        params: idParamsSchema,
        body: fitSchema,
        response: { 200: tryOnSchema },
      },
    },
    ({ member, params, body }) => adjustFit(ctx, member.id, params.id, body),
  );

  app.delete(
    '/tryons/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Delete a try-on, or cancel it with a refund',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, params }, reply) => {
      await deleteTryOn(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
