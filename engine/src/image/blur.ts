import { gaussianKernel } from '../geometry/index.ts';
import { newPlane, toPlane, type Grid, type Plane } from './grid.ts';
import { reduce, resize } from './resize.ts';

/** Wide blurs run on a smaller copy, where they are about this wide, and so cost no more than narrow ones. */
const REDUCED_SIGMA = 1.2;
const KERNEL_SIGMAS = 2.5;

/** The widest kernel that `blurLine` takes; `REDUCED_SIGMA` keeps every blur within it. */
const RADIUS = 6;

/** `line` has `RADIUS` spare values at each end. The taps are written out, which is twice as fast as a loop. */
function blurLine(line: Float32Array, weights: Float64Array, target: Plane, column: number): void {
  const { width, data } = target;
  const isWide = weights[4] > 0;
  for (let at = RADIUS, index = column; at < line.length - RADIUS; at++, index += width) {
    let total =
      weights[0] * line[at] +
      weights[1] * (line[at - 1] + line[at + 1]) +
      weights[2] * (line[at - 2] + line[at + 2]) +
      weights[3] * (line[at - 3] + line[at + 3]);
    if (isWide) {
      total +=
        weights[4] * (line[at - 4] + line[at + 4]) +
        weights[5] * (line[at - 5] + line[at + 5]) +
        weights[6] * (line[at - 6] + line[at + 6]);
    }
    data[index] = total;
  }
}

/** Blurs along rows and writes them as columns, so that two calls blur both ways. */
function blurAndTranspose({ width, height, data }: Grid, weights: Float64Array): Plane {
  const turned = newPlane({ width: height, height: width });
  const line = new Float32Array(width + 2 * RADIUS);
  for (let y = 0; y < height; y++) {
    line.set(data.subarray(y * width, (y + 1) * width), RADIUS);
    line.fill(line[RADIUS], 0, RADIUS).fill(line[RADIUS + width - 1], RADIUS + width);
    blurLine(line, weights, turned, y);
  }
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
  for (let place = 0, previous = -2; place < indexes.length; previous = indexes[place++]) {
    const y = (indexes[place] / width) | 0;
    const x = indexes[place] - y * width;
    const follows = x > 0 && indexes[place] === previous + 1;
    for (let across = follows ? radius : -radius; across <= radius; across++) {
      const column = Math.min(width - 1, Math.max(0, x + across));
      let total = 0;
      for (let down = -radius; down <= radius; down++)
        total += weights[down + radius] * data[Math.min(height - 1, Math.max(0, y + down)) * width + column];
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
  for (let index = 0; index < product.data.length; index++) product.data[index] *= b.data[index];
  return product;
}

/** The local average of the pixels in `weights` alone; 0 far from all of them. */
export function maskedBlur(plane: Plane, weights: Grid, sigma: number): Plane {
  const total = blur(multiply(plane, weights), sigma);
  const { data: weight } = blur(weights, sigma);
  for (let index = 0; index < weight.length; index++) total.data[index] /= weight[index] + 1e-5;
  return total;
}
