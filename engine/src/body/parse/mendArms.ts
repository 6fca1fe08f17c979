import { lineLength, midpoint, resample, SIDES, type Side } from '../../geometry/index.ts';
import type { Mask, Pixels } from '../../image/index.ts';
import { GARMENTS, labelAt } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { colorAt, paletteGap } from './colors.ts';

const STEPS = 30;
/** In body units. */
const ARM_RADIUS = 0.09;
const BRACELET = { widest: 0.09, radius: 0.05 };
const SAME_SKIN = 30;
const NOT_SKIN = [...GARMENTS, Label.accessory];

/** A narrow band of cloth with bare skin on both sides of it, near the wrist, is a bracelet or a watch. */
function markBracelet(labels: Mask, { elbows, wrists, indexFingers, unit }: Skeleton, side: Side): void {
  const bone = resample([midpoint(elbows[side], wrists[side]), wrists[side], indexFingers[side]], STEPS);
  const isBare = bone.map((at) => labelAt(labels, at) === Label.skin);
  const band = bone
    .slice(Math.max(0, isBare.indexOf(true)), isBare.lastIndexOf(true) + 1)
    .filter((at) => GARMENTS.includes(labelAt(labels, at)));
  if (!band.length || lineLength(band) > BRACELET.widest * unit) return;
  for (const { x, y } of band.flatMap((at) => pointsNear(labels, GARMENTS, at, BRACELET.radius * unit)))
    labels.data[y * labels.width + x] = Label.accessory;
}

/** A smooth arm may be taken for a sleeve or a glove in patches. Between two stretches of skin, what has their colour is skin too. */
export function mendArms(photo: Pixels, labels: Mask, skeleton: Skeleton): void {
  const { shoulders, elbows, wrists, unit } = skeleton;
  for (const side of SIDES) {
    markBracelet(labels, skeleton, side);
    const bone = resample([shoulders[side], elbows[side], wrists[side]], STEPS);
    const isBare = bone.map((at) => labelAt(labels, at) === Label.skin);
    const between = bone.slice(Math.max(0, isBare.indexOf(true)), isBare.lastIndexOf(true) + 1);
    const gaps = between.filter((at) => NOT_SKIN.includes(labelAt(labels, at)));
    if (!gaps.length) continue;
    const near = (wanted: number[]) =>
      gaps.flatMap((at) => pointsNear(labels, wanted, at, ARM_RADIUS * unit));
    const gapToSkin = paletteGap(photo, near([Label.skin]));
    for (const at of near(NOT_SKIN)) {
      const index = at.y * labels.width + at.x;
      if (labels.data[index] !== Label.skin && gapToSkin(colorAt(photo, at)) < SAME_SKIN)
        labels.data[index] = Label.skin;
    }
  }
}
