import type { Body } from '../../body/types.ts';
import { clamp, lerp, padBox, type Box } from '../../geometry/index.ts';
import { blur, newPlane, reduce, resize, type Plane } from '../../image/index.ts';

/** How dark a shadow each kind of layer casts; the further it stands off the body, the darker. */
export const SHADOW = {
  strap: 0.4,
  hand: 0.7,
  hair: 0.55,
  thing: 0.7,
  arm: 1.15,
  cloth: 1.2,
  bottoms: 1.3,
  outerwear: 1.35,
  sleeve: 1.35,
};

/** In body units: a wide shadow that falls away from the light, and a tight one where cloth touches. */
const SOFT = { sigma: 0.028, drop: 0.03, depth: 0.42 };
const CONTACT = { sigma: 0.007, drop: 0.006, depth: 0.3 };
/** How far side light throws a shadow for its drop, and how much of its softness is left in full sun. */
const SIDE_THROW = 3.5;
const HARD_SIGMA = 0.35;
/** Shadows are worked out on a copy with about this many pixels to the body unit. */
const WORKING_UNIT = 110;

/** `plane` moved right and down by whole pixels, in a frame of `size`. */
function shifted(plane: Plane, right: number, down: number, size: Plane | Box): Plane {
  const moved = newPlane(size);
  const [from, to] = [Math.max(right, 0), Math.min(right + plane.width, size.width)];
  for (let y = Math.max(down, 0); to > from && y < Math.min(down + plane.height, size.height); y++) {
    const row = (y - down) * plane.width - right;
    moved.data.set(plane.data.subarray(row + from, row + to), y * size.width + from);
  }
  return moved;
}

/** The share of light that a layer, with coverage `alpha` of `box`, takes from each pixel around it. */
export function shadowOf(body: Body, box: Box, alpha: Plane): { around: Box; darkness: Plane } {
  const around = padBox(box, (2 * SOFT.sigma + SOFT.drop) * body.unit, body);
  const factor = Math.max(1, Math.round(body.unit / WORKING_UNIT));
  const unit = body.unit / factor;
  const small = reduce(shifted(alpha, box.left - around.left, box.top - around.top, around), factor);
  const [soft, contact] = [SOFT, CONTACT].map(({ sigma, drop }) =>
    blur(
      shifted(
        small,
        Math.round(clamp(-SIDE_THROW * body.light.side, -1, 1) * drop * unit),
        Math.round(drop * unit),
        small,
      ),
      sigma * unit * lerp(1, HARD_SIGMA, body.light.hardness),
    ),
  );
  for (let index = 0; index < soft.data.length; index++) {
    soft.data[index] = SOFT.depth * soft.data[index] + CONTACT.depth * contact.data[index];
  }
  return { around, darkness: resize(soft, around, 1 / factor) };
}
