import type { Cloth } from '../../garment/types.ts';
import { clamp } from '../../geometry/index.ts';

const MOST_TAPS = 4;

/** Adds `weight` times the bilinear colour and alpha at a point of the cloth's own pixels. */
function addTap(
  { width, height, data }: Cloth,
  x: number,
  y: number,
  weight: number,
  total: Float32Array,
): void {
  const heldX = clamp(x, 0, width - 1.001);
  const heldY = clamp(y, 0, height - 1.001);
  const left = heldX | 0;
  const top = heldY | 0;
  const lowerWeight = (heldY - top) * weight;
  const lowerRight = lowerWeight * (heldX - left);
  const lowerLeft = lowerWeight - lowerRight;
  const upperRight = (weight - lowerWeight) * (heldX - left);
  const upperLeft = weight - lowerWeight - upperRight;
  const upper = (top * width + left) * 4;
  const lower = upper + width * 4;
  const channels = Math.abs(heldX - x) + Math.abs(heldY - y) > 1 ? 3 : 4;
  for (let channel = 0; channel < channels; channel++) {
    total[channel] +=
      data[upper + channel] * upperLeft +
      data[upper + 4 + channel] * upperRight +
      data[lower + channel] * lowerLeft +
      data[lower + 4 + channel] * lowerRight;
  }
}

const tapsFor = (x: number, y: number): number =>
  Math.min(MOST_TAPS, (Math.sqrt(x * x + y * y) * 0.8 + 0.9) | 0) || 1;

/**
 * Writes the cloth's colour and alpha, from 0 to 1, into `texel`. It averages over the photo pixel's footprint,
 * so that fine stripes neither shimmer where the cloth is squeezed nor blur where it is not.
 */
export function readCloth(
  cloth: Cloth,
  x: number,
  y: number,
  footprints: Float32Array,
  triangle: number,
  texel: Float32Array,
): void {
  const rightX = footprints[triangle * 4];
  const rightY = footprints[triangle * 4 + 1];
  const downX = footprints[triangle * 4 + 2];
  const downY = footprints[triangle * 4 + 3];
  const columns = tapsFor(rightX, rightY);
  const rows = tapsFor(downX, downY);
  const weight = 1 / (255 * columns * rows);
  texel[0] = texel[1] = texel[2] = texel[3] = 0;
  for (let row = 0; row < rows; row++) {
    const down = (row + 0.5) / rows - 0.5;
    for (let column = 0; column < columns; column++) {
      const right = (column + 0.5) / columns - 0.5;
      addTap(
        cloth,
        x - cloth.origin.x + right * rightX + down * downX,
        y - cloth.origin.y + right * rightY + down * downY,
        weight,
        texel,
      );
    }
  }
}
