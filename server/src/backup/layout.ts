import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS } from '../platform/database/migrations.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import type { Db } from '../platform/database/types.ts';

/*
 * A backup is a folder that is the same for every database and store: a file of JSON lines for each table, the
 * stored files, and a manifest. The manifest is written last, so a backup without one was cut short.
 */

export type Manifest = {
  /** How many migrations had run, which says what shape the rows have. */
  migrations: number;
  tables: string[];
};

export const ROWS_AT_A_TIME = 1000;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string) => join(folder, 'tables', `${table}.jsonl`);
export const filesPath = (folder: string) => join(folder, 'files');

export const knownMigrations = () => readMigrationFiles(MIGRATIONS);

export async function tableNames(db: Db): Promise<string[]> {
  const rows = await queryRows<{ tablename: string }>(
    db,
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ tablename }) => tablename);
}
