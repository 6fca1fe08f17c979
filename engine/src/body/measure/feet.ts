import {
  add,
  bothSides,
  centroid,
  clamp,
  distance,
  midpoint,
  point,
  quantile,
  scale,
  SIDES,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { GARMENTS, labelAt, LEGS } from '../labels.ts';
import type { Landmark } from '../pose/landmarks.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label, type Figure, type Foot } from '../types.ts';
import { labelsOf } from '../view.ts';
import { pointsNear } from './nearby.ts';

/** In body units, and square body units. */
const FOOT_SEARCH = 0.42;
const FOOT_HALF_WIDTH = 0.15;
/** How far the ankle is above the lowest point of a foot that is seen from the front. */
const ANKLE_HEIGHT = 0.25;
const TOE_TO_FLOOR = 0.035;
const FARTHEST_SHIFT = 0.1;
export const SMALLEST_SHOE = 0.002;

/** Of two legs, the one whose foot stands higher in the picture is further away. */
export const backToFront = ({ feet }: Figure): readonly Side[] =>
  feet[0].toe.y > feet[1].toe.y ? SIDES.toReversed() : SIDES;

/** What shows of one foot or its shoe, from the ankle down. */
export function footPoints(
  labels: Mask,
  feet: Pick<Foot, 'ankle' | 'toe'>[],
  side: Side,
  unit: number,
): Point[] {
  const [own, other] = [feet[side], feet[1 - side]].map(({ ankle, toe }) => midpoint(ankle, toe));
  const sideways = (at: Point, from: Point) => distance(point(at.x, 0.5 * at.y), point(from.x, 0.5 * from.y));
  return pointsNear(labels, [Label.shoes, ...LEGS], own, FOOT_SEARCH * unit).filter(
    (at) => at.y > feet[side].ankle.y && sideways(at, own) < sideways(at, other),
  );
}

/** The middle of the front of what the foot wears now, and how low it reaches. */
export function groundOf(figure: Figure, side: Side): { toe: Point; floor: number } {
  const seen = footPoints(labelsOf(figure), figure.feet, side, figure.unit);
  const { toe } = figure.feet[side];
  if (seen.length < SMALLEST_SHOE * figure.unit ** 2)
    return { toe, floor: toe.y + TOE_TO_FLOOR * figure.unit };
  const heights = seen.map(({ y }) => y);
  const low = quantile(heights, 0.6);
  return { toe: centroid(seen.filter(({ y }) => y >= low)), floor: quantile(heights, 0.995) };
}

/** Under long trousers and skirts the pose network puts the feet too high. This moves them down to the floor. */
export function standOnFloor(labels: Mask, skeleton: Skeleton): Skeleton {
  const { knees, ankles, heels, toes, unit } = skeleton;
  const feet = bothSides((side) => ({ ankle: ankles[side], toe: toes[side] }));
  const shifts = bothSides((side) => {
    const ankle = ankles[side];
    if (!GARMENTS.includes(labelAt(labels, ankle))) return point(0, 0);
    const shoe = footPoints(labels, feet, side, unit);
    const isShoeSeen = shoe.length > SMALLEST_SHOE * unit ** 2;
    const hem = pointsNear(labels, GARMENTS, ankle, FOOT_SEARCH * unit).filter(
      ({ x }) => Math.abs(x - ankle.x) < FOOT_HALF_WIDTH * unit,
    );
    const floor = quantile(
      (isShoeSeen ? shoe : hem).map(({ y }) => y),
      0.99,
    );
    const aside = isShoeSeen ? subtract(centroid(shoe), midpoint(ankle, toes[side])).x : 0;
    return point(
      clamp(aside, -FARTHEST_SHIFT * unit, FARTHEST_SHIFT * unit),
      Math.max(0, floor - ANKLE_HEIGHT * unit - ankle.y),
    );
  });
  const moved = (joints: Landmark[], share: number) =>
    bothSides((side) => ({ ...joints[side], ...add(joints[side], scale(shifts[side], share)) }));
  return {
    ...skeleton,
    knees: moved(knees, 0.4),
    ankles: moved(ankles, 1),
    heels: moved(heels, 1),
    toes: moved(toes, 1),
  };
}
