import sharp from 'sharp';
import { PICTURE_MAX_MEGAPIXELS } from '#contract';
import { Refusal } from '../refusal.ts';
import type { Photo } from '../types.ts';
import { heicToPng } from './heic.ts';
import { STORED_SIZE } from './size.ts';

// sharp also draws SVG, which is a program rather than a photo.
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff']);
const JPEG = { quality: 92, chromaSubsampling: '4:4:4' };

// Some phones write JPEGs that decode well but raise warnings, which sharp refuses by default.
const open = (bytes: Uint8Array) => sharp(bytes, { failOn: 'error', autoOrient: true });

const hasTransparency = (rgba: Buffer) => rgba.some((value, index) => index % 4 === 3 && value < 255);

async function convert(bytes: Uint8Array): Promise<Photo> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!PHOTO_FORMATS.has(header.format)) throw new Refusal('picture_unreadable');
  if (header.width * header.height > PICTURE_MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('picture_too_many_pixels');
  }

  const decodable = header.compression === 'hevc' ? await heicToPng(bytes, header.icc) : bytes;
  const { data, info } = await open(decodable)
    .resize(STORED_SIZE)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  // Screenshots have an alpha channel too, with nothing cut out.
  return (info.channels === 4 && hasTransparency(data) ? pixels.png() : pixels.jpeg(JPEG)).toBuffer();
}

/** Any common picture file as an upright sRGB JPEG of at most 1600 px without metadata; PNG if it is cut out. */
export async function normalisePhoto(bytes: Uint8Array): Promise<Photo> {
  try {
    return await convert(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('picture_unreadable');
  }
}
