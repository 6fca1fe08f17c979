import { and, desc, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import {
  HIGHLIGHT_COUNT,
  type Gallery,
  type Page,
  type PageQuery,
  type Post,
  type PostDetail,
} from '#contract';
import { memberById } from '../accounts/members.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { cardOwner, visibleTo } from './access.ts';
import { countsFor } from './counts.ts';
import { postPieces, posts } from './tables.ts';

// A member's best looks are chosen among their recent ones, which also bounds the work.
const HIGHLIGHT_CANDIDATES = 200;

const onCardOf = (ownerId: string) => and(eq(posts.ownerId, ownerId), isNull(posts.deletedAt));

const selectPosts = (ctx: Context, viewerId: string) =>
  ctx.db.select({ ...getTableColumns(posts), ...countsFor(ctx, viewerId) }).from(posts);

const toPost = (row: Omit<Post, 'createdAt'> & { createdAt: Date }): Post => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function getPost(ctx: Context, viewerId: string, postId: string): Promise<PostDetail> {
  const [row] = await selectPosts(ctx, viewerId).where(and(eq(posts.id, postId), visibleTo(viewerId)));
  const post = toPost(found(row));
  const pieces = await ctx.db
    .select()
    .from(postPieces)
    .where(eq(postPieces.postId, postId))
    .orderBy(postPieces.position);
  return { ...post, pieces, owner: await memberById(ctx, post.ownerId) };
}

export async function listPosts(
  ctx: Context,
  viewerId: string,
  handle: string,
  query: PageQuery & { gallery?: Gallery },
): Promise<Page<Post>> {
  const owner = await cardOwner(ctx, viewerId, handle);
  const page = keyset(posts.id, query);
  const rows = await selectPosts(ctx, viewerId)
    .where(and(onCardOf(owner.id), query.gallery && eq(posts.gallery, query.gallery), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return page.of(rows.map(toPost));
}

const newestOf = (ctx: Context, ownerId: string, limit: number) =>
  ctx.db
    .select({ id: posts.id, gallery: posts.gallery })
    .from(posts)
    .where(onCardOf(ownerId))
    .orderBy(desc(posts.id))
    .limit(limit);

export async function latestGallery(ctx: Context, ownerId: string): Promise<Gallery | null> {
  return (await newestOf(ctx, ownerId, 1)).at(0)?.gallery ?? null;
}

export async function listHighlights(ctx: Context, viewerId: string, handle: string): Promise<Page<Post>> {
  const owner = await cardOwner(ctx, viewerId, handle);
  const recent = newestOf(ctx, owner.id, HIGHLIGHT_CANDIDATES).as('recent');
  const rows = await selectPosts(ctx, viewerId)
    .where(inArray(posts.id, ctx.db.select({ id: recent.id }).from(recent)))
    .orderBy(desc(posts.likeCount), desc(posts.id))
    .limit(HIGHLIGHT_COUNT);
  return { items: rows.map(toPost), nextCursor: null };
}

export async function editCaption(ctx: Context, ownerId: string, postId: string, caption: string | null) {
  const [post] = await ctx.db
    .update(posts)
    .set({ caption: caption || null })
    .where(and(eq(posts.id, postId), onCardOf(ownerId)))
    .returning({ id: posts.id });
  return getPost(ctx, ownerId, found(post).id);
}
