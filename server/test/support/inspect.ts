import { sql } from 'drizzle-orm';
import type { CreditTx, Page, User } from '#contract';
import type { Context } from '../../src/platform/context.ts';
import { queryRows } from '../../src/platform/database/queryRows.ts';
import { expectOk, type Client } from './client.ts';

export async function allPages<Entry>(member: Client, path: string, limit = 100): Promise<Entry[]> {
  const entries: Entry[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Entry> = expectOk(await member.get(`${path}?limit=${limit}&cursor=${cursor}`));
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}

export async function accountOf(member: Client) {
  const ledger = await allPages<CreditTx>(member, '/credits/ledger');
  const { credits, freeTryOnsLeft } = expectOk(await member.get<User>('/me'));
  return { credits, freeTryOnsLeft, ledger, ledgerSum: ledger.reduce((sum, { delta }) => sum + delta, 0) };
}

export async function storedFiles({ files }: Context): Promise<string[]> {
  const keys = [];
  for await (const key of files.list('pictures')) keys.push(key);
  return keys.sort();
}

/** The tables, of any feature, with a row in which the text appears. */
export async function tablesMentioning({ db }: Context, text: string): Promise<string[]> {
  const tables = await queryRows<{ schemaname: string; tablename: string }>(
    db,
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  const mentioning = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const rows = await queryRows(
      db,
      sql`select 1 from ${table} entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rows.length) mentioning.push(tablename);
  }
  return mentioning;
}
