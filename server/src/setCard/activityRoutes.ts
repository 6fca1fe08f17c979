import { activitySchema, activitySeenSchema, newsSchema, pageQuerySchema, pageSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { getNews, listActivity, markSeen } from './activity.ts';

export function activityRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/activity',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Likes and comments on your posts',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(activitySchema) },
      },
    },
    ({ member, query }) => listActivity(ctx, member.id, query),
  );

  app.get(
    '/activity/news',
    {
      config: { access: 'member' },
      schema: { summary: 'How much is new for you', response: { 200: newsSchema } },
    },
    ({ member }) => getNews(ctx, member.id),
  );

  app.post(
    '/activity/seen',
    {
      config: { access: 'member' },
      schema: { summary: 'Mark your activity as seen', body: activitySeenSchema, response: NO_CONTENT },
    },
    async ({ member, body }, reply) => {
      await markSeen(ctx, member.id, body.until);
      return reply.code(204).send();
    },
  );
}
