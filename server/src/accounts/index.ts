import { DAY } from '../platform/clock.ts';
import type { Feature } from '../platform/feature.ts';
import { authRoutes } from './authRoutes.ts';
import { resetPassword } from './passwords.ts';
import { showsAvatarOrCover } from './portraits.ts';
import { profileRoutes } from './profileRoutes.ts';
import { endExpiredSessions } from './sessions.ts';

export const accounts: Feature = {
  routes(app, ctx) {
    authRoutes(app, ctx);
    profileRoutes(app, ctx);
  },
  showsPicture: showsAvatarOrCover,
  periodic: [{ name: 'end-expired-sessions', everySeconds: DAY, run: endExpiredSessions }],
  commands: [
    {
      usage: 'reset-password <email-or-handle>',
      description: 'give a member a new random password and sign them out everywhere',
      run: resetPassword,
    },
  ],
};
