import type { FastifyRequest } from 'fastify';
import { AppError } from '../errors.ts';
import type { Routes, SignedIn } from './routes.ts';

export type Authenticate = (token: string) => Promise<SignedIn | undefined>;

/** Browsers cannot set headers on a WebSocket, so there the token may come as the subprotocol after `bearer`. */
function tokenOf({ headers }: FastifyRequest): string | undefined {
  const offered = headers.authorization ?? headers['sec-websocket-protocol'] ?? '';
  return /^bearer[ ,]+(\S+)$/i.exec(offered)?.[1];
}

export const isSignedIn = (request: FastifyRequest): boolean => Boolean(request.member);

export function enforceAccess(app: Routes, authenticate: Authenticate): void {
  app.decorateRequest('member');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it`);
  });

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.access !== 'member') return;
    const token = tokenOf(request);
    const member = token && (await authenticate(token));
    if (!member) throw new AppError('unauthorized');
    request.member = member;
  });
}
