import type { FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';

/** Where links that members pass on should point: PUBLIC_URL, or else wherever this request was sent. */
export const publicUrl = (config: Config, request: FastifyRequest): string =>
  config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
