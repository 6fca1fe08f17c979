import { and, eq, or } from 'drizzle-orm';
import { notBlocked } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { users } from './tables.ts';

/** Avatars and covers are seen by every member, except across a block. */
export async function showsAvatarOrCover({ db }: Context, viewerId: string, url: string): Promise<boolean> {
  const isPortrait = or(eq(users.avatarUrl, url), eq(users.coverUrl, url));
  const shown = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isPortrait, notBlocked(viewerId, users.id)));
  return shown.length > 0;
}
