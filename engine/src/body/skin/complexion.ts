import { clamp, lerp, mean, median, quantile, smoothstep, sum, type Pair } from '../../geometry/index.ts';
import {
  LINEAR_OF_BYTE,
  lumaOf,
  shrink,
  withLabels,
  type Mask,
  type Pixels,
  type Triple,
} from '../../image/index.ts';
import { ARMS, LEGS, SKIN } from '../labels.ts';
import type { View } from '../view.ts';
import { LEVEL_OF_BYTE } from './camera.ts';

/** How this person's skin answers to light. Colours are in levels. */
type Coloring = {
  /** The middling colour of a bare arm. */
  tone: Triple;
  /** How fast each channel rises with brightness: shadows are redder than highlights, most of all on dark skin. */
  response: Triple;
  /** How strong the shading is, as a multiple of the usual. */
  contrast: number;
};

/** `peak` is the level of the brightest real skin, `shine` is from 0 to 1, and `roughness` the deviation of log brightness that hair and freckles give bare arms. */
export type Complexion = Coloring & { chestTone: Triple; peak: number; shine: number; roughness: number };

const BLACK_LEVEL = 0.004;
export const LOG_OF_BYTE = LINEAR_OF_BYTE.map((linear) => Math.log(linear + BLACK_LEVEL));

/**
 * A region is read between the quantiles of its `band`: below it are the shadows of cuffs and hair, and above it shine.
 * `offset` is how that colour differs from the arms' tone on CCP's people, and the rest is how well it predicts the
 * tone of the limbs and of the chest, by area.
 */
const REGIONS = {
  arms: { band: [0.25, 0.7], offset: [0.08, 0.04, 0.09], limbs: 1, chest: 0.5 },
  legs: { band: [0.35, 0.8], offset: [-0.4, -0.4, -0.4], limbs: 0.08, chest: 0.05 },
  chest: { band: [0.45, 0.85], offset: [0, 0, 0], limbs: 0.15, chest: 0.6 },
  face: { band: [0.45, 0.85], offset: [-0.15, -0.17, -0.16], limbs: 0.4, chest: 1 },
} satisfies Record<string, { band: Pair<number>; offset: Triple; limbs: number; chest: number }>;
type Region = keyof typeof REGIONS;
type Part = 'limbs' | 'chest';

/** A region this much darker than the brightest lies in the shade of a brim or a coat, and counts for little. */
const IN_SHADE = { levels: [0.9, 1.8], trust: 0.1 } as const;

const SAMPLES = 2000;
const FEWEST_PIXELS = 20;
/** Between the 30th and 80th percentiles of log brightness, on a typical person in soft light. */
const USUAL_SPREAD = 0.95;
const MAX_HUE_SHIFT = 0.2;
/** On a typical arm, blue lies this far below green for each step that red lies above it. */
const USUAL_YELLOWNESS = 0.55;
/** This much further is a tan, and beyond it a limb looks sallow. */
const GOLDEN = 0.2;
const FLUSH_REMOVED = 0.42;
/** A face that the camera overexposed must not leave the limbs without any shading. */
const PALEST = 0.8;
/** In levels: a limb is round, however evenly the face is lit. */
const LEAST_HIGHLIGHT = 0.7;
/** Log of red over blue. */
const WARMEST = 1.95;
/** Skin with less than this share of the face's warmth is tattooed. */
const INK_WARMTH = 0.5;
/** Dark skin is seen mostly by its shine, which models it more deeply: the log brightness at which that begins and is full. */
const SHINE = { tones: [-0.9, -2.4], contrast: 0.15 } as const;
/** In square body units, body units and log brightness. */
const MORE_THAN_HANDS = 0.09;
const HAIR = 0.008;
const ROUGHEST = 0.1;
const PHOTO_NOISE = 0.02;
const NEUTRAL: Complexion = {
  tone: [-0.6, -1.25, -1.6],
  chestTone: [-0.6, -1.25, -1.6],
  response: [1, 1, 1],
  contrast: 1,
  peak: Infinity,
  shine: 0,
  roughness: 0,
};

export const perChannel = (value: (channel: 0 | 1 | 2) => number): Triple => [value(0), value(1), value(2)];

export function measureComplexion({ picture, labels, unit }: View, head: Mask): Complexion {
  const { data: skin } = shrink(withLabels(labels, ...SKIN), 0.008 * unit);
  const pixels: Record<Region, number[]> = { arms: [], legs: [], chest: [], face: [] };
  for (let index = 0; index < skin.length; index++) {
    if (!skin[index]) continue;
    const label = labels.data[index];
    pixels[
      ARMS.includes(label) ? 'arms' : LEGS.includes(label) ? 'legs' : head.data[index] ? 'face' : 'chest'
    ].push(index);
  }
  const faceWarmth = median(pixels.face.map((index) => warmthAt(picture, index)));
  const isInk = (index: number) => warmthAt(picture, index) < INK_WARMTH * faceWarmth;
  // Hands are seldom tattooed, and often as cool as ink where they are lit.
  for (const region of ['arms', 'legs'] as const)
    if (pixels[region].length > MORE_THAN_HANDS * unit ** 2)
      pixels[region] = pixels[region].filter((index) => !isInk(index));
  const readings = (Object.keys(REGIONS) as Region[])
    .filter((region) => pixels[region].length >= FEWEST_PIXELS)
    .map((region) => ({
      ...REGIONS[region],
      ...readRegion(picture, pixels[region], REGIONS[region].band),
      area: pixels[region].length,
    }));
  if (!readings.length) return NEUTRAL;
  const brightest = Math.max(...readings.map(({ level }) => level));
  const weightOf = (reading: (typeof readings)[number], part: Part) =>
    reading[part] *
    reading.area *
    lerp(1, IN_SHADE.trust, smoothstep(...IN_SHADE.levels, brightest - reading.level));
  const average = (value: (reading: (typeof readings)[number]) => number, part: Part = 'limbs') =>
    sum(readings.map((reading) => weightOf(reading, part) * value(reading))) /
    sum(readings.map((reading) => weightOf(reading, part)));
  const toneOf = (part: Part) =>
    unflushed(perChannel((channel) => average(({ tone, offset }) => tone[channel] - offset[channel], part)));
  const tone = toneOf('limbs');
  const shine = smoothstep(...SHINE.tones, lumaOf(...tone));
  return {
    tone,
    chestTone: toneOf('chest'),
    peak: Math.max(lumaOf(...tone) + LEAST_HIGHLIGHT, ...readings.map(({ peak }) => peak)),
    shine,
    roughness: pixels.arms.length > MORE_THAN_HANDS * unit ** 2 ? roughnessOf(picture, pixels.arms, unit) : 0,
    response: perChannel((channel) => average(({ response }) => response[channel])),
    contrast: average(({ contrast }) => contrast) * (1 + SHINE.contrast * shine),
  };
}

function roughnessOf({ width, data }: Pixels, pixels: number[], unit: number): number {
  const step = width * Math.max(1, Math.round(HAIR * unit));
  const levelAt = (index: number) => LOG_OF_BYTE[data[3 * index + 1]];
  const bumps = thinned(pixels).map(
    (index) => Math.abs(levelAt(index) - (levelAt(index - step) + levelAt(index + step)) / 2) || 0,
  );
  return clamp(1.5 * median(bumps) - PHOTO_NOISE, 0, ROUGHEST);
}

function thinned(pixels: number[]): number[] {
  const stride = Math.ceil(pixels.length / SAMPLES);
  return pixels.filter((_, at) => at % stride === 0);
}

const warmthAt = ({ data }: Pixels, index: number) =>
  LOG_OF_BYTE[data[3 * index]] - LOG_OF_BYTE[data[3 * index + 2]];

/**
 * Cold hands and cheeks flush pink, and skin in shadow takes on a deep red. Open skin does neither,
 * so the hue moves part of the way to the usual one, at the same brightness.
 */
function unflushed(tone: Triple): Triple {
  const [red, green, blue] = tone;
  const pinkness = blue - green + USUAL_YELLOWNESS * (red - green);
  const flush = FLUSH_REMOVED * (pinkness - clamp(pinkness, -GOLDEN * Math.abs(red - green), 0));
  const hue: Triple = [red - green - 0.5 * flush, 0, blue - green - 0.7 * flush];
  const warmth = hue[0] - hue[2];
  const strength = warmth > WARMEST ? lerp(WARMEST / warmth, 1, 0.35) : 1;
  return perChannel(
    (channel) => Math.min(lumaOf(...tone), PALEST) + strength * (hue[channel] - lumaOf(...hue)),
  );
}

function readRegion(
  { data }: Pixels,
  pixels: number[],
  band: Pair<number>,
): Coloring & { level: number; peak: number } {
  const colors = thinned(pixels).map((index) =>
    perChannel((channel) => LEVEL_OF_BYTE[data[3 * index + channel]]),
  );
  const levels = colors.map((color) => lumaOf(...color));
  const between = (low: number, high: number): Triple => {
    const [from, to] = [quantile(levels, low) - 1e-4, quantile(levels, high) + 1e-4];
    const chosen = colors.filter((_, at) => levels[at] >= from && levels[at] <= to);
    return perChannel((channel) => median(chosen.map((color) => color[channel])));
  };
  const [shadow, highlight] = [between(0.15, 0.4), between(0.65, 0.95)];
  const rise = perChannel((channel) => Math.max(0, highlight[channel] - shadow[channel]) + 0.05);
  const spread = quantile(levels, 0.8) - quantile(levels, 0.3);
  return {
    tone: between(...band),
    level: quantile(levels, 0.65),
    peak: quantile(levels, 0.95),
    response: perChannel((channel) =>
      clamp(rise[channel] / mean(rise), 1 - MAX_HUE_SHIFT, 1 + MAX_HUE_SHIFT),
    ),
    contrast: clamp(Math.sqrt(spread / USUAL_SPREAD), 0.85, 1.2),
  };
}
