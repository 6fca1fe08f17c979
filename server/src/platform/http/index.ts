import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { AppError } from '../errors.ts';
import { enforceAccess, type Authenticate } from './access.ts';
import { drainOnClose } from './closing.ts';
import { acceptEmptyBodies, ignoreEmptyParameters, ignoreNullFields } from './emptyInput.ts';
import { answerError, BODY_LIMIT_KILOBYTES } from './errorHandler.ts';
import { describeApi } from './openApi.ts';
import { limitRequests } from './rateLimits.ts';
import type { Routes } from './routes.ts';
import { acceptSockets } from './sockets.ts';
import { serveWebApp } from './webApp.ts';

const OWN_AND_LOCAL = ["'self'", 'data:', 'blob:'];

async function protect(app: Routes): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The web app shows picked and fetched pictures from blob: URLs, and may be served over plain HTTP.
      directives: { imgSrc: OWN_AND_LOCAL, connectSrc: OWN_AND_LOCAL, upgradeInsecureRequests: null },
    },
    // Any opener policy would cut Google's pop-up off from its opener when it comes back to this origin.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Any origin may call: no cookie is involved, so a page can only use a token that it already has.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
}

function addHealthCheck(app: Routes, { db }: Context): void {
  const schema = {
    summary: 'Whether the server is ready',
    response: { 200: z.object({ status: z.string() }) },
  };
  app.get('/health', { config: { access: 'public' }, schema }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}

export async function createHttp(ctx: Context, authenticate: Authenticate): Promise<Routes> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    trustProxy: ctx.config.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_KILOBYTES * 1024,
    requestTimeout: 120_000,
    // Fastify's own lines hold whole URLs, and a share link's URL is its secret.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new AppError('not_found'), request, reply));
  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, milliseconds: Math.round(elapsedTime) });
    done();
  });

  drainOnClose(app);
  acceptEmptyBodies(app);
  ignoreEmptyParameters(app);
  ignoreNullFields(app);
  await protect(app);
  await acceptSockets(app, ctx);
  enforceAccess(app, authenticate);
  await limitRequests(app, ctx);
  await describeApi(app);
  addHealthCheck(app, ctx);
  for (const feature of ctx.features) {
    await app.register(async (scope: Routes) => feature.routes?.(scope, ctx));
  }
  await app.register(serveWebApp);
  return app;
}
