import { median, quantile } from '../../geometry/index.ts';
import type { View } from '../view.ts';
import { LOG_OF_BYTE } from './complexion.ts';

/** In body units: the bands below a hem that are compared, and the longest shadow. */
const BAND = 0.025;
const BANDS = 9;
/** In log brightness: a band this much darker than the lit skin is in shadow. */
const DARKER = 0.6;
/** Real skin fades in over this many times the shadow's length, so that little of the shadow is left. */
const FADE = 1.7;
const FEWEST_PIXELS = 12;

/** In pixels, and `least` or more: how far below the old hem real `skin` is replaced. In the sun its shadow is long. */
export function hemShadowOf(
  { picture, unit }: View,
  skin: Uint8Array,
  toHem: Float32Array,
  least: number,
): number {
  const bands = Array.from({ length: BANDS }, (): number[] => []);
  for (let index = 0; index < skin.length; index += 3) {
    if (skin[index])
      bands[Math.floor(toHem[index] / (BAND * unit))]?.push(LOG_OF_BYTE[picture.data[3 * index + 1]]);
  }
  const levels = bands.map((band) => (band.length < FEWEST_PIXELS ? -Infinity : median(band)));
  const lit = quantile(levels.filter(Number.isFinite), 0.85);
  return Math.max(least, FADE * BAND * unit * levels.findIndex((level) => level > lit - DARKER));
}
