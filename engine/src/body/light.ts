import { clamp, lerp, linspace, mean, median, quantile, smoothstep } from '../geometry/index.ts';
import { LINEAR_OF_BYTE, lumaOf, type Pixels, type Triple } from '../image/index.ts';
import type { Daylight } from './daylight.ts';
import { GARMENTS, SKIN } from './labels.ts';
import { measureLightSource } from './lightSource.ts';
import { Label, type Figure, type Light } from './types.ts';

const SAMPLES = 20_000;
const WHITE = { least: 0.45, most: 0.86, mostOverBrightest: 1.6 };
const SKY_SHARE = 0.45;
const BACKLIGHT = {
  level: 0.85,
  share: [0.02, 0.1],
  flare: [0.01, 0.02],
  dimmest: 0.45,
  ownShade: 0.6,
} as const;
/** The shares of red and of green light that it reflects. */
const PALEST_SKIN = [0.82, 0.62];
const BURNT_OUT = 1.1;
const DARKEST = { share: 0.012, lightest: 0.011, lift: 0.85, haze: 0.005 };
/** Bright surfaces have colours of their own, so only part of their cast is taken for the light's. */
const TINT_SHARE = 0.22;
/** Below these levels even the brightest of them say nothing of the light. */
const TELLING = [0.03, 0.15] as const;
const MAX_TINT = 0.16;
/** Paint, wood and skin are warm, but greyish things are seldom blue or lilac unless the light is. */
const COOL_GREYS = { levels: [0.06, 0.8], purity: 0.45, share: 0.55, blueness: [0.98, 1.06] } as const;
/** Cloth counts as white above this level and purity, and is trusted as its share of the outfit grows. */
const PALE = { level: 0.2, purity: 0.72, share: [0.08, 0.3], trust: 0.5, albedo: 0.8 } as const;
/** Pale cloth that is dimmer than this share of the scene's white is grey. */
const DIMMEST_WHITE = 0.85;
const MAX_GRAIN = 0.008;
/** Quantiles come back in single precision. */
const ROUNDING = 1e-6;

type Exposure = Pick<Light, 'white' | 'tint'>;

export const linearAt = ({ data }: Pixels, index: number): Triple => [
  LINEAR_OF_BYTE[data[3 * index]],
  LINEAR_OF_BYTE[data[3 * index + 1]],
  LINEAR_OF_BYTE[data[3 * index + 2]],
];

export function measureLight(
  photo: Pixels,
  figure: Figure,
  daylight: Daylight = { sun: 0, backlight: 0 },
): Light {
  const indexes = linspace(0, figure.labels.length - 1, SAMPLES).map(Math.round);
  const colors = indexes.map((index) => linearAt(photo, index));
  const colorsOf = (kinds: number[]) => colors.filter((_, at) => kinds.includes(figure.labels[indexes[at]]));
  // A bright sky behind the person says little about the light on them.
  const belowSky = colors.slice(SKY_SHARE * SAMPLES);
  const scene = {
    white: Math.max(
      againstTheLight(
        Math.sqrt(whiteOf(colors) * whiteOf(belowSky)),
        colors,
        colors.filter((_, at) => figure.labels[indexes[at]]),
        daylight,
      ),
      whiteBySkin(colorsOf(SKIN)),
    ),
    tint: tintOf(colorsOf([Label.background])),
  };
  return {
    ...byWhiteClothes(scene, colorsOf(GARMENTS)),
    black: blackOf(colors),
    ...measureLightSource(photo, figure, daylight),
    grain: grainOf(
      photo,
      indexes.filter((index) => SKIN.includes(figure.labels[index])),
    ),
  };
}

const brightestOf = (colors: Triple[]): number =>
  quantile(
    colors.map((color) => Math.max(...color)),
    0.98,
  );

/** The brightest things in view. When none of them is white, white is taken to be brighter, but a dim photo stays dim. */
function whiteOf(colors: Triple[]): number {
  const brightest = brightestOf(colors);
  return clamp(brightest, Math.min(WHITE.least, WHITE.mostOverBrightest * brightest), WHITE.most);
}

/**
 * With the sun or a window behind them, the person is in their own shade. Flare tells a window from someone with dark
 * skin and clothes before a white wall: it leaves nothing on them black.
 */
function againstTheLight(white: number, colors: Triple[], person: Triple[], { backlight }: Daylight): number {
  const burnt = colors.filter((color) => Math.min(...color) > BACKLIGHT.level).length / colors.length;
  const darkest =
    quantile(
      person.map((color) => lumaOf(...color)),
      DARKEST.share,
    ) || 0;
  const shaded = clamp(Math.sqrt(brightestOf(person) / white) || 1, BACKLIGHT.dimmest, 1);
  const flare = smoothstep(...BACKLIGHT.share, burnt) * smoothstep(...BACKLIGHT.flare, darkest);
  return white * Math.min(lerp(1, shaded, flare), lerp(1, BACKLIGHT.ownShade, backlight));
}

/** A flash or the sun can light the person far more than the scene, and white is brighter than any skin. */
function whiteBySkin(skin: Triple[]): number {
  const whites = PALEST_SKIN.map(
    (reflected, channel) =>
      (quantile(
        skin.map((color) => color[channel]),
        0.9,
      ) || 0) / reflected,
  );
  return Math.min(Math.max(...whites), BURNT_OUT);
}

/** Haze, flare and filters lift the darkest things in view, and give them a colour. */
function blackOf(colors: Triple[]): Triple {
  const levels = colors.map((color) => lumaOf(...color));
  const darkUpTo = quantile(levels, DARKEST.share) + ROUNDING;
  const darkest = colors.filter((_, index) => levels[index] <= darkUpTo);
  const level = mean(darkest.map((color) => lumaOf(...color)));
  // Where nothing is near black, the darkest things have colours of their own, and only a haze is assumed.
  const trust = smoothstep(3 * DARKEST.lightest, DARKEST.lightest, level);
  const lift = (channel: number) =>
    lerp(DARKEST.haze, DARKEST.lift * median(darkest.map((color) => color[channel])), trust);
  return [lift(0), lift(1), lift(2)];
}

function castOf(colors: Triple[]): Triple {
  const level = mean(colors.map((color) => lumaOf(...color)));
  const gain = (channel: number) => mean(colors.map((color) => color[channel])) / level;
  return [gain(0), gain(1), gain(2)];
}

function tintOf(colors: Triple[]): Triple {
  const levels = colors.map((color) => lumaOf(...color));
  const brightFrom = quantile(levels, 0.75) - ROUNDING;
  const bright = castOf(colors.filter((_, index) => levels[index] >= brightFrom));
  const [dimmest, brightest] = COOL_GREYS.levels;
  const greys = colors.filter(
    (color, index) =>
      levels[index] > dimmest &&
      levels[index] < brightest &&
      Math.min(...color) > COOL_GREYS.purity * Math.max(...color),
  );
  const grey = greys.length ? castOf(greys) : bright;
  const coolness = smoothstep(...COOL_GREYS.blueness, grey[2] / grey[1]);
  const telling = smoothstep(...TELLING, brightFrom);
  const gain = (channel: number) =>
    telling ? lerp(bright[channel] ** TINT_SHARE, grey[channel] ** COOL_GREYS.share, coolness) ** telling : 1;
  return [gain(0), gain(1), gain(2)];
}

/** White clothes on the person show the light's strength and colour far better than the scene behind them does. */
function byWhiteClothes(scene: Exposure, worn: Triple[]): Exposure {
  const pale = worn.filter(
    (color) => Math.min(...color) > Math.max(PALE.level, PALE.purity * Math.max(...color)),
  );
  const trust = PALE.trust * smoothstep(...PALE.share, pale.length / (worn.length || 1));
  const cast = trust ? castOf(pale) : scene.tint;
  const gain = (channel: number) =>
    clamp(lerp(scene.tint[channel], cast[channel], trust), 1 - MAX_TINT, 1 + MAX_TINT);
  const shown =
    trust &&
    quantile(
      pale.map((color) => lumaOf(...color)),
      0.8,
    ) / PALE.albedo;
  return {
    white: lerp(scene.white, Math.max(shown, DIMMEST_WHITE * scene.white), trust),
    tint: [gain(0), gain(1), gain(2)],
  };
}

/** Skin is smooth, so what differs between its neighbouring pixels is noise. */
function grainOf({ width, data }: Pixels, skin: number[]): number {
  const green = (index: number) => data[3 * index + 1] / 255;
  const inside = skin.filter((index) => index > width && 3 * (index + width) < data.length);
  const roughness = inside.map((index) =>
    Math.abs(green(index) - mean([-1, 1, -width, width].map((step) => green(index + step)))),
  );
  return Math.min(MAX_GRAIN, 1.5 * (quantile(roughness, 0.5) || 0));
}
