import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Listener = { onMessage: (message: string) => void; onReconnect: () => void };

export type Database = {
  db: Db;
  /** For pg-boss, which also sends scripts of several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
};
