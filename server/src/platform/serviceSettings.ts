import { z } from 'zod';

/** Settings for billing and for signing in with Apple and Google. A provider with no client id is off. */
export const serviceSettings = {
  LOCAL_BILLING: z.stringbool().optional(),

  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),

  /** The app's bundle identifier. */
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  /** The text of the .p8 file. */
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_AUTH_URL: z.url().default('https://appleid.apple.com/auth'),
};
