import { smoothstep } from '../geometry/index.ts';
import type { Models } from '../models/index.ts';

/** From 0 to 1: that the sun shines on the person's front, and that it is behind them. */
export type Daylight = { sun: number; backlight: number };

/** The probe's scores that nine in ten other photos stay under, and that half of those of its kind reach. */
const SCORES = { sun: [0.26, 0.7], backlight: [0.24, 0.5] } as const;

/** `summary` is the backbone's, of the person and the ground at their feet. */
export async function readDaylight(models: Models, summary: Float32Array): Promise<Daylight> {
  const probe = await models.network('daylight.onnx');
  const [sun, backlight] = (await probe({ summary: { data: summary, dims: [1, summary.length] } })).scores
    .data;
  return { sun: smoothstep(...SCORES.sun, sun), backlight: smoothstep(...SCORES.backlight, backlight) };
}
