import { oauthNonceSchema, oauthProvidersSchema, oauthSignInSchema, sessionSchema } from '#contract';
import type { Context } from '../platform/context.ts';
import { addressOf } from '../platform/http/rateLimits.ts';
import type { Routes } from '../platform/http/routes.ts';
import { issueNonce } from './nonces.ts';
import { offeredProviders } from './providers.ts';
import { signInWithProvider } from './signIn.ts';

export function oauthRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/auth/providers',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Which of Apple and Google this server accepts',
        response: { 200: oauthProvidersSchema },
      },
    },
    () => offeredProviders(ctx.config),
  );

  app.post(
    '/auth/nonce',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A nonce to pass to Apple or Google; it works once, within an hour',
        response: { 200: oauthNonceSchema },
      },
    },
    async () => ({ nonce: await issueNonce(ctx) }),
  );

  app.post(
    '/auth/oauth',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in or up with an Apple or Google id token',
        body: oauthSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => signInWithProvider(ctx, request.body, addressOf(request)),
  );
}
