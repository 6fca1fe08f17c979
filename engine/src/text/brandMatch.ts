import { distance } from 'fastest-levenshtein';
import { foldText } from '#contract';
import { DISTINCT_BRANDS, EVERYDAY_WORD_BRANDS } from './knownBrands.ts';
import type { ReadLine } from './ocr.ts';

type Reading = Pick<ReadLine, 'text' | 'confidence'>;

/** Weave and folds can read as any two letters, and now and then as three or four. */
const MIN_LETTERS = 3;
const MIN_LETTERS_IN_DOUBT = 5;
const SURE_CONFIDENCE = 75;
const LETTERS_PER_TYPO = 6;
const MAX_NAME_WORDS = 4;

const lettersOf = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}&]/gu, '');

const EVERYDAY_WORDS = new Set(EVERYDAY_WORD_BRANDS.map(lettersOf));

function phrasesOf(text: string): string[] {
  const words = text.split(/\s+/).map(lettersOf);
  return words.flatMap((_, start) =>
    Array.from({ length: MAX_NAME_WORDS }, (__, extra) => words.slice(start, start + extra + 1).join('')),
  );
}

/** How many letters of the name a line bears out; 0 when it does not show the name. */
function evidence(name: string, { text, confidence }: Reading, phrases: string[]): number {
  if (name.length < MIN_LETTERS) return 0;
  if (name.length < MIN_LETTERS_IN_DOUBT || EVERYDAY_WORDS.has(name)) {
    // "Guess who" and "Mind the gap" are slogans, so such a name must stand alone.
    return confidence >= SURE_CONFIDENCE && lettersOf(text) === name ? name.length : 0;
  }
  const typos = Math.min(...phrases.map((phrase) => distance(phrase, name)));
  return typos <= Math.floor(name.length / LETTERS_PER_TYPO) ? name.length - typos : 0;
}

/** The best-supported brand, in the member's own spelling where they have one. */
export function matchBrand(lines: Reading[], ownBrands: string[]): string | null {
  const readings = lines.map((line) => ({ line, phrases: phrasesOf(line.text) }));
  let best = { brand: null as string | null, support: 0 };
  for (const brand of [...ownBrands, ...DISTINCT_BRANDS, ...EVERYDAY_WORD_BRANDS]) {
    const name = lettersOf(brand);
    const support = Math.max(0, ...readings.map(({ line, phrases }) => evidence(name, line, phrases)));
    if (support > best.support) best = { brand, support };
  }
  return best.brand;
}
