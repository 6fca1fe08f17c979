import { clamp, mean, median, quantile, smoothstep } from '../geometry/index.ts';
import {
  area,
  blur,
  grow,
  luma,
  maskedBlur,
  maskOf,
  newPlane,
  planeOf,
  resize,
  resizePixels,
  shrink,
  toLinear,
  toRgb,
  valuesIn,
  warpMask,
  withLabels,
  without,
  type Mask,
  type Plane,
  type Rgb,
} from '../image/index.ts';
import { FOLD_SCALE, Label, type Folds } from './types.ts';
import type { View } from './view.ts';

/** Creases are found on a copy in which a body unit has at most this many pixels. */
const WORKING_UNIT = 120;
const DONORS = [Label.top, Label.dress, Label.legwear];
/** Lengths are in body units, and brightness in natural logarithms. */
const SEAM_MARGIN = 0.015;
const CREASE_SIGMAS = { fine: 0.016, broad: 0.085 };
const USUAL_DEPTH = 0.1;
const PRINT_CONTRAST = 0.65;
const PRINT_HUE = 0.09;
const PRINT_MARGIN = 0.035;
/** Cloth counts as plain below the first value and as patterned above the second. */
const PLAIN = { texture: [0.08, 0.14], hue: [0.035, 0.06] } as const;

type Creases = { shading: Plane; trust: Plane };

/** The creases of plain clothes, which new clothes on the same body would have too. Prints are not mistaken for them. */
export async function findFolds({ box, picture, labels, unit }: View): Promise<Folds> {
  const zoom = Math.min(1, WORKING_UNIT / unit);
  const size = { width: Math.ceil(box.width * zoom), height: Math.ceil(box.height * zoom) };
  const rgb = toRgb(await resizePixels(picture, size));
  const small = warpMask(
    labels,
    { xx: size.width / box.width, xy: 0, dx: 0, yx: 0, yy: size.height / box.height, dy: 0 },
    size,
  );
  const brightness = luma(toLinear(rgb));
  brightness.data.forEach((value, index) => (brightness.data[index] = Math.log(value + 0.012)));
  const creases = { shading: newPlane(size), trust: newPlane(size) };
  for (const label of DONORS) {
    const cloth = shrink(withLabels(small, label), SEAM_MARGIN * unit * zoom);
    if (area(cloth) > 0.03 * (unit * zoom) ** 2) addCreases(creases, rgb, brightness, cloth, unit * zoom);
  }
  const [shading, trust] = [resize(creases.shading, box).data, resize(creases.trust, box).data];
  const data = new Uint8ClampedArray(2 * trust.length);
  for (let index = 0; index < trust.length; index++) {
    data[2 * index] = 128 + FOLD_SCALE * shading[index];
    data[2 * index + 1] = 255 * trust[index];
  }
  return { ...box, data: new Uint8Array(data.buffer) };
}

function addCreases(creases: Creases, rgb: Rgb, brightness: Plane, cloth: Mask, unit: number): void {
  const hue = hueDeviation(rgb, cloth);
  const smooth = maskedBlur(brightness, cloth, 0.012 * unit).data;
  const texture = mean(
    valuesIn(
      planeOf(cloth, (index) => Math.abs(brightness.data[index] - smooth[index])),
      cloth,
    ),
  );
  const plainness =
    (1 - smoothstep(...PLAIN.texture, texture)) *
    (1 - smoothstep(...PLAIN.hue, quantile(valuesIn(hue, cloth), 0.85)));
  if (!plainness) return;

  const surroundings = maskedBlur(brightness, cloth, CREASE_SIGMAS.broad * unit).data;
  const print = maskOf(
    cloth,
    (index) =>
      cloth.data[index] &&
      (Math.abs(brightness.data[index] - surroundings[index]) > PRINT_CONTRAST ||
        hue.data[index] > PRINT_HUE),
  );
  const plain = without(cloth, grow(print, PRINT_MARGIN * unit));
  if (!area(plain)) return;
  const near = maskedBlur(brightness, plain, CREASE_SIGMAS.fine * unit);
  const broad = maskedBlur(brightness, plain, CREASE_SIGMAS.broad * unit);
  const relief = planeOf(cloth, (index) => near.data[index] - broad.data[index]);
  const gain = clamp(
    USUAL_DEPTH / Math.sqrt(mean(valuesIn(relief, plain).map((depth) => depth ** 2))),
    0.4,
    1.4,
  );
  const level = median(valuesIn(broad, plain));
  blur(plain, 0.012 * unit).data.forEach((inside, index) => {
    if (inside < 0.5) return;
    creases.trust.data[index] = plainness * smoothstep(0.55, 0.95, inside);
    creases.shading.data[index] =
      clamp(gain * relief.data[index], -0.3, 0.15) + 0.6 * clamp(broad.data[index] - level, -0.6, 0.35);
  });
}

/** How far each pixel's hue is from the cloth's usual one. */
function hueDeviation([red, green, blue]: Rgb, cloth: Mask): Plane {
  const [reds, blues] = [red, blue].map(({ data }) =>
    blur(
      planeOf(
        cloth,
        (index) => data[index] / (red.data[index] + green.data[index] + blue.data[index] + 0.25),
      ),
      1.1,
    ),
  );
  const [usualRed, usualBlue] = [median(valuesIn(reds, cloth)), median(valuesIn(blues, cloth))];
  return planeOf(
    cloth,
    (index) => 1.1 * Math.sqrt((reds.data[index] - usualRed) ** 2 + (blues.data[index] - usualBlue) ** 2),
  );
}
