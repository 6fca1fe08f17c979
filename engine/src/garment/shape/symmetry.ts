import { bothSides, distance, midpoint, point, type Pair, type Point } from '../../geometry/index.ts';
import type { Landmarks } from '../perceive/landmarks.ts';

/** In half chests: no garment lies so unevenly that a point is this far from its twin's mirror image. */
const MOST_UNEVEN = 0.62;

/**
 * The network now and then puts one point of the yoke far off, which would tear the cloth on the body. Of such a
 * pair, the point nearer to the one before it is kept and mirrored. The garment must be level.
 */
export function withSoundYoke(marks: Landmarks): Landmarks {
  const axis = midpoint(...marks.armpit).x;
  const tolerance = (MOST_UNEVEN * distance(...marks.armpit)) / 2;
  const mended = (pair: Pair<Point>, anchors: Pair<Point>): Pair<Point> => {
    const middle = (axis + midpoint(...anchors).x) / 2;
    const mirrored = ({ x, y }: Point) => point(2 * middle - x, y);
    if (pair[0].x < pair[1].x && distance(mirrored(pair[0]), pair[1]) < tolerance) return pair;
    const [left, right] = bothSides((side) => distance(pair[side], anchors[side]));
    const kept = pair[left < right ? 0 : 1];
    return kept.x < middle ? [kept, mirrored(kept)] : [mirrored(kept), kept];
  };
  const shoulder = mended(marks.shoulder, marks.armpit);
  const neck = mended(marks.neck, shoulder);
  const openingTop = mended(marks.openingTop, neck);
  return { ...marks, shoulder, neck, openingTop, openingMiddle: mended(marks.openingMiddle, openingTop) };
}
