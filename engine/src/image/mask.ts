import { move, point, type Box, type Point, type Size } from '../geometry/index.ts';
import { newMask, pick, type Grid, type Mask } from './grid.ts';
import { indexesIn, lengthOfRuns, maskOfRuns, runsOf } from './runs.ts';

export function threshold(grid: Grid, level = 0.5): Mask {
  const mask = newMask(grid);
  const [from, to] = [grid.data, mask.data];
  for (let index = 0; index < to.length; index++) if (from[index] > level) to[index] = 1;
  return mask;
}

/** The pixels of a label map that carry one of `wanted`. */
export function withLabels(labels: Mask, ...wanted: number[]): Mask {
  const isWanted = new Uint8Array(256);
  for (const label of wanted) isWanted[label] = 1;
  const words = packed(labels);
  // Labels come in long runs, so most words repeat the one before.
  for (let index = 0, last = 0, answer = isWanted[0] * ONES; index < words.length; index++) {
    if (words[index] !== last) {
      last = words[index];
      answer = 0;
      for (let shift = 0; shift < 32; shift += 8) answer |= isWanted[(last >>> shift) & 255] << shift;
    }
    words[index] = answer;
  }
  return unpacked(words, labels);
}

/** A 1 in each of a word's four bytes. */
const ONES = 0x01010101;

const unpacked = (words: Int32Array, { width, height }: Size): Mask => ({
  width,
  height,
  data: new Uint8Array(words.buffer, 0, width * height),
});

/** A copy with four pixels to a number, so that masks combine four pixels at a time. */
function packed({ data }: Mask): Int32Array {
  const words = new Int32Array(Math.ceil(data.length / 4));
  new Uint8Array(words.buffer).set(data);
  return words;
}

/** The same words, to be read only: no copy is made of a mask that lies on whole words. */
function wordsOf(mask: Mask): Int32Array {
  const { buffer, byteOffset, length } = mask.data;
  const count = Math.ceil(length / 4);
  const isAligned = byteOffset % 4 === 0 && byteOffset + 4 * count <= buffer.byteLength;
  return isAligned ? new Int32Array(buffer, byteOffset, count) : packed(mask);
}

const combining =
  (merge: (into: Int32Array, other: Int32Array) => void) =>
  (first: Mask, ...others: Mask[]): Mask => {
    const words = packed(first);
    for (const other of others) merge(words, wordsOf(other));
    return unpacked(words, first);
  };

export const union = combining((into, other) => {
  for (let index = 0; index < into.length; index++) into[index] |= other[index];
});

export const intersect = combining((into, other) => {
  for (let index = 0; index < into.length; index++) into[index] &= other[index];
});

export const without = combining((into, other) => {
  for (let index = 0; index < into.length; index++) into[index] &= ~other[index];
});

export const complement = (mask: Mask): Mask => maskOfRuns(mask, runsOf(mask, false));

export const area = (mask: Mask): number => lengthOfRuns(runsOf(mask));

const pointAt = ({ width }: Size, index: number): Point => point(index % width, Math.floor(index / width));

/** The first and last pixel of each run, which is enough to find the mask's bounds at any angle. */
export const endsOfRuns = (mask: Mask): Point[] =>
  runsOf(mask).map((index, place) => pointAt(mask, index - (place % 2)));

/** The box around every pixel above `level`; null when there is none. */
export function boundsOf({ width, height, data }: Grid, level = 0): Box | null {
  let [left, right, top, bottom] = [width, -1, -1, -1];
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let first = 0;
    while (first < width && data[row + first] <= level) first++;
    if (first === width) continue;
    let last = width - 1;
    while (last > right && data[row + last] <= level) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    if (top < 0) top = y;
    bottom = y;
  }
  return top < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

export const pointsIn = (mask: Mask): Point[] => Array.from(indexesIn(mask), (index) => pointAt(mask, index));

/** The distance from `from` along the unit `heading` to the first pixel outside the mask, at most `limit`. */
export function ray(mask: Mask, from: Point, heading: Point, limit: number): number {
  for (let travelled = 0; travelled <= limit; travelled++)
    if (!pick(mask, move(from, heading, travelled))) return travelled;
  return limit;
}

/** The pixels whose centres lie inside the outline, by the even-odd rule. */
export function fillPolygon(size: Size, outline: readonly Point[]): Mask {
  const mask = newMask(size);
  const crossings: number[][] = Array.from({ length: size.height }, () => []);
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const end = Math.min(size.height, Math.max(from.y, to.y));
    for (let y = Math.max(0, Math.ceil(Math.min(from.y, to.y))); y < end; y++) {
      crossings[y].push(from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y));
    }
  });
  crossings.forEach((row, y) => {
    row.sort((a, b) => a - b);
    for (let pair = 0; pair < row.length; pair += 2) {
      const start = Math.max(0, Math.ceil(row[pair]));
      const end = Math.min(size.width, Math.ceil(row[pair + 1]));
      if (end > start) mask.data.fill(1, y * size.width + start, y * size.width + end);
    }
  });
  return mask;
}
