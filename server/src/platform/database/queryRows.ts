import type { SQL } from 'drizzle-orm';
import type { Db } from './types.ts';

/** The rows of a raw query. Both drivers return `rows`, which drizzle's shared type does not say. */
export async function queryRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  const result = (await db.execute(query)) as { rows: Row[] };
  return result.rows;
}
