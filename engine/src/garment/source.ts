import sharp from 'sharp';
import { decode, toPixels } from '../image/index.ts';
import type { Source } from './perceive/look.ts';

/** A screenshot's rounded corners are transparent too, but far smaller than this share. */
const LEAST_TRANSPARENT = 0.08;

/** A picture that is already cut out keeps its alpha. */
export async function openSource(encoded: Uint8Array): Promise<Source> {
  const [photo, { hasAlpha }] = await Promise.all([decode(encoded), sharp(encoded).metadata()]);
  if (!hasAlpha) return { photo };
  const alpha = await toPixels(sharp(encoded).extractChannel('alpha'));
  const transparent = alpha.data.reduce((count, value) => count + (value < 128 ? 1 : 0), 0);
  return transparent > LEAST_TRANSPARENT * alpha.data.length ? { photo, alpha } : { photo };
}
