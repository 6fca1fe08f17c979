import { describe, expect, it } from 'vitest';
import { ERRORS, foldText, handleSchema, LANGUAGES, textSchema } from '#contract';

describe('text limits', () => {
  it('counts a joined emoji as one character', () => {
    expect(textSchema(3).safeParse('👨‍👩‍👧‍👦'.repeat(3)).success).toBe(true);
    expect(textSchema(3).safeParse('👨‍👩‍👧‍👦'.repeat(4)).success).toBe(false);
  });

  it.each([`e${'\u0301'.repeat(500)}`, 'a\0b', 'a\ud83d'])(
    'refuses text that is endless or cannot be stored',
    (text) => {
      expect(textSchema(5).safeParse(text).success).toBe(false);
    },
  );
});

it.each([
  [' NIKE ', 'nike'],
  ['İıIi', 'iiii'],
  ['Hermès  Paris', 'hermes paris'],
  ['Weiß', 'weiss'],
  ['Levi’s Levi´s', "levi's levi's"],
])('folds %j to %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

it('reads a handle without its case or surrounding spaces, and keeps it ASCII', () => {
  expect(handleSchema.parse(' Ada_L ')).toBe('ada_l');
  expect(handleSchema.safeParse('\u212Aate').success).toBe(false);
});

it('gives every error the same parameters in each language', () => {
  const parameters = (text) => text.match(/{{\w+}}/g)?.sort() ?? [];
  for (const [code, texts] of Object.entries(ERRORS)) {
    for (const language of LANGUAGES) {
      expect(parameters(texts[language]), `${code} in ${language}`).toEqual(parameters(texts.en));
    }
  }
});
