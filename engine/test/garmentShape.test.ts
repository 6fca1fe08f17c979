import { describe, expect, test } from 'vitest';
import { betterExtent } from '../src/garment/perceive/framing.ts';
import { evidenceOfShape } from '../src/garment/perceive/proportions.ts';
import { withoutHanger } from '../src/garment/shape/hanger.ts';
import { withStraps } from '../src/garment/shape/straps.ts';
import { withSoundYoke } from '../src/garment/shape/symmetry.ts';
import { turn } from '../src/garment/view.ts';
import { boxAround, point } from '../src/geometry/index.ts';
import { boundsOf, interleave, maskOf, pick, planeOf, rgbOf } from '../src/image/index.ts';
import { packPictures, unpackPictures } from '../src/store/pictures.ts';

/** Mirrored about x = 0. */
const pair = (x, y) => [point(-x, y), point(x, y)];
const sleeveless = (opening, shoulder, neckLow, hem = 300) => ({
  sleeves: 'none',
  neck: 'round',
  landmarks: {
    armpit: pair(100, 0),
    hem: pair(100, hem),
    neck: opening,
    openingTop: opening,
    shoulder,
    neckLow: point(0, neckLow),
  },
});

describe('a sleeveless garment', () => {
  test('has slack thin straps lengthened', () => {
    const { landmarks, strapless } = withStraps(sleeveless(pair(55, -60), pair(60, -60), -10));
    expect(landmarks.openingTop[0].y).toBeLessThan(-90);
    expect(strapless).toBeUndefined();
  });

  test('keeps low, wide shoulders, as folded sleeves make them', () => {
    const marking = sleeveless(pair(45, -65), pair(95, -50), -20);
    expect(withStraps(marking)).toEqual(marking);
  });

  test('is strapless when it ends in a band, with its armpits just below that', () => {
    const { landmarks, strapless } = withStraps(sleeveless(pair(75, -110), pair(85, -110), -100));
    expect(strapless).toBe(true);
    expect(landmarks.armpit[0].y).toBeCloseTo(-90);
  });
});

test('long legs speak against shorts, and short ones for them', () => {
  const forShorts = (hem) =>
    evidenceOfShape(
      { landmarks: { waist: pair(70, 0), crotch: point(0, 100), legInner: pair(20, hem) } },
      'trousers',
    )('shorts');
  expect(forShorts(300)).toBeLessThan(-3);
  expect(forShorts(140)).toBeGreaterThan(3);
});

test('a hanger comes off a waistband, and the cloth under its clips stays', () => {
  const size = { width: 300, height: 300 };
  const isClip = (x, y) => y > 30 && y < 62 && Math.abs(Math.abs(x - 150) - 80) < 7;
  const isHanger = (x, y) => isClip(x, y) || (y > 30 && y < 40 && Math.abs(x - 150) < 105);
  const silhouette = maskOf(size, (_, x, y) => isHanger(x, y) || (y >= 50 && Math.abs(x - 150) < 100));
  const picture = interleave(rgbOf(() => planeOf(size, (_, x, y) => (isHanger(x, y) ? 0.1 : 0.7))));
  const waist = [point(50, 50), point(250, 50)];
  const bare = withoutHanger({ picture, silhouette, pure: silhouette }, { waist }, 'skirt');
  expect(boundsOf(bare.silhouette).top).toBeGreaterThan(46);
  expect([bare.silhouette, bare.pure].map((mask) => pick(mask, point(70, 56)))).toEqual([1, 0]);
  expect(pick(bare.pure, point(150, 56))).toBe(1);
});

test('a garment that runs out of the frame is framed again, wider on that side', () => {
  const photo = { width: 1000, height: 1000 };
  const silhouette = { width: 252, height: 252, map: turn(0) };
  const reaching = (x, y) => betterExtent({ silhouette, extent: [point(20, 20), point(x, y)] }, photo);
  expect(reaching(230, 230)).toBeUndefined();
  expect(boxAround(reaching(230, 251)).height).toBeGreaterThan(280);
  expect(reaching(100, 230)).toHaveLength(2);
});

test('a stored picture keeps its alpha exactly, and its colour where it is clear', async () => {
  const data = Uint8Array.from({ length: 4 * 256 }, (_, index) => [200, 90, 30, index >> 2][index % 4]);
  const stored = await packPictures({ parts: [{ width: 16, height: 16, data }], reach: 'wrist' });
  const { parts, reach } = await unpackPictures(stored);
  expect(reach).toBe('wrist');
  data.forEach((value, index) =>
    expect(Math.abs(parts[0].data[index] - value)).toBeLessThanOrEqual(index % 4 === 3 ? 0 : 2),
  );
});

test('a yoke point that lands on the wrong side is put back by its twin', () => {
  const { landmarks } = sleeveless(pair(45, -110), pair(95, -90), -70);
  const sound = { ...landmarks, openingMiddle: pair(30, -80) };
  expect(withSoundYoke(sound)).toEqual(sound);
  expect(withSoundYoke({ ...sound, openingTop: [point(140, -100), point(45, -110)] })).toEqual(sound);
  expect(withSoundYoke({ ...sound, armpit: [point(98, 3), point(100, 0)] })).toEqual(sound);
});
