import { add, direction, distance, dot, mix, point, scale, subtract, type Point } from './point.ts';
import { clamp } from './scalar.ts';
import { indexOfValue, linspace, smoothSeries } from './series.ts';

/** The distance travelled at each point. */
export function arcLengths(line: readonly Point[]): number[] {
  let travelled = 0;
  return line.map((at, index) => (travelled += index ? distance(line[index - 1], at) : 0));
}

export const lineLength = (line: readonly Point[]): number => arcLengths(line)[line.length - 1];

/** The point at a fractional index, held at both ends. */
export function pointAt(line: readonly Point[], index: number): Point {
  const held = clamp(index, 0, line.length - 1);
  const before = Math.floor(held);
  return mix(line[before], line[Math.ceil(held)], held - before);
}

/** The point where the ascending `stops`, one for each point, reach `at`. */
export const interpolatePoint = (at: number, stops: ArrayLike<number>, line: readonly Point[]): Point =>
  pointAt(line, indexOfValue(stops, at));

/** `count` points at even distances along the line. */
export function resample(line: readonly Point[], count: number): Point[] {
  const lengths = arcLengths(line);
  return linspace(0, lengths[line.length - 1], count).map((at) => interpolatePoint(at, lengths, line));
}

/** Keeps both end points and their directions. */
export function smoothLine(line: readonly Point[], sigma: number): Point[] {
  const [xs, ys] = (['x', 'y'] as const).map((axis) =>
    smoothSeries(
      line.map((at) => at[axis]),
      sigma,
    ),
  );
  return xs.map((x, index) => point(x, ys[index]));
}

export const tangents = (line: readonly Point[]): Point[] =>
  line.map((_, index) => direction(pointAt(line, index - 1), pointAt(line, index + 1)));

export function cubicBezier(controls: [Point, Point, Point, Point], count: number): Point[] {
  return linspace(0, 1, count).map((share) => {
    const rest = 1 - share;
    const weights = [rest ** 3, 3 * share * rest ** 2, 3 * share ** 2 * rest, share ** 3];
    return controls.map((control, index) => scale(control, weights[index])).reduce(add);
  });
}

/** The fractional index of the line's nearest point to `target`, and the distance to it. */
export function nearestOnLine(line: readonly Point[], target: Point): { index: number; distance: number } {
  let best = { index: 0, distance: distance(line[0], target) };
  for (let index = 1; index < line.length; index++) {
    const segment = subtract(line[index], line[index - 1]);
    const share = clamp(
      dot(subtract(target, line[index - 1]), segment) / (dot(segment, segment) + 1e-9),
      0,
      1,
    );
    const gap = distance(mix(line[index - 1], line[index], share), target);
    if (gap < best.distance) best = { index: index - 1 + share, distance: gap };
  }
  return best;
}
