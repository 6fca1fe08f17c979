import { EventEmitter } from 'node:events';
import { type SQL, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Db } from './database/types.ts';

const POSTGRES_CHANNEL = 'tryon_events';
const GAP = Symbol('gap');

/** `payload` is never set: it only carries the type. */
export type Channel<Payload> = { name: string; payload?: Payload };

export const defineChannel = <Payload = null>(name: string): Channel<Payload> => ({ name });

type Unsubscribe = () => void;

export type Events = {
  subscribe<Payload>(
    channel: Channel<Payload>,
    topic: string,
    handle: (payload: Payload) => unknown,
  ): Unsubscribe;
  /** Called when the database is back after a break, during which events may have been missed. */
  onGap(handle: () => void): Unsubscribe;
};

const addressOf = (channel: { name: string }, topic: string) => `${channel.name}/${topic}`;

/** `publish` as an expression, for a statement that works out the payload's JSON itself. */
export const publication = (channel: { name: string }, topic: string, payload: SQL): SQL =>
  sql`pg_notify(${POSTGRES_CHANNEL}, json_build_array(${addressOf(channel, topic)}::text, ${payload})::text)`;

export const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::json`;

/** Reaches every server when the transaction commits. PostgreSQL carries less than 8000 bytes. */
export async function publish<Payload>(
  { db }: { db: Db },
  channel: Channel<Payload>,
  topic: string,
  payload: NoInfer<Payload>,
): Promise<void> {
  await db.execute(sql`select ${publication(channel, topic, asJson(payload))}`);
}

export async function openEvents(database: Database, log: Logger): Promise<Events> {
  const emitter = new EventEmitter().setMaxListeners(0);
  await database.listen(POSTGRES_CHANNEL, {
    onMessage: (message) => emitter.emit(...(JSON.parse(message) as [string, unknown])),
    onReconnect: () => emitter.emit(GAP),
  });

  function listen<Payload>(address: string | symbol, handle: (payload: Payload) => unknown): Unsubscribe {
    const listener = (payload: Payload) => {
      Promise.resolve(payload)
        .then(handle)
        .catch((err: unknown) => log.error({ err }, 'An event handler failed'));
    };
    emitter.on(address, listener);
    return () => void emitter.off(address, listener);
  }

  return {
    subscribe: (channel, topic, handle) => listen(addressOf(channel, topic), handle),
    onGap: (handle) => listen(GAP, handle),
  };
}
