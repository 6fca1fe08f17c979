import { idParamsSchema, memberSchema, pageQuerySchema, pageSchema, reportRequestSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { block, listBlocked, unblock } from './blocks.ts';
import { fileReport } from './reports.ts';

export function moderationRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/blocks',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The members you blocked',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(memberSchema) },
      },
    },
    ({ member, query }) => listBlocked(ctx, member.id, query),
  );

  app.put(
    '/blocks/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Block a member', params: idParamsSchema, response: NO_CONTENT },
    },
    async ({ member, params }, reply) => {
      await block(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Unblock a member', params: idParamsSchema, response: NO_CONTENT },
    },
    async ({ member, params }, reply) => {
      await unblock(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/reports',
    {
      config: { access: 'member', rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: {
        summary: 'Report a post, a comment or a chat message',
        body: reportRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, body }, reply) => {
      await fileReport(ctx, member.id, body);
      return reply.code(204).send();
    },
  );
}
