import {
  add,
  bothSides,
  direction,
  lerp,
  lineLength,
  mean,
  midpoint,
  move,
  point,
  SIDES,
  unit,
  type Size,
} from '../../geometry/index.ts';
import type { Joints, Landmark } from './landmarks.ts';
import { torsoLength } from './people.ts';

export type Skeleton = Joints & {
  /** See `Figure.unit`. */
  unit: number;
};

/** Typical bone lengths, in torso lengths. */
const THIGH = 0.78;
const SHIN = 0.72;
const HEEL_DROP = 0.1;
const TOE_DROP = 0.22;
/** The measured torso varies with the clothes, so the whole height has this much say in the scale. */
const HEIGHT_SHARE = 0.4;

const DOWN = point(0, 1);

/** BlazePose's guesses below the photo's edge wander, so those joints are put where a standing person has them. */
export function completeSkeleton(joints: Joints, photo: Size): Skeleton {
  const torso = torsoLength(joints);
  const continued = (joint: Landmark, from: Landmark, before: Landmark | null, length: number): Landmark => {
    if (joint.y < photo.height) return joint;
    const heading = before ? unit(add(direction(before, from), point(0, 2))) : DOWN;
    return { ...move(from, heading, length * torso), depth: from.depth, visibility: 0 };
  };
  const { hips } = joints;
  const knees = bothSides((side) => continued(joints.knees[side], hips[side], null, THIGH));
  const ankles = bothSides((side) => continued(joints.ankles[side], knees[side], hips[side], SHIN));
  const heels = bothSides((side) => continued(joints.heels[side], ankles[side], null, HEEL_DROP));
  const toes = bothSides((side) => continued(joints.toes[side], ankles[side], null, TOE_DROP));
  const leg = mean(SIDES.map((side) => lineLength([hips[side], knees[side], ankles[side]])));
  const scale = lerp(torso, (torso + leg) / (1 + THIGH + SHIN), HEIGHT_SHARE);
  return { ...joints, knees, ankles, heels, toes, unit: scale };
}

export const midShoulder = ({ shoulders }: Joints) => midpoint(...shoulders);
export const midHip = ({ hips }: Joints) => midpoint(...hips);
