import { invert, type Affine, type Size } from '../geometry/index.ts';
import type { Pixels } from './pixels.ts';
import { PLACE_BITS, toPlace } from './resize.ts';

const EVEN_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;

/** Mixes two bytes of each word at once. `share` is in 256ths. */
const mixEven = (first: number, second: number, share: number): number =>
  (Math.imul(first & EVEN_BYTES, 256 - share) + Math.imul(second & EVEN_BYTES, share) + HALVES) >> 8;

/** A pixel is read as one word, whose spare bytes belong to its neighbours and are dropped. */
function warpRow({ width, height, channels, data }: Pixels, back: Affine, row: number, to: Uint8Array): void {
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  const [stepX, stepY] = [toPlace(back.xx), toPlace(back.yx)];
  const stride = width * channels;
  const lastStart = data.length - stride - channels - 4;
  let x = toPlace(back.xy * row + back.dx);
  let y = toPlace(back.yy * row + back.dy);
  for (let index = 0; index < to.length; index += channels, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    if (x < 0 || y < 0 || x >> PLACE_BITS >= width - 1 || y >> PLACE_BITS >= height - 1) continue;
    const at = (Math.imul(y >> PLACE_BITS, stride) + Math.imul(x >> PLACE_BITS, channels)) | 0;
    if (at > lastStart) continue;
    const across = (x >> (PLACE_BITS - 8)) & 255;
    const down = (y >> (PLACE_BITS - 8)) & 255;
    const upperLeft = words.getInt32(at, true);
    const upperRight = words.getInt32(at + channels, true);
    const lowerLeft = words.getInt32(at + stride, true);
    const lowerRight = words.getInt32(at + stride + channels, true);
    const even = mixEven(
      mixEven(upperLeft, upperRight, across),
      mixEven(lowerLeft, lowerRight, across),
      down,
    );
    const odd = mixEven(
      mixEven(upperLeft >> 8, upperRight >> 8, across),
      mixEven(lowerLeft >> 8, lowerRight >> 8, across),
      down,
    );
    to[index] = even;
    if (channels > 1) to[index + 1] = odd;
    if (channels > 2) to[index + 2] = even >> 16;
    if (channels > 3) to[index + 3] = odd >> 16;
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
