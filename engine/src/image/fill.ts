import { clamp, sum } from '../geometry/index.ts';
import { blur, multiply } from './blur.ts';
import { newPlane, rgbOf, type Grid, type Plane, type Rgb } from './grid.ts';
import { reduce, resize } from './resize.ts';

/** A pixel with a third of its neighbourhood known needs nothing from the coarser level. */
const TRUST = 3;
const LEVEL_SIGMA = 0.6;

const halve = (grid: Grid): Plane => blur(reduce(grid, 2), LEVEL_SIGMA);

function weightPyramid(known: Grid): Grid[] {
  return Math.min(known.width, known.height) < 3 ? [known] : [known, ...weightPyramid(halve(known))];
}

function pushPull(weighted: Plane, [weights, ...coarser]: Grid[]): Plane {
  if (!coarser.length) {
    const flat = newPlane(weighted);
    flat.data.fill(sum(weighted.data) / (sum(weights.data) + 1e-9));
    return flat;
  }
  const filled = resize(pushPull(halve(weighted), coarser), weighted, 0.5);
  const [to, sums, shares] = [filled.data, weighted.data, weights.data];
  for (let index = 0; index < to.length; index++) {
    const weight = shares[index];
    if (weight > 0) to[index] += (sums[index] / weight - to[index]) * clamp(weight * TRUST, 0, 1);
  }
  return filled;
}

/** Keeps the `known` pixels and spreads them smoothly over the rest. */
export const fill = (plane: Plane, known: Grid): Plane =>
  pushPull(multiply(plane, known), weightPyramid(known));

export function fillRgb(rgb: Rgb, known: Grid): Rgb {
  const pyramid = weightPyramid(known);
  return rgbOf((channel) => pushPull(multiply(rgb[channel], known), pyramid));
}
