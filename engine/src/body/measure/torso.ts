import {
  add,
  bothSides,
  clamp,
  direction,
  distance,
  interpolate,
  interpolatePoint,
  lerp,
  linspace,
  mean,
  medianFilter,
  midpoint,
  move,
  point,
  scale,
  SIDE_SIGN,
  smoothLine,
  smoothSeries,
  smoothstep,
  unit as normalised,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { ARMS, CLOTHES, labelAt, LEGS, reach } from '../labels.ts';
import { midHip, midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label, ROWS_PER_TORSO, type Limb, type TorsoRow } from '../types.ts';
import type { Coat } from './coat.ts';
import { meanReading, smoothReadings, UNSEEN, type Reading } from './estimate.ts';

/** Where each row lies: 0 at the shoulders and 1 at the hips. */
const DOWN_TORSO = linspace(0, 3, 3 * ROWS_PER_TORSO + 1);
const rowAt = (down: number) => Math.round(down * ROWS_PER_TORSO);
const [ARMPIT, WAIST, HIPS, CROTCH] = [0.3, 0.62, 1, 1.2];
/** An average trunk's half-width, as a share of the distance between the shoulder joints. */
const USUAL_SHAPE = { stops: [0, ARMPIT, WAIST, HIPS, CROTCH], widths: [0.46, 0.44, 0.405, 0.5, 0.51] };
/** In body units. */
const USUAL_SHOULDERS = 0.66;
/** Shoulders wider than this go with thicker limbs, however slim the waist. */
const BROAD_SHOULDERS = 0.65;
const USUAL_TRUNK = 0.295;
/** As a multiple of the usual half-width. */
const WIDEST = 1.6;
/** A coat's shape says nothing of the body in it, but one wider than the `usual` tells of a larger build, unless the legs under it are slim. */
const COAT = { usual: 1.1, body: 1.04, telling: 0.85, leastKept: 0.2, slimLegs: 1, overLegs: 1.3 };
/** The share of the outline's width that is cloth and air. */
const CLOTH_EASE = 0.025;
/** As multiples of the usual half-width. An arm that hangs against the trunk stands in for its outline. */
const NARROWEST = 0.65;
const BESIDE_ARM = { least: 0.92, most: 1.25, touchingWithin: 1.5 };
const ARM_SLACK = 0.05;
/** A hanging arm touches the ribs and the hips, but clears the waist. */
const WAIST_GAP = { stops: [ARMPIT, WAIST, HIPS], gaps: [0, 0.1, 0] };
/** The weight of a reading, by what bounded it. */
const TRUST = { outline: 1, bareArm: 0.4, sleeve: 0.25, guess: 0.05 };
const RIBS_OVER_SHOULDERS = 0.46;
const HIPS_OVER_WAIST = 1.2;
const TRUNK = [...CLOTHES, ...LEGS, Label.skin, Label.accessory, Label.hair];

/** The trunk down to the hips; `spanLegs` corrects the rows below. */
export function measureTorso(
  labels: Mask,
  skeleton: Skeleton,
  arms: Pair<Limb>,
  { bulk, legGirth }: Coat,
): TorsoRow[] {
  const usual = usualTorso(skeleton);
  const readings = bothSides((side) =>
    usual.map((row, index) => {
      const isMeasurable = index >= rowAt(ARMPIT) && index <= rowAt(CROTCH);
      const gap = interpolate(DOWN_TORSO[index], WAIST_GAP.stops, WAIST_GAP.gaps);
      return isMeasurable
        ? readSide(labels, row, scale(row.across, SIDE_SIGN[side]), arms[side], gap)
        : UNSEEN;
    }),
  );
  const overall = meanReading(readings.flat(), 1, 1.5);
  const byLegs = COAT.overLegs * (legGirth - COAT.slimLegs);
  const inCoat = COAT.body + Math.max(0, Math.min(COAT.telling * (overall - COAT.usual), byLegs));
  const [left, right] = readings.map((flank) =>
    medianFilter(smoothReadings(flank, 1.3, overall, 0.04), 2).map((width) =>
      lerp(width, Math.min(width, inCoat), bulk * (1 - COAT.leastKept)),
    ),
  );
  const seen = usual.map(({ halfWidth }, index) => (halfWidth * (left[index] + right[index])) / 2);
  const widths = limitRibs(usual, limitWidths(labels, usual, seen), distance(...skeleton.shoulders));
  return smoothRows(
    usual.map(({ centre, across, halfWidth }, index) => ({
      centre: move(centre, across, (halfWidth * (right[index] - left[index])) / 2),
      across,
      halfWidth: widths[index],
    })),
  );
}

/** Up at the armpits a sleeve merges with the trunk, but the ribs always end inside the shoulder joints. */
function limitRibs(usual: TorsoRow[], widths: number[], shoulderWidth: number): number[] {
  return widths.map((width, index) => {
    const ribs = Math.max(RIBS_OVER_SHOULDERS * shoulderWidth, usual[index].halfWidth);
    return lerp(Math.min(width, ribs), width, smoothstep(ARMPIT, WAIST, DOWN_TORSO[index]));
  });
}

function usualTorso(skeleton: Skeleton): TorsoRow[] {
  const { shoulders, hips, knees, unit } = skeleton;
  const level = point(1, 0);
  const downwards = normalised(add(direction(midHip(skeleton), midpoint(...knees)), point(0, 1)));
  const spine = [midShoulder(skeleton), midHip(skeleton), move(midHip(skeleton), downwards, 2 * unit)];
  const centres = smoothLine(
    DOWN_TORSO.map((down) => interpolatePoint(down, [0, 1, 3], spine)),
    3,
  );
  const tilts = [direction(...shoulders), normalised(add(direction(...hips), level)), level];
  return DOWN_TORSO.map((down, index) => {
    const breadth = lerp(distance(...shoulders), USUAL_SHOULDERS * unit, clamp(down, 0.25, 0.6));
    return {
      centre: centres[index],
      across: normalised(interpolatePoint(down, [0, 1, 2], tilts)),
      halfWidth: interpolate(down, USUAL_SHAPE.stops, USUAL_SHAPE.widths) * breadth,
    };
  });
}

/** The trunk's half-width on one side, as a multiple of the usual one. */
function readSide(
  labels: Mask,
  { centre, halfWidth }: TorsoRow,
  outward: Point,
  arm: Limb,
  gap: number,
): Reading {
  const start = 0.5 * halfWidth;
  const walk = reach(labels, TRUNK, move(centre, outward, start), outward, 1.3 * halfWidth);
  const free = (start + walk.length) / halfWidth;
  const toArm = distanceToArm(arm, centre, outward, 1.9 * halfWidth) / halfWidth;
  if (Math.min(free, toArm) < NARROWEST) return UNSEEN;
  if (walk.stop === Label.background && free <= toArm + ARM_SLACK)
    return { value: free - CLOTH_EASE, weight: TRUST.outline };
  if (walk.stop !== null && ARMS.includes(walk.stop)) {
    return {
      value: Math.max(free, BESIDE_ARM.least),
      weight: free > BESIDE_ARM.least - ARM_SLACK ? TRUST.bareArm : TRUST.guess,
    };
  }
  if (toArm < BESIDE_ARM.touchingWithin)
    return { value: clamp(toArm - ARM_SLACK - gap, BESIDE_ARM.least, BESIDE_ARM.most), weight: TRUST.sleeve };
  return walk.stop === null ? { value: BESIDE_ARM.most, weight: TRUST.guess } : UNSEEN;
}

function distanceToArm({ sections }: Limb, from: Point, heading: Point, limit: number): number {
  for (let travelled = 0; travelled < limit; travelled += 1.5) {
    const at = move(from, heading, travelled);
    if (sections.some(({ centre, radius }) => distance(centre, at) < radius)) return travelled;
  }
  return limit;
}

/** Skirts and long tops stand off the body, and their shape must not pass to new clothes. */
function limitWidths(labels: Mask, usual: TorsoRow[], widths: number[]): number[] {
  const flankIs = ({ centre, across, halfWidth }: TorsoRow, kinds: number[]) =>
    SIDE_SIGN.some((sign) => kinds.includes(labelAt(labels, move(centre, across, 0.7 * sign * halfWidth))));
  const limited = widths.map((width, index) => Math.min(width, usual[index].halfWidth * WIDEST));
  if (!flankIs(usual[rowAt(1.1)], [Label.dress, Label.skirt, Label.outer, Label.top])) return limited;
  const waist = mean(limited.slice(rowAt(0.5), rowAt(0.75)));
  const hips = Math.max(HIPS_OVER_WAIST * waist, 1.03 * usual[rowAt(HIPS)].halfWidth);
  return limited.map((width, index) => (index > rowAt(0.75) ? Math.min(width, hips) : width));
}

function smoothRows(rows: TorsoRow[]): TorsoRow[] {
  const centres = smoothLine(
    rows.map(({ centre }) => centre),
    1.4,
  );
  const widths = smoothSeries(
    rows.map(({ halfWidth }) => halfWidth),
    1.1,
  );
  return rows.map(({ across }, index) => ({ centre: centres[index], across, halfWidth: widths[index] }));
}

/** How much stouter than average the limbs are likely to be. */
export function buildOf(torso: TorsoRow[], { shoulders, unit }: Skeleton): number {
  const trunk = mean(torso.slice(rowAt(0.35), rowAt(0.9)).map(({ halfWidth }) => halfWidth));
  const frame = distance(...shoulders) / (BROAD_SHOULDERS * unit);
  return clamp(Math.max(lerp(1, trunk / (USUAL_TRUNK * unit), 0.85), frame), 0.97, 1.45);
}

/** Below the hips a skirt must clear the legs, whatever was worn before. */
export function spanLegs(torso: TorsoRow[], legs: Pair<Limb>): TorsoRow[] {
  const edgesAt = (y: number) =>
    legs.flatMap(({ sections }) => {
      const levels = sections.map(({ centre }) => centre.y);
      return SIDE_SIGN.map((sign) =>
        interpolate(
          y,
          levels,
          sections.map(({ centre, radius }) => centre.x + sign * radius),
        ),
      );
    });
  return smoothRows(
    torso.map((row, index) => {
      const share = smoothstep(HIPS, 1.35, DOWN_TORSO[index]);
      const edges = edgesAt(row.centre.y);
      const [left, right] = [Math.min(...edges), Math.max(...edges)];
      const centre = point(lerp(row.centre.x, (left + right) / 2, share), row.centre.y);
      return { ...row, centre, halfWidth: lerp(row.halfWidth, (right - left) / 2, share) };
    }),
  );
}
