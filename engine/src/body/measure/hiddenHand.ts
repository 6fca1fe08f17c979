import {
  argMin,
  clamp,
  distance,
  nearestOnLine,
  point,
  pointAt,
  SIDE_SIGN,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import { SECTIONS_PER_BONE, type Arm, type TorsoRow } from '../types.ts';
import { pointsAtCamera } from './hand.ts';
import { bareCount, bendTowards, endOf } from './limb.ts';

/** All in body units. */
const BEHIND_HIP = 0.085;
const FARTHEST_FROM_HIP = 0.3;
const CROSSED_WITHIN = 0.24;
/** As on people whose hands hang in sight. */
const FOREARM = 0.495;
const UPPER_ARM = { least: 0.535, most: 0.58 };
/** A hidden hand this far above the shoulders is in the hair or behind the head. */
const HEAD_LEVEL = 0.15;
/** An upper arm hangs when its elbow is this far down, and no further than this from the trunk. */
const HANGING = { drop: 0.36, clearance: 0.17, hidden: 0.015 };
/** A hanging wrist lies this far outside the hip, if the forearm need not swing too far for that. */
const BESIDE_HIP = { gap: 0.03, inwards: 0.1, outwards: 0.07 };

/** In its own radii: how far outside the shoulder and the flank a relaxed elbow hangs at most. */
const ELBOW_ROOM = 1;

/** Where the trunk's edge on the arm's side is, at height `y`. */
export function flankAt(torso: TorsoRow[], { side }: Arm, y: number): number {
  const { centre, halfWidth } = torso[argMin(torso.map((row) => Math.abs(row.centre.y - y)))];
  return centre.x + SIDE_SIGN[side] * halfWidth;
}

function tuckedUnder(arm: Arm, other: Arm, unit: number, canMove: boolean): Arm | null {
  const wrist = endOf(arm).centre;
  const otherArm = other.sections.map(({ centre }) => centre);
  const crossing = nearestOnLine(otherArm, wrist);
  if (crossing.distance >= CROSSED_WITHIN * unit || crossing.index >= 1.6 * SECTIONS_PER_BONE) return null;
  return canMove ? bendTowards(arm, subtract(pointAt(otherArm, crossing.index), wrist)) : arm;
}

/** Of an arm that shows neither skin nor hand, the pose is a guess, or that of a pocket which is gone. */
function relaxedElbow(arm: Arm, torso: TorsoRow[], unit: number): Point {
  const [sign, { centre: shoulder }] = [SIDE_SIGN[arm.side], arm.sections[0]];
  const { centre, radius } = arm.sections[SECTIONS_PER_BONE];
  const level = shoulder.y + clamp(distance(shoulder, centre), UPPER_ARM.least * unit, UPPER_ARM.most * unit);
  const farthest = Math.max(sign * shoulder.x, sign * flankAt(torso, arm, level)) + ELBOW_ROOM * radius;
  return point(sign * Math.min(sign * centre.x, farthest), level);
}

function hanging(arm: Arm, torso: TorsoRow[], unit: number): Arm | null {
  const sign = SIDE_SIGN[arm.side];
  const [shoulder, seen] = [0, SECTIONS_PER_BONE].map((index) => arm.sections[index].centre);
  const clearance = sign * (seen.x - flankAt(torso, arm, seen.y));
  const isCovered = bareCount(arm, 0, 2) === 0;
  const hangs = seen.y - shoulder.y > HANGING.drop * unit && clearance < HANGING.clearance * unit;
  if (!hangs && !isCovered) return null;
  // An elbow within the trunk's outline, of an arm that shows no hand, is behind it.
  const far = hangs && isCovered && clearance < -HANGING.hidden * unit;
  const elbow = isCovered && !far ? relaxedElbow(arm, torso, unit) : seen;
  const level = elbow.y + FOREARM * unit;
  const swing = (sign * (flankAt(torso, arm, level) - elbow.x)) / unit + BESIDE_HIP.gap;
  const wrist = point(elbow.x + sign * clamp(swing, -BESIDE_HIP.inwards, BESIDE_HIP.outwards) * unit, level);
  const hung = bendTowards(arm, subtract(wrist, endOf(arm).centre), subtract(elbow, seen));
  return { ...hung, handDrawn: true, far };
}

function behindBack(arm: Arm, torso: TorsoRow[], unit: number, canMove: boolean): Arm | null {
  const wrist = endOf(arm).centre;
  const sign = SIDE_SIGN[arm.side];
  const outside = sign * (wrist.x - flankAt(torso, arm, wrist.y)) + BEHIND_HIP * unit;
  const reachable = canMove ? FARTHEST_FROM_HIP : BEHIND_HIP - endOf(arm).radius / unit / 2;
  if (outside > reachable * unit || wrist.y < torso[0].centre.y) return null;
  return { ...(canMove && outside > 0 ? bendTowards(arm, point(-sign * outside, 0)) : arm), behind: true };
}

/**
 * An arm whose hand is out of sight must not end in a stump. It is tucked under the other arm if they cross,
 * hangs with a drawn hand if its elbow allows, or goes behind the back, which suits any garment; a pocket would not.
 */
export function settleHiddenHand(seen: Arm, other: Arm, torso: TorsoRow[], unit: number): Arm {
  if (seen.handVisible || seen.pocket) return seen;
  // What passed for the skin of a forearm that points at the camera is its hand.
  const arm =
    pointsAtCamera(seen, unit) && !bareCount(seen, 0, 0.7)
      ? { ...seen, sections: seen.sections.map((section) => ({ ...section, bare: false })) }
      : seen;
  const canMove = bareCount(arm, 1.1, 1.7) === 0;
  const showsWrist = !canMove && bareCount(arm, 1.5, 2) > 0;
  const isAtHead = endOf(arm).centre.y < torso[0].centre.y - HEAD_LEVEL * unit;
  const settled = tuckedUnder(arm, other, unit, canMove) ??
    (canMove && !isAtHead ? hanging(arm, torso, unit) : null) ??
    (showsWrist ? null : behindBack(arm, torso, unit, canMove)) ?? { ...arm, handDrawn: !isAtHead };
  return { ...settled, photographed: seen.sections };
}
