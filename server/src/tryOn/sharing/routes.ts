import { idParamsSchema, pageQuerySchema, pageSchema, shareLinkSchema } from '#contract';
import type { Context } from '../../platform/context.ts';
import { publicUrl } from '../../platform/http/publicUrl.ts';
import { NO_CONTENT, type Routes } from '../../platform/http/routes.ts';
import { listShareLinks, revokeShareLink, shareTryOn } from './links.ts';

export function shareRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/tryons/:id/share',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The try-on’s public link, made if it has none',
        params: idParamsSchema,
        response: { 200: shareLinkSchema },
      },
    },
    (request) => shareTryOn(ctx, request.member.id, request.params.id, publicUrl(ctx.config, request)),
  );

  app.get(
    '/shares',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The member’s public links, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(shareLinkSchema) },
      },
    },
    (request) => listShareLinks(ctx, request.member.id, request.query, publicUrl(ctx.config, request)),
  );

  app.delete(
    '/shares/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Revoke a public link', params: idParamsSchema, response: NO_CONTENT },
    },
    async ({ member, params }, reply) => {
      await revokeShareLink(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
