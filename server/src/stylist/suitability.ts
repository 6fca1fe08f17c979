import { assumedType, OCCASIONS, type GarmentType, type Occasion } from '#contract';
import type { Traits } from '../closet/wardrobe.ts';

type Grade = 0 | 1 | 2 | 3;
type Grades = [
  casual: Grade,
  business: Grade,
  dateNight: Grade,
  sporty: Grade,
  elegant: Grade,
  streetwear: Grade,
];

/** 0 is out of place, 1 will do, 2 suits, 3 is made for it. */
const GRADES: Record<GarmentType, Grades> = {
  t_shirt: [3, 1, 1, 3, 0, 3],
  tank_top: [2, 0, 2, 3, 1, 2],
  long_sleeve: [3, 1, 2, 2, 1, 2],
  shirt: [2, 3, 3, 0, 3, 1],
  blouse: [2, 3, 3, 0, 3, 0],
  polo: [3, 2, 2, 2, 1, 1],
  sweater: [3, 2, 2, 1, 2, 2],
  hoodie: [2, 0, 0, 3, 0, 3],
  jeans: [3, 1, 2, 0, 0, 3],
  trousers: [2, 3, 3, 1, 3, 2],
  joggers: [1, 0, 0, 3, 0, 3],
  shorts: [2, 0, 1, 3, 0, 2],
  skirt: [2, 2, 3, 0, 3, 1],
  dress: [2, 2, 3, 0, 3, 1],
  blazer: [1, 3, 2, 0, 3, 0],
  jacket: [2, 1, 2, 1, 0, 3],
  coat: [1, 2, 2, 0, 2, 1],
  cardigan: [2, 2, 1, 0, 1, 1],
  sneakers: [3, 1, 1, 3, 0, 3],
  smart_shoes: [1, 3, 3, 0, 3, 0],
  heels: [1, 2, 3, 0, 3, 0],
  boots: [2, 2, 2, 0, 1, 2],
  sandals: [2, 0, 2, 0, 1, 1],
  bag: [2, 3, 3, 0, 3, 2],
  hat: [1, 0, 0, 2, 0, 3],
  glasses: [2, 1, 1, 2, 1, 2],
  belt: [1, 3, 2, 0, 2, 1],
  other_accessory: [1, 1, 2, 0, 2, 1],
};
const TOP_GRADE = 3;

/** Suitability from which a piece suits an occasion, and from which it merely will do. */
export const SUITS = 0.6;
export const WILL_DO = 0.2;

const OWN_STYLE_BONUS = 0.2;
const TOO_LOUD_PENALTY = 0.2;
const TOO_RELAXED_PENALTY = 0.25;

const DRESSY: Occasion[] = ['business', 'elegant', 'date_night'];

/** About 0 for a piece that is out of place, and 1 or more for one that is made for the occasion. */
export function suitability(piece: Traits, occasion: Occasion): number {
  const { style, pattern, color } = piece;
  let score = GRADES[assumedType(piece)][OCCASIONS.indexOf(occasion)] / TOP_GRADE;
  if (style === occasion || (style === 'elegant' && occasion === 'date_night')) score += OWN_STYLE_BONUS;
  if (DRESSY.includes(occasion)) {
    if (pattern === 'graphic' || color === 'multicolor') score -= TOO_LOUD_PENALTY;
    if ((style === 'sporty' || style === 'streetwear') && piece.category !== 'shoes')
      score -= TOO_RELAXED_PENALTY;
  }
  return score;
}

const CLASHES: Partial<Record<GarmentType, GarmentType[]>> = {
  joggers: ['shirt', 'blouse', 'blazer', 'smart_shoes', 'heels', 'belt'],
  shorts: ['coat', 'smart_shoes'],
  hoodie: ['blazer', 'cardigan', 'smart_shoes', 'heels'],
  sweater: ['cardigan'],
  sandals: ['coat'],
};

/** Cuts that are not worn together, whatever their colours. */
export function cutsClash(first: Traits, second: Traits): boolean {
  const [one, other] = [assumedType(first), assumedType(second)];
  return Boolean(CLASHES[one]?.includes(other) || CLASHES[other]?.includes(one));
}
