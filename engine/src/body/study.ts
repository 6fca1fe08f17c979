import { mean, median } from '../geometry/index.ts';
import {
  indexesIn,
  luma,
  maskedBlur,
  planeOf,
  resizePixels,
  toLinear,
  toRgb,
  valuesIn,
  warpMask,
  type Mask,
  type Plane,
  type Rgb,
} from '../image/index.ts';
import type { View } from './view.ts';

/** A small copy of the person, for reading the light on their clothes. `brightness` is a natural logarithm. */
export type Study = { rgb: Rgb; brightness: Plane; labels: Mask; unit: number };

/** The most pixels to a body unit. */
const WORKING_UNIT = 120;
/** Added to linear light, so that noise in black cloth does not count as shade. */
const BLACK_FLOOR = 0.012;
/** In body units. */
const TEXTURE_SIGMA = 0.012;

export async function studyOf({ box, picture, labels, unit }: View): Promise<Study> {
  const zoom = Math.min(1, WORKING_UNIT / unit);
  const size = { width: Math.ceil(box.width * zoom), height: Math.ceil(box.height * zoom) };
  const rgb = toRgb(await resizePixels(picture, size));
  const { data } = luma(toLinear(rgb));
  const map = { xx: size.width / box.width, xy: 0, dx: 0, yx: 0, yy: size.height / box.height, dy: 0 };
  return {
    rgb,
    brightness: planeOf(size, (index) => Math.log(data[index] + BLACK_FLOOR)),
    labels: warpMask(labels, map, size),
    unit: unit * zoom,
  };
}

/** Added to a colour's strength, since the hue of dark cloth is mostly noise. */
const HUE_FLOOR = 0.6;

/** How far each pixel is from every shade of the cloth's usual colour, after a blur of `sigma` pixels. */
export function hueDeviation(rgb: Rgb, cloth: Mask, sigma: number): Plane {
  const soft = rgb.map((channel) => maskedBlur(channel, cloth, sigma));
  const usual = soft.map((channel) => median(valuesIn(channel, cloth)) + 0.01);
  const strength = Math.hypot(...usual);
  const [red, green, blue] = soft.map(({ data }) => data);
  return planeOf(cloth, (index) => {
    const along = (red[index] * usual[0] + green[index] * usual[1] + blue[index] * usual[2]) / strength;
    const aside = red[index] ** 2 + green[index] ** 2 + blue[index] ** 2 - along ** 2;
    return Math.sqrt(Math.max(0, aside)) / (strength + HUE_FLOOR);
  });
}

/** The mean contrast of whatever is finer than a crease: low on plain cloth, and high on a pattern. */
export function textureOf({ brightness, unit }: Study, cloth: Mask): number {
  const smooth = maskedBlur(brightness, cloth, TEXTURE_SIGMA * unit).data;
  return mean(Array.from(indexesIn(cloth), (index) => Math.abs(brightness.data[index] - smooth[index])));
}
