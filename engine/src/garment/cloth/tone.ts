import { quantile, smoothstep } from '../../geometry/index.ts';
import { LINEAR_OF_BYTE, srgbOf, type Mask, type Pixels, type Triple } from '../../image/index.ts';
import type { NamedColor } from '../tags/color.ts';

/** In linear light: black and white cloth as a shop photographs them. */
const BLACK = 0.014;
const WHITE = 0.8;
const CORRECTED = { black: 0.72, cast: 0.9, white: 0.8 };
/** Chances of the name. Cloth that may as well be navy or pale grey keeps the colour that it shows. */
const SURE = [0.45, 0.8] as const;
const MOST_GAIN = 1.9;
/** The lit side of a fold must not burn out. */
const HIGHLIGHTS = 0.85;
const SAMPLING = 53;

function levelOf({ data }: Pixels, mask: Mask, channel: number, share: number): number {
  const values: number[] = [];
  for (let index = 0; index < mask.data.length; index += SAMPLING)
    if (mask.data[index]) values.push(data[3 * index + channel]);
  return LINEAR_OF_BYTE[Math.round(quantile(values, share))];
}

function lookedUp(from: Uint8Array, red: Uint8Array, green: Uint8Array, blue: Uint8Array): Uint8Array {
  const to = new Uint8Array(from.length);
  for (let index = 0; index < to.length; index += 3) {
    to[index] = red[from[index]];
    to[index + 1] = green[from[index + 1]];
    to[index + 2] = blue[from[index + 2]];
  }
  return to;
}

/**
 * Undoes the room's lamp by the gains in `balance`. A phone also exposes for grey, so black cloth comes out charcoal
 * or brown, and white cloth dull. Black is corrected by taking light away and white by a gain, which leaves a print
 * of the opposite tone as it is.
 */
export function restoreTone(picture: Pixels, mask: Mask, balance: Triple, main?: NamedColor): Pixels {
  const [black, white] = ['black', 'white'].map((tone) =>
    main?.color === tone ? smoothstep(...SURE, main.chance) : 0,
  );
  const medians = balance.map((lamp, channel) => lamp * levelOf(picture, mask, channel, 0.5));
  const darkest = Math.min(...medians);
  const room = 1 / (balance[1] * levelOf(picture, mask, 1, HIGHLIGHTS));
  const whitest = Math.min(WHITE, Math.min(room, MOST_GAIN) * medians[1]);
  const [red, green, blue] = medians.map((seen, channel) => {
    const cast = CORRECTED.cast * (seen - darkest);
    const veil = black * (cast + CORRECTED.black * Math.max(0, darkest - BLACK));
    const gain = Math.max(1, whitest / (seen + 1e-6)) ** (white * CORRECTED.white);
    return Uint8Array.from(LINEAR_OF_BYTE, (photographed) => {
      const light = balance[channel] * photographed;
      // The veil fades out below the cloth's own tone, so that its folds are not crushed.
      return 255 * srgbOf(gain * (light - veil * Math.min(1, light / (seen + 1e-6)))) + 0.5;
    });
  });
  const data = lookedUp(picture.data, red, green, blue);
  return { width: picture.width, height: picture.height, channels: 3, data };
}
