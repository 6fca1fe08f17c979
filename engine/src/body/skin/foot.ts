import { centroid, clamp, linspace, mix, move, point, SIDE_SIGN, smoothstep } from '../../geometry/index.ts';
import { GARMENTS, labelAt, LEGS, reach } from '../labels.ts';
import { footPoints, SMALLEST_SHOE } from '../measure/feet.ts';
import { bareCount, endOf } from '../measure/limb.ts';
import type { Figure, Limb } from '../types.ts';
import { labelsOf } from '../view.ts';
import type { Cone } from './chart.ts';

/** In body units: where under the ankle a hem may end, the skin that is read below it, and how far an edge may move. */
const HEM = { from: -0.12, to: 0.1, steps: 23 };
const BELOW_HEM = 0.02;
const LEEWAY = 0.045;
/** In body units: the stretch of shin over which it moves. */
const EASING = 0.25;

/** Brings each edge of a covered shin out to the ankle or foot that shows under the hem, so that they meet without a step. */
export function meetingFoot(figure: Figure, leg: Limb): Limb {
  const [{ unit }, labels, ankle] = [figure, labelsOf(figure), endOf(leg)];
  const hem = linspace(HEM.from, HEM.to, HEM.steps)
    .map((down) => move(ankle.centre, point(0, down), unit))
    .findLast((at) => GARMENTS.includes(labelAt(labels, at)));
  if (!hem || bareCount(leg, 1.4, 1.7)) return leg;
  const seen = move(hem, point(0, BELOW_HEM), unit);
  const gaps = SIDE_SIGN.map((sign) => {
    const { length, stop } = reach(labels, LEGS, seen, point(sign, 0), ankle.radius + 1.5 * LEEWAY * unit);
    return stop === null || !length ? 0 : clamp(length - ankle.radius, -LEEWAY * unit, LEEWAY * unit);
  });
  // Straps and shoes hide some of the skin, so an edge moves in only as far as the other moves out.
  const [left, right] = gaps.map((gap, side) => Math.max(gap, Math.min(0, -gaps[1 - side])));
  const full = Math.min(hem.y, ankle.centre.y);
  const sections = leg.sections.map((section) => {
    const share = smoothstep(full - EASING * unit, full, section.centre.y) / 2;
    return {
      ...section,
      centre: move(section.centre, point(right - left, 0), share),
      radius: section.radius + share * (left + right),
    };
  });
  return { ...leg, sections };
}

/** Where the leg's skin carries on to, inside the shoe. */
export function instepOf(figure: Figure, leg: Limb): Cone {
  const { centre: ankle, radius } = endOf(leg);
  const seen = footPoints(labelsOf(figure), figure.feet, leg.side, figure.unit);
  const isSeen = seen.length > SMALLEST_SHOE * figure.unit ** 2;
  return {
    centre: isSeen ? mix(ankle, centroid(seen), 0.85) : move(ankle, point(0, 1), radius),
    radius: 1.15 * radius,
  };
}
