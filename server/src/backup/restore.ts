import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import { hasMembers } from '../accounts/members.ts';
import { PICTURES_FOLDER } from '../media/files.ts';
import type { Context } from '../platform/context.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import type { Db } from '../platform/database/types.ts';
import { copyFiles } from '../platform/files/copy.ts';
import { openDiskStore } from '../platform/files/disk.ts';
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

async function readManifest(folder: string): Promise<Manifest> {
  if (!existsSync(manifestPath(folder)))
    throw new OperatorError(`${folder} does not hold a complete backup.`);
  const manifest = JSON.parse(await readFile(manifestPath(folder), 'utf8')) as Manifest;
  if (manifest.migrations > knownMigrations().length) {
    throw new OperatorError('This backup was written by a newer release. Upgrade first.');
  }
  return manifest;
}

async function applyMigrations(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await db.execute(sql.raw(statement));
}

/** Rows point at each other in every direction, so foreign keys are checked only once all are in. */
async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{ table: string; name: string; definition: string }>(
    db,
    sql`select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
        from pg_constraint join pg_class on pg_class.oid = conrelid
        where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { table, name } of keys) {
    await db.execute(sql`alter table ${sql.identifier(table)} drop constraint ${sql.identifier(name)}`);
  }
  await work();
  for (const { table, name, definition } of keys) {
    await db.execute(
      sql`alter table ${sql.identifier(table)} add constraint ${sql.identifier(name)} ${sql.raw(definition)}`,
    );
  }
}

async function loadTable(db: Db, folder: string, table: string): Promise<void> {
  const name = sql.identifier(table);
  const insert = (lines: string[]) =>
    db.execute(
      sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${`[${lines.join()}]`}::text::json)`,
    );

  const batch: string[] = [];
  for await (const line of (await open(tablePath(folder, table))).readLines()) {
    if (batch.push(line) === ROWS_AT_A_TIME) await insert(batch.splice(0));
  }
  await insert(batch);
}

/** Rebuilds the tables as they were when the backup was written, fills them, and migrates them to the present. */
async function loadTables(db: Db, folder: string, manifest: Manifest): Promise<void> {
  const migrations = knownMigrations();
  for (const table of await tableNames(db))
    await db.execute(sql`drop table ${sql.identifier(table)} cascade`);
  await applyMigrations(db, migrations.slice(0, manifest.migrations));
  await withoutForeignKeys(db, async () => {
    for (const table of manifest.tables) await loadTable(db, folder, table);
  });
  await applyMigrations(db, migrations.slice(manifest.migrations));
}

export async function restoreBackup(ctx: Context, folder: string): Promise<string> {
  const manifest = await readManifest(folder);
  async function requireEmpty(db: Db) {
    if (!(await hasMembers({ ...ctx, db }))) return;
    throw new OperatorError('This database has members. Restore into a new DATA_DIR or an empty database.');
  }

  await requireEmpty(ctx.db);
  const fileCount = await copyFiles(openDiskStore(filesPath(folder)), ctx.files, PICTURES_FOLDER);
  await ctx.db.transaction(async (db) => {
    // Someone may have signed up while the files were copied.
    await requireEmpty(db);
    await loadTables(db, folder, manifest);
  });
  await ctx.db.execute(sql`analyze`);
  return `Restored ${manifest.tables.length} tables and ${fileCount} files`;
}
