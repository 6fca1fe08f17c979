import { sql } from 'drizzle-orm';
import { HOUR, MINUTE } from './clock.ts';
import type { Context } from './context.ts';
import type { Feature } from './feature.ts';
import { dropEndedWindows } from './rateLimit.ts';

/** The embedded database has no autovacuum. */
async function vacuum({ config, db }: Context): Promise<void> {
  if (!config.DATABASE_URL) await db.execute(sql`vacuum analyze`);
}

export const upkeep: Feature = {
  periodic: [
    { name: 'vacuum', everySeconds: HOUR, run: vacuum },
    { name: 'drop-rate-windows', everySeconds: 10 * MINUTE, run: dropEndedWindows },
  ],
};
