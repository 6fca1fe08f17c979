import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { pictures } from './tables.ts';

/** The one gate for members: a picture is seen by its owner, and by those whom a feature shows it to. */
export async function requireVisible(ctx: Context, viewerId: string, url: string): Promise<void> {
  const [picture] = await ctx.db
    .select({ ownerId: pictures.ownerId })
    .from(pictures)
    .where(eq(pictures.url, url));
  if (!picture?.ownerId) throw new AppError('not_found');
  if (picture.ownerId === viewerId) return;
  for (const feature of ctx.features) {
    if (await feature.showsPicture?.(ctx, viewerId, url)) return;
  }
  throw new AppError('not_found');
}
