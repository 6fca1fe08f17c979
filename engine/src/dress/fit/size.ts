import type { Fit, GarmentType } from '#contract';
import type { Figure } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import { clamp, distance, lerp, midpoint } from '../../geometry/index.ts';
import { LEVEL, levelAtHeight, levelNearShoulders, limbLength, rowAt } from './anatomy.ts';

/*
 * A photo does not tell a garment's size, so it is taken to be the wearer's size. Its length is a compromise
 * between what its kind usually measures and what its own proportions say. Lengths are in body units.
 */

const USUAL_TOP_LENGTH = 1.11;
const USUAL_LENGTH: Partial<Record<GarmentType, number>> = {
  tank_top: 1.1,
  blouse: 1.1,
  shirt: 1.2,
  sweater: 1.07,
  hoodie: 1.11,
  jacket: 1.18,
  cardigan: 1.22,
  blazer: 1.3,
  coat: 1.65,
  dress: 1.9,
};
/** Half the chest of an average garment, as it appears in each kind of photo. */
const HALF_CHEST = { flat: 0.42, filled: 0.37 };
const SHOULDER_WIDTH = 0.72;
const AVERAGE_BODY_HALF_CHEST = 0.3;
/** From the shoulder's tip over the top of the arm, which the arm's own length leaves out. */
export const SLEEVE_CAP = 0.08;
/** Sleeveless garments are cut closer, and their armholes are narrower than the chest. */
const SLEEVELESS_CHEST = 0.93;
/** Dresses come in every length, so their own proportions count for most. */
const DRESS_TRUST = 0.8;
const LENGTH_PER_STEP = { top: 0.08, outer: 0.08, dress: 0.17 };
const EASE_PER_STEP = 0.014;
/** In levels. A length is only a guess, so a hem drops this far if that hides made-up cloth; a cropped one stays. */
const LENGTH_LEEWAY = 0.24;
const LOWEST_DROP = 1.08;
const CROPPED = 0.72;
const SHORTEST = { top: 0.62, outer: 0.62, dress: 1.42 };

/** The gap between body and cloth, in pixels. */
export const easeFor = (body: Figure, fit: Fit, usual: number): number =>
  body.unit * Math.max(0.003, usual + EASE_PER_STEP * fit.ease);

export type UpperSize = {
  /** Photo pixels for each garment pixel. */
  zoom: number;
  neckLevel: number;
  hemLevel: number;
  /** Where the hem would be if the garment kept its proportions. */
  naturalHem: number;
};

function ownLength(body: Figure, garment: UpperGarment, height: number): number {
  const build = lerp(1, rowAt(body, LEVEL.chest).halfWidth / body.unit / AVERAGE_BODY_HALF_CHEST, 0.25);
  const halfChest = HALF_CHEST[garment.shown] * build * (garment.sleeves ? 1 : SLEEVELESS_CHEST);
  const byChest = (height / garment.halfChest) * halfChest;
  const sleeve = garment.sleeves?.[0];
  if (!sleeve) return byChest;
  // A chest that stretches, or hangs limp, makes a garment seem longer than its shoulders do.
  const byShoulders = (height / distance(...garment.shoulders)) * SHOULDER_WIDTH * build;
  const byWidth = Math.min(byChest, Math.sqrt(byChest * byShoulders));
  if (sleeve.reach !== 'wrist') return byWidth;
  // A long sleeve is a ruler that, unlike the chest, does not depend on how baggy the cut is.
  const arm = Math.max(...body.arms.map(limbLength)) / body.unit + SLEEVE_CAP;
  return Math.sqrt(byWidth * (height / sleeve.length) * Math.max(arm, 1.05));
}

export function sizeUpper(body: Figure, garment: UpperGarment, fit: Fit, seenFrom = 0): UpperSize {
  const [side] = garment.sides;
  const height = side[side.length - 1].y - midpoint(...garment.neck.sides).y;
  const own = ownLength(body, garment, height);
  const usual = USUAL_LENGTH[garment.type] ?? USUAL_TOP_LENGTH;
  // The further from usual a garment is, the surer it is that it was cut so: a crop top, a long coat.
  const trust =
    garment.layer === 'dress' ? DRESS_TRUST : clamp(0.3 + Math.abs(Math.log(own / usual)), 0, 0.8);
  const length = body.unit * usual * (own / usual) ** trust;

  const neckLevel = levelNearShoulders(body, midpoint(body.shoulders[0].neck, body.shoulders[1].neck));
  const ankleLevel = levelAtHeight(body, Math.min(...body.feet.map(({ ankle }) => ankle.y)));
  const guessed = clamp(neckLevel + length / body.torsoLength, SHORTEST[garment.layer], ankleLevel);
  const drop =
    guessed > CROPPED ? clamp(Math.min(seenFrom + 0.04, LOWEST_DROP) - guessed, 0, LENGTH_LEEWAY) : 0;
  const natural = guessed + drop / 3;
  const wanted = guessed + drop + fit.length * LENGTH_PER_STEP[garment.layer];
  return {
    zoom: ((natural - neckLevel) * body.torsoLength) / height,
    neckLevel,
    naturalHem: natural,
    hemLevel: clamp(wanted, SHORTEST[garment.layer] - 0.1, ankleLevel + 0.05),
  };
}
