import * as yup from 'yup';
import {
  CATEGORIES,
  CURRENCY_CODE,
  PRICE_DIGITS,
  fitsLimit,
  GARMENT_TYPES,
  parsePrice,
  PATTERNS,
  priceAsTyped,
  TEXT_LIMITS,
  type Item,
  type Language,
} from '#contract';
import { codeText } from '../services/errors';
import { i18n } from '../services/i18n';

const limitedText = (limit: number) =>
  yup
    .string()
    .defined()
    .test(
      'length',
      () => i18n.t('form.tooLong', { ns: 'closet', limit }),
      (text) => fitsLimit(text.trim(), limit),
    );

export const itemFormSchema = (language: Language) =>
  yup.object({
    imageUrl: yup.string().required(),
    category: yup.string().oneOf(CATEGORIES).required(),
    type: yup.string().oneOf(GARMENT_TYPES).nullable().defined(),
    color: yup.string().required(),
    pattern: yup.string().oneOf(PATTERNS).required(),
    style: yup.string().required(),
    brand: limitedText(TEXT_LIMITS.name),
    price: yup
      .string()
      .trim()
      .defined()
      .test(
        'price',
        () => codeText('invalid_price'),
        (text) => text === '' || parsePrice(text, language) !== null,
      ),
    currency: yup
      .string()
      .trim()
      .defined()
      .matches(CURRENCY_CODE, {
        excludeEmptyString: true,
        message: () => i18n.t('form.invalidCurrency', { ns: 'closet' }),
      }),
    size: limitedText(TEXT_LIMITS.name),
    careLabel: limitedText(TEXT_LIMITS.careLabel),
  });

export type ItemFormValues = yup.InferType<ReturnType<typeof itemFormSchema>>;

/** A saved item, or what is known of a new one. */
export type ItemDraft = Pick<
  Item,
  'imageUrl' | 'originalUrl' | 'category' | 'type' | 'color' | 'pattern' | 'style'
> &
  Partial<Item>;

export const toFormValues = (draft: ItemDraft, language: Language): ItemFormValues => ({
  imageUrl: draft.imageUrl,
  category: draft.category,
  type: draft.type,
  color: draft.color,
  pattern: draft.pattern,
  style: draft.style,
  brand: draft.brand ?? '',
  price: typeof draft.price === 'number' ? priceAsTyped(draft.price, language) : '',
  currency: draft.currency ?? '',
  size: draft.size ?? '',
  careLabel: draft.careLabel ?? '',
});

type TypedPrice = Pick<ItemFormValues, 'price' | 'currency'>;

function readPrice(typed: TypedPrice, language: Language): Pick<Item, 'price' | 'currency'> {
  const code = typed.currency.trim().toUpperCase();
  const price = parsePrice(typed.price, language, CURRENCY_CODE.test(code) ? code : null);
  return { price: price?.amount ?? null, currency: price?.currency ?? null };
}

export const toItemFields = (values: ItemFormValues, language: Language) => ({
  ...values,
  ...readPrice(values, language),
});
export type ItemFields = ReturnType<typeof toItemFields>;

/** The price as it will be saved, in the way the member's language writes it. */
export function understoodPrice(typed: TypedPrice, language: Language): string | undefined {
  const { price, currency } = readPrice(typed, language);
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: PRICE_DIGITS.decimals };
  return price?.toLocaleString(language, currency ? { ...digits, style: 'currency', currency } : digits);
}
