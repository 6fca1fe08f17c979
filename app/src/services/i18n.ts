import './pluralRules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { LANGUAGES, type Language } from '#contract';
import { resourcesFor } from '../locales';

const STORAGE_KEY = 'language';

const asLanguage = (code: string | null) => LANGUAGES.find((language) => language === code);

export const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => asLanguage(locale.languageCode))
    .find(Boolean) ?? 'en';

export const readChosenLanguage = async () => asLanguage(await AsyncStorage.getItem(STORAGE_KEY));

export const storeChosenLanguage = (language: Language) => AsyncStorage.setItem(STORAGE_KEY, language);

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, resourcesFor(language)])),
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
