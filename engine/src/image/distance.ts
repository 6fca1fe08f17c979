import { padBox } from '../geometry/index.ts';
import { crop, newMask, newPlane, paste, type Mask, type Plane } from './grid.ts';
import { boundsOf, complement, threshold } from './mask.ts';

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
  for (let index = 0; index < mask.data.length; index++) plane.data[index] = mask.data[index] ? 0 : FAR;
  sweep(plane, 1);
  sweep(plane, -1);
  return plane;
}

/** Runs `change` on the mask's surroundings only, since masks are mostly empty. */
function nearby(mask: Mask, margin: number, change: (part: Mask) => Mask): Mask {
  const bounds = boundsOf(mask);
  if (!bounds) return newMask(mask);
  const box = padBox(bounds, margin, mask);
  return paste(newMask(mask), change(crop(mask, box)), box);
}

export const grow = (mask: Mask, radius: number): Mask =>
  nearby(mask, radius / STRAIGHT, (part) => complement(threshold(distanceTo(part), radius)));

/** The picture's border does not count as an edge. */
export const shrink = (mask: Mask, radius: number): Mask =>
  nearby(mask, 1, (part) => threshold(distanceTo(complement(part)), radius));

/** Drops specks and threads. */
export const opening = (mask: Mask, radius: number): Mask => grow(shrink(mask, radius), radius);

/** Fills cracks and notches. */
export const closing = (mask: Mask, radius: number): Mask => shrink(grow(mask, radius), radius);
