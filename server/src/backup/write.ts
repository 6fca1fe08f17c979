import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { PICTURES_FOLDER } from '../media/files.ts';
import type { Context } from '../platform/context.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import type { Db } from '../platform/database/types.ts';
import { copyFiles } from '../platform/files/copy.ts';
import { openDiskStore } from '../platform/files/disk.ts';
import { makeFolder, writeWhole } from '../platform/files/durable.ts';
import { OperatorError } from '../platform/operatorError.ts';
import {
  filesPath,
  knownMigrations,
  manifestPath,
  ROWS_AT_A_TIME,
  tableNames,
  tablePath,
  type Manifest,
} from './layout.ts';

async function* linesOf(db: Db, table: string): AsyncIterable<string> {
  await db.execute(
    sql`declare dump cursor for select to_jsonb(entry)::text as line from ${sql.identifier(table)} entry`,
  );
  const next = () => queryRows<{ line: string }>(db, sql.raw(`fetch ${ROWS_AT_A_TIME} from dump`));
  for (let rows = await next(); rows.length; rows = await next())
    yield rows.map(({ line }) => `${line}\n`).join('');
  await db.execute(sql`close dump`);
}

async function writeTables(db: Db, folder: string): Promise<string[]> {
  const tables = await tableNames(db);
  for (const table of tables) await writeWhole(tablePath(folder, table), linesOf(db, table));
  return tables;
}

export async function writeBackup({ db, files }: Context, folder: string): Promise<string> {
  await makeFolder(folder);
  if ((await readdir(folder)).length) throw new OperatorError(`${folder} is not empty. Name a new folder.`);

  // One snapshot for all tables. Files follow, since a picture is stored before anything points at it.
  const tables = await db.transaction((db) => writeTables(db, folder), { isolationLevel: 'repeatable read' });
  const fileCount = await copyFiles(files, openDiskStore(filesPath(folder)), PICTURES_FOLDER);
  const manifest: Manifest = { migrations: knownMigrations().length, tables };
  await writeWhole(manifestPath(folder), `${JSON.stringify(manifest, null, 2)}\n`);
  return `Wrote ${tables.length} tables and ${fileCount} files to ${folder}`;
}
