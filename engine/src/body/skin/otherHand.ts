import { centroid, dot, quantile, SIDE_SIGN, subtract } from '../../geometry/index.ts';
import { planeOf, rgbOf, sample, type Plane, type Rgb } from '../../image/index.ts';
import { armLabel, CLOTHES } from '../labels.ts';
import { headingOf, palmOf } from '../measure/hand.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { Label, type Arm, type ColorPatch, type Figure, type Light } from '../types.ts';
import { labelsOf } from '../view.ts';
import { LEVEL_OF_BYTE, sideLight } from './camera.ts';
import { HAND_SPAN, onHand } from './handFrame.ts';

/** A hand as it is drawn: its colours in levels, its outline, and by how much it is enlarged. */
export type HandTile = { skin: Rgb; coverage: Plane; scale: number };

/** In body units and square body units: what a whole hand that hangs empty has at least. */
const WHOLE = { area: 0.021, length: 0.26, reach: 0.28 };
const MOST_HELD = 0.001;
/** In body units: what passes for cloth this near its middle is held too, and leaves a hole. */
const HOLLOW = 0.045;
/** The downward part of a forearm's direction. */
const HANGING = 0.9;

function hangsEmpty(figure: Figure, arm: Arm): boolean {
  const { unit } = figure;
  const near = (labels: number[]) =>
    pointsNear(labelsOf(figure), labels, palmOf(arm, unit), WHOLE.reach * unit);
  const skin = near([armLabel(arm.side)]);
  const lengths = skin
    .map((at) => dot(subtract(at, endOf(arm).centre), headingOf(arm)) / unit)
    .filter((length) => length > 0);
  return (
    arm.handVisible &&
    headingOf(arm).y > HANGING &&
    lengths.length > WHOLE.area * unit ** 2 &&
    quantile(lengths, 1) > WHOLE.length &&
    !pointsNear(labelsOf(figure), CLOTHES, centroid(skin), HOLLOW * unit).length &&
    near([Label.accessory, Label.bag]).length < MOST_HELD * unit ** 2
  );
}

/** The mirror image of the hand on `arm`, which is painted as `patch`. No donor's suits the person as well. */
export function mirroredHand(figure: Figure, light: Light, arm: Arm, patch: ColorPatch): HandTile | null {
  if (!hangsEmpty(figure, arm)) return null;
  const { unit } = figure;
  const { halfWidth, above, below } = HAND_SPAN;
  const size = { width: Math.round(2 * halfWidth * unit), height: Math.round((above + below) * unit) };
  const read = (channel: number, valueOf: (byte: number) => number, lightGain = 0) => {
    const plane = planeOf(patch, (index) => valueOf(patch.data[4 * index + channel]));
    return planeOf(size, (_, x, y) => {
      const right = (2 * x) / (size.width - 1) - 1;
      const at = onHand(arm, unit, 0.5 - (SIDE_SIGN[arm.side] * right) / 2, y / (size.height - 1));
      const [column, row] = [at.x - patch.left, at.y - patch.top];
      const isOnPatch = column >= 0 && row >= 0 && column < patch.width && row < patch.height;
      return (channel < 3 || isOnPatch ? sample(plane, column, row) : 0) + lightGain * right;
    });
  };
  // Mirroring turns the light round, and this turns it back.
  const relight = 2 * sideLight(light);
  return {
    skin: rgbOf((channel) => read(channel, (byte) => LEVEL_OF_BYTE[byte], relight)),
    coverage: read(3, (byte) => byte / 255),
    scale: 1,
  };
}
