import { expect, test } from 'vitest';
import { readConfig } from '../../server/src/platform/config.ts';
import { restoreTone } from '../src/garment/cloth/tone.ts';
import { nameColor, sampleColors } from '../src/garment/tags/color.ts';
import { maskOf } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

const models = openModels(readConfig(process.env).MODELS_DIR, 1);
const size = { width: 1, height: 1 };
const everywhere = maskOf(size, () => true);

test.each([
  ['a cool pink', 'pink', 'e0b4d6'],
  ['blush', 'pink', 'f0dde0'],
  ['pale lavender', 'purple', 'e3dcf0'],
  ['ice blue', 'blue', 'cfdde8'],
  ['pale mint', 'green', 'd5e6da'],
  ['midnight', 'navy', '131a2b'],
  ['espresso', 'brown', '33231f'],
])("%s is %s in a shop's light", async (_, name, hex) => {
  const samples = sampleColors({ ...size, channels: 3, data: Buffer.from(hex, 'hex') }, everywhere);
  expect((await nameColor(models, samples, { light: 'studio', type: 't_shirt' })).color).toBe(name);
});

test.each([
  ['black', [40, 50, 70]],
  ['white', [175, 168, 155]],
])('cloth is made truly %s only when that name is sure', (color, bytes) => {
  const restored = (chance) => [
    ...restoreTone({ ...size, channels: 3, data: Uint8Array.from(bytes) }, everywhere, [1, 1, 1], {
      color,
      chance,
    }).data,
  ];
  const castOf = (levels) => Math.max(...levels) - Math.min(...levels);
  expect(restored(0.4)).toEqual(bytes);
  expect(castOf(restored(0.9))).toBeLessThan(castOf(bytes) / 2);
});
