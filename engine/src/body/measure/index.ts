import { bothSides, clamp, distance, point, SIDE_SIGN, type Point } from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { torsoLength } from '../pose/people.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { ROWS_PER_TORSO, type Figure } from '../types.ts';
import { measureArms, withHand } from './arms.ts';
import { bulkOf, underCoat } from './coat.ts';
import { standOnFloor } from './feet.ts';
import { measureHead } from './head.ts';
import { settleHiddenHand } from './hiddenHand.ts';
import { measureLegs, stoutestLegs } from './legs.ts';
import { measureNeck, measureShoulders } from './shoulders.ts';
import { buildOf, measureTorso, spanLegs } from './torso.ts';

/** BlazePose overstates depth by about this factor. */
const DEPTH_EXAGGERATION = 2.6;
const WAIST_ROW = 0.8 * ROWS_PER_TORSO;
const MAX_YAW = 1.1;
const FAR_ARM_YAW = 0.7;

export function measureFigure(labels: Mask, pose: Skeleton): Figure {
  const head = measureHead(labels, pose);
  const standing = standOnFloor(labels, pose);
  const coat = { bulk: bulkOf(labels, pose), legGirth: stoutestLegs(labels, standing) };
  const skeleton = underCoat(standing, head, coat);
  const { unit, ankles, heels, toes } = skeleton;
  // The arms bound the trunk, and the trunk tells how stout the arms are.
  const trunk = measureTorso(labels, skeleton, measureArms(labels, skeleton, 1), coat);
  const build = buildOf(trunk, skeleton);
  const legs = measureLegs(labels, skeleton, trunk[ROWS_PER_TORSO], build);
  const torso = spanLegs(trunk, legs);
  const limbs = measureArms(labels, skeleton, build);
  const arms = bothSides((side) => withHand(labels, limbs[side], torso[WAIST_ROW].centre.y, unit));
  const neck = measureNeck(labels, skeleton, head);
  const yaw = yawOf(skeleton);
  const plain = ({ x, y }: Point) => point(x, y);
  return {
    width: labels.width,
    height: labels.height,
    labels: labels.data,
    unit,
    torso,
    torsoLength: torsoLength(skeleton),
    shoulders: measureShoulders(labels, skeleton, neck, head, coat.bulk),
    neck,
    head,
    arms: bothSides((side) => {
      const arm = settleHiddenHand(arms[side], arms[1 - side], torso, unit);
      const turnedAway = SIDE_SIGN[side] * yaw;
      return { ...arm, far: turnedAway > (arm.far ? 0 : FAR_ARM_YAW) };
    }),
    legs,
    feet: bothSides((side) => ({
      ankle: plain(ankles[side]),
      heel: plain(heels[side]),
      toe: plain(toes[side]),
    })),
    yaw,
  };
}

function yawOf({ shoulders: [left, right] }: Skeleton): number {
  return clamp(
    Math.atan2((right.depth - left.depth) / DEPTH_EXAGGERATION, distance(left, right)),
    -MAX_YAW,
    MAX_YAW,
  );
}
