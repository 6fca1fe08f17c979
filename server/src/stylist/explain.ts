import type { Occasion, Reason } from '#contract';
import type { Look } from './compose.ts';
import { harmony } from './harmony.ts';
import { SUITS, suitability } from './suitability.ts';

const BASE_CATEGORIES = ['tops', 'bottoms', 'dresses'];

function occasionReason(look: Look, occasion: Occasion): Reason {
  const base = look.filter(({ category }) => BASE_CATEGORIES.includes(category));
  if (base.some((piece) => suitability(piece, occasion) < SUITS))
    return { code: 'closest', params: { occasion } };

  const [{ type }] = look
    .filter(({ category }) => category !== 'accessories')
    .sort((a, b) => suitability(b, occasion) - suitability(a, occasion));
  return type ? { code: 'key_piece', params: { type, occasion } } : { code: 'suits', params: { occasion } };
}

/** Why the outfit is right for the occasion, and why its first two pieces go together. */
export function explainLook(look: Look, occasion: Occasion): Reason[] {
  const colors = look.length > 1 ? harmony(look[0], look[1]).reason : undefined;
  return [occasionReason(look, occasion), ...(colors ? [colors] : [])];
}
