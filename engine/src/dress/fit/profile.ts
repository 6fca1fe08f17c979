import type { Fit, GarmentType } from '#contract';
import type { Figure } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import {
  argMin,
  clamp,
  interpolate,
  lerp,
  linspace,
  midpoint,
  smoothSeries,
  smoothstep,
} from '../../geometry/index.ts';
import { LEVEL, rowAt } from './anatomy.ts';
import { halfBetweenArmpits } from './armpit.ts';
import { hang } from './drape.ts';
import type { UpperSize } from './size.ts';

/** One row of the garment's trunk, and where it goes on the body. */
export type ProfileRow = {
  source: { y: number; centre: number; halfWidth: number };
  level: number;
  halfWidth: number;
};

/** What a garment has to get around. */
export type Underneath = {
  /** The half width of the layers below, in pixels; 0 where there are none. */
  halfWidthAt(level: number): number;
  /** The level from which the bottoms that stay are real pixels, and not made up. */
  seenFrom?: number;
  /** The waistband's level, when the garment is tucked in. */
  tuckedAt?: number;
};

const ARMPIT_LEVELS = { sleeved: [0.26, 0.36], sleeveless: [0.25, 0.38] } as const;
/** A flare lies wider than it hangs. */
const FLARE_POWER = { top: 0.45, outer: 0.55, dress: 0.7 };
/** How fast cloth may close in below the chest, in pixels for each pixel down, at the usual ease. */
const TAPER = { top: 0.17, outer: 0.08, dress: 0.3 };
const TAPER_PER_STEP = 1.6;
/** How fast it may widen above something that sticks out. */
const STEEPEST_FLARE = 0.35;
/** A waist is marked when it is at most this wide for the chest, and this many levels from the body's. */
const MARKED_WAIST = { width: 0.93, reach: 0.25, pull: 0.7 };
/** The stretch of levels over which a width is drawn in, and how far. */
const HEM_PINCH = { above: 0.14, below: 0.03, share: 0.8 };
const FREE_HEM_PINCH = { above: 0.3, below: 0.1, share: 0.4 };
const RIBBED_TYPES: GarmentType[] = ['sweater', 'hoodie', 'jacket', 'cardigan'];
const TUCK_PINCH = { above: 0.1, below: 0.04, share: 0.85 };
const ARMHOLE_BLEND = 0.3;

function armpitLevel(body: Figure, garment: UpperGarment, size: UpperSize): number {
  const drop = (garment.sides[0][0].y - midpoint(...garment.neck.sides).y) * size.zoom;
  const [highest, lowest] = ARMPIT_LEVELS[garment.sleeves ? 'sleeved' : 'sleeveless'];
  return clamp(size.neckLevel + drop / body.torsoLength, highest, lowest);
}

/** Evenly spaced, except that a dress's marked waist goes to the body's waist. */
function naturalLevels(garment: UpperGarment, widths: number[], armpit: number, hem: number): number[] {
  const even = linspace(armpit, hem, widths.length);
  const waist = argMin(widths.slice(0, widths.length / 2));
  const isMarked = garment.layer === 'dress' && waist > 1 && widths[waist] < MARKED_WAIST.width * widths[0];
  if (!isMarked || Math.abs(even[waist] - LEVEL.waist) > MARKED_WAIST.reach) return even;
  const levels = [armpit, lerp(even[waist], LEVEL.waist, MARKED_WAIST.pull), hem];
  const kinked = widths.map((_, row) => interpolate(row, [0, waist, widths.length - 1], levels));
  return smoothSeries(kinked, 1.5);
}

/** Length is added or taken near the hem, as far as there is room, so that a print on the chest keeps its shape. */
function withHemAt(levels: number[], hem: number): number[] {
  const last = levels.length - 1;
  const change = hem - levels[last];
  const nearHem = clamp((0.7 * (levels[last] - levels[0])) / Math.max(1e-3, -change), 1, 2.5);
  return levels.map((level, row) => level + change * (row / last) ** nearHem);
}

/** The least half widths: above the hips the body holds the cloth in, and below them the cut decides. */
function neededWidths(
  body: Figure,
  flat: number[],
  flarePower: number,
  levels: number[],
  ease: number,
  underneath: Underneath,
): number[] {
  const chest = rowAt(body, LEVEL.chest).halfWidth + ease;
  return smoothSeries(flat, 3).map((width, row) => {
    const level = levels[row];
    const around = Math.max(rowAt(body, level).halfWidth + 0.7 * ease, underneath.halfWidthAt(level));
    const cut = chest * (width / flat[0]) ** flarePower;
    const freedom = lerp(0.5, 1, smoothstep(LEVEL.waist, LEVEL.crotch, level));
    return Math.max(around, lerp(around, cut, freedom));
  });
}

const pinchAt = (level: number, edge: number, { above, below, share }: typeof HEM_PINCH): number =>
  share * smoothstep(edge - above, edge + below, level);

/** The trunk from the armpits to the hem: never narrower than the body, and wider where the cut is. */
export function trunkProfile(
  body: Figure,
  garment: UpperGarment,
  size: UpperSize,
  fit: Fit,
  ease: number,
  underneath: Underneath,
): ProfileRow[] {
  const [left, right] = garment.sides;
  const flat = smoothSeries(
    left.map((at, row) => (right[row].x - at.x) / 2),
    1.5,
  );
  const centres = smoothSeries(
    left.map((at, row) => (right[row].x + at.x) / 2),
    4,
  );
  const armpit = armpitLevel(body, garment, size);
  const levels = withHemAt(naturalLevels(garment, flat, armpit, size.naturalHem), size.hemLevel);

  const needed = neededWidths(body, flat, FLARE_POWER[garment.layer], levels, ease, underneath);
  const rowHeight = ((size.hemLevel - armpit) * body.torsoLength) / levels.length;
  const taper = TAPER[garment.layer] / TAPER_PER_STEP ** fit.ease;
  const flared = hang(needed.toReversed(), STEEPEST_FLARE * rowHeight).reverse();
  const hung = smoothSeries(hang(flared, taper * rowHeight), 1.5);
  // An armhole has to start at the armpit, however far the chest reaches behind the arm.
  const excess = garment.sleeves ? 0 : Math.max(0, hung[0] - halfBetweenArmpits(body) - ease);

  const { tuckedAt } = underneath;
  const hemPinch = RIBBED_TYPES.includes(garment.type) ? HEM_PINCH : FREE_HEM_PINCH;
  return levels.map((level, row) => {
    const hemmed = lerp(hung[row], needed[row], pinchAt(level, size.hemLevel, hemPinch));
    const loose = hemmed - excess * smoothstep(armpit + ARMHOLE_BLEND, armpit, level);
    return {
      source: { y: left[row].y, centre: centres[row], halfWidth: flat[row] },
      level,
      halfWidth: lerp(
        loose,
        rowAt(body, level).halfWidth,
        tuckedAt ? pinchAt(level, tuckedAt, TUCK_PINCH) : 0,
      ),
    };
  });
}
