import { userPatchSchema, userSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { CLEAR_CACHE, NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { getUser } from './members.ts';
import { deleteAccount, updateProfile } from './profile.ts';

export function profileRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/me',
    {
      config: { access: 'member' },
      schema: { summary: 'The signed-in member', response: { 200: userSchema } },
    },
    ({ member }) => getUser(ctx, member.id),
  );

  app.patch(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Change the profile; an unusable body photo is a 422',
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    ({ member, body }) => updateProfile(ctx, member.id, body),
  );

  app.delete(
    '/me',
    {
      config: { access: 'member' },
      schema: { summary: 'Delete the account with all its content', response: NO_CONTENT },
    },
    async ({ member }, reply) => {
      await deleteAccount(ctx, member.id);
      return reply.code(204).headers(CLEAR_CACHE).send();
    },
  );
}
