import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CATEGORIES,
  collageLayout,
  OUTFIT_MAX_ITEMS,
  canonicalColor,
  canonicalStyle,
  COLOR_NAMES,
  COLORS,
  LANGUAGES,
  matchesSearch,
  parsePrice,
  priceAsTyped,
  searchTerms,
  suggestStyle,
} from '#contract';

describe('prices', () => {
  test.each([
    ['19,99', 19.99, null],
    ['19.99', 19.99, null],
    ['1.299,00', 1299, null],
    ['1,299.00', 1299, null],
    ['1 299,00', 1299, null],
    ['1\u202f299,5', 1299.5, null],
    ['1.299.000', 1299000, null],
    ['0,299', 0.299, null],
    ['.5', 0.5, null],
    ['0', 0, null],
    ['€ 20', 20, 'EUR'],
    ['20,- €', 20, 'EUR'],
    ['R$ 89,90', 89.9, 'BRL'],
    ['450 tl', 450, 'TRY'],
    ['CHF 1’299.50', 1299.5, 'CHF'],
  ])('%s reads the same in every language', (text, amount, currency) => {
    for (const language of LANGUAGES) expect(parsePrice(text, language)).toEqual({ amount, currency });
  });

  test('the language decides an ambiguous one', () => {
    expect(parsePrice('1.299', 'de').amount).toBe(1299);
    expect(parsePrice('1.299', 'en').amount).toBe(1.299);
    expect(parsePrice('1,299', 'en').amount).toBe(1299);
    expect(parsePrice('1,299', 'tr').amount).toBe(1.299);
  });

  test.each([
    '',
    'cheap',
    '-5',
    '1,2,3',
    '12 34',
    '1.299.00',
    '1e5',
    '€5$',
    '5 apples',
    '0.1234',
    '1234567890',
  ])('"%s" is no price', (text) => expect(parsePrice(text, 'en')).toBeNull());

  test('an amount survives the form, and the way its language writes it', () => {
    const amounts = fc.integer({ min: 0, max: 999_999_999_999 }).map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LANGUAGES), (amount, language) => {
        expect(parsePrice(priceAsTyped(amount, language), language).amount).toBe(amount);
        expect(parsePrice(amount.toLocaleString(language), language).amount).toBe(amount);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('search', () => {
  const item = { brand: 'İpekyol', color: 'red', style: 'elegant', type: 'dress' };
  const finds = (query, language, candidate = item) => matchesSearch(candidate, searchTerms(query, language));

  test('ignores case and accents, and merges the Turkish letters i', () => {
    expect(finds('IPEK', 'en')).toBe(true);
    expect(finds('kirmizi', 'tr')).toBe(true);
    expect(finds(' ELEGANT  rouge ', 'fr')).toBe(true);
    expect(finds('weiss', 'de', { ...item, color: 'white' })).toBe(true);
  });

  test('needs every word', () => expect(finds('red sporty', 'en')).toBe(false));

  test("finds the member's own words", () =>
    expect(finds('teal', 'de', { ...item, color: 'Teal' })).toBe(true));
});

test('every name of a colour leads back to that colour', () => {
  for (const color of COLORS) {
    for (const name of Object.values(COLOR_NAMES[color])) expect(canonicalColor(name)).toBe(color);
  }
  expect(canonicalColor('Teal')).toBe('Teal');
  expect(canonicalStyle('SPORTLICH')).toBe('sporty');
});

test('style follows from type, colour and pattern', () => {
  expect(suggestStyle({ type: 'shirt', color: 'white', pattern: 'plain' })).toBe('business');
  expect(suggestStyle({ type: 'shirt', color: 'red', pattern: 'checked' })).toBe('casual');
  expect(suggestStyle({ type: 'dress', color: 'black', pattern: 'plain' })).toBe('elegant');
  expect(suggestStyle({ type: 'dress', color: 'yellow', pattern: 'plain' })).toBe('casual');
});

test('a collage gives each piece a box of its own inside the frame', () => {
  const outfits = fc.array(fc.constantFrom(...CATEGORIES), { minLength: 1, maxLength: OUTFIT_MAX_ITEMS });
  const overlap = (a, b) =>
    b.left < a.left + a.width &&
    a.left < b.left + b.width &&
    b.top < a.top + a.height &&
    a.top < b.top + b.height;
  fc.assert(
    fc.property(outfits, (categories) => {
      const boxes = collageLayout(categories);
      expect(boxes.filter(Boolean)).toHaveLength(categories.length);
      for (const box of boxes) {
        expect(
          Math.min(box.width, box.height, 1 - box.left - box.width, 1 - box.top - box.height),
        ).toBeGreaterThan(0);
        expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
      }
    }),
    { seed: 7 },
  );
});

test.each([
  ['$20', 'CAD', 'CAD'],
  ['$20', 'EUR', 'USD'],
  ['US$ 20', 'CAD', 'USD'],
  ['€ 20', 'CAD', 'EUR'],
  ['20', 'CAD', 'CAD'],
])('%s with %s chosen is in %s', (text, chosen, currency) => {
  expect(parsePrice(text, 'en', chosen)).toEqual({ amount: 20, currency });
});
