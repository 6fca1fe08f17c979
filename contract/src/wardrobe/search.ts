import { COLORS, GARMENT_TYPES, type Color, type GarmentType } from '../garments.ts';
import { LANGUAGES, type Language } from '../languages.ts';
import { foldText } from '../text.ts';
import type { Item } from './items.ts';
import { COLOR_NAMES, STYLE_NAMES, TYPE_NAMES, type Names } from './names.ts';
import { STYLES, type Style } from './styles.ts';

/** One word of a search, folded, with the colours, styles and types whose names contain it. */
export type SearchTerm = { word: string; colors: Color[]; styles: Style[]; types: GarmentType[] };

export function searchTerms(query: string, language: Language): SearchTerm[] {
  const named = <Code extends string>(codes: readonly Code[], names: Names<Code>, word: string) =>
    codes.filter((code) => foldText(names[code][language]).includes(word));

  return foldText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => ({
      word,
      colors: named(COLORS, COLOR_NAMES, word),
      styles: named(STYLES, STYLE_NAMES, word),
      types: named(GARMENT_TYPES, TYPE_NAMES, word),
    }));
}

export const isColor = (word: string): word is Color => Object.hasOwn(COLOR_NAMES, word);
export const isStyle = (word: string): word is Style => Object.hasOwn(STYLE_NAMES, word);

/** The words of an item that read the same in every language, folded. */
export const ownWords = ({ brand, color, style }: Pick<Item, 'brand' | 'color' | 'style'>): string =>
  foldText([brand ?? '', isColor(color) ? '' : color, isStyle(style) ? '' : style].join(' '));

export const matchesSearch = (item: Item, terms: SearchTerm[]): boolean =>
  terms.every(
    ({ word, colors, styles, types }) =>
      colors.some((color) => color === item.color) ||
      styles.some((style) => style === item.style) ||
      types.some((type) => type === item.type) ||
      ownWords(item).includes(word),
  );

function codesByName<Code extends string>(codes: readonly Code[], names: Names<Code>): [string, Code][] {
  return codes.flatMap((code) =>
    [code, ...LANGUAGES.map((language) => names[code][language])].map((name): [string, Code] => [
      foldText(name),
      code,
    ]),
  );
}

const COLOR_OF_NAME = new Map([...codesByName(COLORS, COLOR_NAMES), ['gray', 'grey'], ['navy blue', 'navy']]);
const STYLE_OF_NAME = new Map(codesByName(STYLES, STYLE_NAMES));

/** `Schwarz` and ` BLACK ` become `black`; a word that is not ours stays as it is. */
export const canonicalColor = (word: string): string => COLOR_OF_NAME.get(foldText(word)) ?? word;
export const canonicalStyle = (word: string): string => STYLE_OF_NAME.get(foldText(word)) ?? word;
