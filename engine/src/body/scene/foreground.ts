import {
  bothSides,
  boxAround,
  direction,
  dot,
  padBox,
  point,
  smoothstep,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import { distanceTo, maskOf, planeOf, withLabels, type Mask, type Pixels } from '../../image/index.ts';
import { armLabel, CLOTHES, HEADWEAR, LEGS } from '../labels.ts';
import { endOf } from '../measure/limb.ts';
import { Label, type Arm, type Figure, type Foreground, type Head, type MaskPatch } from '../types.ts';
import { inView, maskPatch, soften, viewOf, type View } from '../view.ts';

/** In body units. */
const HAND_REACH = 0.4;
const WRIST_FADE = 0.03;
const CUFF_FADE = 0.015;
/** The outermost pixel of a cut-out has some of the old clothes' colour. */
const INSET = 0.15;

export function cutForeground(photo: Pixels, figure: Figure, whole: View): Foreground {
  return {
    head: maskPatch(whole, soften(headMask(whole, figure), INSET)),
    hands: bothSides((side) => cutHand(photo, figure, figure.arms[side])),
    bag: maskPatch(whole, soften(withLabels(whole.labels, Label.bag), INSET)),
    shoes: maskPatch(whole, soften(shoeMask(whole, figure))),
  };
}

/** Whether a point lies above the jaw line: in the lower half of an ellipse through chin and ears, or higher. */
export function faceTest({ centre, chin, halfWidth }: Head): (at: Point) => boolean {
  const down = direction(centre, chin);
  const length = dot(subtract(chin, centre), down);
  return ({ x, y }) => {
    const below = ((x - centre.x) * down.x + (y - centre.y) * down.y) / length;
    const aside = ((x - centre.x) * down.y - (y - centre.y) * down.x) / halfWidth;
    return below < 0.35 ? Math.abs(aside) < 2.2 : below ** 2 + (aside / 1.08) ** 2 < 1;
  };
}

/** A scarf, or a hood, that goes over the head belongs to it. */
export function headMask(view: View, { head }: Figure): Mask {
  const { labels, box } = view;
  const isFace = faceTest(head);
  const headwear = withLabels(labels, ...HEADWEAR);
  const chinLevel = inView(view, head.chin).y + head.halfWidth;
  const nearFace: number[] = [Label.skin, Label.accessory, Label.scarf];
  return maskOf(
    labels,
    (index, x, y) =>
      headwear.data[index] ||
      (y < chinLevel && nearFace.includes(labels.data[index]) && isFace(point(x + box.left, y + box.top))),
  );
}

function shoeMask({ labels, box, unit }: View, { legs }: Figure): Mask {
  const ankleLevel = Math.max(...legs.map((leg) => endOf(leg).centre.y)) - box.top + 0.03 * unit;
  const feet = withLabels(labels, ...LEGS);
  return maskOf(
    labels,
    (index, _, y) => labels.data[index] === Label.shoes || (y > ankleLevel && feet.data[index]),
  );
}

function cutHand(photo: Pixels, figure: Figure, arm: Arm): MaskPatch {
  const { unit } = figure;
  const wrist = endOf(arm).centre;
  const view = viewOf(photo, figure, padBox(boxAround([wrist]), HAND_REACH * unit, figure));
  const origin = inView(view, wrist);
  const heading = direction(arm.sections[arm.sections.length - 6].centre, wrist);
  const hand = soften(withLabels(view.labels, armLabel(arm.side)), INSET).data;
  const pastWrist = (x: number, y: number) => (x - origin.x) * heading.x + (y - origin.y) * heading.y;
  const clothes = withLabels(view.labels, ...CLOTHES);
  const wristRadius = endOf(arm).radius;
  const toCuff = distanceTo(
    maskOf(
      clothes,
      (index, x, y) => clothes.data[index] && Math.hypot(x - origin.x, y - origin.y) < wristRadius,
    ),
  ).data;
  const coverage = planeOf(
    view.box,
    (index, x, y) =>
      hand[index] &&
      hand[index] *
        smoothstep(0, WRIST_FADE * unit, pastWrist(x, y)) *
        smoothstep(0, CUFF_FADE * unit, toCuff[index]),
  );
  return maskPatch(view, coverage);
}
