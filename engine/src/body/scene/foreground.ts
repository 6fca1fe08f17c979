import { bothSides, direction, smoothstep } from '../../geometry/index.ts';
import {
  distanceTo,
  intersect,
  planeOf,
  shrink,
  type Plane,
  withLabels,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { soften } from '../edges.ts';
import { armLabel, CLOTHES } from '../labels.ts';
import { endOf, outlineOf } from '../measure/limb.ts';
import { Label, type Arm, type Figure, type Foreground, type MaskPatch } from '../types.ts';
import { inView, maskPatch, nearMask, shapeIn, viewAround, type View } from '../view.ts';
import { mixtureAt, smoothColors } from './colorField.ts';
import { drawStrap } from './strap.ts';

/** In body units. */
const HAND_REACH = 0.36;
const STRANDS = 0.045;
const WRIST_FADE = 0.03;
const CUFF_FADE = 0.012;

/** The outermost pixel of a cut-out has some of the old clothes' colour. */
const INSET = 0.15;

export function cutForeground(photo: Pixels, figure: Figure, person: View, head: Mask): Foreground {
  const cut = (mask: Mask, inset: number) =>
    nearMask(person, mask, 3, (view, part) => maskPatch(view, soften(part, inset)));
  const bag = withLabels(person.labels, Label.bag);
  return {
    head: nearMask(person, head, 2 * STRANDS * figure.unit, (view, part) =>
      maskPatch(view, matteHair(view, part)),
    ),
    hands: bothSides((side) => cutHand(photo, figure, figure.arms[side])),
    bag: cut(bag, INSET),
    strap: drawStrap(person, figure, bag),
    shoes: cut(withLabels(person.labels, Label.shoes), 0),
  };
}

/** Where hair lies on the old clothes, they show between its strands. The new ones must show there instead. */
function matteHair({ picture, labels, unit }: View, head: Mask): Plane {
  const coverage = soften(head, INSET);
  const [hair, clothes] = [withLabels(labels, Label.hair), withLabels(labels, ...CLOTHES)];
  const toClothes = distanceTo(clothes).data;
  const hairColor = smoothColors(picture, shrink(hair, 0.3 * STRANDS * unit), STRANDS * unit);
  const clothColor = smoothColors(picture, clothes, STRANDS * unit);
  for (let index = 0; index < toClothes.length; index++) {
    if (!hair.data[index] || toClothes[index] > STRANDS * unit) continue;
    const mixture = mixtureAt(picture, index, clothColor, hairColor);
    const atEdge = smoothstep(STRANDS * unit, 0.5 * STRANDS * unit, toClothes[index]);
    if (mixture) coverage.data[index] *= 1 - atEdge * smoothstep(0.8, 0.35, mixture.share + mixture.stray);
  }
  return coverage;
}

/** With its rings or its glove. */
function cutHand(photo: Pixels, figure: Figure, arm: Arm): MaskPatch {
  const { unit } = figure;
  const wrist = endOf(arm).centre;
  const view = viewAround(photo, figure, [wrist], arm.handVisible ? HAND_REACH : 0);
  const origin = inView(view, wrist);
  const heading = direction(arm.sections[arm.sections.length - 6].centre, wrist);
  const hand = soften(withLabels(view.labels, armLabel(arm.side), Label.accessory), INSET).data;
  const toCuff = distanceTo(
    intersect(withLabels(view.labels, ...CLOTHES), shapeIn(view, outlineOf(arm, -0.02 * unit))),
  ).data;
  const coverage = planeOf(view.box, (index, x, y) => {
    if (!hand[index]) return 0;
    const [right, down] = [x - origin.x, y - origin.y];
    const pastWrist = smoothstep(0, WRIST_FADE * unit, right * heading.x + down * heading.y);
    const isHand =
      view.labels.data[index] !== Label.accessory ||
      Math.abs(right * heading.y - down * heading.x) < 0.12 * unit;
    return isHand ? hand[index] * pastWrist * smoothstep(0, CUFF_FADE * unit, toCuff[index]) : 0;
  });
  return maskPatch(view, coverage);
}
