/**
 * Skin is worked on as `levels`: logarithms of the light before the camera rolled its highlights off.
 * There shading simply adds, as deeply on pale skin as on dark, and the roll-off then pales what is lit.
 */
import { LINEAR_OF_BYTE, srgbOf } from '../../image/index.ts';
import type { Light } from '../types.ts';

/** With this much roll-off, CCP's arms have the same hue in light and in shade. */
const ROLL_OFF = 0.85;
const FLARE = 0.004;
/** How much deeper shading is in levels than in the photo, at a middling tone. */
export const DEEPENING = 1.35;

export const LEVEL_OF_BYTE = LINEAR_OF_BYTE.map((linear) =>
  Math.log(linear / (1 - ROLL_OFF * linear) + FLARE),
);

export function byteOfLevel(level: number): number {
  const light = Math.exp(level) - FLARE;
  return 255 * srgbOf(light / (1 + ROLL_OFF * light));
}

/** The change in level from the middle of a limb to its right edge. */
export const sideLight = ({ side }: Light): number => DEEPENING * side;
