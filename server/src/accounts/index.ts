import { DAY } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { authRoutes } from './authRoutes.ts';
import { isAvatarOrCover } from './members.ts';
import { resetPassword } from './passwords.ts';
import { profileRoutes } from './profileRoutes.ts';
import { endExpiredSessions } from './sessions.ts';

export const accounts: Feature = {
  routes(app, ctx) {
    authRoutes(app, ctx);
    profileRoutes(app, ctx);
  },
  showsPicture: (ctx, _viewerId, url) => isAvatarOrCover(ctx, url),
  periodic: [{ name: 'end-expired-sessions', everySeconds: DAY, run: endExpiredSessions }],
  commands: [
    {
      usage: 'reset-password <email-or-handle>',
      description: 'give a member a new random password and sign them out everywhere',
      run: resetPassword,
    },
  ],
};
