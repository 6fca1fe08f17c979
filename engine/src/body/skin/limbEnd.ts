/** A limb's texture goes on past the wrist or ankle, to where a cuff or a shoe hid the back of the hand or the instep. */
import { lerp, median, smoothstep, sum } from '../../geometry/index.ts';
import { blur, planeOf, rgbOf, type Rgb } from '../../image/index.ts';
import type { Chart } from './chart.ts';
import { sampleChart, type Swatch } from './texture.ts';

/** Along the limb: where its texture ends, and the last of a donor that is free of their own hand or shoe. */
const SPAN = 1.2;
const DONOR_END = { from: 0.93, to: 0.98 };
/** In cells. */
const SMOOTHING = 2;
/** Along the limb, and in square body units. */
const OWN_COLOR = { from: 0.45, to: 1.08, doubt: 0.0008 };

/** The height on the texture of a place along the limb. */
export const onTexture = (along: number): number => along / SPAN;

export function textureChart(chart: Chart): Chart {
  const data = chart.along.data.slice();
  for (let index = 0; index < data.length; index++) data[index] /= SPAN;
  return { ...chart, along: { ...chart.along, data } };
}

/** Lengthens a donor's limb with its own smoothed mirror image. */
export function withEnd(texture: Rgb): Rgb {
  const [{ width, height }] = texture;
  return rgbOf((channel) => {
    const smooth = blur(texture[channel], SMOOTHING).data;
    const turn = Math.round(DONOR_END.from * height);
    return planeOf({ width, height: Math.round(SPAN * height) }, (cell, x, y) => {
      if (y <= turn) return texture[channel].data[cell];
      const share = smoothstep(DONOR_END.from, DONOR_END.to, y / height);
      const mirrored = smooth[(2 * turn - y) * width + x];
      return share < 1 ? lerp(texture[channel].data[cell], mirrored, share) : mirrored;
    });
  });
}

/** A hand or foot often has a colour of its own. In place, the limb takes it on over half its length, and not in a band. */
export function blendTowardsEnd(texture: Rgb, swatches: Swatch[]): void {
  const evidence = sum(swatches.map(({ weight }) => weight));
  if (!evidence) return;
  texture.forEach((plane, channel) => {
    const errors = swatches.map(
      ({ across, along, color }) => color[channel] - sampleChart(plane, across, along),
    );
    const shift = (median(errors) * evidence) / (evidence + OWN_COLOR.doubt);
    plane.data.forEach((level, cell) => {
      const along = (SPAN * cell) / plane.data.length;
      plane.data[cell] = level + shift * smoothstep(OWN_COLOR.from, OWN_COLOR.to, along);
    });
  });
}
