import {
  argMin,
  centroid,
  direction,
  dot,
  move,
  point,
  quantile,
  SIDE_SIGN,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, CLOTHES } from '../labels.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label, ROWS_PER_TORSO, type Arm, type TorsoRow } from '../types.ts';
import { bareCount, bendTowards, endOf, limbProfile, measureLimb } from './limb.ts';
import { pointsNear } from './nearby.ts';

/** An average arm's radius, in body units. */
const ARM_RADII = limbProfile(
  [0, 0.25, 0.6, 0.95, 1.25, 1.6, 1.9, 2],
  [0.084, 0.088, 0.082, 0.071, 0.075, 0.061, 0.048, 0.049],
);
/** How far the muscles put its middle outside the bone. */
const ARM_BULGES = limbProfile([0, 0.3, 0.6, 1, 1.3, 2], [0, 0.012, 0.007, -0.002, 0.006, 0]);
/** Wrists and ankles gain less with the build than the rest of a limb. */
export const FLESHINESS = limbProfile([0, 0.7, 1.3, 2], [1, 1, 0.8, 0.45]);

/** In body units, and square body units. */
const HAND_SEARCH = 0.24;
const SMALLEST_HAND = 0.003;
const CUFF_DEPTH = 0.04;
const BEHIND_HIP = 0.075;
const FARTHEST_FROM_HIP = 0.3;
/** In torso lengths. Above this, a hidden hand is tucked under the other arm. */
const LOWEST_CROSSED = 0.62;

export function measureArm(labels: Mask, skeleton: Skeleton, side: Side, build: number): Arm {
  const { shoulders, elbows, wrists, unit } = skeleton;
  const limb = measureLimb(labels, {
    side,
    joints: [shoulders[side], elbows[side], wrists[side]],
    radii: ARM_RADII.map((radius, index) => radius * unit * build ** FLESHINESS[index]),
    bulges: ARM_BULGES.map((bulge) => bulge * unit),
    skin: [armLabel(side), Label.accessory],
    covering: CLOTHES,
  });
  const hand = pointsNear(labels, [armLabel(side), Label.accessory], endOf(limb).centre, HAND_SEARCH * unit);
  const arm = { ...limb, handVisible: hand.length > SMALLEST_HAND * unit ** 2, behind: false, far: false };
  return arm.handVisible && bareCount(arm, 1.3, 1.8) < 3 ? joinHand(arm, hand, unit) : arm;
}

/** A covered arm must end where its hand comes out of the sleeve. */
function joinHand(arm: Arm, hand: Point[], unit: number): Arm {
  const wrist = endOf(arm).centre;
  const heading = direction(arm.sections[arm.sections.length - 8].centre, wrist);
  const cuffEdge = quantile(
    hand.map((at) => dot(at, heading)),
    0.03,
  );
  const shift = subtract(
    centroid(hand.filter((at) => dot(at, heading) < cuffEdge + CUFF_DEPTH * unit)),
    wrist,
  );
  return bendTowards(arm, move(shift, heading, -Math.min(0, dot(shift, heading))));
}

/** A hand that is out of sight goes behind the back, which suits any garment; a pocket would not. */
export function hideHand(arm: Arm, torso: TorsoRow[], unit: number): Arm {
  if (arm.handVisible) return arm;
  const wrist = endOf(arm).centre;
  const level = argMin(torso.map(({ centre }) => Math.abs(centre.y - wrist.y)));
  const isLowered = level > LOWEST_CROSSED * ROWS_PER_TORSO;
  if (!isLowered) return arm;
  const { centre, halfWidth } = torso[level];
  const sign = SIDE_SIGN[arm.side];
  const outside = sign * (wrist.x - centre.x) - (halfWidth - BEHIND_HIP * unit);
  if (outside > FARTHEST_FROM_HIP * unit) return arm;
  const canMove = outside > 0 && bareCount(arm, 1.2, 2) === 0;
  return { ...(canMove ? bendTowards(arm, point(-sign * outside, 0)) : arm), behind: true };
}
