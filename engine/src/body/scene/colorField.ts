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
