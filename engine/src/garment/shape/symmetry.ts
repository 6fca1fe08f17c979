import { bothSides, distance, midpoint, point, type Pair, type Point } from '../../geometry/index.ts';
import type { Landmarks } from '../perceive/landmarks.ts';

/** In half chests: no garment lies so unevenly that a point is this far from its twin's mirror image. */
const MOST_UNEVEN = 0.62;
/** As a share of the shoulders' width: two armpits closer than this are one armpit, found twice. */
const NARROWEST_CHEST = 0.5;

const mirrored = ({ x, y }: Point, axis: number): Point => point(2 * axis - x, y);

/** Keeps the point that is nearer to its anchor, and mirrors it. */
function fromBetterHalf(pair: Pair<Point>, anchors: Pair<Point>, axis: number): Pair<Point> {
  const [left, right] = bothSides((side) => distance(pair[side], anchors[side]));
  const kept = pair[left < right ? 0 : 1];
  return kept.x < axis ? [kept, mirrored(kept, axis)] : [mirrored(kept, axis), kept];
}

/** The network now and then puts one point far off, which would tear the cloth on the body. The garment must be level. */
export function withSoundYoke(marks: Landmarks): Landmarks {
  const hasChest = marks.armpit[1].x - marks.armpit[0].x > NARROWEST_CHEST * distance(...marks.shoulder);
  const armpit = hasChest
    ? marks.armpit
    : fromBetterHalf(marks.armpit, marks.shoulder, midpoint(...marks.shoulder).x);
  const tolerance = (MOST_UNEVEN * distance(...armpit)) / 2;
  const mended = (pair: Pair<Point>, anchors: Pair<Point>): Pair<Point> => {
    const axis = (midpoint(...armpit).x + midpoint(...anchors).x) / 2;
    const isEven = pair[0].x < pair[1].x && distance(mirrored(pair[0], axis), pair[1]) < tolerance;
    return isEven ? pair : fromBetterHalf(pair, anchors, axis);
  };
  const shoulder = mended(marks.shoulder, armpit);
  const neck = mended(marks.neck, shoulder);
  const openingTop = mended(marks.openingTop, neck);
  return {
    ...marks,
    armpit,
    shoulder,
    neck,
    openingTop,
    openingMiddle: mended(marks.openingMiddle, openingTop),
  };
}
