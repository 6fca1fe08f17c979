import type { Box, Point } from '../../geometry/index.ts';
import { newPlane, type Plane } from '../../image/index.ts';

const SCANS_PER_ROW = 4;

/** How much of each pixel of `box` lies inside the outline. Loops, as inside a bent elbow, count as inside. */
export function coverage(box: Box, outline: readonly Point[]): Plane {
  const plane = newPlane(box);
  const scans: { x: number; winding: number }[][] = Array.from(
    { length: box.height * SCANS_PER_ROW },
    () => [],
  );
  const scanOf = ({ y }: Point) => (y - box.top + 0.5) * SCANS_PER_ROW - 0.5;
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const [start, end] = [scanOf(from), scanOf(to)];
    const last = Math.min(scans.length, Math.max(start, end));
    for (let scan = Math.max(0, Math.ceil(Math.min(start, end))); scan < last; scan++) {
      const x = from.x + ((scan - start) * (to.x - from.x)) / (end - start) - box.left + 0.5;
      scans[scan].push({ x: Math.min(Math.max(x, 0), box.width), winding: Math.sign(end - start) });
    }
  });

  // Each crossing adds a step to its row; summing the steps from the left gives the coverage.
  const steps = new Float32Array(box.width + 2);
  for (let row = 0; row < box.height; row++) {
    steps.fill(0);
    for (const crossings of scans.slice(row * SCANS_PER_ROW, (row + 1) * SCANS_PER_ROW)) {
      let depth = 0;
      for (const { x, winding } of crossings.sort((a, b) => a.x - b.x)) {
        const change = (Math.sign(Math.abs(depth + winding)) - Math.sign(Math.abs(depth))) / SCANS_PER_ROW;
        depth += winding;
        steps[Math.floor(x)] += change * (1 - (x % 1));
        steps[Math.floor(x) + 1] += change * (x % 1);
      }
    }
    for (let x = 0, covered = 0; x < box.width; x++) plane.data[row * box.width + x] = covered += steps[x];
  }
  return plane;
}
