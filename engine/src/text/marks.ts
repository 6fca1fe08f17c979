import sharp from 'sharp';
import { point, type Box, type Point } from '../geometry/index.ts';
import { channelOf, components, newMask, toPixels, type Plane } from '../image/index.ts';

/** A connected patch that is darker, or lighter, than what surrounds it: perhaps a letter. */
export type Mark = Box & {
  centre: Point;
  pixels: Int32Array;
  /** The highest contrast among its pixels. */
  strength: number;
};

/** `contrast` is how far each pixel stands out in the ink's direction. */
export type Ink = { contrast: Plane; marks: Mark[] };

const MIN_CONTRAST = 0.05;
const MIN_MARK_PIXELS = 4;

/** Brightness from 0 to 1, with the longer side at `side`; anything transparent counts as mid grey. */
export async function brightness(picture: Uint8Array, side: number, turn = 0): Promise<Plane> {
  const sized = sharp(picture).rotate(turn).resize(side, side, { fit: 'inside' });
  return channelOf(await toPixels(sized.flatten({ background: 'grey' }).greyscale()), 0);
}

/** Dark ink, then light ink, against the brightness that each pixel would have without any. */
export function findInks(grey: Plane, { data: surround }: Plane): Ink[] {
  return [-1, 1].map((sign) => {
    const contrast = { ...grey, data: new Float32Array(surround.length) };
    const mask = newMask(grey);
    for (let index = 0; index < surround.length; index++) {
      contrast.data[index] = sign * (grey.data[index] - surround[index]);
      if (contrast.data[index] > MIN_CONTRAST) mask.data[index] = 1;
    }
    const marks = components(mask)
      .filter(({ pixels }) => pixels.length >= MIN_MARK_PIXELS)
      .map(({ pixels }) => markOf(pixels, contrast));
    return { contrast, marks };
  });
}

function markOf(pixels: Int32Array, { width: rowLength, data: contrast }: Plane): Mark {
  let strength = 0;
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const index of pixels) {
    const x = index % rowLength;
    const y = (index - x) / rowLength;
    strength = Math.max(strength, contrast[index]);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const centre = point((left + right) / 2, (top + bottom) / 2);
  return { left, top, width: right - left + 1, height: bottom - top + 1, centre, pixels, strength };
}
