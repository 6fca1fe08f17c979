import type { Body, Light } from '../../body/types.ts';
import { clamp, lerp, padBox, type Box } from '../../geometry/index.ts';
import { blur, newPlane, reduce, resize, type Plane } from '../../image/index.ts';

/** How dark a shadow each kind of layer casts; the further it stands off the body, the darker. */
export const SHADOW = {
  strap: 0.4,
  hand: 0.95,
  hair: 0.8,
  thing: 0.7,
  arm: 1.15,
  cloth: 1.2,
  bottoms: 1.3,
  outerwear: 2.4,
  sleeve: 1.9,
};

/** In body units: the wide shade under anything that stands off the body, and the shadow of the main light. */
const AMBIENT = { sigma: 0.05, drop: 0.04, depth: 0.28 };
const castBy = ({ hardness }: Light) => ({
  sigma: lerp(0.011, 0.006, hardness),
  drop: lerp(0.017, 0.045, hardness),
  depth: 0.46,
});
/** How far side light throws a shadow for its drop. */
const SIDE_THROW = 3.5;
/** Shadows are worked out on a copy with about this many pixels to the body unit. */
const WORKING_UNIT = 130;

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
  const around = padBox(box, (2 * AMBIENT.sigma + AMBIENT.drop) * body.unit, body);
  const factor = Math.max(1, Math.round(body.unit / WORKING_UNIT));
  const unit = body.unit / factor;
  const small = reduce(shifted(alpha, box.left - around.left, box.top - around.top, around), factor);
  const cast = castBy(body.light);
  const [soft, contact] = [AMBIENT, cast].map(({ sigma, drop }) =>
    blur(
      shifted(
        small,
        Math.round(clamp(-SIDE_THROW * body.light.side, -1, 1) * drop * unit),
        Math.round(drop * unit),
        small,
      ),
      sigma * unit,
    ),
  );
  for (let index = 0; index < soft.data.length; index++) {
    soft.data[index] = AMBIENT.depth * soft.data[index] + cast.depth * contact.data[index];
  }
  return { around, darkness: resize(soft, around, 1 / factor) };
}
