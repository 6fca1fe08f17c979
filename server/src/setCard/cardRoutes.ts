import {
  brandTallySchema,
  CARD_PICTURES,
  cardPictureRequestSchema,
  handleParamsSchema,
  pageQuerySchema,
  pageSchema,
  postListQuerySchema,
  postSchema,
  relatedMemberSchema,
  setCardSchema,
  userSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { getCard, listBrands, listBuddies } from './card.ts';
import { setCardPicture } from './cardPictures.ts';
import { listHighlights, listPosts } from './posts.ts';

export function cardRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/setcards/:handle',
    {
      config: { access: 'member' },
      schema: { summary: 'A member’s SetCard', params: handleParamsSchema, response: { 200: setCardSchema } },
    },
    ({ member, params }) => getCard(ctx, member.id, params.handle),
  );

  app.get(
    '/setcards/:handle/posts',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A SetCard’s posts',
        params: handleParamsSchema,
        querystring: postListQuerySchema,
        response: { 200: pageSchema(postSchema) },
      },
    },
    ({ member, params, query }) => listPosts(ctx, member.id, params.handle, query),
  );

  app.get(
    '/setcards/:handle/highlights',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The most liked of a SetCard’s recent posts',
        params: handleParamsSchema,
        response: { 200: pageSchema(postSchema) },
      },
    },
    ({ member, params }) => listHighlights(ctx, member.id, params.handle),
  );

  app.get(
    '/setcards/:handle/brands',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The brands in a member’s closet',
        params: handleParamsSchema,
        response: { 200: pageSchema(brandTallySchema) },
      },
    },
    ({ member, params }) => listBrands(ctx, member.id, params.handle),
  );

  app.get(
    '/setcards/:handle/buddies',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A member’s buddies',
        params: handleParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(relatedMemberSchema) },
      },
    },
    ({ member, params, query }) => listBuddies(ctx, member.id, params.handle, query),
  );

  for (const slot of CARD_PICTURES) {
    app.put(
      `/me/${slot}`,
      {
        config: { access: 'member', rateLimit: { max: 30, timeWindow: '1 minute' } },
        schema: {
          summary: `Crop one of your pictures into your ${slot}`,
          body: cardPictureRequestSchema,
          response: { 200: userSchema },
        },
      },
      ({ member, body }) => setCardPicture(ctx, member.id, slot, body),
    );
  }
}
