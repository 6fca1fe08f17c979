import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const SIDE = 48;

/** What the app shows, blurred, until the picture has loaded. */
export async function thumbhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await picture
    .resize(SIDE, SIDE, { fit: 'inside', kernel: 'nearest' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
