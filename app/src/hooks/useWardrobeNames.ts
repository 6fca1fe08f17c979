import { useTranslation } from 'react-i18next';
import { isColor, isStyle, type OutfitPiece } from '#contract';

/** Our names in the member's language, and the member's own words as they are. */
export function useWardrobeNames() {
  const { t } = useTranslation('wardrobe');

  const colorName = (color: string) => (isColor(color) ? t(`color.${color}`) : color);
  const styleName = (style: string) => (isStyle(style) ? t(`style.${style}`) : style);
  const kindName = ({ category, type }: Pick<OutfitPiece, 'category' | 'type'>) =>
    type ? t(`type.${type}`) : t(`category.${category}`);
  // A list needs no agreement between noun and adjective, which most of our languages would ask for.
  const pieceName = (piece: Pick<OutfitPiece, 'category' | 'type' | 'color'> & { brand?: string | null }) =>
    [kindName(piece), colorName(piece.color), piece.brand].filter(Boolean).join(' · ');

  return { colorName, styleName, kindName, pieceName };
}
