import { foldText, LANGUAGES, type Language } from '#contract';

/** How the usual words of a care label begin, without accents. Stems that two languages share are left out. */
const STEMS: Record<Language, string> = {
  en: 'cotton wash bleach iron tumble clean made wool silk cold',
  de: 'baumwoll wasch wasche bugel bleichen trockn nicht reinig wolle seide farben hergestellt',
  es: 'algodon lej planch secadora hecho limpi colores agua blanqueador',
  fr: 'coton laver lavage repass seche javel fabrique laine soie pas nettoy',
  it: 'cotone lavare lavaggio stirare candeggi asciug prodotto seta non',
  nl: 'katoen wassen strijk bleken droger niet gemaakt zijde stomen',
  pt: 'algodao nao passar alvej feito engomar lixivia',
  tr: 'pamuk yika utu agartici kurut kuru yapma uretil camasir makine',
};

function languageOf(line: string): Language | undefined {
  const words = foldText(line).split(/\P{L}+/u);
  const hits = LANGUAGES.map(
    (language) =>
      STEMS[language].split(' ').filter((stem) => words.some((word) => word.startsWith(stem))).length,
  );
  const most = Math.max(...hits);
  const likeliest = LANGUAGES.filter((_, index) => hits[index] === most);
  return most > 0 && likeliest.length === 1 ? likeliest[0] : undefined;
}

/** Each line's language. A line with no telling word goes on in the language before it. */
export function languagesOf(lines: string[], fallback: Language): Language[] {
  const told = lines.map(languageOf);
  let current = told.find(Boolean) ?? fallback;
  return told.map((language) => (current = language ?? current));
}
