import { dot, lerp, subtract, type Point } from '../../geometry/index.ts';
import { lumaOf, type Pixels, type Triple } from '../../image/index.ts';
import { armLabel } from '../labels.ts';
import { handPoints, headingOf, palmOf } from '../measure/hand.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { medianColor } from '../parse/colors.ts';
import { Label, type Figure } from '../types.ts';
import { labelsOf } from '../view.ts';

/** In body units: where the fingers part, past the wrist, and how far around the palm they and the wall are looked for. */
const FINGERS = { from: 0.1, reach: 0.26 };
/** In bytes: a wall has to be this much brighter than the hand to be told from its shine. */
const CONTRAST = 55;
/** A pixel shows the wall when it is no further from the wall's colour than this share of the hand's distance. */
const WALL = 0.42;

const gapBetween = (color: ArrayLike<number>, other: Triple) =>
  Math.hypot(color[0] - other[0], color[1] - other[1], color[2] - other[2]);

const warmthOf = (color: ArrayLike<number>) => color[0] - color[2];

/** Nails and knuckles are pale too, but keep the skin's warmth. */
const showsWall = (color: Uint8Array, skin: Triple, wall: Triple) =>
  gapBetween(color, wall) < WALL * gapBetween(skin, wall) &&
  warmthOf(color) < lerp(warmthOf(wall), warmthOf(skin), WALL);

/** A pale wall between the fingers would be white specks on new clothes. In place, this gives it back to the background. */
export function openFingerGaps(photo: Pixels, figure: Figure): void {
  const [labels, { unit, width }] = [labelsOf(figure), figure];
  for (const arm of figure.arms.filter(({ handVisible }) => handVisible)) {
    const near = (label: number) => pointsNear(labels, [label], palmOf(arm, unit), FINGERS.reach * unit);
    const [hand, around] = [handPoints(labels, arm, unit), near(Label.background)];
    if (!hand.length || around.length < hand.length) continue;
    const [skin, wall] = [medianColor(photo, hand), medianColor(photo, around)];
    if (lumaOf(...wall) - lumaOf(...skin) < CONTRAST) continue;
    const isOnFingers = (at: Point) =>
      dot(subtract(at, endOf(arm).centre), headingOf(arm)) > FINGERS.from * unit;
    for (const { x, y } of near(armLabel(arm.side)).filter(isOnFingers)) {
      const color = photo.data.subarray(3 * (y * width + x));
      if (showsWall(color, skin, wall)) labels.data[y * width + x] = Label.background;
    }
  }
}
