import { clamp, smoothstep } from '../geometry/index.ts';
import { blur, toPlane, type Mask, type Plane } from '../image/index.ts';

const REACH = 2;
/** A Gaussian of one pixel. */
const KERNEL = Float32Array.of(1, 4, 6, 4, 1).map((weight) => weight / 16);

/** Blurs a mask by a pixel and passes the result through `shape`. Only the pixels along its edges cost time. */
export function feather(mask: Mask, shape = (share: number) => share): Plane {
  const { width, height, data } = mask;
  const plane = toPlane(mask);
  const done = new Uint8Array(data.length);
  const around = (edgeX: number, edgeY: number) => {
    for (let y = Math.max(0, edgeY - REACH); y < Math.min(height, edgeY + REACH); y++) {
      for (let x = Math.max(0, edgeX - REACH); x < Math.min(width, edgeX + REACH); x++) {
        if (!done[y * width + x]) plane.data[y * width + x] = shape(blurredAt(mask, x, y));
        done[y * width + x] = 1;
      }
    }
  };
  for (let y = 1; y < height; y++) {
    for (let x = 1, index = y * width + 1; x < width; x++, index++) {
      if (data[index] !== data[index - 1] || data[index] !== data[index - width]) around(x, y);
    }
  }
  return plane;
}

function blurredAt({ width, height, data }: Mask, x: number, y: number): number {
  let total = 0;
  for (let down = -REACH; down <= REACH; down++) {
    const row = Math.min(height - 1, Math.max(0, y + down)) * width;
    for (let right = -REACH; right <= REACH; right++) {
      total +=
        KERNEL[down + REACH] *
        KERNEL[right + REACH] *
        data[row + Math.min(width - 1, Math.max(0, x + right))];
    }
  }
  return total;
}

/** The mask as coverage with a smooth edge. A positive `inset`, up to 0.3, pulls the edge in by about a pixel. */
export const soften = (mask: Mask, inset = 0): Plane =>
  feather(mask, (share) => smoothstep(0.2 + inset, 0.8 + inset / 2, share));

/** In pixels. */
const EDGE_WIDTH = 1.8;

/** Like `soften`, for a drawn shape: steps shorter than `sigma` are evened out, and the edge stays as sharp. */
export function smoothEdge(mask: Mask, sigma: number): Plane {
  const plane = blur(mask, sigma);
  const steepness = (Math.sqrt(2 * Math.PI) * sigma) / EDGE_WIDTH;
  for (let index = 0; index < plane.data.length; index++)
    plane.data[index] = clamp(0.5 + (plane.data[index] - 0.5) * steepness, 0, 1);
  return plane;
}
