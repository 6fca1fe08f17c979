import {
  bothSides,
  centroid,
  clamp,
  perpendicular,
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
import { handPoints, pointsAtCamera, showsHand } from './hand.ts';
import { bareCount, bendTowards, endOf, limbProfile, measureLimbs } from './limb.ts';
import { fingersIntoPocket, intoPocket } from './pocket.ts';

/** An average arm's radius, in body units. */
const ARM_RADII = limbProfile(
  [0, 0.25, 0.6, 0.95, 1.25, 1.6, 1.9, 2],
  [0.075, 0.078, 0.067, 0.062, 0.069, 0.056, 0.046, 0.047],
);
/** How far the muscles put its middle outside the bone. */
const ARM_BULGES = limbProfile([0, 0.3, 0.6, 1, 1.3, 2], [0, 0.01, 0, -0.005, 0.005, 0]);
/** How fast each section grows with the build: the upper arm most, the wrist least. */
const FLESHINESS = limbProfile([0, 0.5, 1.3, 2], [1.1, 1.4, 1.1, 0.75]);

/** In body units, and square body units. */
const SMALLEST_HAND = 0.003;
/** As a multiple of the wrist's radius. */
const JOIN = { narrowest: 0.85, widest: 1.45 };
/** How fast the back of a hand widens from the wrist, on each side. */
const STEEPEST_HAND = 0.33;
const CUFF_DEPTH = 0.04;
const NARROWEST_WRIST = 0.058;
const HAND_LENGTH = { least: 0.22, most: 0.3 };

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
  const moved = isJoined ? joinHand(arm, hand, unit) : arm;
  const joined = [arm, moved].some((each) => pointsAtCamera(each, unit)) ? arm : moved;
  if (!showsHand(labels, joined, unit)) return { ...arm, handVisible: false };
  return fingersIntoPocket(labels, joined, waist, unit) ?? joined;
}

/** A covered arm must end where its hand comes out of the sleeve. */
function joinHand(arm: Arm, hand: Point[], unit: number): Arm {
  const wrist = endOf(arm).centre;
  const heading = direction(arm.sections[arm.sections.length - 8].centre, wrist);
  const heights = hand.map((at) => dot(at, heading));
  const bandFrom = (edge: number) =>
    hand.filter((_, index) => heights[index] >= edge && heights[index] < edge + CUFF_DEPTH * unit);
  // Specks and threads of skin along a cuff are not yet the hand.
  const bands = [0.02, 0.05, 0.09, 0.14].map((share) => bandFrom(quantile(heights, share)));
  const atCuff = bands.find(({ length }) => length > NARROWEST_WRIST * CUFF_DEPTH * unit ** 2) ?? bands[0];
  const cuff = centroid(atCuff);
  const past = (at: Point) => dot(subtract(at, wrist), heading);
  const fingertips = quantile(hand.map(past), 0.97);
  const places = atCuff.map((at) => dot(at, perpendicular(heading)));
  const { radius } = endOf(arm);
  const halfWidth = clamp(
    (quantile(places, 0.97) - quantile(places, 0.03)) / 2,
    JOIN.narrowest * radius,
    JOIN.widest * radius,
  );
  // The wrist is where the pose has it, as far as the hand's length allows, and never where the hand is already wide.
  const wristPast = Math.min(
    clamp(0, fingertips - HAND_LENGTH.most * unit, fingertips - HAND_LENGTH.least * unit),
    halfWidth > radius ? past(cuff) - (halfWidth - radius) / STEEPEST_HAND : Math.max(past(cuff), 0),
  );
  const hidden = past(cuff) - wristPast;
  const joined = bendTowards(arm, subtract(move(cuff, heading, -hidden), wrist));
  // Knuckles on the very wrist would give the back of the hand no direction.
  const centre = move(cuff, heading, Math.max(0, 1 - hidden));
  return hidden < 0 ? joined : { ...joined, knuckles: { centre, radius: halfWidth } };
}
