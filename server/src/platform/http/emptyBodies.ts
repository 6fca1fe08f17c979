import type { Routes } from './routes.ts';

/** Many clients name a content type on every call. Fastify would refuse those that have no body to go with it. */
export function acceptEmptyBodies(app: Routes): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    done();
  });
}
