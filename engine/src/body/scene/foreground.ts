import { bothSides, direction, smoothstep } from '../../geometry/index.ts';
import { distanceTo, intersect, withLabels, without, type Mask, type Pixels } from '../../image/index.ts';
import { soften } from '../edges.ts';
import { armLabel, CLOTHES } from '../labels.ts';
import { endOf, outlineOf } from '../measure/limb.ts';
import { Label, type Arm, type ColorPatch, type Figure, type Foreground } from '../types.ts';
import { colorPatch, inView, nearMask, shapeIn, viewAround, type View } from '../view.ts';
import type { Bags } from './bags.ts';
import { matteHead } from './hair.ts';
import { CLEAN_EDGE, matte, type Edge, type Matte } from './matte/index.ts';
import { drawStraps } from './strap.ts';

/** In body units. */
const HAND_REACH = 0.36;
const WRIST_FADE = 0.03;
const CUFF_FADE = 0.012;
const SURROUNDINGS = 0.16;

const FINGERS: Edge = { inwards: 0.025, outwards: 0.025, doubt: 0.005, mixing: 0.05, fraying: 0 };

export function cutForeground(
  photo: Pixels,
  figure: Figure,
  person: View,
  head: Mask,
  bags: Bags,
): Foreground {
  const cut = (mask: Mask, lift: (view: View, part: Mask) => Matte) =>
    nearMask(person, mask, SURROUNDINGS * figure.unit, (view, part) => {
      const { picture, coverage } = lift(view, part);
      return colorPatch(view, picture, coverage);
    });
  const plainly = (view: View, part: Mask) =>
    matte(view, part, without(withLabels(view.labels, ...CLOTHES), part), CLEAN_EDGE);
  return {
    head: cut(head, matteHead),
    hands: bothSides((side) => cutHand(photo, figure, figure.arms[side])),
    bag: nearMask(person, bags.kept, 3, (view, part) => colorPatch(view, view.picture, soften(part, 0.2))),
    strap: drawStraps(person, bags.straps),
    shoes: cut(withLabels(person.labels, Label.shoes), plainly),
  };
}

/** With its rings or its glove. */
function cutHand(photo: Pixels, figure: Figure, arm: Arm): ColorPatch {
  const { unit } = figure;
  const wrist = endOf(arm).centre;
  const view = viewAround(photo, figure, [wrist], arm.handVisible ? HAND_REACH : 0);
  const origin = inView(view, wrist);
  const heading = direction(arm.sections[arm.sections.length - 6].centre, wrist);
  const clothes = withLabels(view.labels, ...CLOTHES);
  const hand = withLabels(view.labels, armLabel(arm.side), Label.accessory);
  const { picture, coverage } = matte(view, hand, clothes, FINGERS);
  const toCuff = distanceTo(intersect(clothes, shapeIn(view, outlineOf(arm, -0.02 * unit)))).data;
  const data = coverage.data.map((share, index) => {
    if (!share) return 0;
    const [right, down] = [(index % hand.width) - origin.x, Math.floor(index / hand.width) - origin.y];
    const pastWrist = smoothstep(0, WRIST_FADE * unit, right * heading.x + down * heading.y);
    const isHand =
      view.labels.data[index] !== Label.accessory ||
      Math.abs(right * heading.y - down * heading.x) < 0.12 * unit;
    return isHand ? share * pastWrist * smoothstep(0, CUFF_FADE * unit, toCuff[index]) : 0;
  });
  return colorPatch(view, picture, { ...coverage, data });
}
