import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operatorError.ts';
import { serviceSettings } from './serviceSettings.ts';

const path = z.string().transform((value) => resolve(value));
const count = z.coerce.number().int().min(1);

const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUST_PROXY: z.string().optional(),
  DATA_DIR: path.prefault('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  MODELS_DIR: path.prefault(join(envPaths('tryon-styling', { suffix: '' }).cache, 'models')),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  ENGINE_THREADS: count.optional(),
  MEMBER_STORAGE_MB: count.default(2000),
  RATE_LIMITS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  ...serviceSettings,
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new OperatorError(`A setting is not valid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
