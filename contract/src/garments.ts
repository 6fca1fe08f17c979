export const CATEGORIES = ['tops', 'bottoms', 'dresses', 'shoes', 'accessories', 'outerwear'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_OF_TYPE = {
  t_shirt: 'tops',
  tank_top: 'tops',
  long_sleeve: 'tops',
  shirt: 'tops',
  blouse: 'tops',
  polo: 'tops',
  sweater: 'tops',
  hoodie: 'tops',
  jeans: 'bottoms',
  trousers: 'bottoms',
  joggers: 'bottoms',
  shorts: 'bottoms',
  skirt: 'bottoms',
  dress: 'dresses',
  blazer: 'outerwear',
  jacket: 'outerwear',
  coat: 'outerwear',
  cardigan: 'outerwear',
  sneakers: 'shoes',
  smart_shoes: 'shoes',
  heels: 'shoes',
  boots: 'shoes',
  sandals: 'shoes',
  bag: 'accessories',
  hat: 'accessories',
  glasses: 'accessories',
  belt: 'accessories',
  other_accessory: 'accessories',
} as const satisfies Record<string, Category>;

export type GarmentType = keyof typeof CATEGORY_OF_TYPE;
export const GARMENT_TYPES = Object.keys(CATEGORY_OF_TYPE) as [GarmentType, ...GarmentType[]];

/** A typical sRGB value for each colour name, for swatches and for judging what goes together. */
export const COLOR_SWATCHES = {
  black: '#1c1c1e',
  grey: '#8e8e93',
  white: '#f7f7f5',
  beige: '#d9c7a7',
  brown: '#6f4a2f',
  red: '#c62828',
  burgundy: '#6d1a2d',
  pink: '#ef9ab8',
  orange: '#ef7d22',
  yellow: '#f2cf3a',
  green: '#2e8b57',
  olive: '#6b6b35',
  blue: '#3f76c0',
  navy: '#1f2a4d',
  purple: '#7a4ba0',
  multicolor: '#b98ab0',
} as const;

export type Color = keyof typeof COLOR_SWATCHES;
export const COLORS = Object.keys(COLOR_SWATCHES) as [Color, ...Color[]];

export const PATTERNS = ['plain', 'striped', 'checked', 'graphic', 'patterned'] as const;
export type Pattern = (typeof PATTERNS)[number];

/** What to take from a photo of a dressed person. */
export const TAKES = ['top', 'bottom', 'look'] as const;
export type Take = (typeof TAKES)[number];
