import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { CARE_TEXTS, careLabelPhoto } from '../../fixtures/careLabel.ts';
import { matchBrand } from '../src/text/brandMatch.ts';
import { readBrand, readCareLabel } from '../src/text/index.ts';

describe('care labels', () => {
  test.each([
    ['en', {}],
    ['de', { tilt: 9, creased: true }],
    ['es', { tilt: -17, dark: true }],
    ['fr', { tilt: 92 }],
    ['it', { tilt: 180, creased: true }],
    ['nl', { tilt: -80, dark: true, creased: true }],
    ['pt', { tilt: 25 }],
    ['tr', { tilt: -5, creased: true }],
  ])('reads %s, held as %o, for an English-speaking member', async (language, held) => {
    const text = await readCareLabel(await careLabelPhoto(CARE_TEXTS[language], held), 'en');
    expect(text.toLowerCase()).toBe(CARE_TEXTS[language].join('\n').toLowerCase());
  });

  test('reads each line of a label in its own language', async () => {
    const lines = [CARE_TEXTS.de[3], CARE_TEXTS.tr[2], CARE_TEXTS.es[2]];
    expect(await readCareLabel(await careLabelPhoto(lines), 'fr')).toBe(lines.join('\n'));
  });

  test('reads a close-up of two words', async () => {
    const closeUp = sharp(await careLabelPhoto(['100% cotton'])).extract({
      left: 360,
      top: 460,
      width: 280,
      height: 80,
    });
    expect(await readCareLabel(await closeUp.toBuffer(), 'en')).toBe('100% cotton');
  });

  test('is not led astray by dotted cloth around the label', async () => {
    const photo = await careLabelPhoto(CARE_TEXTS.en, { dotted: true, tilt: 4 });
    expect(await readCareLabel(photo, 'en')).toBe(CARE_TEXTS.en.join('\n'));
  });

  test('finds nothing on a blank label', async () => {
    expect(await readCareLabel(await careLabelPhoto([], { creased: true }), 'en')).toBe('');
  });
});

describe('brands', () => {
  const cutout = (text, size, cloth = '#23305a', ink = 'white') =>
    sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="700" height="800">
        <rect x="80" y="20" width="540" height="760" rx="60" fill="${cloth}"/>
        <text x="350" y="260" transform="rotate(-6 350 260)" font-family="sans-serif" font-weight="bold"
          font-size="${size}" text-anchor="middle" fill="${ink}">${text}</text></svg>`),
    )
      .webp()
      .toBuffer();

  test('reads lettering across the chest, and a small label', async () => {
    expect(await readBrand(await cutout('ADIDAS', 96), [])).toBe('Adidas');
    expect(await readBrand(await cutout('Tommy Hilfiger', 18, '#eee', '#223'), [])).toBe('Tommy Hilfiger');
  });

  test("knows the member's own brands, and no others", async () => {
    const photo = await cutout('NORDWERK', 60);
    expect(await readBrand(photo, ['Nordwerk'])).toBe('Nordwerk');
    expect(await readBrand(photo, [])).toBeNull();
  });

  test.each([
    ['LEVI’S', 90, "Levi's"],
    ['PATAGONlA', 60, 'Patagonia'],
    ['© STUSSY 1980', 80, 'Stüssy'],
    ['GUESS', 90, 'Guess'],
    ['guess who', 95, null],
    ['MIND THE GAP', 95, null],
    ['Columbia University', 95, null],
    ['CHAMPIONS', 95, null],
    ['nike', 40, null],
    ['bike', 95, null],
  ])('"%s" at confidence %i is %s', (text, confidence, brand) => {
    expect(matchBrand([{ text, confidence }], [])).toBe(brand);
  });
});
