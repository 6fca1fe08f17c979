import sharp from 'sharp';
import { boxAround, clamp, point, type Box } from '../geometry/index.ts';
import { fromPixels, toPixels, type Pixels } from '../image/index.ts';
import type { Mark } from './marks.ts';
import type { Row } from './rows.ts';

/** The size that Tesseract's networks read best. */
const PAGE_LETTER_HEIGHT = 28;
const MARGIN = 20;
/** This share of a mark's own strength is printed in full black, so that light and shadow even out. */
const FULL_INK_SHARE = 0.8;

const boxAroundMarks = (marks: Mark[]): Box =>
  boxAround(
    marks.flatMap(({ left, top, width, height }) => [point(left, top), point(left + width, top + height)]),
  );

/** Prints the marks alone, black on white, level and at reading size. */
export async function print({ ink, letters, letterHeight, tilt }: Row): Promise<Pixels> {
  const { left, top, width, height } = boxAroundMarks(letters);
  const { data: contrast, width: rowLength } = ink.contrast;
  const data = new Uint8Array(width * height).fill(255);
  for (const { pixels, strength, top: markTop } of letters) {
    // A mark is printed where its `top` says, which straightening may have changed. Its first pixel is in its top row.
    const firstRow = Math.floor(pixels[0] / rowLength) - (markTop - top);
    const fullInk = FULL_INK_SHARE * strength;
    for (const index of pixels) {
      const target = (Math.floor(index / rowLength) - firstRow) * width + (index % rowLength) - left;
      data[target] = 255 * (1 - clamp(contrast[index] / fullInk, 0, 1));
    }
  }
  const sized = fromPixels({ width, height, channels: 1, data })
    .resize(Math.ceil((width * PAGE_LETTER_HEIGHT) / letterHeight))
    .rotate((-tilt * 180) / Math.PI, { background: 'white' });
  return toPixels(sized);
}

/** Lays prints under one another, as a PNG. */
export function pageOf(prints: Pixels[]): Promise<Buffer> {
  let height = MARGIN;
  const layers = prints.map(({ data, ...raw }) => {
    const top = height;
    height += raw.height + MARGIN;
    return { input: Buffer.from(data), raw, left: MARGIN, top };
  });
  const width = Math.max(...prints.map((printed) => printed.width)) + 2 * MARGIN;
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(layers)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
