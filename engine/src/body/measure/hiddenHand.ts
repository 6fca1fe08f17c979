import { argMin, clamp, nearestOnLine, point, pointAt, SIDE_SIGN, subtract } from '../../geometry/index.ts';
import { SECTIONS_PER_BONE, type Arm, type TorsoRow } from '../types.ts';
import { bareCount, bendTowards, endOf } from './limb.ts';

/** All in body units. */
const BEHIND_HIP = 0.085;
const FARTHEST_FROM_HIP = 0.3;
const CROSSED_WITHIN = 0.24;
const FOREARM = 0.45;
/** A hidden hand this far above the shoulders is in the hair or behind the head. */
const HEAD_LEVEL = 0.15;
/** An upper arm hangs when its elbow is this far down, and no further than this from the trunk. */
const HANGING = { drop: 0.36, clearance: 0.17, hidden: 0.015 };
/** A hanging wrist lies this far outside the hip, if the forearm need not swing too far for that. */
const BESIDE_HIP = { gap: 0.03, inwards: 0.1, outwards: 0.07 };

/** Where the trunk's edge on the arm's side is, at height `y`. */
function flankAt(torso: TorsoRow[], { side }: Arm, y: number): number {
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

function hanging(arm: Arm, torso: TorsoRow[], unit: number): Arm | null {
  const sign = SIDE_SIGN[arm.side];
  const [shoulder, elbow] = [0, SECTIONS_PER_BONE].map((index) => arm.sections[index].centre);
  const clearance = sign * (elbow.x - flankAt(torso, arm, elbow.y));
  if (elbow.y - shoulder.y < HANGING.drop * unit || clearance > HANGING.clearance * unit) return null;
  const level = elbow.y + FOREARM * unit;
  const swing = (sign * (flankAt(torso, arm, level) - elbow.x)) / unit + BESIDE_HIP.gap;
  const wrist = point(elbow.x + sign * clamp(swing, -BESIDE_HIP.inwards, BESIDE_HIP.outwards) * unit, level);
  // An elbow within the trunk's outline, of an arm that shows no hand, is behind it.
  const far = clearance < -HANGING.hidden * unit && bareCount(arm, 0, 2) === 0;
  return { ...bendTowards(arm, subtract(wrist, endOf(arm).centre)), handDrawn: true, far };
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
export function settleHiddenHand(arm: Arm, other: Arm, torso: TorsoRow[], unit: number): Arm {
  if (arm.handVisible || arm.pocket) return arm;
  const canMove = bareCount(arm, 1.1, 1.7) === 0;
  const showsWrist = !canMove && bareCount(arm, 1.5, 2) > 0;
  const isAtHead = endOf(arm).centre.y < torso[0].centre.y - HEAD_LEVEL * unit;
  return (
    tuckedUnder(arm, other, unit, canMove) ??
    (canMove ? hanging(arm, torso, unit) : null) ??
    (showsWrist ? null : behindBack(arm, torso, unit, canMove)) ?? { ...arm, handDrawn: !isAtHead }
  );
}
