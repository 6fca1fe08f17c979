import { z } from 'zod';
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

/** Many languages write an unset field as null. Where null has no meaning of its own, it counts as left out. */
export function ignoreNullFields(app: Routes): void {
  app.addHook('preValidation', ({ body, routeOptions }, _reply, done) => {
    const schema = routeOptions.schema?.body;
    if (schema instanceof z.ZodObject && body instanceof Object) {
      for (const [name, field] of Object.entries<z.ZodType>(schema.shape)) {
        if (Reflect.get(body, name) === null && !field.safeParse(null).success)
          Reflect.deleteProperty(body, name);
      }
    }
    done();
  });
}
