import { eq } from 'drizzle-orm';
import type { GarmentTags } from '#engine';
import type { Context } from '../platform/context.ts';
import { cutouts } from './tables.ts';

/** What the engine recognised in a picture that it cut out; undefined for any other picture. */
export async function cutoutTags({ db }: Context, url: string): Promise<GarmentTags | undefined> {
  const rows = await db.select({ tags: cutouts.tags }).from(cutouts).where(eq(cutouts.url, url));
  return rows.at(0)?.tags;
}
