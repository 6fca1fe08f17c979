import { invert, type Affine, type Size } from '../geometry/index.ts';
import type { Pixels } from './pixels.ts';

/** Places are counted in whole numbers of this many bits to a pixel, since integer arithmetic is the fastest. */
const BITS = 16;
const ONE = 1 << BITS;

function warpRow(source: Pixels, { xx, xy, dx, yx, yy, dy }: Affine, target: Pixels, row: number): void {
  const { width, height, channels, data: from } = source;
  const to = target.data;
  const stepX = Math.round(xx * ONE) | 0;
  const stepY = Math.round(yx * ONE) | 0;
  let x = Math.round((xy * row + dx) * ONE) | 0;
  let y = Math.round((yy * row + dy) * ONE) | 0;
  const end = (row + 1) * target.width * channels;
  for (let index = row * target.width * channels; index < end; index += channels, x += stepX, y += stepY) {
    if (x < 0 || y < 0 || x >> BITS >= width - 1 || y >> BITS >= height - 1) continue;
    const above = ((y >> BITS) * width + (x >> BITS)) * channels;
    const below = above + width * channels;
    const across = (x >> (BITS - 8)) & 255;
    const down = (y >> (BITS - 8)) & 255;
    for (let channel = 0; channel < channels; channel++) {
      const upper = from[above + channel] * (256 - across) + from[above + channels + channel] * across;
      const lower = from[below + channel] * (256 - across) + from[below + channels + channel] * across;
      to[index + channel] = (upper * (256 - down) + lower * down + (ONE >> 1)) >> BITS;
    }
  }
}

function shiftRow(source: Pixels, { dx, dy }: Affine, target: Pixels, row: number): void {
  const { width, height, channels, data } = source;
  const [left, right] = [Math.max(0, dx), Math.min(width, target.width + dx)];
  if (row + dy < 0 || row + dy >= height || right <= left) return;
  const start = (row + dy) * width;
  const part = data.subarray((start + left) * channels, (start + right) * channels);
  target.data.set(part, (row * target.width + left - dx) * channels);
}

/** `map` takes the source's points to the result's. Bilinear, with the value `outside` beyond the source. */
export function warpPixels(source: Pixels, map: Affine, { width, height }: Size, outside: number): Pixels {
  const { channels } = source;
  const target = { width, height, channels, data: new Uint8Array(width * height * channels).fill(outside) };
  const back = invert(map);
  const isShift =
    map.xx === 1 && map.yy === 1 && !map.xy && !map.yx && [map.dx, map.dy].every(Number.isInteger);
  for (let row = 0; row < height; row++) (isShift ? shiftRow : warpRow)(source, back, target, row);
  return target;
}
