import {
  direction,
  distance,
  linspace,
  medianFilter,
  mix,
  point,
  smoothLine,
  type Point,
} from '../../geometry/index.ts';
import { pick, ray, type Mask } from '../../image/index.ts';

export const UP = point(0, -1);
export const DOWN = point(0, 1);

export const straightLine = (from: Point, to: Point, count: number): Point[] =>
  linspace(0, 1, count).map((share) => mix(from, to, share));

/** The nearest point of the mask's outline, or `target` itself when none is within `reach`. */
export function snapToOutline(mask: Mask, target: Point, reach: number): Point {
  const inside = pick(mask, target);
  let [best, bestDistance] = [target, reach];
  for (let y = Math.round(target.y - reach); y <= target.y + reach; y++) {
    for (let x = Math.round(target.x - reach); x <= target.x + reach; x++) {
      const candidate = point(x, y);
      if (pick(mask, candidate) === inside || distance(candidate, target) >= bestDistance) continue;
      [best, bestDistance] = [candidate, distance(candidate, target)];
    }
  }
  return best;
}

/** How far an edge may move, as multiples of its distance from the middle of its part. */
export type Leeway = { least: number; most: number };

/** Slides each point of `edge` along its ray from `middle` to the mask's outline. The two ends stay. */
export function hugOutline(mask: Mask, edge: Point[], middle: Point[], { least, most }: Leeway): Point[] {
  const stretches = edge.map((at, index) => {
    const radius = distance(middle[index], at);
    const limit = radius * (most - least);
    const travelled = ray(mask, mix(middle[index], at, least), direction(middle[index], at), limit);
    return travelled === 0 || travelled >= limit ? 1 : least + travelled / radius;
  });
  const hugging = medianFilter(stretches, 2).map((stretch, index) =>
    index === 0 || index === edge.length - 1 ? edge[index] : mix(middle[index], edge[index], stretch),
  );
  return smoothLine(hugging, 1.2);
}

/** The last row of the mask in column `x`; -1 when it has none. */
export function lowestRow(mask: Mask, x: number): number {
  let y = mask.height - 1;
  while (y >= 0 && !pick(mask, point(x, y))) y--;
  return y;
}
