import sharp from 'sharp';
import { COLLAGE_ASPECT, collageLayout, type Category, type CropRegion } from '#contract';

const JPEG = { quality: 90, chromaSubsampling: '4:4:4' };
// The app's tile colour, which its own collages stand on.
const BACKGROUND = '#F2F0E8';
const COLLAGE_HEIGHT = 1440;
const COLLAGE_WIDTH = Math.round(COLLAGE_HEIGHT * COLLAGE_ASPECT);

/** Whole pixels, at least one, and inside the picture whatever the fractions add up to. */
function span(start: number, length: number, side: number) {
  const pixels = Math.max(1, Math.round(length * side));
  return [Math.min(Math.round(start * side), side - pixels), pixels];
}

/** A crop of a try-on keeps the XMP that marks it as edited. */
export async function drawCrop(picture: Uint8Array, region: CropRegion, maxWidth: number): Promise<Buffer> {
  const image = sharp(picture);
  const size = await image.metadata();
  const [left, width] = span(region.left, region.width, size.width);
  const [top, height] = span(region.top, region.height, size.height);
  return image
    .extract({ left, top, width, height })
    .resize({ width: maxWidth, withoutEnlargement: true })
    .flatten({ background: BACKGROUND })
    .keepXmp()
    .jpeg(JPEG)
    .toBuffer();
}

export async function drawCollage(pieces: { cutout: Uint8Array; category: Category }[]): Promise<Buffer> {
  const boxes = collageLayout(pieces.map(({ category }) => category));
  const layers = boxes.map(async (box, index) => {
    const [left, width] = span(box.left, box.width, COLLAGE_WIDTH);
    const [top, height] = span(box.top, box.height, COLLAGE_HEIGHT);
    const input = await sharp(pieces[index].cutout)
      .ensureAlpha()
      .resize(width, height, { fit: 'contain', background: 'transparent' })
      .raw()
      .toBuffer();
    return { input, left, top, raw: { width, height, channels: 4 as const } };
  });
  return sharp({
    create: { width: COLLAGE_WIDTH, height: COLLAGE_HEIGHT, channels: 3, background: BACKGROUND },
  })
    .composite(await Promise.all(layers))
    .jpeg(JPEG)
    .toBuffer();
}
