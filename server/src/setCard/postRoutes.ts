import {
  IDEMPOTENCY_HEADER,
  idempotencyHeadersSchema,
  idParamsSchema,
  postDetailSchema,
  postPatchSchema,
  postRequestSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { deletePost, restorePost } from './deletion.ts';
import { editCaption, getPost } from './posts.ts';
import { publishPost } from './publish.ts';

const onePost = { params: idParamsSchema, response: { 200: postDetailSchema } };

export function postRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/posts',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Post a photo, a try-on or an outfit',
        headers: idempotencyHeadersSchema,
        body: postRequestSchema,
        response: { 200: postDetailSchema },
      },
    },
    ({ member, body, headers }) => publishPost(ctx, member.id, body, headers[IDEMPOTENCY_HEADER]),
  );

  app.get(
    '/posts/:id',
    { config: { access: 'member' }, schema: { summary: 'A post with its pieces', ...onePost } },
    ({ member, params }) => getPost(ctx, member.id, params.id),
  );

  app.patch(
    '/posts/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Change your caption', body: postPatchSchema, ...onePost },
    },
    ({ member, params, body }) => editCaption(ctx, member.id, params.id, body.caption),
  );

  app.delete(
    '/posts/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Delete your post', params: idParamsSchema, response: NO_CONTENT },
    },
    async ({ member, params }, reply) => {
      await deletePost(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/posts/:id/restore',
    { config: { access: 'member' }, schema: { summary: 'Undo the deletion of your post', ...onePost } },
    ({ member, params }) => restorePost(ctx, member.id, params.id),
  );
}
