import { useTranslation } from 'react-i18next';

const MINUTES_IN_HOUR = 60;
const MINUTES_IN_DAY = 24 * MINUTES_IN_HOUR;
const MINUTES_IN_WEEK = 7 * MINUTES_IN_DAY;

/** How long ago something was, in a word or two. Hermes has no `Intl.RelativeTimeFormat`. */
export function useAge(time: string): string {
  const { t, i18n } = useTranslation('setCard');
  const then = new Date(time);
  const now = new Date();
  const minutes = Math.floor((now.getTime() - then.getTime()) / 60_000);

  if (minutes < 1) return t('age.now');
  if (minutes < MINUTES_IN_HOUR) return t('age.minutes', { amount: minutes });
  if (minutes < MINUTES_IN_DAY) return t('age.hours', { amount: Math.floor(minutes / MINUTES_IN_HOUR) });
  if (minutes < MINUTES_IN_WEEK) return t('age.days', { amount: Math.floor(minutes / MINUTES_IN_DAY) });
  const year = then.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return then.toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', year });
}
