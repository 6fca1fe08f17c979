import type { Body } from '../../body/types.ts';
import { padBox, type Box } from '../../geometry/index.ts';
import { blur, newPlane, reduce, resize, type Plane } from '../../image/index.ts';

/** How dark a shadow each kind of layer casts; the further it stands off the body, the darker. */
export const SHADOW = {
  strap: 0.4,
  hand: 0.55,
  hair: 0.55,
  thing: 0.7,
  arm: 0.95,
  cloth: 1,
  bottoms: 1.1,
  outerwear: 1.2,
  sleeve: 1.35,
};

/** In body units: a wide shadow that falls away from the light, and a tight one where cloth touches. */
const SOFT = { sigma: 0.028, drop: 0.022, depth: 0.42 };
const CONTACT = { sigma: 0.006, drop: 0.002, depth: 0.36 };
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
      shifted(small, Math.round(-2 * body.light.side * drop * unit), Math.round(drop * unit), small),
      sigma * unit,
    ),
  );
  for (let index = 0; index < soft.data.length; index++) {
    soft.data[index] = SOFT.depth * soft.data[index] + CONTACT.depth * contact.data[index];
  }
  return { around, darkness: resize(soft, around, 1 / factor) };
}
