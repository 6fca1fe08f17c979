import type { z } from 'zod';
import {
  canonicalColor,
  canonicalStyle,
  CATEGORY_OF_TYPE,
  foldText,
  isStorablePrice,
  ownWords,
  parsePrice,
  type itemPatchSchema,
  type Language,
  type Price,
} from '#contract';
import { AppError } from '../platform/errors.ts';

export type ItemChanges = z.output<typeof itemPatchSchema>;
type ItemFields = ItemChanges &
  Required<Pick<ItemChanges, 'imageUrl' | 'category' | 'color' | 'pattern' | 'style'>>;

function readPrice({ price, currency }: ItemChanges, language: Language): Price | null {
  if (price === undefined || price === null || price === '') return null;
  const read =
    typeof price === 'string'
      ? parsePrice(price, language, currency || null)
      : { amount: price, currency: null };
  if (!read || !isStorablePrice(read.amount)) throw new AppError('invalid_price');
  return read;
}

/** An item's columns from what the member sent, with blanks as null and our names as their codes. */
export function itemColumns(fields: ItemFields, language: Language) {
  const { imageUrl, category, type, pattern } = fields;
  const described = {
    color: canonicalColor(fields.color),
    style: canonicalStyle(fields.style),
    brand: fields.brand || null,
  };
  const price = readPrice(fields, language);
  return {
    imageUrl,
    category,
    type: type && CATEGORY_OF_TYPE[type] === category ? type : null,
    pattern,
    ...described,
    brandKey: foldText(fields.brand ?? '') || null,
    words: ownWords(described),
    price: price?.amount ?? null,
    currency: price?.currency ?? (fields.currency || null),
    size: fields.size || null,
    careLabel: fields.careLabel || null,
  };
}
