import { boxAround, padBox, point, type Point } from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';

/** The pixels within `radius` of `centre` that carry one of `wanted`. */
export function pointsNear(labels: Mask, wanted: readonly number[], centre: Point, radius: number): Point[] {
  const { left, top, width, height } = padBox(boxAround([centre]), radius, labels);
  const points: Point[] = [];
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const isNear = (x - centre.x) ** 2 + (y - centre.y) ** 2 < radius ** 2;
      if (isNear && wanted.includes(labels.data[y * labels.width + x])) points.push(point(x, y));
    }
  }
  return points;
}
