import { clamp, mean, quantile, smoothstep, type Box } from '../geometry/index.ts';
import {
  area,
  blur,
  grow,
  maskedBlur,
  maskOf,
  newPlane,
  planeOf,
  resize,
  shrink,
  valuesIn,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../image/index.ts';
import { hueDeviation, textureOf, type Study } from './study.ts';
import { FOLD_SCALE, Label, type Folds } from './types.ts';

const DONORS = [Label.top, Label.dress, Label.legwear];
/** Lengths are in body units, and brightness in natural logarithms. */
const SEAM_MARGIN = 0.015;
const CREASE_SIGMAS = { fine: 0.016, broad: 0.085 };
const HUE_SIGMA = 0.009;
const USUAL_DEPTH = 0.08;
const PRINT_CONTRAST = 0.65;
const PRINT_HUE = 0.09;
const PRINT_MARGIN = 0.035;
/** Cloth counts as plain below the first value and as patterned above the second. */
const PLAIN = { texture: [0.08, 0.14], hue: [0.035, 0.06] } as const;

type Creases = { shading: Plane; trust: Plane };

/** The creases of plain clothes, which new clothes on the same body would have too. Prints are not mistaken for them. */
export function findFolds(study: Study, box: Box): Folds {
  const { labels, unit } = study;
  const creases = { shading: newPlane(labels), trust: newPlane(labels) };
  for (const label of DONORS) {
    const cloth = shrink(withLabels(labels, label), SEAM_MARGIN * unit);
    if (area(cloth) > 0.03 * unit ** 2) addCreases(creases, study, cloth);
  }
  const [shading, trust] = [resize(creases.shading, box).data, resize(creases.trust, box).data];
  const data = new Uint8ClampedArray(2 * trust.length);
  for (let index = 0; index < trust.length; index++) {
    data[2 * index] = 128 + FOLD_SCALE * shading[index];
    data[2 * index + 1] = 255 * trust[index];
  }
  return { ...box, data: new Uint8Array(data.buffer) };
}

function addCreases(creases: Creases, study: Study, cloth: Mask): void {
  const { rgb, brightness, unit } = study;
  const hue = hueDeviation(rgb, cloth, HUE_SIGMA * unit);
  const plainness =
    (1 - smoothstep(...PLAIN.texture, textureOf(study, cloth))) *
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
  blur(plain, 0.012 * unit).data.forEach((inside, index) => {
    if (inside < 0.5) return;
    creases.trust.data[index] = plainness * smoothstep(0.55, 0.95, inside);
    creases.shading.data[index] = clamp(gain * relief.data[index], -0.2, 0.15);
  });
}
