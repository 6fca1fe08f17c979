import { newMask, newPlane, type Mask, type Plane } from './grid.ts';
import { fillRuns, runsOf } from './runs.ts';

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

/** Adds a stretch to a row's sorted list of stretches, joining those that it meets. */
function addStretch(row: number[], start: number, end: number): void {
  let first = 0;
  while (first < row.length && row[first + 1] < start) first += 2;
  if (first === row.length || row[first] > end) return void row.splice(first, 0, start, end);
  let last = first;
  while (last + 2 < row.length && row[last + 2] <= end) last += 2;
  row[first] = Math.min(row[first], start);
  row[first + 1] = Math.max(row[last + 1], end);
  if (last > first) row.splice(first + 2, last - first);
}

/** Spreads the pixels that are on (or off) by `radius`, as `distanceTo` measures it. */
function spread(mask: Mask, on: boolean, radius: number): Mask {
  const { width, height } = mask;
  const runs = runsOf(mask, on);
  const reaches = discReaches(Math.max(0, radius), height);
  const rows = Array.from({ length: height }, (): number[] => []);
  for (let run = 0; run < runs.length; run += 2) {
    const y = (runs[run] / width) | 0;
    const start = runs[run] - y * width;
    const end = runs[run + 1] - y * width;
    const lastRow = Math.min(height - 1, y + reaches.length - 1);
    for (let row = Math.max(0, y - reaches.length + 1); row <= lastRow; row++) {
      const reach = reaches[Math.abs(row - y)] | 0;
      addStretch(
        rows[row],
        Math.max(0, start - reach) + row * width,
        Math.min(width, end + reach) + row * width,
      );
    }
  }
  const result = newMask(mask);
  if (!on) result.data.fill(1);
  for (const row of rows) fillRuns(result, row, Number(on));
  return result;
}

export const grow = (mask: Mask, radius: number): Mask => spread(mask, true, radius);

/** The picture's border does not count as an edge. */
export const shrink = (mask: Mask, radius: number): Mask => spread(mask, false, radius);

/** Drops specks and threads. */
export const opening = (mask: Mask, radius: number): Mask => grow(shrink(mask, radius), radius);

/** Fills cracks and notches. */
export const closing = (mask: Mask, radius: number): Mask => shrink(grow(mask, radius), radius);
