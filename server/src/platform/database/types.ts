import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Listener = { onMessage: (message: string) => void; onReconnect: () => void };

export type Database = {
  db: Db;
  /** For pg-boss, which also sends scripts of several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs `setUp` while no other process changes the schema. */
  alone(setUp: () => Promise<void>): Promise<void>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
};
