import type { Category, Color, GarmentType, Pattern } from '../garments.ts';

export const OCCASIONS = ['casual', 'business', 'date_night', 'sporty', 'elegant', 'streetwear'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const STYLES = ['casual', 'business', 'elegant', 'sporty', 'streetwear'] as const;
export type Style = (typeof STYLES)[number];

type Tags = { type: GarmentType; color: Color; pattern: Pattern };

const LOUD_COLORS: Color[] = ['orange', 'yellow', 'multicolor'];
const EVENING_COLORS: Color[] = ['black', 'navy', 'burgundy', 'red', 'green', 'purple'];

/** The style that a piece's type, colour and pattern suggest. */
export function suggestStyle({ type, color, pattern }: Tags): Style {
  const isQuiet = pattern === 'plain' && !LOUD_COLORS.includes(color);
  switch (type) {
    case 'blazer':
    case 'smart_shoes':
      return 'business';
    case 'heels':
      return 'elegant';
    case 'joggers':
    case 'sneakers':
      return 'sporty';
    case 'hoodie':
      return 'streetwear';
    case 't_shirt':
    case 'long_sleeve':
    case 'jacket':
    case 'hat':
      return pattern === 'graphic' && color === 'black' ? 'streetwear' : 'casual';
    case 'shirt':
      return isQuiet || pattern === 'striped' ? 'business' : 'casual';
    case 'trousers':
    case 'coat':
      return isQuiet ? 'business' : 'casual';
    case 'blouse':
      return isQuiet ? 'elegant' : 'casual';
    case 'dress':
    case 'skirt':
      return isQuiet && EVENING_COLORS.includes(color) ? 'elegant' : 'casual';
    default:
      return 'casual';
  }
}

const TYPICAL_TYPES: Record<Category, [everyday: GarmentType, smart: GarmentType]> = {
  tops: ['t_shirt', 'shirt'],
  bottoms: ['jeans', 'trousers'],
  dresses: ['dress', 'dress'],
  shoes: ['sneakers', 'smart_shoes'],
  accessories: ['other_accessory', 'other_accessory'],
  outerwear: ['jacket', 'blazer'],
};

/** A piece's type, or the likeliest one for its category and style. */
export function assumedType(piece: {
  category: Category;
  type: GarmentType | null;
  style: string;
}): GarmentType {
  const isSmart = piece.style === 'business' || piece.style === 'elegant';
  return piece.type ?? TYPICAL_TYPES[piece.category][isSmart ? 1 : 0];
}
