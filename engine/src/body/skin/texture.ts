import {
  clamp,
  lerp,
  linspace,
  mean,
  median,
  quantile,
  smoothstep,
  tangents,
  valueAt,
  type Pair,
  type Size,
} from '../../geometry/index.ts';
import {
  blur,
  luma,
  newPlane,
  planeOf,
  rgbOf,
  sample,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
  type Triple,
} from '../../image/index.ts';
import type { Limb } from '../types.ts';
import { DEEPENING, LEVEL_OF_BYTE } from './camera.ts';
import type { Chart } from './chart.ts';
import { perChannel, type Complexion } from './complexion.ts';
import { noiseAt } from './noise.ts';

/** Real skin at a place on a chart; its colour is in levels. */
export type Swatch = { across: number; along: number; color: Triple; weight: number };

/** One scale at which drawn skin is matched to real skin: a grid over the chart, and the evidence that it takes. */
export type Scale = Size & { doubt: number };

const SWATCHES = 5000;

const MOTTLE = { brightness: 0.032, blush: 0.03, tan: 0.035 };
/** Donors are read inside their outline, and lack the last of the turn away from the light. */
const RIM_SHADE = 0.22;
/** Skin reflects some light without colouring it. That pales the highlights, and is all that dark skin has of them. */
const SHEEN = { pale: 0.05, dark: 0.06 };
/** The same at the outline, where skin mirrors its surroundings. */
const GRAZING = 0.03;
/** How much of the photo's rim light falls on drawn skin. */
const RIM_LIGHT = 0.8;
/** The donor's shadows bring the rest of their redness along. */
const OWN_RESPONSE = 0.85;
/** In cells: the shine lies on what is brighter than its surroundings at this scale. */
const SHEEN_SCALE = 16;
/** It begins and is full at these quantiles of that relief, which are at least this far apart. */
const SHEEN_SHARES = [0.4, 0.985];
const FLATTEST = 0.2;
/** What is finer than `sigma` cells is wrinkles and blemishes, which would look like dirt if they were deepened. */
const MARKS = { sigma: 2.5, most: 1.2 };
/** In levels, from the middle of a level limb to its upper edge. */
const SKYLIGHT = 1.1;
/** In levels below the brightest real skin: where drawn skin begins to roll off. */
const PEAK_KNEE = 0.35;
const BLUSH_SHARES: Triple = [0.42, -0.25, -0.15];
const TAN_SHARES: Triple = [-0.2, -0.7, -1.5];
/** A swatch this far from the drawn colour is likely ink, hair or a wrong label, and counts half. */
const OUTLIER = { brightness: 0.75, hue: 0.5 };

export const sampleChart = (plane: Plane, across: number, along: number): number =>
  sample(plane, across * (plane.width - 1), along * (plane.height - 1));

/** Noise with blotches about `sigma` cells wide and a deviation near 1. Perfectly even skin looks like plastic. */
function mottle(size: Size, seed: number, sigma: number): Float32Array {
  return blur(
    planeOf(size, (cell) => 6 * sigma * noiseAt(seed + cell)),
    sigma,
  ).data;
}

/** How deeply a donor is modelled: the deviation of log brightness, which a few very dark cells do not sway. */
export function depthOf([, { data }]: Rgb): number {
  const level = mean(data);
  return Math.sqrt(Math.PI / 2) * mean(data.map((value) => Math.abs(value - level)));
}

/** What makes a limb round: its rims, and `light` from the right beyond what the donor stood in. */
export const roundness =
  (light: number, rims: Pair<number>) =>
  (across: number): number =>
    light * across + 0.2 * RIM_SHADE + (RIM_LIGHT * rims[Number(across > 0)] - RIM_SHADE) * across ** 4;

/**
 * A donor's shading in this person's complexion, in levels.
 * `lightAt` is log brightness to add, from -1 at the chart's left edge to 1 at its right.
 */
export function shadeSkin(
  donor: Rgb,
  { tone, response, contrast, shine, roughness }: Complexion,
  offset: Triple,
  lightAt: (across: number) => number,
): Rgb {
  const form = luma(donor);
  const [freckling, flush] = [mottle(form, 0, 0.75), mottle(form, form.data.length, 2.3)];
  const tan = mottle(form, 2 * form.data.length, 8);
  const places = linspace(-1, 1, form.width);
  const [light, grazing] = [places.map(lightAt), places.map((across) => GRAZING * across ** 4)];
  const smooth = blur(form, MARKS.sigma).data;
  const modelling = planeOf(form, (cell, x) => contrast * smooth[cell] + light[x]);
  const shading = modelling.data.map(
    (level, cell) =>
      level +
      Math.min(contrast, MARKS.most) * (form.data[cell] - smooth[cell]) +
      Math.max(MOTTLE.brightness, roughness) * freckling[cell],
  );
  const broad = blur(modelling, Math.min(SHEEN_SCALE, 0.25 * form.width)).data;
  const relief = modelling.data.map((level, cell) => level - broad[cell]);
  const [dull, glossy] = SHEEN_SHARES.map((share) => quantile(relief, share));
  const sheen = relief.map(
    (level, cell) =>
      grazing[cell % form.width] +
      lerp(SHEEN.pale, SHEEN.dark, shine) * smoothstep(dull, Math.max(glossy, dull + FLATTEST), level) ** 2,
  );
  const [lit, usualSheen] = [Math.exp(0.4 * tone[0]), median(sheen)];
  return rgbOf((channel) => {
    // The measured tone has its sheen in it already, and adding it twice would lighten dark skin.
    const measured = Math.exp(tone[channel] + offset[channel]);
    const base = Math.log(Math.max(measured - lit * usualSheen, measured / 2));
    // The donor's hue varies over the skin, but must not tint the whole.
    const tint = mean(donor[channel].data) - mean(form.data);
    return planeOf(form, (cell) => {
      const color =
        base -
        tint +
        lerp(1, response[channel], OWN_RESPONSE) * shading[cell] +
        donor[channel].data[cell] -
        form.data[cell] +
        BLUSH_SHARES[channel] * MOTTLE.blush * flush[cell] +
        TAN_SHARES[channel] * MOTTLE.tan * tan[cell];
      return Math.log(Math.exp(color) + lit * sheen[cell]);
    });
  });
}

/** Lights that add up to more than any of the person's real skin gets would bleach a limb. This rolls them off, in place. */
export function underPeak(texture: Rgb, { peak }: Complexion): Rgb {
  luma(texture).data.forEach((level, cell) => {
    const excess = level - (peak - PEAK_KNEE);
    if (excess > 0)
      for (const { data } of texture) data[cell] -= excess - PEAK_KNEE * Math.log1p(excess / PEAK_KNEE);
  });
  return texture;
}

/** Donors hang straight down. This lights the upper edge of what does not, in place. */
export function lightFromAbove(texture: Rgb, { sections }: Limb): void {
  const leanings = tangents(sections.map(({ centre }) => centre)).map(({ x }) => x);
  for (const { width, height, data } of texture) {
    for (let y = 0, cell = 0; y < height; y++) {
      const slope = SKYLIGHT * valueAt(leanings, (y / (height - 1)) * (leanings.length - 1));
      for (let x = 0; x < width; x++) data[cell++] += slope * ((2 * x) / (width - 1) - 1);
    }
  }
}

/** `shade` is what `paintSkin` will add to the texture, in log brightness, and is left out of the swatches. */
export function swatchesOf(
  picture: Pixels,
  chart: Chart,
  clear: Mask,
  unit: number,
  shade?: Plane,
): Swatch[] {
  const stride = Math.max(1, Math.round(unit / Math.sqrt(SWATCHES * 4)));
  const weight = (stride / unit) ** 2;
  const swatches: Swatch[] = [];
  for (let y = 0; y < clear.height; y += stride) {
    for (let index = y * clear.width; index < (y + 1) * clear.width; index += stride) {
      if (!clear.data[index]) continue;
      const color = perChannel(
        (channel) => LEVEL_OF_BYTE[picture.data[3 * index + channel]] - DEEPENING * (shade?.data[index] ?? 0),
      );
      swatches.push({
        across: clamp(chart.across.data[index], 0, 1),
        along: clamp(chart.along.data[index], 0, 1),
        color,
        weight,
      });
    }
  }
  return swatches;
}

/** Shifts the texture, in place, towards the swatches: broadly first, then ever more closely near them. */
export function matchSwatches(texture: Rgb, swatches: Swatch[], scales: Scale[]): Rgb {
  if (!swatches.length) return texture;
  for (const scale of scales) {
    const weights = newPlane(scale);
    const errors = rgbOf(() => newPlane(scale));
    for (const { across, along, color, weight } of swatches) {
      const cell =
        Math.round(along * (scale.height - 1)) * scale.width + Math.round(across * (scale.width - 1));
      const error = perChannel((channel) => color[channel] - sampleChart(texture[channel], across, along));
      const trusted =
        weight / (1 + (error[1] / OUTLIER.brightness) ** 2 + ((error[0] - error[2]) / OUTLIER.hue) ** 4);
      weights.data[cell] += trusted;
      for (let channel = 0; channel < 3; channel++) errors[channel].data[cell] += trusted * error[channel];
    }
    const evidence = blur(weights, 0.9).data;
    texture.forEach(({ width, height, data }, channel) => {
      const shift = blur(errors[channel], 0.9);
      shift.data.forEach((total, cell) => (shift.data[cell] = total / (evidence[cell] + scale.doubt)));
      for (let y = 0, index = 0; y < height; y++) {
        for (let x = 0; x < width; x++, index++)
          data[index] += sampleChart(shift, x / (width - 1), y / (height - 1));
      }
    });
  }
  return texture;
}
