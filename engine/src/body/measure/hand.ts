import {
  bothSides,
  centroid,
  cross,
  direction,
  distance,
  dot,
  mix,
  move,
  nearestOnLine,
  point,
  quantile,
  smoothstep,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, ARMS, labelAt } from '../labels.ts';
import { Label, SECTIONS_PER_BONE, type Arm, type Figure, type Limb } from '../types.ts';
import { inView, labelsOf, type View } from '../view.ts';
import { endOf } from './limb.ts';
import { pointsNear } from './nearby.ts';

/** In body units, and square body units. */
const PALM = 0.09;
const SEARCH = 0.22;
const SHORT_FOREARM = 0.19;
const OFF_ARM = 0.075;
const LONG_SLEEVE = 0.16;
const AREA = { least: 0.012, whole: 0.019, glove: 0.022 };
/** Less than this, on average, is the edge of a hand behind a skirt. */
const SLIVER = 0.052;
/** Past the middle of the first skin that shows. */
const CUFF_SHADOW = [-0.008, 0.036] as const;
/** How fast a hand may widen from there: by this times the square of the way gone. */
const WIDENING = 14;

/** Clasped hands may both have got one arm's label, and a glove is an accessory. */
const HAND = [...ARMS, Label.accessory];
/** These are kept, and go on hiding the hand. */
const STAYS_IN_FRONT: number[] = [Label.bag, Label.hair, Label.hat, Label.skin];

export const headingOf = (arm: Limb): Point =>
  direction(arm.sections[SECTIONS_PER_BONE].centre, endOf(arm).centre);
/** Such a forearm tells nothing of which way its hand is turned. */
export const pointsAtCamera = (arm: Limb, unit: number): boolean =>
  distance(arm.sections[SECTIONS_PER_BONE].centre, endOf(arm).centre) < SHORT_FOREARM * unit;
export const palmOf = (arm: Limb, unit: number): Point =>
  move(endOf(arm).centre, headingOf(arm), PALM * unit);

/** With the arms where the photo has them. */
export const asPhotographed = <Kind extends Figure>(figure: Kind): Kind => ({
  ...figure,
  arms: bothSides((side) => {
    const arm = figure.arms[side];
    return { ...arm, sections: arm.photographed ?? arm.sections };
  }),
});

/** For each pixel of the view, from 0 in the old sleeve and its shadow to 1 on the hand. */
export function pastCuff(view: View, arm: Arm): (index: number) => number {
  if (!arm.knuckles) return () => 1;
  const [cuff, heading, { width }] = [inView(view, arm.knuckles.centre), headingOf(arm), view.box];
  const { radius } = arm.knuckles;
  return (index) => {
    const offset = subtract(point(index % width, Math.floor(index / width)), cuff);
    const [past, aside] = [dot(offset, heading), Math.abs(cross(offset, heading))];
    // The corners that the cuff cut would stand out from the drawn wrist.
    const isWithin = smoothstep(1, -1, aside - radius - (WIDENING * Math.max(0, past) ** 2) / view.unit);
    return smoothstep(...CUFF_SHADOW, past / view.unit) * isWithin;
  };
}

/** Where the arm's drawn skin ends, under its real hand. That also bridges a bracelet which went with the old clothes. */
export function backOfHand(figure: Figure, arm: Arm): Arm['knuckles'] {
  if (arm.knuckles) return arm.knuckles;
  const hand = handPoints(labelsOf(figure), arm, figure.unit);
  const { centre, radius } = endOf(arm);
  return hand.length
    ? {
        centre: mix(centre, centroid(hand), 0.8),
        radius: (pointsAtCamera(arm, figure.unit) ? 1 : 0.6) * radius,
      }
    : undefined;
}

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

/** The `wanted` pixels within `reach` body units of the palm that are not on the arm: past its wrist, or bent aside from it. */
export function pastWrist(labels: Mask, arm: Limb, wanted: number[], reach: number, unit: number): Point[] {
  const [wrist, heading] = [endOf(arm).centre, headingOf(arm)];
  const bones = [0, 1, 2].map((joint) => arm.sections[joint * SECTIONS_PER_BONE].centre);
  const isAside = (at: Point) =>
    labelAt(labels, at) === armLabel(arm.side) && nearestOnLine(bones, at).distance > OFF_ARM * unit;
  return pointsNear(labels, wanted, palmOf(arm, unit), reach * unit).filter(
    (at) => dot(subtract(at, wrist), heading) > 0 || isAside(at),
  );
}

/** False for a hand that is out of sight, or shows so little that it would be a scrap. */
export function showsHand(labels: Mask, arm: Limb, unit: number): boolean {
  const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
  if (STAYS_IN_FRONT.includes(labelAt(labels, palm))) return true;
  if (pointsNear(labels, [Label.accessory], palm, SEARCH * unit).length > AREA.glove * unit ** 2) return true;
  const lengths = pastWrist(labels, arm, HAND, SEARCH, unit).map((at) => dot(subtract(at, wrist), heading));
  return lengths.length > Math.max(AREA.least * unit, SLIVER * quantile(lengths, 1)) * unit;
}
