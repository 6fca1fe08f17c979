import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorBodySchema } from '#contract';
import packageJson from '../../../../package.json' with { type: 'json' };
import type { Routes } from './routes.ts';

export async function describeApi(app: Routes): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: packageJson.name, description: packageJson.description, version: packageJson.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema = {}, ...rest }) {
      const security = rest.route.config?.access === 'member' ? [{ bearer: [] }] : [];
      const response = { ...(schema.response as object | undefined), default: errorBodySchema };
      return jsonSchemaTransform({ ...rest, schema: { ...schema, security, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
