/** Lays bare skin flat, on the engine's charts. */
import { perChannel } from '../../engine/src/body/skin/complexion.ts';
import { mean, median, point, type Point, type Size } from '../../engine/src/geometry/index.ts';
import {
  luma,
  maskOf,
  pick,
  planeOf,
  rgbOf,
  sample,
  valuesIn,
  type Mask,
  type Rgb,
  type Triple,
} from '../../engine/src/image/index.ts';

/** `shading` is in levels relative to `tone`, and holds only where it was `seen`. */
export type Unwrapped = { shading: Rgb; seen: Mask; tone: Triple; light: number };

/** Takes a place on the chart, from 0 to 1 both ways, to the photo. */
export type Locate = (place: Point) => Point;

export const placesOn = ({ width, height }: Size, locate: Locate): Point[] =>
  Array.from({ length: width * height }, (_, cell) =>
    locate(point((cell % width) / (width - 1), Math.floor(cell / width) / (height - 1))),
  );

export function unwrap(colors: Rgb, skin: Mask, size: Size, locate: Locate): Unwrapped {
  const places = placesOn(size, locate);
  const seen = maskOf(size, (cell) => pick(skin, places[cell]));
  const flat = rgbOf((channel) =>
    planeOf(size, (cell) => sample(colors[channel], places[cell].x, places[cell].y)),
  );
  const tone = perChannel((channel) => median(valuesIn(flat[channel], seen)));
  const shading = rgbOf((channel) => planeOf(size, (cell) => flat[channel].data[cell] - tone[channel]));
  return { shading, seen, tone, light: slopeAcross(shading, seen) };
}

/** The change in log brightness from the middle to the right edge. */
export function slopeAcross(shading: Rgb, seen: Mask): number {
  const places = valuesIn(
    planeOf(seen, (_, x) => (2 * x) / (seen.width - 1) - 1),
    seen,
  );
  const [levels, middle] = [valuesIn(luma(shading), seen), mean(places)];
  return (
    mean(places.map((place, at) => (place - middle) * levels[at])) /
    mean(places.map((place) => (place - middle) ** 2))
  );
}
