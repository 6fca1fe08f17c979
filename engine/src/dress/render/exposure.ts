import type { Light } from '../../body/types.ts';
import { linearOf, srgbOf } from '../../image/index.ts';

/** Even black cloth shines a little, which is all that shows its creases. */
const SHEEN = 0.004;
/** Above this, whites roll off instead of clipping. */
const KNEE = 0.7;

/** Noise from -1 to 1 that depends on the pixel alone, so that the same input gives the same picture. */
export function grainAt(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash ^= hash >>> 13;
  return ((hash & 255) + ((hash >>> 8) & 255)) / 255 - 1;
}

/** The standard deviation of `grainAt`. */
export const GRAIN_SPREAD = 0.41;

/** One channel of the cloth's own sRGB colour, as this photo's light would show it at `brightness`. */
export function expose(srgb: number, channel: number, brightness: number, light: Light): number {
  const floor = (0.7 * light.black + SHEEN) * brightness * brightness * brightness;
  const lit = linearOf(srgb) * brightness * light.white * light.tint[channel] + floor;
  const over = (lit - KNEE) / (1 - KNEE);
  return srgbOf(over > 0 ? KNEE + ((1 - KNEE) * over) / (1 + over) : lit);
}
