import type { Size } from '../geometry/index.ts';
import { newMask, type Mask } from './grid.ts';

/** Eight pixels that are on, read as one number. */
const [EIGHT_ON] = new Float64Array(new Uint8Array(8).fill(1).buffer);

/**
 * The stretches of each row that are on (or off), as pairs of indexes: the first pixel, and the one after the last.
 * A shape has a few to a row, so work on runs costs a small part of work on pixels.
 */
export function runsOf({ width, data }: Mask, on = true): number[] {
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  const runs: number[] = [];
  for (let rowStart = 0; rowStart < data.length; rowStart += width) {
    const rowEnd = rowStart + width;
    for (let index = rowStart; index < rowEnd;) {
      const start = index;
      const isOn = data[start] !== 0;
      const eight = isOn ? EIGHT_ON : 0;
      while (index + 8 <= rowEnd && words.getFloat64(index, true) === eight) index += 8;
      while (index < rowEnd && (data[index] !== 0) === isOn) index++;
      if (isOn === on) runs.push(start, index);
    }
  }
  return runs;
}

/** The indexes of the mask's pixels, row by row. */
export const indexesIn = (mask: Mask): Int32Array => indexesOfRuns(runsOf(mask));

export function lengthOfRuns(runs: readonly number[]): number {
  let length = 0;
  for (let run = 0; run < runs.length; run += 2) length += runs[run + 1] - runs[run];
  return length;
}

export function indexesOfRuns(runs: readonly number[]): Int32Array {
  const indexes = new Int32Array(lengthOfRuns(runs));
  for (let run = 0, count = 0; run < runs.length; run += 2)
    for (let index = runs[run], end = runs[run + 1]; index < end; index++) indexes[count++] = index;
  return indexes;
}

/** The runs of all other pixels. */
export function gapsBetween(runs: readonly number[], { width, height }: Size): number[] {
  const gaps: number[] = [];
  for (let y = 0, run = 0; y < height; y++) {
    const rowEnd = (y + 1) * width;
    let start = y * width;
    for (; run < runs.length && runs[run] < rowEnd; run += 2) {
      if (runs[run] > start) gaps.push(start, runs[run]);
      start = runs[run + 1];
    }
    if (start < rowEnd) gaps.push(start, rowEnd);
  }
  return gaps;
}

/** The runs of the pixels that are in both. */
export function sharedRuns(some: readonly number[], others: readonly number[]): number[] {
  const shared: number[] = [];
  for (let one = 0, other = 0; one < some.length && other < others.length;) {
    const start = Math.max(some[one], others[other]);
    const end = Math.min(some[one + 1], others[other + 1]);
    if (start < end) shared.push(start, end);
    if (end === some[one + 1]) one += 2;
    else other += 2;
  }
  return shared;
}

export const maskOfRuns = (size: Size, runs: readonly number[]): Mask => fillRuns(newMask(size), runs);

export function fillRuns(mask: Mask, runs: readonly number[], value = 1): Mask {
  for (let run = 0; run < runs.length; run += 2) mask.data.fill(value, runs[run], runs[run + 1]);
  return mask;
}
