import { clamp, smoothstep } from '../../geometry/index.ts';
import { channelOf, fill, indexesIn, maskedBlur, union, type Mask, type Pixels } from '../../image/index.ts';

/** In body units: finer changes are the cloth's weave and print, and broader ones its form. */
const BLOTCH = { finest: 0.014, broadest: 0.04 };
/** The mean contrast of the fine changes, from a plain cloth to a printed one. */
const PRINTED = [0.11, 0.155] as const;
/** The most that a plain weave differs from its mean. More is the edge of a shadow. */
const WEAVE = 0.045;
/** From 0 to 1: added to each brightness, so that noise in black cloth does not count. */
const BLACK = 0.06;

/**
 * Patches bring along the shadows and highlights of where they came from. On plain cloth, this gives the
 * `madeUp` pixels the broad brightness of the `known` ones instead, in place.
 */
export function evenCloth(painted: Pixels, known: Mask, madeUp: Mask, unit: number): void {
  const green = channelOf(painted, 1);
  const { data: local } = maskedBlur(green, union(known, madeUp), BLOTCH.finest * unit);
  const seen = indexesIn(known);
  let contrast = 0;
  for (const index of seen)
    contrast += Math.abs(green.data[index] - local[index]) / (local[index] + BLACK) / seen.length;
  const plainness = smoothstep(PRINTED[1], PRINTED[0], contrast);
  if (!plainness) return;
  const { data: broad } = fill(maskedBlur(green, known, BLOTCH.broadest * unit), known);
  for (const index of indexesIn(madeUp)) {
    const own = green.data[index] + BLACK;
    const weave = clamp(own / (local[index] + BLACK), 1 - WEAVE, 1 + WEAVE);
    const gain = 1 + plainness * ((weave * (broad[index] + BLACK)) / own - 1);
    for (let byte = 3 * index; byte < 3 * index + 3; byte++)
      painted.data[byte] = clamp(gain * (painted.data[byte] + 255 * BLACK) - 255 * BLACK, 0, 255);
  }
}
