import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CATEGORY_OF_TYPE, COLORS, GARMENT_TYPES, OCCASIONS, PATTERNS, suggestStyle } from '#contract';
import { BASICS } from '../src/stylist/basics.ts';
import { composeLooks } from '../src/stylist/compose.ts';
import { explainLook } from '../src/stylist/explain.ts';
import { findGaps } from '../src/stylist/gaps.ts';
import { findMatches } from '../src/stylist/matches.ts';

/** From `navy blazer` or `red shirt checked`, which is also its id. */
function piece(words) {
  const [color, type, pattern = 'plain'] = words.split(' ');
  return {
    itemId: words,
    category: CATEGORY_OF_TYPE[type],
    type,
    color,
    pattern,
    style: suggestStyle({ type, color, pattern }),
  };
}
const closetOf = (list) => list.split(',').map((words) => piece(words.trim()));
const idsOf = (look) => look.map(({ itemId }) => itemId);
const compose = (closet, occasion, recent = []) =>
  composeLooks(closet, { occasion, recent, random: () => 0.5 }).map(idsOf);

const FULL =
  closetOf(`white shirt, blue shirt striped, pink blouse, black t_shirt graphic, white t_shirt, grey hoodie,
  red tank_top, beige sweater, navy trousers, grey trousers, blue jeans, black joggers, grey shorts, black skirt,
  black dress, navy blazer, olive jacket, white sneakers, brown smart_shoes, black heels, black hat, brown bag`);

describe('the stylist', () => {
  test.each([
    ['business', /t_shirt|hoodie|tank_top|joggers|shorts|sneakers|hat|jeans/],
    ['elegant', /t_shirt|hoodie|joggers|shorts|sneakers|jacket|jeans/],
    ['sporty', / shirt|blouse|trousers|skirt|dress|blazer|smart_shoes|heels|jeans/],
    ['streetwear', /blouse|blazer|smart_shoes|heels/],
  ])('keeps to what suits %s, and adds shoes', (occasion, outOfPlace) => {
    const looks = compose(FULL, occasion);
    expect(looks).toHaveLength(3);
    expect(looks.flat().join()).not.toMatch(outOfPlace);
    for (const look of looks) expect(look.join()).toMatch(/sneakers|smart_shoes|heels/);
  });

  test('prefers colours and patterns that go together', () => {
    const closet = closetOf('red shirt checked, green trousers patterned, purple trousers, grey trousers');
    expect(compose(closet, 'casual')[0]).toEqual(['red shirt checked', 'grey trousers']);
  });

  test.each(OCCASIONS)('brings three new outfits the next time for %s', (occasion) => {
    const first = compose(FULL, occasion);
    for (const look of compose(FULL, occasion, first)) expect(first).not.toContainEqual(look);
  });

  test('says so when nothing really suits the occasion', () => {
    expect(explainLook(closetOf('red hoodie, black joggers'), 'business')).toEqual([
      { code: 'closest', params: { occasion: 'business' } },
      { code: 'accent', params: { color: 'red', otherColor: 'black' } },
    ]);
  });

  test('gives complete, different outfits, and three whenever the closet holds three', () => {
    const pieces = fc.tuple(
      fc.constantFrom(...COLORS),
      fc.constantFrom(...GARMENT_TYPES),
      fc.constantFrom(...PATTERNS),
    );
    const closets = fc
      .array(pieces, { maxLength: 30, size: 'max' })
      .map((all) => all.map((words, index) => ({ ...piece(words.join(' ')), itemId: `${index}` })));
    fc.assert(
      fc.property(closets, fc.constantFrom(...OCCASIONS), (closet, occasion) => {
        const owned = (category) => closet.filter((item) => item.category === category).length;
        const bases = owned('tops') * owned('bottoms') + owned('dresses');
        const looks = composeLooks(closet, { occasion, recent: [], random: () => 0.5 });

        expect(looks.length).toBeGreaterThanOrEqual(Math.min(3, bases));
        expect(new Set(looks.map((look) => idsOf(look).join())).size).toBe(looks.length);
        for (const look of looks) {
          expect(look.map(({ category }) => category).join(' ')).toMatch(
            /^(tops bottoms|dresses)( shoes)?( outerwear)?( accessories)?$/,
          );
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('gap analysis', () => {
  const gapFor = (closet, type) =>
    findGaps(closet.map((item) => ({ ...item, pieces: 1 }))).find(({ types }) => types.includes(type));

  test('names the occasions that need a missing basic', () => {
    const closet = closetOf('white shirt, blue jeans');
    expect(gapFor(closet, 'blazer').reason).toEqual({
      code: 'none_owned',
      params: { occasions: ['business'], needed: 1, owned: 0 },
    });
    expect(gapFor(closet, 'shirt').reason).toEqual({
      code: 'too_few_owned',
      params: { occasions: ['business'], needed: 2, owned: 1 },
    });
    expect(gapFor(closet, 'jeans')).toBeUndefined();
  });

  test('takes business outerwear of no stated type for a blazer', () => {
    expect(gapFor([{ category: 'outerwear', type: null, style: 'business' }], 'blazer')).toBeUndefined();
  });

  test('asks for a dress only beside skirts, blouses or heels', () => {
    expect(gapFor(closetOf('white shirt'), 'dress')).toBeUndefined();
    expect(gapFor(closetOf('black skirt'), 'dress').category).toBe('dresses');
  });

  test('each basic lies in one category', () => {
    for (const { types } of BASICS) expect(new Set(types.map((type) => CATEGORY_OF_TYPE[type])).size).toBe(1);
  });
});

test('a shop item matches pieces that complete it, in colour and in occasion', () => {
  const closet = closetOf(
    'grey trousers, purple trousers, black joggers, white shirt, black dress, navy blazer',
  );
  const matches = findMatches(piece('red blouse'), closet);
  expect(matches.map((match) => match.piece.itemId)).toEqual(['grey trousers', 'navy blazer']);
  expect(matches[0].reasons.map(({ code }) => code)).toEqual(['accent', 'both_suit']);
});
