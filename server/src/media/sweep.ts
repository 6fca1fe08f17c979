import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { addSeconds, DAY } from '../platform/clock.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import { folderOf } from './files.ts';
import { pictures } from './tables.ts';

const BATCH_SIZE = 500;
// Few enough that the embedded database's one connection is soon free again.
const REMOVED_AT_ONCE = 25;

/** True for a picture that no `pictureColumn()` holds. The database's own catalogue says which those are. */
async function isUnused({ db }: Context): Promise<SQL | undefined> {
  const holders = await queryRows<{ table: string; column: string }>(
    db,
    sql`select relname as table, attname as column from pg_constraint
        join pg_class on pg_class.oid = conrelid
        join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where confrelid = 'pictures'::regclass and confdeltype = 'a'`,
  );
  return and(
    ...holders.map(
      ({ table, column }) =>
        sql`not exists (select from ${sql.identifier(table)} holder where holder.${sql.identifier(column)} = pictures.url)`,
    ),
  );
}

/** The rows stay, to be tried again, unless the files really go. */
const remove = (ctx: Context, urls: string[], unused: SQL | undefined) =>
  inTransaction(ctx, async ({ db, files }) => {
    const removed = await db
      .delete(pictures)
      .where(and(inArray(pictures.url, urls), unused))
      .returning({ url: pictures.url });
    await Promise.all(removed.map(({ url }) => files.removeFolder(folderOf(url))));
  });

async function removeAllUnused(ctx: Context, condition: SQL): Promise<void> {
  const unused = await isUnused(ctx);
  const nextBatch = () =>
    ctx.db.select({ url: pictures.url }).from(pictures).where(and(condition, unused)).limit(BATCH_SIZE);
  // Removing a photo frees its cut-outs, so a short batch is not the end.
  for (let batch = await nextBatch(); batch.length; batch = await nextBatch()) {
    const urls = batch.map(({ url }) => url);
    while (urls.length) await remove(ctx, urls.splice(0, REMOVED_AT_ONCE), unused);
  }
}

const leaveToSweep = (ctx: Context) => (err: unknown) =>
  ctx.log.warn({ err }, 'Pictures were left for the sweep');

/** Removes, in order, those of the pictures that nothing uses. What cannot go now is swept later. */
export async function discardPictures(ctx: Context, urls: (string | null | undefined)[]): Promise<void> {
  const unused = await isUnused(ctx);
  for (const url of urls) if (url) await remove(ctx, [url], unused).catch(leaveToSweep(ctx));
}

export const disownPictures = ({ db }: Context, ownerId: string) =>
  db.update(pictures).set({ ownerId: null }).where(eq(pictures.ownerId, ownerId));

export const removeOwnerless = (ctx: Context) =>
  removeAllUnused(ctx, isNull(pictures.ownerId)).catch(leaveToSweep(ctx));

export const sweepUnused = (ctx: Context) =>
  removeAllUnused(ctx, lt(pictures.createdAt, addSeconds(ctx.clock.now(), -DAY)));
