import { and, eq } from 'drizzle-orm';
import { sharedLookPath, type Page, type PageQuery, type ShareLink } from '#contract';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/errors.ts';
import { keyset } from '../../platform/paging.ts';
import { newSecret } from '../../platform/secrets.ts';
import { shareLinks, tryOns } from '../tables.ts';
import { finishedTryOn } from '../tryOns.ts';

const TOKEN_BYTES = 16;

const toShareLink = (origin: string, link: typeof shareLinks.$inferSelect, resultUrl: string): ShareLink => ({
  id: link.id,
  tryOnId: link.tryOnId,
  url: origin + sharedLookPath(link.token),
  resultUrl,
  createdAt: link.createdAt.toISOString(),
});

/** A try-on has one link at a time. Sharing after a revocation makes a new one. */
export async function shareTryOn(
  ctx: Context,
  ownerId: string,
  tryOnId: string,
  origin: string,
): Promise<ShareLink> {
  const { resultUrl } = await finishedTryOn(ctx, ownerId, tryOnId);
  const [link] = await ctx.db
    .insert(shareLinks)
    .values({ ownerId, tryOnId, token: newSecret(TOKEN_BYTES), createdAt: ctx.clock.now() })
    // An update that changes nothing, so that the existing link is returned.
    .onConflictDoUpdate({ target: shareLinks.tryOnId, set: { tryOnId } })
    .returning();
  return toShareLink(origin, link, resultUrl);
}

export async function listShareLinks(
  { db }: Context,
  ownerId: string,
  query: PageQuery,
  origin: string,
): Promise<Page<ShareLink>> {
  const page = keyset(shareLinks.id, query);
  const rows = await db
    .select({ link: shareLinks, resultUrl: tryOns.resultUrl })
    .from(shareLinks)
    .innerJoin(tryOns, eq(tryOns.id, shareLinks.tryOnId))
    .where(and(eq(shareLinks.ownerId, ownerId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return page.of(rows.map(({ link, resultUrl }) => toShareLink(origin, link, found(resultUrl))));
}

export async function revokeShareLink({ db }: Context, ownerId: string, id: string): Promise<void> {
  const [revoked] = await db
    .delete(shareLinks)
    .where(and(eq(shareLinks.id, id), eq(shareLinks.ownerId, ownerId)))
    .returning();
  found(revoked);
}

/** The try-on that a link shows, unless the link was revoked or never was one. */
export async function findSharedTryOn(ctx: Context, token: string) {
  if (!/^[\w-]+$/.test(token)) return undefined;
  const [link] = await ctx.db.select().from(shareLinks).where(eq(shareLinks.token, token));
  return link ? finishedTryOn(ctx, link.ownerId, link.tryOnId) : undefined;
}
