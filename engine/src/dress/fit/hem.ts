import type { Cloth } from '../../garment/types.ts';
import { blurSeries, clamp, lerp, medianFilter, move, type Point } from '../../geometry/index.ts';

const OPAQUE = 128;

export function hasCloth({ origin, width, height, data }: Cloth, { x, y }: Point): boolean {
  const [column, row] = [Math.round(x - origin.x), Math.round(y - origin.y)];
  return (
    column >= 0 &&
    column < width &&
    row >= 0 &&
    row < height &&
    data[(row * width + column) * 4 + 3] >= OPAQUE
  );
}

/** How far past `from` the cloth ends along `heading`: negative when it ends sooner, and within `reach` either way. */
export function clothEnd(cloth: Cloth, from: Point, heading: Point, reach: number): number {
  let travelled = reach;
  while (travelled > -reach && !hasCloth(cloth, move(from, heading, travelled))) travelled--;
  return travelled;
}

export type Hem = {
  /** For each column, where the cut-out ends, relative to the straight hem. */
  found: number[];
  /** The same without the accidents of lying on a bed: what is left, such as shirt tails, is the design. */
  designed: number[];
};

/** The hem's own edge is blurred with the floor, by this share of the cloth's width. */
const EDGE_INSET = 0.012;

export function traceHem(cloth: Cloth, straightHem: Point[], headings: Point[], reach: number): Hem {
  const ends = medianFilter(
    straightHem.map((at, column) => clothEnd(cloth, at, headings[column], reach)),
    1,
  );
  const found = blurSeries(ends, 0.7).map((end) => end - EDGE_INSET * cloth.width);
  const mirrored = found.map((end, column) => {
    const twin = found[found.length - 1 - column];
    return lerp(Math.min(end, twin), Math.max(end, twin), 0.75);
  });
  const designed = blurSeries(mirrored, found.length / 10);
  const middle = designed[designed.length >> 1];
  return { found, designed: designed.map((end) => 0.7 * clamp(end - middle, -reach, reach / 3)) };
}
