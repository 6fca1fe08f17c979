import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { RENDITION_SIDES, type Rendition } from '#contract';
import { EDITED_PICTURE_XMP } from '#engine';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';
import { readBeside, writeBeside } from './files.ts';
import { readPicture } from './pictures.ts';
import { pictures } from './tables.ts';

const WEBP = { quality: 82, effort: 2 };

export type PictureFile = { contentType: string; bytes: Buffer };

async function findRow({ db }: Context, url: string) {
  const [picture] = await db.select().from(pictures).where(eq(pictures.url, url));
  return found(picture);
}

async function makeRendition(ctx: Context, url: string, size: Rendition): Promise<Buffer> {
  const [{ edited, contentType, width, height }, original] = await Promise.all([
    findRow(ctx, url),
    readPicture(ctx, url),
  ]);
  const side = RENDITION_SIDES[size];
  // A cut-out usually is its own rendition, and encoding it again would only cost time and detail.
  if (contentType === 'image/webp' && Math.max(width, height) <= side) return original;
  const resized = sharp(original).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const bytes = await (edited ? resized.withXmp(EDITED_PICTURE_XMP) : resized).webp(WEBP).toBuffer();
  // Pictures must still show when the store is full.
  await writeBeside(ctx, url, size, bytes).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A rendition was not kept'),
  );
  return bytes;
}

/** The picture itself, or a smaller rendition, which is made when first asked for. */
export async function pictureFile(ctx: Context, url: string, size?: Rendition): Promise<PictureFile> {
  if (size) {
    const bytes = (await readBeside(ctx, url, size)) ?? (await makeRendition(ctx, url, size));
    return { contentType: 'image/webp', bytes };
  }
  const [{ contentType }, bytes] = await Promise.all([findRow(ctx, url), readPicture(ctx, url)]);
  return { contentType, bytes };
}
