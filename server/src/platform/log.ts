import { DrizzleQueryError } from 'drizzle-orm';
import { pino, stdSerializers, type Logger } from 'pino';
import type { Config } from './config.ts';

// A failed query's own message lists its parameters, which are members' data.
function serializeError(error: Error) {
  if (!(error instanceof DrizzleQueryError)) return stdSerializers.err(error);
  return { type: 'QueryError', message: error.cause?.message, query: error.query };
}

export const createLog = (config: Config): Logger =>
  pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, process.stderr);
