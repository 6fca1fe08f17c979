import {
  add,
  centroid,
  clamp,
  direction,
  dot,
  lerp,
  mean,
  median,
  move,
  perpendicular,
  point,
  quantile,
  subtract,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import {
  area,
  complement,
  distanceTo,
  fillHoles,
  grow,
  interleave,
  opening,
  planeOf,
  pointsIn,
  rgbOf,
  sample,
  shrink,
  toRgb,
  valuesIn,
  type Mask,
  type Plane,
  type Rgb,
} from '../../image/index.ts';
import type { Cloth } from '../types.ts';
import type { Layout } from './layout.ts';

const FRONT_WIDTH = 320;
/** Of the front: its height for its width, and the margin around the lenses for hinges and a brow bar. */
const ASPECTS = [0.29, 0.42] as const;
const MARGIN = 0.12;
/** As shares of the thickest part's radius. Arms are thinner than the first, and rims than the second. */
const ARM = 0.5;
const RIM = 0.14;
/** With one lens this much larger than the other, the glasses were turned; with more, they are seen from the side. */
const TURNED = 1.12;
const SIDEWAYS = 1.7;
const SAMPLING = 7;

/** How far a lens reaches along and across the line through both. */
type Lens = { along: Pair<number>; down: Pair<number> };

function splitInTwo(points: Point[]): Pair<Point[]> {
  const centre = centroid(points);
  const offsets = points.map((at) => subtract(at, centre));
  const angle =
    Math.atan2(2 * mean(offsets.map(({ x, y }) => x * y)), mean(offsets.map(({ x, y }) => x * x - y * y))) /
    2;
  const places = offsets.map((offset) => dot(offset, point(Math.cos(angle), Math.sin(angle))));
  let middle = 0;
  for (let round = 0; round < 4; round++)
    middle = (mean(places.filter((at) => at < middle)) + mean(places.filter((at) => at >= middle))) / 2;
  return [
    points.filter((_, index) => places[index] < middle),
    points.filter((_, index) => places[index] >= middle),
  ];
}

/** Takes shares of the front's width and height to the photo; null unless two like lenses show. */
function frontOf(lenses: Mask): { toPhoto: (across: number, down: number) => Point; aspect: number } | null {
  const halves = splitInTwo(pointsIn(lenses).filter((_, index) => index % SAMPLING === 0));
  const ratio = Math.sqrt(
    Math.max(...halves.map(({ length }) => length)) / Math.min(...halves.map(({ length }) => length)),
  );
  if (!(ratio < SIDEWAYS)) return null;
  const across = direction(centroid(halves[0]), centroid(halves[1]));
  // Turning keeps upright lines upright, while a tilt turns them too.
  const down = ratio > TURNED ? point(0, 1) : perpendicular(point(-across.x, -across.y));
  const skew = across.x * down.y - across.y * down.x;
  const range = (values: number[]): Pair<number> => [quantile(values, 0.002), quantile(values, 0.998)];
  const [left, right] = halves.map((points): Lens => ({
    along: range(points.map(({ x, y }) => (x * down.y - y * down.x) / skew)),
    down: range(points.map(({ x, y }) => (y * across.x - x * across.y) / skew)),
  }));
  const [width, heights] = [
    right.along[1] - left.along[0],
    [left, right].map((lens) => lens.down[1] - lens.down[0]),
  ];
  if (mean(heights) > 0.7 * width) return null;
  const bridge = (left.along[1] + right.along[0]) / 2;
  return {
    aspect: clamp(mean(heights) / width, ...ASPECTS),
    toPhoto: (share, drop) => {
      const along =
        share < 0.5 ? lerp(left.along[0], bridge, 2 * share) : lerp(bridge, right.along[1], 2 * share - 1);
      const level = lerp(lerp(...left.down, drop), lerp(...right.down, drop), 2 * share - 0.5);
      return add(move(point(0, 0), across, along), move(point(0, 0), down, level));
    },
  };
}

/** A lens shows the backdrop of its photo, dimmed by its tint. That share gives way to the eyes. */
function unmixed(rgb: Rgb, backdrop: number[], glass: Plane, cover: Plane): Plane[] {
  const clear = planeOf(glass, (index) => {
    const passed = Math.min(...rgb.map(({ data }, channel) => data[index] / backdrop[channel]));
    return glass.data[index] * clamp(1.35 * passed - 0.2, 0.04, 0.97);
  }).data;
  const colors = rgbOf((channel) =>
    planeOf(glass, (index) =>
      clamp(
        (rgb[channel].data[index] - 0.8 * clear[index] * backdrop[channel]) / (1 - 0.8 * clear[index]),
        0,
        1,
      ),
    ),
  );
  return [...colors, planeOf(glass, (index) => cover.data[index] * (1 - clear[index]))];
}

/** The frame's front, level and seen head-on, without its arms. Null when the photo shows too little of it. */
export function glassesFront({ picture, silhouette, pure }: Layout): Cloth | null {
  const solid = fillHoles(silhouette);
  const radius = distanceTo(complement(solid)).data.reduce((most, value) => Math.max(most, value));
  const lenses = opening(solid, ARM * radius);
  const front = area(lenses) > 100 * SAMPLING ? frontOf(lenses) : null;
  if (!front) return null;
  const size = { width: FRONT_WIDTH, height: Math.round(FRONT_WIDTH * front.aspect * (1 + MARGIN)) };
  const places = Array.from({ length: size.width * size.height }, (_, index) => {
    const [across, down] = [(index % size.width) / size.width, Math.floor(index / size.width) / size.height];
    return front.toPhoto(0.5 + (across - 0.5) * (1 + MARGIN / 2), 0.5 + (down - 0.5) * (1 + MARGIN));
  });
  const read = (grid: Plane | Mask) =>
    planeOf(size, (index) => sample(grid, places[index].x, places[index].y));
  const rgb = toRgb(picture);
  const around = complement(grow(solid, RIM * radius));
  const backdrop = rgb.map((plane) => Math.max(0.3, median(valuesIn(plane, around)) || 1));
  const planes = unmixed(
    rgbOf((channel) => read(rgb[channel])),
    backdrop,
    read(shrink(lenses, RIM * radius)),
    read(pure),
  );
  return { ...interleave(planes), origin: point(0, 0) };
}
