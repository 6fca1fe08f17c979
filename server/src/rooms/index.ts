import type { Feature } from '../platform/feature.ts';
import { findMessage, removeMessage } from './chat.ts';
import { withdrawContent } from './deletedContent.ts';
import { leaveEveryRoom, separate } from './departures.ts';
import { welcomeInvitee } from './inviteCodes.ts';
import { inviteRoutes } from './inviteRoutes.ts';
import { socketRoutes } from './live/routes.ts';
import { isOnCanvasOf } from './pictures.ts';
import { roomRoutes } from './routes.ts';

export const rooms: Feature = {
  routes(app, ctx) {
    roomRoutes(app, ctx);
    inviteRoutes(app, ctx);
    socketRoutes(app, ctx);
  },
  reportable: { message: { find: findMessage, remove: removeMessage } },
  showsPicture: isOnCanvasOf,
  async onSignUp(ctx, { userId, inviteCode, address }) {
    if (inviteCode) await welcomeInvitee(ctx, userId, inviteCode, address);
  },
  onBlock: (ctx, { blockerId, blockedId }) => separate(ctx, blockerId, blockedId),
  onDeleteContent: withdrawContent,
  onDeleteAccount: leaveEveryRoom,
};
