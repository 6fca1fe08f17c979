import { newPlane, planeOf, type Pixels, type Plane, type Rgb } from '../../image/index.ts';
import { byteOfLevel } from './camera.ts';
import type { Chart } from './chart.ts';
import { noiseAt } from './noise.ts';
import { sampleChart } from './texture.ts';

/** Coverage of the skin that is drawn, and of the photo's own skin on top of it; `shade` is log brightness for the drawn. */
export type SkinLayers = { drawn: Plane; real: Plane; shade?: Plane };

export type Painting = { picture: Pixels; coverage: Plane };

/** In pixels: how far outside its outline skin is painted. */
export const BLEED = 6;

/** Skin's shadows are redder than its lights. */
const SHADE_IN_SRGB = [0.39, 0.47, 0.52];

export function paintSkin(
  picture: Pixels,
  chart: Chart,
  texture: Rgb,
  { drawn, real, shade }: SkinLayers,
  grain: number,
): Painting {
  const colors = texture.map((plane) => planeOf(plane, (cell) => byteOfLevel(plane.data[cell])));
  const bytes = new Uint8ClampedArray(picture.data);
  const coverage = newPlane(picture);
  for (let index = 0; index < coverage.data.length; index++) {
    const added = drawn.data[index] * (1 - real.data[index]);
    coverage.data[index] = real.data[index] + added;
    // Skin is also drawn just outside the outline, or compression would smear the old clothes into its edge.
    if (real.data[index] >= 1 || (!added && chart.depth.data[index] <= -BLEED)) continue;
    const share = coverage.data[index] ? added / coverage.data[index] : 1;
    const noise = 255 * grain * noiseAt(index);
    for (let channel = 0; channel < 3; channel++) {
      const lit = shade?.data[index] ? Math.exp(SHADE_IN_SRGB[channel] * shade.data[index]) : 1;
      const painted =
        lit * sampleChart(colors[channel], chart.across.data[index], chart.along.data[index]) + noise;
      bytes[3 * index + channel] += (painted - bytes[3 * index + channel]) * share;
    }
  }
  return { picture: { ...picture, data: new Uint8Array(bytes.buffer) }, coverage };
}
