import {
  buddyListQuerySchema,
  idParamsSchema,
  memberSearchSchema,
  pageSchema,
  relatedMemberSchema,
  relationAnswerSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import type { Routes } from '../platform/http/routes.ts';
import { findMembers, listRelated } from './lists.ts';
import { befriend, part } from './relations.ts';

const memberPage = { 200: pageSchema(relatedMemberSchema) };
const relationChange = { params: idParamsSchema, response: { 200: relationAnswerSchema } };

export function buddyRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/members',
    {
      config: { access: 'member' },
      schema: { summary: 'Find members by handle', querystring: memberSearchSchema, response: memberPage },
    },
    ({ member, query }) => findMembers(ctx, member.id, query.q, query.limit),
  );

  app.get(
    '/buddies',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your buddies or buddy requests',
        querystring: buddyListQuerySchema,
        response: memberPage,
      },
    },
    ({ member, query }) =>
      listRelated(ctx, member.id, { memberId: member.id, relation: query.relation }, query),
  );

  app.put(
    '/buddies/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Send or accept a buddy request', ...relationChange },
    },
    async ({ member, params }) => ({ relation: await befriend(ctx, member.id, params.id) }),
  );

  app.delete(
    '/buddies/:id',
    {
      config: { access: 'member' },
      schema: { summary: 'Withdraw or decline a request, or remove a buddy', ...relationChange },
    },
    async ({ member, params }) => ({ relation: await part(ctx, member.id, params.id) }),
  );
}
