import { boxAround, padBox, point, type Point } from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { LABEL_COUNT } from '../labels.ts';

/** The pixels within `radius` of `centre` that carry one of `wanted`. */
export function pointsNear(labels: Mask, wanted: readonly number[], centre: Point, radius: number): Point[] {
  const { left, top, width, height } = padBox(boxAround([centre]), radius, labels);
  const isWanted = new Uint8Array(LABEL_COUNT);
  for (const label of wanted) isWanted[label] = 1;
  const points: Point[] = [];
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      if (
        isWanted[labels.data[y * labels.width + x]] &&
        (x - centre.x) ** 2 + (y - centre.y) ** 2 < radius ** 2
      )
        points.push(point(x, y));
    }
  }
  return points;
}
