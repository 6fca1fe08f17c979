import type { Fit } from '#contract';
import type { Arm, Figure } from '../../body/types.ts';
import type { Sleeve, UpperGarment } from '../../garment/types.ts';
import {
  clamp,
  distance,
  interpolate,
  lerp,
  linspace,
  smoothSeries,
  smoothstep,
} from '../../geometry/index.ts';
import { jointDistance, limbLength, sectionAt } from './anatomy.ts';
import { halfWidths } from './strip.ts';

/** How far down the arm a sleeve goes, and how thick it is on the way. */
export type SleeveCut = { reach: number; radiusAt(travelled: number): number };

/** A flat sleeve's half width, as the radius of the tube that it opens into. */
const FLAT_TO_ROUND = 0.68;
/** In body units. */
const SHORTEST = 0.22;
const TIP_ABOVE_JOINT = 0.035;
const MOST_DROP = 0.1;
const CUFF = 0.12;

function reachOf(body: Figure, arm: Arm, garment: UpperGarment, sleeve: Sleeve, zoom: number): number {
  if (sleeve.reach === 'wrist') return limbLength(arm) - 0.01 * body.unit;
  // A shoulder seam that is wider than the wearer drops down the arm, and takes the sleeve with it.
  const spare =
    distance(...garment.shoulders) * zoom -
    distance(body.shoulders[0].tip, body.shoulders[1].tip) / Math.max(0.6, Math.cos(body.yaw));
  const own = sleeve.length * zoom + clamp(spare / 2, 0, MOST_DROP * body.unit) - TIP_ABOVE_JOINT * body.unit;
  const elbow = jointDistance(arm);
  return sleeve.reach === 'upperArm'
    ? clamp(own, SHORTEST * body.unit, 0.88 * elbow)
    : clamp(own, elbow, 0.86 * limbLength(arm));
}

export function cutSleeve(
  body: Figure,
  arm: Arm,
  garment: UpperGarment,
  sleeve: Sleeve,
  { zoom, ease, fit }: { zoom: number; ease: number; fit: Fit },
): SleeveCut {
  const reach = reachOf(body, arm, garment, sleeve, zoom);
  const flat = halfWidths([sleeve.outer, sleeve.inner]);
  const stops = linspace(0, reach, flat.length);
  const roomiest = (sleeve.reach === 'upperArm' ? 1.18 : 1.28) + 0.08 * fit.ease;
  const radii = stops.map((travelled, row) => {
    const { radius } = sectionAt(arm, travelled);
    const own = flat[sleeve.reach === 'upperArm' ? flat.length - 1 : row] * zoom * FLAT_TO_ROUND;
    // The cap lies on the shoulder, so slack only shows further down.
    const slack = smoothstep(0, 0.35 * body.unit, travelled);
    const toCuff = sleeve.reach === 'wrist' ? smoothstep(0, CUFF * body.unit, reach - travelled) : 1;
    const snug = radius + ease * lerp(0.35, sleeve.reach === 'upperArm' ? 0.9 : 0.6, slack * toCuff);
    return lerp(snug, clamp(own, snug, snug * roomiest), slack * lerp(0.55, 1, toCuff));
  });
  const smooth = smoothSeries(radii, 1.5);
  return {
    reach,
    radiusAt: (travelled) =>
      travelled > reach
        ? Math.max(smooth[smooth.length - 1], sectionAt(arm, travelled).radius)
        : interpolate(travelled, stops, smooth),
  };
}
