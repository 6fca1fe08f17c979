import { converter, type Oklab } from 'culori';
import type { Color, Pattern } from '#contract';
import { argMax, mean, quantile } from '../../geometry/index.ts';
import { area, type Mask, type Pixels } from '../../image/index.ts';
import { nameOf } from './colorNames.ts';

const toOklab = converter('oklab');

const SAMPLES = 900;
const SEEDS = 30;
/** In Oklab. Lightness counts for less, since folds and shadows change it and little else. */
const SAME_COLOR = 0.07;
const LIGHTNESS_WEIGHT = 0.45;
/** People name cloth by how it looks where the light falls on it. */
const LIT_QUANTILE = 0.62;
/** The smaller this is, the more the lit side of a glossy garment counts against its shadows. */
const LIT_BIAS = 0.8;
const LEAST_MAIN_SHARE = 0.45;
const LEAST_ACCENT_SHARE = 0.07;
const LEAST_ACCENTS = 3;
const LEAST_ACCENT_CHROMA = 0.06;

function sampleColors({ data }: Pixels, mask: Mask): Oklab[] {
  // A fractional stride does not fall into step with stripes.
  const stride = Math.max(1, area(mask) / SAMPLES + Math.SQRT1_2);
  const colors: Oklab[] = [];
  for (let place = 0; place < mask.data.length; place += stride) {
    const index = Math.floor(place);
    if (!mask.data[index]) continue;
    colors.push(
      toOklab({
        mode: 'rgb',
        r: data[3 * index] / 255,
        g: data[3 * index + 1] / 255,
        b: data[3 * index + 2] / 255,
      }),
    );
  }
  return colors;
}

const isSame = (one: Oklab, other: Oklab): boolean =>
  (LIGHTNESS_WEIGHT * (one.l - other.l)) ** 2 + (one.a - other.a) ** 2 + (one.b - other.b) ** 2 <
  SAME_COLOR ** 2;

function mainGroup(colors: Oklab[]): Oklab[] {
  const seeds = colors.filter((_, index) => index % Math.ceil(colors.length / SEEDS) === 0);
  const groups = seeds.map((seed) => colors.filter((color) => isSame(color, seed)));
  return groups[argMax(groups.map(({ length }, index) => length * (LIT_BIAS + seeds[index].l)))];
}

function countAccents(colors: Oklab[]): number {
  const counts = new Map<Color, number>();
  for (const color of colors.filter(({ a, b }) => Math.hypot(a, b) > LEAST_ACCENT_CHROMA)) {
    counts.set(nameOf(color), (counts.get(nameOf(color)) ?? 0) + 1);
  }
  return [...counts.values()].filter((count) => count > LEAST_ACCENT_SHARE * colors.length).length;
}

/** The name of the colour that covers most of `mask`. */
export function nameColor(picture: Pixels, mask: Mask, pattern: Pattern): Color {
  const colors = sampleColors(picture, mask);
  const main = mainGroup(colors);
  const isMixed =
    pattern !== 'graphic' && pattern !== 'plain' && main.length < LEAST_MAIN_SHARE * colors.length;
  if (isMixed && countAccents(colors) >= LEAST_ACCENTS) return 'multicolor';
  const [l, a, b] = (['l', 'a', 'b'] as const).map((axis) => main.map((color) => color[axis]));
  return nameOf({ mode: 'oklab', l: quantile(l, LIT_QUANTILE), a: mean(a), b: mean(b) });
}
