import { boxAround, centroid, point } from '../../geometry/index.ts';
import { area, grow, intersect, largest, maskOf, opening, pointsIn, union } from '../../image/index.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Bag } from '../types.ts';
import type { Layout } from './layout.ts';

/** As shares of the bag's size: straps are thinner than the first, and a handle is taller than the second. */
const STRAP = 0.09;
const SHORTEST_HANDLE = 0.12;
/** A longer one is a shoulder strap that was laid out or held up. */
const LONGEST_HANDLE = 0.9;

/** Keeps the bag and the handles above it. Straps that lie around it would not hang that way. */
export function shapeBag({ picture, silhouette, pure }: Layout): Bag {
  const size = Math.sqrt(area(silhouette));
  const opened = largest(opening(silhouette, STRAP * size));
  const main = area(opened) ? intersect(silhouette, grow(opened, 0.3 * STRAP * size)) : silhouette;
  const box = boxAround(pointsIn(main));
  const above = maskOf(main, (index, x, y) =>
    x > box.left && x < box.left + box.width && y < box.top + box.height / 3 ? silhouette.data[index] : 0,
  );
  const whole = largest(union(main, above));
  const points = pointsIn(whole);
  const rise = (box.top - points[0].y) / size;
  const hasHandle = rise > SHORTEST_HANDLE && rise < LONGEST_HANDLE;
  const shape = hasHandle ? whole : main;
  const grip = centroid(points.filter(({ y }) => y < points[0].y + 0.04 * size));
  return {
    cloth: cutCloth(picture, shape, intersect(pure, shape)),
    box,
    grip: hasHandle ? point(grip.x, grip.y) : null,
  };
}
