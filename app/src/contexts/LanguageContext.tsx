import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { Language } from '#contract';
import { deviceLanguage, i18n, readChosenLanguage, storeChosenLanguage } from '../services/i18n';

type Choice = { language: Language; /** False while the language is only the device's. */ isChosen: boolean };

const LanguageContext = createContext<(Choice & { setLanguage: (language: Language) => void }) | null>(null);

export function LanguageProvider({ children }: PropsWithChildren) {
  const [choice, setChoice] = useState<Choice>();

  useEffect(() => {
    void readChosenLanguage().then((chosen) => {
      const language = chosen ?? deviceLanguage();
      void i18n.changeLanguage(language);
      setChoice({ language, isChosen: chosen !== undefined });
    });
  }, []);

  const value = useMemo(() => {
    const setLanguage = (language: Language) => {
      void i18n.changeLanguage(language);
      void storeChosenLanguage(language);
      setChoice({ language, isChosen: true });
    };
    return choice && { ...choice, setLanguage };
  }, [choice]);

  return value && <LanguageContext value={value}>{children}</LanguageContext>;
}

export function useLanguage() {
  const value = use(LanguageContext);
  if (!value) throw new Error('useLanguage needs a LanguageProvider');
  return value;
}
