import type { Fit } from '#contract';
import type { Figure, Limb } from '../../body/types.ts';
import { CROTCH_ROW, type Trousers } from '../../garment/types.ts';
import { bothSides, clamp, distance, lerp, lineLength, mean } from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { LEVEL, downLeg, jointDistance, limbLength, rowAt } from './anatomy.ts';
import { easeFor } from './size.ts';
import { fitLeg, flatHalfWidths, type Cut } from './trouserLeg.ts';

export type FittedLower = {
  parts: Part[];
  waistLevel: number;
  /** For trousers, the distance down each leg that they cover. */
  reach?: number[];
  halfWidthAt(level: number): number;
};

/** In body units. */
const EASE = 0.012;
const AVERAGE_HALF_HIPS = 0.33;
/** A long hem ends this far above the toes, as far as its range below the ankle allows. */
const LONG_HEM = { aboveToes: 0.12, pastAnkle: [0.055, 0.105], longest: 0.135 } as const;
const LENGTH_PER_STEP = 0.09;
/** How much wider than the wearer's hips the garment's hips appear in each kind of photo. */
export const HIP_SPREAD = { flat: 1.3, filled: 1.08 };
/** A leg opens into a circle and the seat into an oval, so the leg loses more of its flat width. */
const LEG_ROUNDING = 0.85;
const WIDTH_PER_STEP = 0.07;
const WAIST_LEVELS = [0.7, 0.82] as const;
const SIDE_SEAM_TRUST = 0.6;

function reachOf(body: Figure, limb: Limb, garment: Trousers, zoom: number, fit: Fit): number {
  const crotch = downLeg(body, LEVEL.crotch);
  const byInseam = crotch + mean(garment.legs.map(({ inner }) => lineLength(inner.slice(CROTCH_ROW)))) * zoom;
  // Legs that touch in the garment's photo hide how high its crotch is.
  const bySide =
    downLeg(body, WAIST_LEVELS[1]) + mean(garment.legs.map(({ outer }) => lineLength(outer))) * zoom;
  const own = Math.max(byInseam, lerp(byInseam, bySide, SIDE_SEAM_TRUST));
  const [knee, ankle] = [jointDistance(limb), limbLength(limb)];
  const foot = body.feet[limb.side];
  const pastAnkle = clamp(
    (foot.toe.y - foot.ankle.y) / body.unit - LONG_HEM.aboveToes,
    ...LONG_HEM.pastAnkle,
  );
  const natural = {
    thigh: clamp(own, crotch + 0.12 * body.unit, knee),
    calf: clamp(own, knee, 0.9 * ankle),
    ankle: ankle + pastAnkle * body.unit,
  }[garment.reach];
  const wanted = natural + fit.length * LENGTH_PER_STEP * body.unit;
  return clamp(wanted, crotch + 0.07 * body.unit, ankle + LONG_HEM.longest * body.unit);
}

/** `highestNeeded` is the level that the waistband has to reach, to meet what is worn above it. */
export function fitTrousers(
  body: Figure,
  garment: Trousers,
  fit: Fit,
  highestNeeded: number,
  lighting: Lighting,
): FittedLower {
  const [left, right] = garment.legs;
  const flatHips = distance(left.outer[CROTCH_ROW - 2], right.outer[CROTCH_ROW - 2]) / 2;
  const hips = rowAt(body, LEVEL.hips).halfWidth;
  const zoom = (lerp(AVERAGE_HALF_HIPS * body.unit, hips, 0.3) * HIP_SPREAD[garment.shown]) / flatHips;
  const rise = lineLength(left.outer.slice(0, CROTCH_ROW + 1)) * zoom;
  const natural = clamp(LEVEL.crotch - rise / body.torsoLength, ...WAIST_LEVELS);
  const ease = easeFor(body, fit, EASE);
  const widthScale = ((hips + ease) / flatHips) * (LEG_ROUNDING + WIDTH_PER_STEP * fit.ease);
  const cut: Cut = {
    ease,
    waistLevel: Math.max(Math.min(natural, highestNeeded), LEVEL.waist - 0.05),
    radii: flatHalfWidths(garment.legs).map((width) => width * widthScale),
  };
  const reach = body.legs.map((limb) => reachOf(body, limb, garment, zoom, fit));
  return {
    parts: bothSides((side) => fitLeg(body, body.legs[side], garment.legs[side], reach[side], cut, lighting)),
    waistLevel: cut.waistLevel,
    reach,
    halfWidthAt: (level) => (level < cut.waistLevel ? 0 : rowAt(body, level).halfWidth + ease),
  };
}
