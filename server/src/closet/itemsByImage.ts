import { inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { items } from './tables.ts';

/** The id of an item that shows each of the pictures, where there is one. */
export async function itemIdsByImage({ db }: Context, imageUrls: string[]): Promise<Map<string, string>> {
  if (!imageUrls.length) return new Map();
  const rows = await db
    .select({ id: items.id, imageUrl: items.imageUrl })
    .from(items)
    .where(inArray(items.imageUrl, imageUrls));
  return new Map(rows.map(({ id, imageUrl }) => [imageUrl, id]));
}
