import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sum } from 'drizzle-orm';
import sharp from 'sharp';
import type { Media } from '#contract';
import { thumbhashOf } from '#engine';
import { idWhileMember } from '../accounts/members.ts';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { ORIGINAL, readBeside, writeBeside } from './files.ts';
import { discardPictures } from './sweep.ts';
import { pictures } from './tables.ts';

const MEGABYTE = 1024 * 1024;

const MEDIA = {
  url: pictures.url,
  width: pictures.width,
  height: pictures.height,
  thumbhash: pictures.thumbhash,
};

/**
 * Stores a picture that is already normalised. One that carries XMP is an edited one, since uploads lose theirs.
 * Unless something comes to use it, it is swept after a day. A `knownThumbhash` saves decoding it.
 */
export async function savePicture(
  ctx: Context,
  ownerId: string,
  bytes: Uint8Array,
  knownThumbhash?: string,
): Promise<Media> {
  const [{ width, height, format, xmp }, thumbhash] = await Promise.all([
    sharp(bytes).metadata(),
    knownThumbhash ?? thumbhashOf(sharp(bytes)),
  ]);
  const media = { url: `/media/${randomUUID()}`, width, height, thumbhash };
  // The row goes first: after a crash the sweep finds a row without files, but not files without a row.
  const [row] = await ctx.db
    .insert(pictures)
    .values({
      ...media,
      ownerId: idWhileMember(ownerId),
      contentType: `image/${format}`,
      bytes: bytes.length,
      edited: xmp !== undefined,
      createdAt: ctx.clock.now(),
    })
    .returning({ ownerId: pictures.ownerId });
  try {
    if (!row.ownerId) throw new AppError('unauthorized');
    await writeBeside(ctx, media.url, ORIGINAL, bytes);
  } catch (error) {
    await discardPictures(ctx, [media.url]);
    throw error;
  }
  return media;
}

/** The check before a member attaches a picture to anything. */
export async function ownPicture({ db }: Context, ownerId: string, url: string): Promise<Media> {
  const [media] = await db
    .select(MEDIA)
    .from(pictures)
    .where(and(eq(pictures.url, url), eq(pictures.ownerId, ownerId)));
  return found(media);
}

export async function describePictures(
  { db }: Context,
  urls: string[],
): Promise<Map<string, Media & { edited: boolean }>> {
  const rows = urls.length
    ? await db
        .select({ ...MEDIA, edited: pictures.edited })
        .from(pictures)
        .where(inArray(pictures.url, urls))
    : [];
  return new Map(rows.map((media) => [media.url, media]));
}

/** Checks nothing: the caller has already decided that it may. */
export const readPicture = async (ctx: Context, url: string): Promise<Buffer> =>
  found(await readBeside(ctx, url, ORIGINAL));

export async function requireStorageRoom({ db, config }: Context, ownerId: string): Promise<void> {
  const [{ used }] = await db
    .select({ used: sum(pictures.bytes) })
    .from(pictures)
    .where(eq(pictures.ownerId, ownerId));
  const max = config.MEMBER_STORAGE_MB;
  if (Number(used) >= max * MEGABYTE) throw new AppError('storage_full', { max });
}
