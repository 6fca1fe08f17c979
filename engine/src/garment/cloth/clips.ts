import { bothSides, distance, median, mix, move, type Pair, type Point } from '../../geometry/index.ts';
import {
  fillPolygon,
  grow,
  intersect,
  maskOf,
  opening,
  union,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { DOWN } from '../shape/edges.ts';

// Shares of the waist's width. The middle is left alone, since buttons and drawstrings belong there.
const CLIP_ZONE = { from: -0.03, to: 0.32, depth: 0.17 };
const THINNEST_CLIP = 0.008;
/** On a scale of 0 to 255. */
const FOREIGN_COLOR = 62;

/** The clips of a hanger on a plain waistband: blobs near its ends that are not of the cloth's colour. */
export function findClips({ data }: Pixels, cloth: Mask, ends: Pair<Point>): Mask {
  const width = distance(...ends);
  const zones = bothSides((side) => {
    const [end, other] = [ends[side], ends[1 - side]];
    const top = [mix(end, other, CLIP_ZONE.from), mix(end, other, CLIP_ZONE.to)];
    return fillPolygon(cloth, [
      ...top,
      ...top.toReversed().map((at) => move(at, DOWN, CLIP_ZONE.depth * width)),
    ]);
  });
  const zone = intersect(union(...zones), cloth);
  const indexes: number[] = [];
  zone.data.forEach((inside, index) => inside && indexes.push(3 * index));
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    median(indexes.map((index) => data[index + channel])),
  );
  const foreign = maskOf(zone, (index) => {
    return (
      zone.data[index] &&
      Math.hypot(data[3 * index] - red, data[3 * index + 1] - green, data[3 * index + 2] - blue) >
        FOREIGN_COLOR
    );
  });
  return grow(opening(foreign, THINNEST_CLIP * width), 2 * THINNEST_CLIP * width);
}
