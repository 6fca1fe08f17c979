import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { APP_PATH } from '#contract';
import type { Routes } from './routes.ts';

const WEB_BUILD = fileURLToPath(new URL('../../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const sendPage = (_request: unknown, reply: FastifyReply) => reply.sendFile('index.html');

/** The app's web build. Register it as a plugin, so that only its files are compressed. */
export async function serveWebApp(app: Routes): Promise<void> {
  if (!existsSync(join(WEB_BUILD, 'index.html'))) return;

  await app.register(compress, { globalDecompression: false });
  await app.register(serveStatic, {
    root: WEB_BUILD,
    serve: false,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  for (const path of ['/', APP_PATH, `${APP_PATH}/*`]) app.get(path, options, sendPage);
  app.get<{ Params: { '*': string } }>('/*', options, ({ params }, reply) => reply.sendFile(params['*']));
}
