import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '#contract';

/** Looks up texts with `{{name}}` parameters. The result is plain text: pages escape it themselves. */
export function createTranslator<Key extends string>(textsOf: (language: Language) => Record<Key, string>) {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: textsOf(language) }]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (language: Language, key: Key, params?: Record<string, string | number>): string =>
    i18n.t(key as string, { lng: language, replace: params });
}
