import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { countAttempt, rateLimited } from '../rateLimit.ts';
import { isSignedIn } from './access.ts';
import type { Routes } from './routes.ts';

const WRITES_PER_MINUTE = 600;

/** The client's address; for IPv6 its network, since one client has many addresses. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

function keyOf(request: FastifyRequest): string {
  const caller = isSignedIn(request) ? request.member.id : addressOf(request);
  return `${request.method} ${request.routeOptions.url} ${caller}`;
}

// Counting is itself a write, so a read is counted only where its route sets a limit.
const isPlainRead = ({ method, routeOptions }: FastifyRequest) =>
  ['GET', 'HEAD'].includes(method) && !routeOptions.config.rateLimit;

export async function limitRequests(app: Routes, ctx: Context): Promise<void> {
  if (!ctx.config.RATE_LIMITS) return;

  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done, milliseconds) => {
      countAttempt(ctx, key, milliseconds / 1000).then(
        ({ attempts, millisecondsLeft }) => done(null, { current: attempts, ttl: millisecondsLeft }),
        done,
      );
    };
    child = () => this;
  }

  await app.register(rateLimit, {
    store: DatabaseStore,
    max: WRITES_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: keyOf,
    allowList: isPlainRead,
    errorResponseBuilder: (_request, { max, ttl }) => rateLimited(max, ttl),
  });
}
