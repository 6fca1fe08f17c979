import type { Figure } from '../../body/types.ts';
import {
  SIDE_SIGN,
  add,
  distance,
  dot,
  linspace,
  lineLength,
  move,
  nearestOnLine,
  resample,
  scale,
  smoothLine,
  subtract,
  unit,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { sectionAt } from './anatomy.ts';

/** The clothed outline from the neck over the shoulder and onto the arm: one curve, parted at the seam. */
export type Shoulder = { top: Point[]; cap: Point[] };

/** In body units down the arm: where the shoulder's curve begins to follow it, and where it ends. */
const CAP_START = 0.1;
export const CAP_END = 0.3;
/** Cloth climbs the neck a little, instead of ending flat against it. */
const NECK_RISE = 0.012;
const POINT_SPACING = 0.012;
const ROUNDING = 0.048;

/** `armRadius` gives the clothed radius at a distance down the arm. */
export function roundShoulder(
  body: Figure,
  side: Side,
  lift: number,
  armRadius: (travelled: number) => number,
): Shoulder {
  const { neck, middle, tip } = body.shoulders[side];
  const { up } = body.neck;
  const outward = scale(body.torso[0].across, SIDE_SIGN[side]);
  const seam = move(tip, unit(add(up, outward)), lift);
  const arm = linspace(CAP_START * body.unit, CAP_END * body.unit, 6).map((travelled) => {
    const section = sectionAt(body.arms[side], travelled);
    return move(section.centre, section.outward, armRadius(travelled));
  });
  // Under a raised arm the tip is buried, and the line turns up before it.
  const isRaised = dot(subtract(arm[0], seam), up) > 0;
  const corners = [
    move(neck, up, lift + NECK_RISE * body.unit),
    move(middle, up, lift),
    ...(isRaised ? [] : [seam]),
    ...arm,
  ];
  const count = Math.ceil(lineLength(corners) / (POINT_SPACING * body.unit));
  const curve = smoothLine(resample(corners, count), ROUNDING / POINT_SPACING);
  const nearest = Math.round(nearestOnLine(curve, seam).index);
  const parting = Math.min(Math.max(nearest, 2), count - 3);
  return { top: curve.slice(0, parting + 1), cap: curve.slice(parting) };
}

/** How far a point lies to the right of the neck's axis. */
export const fromNeckAxis = (body: Figure, at: Point): number =>
  dot(subtract(at, body.neck.base), body.torso[0].across);

/** The point of the shoulder's top that lies `reach` from the neck's axis; nearer than its start, it carries on. */
export function onShoulder(body: Figure, { top }: Shoulder, reach: number): Point {
  const reachOf = (at: Point) => Math.abs(fromNeckAxis(body, at));
  const index = top.findIndex((at) => reachOf(at) >= reach);
  if (index < 0) return top[top.length - 1];
  const [from, to] = index ? [top[index - 1], top[index]] : top;
  const share = (reach - reachOf(from)) / Math.max(reachOf(to) - reachOf(from), 0.3 * distance(from, to));
  return move(from, subtract(to, from), share);
}
