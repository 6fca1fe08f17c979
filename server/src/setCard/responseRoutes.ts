import {
  commentRequestSchema,
  commentSchema,
  IDEMPOTENCY_HEADER,
  idempotencyHeadersSchema,
  idParamsSchema,
  likeStateSchema,
  pageQuerySchema,
  pageSchema,
  relatedMemberSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { addComment, deleteComment, listComments } from './comments.ts';
import { like, listLikers, unlike } from './likes.ts';

const likeChange = { params: idParamsSchema, response: { 200: likeStateSchema } };
const listOfPost = { params: idParamsSchema, querystring: pageQuerySchema };

/** How members respond to a post: likes and comments. */
export function responseRoutes(app: Routes, ctx: Context): void {
  app.put(
    '/posts/:id/like',
    { config: { access: 'member' }, schema: { summary: 'Like a post', ...likeChange } },
    ({ member, params }) => like(ctx, member.id, params.id),
  );

  app.delete(
    '/posts/:id/like',
    { config: { access: 'member' }, schema: { summary: 'Take your like back', ...likeChange } },
    ({ member, params }) => unlike(ctx, member.id, params.id),
  );

  app.get(
    '/posts/:id/likes',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Who liked a post',
        ...listOfPost,
        response: { 200: pageSchema(relatedMemberSchema) },
      },
    },
    ({ member, params, query }) => listLikers(ctx, member.id, params.id, query),
  );

  app.get(
    '/posts/:id/comments',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The comments on a post',
        ...listOfPost,
        response: { 200: pageSchema(commentSchema) },
      },
    },
    ({ member, params, query }) => listComments(ctx, member.id, params.id, query),
  );

  app.post(
    '/posts/:id/comments',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Comment on a post',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: commentRequestSchema,
        response: { 200: commentSchema },
      },
    },
    ({ member, params, body, headers }) =>
      addComment(ctx, member.id, {
        postId: params.id,
        text: body.text,
        requestKey: headers[IDEMPOTENCY_HEADER],
      }),
  );

  app.delete(
    '/comments/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Delete your comment, or one on your post',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, params }, reply) => {
      await deleteComment(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );
}
