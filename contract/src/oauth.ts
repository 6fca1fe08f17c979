import { z } from 'zod';
import { signUpSchema } from './accounts.ts';

export const OAUTH_PROVIDERS = ['apple', 'google'] as const;
export type OauthProvider = (typeof OAUTH_PROVIDERS)[number];

/** `GET /auth/providers`: which sign-ins this server accepts. Client ids are public. */
export const oauthProvidersSchema = z.object({
  apple: z.boolean(),
  google: z.object({ web: z.string(), ios: z.string(), android: z.string() }).partial(),
});
export type OauthProviders = z.infer<typeof oauthProvidersSchema>;

/** `POST /auth/nonce`: the id token must carry this, and it works once. */
export const oauthNonceSchema = z.object({ nonce: z.string() });

export const oauthSignInSchema = signUpSchema
  .pick({ displayName: true, language: true, inviteCode: true })
  .extend({
    provider: z.enum(OAUTH_PROVIDERS),
    idToken: z.string().min(1).max(8192),
    /** Apple's one-time code. It lets the server revoke the sign-in when the account is deleted. */
    authorizationCode: z.string().max(1024).optional(),
  });
export type OauthSignIn = z.input<typeof oauthSignInSchema>;
