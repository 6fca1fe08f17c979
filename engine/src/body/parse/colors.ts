import { median, type Point } from '../../geometry/index.ts';
import type { Pixels, Triple } from '../../image/index.ts';

/** Colours here are bytes. */
export function colorAt({ width, data }: Pixels, { x, y }: Point): Triple {
  const byte = 3 * (y * width + x);
  return [data[byte], data[byte + 1], data[byte + 2]];
}

export function medianColor(photo: Pixels, points: Point[]): Triple {
  const channel = (index: number) => median(points.map((at) => colorAt(photo, at)[index]));
  return [channel(0), channel(1), channel(2)];
}

const colorGap = (a: Triple, b: Triple): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

const PALETTE_SIZE = 60;

/** How far a colour is from the nearest few of those at `points`; infinite when there are none. */
export function paletteGap(photo: Pixels, points: Point[]): (color: Triple) => number {
  const stride = Math.ceil(points.length / PALETTE_SIZE);
  const palette = points.filter((_, index) => index % stride === 0).map((at) => colorAt(photo, at));
  return (color) => {
    let closeness = 0;
    for (const entry of palette) closeness += 1 / (colorGap(color, entry) + 8) ** 2;
    return palette.length ? Math.sqrt(palette.length / closeness) : Infinity;
  };
}
