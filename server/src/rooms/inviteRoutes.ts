import {
  idParamsSchema,
  inviteCodeHolderSchema,
  invitePreviewSchema,
  newInvitesSchema,
  pageQuerySchema,
  pageSchema,
  roomInviteSchema,
  roomSchema,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { seatOf } from './access.ts';
import { joinByCode, previewInvite } from './inviteCodes.ts';
import { acceptInvite, declineInvite, inviteBuddies, listInvites } from './invites.ts';

const config = { access: 'member' } as const;
const params = idParamsSchema;
const CODE_ATTEMPTS = { max: 60, timeWindow: '1 minute' };

export function inviteRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/rooms/:id/invites',
    {
      config,
      schema: { summary: 'Invite buddies to a room', params, body: newInvitesSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await inviteBuddies(ctx, seatOf(request), request.body.buddyIds);
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/invites',
    {
      config,
      schema: {
        summary: 'List your pending invites',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(roomInviteSchema) },
      },
    },
    ({ member, query }) => listInvites(ctx, member.id, query),
  );

  app.post(
    '/rooms/invites/:id/accept',
    { config, schema: { summary: 'Accept an invite', params, response: { 200: roomSchema } } },
    ({ member, params }) => acceptInvite(ctx, member.id, params.id),
  );

  app.delete(
    '/rooms/invites/:id',
    { config, schema: { summary: 'Decline an invite', params, response: NO_CONTENT } },
    async ({ member, params }, reply) => {
      await declineInvite(ctx, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/rooms/join',
    {
      config: { ...config, rateLimit: CODE_ATTEMPTS },
      schema: {
        summary: 'Join a room by its invite code',
        body: inviteCodeHolderSchema,
        response: { 200: roomSchema },
      },
    },
    ({ member, body }) => joinByCode(ctx, member.id, body.inviteCode),
  );

  app.get(
    '/invites/:inviteCode',
    {
      config: { access: 'public', rateLimit: CODE_ATTEMPTS },
      schema: {
        summary: 'See who is behind an invite or referral code',
        params: inviteCodeHolderSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ params }) => previewInvite(ctx, params.inviteCode),
  );
}
