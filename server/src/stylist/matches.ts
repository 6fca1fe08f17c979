import { CATEGORIES, OCCASIONS, type Category, type Reason } from '#contract';
import type { Traits, WardrobePiece } from '../closet/wardrobe.ts';
import { GOES_WELL, harmony } from './harmony.ts';
import { SUITS, suitability } from './suitability.ts';

const MATCHES_PER_CATEGORY = 4;

const REPLACED_BY_DRESS: Category[] = ['tops', 'bottoms'];

const areWornTogether = (one: Category, other: Category): boolean =>
  one !== other &&
  !(one === 'dresses' && REPLACED_BY_DRESS.includes(other)) &&
  !(other === 'dresses' && REPLACED_BY_DRESS.includes(one));

export type PieceMatch = { piece: WardrobePiece; reasons: Reason[]; score: number };

function match(wanted: Traits, piece: WardrobePiece): PieceMatch | undefined {
  const { score, reason } = harmony(wanted, piece);
  if (score < GOES_WELL) return undefined;

  const shared = OCCASIONS.map((occasion) =>
    Math.min(suitability(wanted, occasion), suitability(piece, occasion)),
  );
  const closest = Math.max(...shared);
  if (closest < SUITS) return undefined;

  const bothSuit: Reason = { code: 'both_suit', params: { occasion: OCCASIONS[shared.indexOf(closest)] } };
  return { piece, reasons: reason ? [reason, bothSuit] : [bothSuit], score: score + closest };
}

/** The best few pieces of each category that could be worn with `wanted`, for an occasion that both suit. */
export const findMatches = (wanted: Traits, wardrobe: WardrobePiece[]): PieceMatch[] =>
  CATEGORIES.filter((category) => areWornTogether(wanted.category, category)).flatMap((category) =>
    wardrobe
      .filter((piece) => piece.category === category)
      .flatMap((piece) => match(wanted, piece) ?? [])
      .sort((a, b) => b.score - a.score)
      .slice(0, MATCHES_PER_CATEGORY),
  );
