import { eq } from 'drizzle-orm';
import type { User, UserPatch } from '#contract';
import { checkBodyPhoto } from '../garments/prepared.ts';
import { ownPicture } from '../media/pictures.ts';
import { discardPictures, removeOwnerless } from '../media/sweep.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { getUser } from './members.ts';
import { endSessionsOf } from './sessions.ts';
import { users } from './tables.ts';

const PICTURE_FIELDS = ['bodyPhotoUrl', 'avatarUrl', 'coverUrl'] as const;

export async function updateProfile(ctx: Context, userId: string, patch: UserPatch): Promise<User> {
  for (const field of PICTURE_FIELDS) {
    const url = patch[field];
    if (url) await ownPicture(ctx, userId, url);
  }
  if (patch.bodyPhotoUrl) await checkBodyPhoto(ctx, userId, patch.bodyPhotoUrl);

  const before = await getUser(ctx, userId);
  if (Object.keys(patch).length) await ctx.db.update(users).set(patch).where(eq(users.id, userId));
  await discardPictures(
    ctx,
    PICTURE_FIELDS.filter((field) => field in patch).map((field) => before[field]),
  );
  return getUser(ctx, userId);
}

export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await inTransaction(ctx, async (ctx) => {
    // Holds back new rows that point at the member, which the features below would miss.
    await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    for (const feature of ctx.features) await feature.onDeleteAccount?.(ctx, userId);
    await endSessionsOf(ctx, userId);
    await ctx.db.delete(users).where(eq(users.id, userId));
  });
  await removeOwnerless(ctx);
}
