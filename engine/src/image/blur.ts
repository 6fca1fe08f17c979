import { gaussianKernel } from '../geometry/index.ts';
import { asPlane, newPlane, toPlane, type Grid, type Plane } from './grid.ts';
import { reduce, resize } from './resize.ts';

/** Wide blurs run on a smaller copy, where they are about this wide, and so cost no more than narrow ones. */
const REDUCED_SIGMA = 1.2;
const KERNEL_SIGMAS = 2.5;

/** The widest kernel that `blurRow` takes; `REDUCED_SIGMA` keeps every blur within it. */
const RADIUS = 6;

/** Blurs row `y` into column `y` of `to`. The taps slide through variables, so that each pixel is read once. */
function blurRow({ width, height, data }: Plane, y: number, weights: Float64Array, to: Float32Array): void {
  const w0 = weights[0],
    w1 = weights[1],
    w2 = weights[2],
    w3 = weights[3],
    w4 = weights[4],
    w5 = weights[5],
    w6 = weights[6];
  const first = y * width;
  const last = first + width - 1;
  let here = data[first];
  let back1 = here,
    back2 = here,
    back3 = here,
    back4 = here,
    back5 = here,
    back6 = here;
  let ahead1 = data[Math.min(last, first + 1)];
  let ahead2 = data[Math.min(last, first + 2)];
  let ahead3 = data[Math.min(last, first + 3)];
  let ahead4 = data[Math.min(last, first + 4)];
  let ahead5 = data[Math.min(last, first + 5)];
  for (let at = first, index = y; at <= last; at++, index += height) {
    const ahead6 = data[Math.min(last, at + RADIUS)];
    const near = w0 * here + w1 * (back1 + ahead1) + w2 * (back2 + ahead2) + w3 * (back3 + ahead3);
    to[index] = near + (w4 * (back4 + ahead4) + w5 * (back5 + ahead5) + w6 * (back6 + ahead6));
    back6 = back5;
    back5 = back4;
    back4 = back3;
    back3 = back2;
    back2 = back1;
    back1 = here;
    here = ahead1;
    ahead1 = ahead2;
    ahead2 = ahead3;
    ahead3 = ahead4;
    ahead4 = ahead5;
    ahead5 = ahead6;
  }
}

/** Blurs along rows and writes them as columns, so that two calls blur both ways. */
function blurAndTranspose(grid: Grid, weights: Float64Array): Plane {
  const plane = asPlane(grid);
  const turned = newPlane({ width: plane.height, height: plane.width });
  for (let y = 0; y < plane.height; y++) blurRow(plane, y, weights, turned.data);
  return turned;
}

/** Gaussian; the border is repeated outwards. */
export function blur(grid: Grid, sigma: number): Plane {
  if (sigma <= 0) return toPlane(grid);
  const factor = Math.floor(sigma / REDUCED_SIGMA);
  if (factor > 1) {
    // Reducing and enlarging blur too, by a variance of a quarter of a small pixel.
    const rest = Math.sqrt((sigma / factor) ** 2 - 0.25);
    return resize(blur(reduce(grid, factor), rest), grid, 1 / factor);
  }
  const radius = Math.max(1, Math.round(KERNEL_SIGMAS * sigma));
  const weights = new Float64Array(RADIUS + 1);
  weights.set(gaussianKernel(sigma, radius).slice(radius));
  return blurAndTranspose(blurAndTranspose(grid, weights), weights);
}

/** A narrow blur of the pixels at `indexes` alone, such as those along an outline. */
export function blurAt(
  { width, height, data }: Grid,
  indexes: ArrayLike<number>,
  sigma: number,
): Float32Array {
  const radius = Math.round(2 * sigma);
  const weights = Float64Array.from(gaussianKernel(sigma, radius));
  const blurred = new Float32Array(indexes.length);
  // Each column's blur along y. A pixel next to the one before needs only one new column.
  const columns = new Float64Array(width + 2 * radius);
  const rows = new Int32Array(weights.length);
  for (let place = 0, previous = -2; place < indexes.length; previous = indexes[place++]) {
    const y = (indexes[place] / width) | 0;
    const x = indexes[place] - y * width;
    const follows = x > 0 && indexes[place] === previous + 1;
    if (!follows)
      for (let tap = 0; tap < rows.length; tap++)
        rows[tap] = Math.min(height - 1, Math.max(0, y + tap - radius)) * width;
    for (let across = follows ? radius : -radius; across <= radius; across++) {
      const column = Math.min(width - 1, Math.max(0, x + across));
      let total = 0;
      for (let tap = 0; tap < weights.length; tap++) total += weights[tap] * data[rows[tap] + column];
      columns[x + across + radius] = total;
    }
    let total = 0;
    for (let tap = 0; tap < weights.length; tap++) total += weights[tap] * columns[x + tap];
    blurred[place] = total;
  }
  return blurred;
}

export function multiply(a: Grid, b: Grid): Plane {
  const product = toPlane(a);
  const [to, by] = [product.data, b.data];
  for (let index = 0; index < to.length; index++) to[index] *= by[index];
  return product;
}

/** The local average of the pixels in `weights` alone; 0 far from all of them. */
export function maskedBlur(plane: Plane, weights: Grid, sigma: number): Plane {
  const total = blur(multiply(plane, weights), sigma);
  const { data: weight } = blur(weights, sigma);
  const { data } = total;
  for (let index = 0; index < weight.length; index++) data[index] /= weight[index] + 1e-5;
  return total;
}
