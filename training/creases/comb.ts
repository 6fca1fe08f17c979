/** Averages along the folds and never across them, which removes weave and noise and leaves the folds crisp. */
import { gaussianKernel } from '../../engine/src/geometry/index.ts';
import { blur, multiply, planeOf, sample, type Plane } from '../../engine/src/image/index.ts';

/** In pixels: the neighbourhood that decides a fold's direction, and the stretch of it that is averaged. */
const DIRECTION_SIGMA = 4.5;
const STROKE_SIGMA = 4;
const STROKES = 2;

/** The angle at which brightness changes least, from the structure tensor. */
function foldAngles(brightness: Plane): Plane {
  const smooth = blur(brightness, 1);
  const [right, down] = [0, 1].map((axis) =>
    planeOf(
      smooth,
      (_, x, y) => sample(smooth, x + 1 - axis, y + axis) - sample(smooth, x - 1 + axis, y - axis),
    ),
  );
  const [xx, xy, yy] = [multiply(right, right), multiply(right, down), multiply(down, down)].map(
    (product) => blur(product, DIRECTION_SIGMA).data,
  );
  return planeOf(smooth, (index) => (Math.atan2(2 * xy[index], xx[index] - yy[index]) + Math.PI) / 2);
}

export function comb(brightness: Plane, strokes = STROKES): Plane {
  if (!strokes) return brightness;
  const angles = foldAngles(brightness).data;
  const weights = gaussianKernel(STROKE_SIGMA);
  const combed = planeOf(brightness, (index, x, y) => {
    const [right, down] = [Math.cos(angles[index]), Math.sin(angles[index])];
    return weights.reduce((total, weight, tap) => {
      const step = tap - (weights.length >> 1);
      return total + weight * sample(brightness, x + step * right, y + step * down);
    }, 0);
  });
  return comb(combed, strokes - 1);
}
