import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { Database } from './types.ts';

/** Opens the database and brings its tables up to date. Only the driver in use is loaded. */
export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  if (config.DATABASE_URL) return (await import('./postgres.ts')).openPostgres(config.DATABASE_URL, log);
  return (await import('./embedded.ts')).openEmbedded(config.DATA_DIR);
}
