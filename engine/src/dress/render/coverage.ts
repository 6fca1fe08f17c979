import type { Box, Point } from '../../geometry/index.ts';
import { newPlane, type Plane } from '../../image/index.ts';

const SCANS_PER_ROW = 4;
/** No lens draws an edge sharper than this: the shares of a pixel's light that stay, and that go to each neighbour. */
const SPREAD = { own: 0.76, neighbour: 0.12 };

type Crossing = { x: number; winding: number };

function crossingsByScan(box: Box, outline: readonly Point[]): (Crossing[] | undefined)[] {
  const scans = new Array<Crossing[] | undefined>(box.height * SCANS_PER_ROW).fill(undefined);
  const scanOf = ({ y }: Point) => (y - box.top + 0.5) * SCANS_PER_ROW - 0.5;
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const [start, end] = [scanOf(from), scanOf(to)];
    const last = Math.min(scans.length, Math.max(start, end));
    for (let scan = Math.max(0, Math.ceil(Math.min(start, end))); scan < last; scan++) {
      const x = from.x + ((scan - start) * (to.x - from.x)) / (end - start) - box.left + 0.5;
      (scans[scan] ??= []).push({ x: Math.min(Math.max(x, 0), box.width), winding: Math.sign(end - start) });
    }
  });
  return scans;
}

function addStep({ width, data }: Plane, row: number, x: number, rise: number): void {
  const column = x | 0;
  for (let offset = -1; offset <= 1; offset++) {
    const share = rise * (offset ? SPREAD.neighbour : SPREAD.own);
    const at = column + offset;
    if (at < width) data[row * width + Math.max(at, 0)] += share * (1 - (x - column));
    if (at + 1 < width) data[row * width + at + 1] += share * (x - column);
  }
}

/** How much of each pixel of `box` lies inside the outline. Loops, as inside a bent elbow, count as inside. */
export function coverage(box: Box, outline: readonly Point[]): Plane {
  const plane = newPlane(box);
  const { width, height, data } = plane;
  // Each crossing adds a step to the rows around it; summing a row's steps from the left gives its coverage.
  const isCrossed = new Uint8Array(height);
  crossingsByScan(box, outline).forEach((crossings, scan) => {
    const row = Math.floor(scan / SCANS_PER_ROW);
    let depth = 0;
    for (const { x, winding } of crossings?.sort((a, b) => a.x - b.x) ?? []) {
      const change = (Math.sign(Math.abs(depth + winding)) - Math.sign(Math.abs(depth))) / SCANS_PER_ROW;
      depth += winding;
      for (let offset = -1; offset <= 1; offset++) {
        const target = Math.min(Math.max(row + offset, 0), height - 1);
        addStep(plane, target, x, change * (offset ? SPREAD.neighbour : SPREAD.own));
        isCrossed[target] = 1;
      }
    }
  });
  for (let row = 0; row < height; row++) {
    if (!isCrossed[row]) continue;
    for (let index = row * width, covered = 0; index < (row + 1) * width; index++)
      data[index] = covered += data[index];
  }
  return plane;
}
