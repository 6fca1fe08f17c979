import { padBox, point } from '../../geometry/index.ts';
import { blur, boundsOf, crop, type Mask, type Pixels } from '../../image/index.ts';
import { Refusal } from '../../refusal.ts';
import type { Cloth } from '../types.ts';
import { extendCloth } from './extend.ts';

/** Room for the soft edge, and for sampling across it. */
const MARGIN = 10;
/** Blurring and then steepening the outline rounds off its pixel steps. */
const EDGE_SIGMA = 1.1;
const EDGE_STEEPNESS = 2;

/** Cuts `shape` from the RGB picture. Only `known` pixels keep their colour; the rest continue them. */
export function cutCloth(picture: Pixels, shape: Mask, known: Mask): Cloth {
  const bounds = boundsOf(shape);
  if (!bounds) throw new Refusal('garment_unclear');
  const box = padBox(bounds, MARGIN, picture);
  const { left, top, width, height } = box;
  const { data: softShape } = blur(crop(shape, box), EDGE_SIGMA);
  const bytes = new Uint8ClampedArray(width * height * 4);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0, source = ((top + y) * picture.width + left) * 3; x < width; x++, index++, source += 3) {
      bytes[4 * index] = picture.data[source];
      bytes[4 * index + 1] = picture.data[source + 1];
      bytes[4 * index + 2] = picture.data[source + 2];
      bytes[4 * index + 3] = 255 * (0.5 + EDGE_STEEPNESS * (softShape[index] - 0.5));
    }
  }
  const cloth: Cloth = {
    origin: point(left, top),
    width,
    height,
    channels: 4,
    data: new Uint8Array(bytes.buffer),
  };
  extendCloth(cloth, crop(known, box));
  return cloth;
}
