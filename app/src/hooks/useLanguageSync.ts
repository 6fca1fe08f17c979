import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../contexts/ConnectionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useMe, useUpdateMe } from './useMe';

/** A language chosen on this device goes to the account. A device with no choice takes the account's. */
export function useLanguageSync() {
  const me = useMe();
  const { mutate } = useUpdateMe({ inlineError: true });
  const { language, isChosen, setLanguage } = useLanguage();
  const isOnline = useIsOnline();

  const sync = useEffectEvent(() => {
    if (me.language === language) return;
    if (!isChosen) setLanguage(me.language);
    else if (isOnline) mutate({ language });
  });
  useEffect(() => sync(), [language, isOnline]);
}
