import { useTranslation } from 'react-i18next';
import { isColor } from '#contract';
import type { ShownPiece } from '../types/tryOn';

/** Kind and colour stay apart, since a colour's ending would have to agree with the noun in most languages. */
export function usePieceName() {
  const { t } = useTranslation('wardrobe');
  return ({ type, category, color }: ShownPiece) =>
    `${type ? t(`type.${type}`) : t(`category.${category}`)} · ${isColor(color) ? t(`color.${color}`) : color}`;
}
