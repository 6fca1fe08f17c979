import { useTranslation } from 'react-i18next';
import { countCharacters } from '#contract';

const WARN_FROM_SHARE = 0.9;

/** A field's `hint` as the limit nears, and its `error` past it. Nothing typed or pasted is ever cut off. */
export function useTextRoom(text: string, limit: number): { hint?: string; error?: string } {
  const { t } = useTranslation('setCard');
  const length = countCharacters(text.trim());
  if (length > limit) return { error: t('text.over', { count: length - limit }) };
  return length >= limit * WARN_FROM_SHARE ? { hint: t('text.left', { count: limit - length }) } : {};
}
