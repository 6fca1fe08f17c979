import { sql, type SQL } from 'drizzle-orm';
import { HOUR, MINUTE } from './clock.ts';
import type { Context } from './context.ts';
import type { Feature } from './feature.ts';
import { dropEndedWindows } from './rateLimit.ts';

/** The embedded database has no background processes. Left alone, its dead rows and its log would only grow. */
const onEmbedded =
  (statement: SQL) =>
  async ({ config, db }: Context) => {
    if (!config.DATABASE_URL) await db.execute(statement);
  };

export const upkeep: Feature = {
  periodic: [
    { name: 'vacuum', everySeconds: HOUR, run: onEmbedded(sql`vacuum analyze`) },
    { name: 'checkpoint', everySeconds: 5 * MINUTE, run: onEmbedded(sql`checkpoint`) },
    { name: 'drop-rate-windows', everySeconds: 10 * MINUTE, run: dropEndedWindows },
  ],
};
