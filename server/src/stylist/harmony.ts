import { isColor, type Color, type Reason } from '#contract';
import type { Traits } from '../closet/wardrobe.ts';
import { cutsClash } from './suitability.ts';

/** `score` runs up to 1. There is no reason to give for a colour that we have no name for. */
export type Harmony = { score: number; reason?: Reason };

export const GOES_WELL = 0.6;

const NEUTRALS: Color[] = ['black', 'grey', 'white', 'beige', 'brown', 'navy'];
/** Dark neutrals that look like a failed match beside one another. */
const MUDDY = ['black navy', 'black brown'];

/** Pairs of colours, in alphabetical order, that lie near each other on the colour wheel or across it. */
const RELATED = ['burgundy pink', 'blue green', 'blue purple', 'green olive', 'olive yellow', 'pink purple'];
const CONTRASTING = [
  'blue burgundy',
  'blue orange',
  'blue pink',
  'blue red',
  'blue yellow',
  'burgundy olive',
  'green pink',
  'olive orange',
  'olive pink',
];

const SCORES = {
  neutrals: 0.9,
  accent: 0.95,
  print: 0.85,
  tonal: 0.7,
  related: 0.7,
  contrast: 0.65,
  bold: 0.15,
};
const UNKNOWN_COLOR_SCORE = 0.65;
const MUDDY_SCORE = 0.55;

const isBusy = ({ pattern, color }: Traits): boolean => pattern !== 'plain' || color === 'multicolor';
// Blue denim is worn with everything.
const isNeutral = ({ type }: Traits, color: Color): boolean =>
  NEUTRALS.includes(color) || (type === 'jeans' && color === 'blue');

const because = (code: keyof typeof SCORES, color?: Color, otherColor?: Color): Harmony => ({
  score: SCORES[code],
  reason: { code, params: { color, otherColor } },
});

function colorHarmony(first: Traits, second: Traits): Harmony {
  const [one, other] = [first.color, second.color];
  if (isBusy(first) && isBusy(second)) return because('bold');
  if (!isColor(one) || !isColor(other)) return { score: UNKNOWN_COLOR_SCORE };

  const [firstNeutral, secondNeutral] = [isNeutral(first, one), isNeutral(second, other)];
  if (isBusy(first) && secondNeutral) return because('print', other);
  if (isBusy(second) && firstNeutral) return because('print', one);
  if (one === other) return because('tonal', one);

  const pair = one < other ? `${one} ${other}` : `${other} ${one}`;
  if (firstNeutral && secondNeutral) {
    const neutrals = because('neutrals', one, other);
    return MUDDY.includes(pair) ? { ...neutrals, score: MUDDY_SCORE } : neutrals;
  }
  if (firstNeutral) return because('accent', other, one);
  if (secondNeutral) return because('accent', one, other);
  if (RELATED.includes(pair)) return because('related', one, other);
  return CONTRASTING.includes(pair) ? because('contrast', one, other) : because('bold');
}

/** How well two pieces go together in colour, pattern and cut. */
export function harmony(first: Traits, second: Traits): Harmony {
  const colors = colorHarmony(first, second);
  return cutsClash(first, second) ? { ...colors, score: 0 } : colors;
}
