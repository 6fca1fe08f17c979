import type { Size } from '../geometry/index.ts';
import { newPlane, type Mask, type Plane } from './grid.ts';
import { gapsBetween, maskOfRuns, runsOf, sharedRuns } from './runs.ts';

const FAR = 1e4;
// Borgefors' 3x3 chamfer steps, which stay within 4.5% of the straight line.
const STRAIGHT = 0.955;
const DIAGONAL = 1.3693;

/** One pass from the top left (`step` 1) or from the bottom right (-1). */
function sweep({ width, height, data }: Plane, step: 1 | -1): void {
  const behind = -step * width;
  let index = step > 0 ? 0 : data.length - 1;
  for (let row = 0; row < height; row++) {
    let previous = FAR;
    for (let column = 0; column < width; column++, index += step) {
      let best = data[index];
      if (best > 0) {
        if (previous + STRAIGHT < best) best = previous + STRAIGHT;
        if (row > 0) {
          const straight = data[index + behind] + STRAIGHT;
          const back = column > 0 ? data[index + behind - step] + DIAGONAL : FAR;
          const ahead = column < width - 1 ? data[index + behind + step] + DIAGONAL : FAR;
          if (straight < best) best = straight;
          if (back < best) best = back;
          if (ahead < best) best = ahead;
        }
        data[index] = best;
      }
      previous = best;
    }
  }
}

/** Each pixel's distance to the nearest pixel of the mask: 0 on it. */
export function distanceTo(mask: Mask): Plane {
  const plane = newPlane(mask);
  const gaps = runsOf(mask, false);
  for (let run = 0; run < gaps.length; run += 2) plane.data.fill(FAR, gaps[run], gaps[run + 1]);
  sweep(plane, 1);
  sweep(plane, -1);
  return plane;
}

/** How far a disc reaches to either side, for each row from its middle outwards. */
function discReaches(radius: number, rows: number): number[] {
  const slant = DIAGONAL - STRAIGHT;
  const length = Math.min(rows, Math.floor(radius / STRAIGHT) + 1);
  return Array.from({ length }, (_, row) =>
    Math.floor(Math.min((radius - slant * row) / STRAIGHT, (radius - STRAIGHT * row) / slant)),
  );
}

/** Adds a stretch to the first `count` numbers of a row's sorted stretches, joining those that it meets. Returns the new count. */
function addStretch(row: Int32Array, count: number, start: number, end: number): number {
  let first = 0;
  while (first < count && row[first + 1] < start) first += 2;
  let after = first;
  for (; after < count && row[after] <= end; after += 2) {
    start = Math.min(start, row[after]);
    end = Math.max(end, row[after + 1]);
  }
  if (after < count && after !== first + 2) row.copyWithin(first + 2, after, count);
  row[first] = start;
  row[first + 1] = end;
  return count + first + 2 - after;
}

/** The runs of all pixels within `radius` of the given runs, as `distanceTo` measures it. */
function spreadRuns(runs: number[], { width, height }: Size, radius: number): number[] {
  const reaches = Int32Array.from(discReaches(Math.max(0, radius), height));
  const row = new Int32Array(width + 2);
  const spread: number[] = [];
  for (let y = 0, first = 0; y < height; y++) {
    let from = y - reaches.length + 1;
    while (first < runs.length && runs[first] < from * width) first += 2;
    let count = 0;
    for (let run = first; run < runs.length && runs[run] < (y + reaches.length) * width; run += 2) {
      while (runs[run] >= (from + 1) * width) from++;
      const reach = reaches[Math.abs(from - y)];
      const start = Math.max(0, runs[run] - from * width - reach);
      count = addStretch(row, count, start, Math.min(width, runs[run + 1] - from * width + reach));
    }
    for (let place = 0; place < count; place++) spread.push(y * width + row[place]);
  }
  return spread;
}

const shrunkRuns = (runs: number[], size: Size, radius: number): number[] =>
  gapsBetween(spreadRuns(gapsBetween(runs, size), size, radius), size);

export const grow = (mask: Mask, radius: number): Mask =>
  maskOfRuns(mask, spreadRuns(runsOf(mask), mask, radius));

/** The picture's border does not count as an edge. */
export const shrink = (mask: Mask, radius: number): Mask =>
  maskOfRuns(mask, shrunkRuns(runsOf(mask), mask, radius));

/** Drops specks and threads. */
export const opening = (mask: Mask, radius: number): Mask =>
  maskOfRuns(mask, spreadRuns(shrunkRuns(runsOf(mask), mask, radius), mask, radius));

/** Fills cracks and notches. */
export const closing = (mask: Mask, radius: number): Mask =>
  maskOfRuns(mask, shrunkRuns(spreadRuns(runsOf(mask), mask, radius), mask, radius));

/** The runs of the pixels within `radius` of a shape's outline, on both sides of it. */
export const runsAlongEdge = (runs: number[], size: Size, radius: number): number[] =>
  sharedRuns(spreadRuns(runs, size, radius), spreadRuns(gapsBetween(runs, size), size, radius));
