import { newPlane, planeOf, srgbOf, type Plane, type Rgb } from '../../image/index.ts';
import type { ColorPatch } from '../types.ts';
import { colorPatch, type View } from '../view.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import { BLACK_LEVEL } from './complexion.ts';
import { sampleChart } from './texture.ts';

/** Coverage of the skin that is drawn, and of the photo's own skin on top of it. */
export type SkinLayers = { drawn: Plane; real: Plane };

/** From -1 to 1, and always the same at one pixel. */
function noiseAt(index: number): number {
  const mixed = Math.imul(index ^ (index >>> 7), 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) / 2 ** 31;
}

export function paintSkin(
  view: View,
  chart: Chart,
  texture: Rgb,
  { drawn, real }: SkinLayers,
  grain: number,
): ColorPatch {
  const { picture } = view;
  const colors = texture.map((plane) =>
    planeOf(plane, (index) => 255 * srgbOf(Math.exp(plane.data[index]) - BLACK_LEVEL)),
  );
  const bytes = new Uint8ClampedArray(picture.data);
  const coverage = newPlane(picture);
  for (let index = 0; index < coverage.data.length; index++) {
    const added = drawn.data[index] * (1 - real.data[index]);
    coverage.data[index] = real.data[index] + added;
    // Skin is also drawn just outside the outline, or compression would smear the old clothes into its edge.
    if (real.data[index] >= 1 || (!added && chart.depth.data[index] <= UNCHARTED)) continue;
    const share = coverage.data[index] ? added / coverage.data[index] : 1;
    const noise = 255 * Math.sqrt(3) * grain * noiseAt(index);
    for (let channel = 0; channel < 3; channel++) {
      const painted = sampleChart(colors[channel], chart.across.data[index], chart.along.data[index]) + noise;
      bytes[3 * index + channel] += (painted - bytes[3 * index + channel]) * share;
    }
  }
  return colorPatch(view, { ...picture, data: new Uint8Array(bytes.buffer) }, coverage);
}
