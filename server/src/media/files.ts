import { posix } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { pictures } from './tables.ts';

export const PICTURES_FOLDER = 'pictures';
export const ORIGINAL = 'original';

/** A picture's folder also holds all that is made from it, so that everything is removed together. */
export function folderOf(url: string): string {
  const id = posix.basename(url);
  return `${PICTURES_FOLDER}/${id.slice(-2)}/${id}`;
}

export const readBeside = (ctx: Context, url: string, name: string) =>
  ctx.files.read(`${folderOf(url)}/${name}`);

export async function writeBeside(
  { db, files }: Context,
  url: string,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.write(`${folderOf(url)}/${name}`, bytes);
  // The picture may have been removed while this was made from it. The lock waits for a removal under way.
  const rows = await db
    .select({ url: pictures.url })
    .from(pictures)
    .where(eq(pictures.url, url))
    .for('key share');
  if (!rows.length) await files.removeFolder(folderOf(url));
}
