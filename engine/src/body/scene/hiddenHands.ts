import {
  centroid,
  distance,
  dot,
  move,
  nearestOnLine,
  perpendicular,
  quantile,
  SIDE_SIGN,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, ARMS, CLOTHES, labelAt, LEGS } from '../labels.ts';
import { asPhotographed, headingOf, palmOf, pastWrist, pointsAtCamera } from '../measure/hand.ts';
import { settleHiddenHand } from '../measure/hiddenHand.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { Label, SECTIONS_PER_BONE, type Arm, type Figure } from '../types.ts';
import { labelsOf } from '../view.ts';
import { REACH } from './hands.ts';
import { isMidFace } from './head.ts';

/** In square body units: the skin past the wrist of a hand that is covered, in scraps, half behind the clothes, or whole. */
const SKIN = { covered: 0.005, scraps: 0.0075, half: 0.0125, whole: 0.022 };
/** How much of a thing lies within a hand's grip when it is held. */
const HELD = 0.003;
const COVERS: number[] = [Label.accessory, Label.bag];
/** In body units. */
const BESIDE = 0.02;
const FROM_ELBOW = 0.95;
const ABOVE_LEGS = 0.2;
export const HALF_A_HAND = 0.058;
/** In sections. */
const PAST_BARE = 4.5;
/** The share of a hand that lies along clothes which cut it off. */
export const CUT_OFF = 0.25;
/** The downward part of a forearm's direction. */
const HANGING = 0.75;

/** Whether what shows of a hand would not pass for one without the clothes around it. */
function isScrap(figure: Figure, arm: Arm): boolean {
  const [labels, { unit }] = [labelsOf(figure), figure];
  const [wrist, heading] = [endOf(arm).centre, headingOf(arm)];
  const [skin, covers] = [ARMS, COVERS].map((wanted) => pastWrist(labels, arm, wanted, REACH.hand, unit));
  const size = skin.length / unit ** 2;
  if (covers.length > skin.length) return size < SKIN.covered;
  const isByClothes = (at: Point) =>
    SIDE_SIGN.some((sign) =>
      CLOTHES.includes(labelAt(labels, move(at, perpendicular(heading), sign * BESIDE * unit))),
    );
  const lengths = skin.map((at) => dot(subtract(at, wrist), heading) / unit);
  const isHalf = heading.y > HANGING && size < Math.max(SKIN.half, HALF_A_HAND * quantile(lengths, 1));
  return (isHalf || size < SKIN.scraps) && skin.filter(isByClothes).length > CUT_OFF * skin.length;
}

/** Whether a thing that is `lost` hid enough of the hand to leave it maimed. */
function isMaimed(figure: Figure, arm: Arm, lost: Mask): boolean {
  const { unit } = figure;
  const skin = pastWrist(labelsOf(figure), arm, ARMS, REACH.hand, unit);
  const held = skin.length && pointsNear(lost, [1], centroid(skin), REACH.grip * unit).length / unit ** 2;
  const inCuff = arm.knuckles
    ? 2 * arm.knuckles.radius * distance(endOf(arm).centre, arm.knuckles.centre)
    : 0;
  return (
    held >= HELD &&
    (skin.length + Math.min(inCuff, skin.length / 3) < SKIN.whole * unit ** 2 || pointsAtCamera(arm, unit))
  );
}

/** A hand in a glove, behind a bag or half behind the clothes is drawn anew. */
export const giveUpCoveredHands = (figure: Figure): void =>
  giveUpHands(figure, (arm) => isScrap(figure, arm));

/** So is one that was partly behind a thing that is erased. A whole one stays the person's own. */
export const giveUpEmptiedHands = (figure: Figure, lost: Mask): void =>
  giveUpHands(figure, (arm) => isMaimed(figure, arm, lost));

function giveUpHands(figure: Figure, isSpoilt: (arm: Arm) => boolean): void {
  const { arms, torso, unit } = figure;
  for (const arm of arms.filter((each) => each.handVisible && isSpoilt(each))) {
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
  dropHiddenHands(figure);
}

/** What shows of hands that are left out would float beside the arm. In place, this makes it go as a scarf does. */
function dropHiddenHands(figure: Figure): void {
  const { arms, labels, width, unit } = figure;
  const shown = arms.filter(({ handVisible }) => handVisible).map((arm) => palmOf(arm, unit));
  for (const arm of arms.filter(({ handVisible, pocket }) => !handVisible && !pocket)) {
    const bones = arm.sections.map(({ centre }) => centre);
    const lastBare = arm.sections.findLastIndex(({ bare }) => bare);
    // An arm that was hung by the side has left its hand behind.
    const own = pointsNear(
      labelsOf(figure),
      [armLabel(arm.side)],
      bones[SECTIONS_PER_BONE],
      FROM_ELBOW * unit,
    );
    for (const at of [
      ...own,
      ...pointsNear(labelsOf(figure), [Label.accessory], palmOf(arm, unit), REACH.held * unit),
    ]) {
      const { index, distance: gap } = nearestOnLine(bones, at);
      const isOnArm = lastBare >= 0 && index < lastBare + PAST_BARE && gap < REACH.hand * unit;
      if (
        !isOnArm &&
        !isMidFace(figure.head, at) &&
        shown.every((palm) => distance(palm, at) > REACH.hand * unit)
      )
        labels[at.y * width + at.x] = Label.scarf;
    }
    // Fingers beside a hip pass for a thigh, where the clothes show none.
    const bareLegs = figure.legs.flatMap(({ sections }) => sections.filter(({ bare }) => bare));
    for (const at of pointsNear(
      labelsOf(figure),
      LEGS,
      palmOf(asPhotographed(figure).arms[arm.side], unit),
      REACH.hand * unit,
    ))
      if (bareLegs.every(({ centre }) => centre.y > at.y + ABOVE_LEGS * unit))
        labels[at.y * width + at.x] = Label.scarf;
  }
}
