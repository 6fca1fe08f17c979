import {
  bothSides,
  centroid,
  clamp,
  perpendicular,
  smoothstep,
  direction,
  dot,
  move,
  quantile,
  subtract,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, CLOTHES } from '../labels.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label, type Arm, type Limb } from '../types.ts';
import { handPoints, showsHand } from './hand.ts';
import { bareCount, bendTowards, endOf, limbProfile, measureLimbs } from './limb.ts';
import { intoPocket } from './pocket.ts';

/** An average arm's radius, in body units. */
const ARM_RADII = limbProfile(
  [0, 0.25, 0.6, 0.95, 1.25, 1.6, 1.9, 2],
  [0.079, 0.081, 0.074, 0.066, 0.072, 0.058, 0.046, 0.047],
);
/** How far the muscles put its middle outside the bone. */
const ARM_BULGES = limbProfile([0, 0.3, 0.6, 1, 1.3, 2], [0, 0.012, 0.005, -0.003, 0.005, 0]);
/** How fast each section grows with the build: the upper arm most, the wrist least. */
const FLESHINESS = limbProfile([0, 0.5, 1.3, 2], [1.1, 1.4, 1.1, 0.75]);

/** In body units, and square body units. */
const SMALLEST_HAND = 0.003;
/** As a share of the wrist's radius. */
const WIDEST_JOIN = 0.5;
const CUFF_DEPTH = 0.04;
const HAND_LENGTH = { least: 0.16, usual: 0.27 };
const SHORTEST_FLARE = 0.07;

/** As far as the wrists. */
export function measureArms(labels: Mask, skeleton: Skeleton, build: number): Pair<Limb> {
  const { shoulders, elbows, wrists, unit } = skeleton;
  return measureLimbs(
    labels,
    bothSides((side) => ({
      side,
      joints: [shoulders[side], elbows[side], wrists[side]],
      radii: ARM_RADII.map((radius, index) => radius * unit * build ** FLESHINESS[index]),
      bulges: ARM_BULGES.map((bulge) => bulge * unit),
      skin: [armLabel(side), Label.accessory],
      covering: CLOTHES,
    })),
  );
}

export function withHand(labels: Mask, limb: Limb, waist: number, unit: number): Arm {
  const hand = handPoints(labels, limb, unit);
  const arm = { ...limb, handVisible: true, behind: false, far: false };
  const pocketed = intoPocket(labels, arm, waist, unit);
  if (pocketed) return pocketed;
  const isJoined = hand.length > SMALLEST_HAND * unit ** 2 && bareCount(arm, 1.3, 1.8) < 3;
  const joined = isJoined ? joinHand(arm, hand, unit) : arm;
  return showsHand(labels, joined, unit) ? joined : { ...arm, handVisible: false };
}

/** A covered arm must end where its hand comes out of the sleeve. */
function joinHand(arm: Arm, hand: Point[], unit: number): Arm {
  const wrist = endOf(arm).centre;
  const heading = direction(arm.sections[arm.sections.length - 8].centre, wrist);
  const cuffEdge = quantile(
    hand.map((at) => dot(at, heading)),
    0.03,
  );
  const atCuff = hand.filter((at) => dot(at, heading) < cuffEdge + CUFF_DEPTH * unit);
  const shift = subtract(centroid(atCuff), wrist);
  // Skin that starts above the wrist is forearm, unless a whole hand would then not fit.
  const fingertips = quantile(
    hand.map((at) => dot(subtract(at, wrist), heading)),
    0.97,
  );
  const back = Math.max(0, HAND_LENGTH.least * unit - fingertips);
  const joined = bendTowards(arm, move(shift, heading, -Math.min(0, dot(shift, heading) + back)));
  const places = atCuff.map((at) => dot(at, perpendicular(heading)));
  const shown = fingertips - dot(subtract(endOf(joined).centre, wrist), heading);
  const hidden = Math.max(SHORTEST_FLARE * unit, HAND_LENGTH.usual * unit - shown);
  return widenedTo(joined, (quantile(places, 0.97) - quantile(places, 0.03)) / 2, hidden);
}

/** A long cuff hides the wrist and the `hidden` part of the hand, over which the arm widens to meet the rest. */
function widenedTo(arm: Arm, halfWidth: number, hidden: number): Arm {
  const { radius, distance: end } = endOf(arm);
  const extra = clamp(halfWidth - radius, 0, WIDEST_JOIN * radius);
  const sections = arm.sections.map((section) => ({
    ...section,
    radius: section.radius + extra * smoothstep(-1.2 * hidden, 0.2 * hidden, section.distance - end),
  }));
  return { ...arm, sections };
}
