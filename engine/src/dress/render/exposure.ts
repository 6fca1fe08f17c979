import type { Light } from '../../body/types.ts';
import { lerp, smoothstep } from '../../geometry/index.ts';
import { LINEAR_OF_BYTE, linearOf, planeOf, srgbOf } from '../../image/index.ts';

/** Even black cloth shines a little, which is all that shows its creases. */
const SHEEN = [0.0026, 0.0028, 0.0037];
const SHEEN_CONTRAST = 3;
/** A camera's curve presses the deepest shadows towards black, by about this much light. */
const TOE = 0.0075;
/** Light bounces about in the folds of pale cloth, so its shadows are weaker, and those of coloured cloth richer. */
const CONTRAST = { black: 2.15, white: 0.5 };
/** The photo's own black lifts and colours cloth that is darker than about this. */
const LIFT_REACH = 0.1;
/** Above this, whites roll off instead of clipping. */
const KNEE = 0.78;
/** Shop photos burn white cloth out; in a bright photo it needs room above it for its highlights. */
const HEADROOM = { share: 0.22, exposures: [0.65, 1.05] } as const;
/** Pale cloth is dyed and washed with brighteners, which make it bluer in daylight than a white wall. */
const BRIGHTENER = [1.01, 1, 1.06];
/** The light that fills a shadow is cooler than the main one: each channel's gain for a unit of log brightness lost. */
const FILL_COLOR = [-0.02, -0.01, 0.09];
/** The standard deviation of `noiseAt`, once the part has been sharpened. */
const NOISE_SPREAD = 0.62;

/** Noise from -1 to 1 that depends on the pixel alone, so that the same input gives the same picture. */
function noiseAt(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash ^= hash >>> 13;
  return ((hash & 255) + ((hash >>> 8) & 255)) / 255 - 1;
}

const NOISE = planeOf({ width: 256, height: 256 }, (_, x, y) => (255 * noiseAt(x, y)) / NOISE_SPREAD).data;

/** The photo's own noise at a pixel, in 8-bit levels. */
export const grainAt = (x: number, y: number, { grain }: Light): number =>
  NOISE[((y & 255) << 8) | (x & 255)] * grain;

/** Garment photos show white a little under full brightness too, so only a dim photo dims the cloth much. */
const exposureOf = ({ white }: Light): number => white ** 0.8;

/** One channel of the cloth's own sRGB colour, as this photo's light would show it at a log brightness. */
function exposing(srgb: number, channel: number, light: Light): (shade: number) => number {
  const headroom = HEADROOM.share * smoothstep(...HEADROOM.exposures, exposureOf(light));
  const reflected = linearOf(srgb) * (1 - headroom * linearOf(srgb) ** 2);
  const even = reflected * exposureOf(light) * light.tint[channel] * BRIGHTENER[channel] ** reflected;
  const contrast = lerp(CONTRAST.black, CONTRAST.white, Math.cbrt(reflected)) - FILL_COLOR[channel];
  return (shade) => {
    const seen = even * Math.exp(contrast * shade);
    const lit = (seen * seen) / (seen + TOE) + SHEEN[channel] * Math.exp(SHEEN_CONTRAST * shade);
    const over = (lit - KNEE) / (1 - KNEE);
    return srgbOf(over > 0 ? KNEE + ((1 - KNEE) * over) / (1 + over) : lit);
  };
}

/** In log brightness: where the sun stops reaching the cloth, how quickly, and what it adds or takes away. */
const SUN = { edge: -0.38, softness: 0.42, lit: 0.13, shaded: -0.5 };

const hardened = (shade: number, { hardness }: Light): number =>
  shade + hardness * lerp(SUN.shaded, SUN.lit, smoothstep(-SUN.softness, SUN.softness, shade - SUN.edge));

/** In log brightness. Lights add up, but cloth that faces them all can be only so bright, unless the sun catches it from behind. */
const BRIGHTEST = [0.55, 1.4] as const;

function limited(shade: number, { backlight }: Light): number {
  const most = lerp(...BRIGHTEST, backlight);
  return shade > 0 ? most * Math.tanh(shade / most) : shade;
}

const SHADES = { darkest: -2, perUnit: 48, count: 144 };
const tables = new WeakMap<Light, Uint8Array>();

/** `exposing` in 8 bits, at `exposureRow(shade) + 256 * channel + value`. */
export function exposureTable(light: Light): Uint8Array {
  const known = tables.get(light);
  if (known) return known;
  const table = new Uint8Array(SHADES.count * 3 * 256);
  const shades = Array.from({ length: SHADES.count }, (_, step) =>
    limited(hardened(SHADES.darkest + step / SHADES.perUnit, light), light),
  );
  for (let column = 0; column < 3 * 256; column++) {
    const expose = exposing((column & 255) / 255, column >> 8, light);
    for (let step = 0; step < SHADES.count; step++)
      table[3 * 256 * step + column] = 255 * expose(shades[step]) + 0.5;
  }
  tables.set(light, table);
  return table;
}

/**
 * The 8-bit levels that the photo's own black adds, at `256 * channel` plus a colour's brightest channel. Going by
 * each channel's own level would turn the shadows of a strong colour grey.
 */
export const liftTable = ({ black }: Light): Float32Array =>
  Float32Array.from({ length: 3 * 256 }, (_, index) => {
    const level = LINEAR_OF_BYTE[index & 255];
    return 255 * (srgbOf(level + black[index >> 8] * Math.exp(-level / LIFT_REACH)) - srgbOf(level));
  });

/** `shade` is a log brightness. */
export function exposureRow(shade: number): number {
  const step = ((shade - SHADES.darkest) * SHADES.perUnit + 0.5) | 0;
  return 3 * 256 * (step < 0 ? 0 : step < SHADES.count ? step : SHADES.count - 1);
}
