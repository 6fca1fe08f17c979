import { invert, type Affine, type Size } from '../geometry/index.ts';
import type { Pixels } from './pixels.ts';
import { PLACE_BITS, toPlace } from './resize.ts';

const mix = (first: number, second: number, share: number): number =>
  (first << 8) + Math.imul(second - first, share);

/** `across` and `down` are 256ths. */
const sampled = (from: Uint8Array, at: number, right: number, below: number, across: number, down: number) =>
  (mix(
    mix(from[at], from[at + right], across),
    mix(from[at + below], from[at + below + right], across),
    down,
  ) +
    0x8000) >>
  16;

function warpRow({ width, height, channels, data }: Pixels, back: Affine, row: number, to: Uint8Array): void {
  const [stepX, stepY] = [toPlace(back.xx), toPlace(back.yx)];
  const stride = width * channels;
  let x = toPlace(back.xy * row + back.dx);
  let y = toPlace(back.yy * row + back.dy);
  for (let index = 0; index < to.length; index += channels, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    if (x < 0 || y < 0 || x >> PLACE_BITS >= width - 1 || y >> PLACE_BITS >= height - 1) continue;
    const at = (Math.imul(y >> PLACE_BITS, stride) + Math.imul(x >> PLACE_BITS, channels)) | 0;
    const across = (x >> (PLACE_BITS - 8)) & 255;
    const down = (y >> (PLACE_BITS - 8)) & 255;
    for (let channel = 0; channel < channels; channel++)
      to[index + channel] = sampled(data, at + channel, channels, stride, across, down);
  }
}

function shiftRow(source: Pixels, { dx, dy }: Affine, row: number, to: Uint8Array): void {
  const { width, height, channels, data } = source;
  const [left, right] = [Math.max(0, dx), Math.min(width, to.length / channels + dx)];
  if (row + dy < 0 || row + dy >= height || right <= left) return;
  const start = (row + dy) * width;
  const part = data.subarray((start + left) * channels, (start + right) * channels);
  to.set(part, (left - dx) * channels);
}

/** `map` takes the source's points to the result's. Bilinear, with the value `outside` beyond the source. */
export function warpPixels(source: Pixels, map: Affine, { width, height }: Size, outside: number): Pixels {
  const { channels } = source;
  const target = { width, height, channels, data: new Uint8Array(width * height * channels).fill(outside) };
  const back = invert(map);
  const isShift =
    map.xx === 1 && map.yy === 1 && !map.xy && !map.yx && [map.dx, map.dy].every(Number.isInteger);
  for (let row = 0; row < height; row++)
    (isShift ? shiftRow : warpRow)(
      source,
      back,
      row,
      target.data.subarray(row * width * channels, (row + 1) * width * channels),
    );
  return target;
}
