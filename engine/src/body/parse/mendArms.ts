import { resample, SIDES } from '../../geometry/index.ts';
import type { Mask, Pixels } from '../../image/index.ts';
import { GARMENTS, labelAt } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { colorAt, paletteGap } from './colors.ts';

const STEPS = 30;
/** In body units. */
const ARM_RADIUS = 0.09;
const SAME_SKIN = 30;
const NOT_SKIN = [...GARMENTS, Label.accessory];

/** A smooth arm may be taken for a sleeve or a glove in patches. Between two stretches of skin, what has their colour is skin too. */
export function mendArms(photo: Pixels, labels: Mask, { shoulders, elbows, wrists, unit }: Skeleton): void {
  for (const side of SIDES) {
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
