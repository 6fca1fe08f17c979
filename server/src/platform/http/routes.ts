import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type {} from '@fastify/multipart';
import type {} from '@fastify/rate-limit';
import type {} from '@fastify/swagger';
import type {} from '@fastify/websocket';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Language } from '#contract';

export type Routes = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type SignedIn = { id: string; language: Language; sessionId: string };

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Has a browser drop the private pictures that it has kept. */
export const CLEAR_CACHE = { 'clear-site-data': '"cache"' };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start while a route leaves it out. */
    access: 'public' | 'member';
  }
  interface FastifyInstance {
    /** Aborts when the server starts to close, so that held answers do not keep it waiting. */
    closing: AbortSignal;
  }
  interface FastifyRequest {
    /** Set on routes whose access is `member`. */
    member: SignedIn;
  }
}
