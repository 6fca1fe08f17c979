import { logInSchema, passwordChangeSchema, sessionSchema, signUpSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { addressOf } from '../platform/http/rateLimits.ts';
import { CLEAR_CACHE, NO_CONTENT, type Routes } from '../platform/http/routes.ts';
import { changePassword, logIn } from './passwords.ts';
import { endSession } from './sessions.ts';
import { signUp } from './signUp.ts';

// A school or an office shares one address.
const PER_ADDRESS = { max: 120, timeWindow: '1 minute' };

export function authRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/auth/signup',
    {
      config: { access: 'public', rateLimit: PER_ADDRESS },
      schema: { summary: 'Create an account', body: signUpSchema, response: { 200: sessionSchema } },
    },
    (request) => signUp(ctx, request.body, addressOf(request)),
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public', rateLimit: PER_ADDRESS },
      schema: { summary: 'Sign in', body: logInSchema, response: { 200: sessionSchema } },
    },
    (request) => logIn(ctx, request.body, addressOf(request)),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'member' }, schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ member }, reply) => {
      await endSession(ctx, member.sessionId);
      return reply.code(204).headers(CLEAR_CACHE).send();
    },
  );

  app.post(
    '/me/password',
    {
      config: { access: 'member', rateLimit: { max: 10, timeWindow: '15 minutes' } },
      schema: {
        summary: 'Change the password and end all other sessions',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, body }, reply) => {
      await changePassword(ctx, member, body);
      return reply.code(204).send();
    },
  );
}
