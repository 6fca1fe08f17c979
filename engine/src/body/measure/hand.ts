import { direction, dot, move, perpendicular, subtract, type Point } from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, ARMS, labelAt, reach } from '../labels.ts';
import { Label, SECTIONS_PER_BONE, type Limb } from '../types.ts';
import { endOf } from './limb.ts';
import { pointsNear } from './nearby.ts';

/** In body units, and square body units. */
const PALM = 0.09;
const SEARCH = 0.22;
const LONG_SLEEVE = 0.16;
const AREA = { least: 0.004, most: 0.013, whole: 0.019, glove: 0.022 };
const POCKET = { depth: 0.15, halfWidth: 0.025 };
/** Less than this, on average, is the edge of a hand behind a skirt. */
const SLIVER = 0.068;
const BEYOND = 0.03;
/** The downward part of a forearm's direction. */
const HANGING = 0.6;
const ANGLED = 0.8;

/** Clasped hands may both have got one arm's label, and a glove is an accessory. */
const HAND = [...ARMS, Label.accessory];
const POCKETED: number[] = [Label.legwear, Label.skirt, Label.outer];
/** These are kept, and go on hiding the hand. */
const STAYS_IN_FRONT: number[] = [Label.bag, Label.hair, Label.hat, Label.skin];

export const headingOf = (arm: Limb): Point =>
  direction(arm.sections[SECTIONS_PER_BONE].centre, endOf(arm).centre);
export const palmOf = (arm: Limb, unit: number): Point =>
  move(endOf(arm).centre, headingOf(arm), PALM * unit);

/** The pixels of the arm's own hand or glove. A sleeve that is too long makes the wrist seem higher than it is. */
export function handPoints(labels: Mask, arm: Limb, unit: number): Point[] {
  const palm = palmOf(arm, unit);
  const own = armLabel(arm.side);
  const bare = pointsNear(labels, [own], palm, SEARCH * unit);
  if (bare.length > AREA.whole * unit ** 2) return bare;
  const [near, further] = [0, LONG_SLEEVE].map((past) =>
    pointsNear(labels, [own, Label.accessory], move(palm, headingOf(arm), past * unit), SEARCH * unit),
  );
  return further.length > 1.5 * near.length ? further : near;
}

/** False for a hand that is out of sight, or so far in a pocket or behind the clothes that it would be a stump. */
export function showsHand(labels: Mask, arm: Limb, unit: number): boolean {
  const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
  if (STAYS_IN_FRONT.includes(labelAt(labels, palm))) return true;
  if (pointsNear(labels, [Label.accessory], palm, SEARCH * unit).length > AREA.glove * unit ** 2) return true;
  const hand = pointsNear(labels, HAND, palm, SEARCH * unit).filter(
    (at) => dot(subtract(at, wrist), heading) > 0,
  );
  if (hand.length < AREA.least * unit ** 2) return false;
  const isOnHip = heading.y < ANGLED && hand.length > AREA.most * unit ** 2;
  if (heading.y < HANGING || isOnHip) return true;
  if (hand.length > AREA.whole * unit ** 2) return !isInPocket(labels, wrist, heading, unit);
  // A fist is small too, but nothing with pockets lies against its knuckles.
  const length = Math.max(...hand.map((at) => dot(subtract(at, wrist), heading)));
  if (hand.length / length < SLIVER * unit) return false;
  const beyond = labelAt(labels, move(wrist, heading, length + BEYOND * unit));
  return beyond === Label.bag || (!POCKETED.includes(beyond) && hand.length > 2 * AREA.least * unit ** 2);
}

/** Trousers cut it off short of the knuckles, though its thumb may be out. */
const isInPocket = (labels: Mask, wrist: Point, heading: Point, unit: number): boolean =>
  [-1, 0, 1].every((sign) => {
    const from = move(
      move(wrist, heading, BEYOND * unit),
      perpendicular(heading),
      sign * POCKET.halfWidth * unit,
    );
    const { length, stop } = reach(labels, HAND, from, heading, (POCKET.depth - BEYOND) * unit);
    return length > 0 && stop === Label.legwear;
  });
