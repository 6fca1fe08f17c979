import type { WebSocket } from '@fastify/websocket';
import {
  type Heartbeat,
  HEARTBEAT_SECONDS,
  type InvitesEvent,
  type Language,
  type ServerEvent,
} from '#contract';
import type { Context } from '../../platform/context.ts';
import { toAppError } from '../../platform/toAppError.ts';

// A client this far behind is better served by the snapshot that it gets on reconnecting.
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

/** The sending side of one member's socket. */
export type Line = {
  socket: WebSocket;
  send(event: ServerEvent | InvitesEvent | Heartbeat): void;
  refuse(error: unknown, id?: string): void;
};

export function openLine({ log }: Context, socket: WebSocket, language: Language): Line {
  const send: Line['send'] = (event) => {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  };
  const refuse: Line['refuse'] = (error, id) => {
    const refusal = toAppError(error);
    if (refusal.code === 'internal') log.error({ err: error }, 'A room event failed');
    send({ type: 'error', id, ...refusal.toBody(language) });
  };

  // Browsers hide pings from scripts, so this is how a client tells a quiet room from a dead connection.
  const heartbeat = setInterval(() => send({ type: 'heartbeat' }), HEARTBEAT_SECONDS * 1000);
  socket.once('close', () => clearInterval(heartbeat));
  return { socket, send, refuse };
}
