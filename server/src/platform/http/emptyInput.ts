import type { Routes } from './routes.ts';

/** Many clients name a content type on every call. Fastify would refuse those that have no body to go with it. */
export function acceptEmptyBodies(app: Routes): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    done();
  });
}

/** Forms and URL templates send `?gallery=` for a filter that is not set. */
export function ignoreEmptyParameters(app: Routes): void {
  app.addHook('preValidation', (request, _reply, done) => {
    request.query = Object.fromEntries(
      Object.entries(request.query ?? {}).filter(([, value]) => value !== ''),
    );
    done();
  });
}
