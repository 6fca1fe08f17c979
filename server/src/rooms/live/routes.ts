import { idParamsSchema, INVITES_SOCKET_PATH, roomSocketPath } from '#contract';
import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { seatOf } from '../access.ts';
import { inviteNotices } from '../notices.ts';
import { takeActions } from './actions.ts';
import { feedRoom } from './feed.ts';
import { openLine } from './line.ts';

export function socketRoutes(app: Routes, ctx: Context): void {
  // Each socket has its own allowance of events, so the number of handshakes is limited as well.
  const config = { access: 'member', rateLimit: { max: 120, timeWindow: '1 minute' } } as const;

  app.get(
    roomSocketPath(':id'),
    {
      websocket: true,
      config,
      schema: { summary: 'WebSocket: take part in a room', params: idParamsSchema },
    },
    (socket, request) => {
      const seat = seatOf(request);
      const line = openLine(ctx, socket, request.member.language);
      feedRoom(ctx, seat, line);
      takeActions(ctx, seat, line);
    },
  );

  app.get(
    INVITES_SOCKET_PATH,
    { websocket: true, config, schema: { summary: 'WebSocket: hear when your invites change' } },
    (socket, { member }) => {
      const line = openLine(ctx, socket, member.language);
      const sendChanged = () => line.send({ type: 'invites.changed' });
      socket.once('close', ctx.events.subscribe(inviteNotices, member.id, sendChanged));
      // Invites may have come while the client was away.
      sendChanged();
    },
  );
}
