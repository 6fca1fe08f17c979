import { direction, distance, dot, move, point, SIDES, subtract } from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { ARMS, CLOTHES, labelAt, LEGS } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { regionsOf, relabel } from './regions.ts';
import { surrounding } from './tidy.ts';

/** In body units, and square body units. */
const BY_WRIST = 0.16;
const UNDER_CUFF = 0.016;
const CUFF_PROBE = 0.05;
const LARGEST_CUFF = 0.007;

/** A cuff's rim passes for a bracelet, and its shadow for skin. This gives both to the sleeve, in place. */
export function clearCuffs(labels: Mask, { elbows, wrists, unit }: Skeleton): void {
  const { width, data } = labels;
  const hasSleeve = SIDES.map((side) =>
    CLOTHES.includes(
      labelAt(labels, move(wrists[side], direction(wrists[side], elbows[side]), BY_WRIST * unit)),
    ),
  );
  for (const region of regionsOf(labels)) {
    if (region.label !== Label.accessory || region.area > LARGEST_CUFF * unit ** 2) continue;
    const { start } = region.runs[region.runs.length >> 1];
    const at = point(start % width, start / width);
    if (SIDES.some((side) => hasSleeve[side] && distance(wrists[side], at) < BY_WRIST * unit))
      relabel(labels, region, surrounding(labels, region, CLOTHES) ?? Label.accessory);
  }
  for (const side of SIDES) {
    const upwards = direction(wrists[side], elbows[side]);
    const shaded = pointsNear(labels, [Label.skin], wrists[side], BY_WRIST * unit)
      .filter((at) => dot(subtract(at, wrists[side]), upwards) > -0.6 * BY_WRIST * unit)
      .map((at) => ({
        at,
        above: [UNDER_CUFF, CUFF_PROBE].map((gap) => labelAt(labels, move(at, upwards, gap * unit))),
      }));
    for (const { at, above } of shaded)
      if (hasSleeve[side] && above.every((label) => CLOTHES.includes(label)))
        data[at.y * width + at.x] = above[0];
  }
}

/** In square body units. */
const HALF_A_HAND = 0.025;
/** In body units above the hips. */
const WAIST = 0.25;

/** Fingers in front of a clothed hip or thigh may lie nearer to its bone than to the arm's. This gives them back, in place. */
export function rejoinFingers(labels: Mask, { hips, unit }: Skeleton): void {
  const waist = (hips[0].y - WAIST * unit) * labels.width;
  for (const region of regionsOf(labels)) {
    const isBelly = region.label === Label.skin && region.runs[0].start > waist;
    if (!(isBelly || LEGS.includes(region.label)) || region.area > HALF_A_HAND * unit ** 2) continue;
    if (surrounding(labels, region, LEGS) === null)
      relabel(labels, region, surrounding(labels, region, ARMS) ?? region.label);
  }
}
