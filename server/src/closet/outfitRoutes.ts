import { idParamsSchema, newOutfitSchema, outfitSchema, pageQuerySchema, pageSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { createOutfit, deleteOutfit, getOutfit, listOutfits } from './outfits.ts';

const config = { access: 'member' } as const;

export function outfitRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/outfits',
    { config, schema: { summary: 'Save an outfit', body: newOutfitSchema, response: { 200: outfitSchema } } },
    ({ member, body }) => createOutfit(ctx, member.id, body),
  );

  app.get(
    '/outfits',
    {
      config,
      schema: {
        summary: 'List my outfits',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(outfitSchema) },
      },
    },
    ({ member, query }) => listOutfits(ctx, member.id, query),
  );

  app.get(
    '/outfits/:id',
    { config, schema: { summary: 'Get an outfit', params: idParamsSchema, response: { 200: outfitSchema } } },
    ({ member, params }) => getOutfit(ctx, member.id, params.id),
  );

  app.delete(
    '/outfits/:id',
    { config, schema: { summary: 'Delete an outfit', params: idParamsSchema, response: NO_CONTENT } },
    async ({ member, params }, reply) => {
      await deleteOutfit(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
