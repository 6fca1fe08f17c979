import {
  analysisRequestSchema,
  brandReadingSchema,
  careLabelReadingSchema,
  idParamsSchema,
  itemAnalysisSchema,
  itemPatchSchema,
  itemQuerySchema,
  itemSchema,
  newItemSchema,
  pageSchema,
  pictureRequestSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { analysePhoto, readCareLabel, suggestBrand } from './analysis.ts';
import { createItem, deleteItem, getItem, listItems, updateItem } from './items.ts';

const config = { access: 'member' } as const;

export function analysisRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/items/analyse',
    {
      config,
      schema: {
        summary: 'Cut a garment out of a photo and suggest its fields',
        body: analysisRequestSchema,
        response: { 200: itemAnalysisSchema },
      },
    },
    ({ member, body }) => analysePhoto(ctx, member.id, body),
  );

  app.post(
    '/items/read-brand',
    {
      config,
      schema: {
        summary: 'Read the brand from a cut-out',
        body: pictureRequestSchema,
        response: { 200: brandReadingSchema },
      },
    },
    async ({ member, body }) => ({ brand: await suggestBrand(ctx, member.id, body.url) }),
  );

  app.post(
    '/items/read-care-label',
    {
      config,
      schema: {
        summary: 'Read the text of a care label',
        body: pictureRequestSchema,
        response: { 200: careLabelReadingSchema },
      },
    },
    async ({ member, body }) => ({ text: await readCareLabel(ctx, member, body.url) }),
  );
}

export function itemRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/items',
    { config, schema: { summary: 'Add an item', body: newItemSchema, response: { 200: itemSchema } } },
    ({ member, body }) => createItem(ctx, member, body),
  );

  app.get(
    '/items',
    {
      config,
      schema: {
        summary: 'List or search my items',
        querystring: itemQuerySchema,
        response: { 200: pageSchema(itemSchema) },
      },
    },
    ({ member, query }) => listItems(ctx, member, query),
  );

  app.get(
    '/items/:id',
    { config, schema: { summary: 'Get an item', params: idParamsSchema, response: { 200: itemSchema } } },
    ({ member, params }) => getItem(ctx, member.id, params.id),
  );

  app.patch(
    '/items/:id',
    {
      config,
      schema: {
        summary: 'Change an item',
        params: idParamsSchema,
        body: itemPatchSchema,
        response: { 200: itemSchema },
      },
    },
    ({ member, params, body }) => updateItem(ctx, member, params.id, body),
  );

  app.delete(
    '/items/:id',
    {
      config,
      schema: {
        summary: 'Delete an item, and outfits that it leaves empty',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, params }, reply) => {
      await deleteItem(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
