import type { Fit } from '#contract';
import type { Figure } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import {
  argMin,
  clamp,
  interpolate,
  lerp,
  linspace,
  smoothSeries,
  smoothstep,
} from '../../geometry/index.ts';
import { LEVEL, rowAt } from './anatomy.ts';
import { hang } from './drape.ts';
import type { UpperSize } from './size.ts';
import { halfBetweenArmpits } from './armpit.ts';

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
const FLARE_POWER = 0.7;
/** How fast cloth may close in below the chest, in pixels for each pixel down, at the usual ease. */
const TAPER = { top: 0.13, outer: 0.08, dress: 0.3 };
const TAPER_PER_STEP = 1.6;

/** A dress's marked waist goes to the body's waist. */
function rowLevels(garment: UpperGarment, widths: number[], armpit: number, hem: number): number[] {
  const even = linspace(armpit, hem, widths.length);
  const waist = argMin(widths.slice(0, widths.length / 2));
  const isMarked = garment.layer === 'dress' && waist > 1 && widths[waist] < 0.93 * widths[0];
  if (!isMarked || Math.abs(even[waist] - LEVEL.waist) > 0.25) return even;
  const levels = [armpit, lerp(even[waist], LEVEL.waist, 0.7), hem];
  return smoothSeries(
    widths.map((_, row) => interpolate(row, [0, waist, widths.length - 1], levels)),
    1.5,
  );
}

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
  const widths = smoothSeries(
    left.map((at, row) => (right[row].x - at.x) / 2),
    1.5,
  );
  const centres = smoothSeries(
    left.map((at, row) => (right[row].x + at.x) / 2),
    4,
  );
  const drop = (left[0].y - (garment.neck.sides[0].y + garment.neck.sides[1].y) / 2) * size.zoom;
  const [highest, lowest] = ARMPIT_LEVELS[garment.sleeves ? 'sleeved' : 'sleeveless'];
  const armpit = clamp(size.neckLevel + drop / body.torsoLength, highest, lowest);
  const power = clamp(
    (0.7 * (size.naturalHem - armpit)) / Math.max(1e-3, size.naturalHem - size.hemLevel),
    1,
    2.5,
  );
  const levels = rowLevels(garment, widths, armpit, size.naturalHem).map(
    // Length is added or taken near the hem, so that a print on the chest keeps its shape.
    (level, row) => level + (size.hemLevel - size.naturalHem) * (row / (widths.length - 1)) ** power,
  );

  const chest = rowAt(body, LEVEL.chest).halfWidth + ease;
  const cut = smoothSeries(widths, 3).map((width) => chest * (width / widths[0]) ** FLARE_POWER);
  const needed = levels.map((level, row) => {
    const around = Math.max(rowAt(body, level).halfWidth + ease * 0.7, underneath.halfWidthAt(level));
    // Above the hips the body holds the cloth in; below them the cut decides.
    return Math.max(
      around,
      lerp(around, cut[row], lerp(0.5, 1, smoothstep(LEVEL.waist, LEVEL.crotch, level))),
    );
  });
  const rowHeight = ((size.hemLevel - armpit) * body.torsoLength) / levels.length;
  const taper = TAPER[garment.layer] / TAPER_PER_STEP ** fit.ease;
  const fromBelow = hang(needed.toReversed(), 0.35 * rowHeight).reverse();
  const hung = smoothSeries(hang(fromBelow, taper * rowHeight), 1.5);

  // A hem is drawn in by its rib or its seam, and rounds towards what is under it.
  levels.forEach(
    (level, row) =>
      (hung[row] = lerp(
        hung[row],
        needed[row],
        0.8 * smoothstep(size.hemLevel - 0.14, size.hemLevel + 0.03, level),
      )),
  );

  // An armhole has to start at the armpit, however far the chest reaches behind the arm.
  const excess = garment.sleeves ? 0 : Math.max(0, hung[0] - halfBetweenArmpits(body) - ease);
  levels.forEach((level, row) => (hung[row] -= excess * smoothstep(armpit + 0.3, armpit, level)));

  const { tuckedAt = Infinity } = underneath;
  return levels.map((level, row) => ({
    source: { y: left[row].y, centre: centres[row], halfWidth: widths[row] },
    level,
    halfWidth: lerp(
      hung[row],
      rowAt(body, level).halfWidth,
      tuckedAt < level + 0.1 ? 0.85 * smoothstep(tuckedAt - 0.1, tuckedAt + 0.04, level) : 0,
    ),
  }));
}
