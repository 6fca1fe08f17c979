import { distance, dot, nearestOnLine, point, smoothstep, subtract } from '../../geometry/index.ts';
import {
  blur,
  closing,
  distanceTo,
  intersect,
  keepComponents,
  pick,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { armLabel, ARMS, CLOTHES, labelAt } from '../labels.ts';
import { headingOf, palmOf } from '../measure/hand.ts';
import { settleHiddenHand } from '../measure/hiddenHand.ts';
import { endOf, outlineOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { Label, type Arm, type ColorPatch, type Figure } from '../types.ts';
import { colorPatch, discIn, inView, labelsOf, shapeIn, viewAround, type View } from '../view.ts';
import { hidesItsHand } from './carrying.ts';
import { matte, type Edge } from './matte/index.ts';

/** In body units. */
const REACH = { hand: 0.3, held: 0.46, grip: 0.13 };
const WRIST_FADE = 0.03;
const CUFF = { margin: 0.025, shadow: 0.035 };
const CRACK = 0.025;

const FINGERS: Edge = { inwards: 0.05, outwards: 0.02, doubt: 0.006, mixing: 0.05, fraying: 0 };

/** With its rings, its glove and what it holds. */
export function cutHand(photo: Pixels, figure: Figure, arm: Arm): ColorPatch {
  const { unit } = figure;
  const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
  const holds = pointsNear(labelsOf(figure), [Label.accessory], palm, REACH.grip * unit).length > 0;
  const view = viewAround(photo, figure, [palm], arm.handVisible ? REACH[holds ? 'held' : 'hand'] : 0);
  const forearm = shapeIn(view, outlineOf(arm, CUFF.margin * unit));
  const things = heldThings(view, arm);
  const skin = intersect(withLabels(view.labels, armLabel(arm.side)), discIn(view, palm, REACH.hand * unit));
  const clothes = without(withLabels(view.labels, ...CLOTHES), things);
  const { picture, coverage } = matte(view, union(skin, things), clothes, FINGERS);
  const toCuff = distanceTo(intersect(clothes, forearm)).data;
  const origin = inView(view, wrist);
  const data = coverage.data.map((share, index) => {
    if (!share) return 0;
    const at = point(index % skin.width, Math.floor(index / skin.width));
    // Gloves and things have an edge of their own, where skin has to fade into the drawn arm.
    if (things.data[index]) return share;
    const pastWrist = smoothstep(0, WRIST_FADE * unit, dot(subtract(at, origin), heading));
    const isByCuff = distance(at, origin) < REACH.grip * unit;
    return share * pastWrist * (isByCuff ? smoothstep(0, CUFF.shadow * unit, toCuff[index]) : 1);
  });
  return colorPatch(view, picture, { ...coverage, data });
}

/** Whole, and with a smooth outline. */
function heldThings(view: View, arm: Arm): Mask {
  const { labels, unit } = view;
  const grip = discIn(view, palmOf(arm, unit), REACH.grip * unit).data;
  const things = keepComponents(closing(withLabels(labels, Label.accessory), CRACK * unit), ({ pixels }) =>
    pixels.some((index) => grip[index]),
  );
  return without(threshold(blur(things, 0.3 * CRACK * unit)), withLabels(labels, ...ARMS, Label.background));
}

/** What shows of hands that are left out would float beside the arm. This gives it to the old top, in place. */
export function dropHiddenHands(figure: Figure, keptBags: Mask): void {
  const { arms, torso, labels, width, unit } = figure;
  for (const arm of arms) {
    const palm = palmOf(arm, unit);
    // The bag that hid it is gone, and the arm would end in a stump.
    if (labelAt(labelsOf(figure), palm) === Label.bag && !pick(keptBags, palm) && hidesItsHand(figure, arm))
      arms[arm.side] = settleHiddenHand({ ...arm, handVisible: false }, arms[1 - arm.side], torso, unit);
  }
  const shown = arms.filter(({ handVisible }) => handVisible).map((arm) => palmOf(arm, unit));
  for (const arm of arms.filter(({ handVisible, pocket }) => !handVisible && !pocket)) {
    const bones = arm.sections.map(({ centre }) => centre);
    for (const at of pointsNear(
      labelsOf(figure),
      [armLabel(arm.side), Label.accessory],
      palmOf(arm, unit),
      REACH.held * unit,
    )) {
      const { index, distance: gap } = nearestOnLine(bones, at);
      const isOnArm =
        arm.sections
          .slice(Math.max(0, Math.round(index) - 4), Math.round(index) + 5)
          .some(({ bare }) => bare) && gap < REACH.hand * unit;
      if (!isOnArm && shown.every((palm) => distance(palm, at) > REACH.hand * unit))
        labels[at.y * width + at.x] = Label.top;
    }
  }
}
