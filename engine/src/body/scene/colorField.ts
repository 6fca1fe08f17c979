import {
  fillRgb,
  maskOf,
  newPlane,
  rgbOf,
  sample,
  type Mask,
  type Pixels,
  type Triple,
} from '../../image/index.ts';

/** A channel's value, from 0 to 255, at any pixel. */
export type ColorField = (channel: number, x: number, y: number) => number;

/** In bytes. */
const LEAST_CONTRAST = 45;
const SHARED_PIXELS = 4;

/** The known pixels, averaged over cells of about `cell` pixels and spread smoothly over the rest. */
export function smoothColors({ width, height, data }: Pixels, known: Mask, cell: number): ColorField {
  const side = Math.max(2, Math.round(cell));
  const size = { width: Math.ceil(width / side), height: Math.ceil(height / side) };
  const counts = newPlane(size).data;
  const means = rgbOf(() => newPlane(size));
  const [red, green, blue] = means.map((plane) => plane.data);
  for (let y = 0; y < height; y += 2) {
    const row = Math.floor(y / side) * size.width;
    for (let x = 0, index = y * width; x < width; x += 2, index += 2) {
      if (!known.data[index]) continue;
      const target = row + Math.floor(x / side);
      const share = 1 / ++counts[target];
      red[target] += share * (data[3 * index] - red[target]);
      green[target] += share * (data[3 * index + 1] - green[target]);
      blue[target] += share * (data[3 * index + 2] - blue[target]);
    }
  }
  const filled = fillRgb(
    means,
    maskOf(size, (target) => counts[target]),
  );
  return (channel, x, y) => sample(filled[channel], (x + 0.5) / side - 0.5, (y + 0.5) / side - 0.5);
}

/**
 * Where a pixel's colour lies on the way from one colour to another, from 0 to 1, and how far it strays from that
 * way, as a share of its length. Null where the two are too alike to tell apart.
 */
export function mixtureAt(
  { data }: Pixels,
  index: number,
  from: Triple,
  to: Triple,
): { share: number; stray: number } | null {
  let contrast = 0;
  let towards = 0;
  let away = 0;
  for (let channel = 0; channel < 3; channel++) {
    const way = to[channel] - from[channel];
    const offset = data[3 * index + channel] - from[channel];
    contrast += way * way;
    towards += way * offset;
    away += offset * offset;
  }
  if (contrast < LEAST_CONTRAST ** 2) return null;
  const share = towards / contrast;
  return { share, stray: Math.sqrt(Math.max(0, away / contrast - share * share)) };
}

/** The field's colour at a pixel of a picture `width` wide. It changes slowly, so a few pixels in a row share one. */
export function byPixel(field: ColorField, width: number): (index: number) => Triple {
  let [from, color]: [number, Triple] = [-Infinity, [0, 0, 0]];
  return (index) => {
    if (index < from || index - from >= SHARED_PIXELS) {
      const [x, y] = [index % width, Math.floor(index / width)];
      from = index;
      color = [field(0, x, y), field(1, x, y), field(2, x, y)];
    }
    return color;
  };
}
