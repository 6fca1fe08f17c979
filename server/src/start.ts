import type { AddressInfo } from 'node:net';
import { authenticate } from './accounts/sessions.ts';
import type { Context } from './platform/context.ts';
import { createHttp } from './platform/http/index.ts';
import { OperatorError } from './platform/operatorError.ts';

export async function startHttp(ctx: Context) {
  const { HOST, PORT } = ctx.config;
  const app = await createHttp(ctx, (token) => authenticate(ctx, token));
  await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen') throw error;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${error.code}). Choose another PORT or HOST.`);
  });
  return { app, port: (app.server.address() as AddressInfo).port };
}

export async function startJobs(ctx: Context): Promise<void> {
  for (const feature of ctx.features) await feature.work?.(ctx);
}
