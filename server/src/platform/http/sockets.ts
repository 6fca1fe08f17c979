import type { IncomingMessage } from 'node:http';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import { BEARER_PROTOCOL, FINAL_CLOSE_CODES } from '#contract';
import type { Context } from '../context.ts';
import { defineChannel } from '../events.ts';
import { isSignedIn } from './access.ts';
import type { Routes, SignedIn } from './routes.ts';

const MAX_MESSAGE_BYTES = 64 * 1024;
const PING_MILLISECONDS = 25_000;
const CLOSE_RECONNECT = 1012;

/** The topic is the session's id. */
export const sessionEnded = defineChannel('session-ended');

/** Drops a socket whose other end has gone without a word, as a phone does when it loses its network. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_MILLISECONDS);
  socket.once('close', () => clearInterval(timer));
}

/** `ws` has already closed a socket that broke the protocol or the size limit, with the code that says why. */
function endAfterError(err: NodeJS.ErrnoException, socket: WebSocket, { log }: FastifyRequest): void {
  if (err.code?.startsWith('WS_ERR_')) return log.info({ code: err.code }, 'A socket frame was refused');
  log.error({ err }, 'A socket failed');
  socket.terminate();
}

export async function acceptSockets(app: Routes, { events }: Context): Promise<void> {
  await app.register(websocket, {
    errorHandler: endAfterError,
    // Agreeing on `bearer` keeps the token, which follows it, out of the answer.
    options: {
      maxPayload: MAX_MESSAGE_BYTES,
      handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
    },
  });

  const members = new WeakMap<IncomingMessage, SignedIn>();
  app.addHook('preHandler', (request, _reply, done) => {
    if (request.ws && isSignedIn(request)) members.set(request.raw, request.member);
    done();
  });

  app.websocketServer.on('connection', (socket, request) => {
    keepAlive(socket);
    socket.once(
      'close',
      events.onGap(() => socket.close(CLOSE_RECONNECT)),
    );
    const member = members.get(request);
    if (!member) return;
    socket.once(
      'close',
      events.subscribe(sessionEnded, member.sessionId, () => socket.close(FINAL_CLOSE_CODES.signedOut)),
    );
  });
}
