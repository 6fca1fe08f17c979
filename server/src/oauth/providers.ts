import type { OauthProvider, OauthProviders } from '#contract';
import type { Config } from '../platform/config.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export type Provider = { issuers: string[]; audiences: string[]; keysUrl: string };

export const offeredProviders = (config: Config): OauthProviders => ({
  apple: config.APPLE_CLIENT_ID !== undefined,
  google: {
    web: config.GOOGLE_WEB_CLIENT_ID,
    ios: config.GOOGLE_IOS_CLIENT_ID,
    android: config.GOOGLE_ANDROID_CLIENT_ID,
  },
});

export const describeProviders = (config: Config): Record<OauthProvider, Provider> => ({
  apple: {
    issuers: [APPLE_ISSUER],
    audiences: config.APPLE_CLIENT_ID ? [config.APPLE_CLIENT_ID] : [],
    keysUrl: `${config.APPLE_AUTH_URL}/keys`,
  },
  google: {
    // Google documents both forms.
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: Object.values(offeredProviders(config).google).filter(Boolean),
    keysUrl: config.GOOGLE_KEYS_URL,
  },
});
