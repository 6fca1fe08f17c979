import { distance, point, similarity, transform, type Affine, type Point } from '../../geometry/index.ts';
import { resizePixels, type Pixels } from '../../image/index.ts';
import type { Floats } from '../../models/onnx.ts';

/** A square of the photo that a pose network looks at, turned clockwise by `angle`. */
export type Window = { centre: Point; side: number; angle: number };

/** The margin that BlazePose was trained with. */
const BODY_MARGIN = 1.25;

/** BlazePose describes a person by the middle of the hips and a point on their enclosing circle, above the head. */
export function windowAround(hips: Point, above: Point): Window {
  const angle = Math.atan2(above.x - hips.x, hips.y - above.y);
  return { centre: hips, side: 2 * BODY_MARGIN * distance(hips, above), angle };
}

/** From a network's input of `size` pixels to the photo. */
export const toPhoto = ({ centre, side, angle }: Window, size: number): Affine =>
  similarity(point(size / 2, size / 2), centre, side / size, angle);

/** The window as 1 x size x size x 3 values from `darkest` to 1, black outside the photo. */
export async function readWindow(
  photo: Pixels,
  window: Window,
  size: number,
  darkest: number,
): Promise<Floats> {
  const zoom = Math.min(1, size / window.side);
  const reducedSize = {
    width: Math.max(1, Math.round(photo.width * zoom)),
    height: Math.max(1, Math.round(photo.height * zoom)),
  };
  const { width, height, data } = await resizePixels(photo, reducedSize);
  const map = toPhoto(window, size);
  const values = new Float32Array(size * size * 3).fill(darkest);
  const gain = (1 - darkest) / 255;
  for (let index = 0; index < size * size; index++) {
    const at = transform(map, point((index % size) + 0.5, Math.floor(index / size) + 0.5));
    const x = (at.x * width) / photo.width - 0.5;
    const y = (at.y * height) / photo.height - 0.5;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
    const [across, down] = [x % 1, y % 1];
    for (let channel = 0, above = 3 * ((y | 0) * width + (x | 0)); channel < 3; channel++, above++) {
      const below = above + 3 * width;
      const upper = data[above] + (data[above + 3] - data[above]) * across;
      const lower = data[below] + (data[below + 3] - data[below]) * across;
      values[3 * index + channel] += gain * (upper + (lower - upper) * down);
    }
  }
  return { data: values, dims: [1, size, size, 3] };
}

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));
