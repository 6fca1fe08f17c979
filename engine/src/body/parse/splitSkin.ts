import {
  argMax,
  argMin,
  direction,
  distance,
  midpoint,
  mix,
  move,
  nearestOnLine,
  point,
  SIDES,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, ARMS, LABEL_COUNT, legLabel, LEGS } from '../labels.ts';
import { midHip, midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { regionsOf, relabel, type Region } from './regions.ts';
import { surrounding } from './tidy.ts';

/** A chain of bones, and the half-width of the flesh around it in pixels. */
type Part = { label: number; bones: Point[]; radius: number };

/** In body units. */
const ARM_RADIUS = 0.085;
const LEG_RADIUS = 0.13;
const HEAD_RADIUS = 0.17;
const HAND_LENGTH = 0.27;
/** As a share of the distance between the shoulders. */
const TRUNK_RADIUS = 0.36;
/** A patch of skin belongs to one part whole when less than this lies on others; the area is in square body units. */
const STRAY_SKIN = { share: 0.12, area: 0.008 };
/** So does one this small that is mostly on one arm: fingers beside a hip are not thigh. */
const LONE_HAND = 0.05;
const THIGH_CORNER = 0.005;
/** In body units. */
const MISSED_HAND = { fromArm: 0.2, offLeg: 0.08 };
/** As a share of the radius. */
const WELL_INSIDE = 0.8;
/** In body units: pixels of a row that share one verdict. */
const STRIDE = 0.02;

function bodyParts(skeleton: Skeleton): Part[] {
  const { shoulders, elbows, wrists, indexFingers, littleFingers, hips, knees, ankles, toes, unit } =
    skeleton;
  const limbs = SIDES.flatMap((side) => {
    const knuckles = midpoint(indexFingers[side], littleFingers[side]);
    const fingertips = move(wrists[side], direction(wrists[side], knuckles), HAND_LENGTH * unit);
    const arm = [shoulders[side], elbows[side], wrists[side], fingertips];
    const leg = [mix(hips[side], knees[side], 0.15), knees[side], ankles[side], toes[side]];
    return [
      { label: armLabel(side), bones: arm, radius: ARM_RADIUS * unit },
      { label: legLabel(side), bones: leg, radius: LEG_RADIUS * unit },
    ];
  });
  const head = midpoint(...skeleton.ears);
  const spine = [midShoulder(skeleton), mix(midShoulder(skeleton), midHip(skeleton), 0.9)];
  return [
    ...limbs,
    { label: Label.skin, bones: [head, midShoulder(skeleton)], radius: HEAD_RADIUS * unit },
    { label: Label.skin, bones: spine, radius: TRUNK_RADIUS * Math.max(distance(...shoulders), 0.55 * unit) },
  ];
}

/** The parser knows one class of skin. This relabels, in place, the skin of each arm and leg. */
export function splitSkin(labels: Mask, skeleton: Skeleton): void {
  const { width, data } = labels;
  const parts = bodyParts(skeleton);
  const stride = Math.ceil(STRIDE * skeleton.unit);
  for (const region of regionsOf(labels).filter(({ label }) => label === Label.skin)) {
    const counts = new Uint32Array(LABEL_COUNT);
    for (const { start, end } of region.runs) {
      for (let from = start; from < end; from += stride) {
        const to = Math.min(end, from + stride);
        const owner = nearestPart(parts, point(((from + to - 1) >> 1) % width, Math.floor(from / width)));
        data.fill(owner, from, to);
        counts[owner] += to - from;
      }
    }
    const main = argMax(counts);
    const rest = region.area - counts[main];
    const isLone = region.area < LONE_HAND * skeleton.unit ** 2 && !ARMS.every((arm) => counts[arm]);
    const hand =
      isLone &&
      (ARMS.includes(main) ? main : LEGS.includes(main) && handBeside(labels, region, parts, skeleton.unit));
    if (hand) relabel(labels, region, hand);
    else if (rest < STRAY_SKIN.area * skeleton.unit ** 2 && rest < STRAY_SKIN.share * region.area)
      relabel(labels, region, main);
  }
  // A corner of a thigh may lie nearer to the hand beside it.
  for (const region of regionsOf(labels)) {
    if (!ARMS.includes(region.label) || region.area > THIGH_CORNER * skeleton.unit ** 2) continue;
    relabel(labels, region, surrounding(labels, region, LEGS) ?? region.label);
  }
}

/** Under a long sleeve the pose misses a wrist by some way. Skin that is near its end and off the thighs is its hand. */
function handBeside({ width }: Mask, { runs }: Region, parts: Part[], unit: number): number | false {
  const { start, end } = runs[runs.length >> 1];
  const middle = point(((start + end) >> 1) % width, start / width);
  const gaps = (labels: number[]) =>
    parts
      .filter(({ label }) => labels.includes(label))
      .map(({ bones }) => nearestOnLine(bones, middle).distance / unit);
  const [toArms, toLeg] = [gaps(ARMS), Math.min(...gaps(LEGS))];
  return Math.min(...toArms) < MISSED_HAND.fromArm && toLeg > MISSED_HAND.offLeg && ARMS[argMin(toArms)];
}

function nearestPart(parts: Part[], at: Point): number {
  const gaps = parts.map(({ label, bones, radius }) => {
    const gap = nearestOnLine(bones, at).distance / radius;
    // Arms lie in front of the rest, so what is well inside one is its own.
    return ARMS.includes(label) && gap < WELL_INSIDE ? gap - WELL_INSIDE : gap;
  });
  return parts[argMin(gaps)].label;
}
