import type { Language } from '../languages.ts';

/** Three decimals hold every currency's smallest unit, and twelve digits survive as a JSON number. */
export const PRICE_DIGITS = { whole: 9, decimals: 3 } as const;

export const CURRENCY_CODE = /^[A-Z]{3}$/i;

export type Price = { amount: number; currency: string | null };

const CURRENCY_OF_SIGN: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  $: 'USD',
  US$: 'USD',
  R$: 'BRL',
  '£': 'GBP',
  '₺': 'TRY',
  TL: 'TRY',
  '¥': 'JPY',
  '₹': 'INR',
};

const OTHER_CURRENCIES_OF_SIGN: Record<string, string[] | undefined> = {
  $: ['ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD', 'UYU'],
  '¥': ['CNY'],
};

const WRITTEN_PRICE = /^([\p{L}\p{Sc}]*) ?([\d.,' ]*\d)(?:[.,][-–]?)? ?([\p{L}\p{Sc}]*)$/u;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const STORABLE = new RegExp(`^\\d{1,${PRICE_DIGITS.whole}}(\\.\\d{1,${PRICE_DIGITS.decimals}})?$`);

export const isStorablePrice = (amount: number): boolean => STORABLE.test(String(amount));

const decimalMark = (language: Language): string => (language === 'en' ? '.' : ',');

/**
 * Reads a price as people type it; null when it is none. The language only decides cases like `1.299`.
 * A typed sign, as in `€ 20`, overrules the `chosen` currency unless that is written with the same sign.
 */
export function parsePrice(text: string, language: Language, chosen: string | null = null): Price | null {
  const tidy = text.normalize('NFKC').replace(/’/g, "'").replace(/\s+/g, ' ').trim().toUpperCase();
  const [, before = '', digits = '', after = ''] = WRITTEN_PRICE.exec(tidy) ?? [];
  if (!digits || (before && after)) return null;

  const sign = before || after;
  const keepsChosen = !sign || OTHER_CURRENCIES_OF_SIGN[sign]?.includes(chosen ?? '');
  const currency = keepsChosen
    ? chosen
    : (CURRENCY_OF_SIGN[sign] ?? (CURRENCY_CODE.test(sign) ? sign : null));
  if (sign && !currency) return null;

  const amount = parseAmount(digits, language);
  return isStorablePrice(amount) ? { amount, currency } : null;
}

function parseAmount(digits: string, language: Language): number {
  const [, whole = digits, mark, decimals = '0'] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
  const repeatsMark = mark !== undefined && whole.includes(mark);
  if (GROUPED.test(digits) && (repeatsMark || mark !== decimalMark(language))) return withoutMarks(digits);
  if (repeatsMark || !(/^\d*$/.test(whole) || GROUPED.test(whole))) return NaN;
  return Number(`${withoutMarks(whole)}.${decimals}`);
}

const withoutMarks = (digits: string): number => Number(digits.replace(/\D/g, ''));

/** An amount as it goes into a text field, such that `parsePrice` reads it back unchanged. */
export const priceAsTyped = (amount: number, language: Language): string =>
  String(amount).replace(/\.\d$/, '$&0').replace('.', decimalMark(language));
