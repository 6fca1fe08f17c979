import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { normalisePhoto } from '../src/photo/index.ts';

const clean = await sharp(await garmentPhoto('t_shirt', { color: '#c04a32', text: 'LEFT' }))
  .resize(300)
  .png()
  .toBuffer();
const BEST = { quality: 100, chromaSubsampling: '4:4:4' };

/** The mean difference of a channel, out of 255. */
async function distance(one, other) {
  const [a, b] = await Promise.all(
    [one, other].map((bytes) => sharp(bytes, { ignoreIcc: true }).removeAlpha().raw().toBuffer()),
  );
  expect(a.length).toBe(b.length);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

/** What a camera stores, for each EXIF orientation. sharp mirrors before it rotates. */
const STORED = {
  1: (photo) => photo,
  2: (photo) => photo.flop(),
  3: (photo) => photo.rotate(180),
  4: (photo) => photo.flip(),
  5: (photo) => photo.flop().rotate(270),
  6: (photo) => photo.rotate(270),
  7: (photo) => photo.flop().rotate(90),
  8: (photo) => photo.rotate(90),
};

const FORMS = {
  ...Object.fromEntries(
    Object.entries(STORED).map(([orientation, store]) => [
      `EXIF orientation ${orientation}`,
      (photo) =>
        store(photo)
          .withMetadata({ orientation: Number(orientation) })
          .jpeg(BEST),
    ]),
  ),
  WebP: (photo) => photo.webp({ lossless: true }),
  AVIF: (photo) => photo.avif({ quality: 90, effort: 0 }),
  TIFF: (photo) => photo.tiff({ compression: 'lzw' }),
  'a screenshot with an unused alpha channel': (photo) => photo.ensureAlpha().png(),
  '16-bit PNG': (photo) => photo.toColourspace('rgb16').png(),
  'Display P3': (photo) => photo.withIccProfile('p3').jpeg(BEST),
  CMYK: (photo) => photo.withIccProfile('cmyk').toColourspace('cmyk').jpeg(BEST),
  'a GPS position': (photo) =>
    photo.withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } }).jpeg(BEST),
};

async function expectPlainJpeg(photo) {
  const { format, space, exif, xmp, icc, orientation } = await sharp(photo).metadata();
  expect([format, space, exif ?? xmp ?? icc ?? orientation]).toEqual(['jpeg', 'srgb', undefined]);
}

it.each(Object.keys(FORMS))('gives the clean picture for %s', async (form) => {
  const photo = await normalisePhoto(await FORMS[form](sharp(clean)).toBuffer());
  await expectPlainJpeg(photo);
  // Writing the CMYK file has already fitted its colours to ink.
  expect(await distance(photo, clean)).toBeLessThan(form === 'CMYK' ? 10 : 1.5);
});

it('gives three channels for greyscale', async () => {
  await expectPlainJpeg(await normalisePhoto(await sharp(clean).toColourspace('b-w').jpeg().toBuffer()));
});

it('keeps the alpha of a cut-out', async () => {
  const cutout = await garmentPhoto('t_shirt', { transparent: true });
  const alphaOf = (bytes) => sharp(bytes).extractChannel('alpha').raw().toBuffer();
  expect((await alphaOf(await normalisePhoto(cutout))).equals(await alphaOf(cutout))).toBe(true);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not a picture')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a PNG', clean.subarray(0, clean.length / 2)],
  ['half a JPEG', (await garmentPhoto('dress')).subarray(0, 8000)],
])('refuses %s', async (_name, bytes) => {
  await expect(normalisePhoto(bytes)).rejects.toMatchObject({ code: 'picture_unreadable' });
});

describe.runIf(process.env.EVAL_PHOTOS)('files from real devices', () => {
  const read = (name) => readFileSync(join(process.env.EVAL_PHOTOS, 'formats', name));

  it('are all read', async () => {
    for (const name of readdirSync(join(process.env.EVAL_PHOTOS, 'formats')).filter(
      (name) => name !== 'index.csv',
    )) {
      const { width, height, exif } = await sharp(await normalisePhoto(read(name))).metadata();
      expect([Math.max(width, height) <= 1600, exif], name).toEqual([true, undefined]);
    }
  });

  it('have the same colours from HEIC as from a Display P3 JPEG of it', async () => {
    const small = async (name) =>
      sharp(await normalisePhoto(read(name)))
        .resize(60, 80, { fit: 'fill' })
        .png()
        .toBuffer();
    expect(await distance(await small('iphone-11.heic'), await small('display-p3.jpg'))).toBeLessThan(1);
  });

  it('are refused when a HEIC is cut short', async () => {
    await expect(normalisePhoto(read('iphone-11.heic').subarray(0, 100_000))).rejects.toMatchObject({
      code: 'picture_unreadable',
    });
  });
});
