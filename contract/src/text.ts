import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** In characters as people count them: a joined emoji is one. */
export const TEXT_LIMITS = {
  name: 50,
  caption: 500,
  comment: 500,
  message: 1000,
  careLabel: 1000,
} as const;

// The longest joined emoji takes 35 bytes. The cap stops one endless character from passing as short.
const MAX_BYTES_PER_CHARACTER = 40;

export const countCharacters = (text: string): number => countGraphemes(text);

export const fitsLimit = (text: string, limit: number): boolean =>
  new TextEncoder().encode(text).length <= limit * MAX_BYTES_PER_CHARACTER && countCharacters(text) <= limit;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** A member's text, trimmed. Add `.min(1)` where it is required. */
export const textSchema = (limit: number) =>
  z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored')
    .refine((text) => fitsLimit(text, limit), `At most ${limit} characters`);

/** The form in which text is searched and compared: no case, accents or extra spaces, and one letter i. */
export const foldText = (text: string): string =>
  text
    // Phones type a curly apostrophe, and some keyboards an accent in its place.
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
