import { gaussianKernel } from '../geometry/index.ts';
import { newPlane, toPlane, type Grid, type Plane } from './grid.ts';
import { reduce, resize } from './resize.ts';

/** Wide blurs run on a smaller copy, where they are about this wide, and so cost no more than narrow ones. */
const REDUCED_SIGMA = 1.2;
const KERNEL_SIGMAS = 2.5;

/** Blurs along rows and writes them as columns, so that two calls blur both ways. */
function blurAndTranspose({ width, height, data }: Grid, weights: Float64Array): Plane {
  const radius = weights.length - 1;
  const turned = newPlane({ width: height, height: width });
  const line = new Float32Array(width + 2 * radius);
  const target = turned.data;
  for (let y = 0; y < height; y++) {
    line.set(data.subarray(y * width, (y + 1) * width), radius);
    line.fill(line[radius], 0, radius).fill(line[radius + width - 1], radius + width);
    for (let centre = radius, index = y; centre < radius + width; centre++, index += height) {
      let total = line[centre] * weights[0];
      for (let tap = 1; tap <= radius; tap++)
        total += (line[centre - tap] + line[centre + tap]) * weights[tap];
      target[index] = total;
    }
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
  const weights = Float64Array.from(gaussianKernel(sigma, radius).slice(radius));
  return blurAndTranspose(blurAndTranspose(grid, weights), weights);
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
