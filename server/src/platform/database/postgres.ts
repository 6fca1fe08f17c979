import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { databaseCause } from '../errors.ts';
import { OperatorError } from '../operatorError.ts';
import { MIGRATIONS } from './migrations.ts';
import type { Database, Db, Listener } from './types.ts';

const DEADLOCK = '40P01';
const RECONNECT_MILLISECONDS = 500;

async function alone(settings: pg.ClientConfig, setUp: (client: pg.Client) => Promise<void>): Promise<void> {
  const client = new pg.Client(settings);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('tryon-styling migrations'))`);
    await setUp(client);
  } finally {
    await client.end();
  }
}

/** Listens on a connection of its own, and makes a new one whenever that is lost. Returns the way to stop. */
async function keepListening(settings: pg.ClientConfig, channel: string, listener: Listener, log: Logger) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect() {
    client = new pg.Client(settings);
    client.on('error', (err) => log.warn({ err }, 'Lost the connection for events'));
    client.on('notification', ({ payload }) => payload && listener.onMessage(payload));
    client.once('end', () => {
      retry = setTimeout(
        () => void connect().then(listener.onReconnect, () => client.end()),
        RECONNECT_MILLISECONDS,
      );
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await connect();
  return () => {
    clearTimeout(retry);
    return client.removeAllListeners('end').end();
  };
}

function onPool(pool: pg.Pool): Db {
  const db = drizzle({ client: pool, casing: 'snake_case' });

  // drizzle's own transactions never give back a connection that breaks at BEGIN, which would drain the pool.
  const attempt: typeof db.transaction = async (work, settings) => {
    const client = await pool.connect();
    return drizzle({ client, casing: 'snake_case' })
      .transaction(work, settings)
      .finally(() => client.release());
  };
  // Deleting an account locks rows in no set order. PostgreSQL ends a deadlock by undoing one side, which goes again.
  db.transaction = (work, settings) =>
    attempt(work, settings).catch((error: unknown) => {
      if (databaseCause(error).code !== DEADLOCK) throw error;
      return attempt(work, settings);
    });
  return db;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const settings = { connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 };
  await alone(settings, (client) => migrate(drizzle({ client }), MIGRATIONS));

  const pool = new pg.Pool(settings);
  // A broken connection reports to its client, and to the pool too while idle. Unheard, either ends the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => undefined);
  const listeners: (() => Promise<void>)[] = [];

  return {
    db: onPool(pool),
    executeSql: (text, values) => pool.query(text, values),
    alone: (setUp) => alone(settings, setUp),
    async listen(channel, listener) {
      listeners.push(await keepListening(settings, channel, listener, log));
    },
    async close() {
      await Promise.all([pool.end(), ...listeners.map((stop) => stop())]);
    },
  };
}
