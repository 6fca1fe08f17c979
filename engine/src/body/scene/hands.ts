import { distance, dot, nearestOnLine, point, smoothstep, subtract } from '../../geometry/index.ts';
import {
  blur,
  closing,
  distanceTo,
  intersect,
  keepComponents,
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
import { matte, type Edge } from './matte/index.ts';

/** In body units. */
const REACH = { hand: 0.3, held: 0.46, grip: 0.13 };
const WRIST_FADE = 0.03;
const CUFF = { margin: 0.025, shadow: 0.035 };
const CRACK = 0.025;

const FINGERS: Edge = { inwards: 0.05, outwards: 0.02, doubt: 0.006, mixing: 0.05, fraying: 0 };

/** With its rings and what it holds. */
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
    // Things have an edge of their own, where skin has to fade into the drawn arm.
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

/** In square body units. */
const LEAST_SKIN = 0.005;
const COVERS: number[] = [Label.accessory, Label.bag];

/** A glove goes with the old top, and so does a bag that no hand is seen to hold. A hand is drawn in its place. */
export function giveUpCoveredHands(figure: Figure): void {
  const { arms, torso, unit } = figure;
  for (const arm of arms.filter(({ handVisible }) => handVisible)) {
    const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
    const near = (wanted: number[]) =>
      pointsNear(labelsOf(figure), wanted, palm, REACH.hand * unit).filter(
        (at) => dot(subtract(at, wrist), heading) > 0,
      ).length;
    const skin = near(ARMS);
    if (skin > LEAST_SKIN * unit ** 2 || near(COVERS) <= 2 * skin) continue;
    // A glove's cuff has passed for a bracelet on a bare wrist.
    const sections = arm.sections.map((section) => ({
      ...section,
      bare: section.bare && ARMS.includes(labelAt(labelsOf(figure), section.centre)),
    }));
    arms[arm.side] = settleHiddenHand(
      { ...arm, sections, handVisible: false },
      arms[1 - arm.side],
      torso,
      unit,
    );
  }
}

/** What shows of hands that are left out would float beside the arm. In place, this makes it go as a scarf does. */
export function dropHiddenHands(figure: Figure): void {
  const { arms, labels, width, unit } = figure;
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
        labels[at.y * width + at.x] = Label.scarf;
    }
  }
}
