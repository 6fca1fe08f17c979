import { useTranslation } from 'react-i18next';
import type { Reason } from '#contract';
import { i18n } from '../services/i18n';

// Names are capitalised for lists. Inside a sentence, texts ask for `{{name, lowercase}}`.
i18n.services.formatter?.add('lowercase', (name: string, language) => name.toLocaleLowerCase(language));

/** Puts the stylist's reasons into sentences. */
export function useReasonText() {
  const { t } = useTranslation(['closet', 'wardrobe']);

  const sentence = ({ code, params: { color, otherColor, type, occasion } }: Reason) =>
    t(`reasons.${code}`, {
      color: color && t(`wardrobe:color.${color}`),
      otherColor: otherColor && t(`wardrobe:color.${otherColor}`),
      type: type && t(`wardrobe:type.${type}`),
      occasion: occasion && t(`wardrobe:occasion.${occasion}`),
    });

  return (reasons: Reason[]) => reasons.map(sentence).join(' ');
}
