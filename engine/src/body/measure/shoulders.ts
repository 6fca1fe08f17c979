import {
  add,
  bothSides,
  clamp,
  direction,
  distance,
  dot,
  lerp,
  mean,
  midpoint,
  mix,
  move,
  perpendicular,
  scale,
  SIDE_SIGN,
  subtract,
  unit as normalised,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { CLOTHES, HEADWEAR, reach, SKIN } from '../labels.ts';
import { midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label, type Head, type Neck, type ShoulderLine } from '../types.ts';

type Range = { least: number; usual: number; most: number };

/** All in body units. */
const NECK_HALF_WIDTH = { least: 0.088, most: 0.15 };
const COVERED_NECK = { least: 0.095, most: 0.145 };
const FARTHEST_NECK_SHIFT = 0.04;
const JOINT_TO_TIP: Range = { least: 0.05, usual: 0.076, most: 0.105 };
const TIP_TO_MIDDLE: Range = { least: 0.03, usual: 0.055, most: 0.085 };
const MIDDLE_TO_NECK = 0.045;
const PADDING = { cloth: 0.011, coat: 0.024 };
/** The neck meets the shoulder at least this far below the chin, unless the head is bowed or the shoulder raised. */
const BELOW_CHIN = 0.035;
const FLATTEST_RISE = 0.022;
/** How far a coat's outline gives way to the usual one. */
const COAT_DOUBT = 0.6;
/** A covered neck's half-width, from the distance between the shoulders and the head's half-width. */
const NECK_SHARES = { ofShoulders: 0.085, ofHead: 0.37 };
/** A full face has a full neck. */
const NECK_UNDER_JAW = 0.92;
/** How far the neck follows the head to one side. */
const NECK_LEAN = 0.7;
const SHOULDER = [...CLOTHES, ...SKIN, Label.accessory];
const NOT_BACKGROUND = [...SHOULDER, ...HEADWEAR, Label.bag];
const JAW_HEIGHTS = [0, 0.02, 0.04, 0.06];

export function measureNeck(labels: Mask, skeleton: Skeleton, head: Head): Neck {
  const { shoulders, unit } = skeleton;
  const across = direction(...shoulders);
  const up = perpendicular(across);
  const lean = dot(subtract(head.centre, midShoulder(skeleton)), across);
  const base = move(midShoulder(skeleton), across, NECK_LEAN * lean);
  const usual = clamp(
    Math.max(
      NECK_SHARES.ofShoulders * distance(...shoulders) + NECK_SHARES.ofHead * head.halfWidth,
      NECK_UNDER_JAW * jawOf(labels, head, across),
    ),
    COVERED_NECK.least * unit,
    COVERED_NECK.most * unit,
  );
  const throat = move(base, up, dot(subtract(head.chin, base), up) - 0.01 * unit);
  const [left, right] = SIDE_SIGN.map(
    (sign) => reach(labels, [Label.skin], throat, scale(across, sign), 0.2 * unit).length,
  );
  const seen = (left + right) / 2;
  if (seen < 0.9 * NECK_HALF_WIDTH.least * unit || seen > NECK_HALF_WIDTH.most * unit)
    return insideOutline(labels, { base, up, halfWidth: usual }, throat, unit);
  const offset = clamp((right - left) / 2, -FARTHEST_NECK_SHIFT * unit, FARTHEST_NECK_SHIFT * unit);
  return { base: move(base, across, offset), up, halfWidth: Math.max(NECK_HALF_WIDTH.least * unit, seen) };
}

/** Half the width of the face at the mouth. A turned face shows a cheek and an ear there, and counts for less. */
function jawOf(labels: Mask, { centre, chin, halfWidth, yaw }: Head, across: Point): number {
  const mouth = mix(centre, chin, 0.6);
  const reaches = SIDE_SIGN.map(
    (sign) => reach(labels, [Label.skin], mouth, scale(across, sign), 1.3 * halfWidth).length,
  );
  return mean(reaches) * Math.cos(yaw);
}

/** A covered neck is nowhere wider than the collar and the jaw above it. */
function insideOutline(labels: Mask, { base, up, halfWidth }: Neck, throat: Point, unit: number): Neck {
  const rightwards = scale(perpendicular(up), -1);
  const [left, right] = SIDE_SIGN.map((sign) => {
    const room = JAW_HEIGHTS.map(
      (height) =>
        reach(labels, NOT_BACKGROUND, move(throat, up, height * unit), scale(rightwards, sign), halfWidth)
          .length,
    );
    return Math.max(Math.min(...room), halfWidth - FARTHEST_NECK_SHIFT * unit);
  });
  return {
    base: move(base, rightwards, (right - left) / 2),
    up,
    halfWidth: Math.max(NECK_HALF_WIDTH.least * unit, (left + right) / 2),
  };
}

export function measureShoulders(
  labels: Mask,
  skeleton: Skeleton,
  neck: Neck,
  head: Head,
  bulk: number,
): Pair<ShoulderLine> {
  const { shoulders, unit } = skeleton;
  const { base, up, halfWidth } = neck;
  const across = direction(...shoulders);
  const toOutline = (from: Point, heading: Point): number | null => {
    const { length, stop } = reach(labels, SHOULDER, from, heading, 0.3 * unit);
    if (stop !== Label.background || length === 0) return null;
    return length / unit - lerp(PADDING.cloth, PADDING.coat, bulk);
  };
  const diagonals = bothSides((side) => normalised(add(up, scale(across, 0.8 * SIDE_SIGN[side]))));
  const tipReaches = settle(
    bothSides((side) => toOutline(shoulders[side], diagonals[side])),
    JOINT_TO_TIP,
    bulk,
  );
  const tips = bothSides((side) => move(shoulders[side], diagonals[side], tipReaches[side] * unit));
  const heights = bothSides((side) => dot(subtract(tips[side], base), up));
  const neckSides = bothSides((side) => move(base, across, SIDE_SIGN[side] * 1.12 * halfWidth));
  const halfways = bothSides((side) => midpoint(neckSides[side], move(tips[side], up, -heights[side])));
  const rises = settle(
    bothSides((side) => {
      const outline = toOutline(halfways[side], up);
      return outline === null ? null : outline - heights[side] / unit;
    }),
    TIP_TO_MIDDLE,
    bulk,
  );
  return bothSides((side) => {
    const seen = heights[side] + rises[side] * unit;
    const highest = dot(subtract(head.chin, base), up) - BELOW_CHIN * unit;
    const excess = clamp(
      seen + MIDDLE_TO_NECK * unit - highest,
      0,
      2 * (MIDDLE_TO_NECK - FLATTEST_RISE) * unit,
    );
    const middleHeight = Math.max(seen - excess / 2, heights[side] + FLATTEST_RISE * unit);
    return {
      neck: move(neckSides[side], up, middleHeight + MIDDLE_TO_NECK * unit - excess / 2),
      middle: move(halfways[side], up, middleHeight),
      tip: tips[side],
    };
  });
}

/** A shoulder under hair or a strap borrows from the other one. */
function settle(readings: Pair<number | null>, { least, usual, most }: Range, bulk: number): Pair<number> {
  return bothSides((side) => {
    const reading = clamp(readings[side] ?? ((readings[1 - side] ?? usual) + usual) / 2, least, most);
    return lerp(reading, Math.min(reading, usual), COAT_DOUBT * bulk);
  });
}
