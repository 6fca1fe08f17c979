import { boxAround, clamp, invert, point, transform, type Point, type Size } from '../../geometry/index.ts';
import type { Look } from './look.ts';

// Shares of the frame's side.
const LEAST_FILLED = 0.62;
const LEAST_ROOM = 0.008;
const REACH_BEYOND = 0.25;

/** What to look at instead, when the garment runs out of the look's frame or fills too little of it. */
export function betterExtent({ extent, silhouette }: Look, photo: Size): Point[] | undefined {
  if (!extent.length) return undefined;
  const { map, width, height } = silhouette;
  const framed = extent.map((at) => transform(map, at));
  const outwards = (at: number, side: number) =>
    at < LEAST_ROOM * side
      ? -REACH_BEYOND * side
      : at > (1 - LEAST_ROOM) * side - 1
        ? (1 + REACH_BEYOND) * side
        : at;
  const beyond = framed
    .filter(({ x, y }) => outwards(x, width) !== x || outwards(y, height) !== y)
    .map(({ x, y }) => transform(invert(map), point(outwards(x, width), outwards(y, height))))
    .map(({ x, y }) => point(clamp(x, 0, photo.width - 1), clamp(y, 0, photo.height - 1)));
  const box = boxAround(framed);
  const isSmall = Math.min(box.width / width, box.height / height) < LEAST_FILLED;
  return beyond.length || isSmall ? [...extent, ...beyond] : undefined;
}
