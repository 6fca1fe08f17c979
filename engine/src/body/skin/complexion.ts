import { clamp, mean, median, quantile } from '../../geometry/index.ts';
import { LINEAR_OF_BYTE, lumaOf, shrink, withLabels, type Mask, type Triple } from '../../image/index.ts';
import { SKIN } from '../labels.ts';
import type { View } from '../view.ts';

/** How this person's skin answers to light. Colours are logarithms of linear light. */
export type Complexion = {
  tone: Triple;
  /** How fast each channel rises with brightness: shadows are redder than highlights, most of all on dark skin. */
  response: Triple;
  /** How strong the shading is, as a multiple of the usual. */
  contrast: number;
};

export const BLACK_LEVEL = 0.004;
export const LOG_OF_BYTE = LINEAR_OF_BYTE.map((linear) => Math.log(linear + BLACK_LEVEL));

const SAMPLES = 4000;
/** In square body units. With this much bare limb, the face, which has make-up and stubble, is left out. */
const ENOUGH_SKIN = 0.035;
/** Between the quartiles of log brightness, on a typical person in soft light. */
const USUAL_SPREAD = 0.5;
const MAX_HUE_SHIFT = 0.22;
const NEUTRAL: Complexion = { tone: [-1, -1.45, -1.75], response: [1, 1, 1], contrast: 1 };

export function measureComplexion({ picture, labels, unit }: View, head: Mask): Complexion {
  const { data: skin } = shrink(withLabels(labels, ...SKIN), 0.008 * unit);
  const [face, rest]: number[][] = [[], []];
  for (let index = 0; index < skin.length; index++)
    if (skin[index]) (head.data[index] ? face : rest).push(index);
  const pixels = rest.length > ENOUGH_SKIN * unit ** 2 ? rest : rest.concat(face);
  if (pixels.length < 20) return NEUTRAL;
  const stride = Math.ceil(pixels.length / SAMPLES);
  const colors = pixels
    .filter((_, at) => at % stride === 0)
    .map((index): Triple => {
      const [red, green, blue] = picture.data.subarray(3 * index);
      return [LOG_OF_BYTE[red], LOG_OF_BYTE[green], LOG_OF_BYTE[blue]];
    });
  const levels = colors.map((color) => lumaOf(...color));
  const between = (low: number, high: number): Triple => {
    const [from, to] = [quantile(levels, low), quantile(levels, high)];
    const chosen = colors.filter((_, at) => levels[at] >= from && levels[at] <= to);
    return perChannel((channel) => median(chosen.map((color) => color[channel])));
  };
  const [shadow, highlight] = [between(0.15, 0.4), between(0.65, 0.95)];
  const rise = perChannel((channel) => highlight[channel] - shadow[channel] + 0.05);
  const spread = quantile(levels, 0.8) - quantile(levels, 0.3);
  return {
    tone: between(0.35, 0.8),
    response: perChannel((channel) =>
      clamp(rise[channel] / mean(rise), 1 - MAX_HUE_SHIFT, 1 + MAX_HUE_SHIFT),
    ),
    contrast: clamp(Math.sqrt(spread / USUAL_SPREAD), 0.8, 1.35),
  };
}

export const perChannel = (value: (channel: 0 | 1 | 2) => number): Triple => [value(0), value(1), value(2)];
