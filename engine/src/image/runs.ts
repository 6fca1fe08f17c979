import type { Mask } from './grid.ts';

const FOUR_PIXELS = 0x01010101;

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
      const word = isOn ? FOUR_PIXELS : 0;
      while (index + 4 <= rowEnd && words.getInt32(index, true) === word) index += 4;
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

export function fillRuns(mask: Mask, runs: readonly number[], value = 1): Mask {
  for (let run = 0; run < runs.length; run += 2) mask.data.fill(value, runs[run], runs[run + 1]);
  return mask;
}
