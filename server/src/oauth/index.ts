import { HOUR, MINUTE } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { queueAppleRevocation, revokeAppleTokens } from './apple.ts';
import { dropExpiredNonces } from './nonces.ts';
import { oauthRoutes } from './routes.ts';

export const oauth: Feature = {
  routes: oauthRoutes,
  onDeleteAccount: queueAppleRevocation,
  periodic: [
    { name: 'drop-expired-nonces', everySeconds: HOUR, run: dropExpiredNonces },
    { name: 'revoke-apple-tokens', everySeconds: MINUTE, run: revokeAppleTokens },
  ],
};
