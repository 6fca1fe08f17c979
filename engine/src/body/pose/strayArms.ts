import {
  bothSides,
  linspace,
  mean,
  mix,
  move,
  point,
  SIDE_SIGN,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { labelAt } from '../labels.ts';
import { Label } from '../types.ts';
import type { Landmark } from './landmarks.ts';
import type { Skeleton } from './skeleton.ts';

/** With less of either bone on the person than this, an arm was seen in the background. */
const LEAST_ON_PERSON = 0.35;
/** A hanging arm's joints, as [outwards, down] from the shoulder in body units. */
const HANGING = { elbows: [0.07, 0.52], wrists: [0.07, 1], indexFingers: [0.06, 1.17] } as const;

function isStray(labels: Mask, { shoulders, elbows, wrists }: Skeleton, side: Side): boolean {
  const isOffPerson = (from: Point, to: Point) => {
    const bone = linspace(0.3, 1, 15).map((share) => mix(from, to, share));
    const inFrame = bone.filter(({ x, y }) => x >= 0 && y >= 0 && x < labels.width && y < labels.height);
    return mean(inFrame.map((at) => Number(labelAt(labels, at) !== Label.background))) < LEAST_ON_PERSON;
  };
  return isOffPerson(shoulders[side], elbows[side]) || isOffPerson(elbows[side], wrists[side]);
}

/** The pose network can take a beam or a branch for an arm. Such an arm is hung by the side; null when there is none. */
export function withoutStrayArms(labels: Mask, skeleton: Skeleton): Skeleton | null {
  const stray = bothSides((side) => isStray(labels, skeleton, side));
  if (!stray.includes(true)) return null;
  const hung = (joint: keyof typeof HANGING) =>
    bothSides((side): Landmark => {
      if (!stray[side]) return skeleton[joint][side];
      const [outwards, down] = HANGING[joint];
      const shoulder = skeleton.shoulders[side];
      return { ...shoulder, ...move(shoulder, point(SIDE_SIGN[side] * outwards, down), skeleton.unit) };
    });
  return { ...skeleton, elbows: hung('elbows'), wrists: hung('wrists'), indexFingers: hung('indexFingers') };
}
