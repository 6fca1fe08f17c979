import type { Figure } from '../../body/types.ts';
import type { NeckStyle, UpperGarment } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  bothSides,
  cubicBezier,
  dot,
  midpoint,
  mix,
  move,
  subtract,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { fromNeckAxis, onShoulder, type Shoulder } from './shoulder.ts';

/** From the left armpit over the shoulders to the right one. See `Part` for the two kinds of outline. */
export type Yoke = { outline: Point[]; trim?: Point[] };

/** In body units: how far beside the opening a collar or hood may rise above the shoulder. */
const COLLAR_ROOM: Partial<Record<NeckStyle, number>> = { collar: 0.06, roll: 0.04, hood: 0.13 };
/** The yoke runs on under a sleeve, so that no crack opens along the armhole. */
const ARMHOLE_ROOM = { sleeved: 0.03, sleeveless: 0.012 };
const OVERHEAD = 0.4;

export function outlineYoke(
  body: Figure,
  garment: UpperGarment,
  shoulders: Pair<Shoulder>,
  armpits: Pair<Point>,
  neckline: Point[],
): Yoke {
  const { up } = body.neck;
  const ends = [neckline[0], neckline[neckline.length - 1]];
  const room = COLLAR_ROOM[garment.neck.style] ?? 0;
  const overhead = (at: Point) => move(at, up, OVERHEAD * body.unit);

  /** From the armpit up to where the shoulder comes within `clearance` of the opening. */
  const flank = (side: 0 | 1, clearance: number): Point[] => {
    const reach = SIDE_SIGN[side] * fromNeckAxis(body, ends[side]) + clearance * body.unit;
    const { top, cap } = shoulders[side];
    const shift = SIDE_SIGN[side] * ARMHOLE_ROOM[garment.sleeves ? 'sleeved' : 'sleeveless'] * body.unit;
    const armhole = [0.1, 0.75].map((share) =>
      move(mix(armpits[side], cap[0], share), body.torso[0].across, shift),
    );
    const shoulder = top.filter((at) => SIDE_SIGN[side] * fromNeckAxis(body, at) > reach).reverse();
    return [...armhole, ...shoulder, onShoulder(body, shoulders[side], reach)];
  };
  const across = (clearance: number, middle: (left: Point, right: Point) => Point[]): Point[] => {
    const [left, right] = bothSides((side) => flank(side, clearance));
    return [...left, ...middle(left[left.length - 1], right[right.length - 1]), ...right.reverse()];
  };

  /** A collar or hood swells from the shoulder and comes down to the neck at the opening's end. */
  const swell = (foot: Point, end: Point): Point[] => {
    const rise = Math.max(0, dot(subtract(end, foot), up));
    return cubicBezier(
      [foot, move(mix(foot, end, 0.12), up, 0.75 * rise), move(mix(end, foot, 0.3), up, 0.4 * rise), end],
      10,
    );
  };
  const closed = (clearance: number) =>
    across(clearance, (left, right) => [
      ...swell(left, ends[0]),
      ...neckline,
      ...swell(right, ends[1]).reverse(),
    ]);
  const collar = across(room, (left, right) => [...swell(left, ends[0]), ...swell(right, ends[1]).reverse()]);
  if (garment.sleeves) {
    if (!room) return { outline: across(0.012, () => neckline) };
    // A collar's points are its design, while a hood or a roll is soft and lay however it fell.
    return garment.neck.style === 'collar'
      ? { outline: closed(0.6 * room), trim: collar }
      : { outline: closed(0.8 * room) };
  }
  // Without sleeves the cut-out draws straps and armholes, and a deep neckline has to stay open.
  const dip = move(neckline[neckline.length >> 1], up, -0.05 * body.unit);
  return {
    outline: dip.y > midpoint(...armpits).y ? [dip] : [],
    trim: room ? collar : across(0, (left, right) => [overhead(left), overhead(right)]),
  };
}
