/** Turns many unwrapped limbs or chests into one `SkinMap`. */
import type { SkinMap } from '../../engine/src/body/skin/maps.ts';
import { clamp, mean, smoothstep } from '../../engine/src/geometry/index.ts';
import {
  blur,
  fill,
  maskedBlur,
  maskOf,
  newPlane,
  planeOf,
  shrink,
  valuesIn,
  type Mask,
  type Grid,
  type Plane,
} from '../../engine/src/image/index.ts';
import type { Unwrapped } from './unwrap.ts';

/** Each sample's own level and side light are estimated against the last round's maps. */
const ROUNDS = 5;
const LEAST_SAMPLES = 14;
const OUTLIER = 0.6;
/** In cells of the map: what is finer than this comes from the donor. */
const DETAIL_SIGMA = 16;
const DETAIL_STRENGTH = 0.11;

export function mirrored<Kind extends Grid>(grid: Kind): Kind {
  return {
    ...grid,
    data: grid.data.map((_, index) => grid.data[index + grid.width - 1 - 2 * (index % grid.width)]),
  };
}

/** Least squares for `values = level + slope * basis`, over the pairs given. */
function fitLine(basis: number[], values: number[], stiffness: number): { level: number; slope: number } {
  const [meanBasis, meanValue] = [mean(basis), mean(values)];
  const spread = mean(basis.map((value) => (value - meanBasis) ** 2));
  const slope =
    mean(basis.map((value, index) => (value - meanBasis) * (values[index] - meanValue))) /
    (spread + stiffness);
  return { level: meanValue - slope * meanBasis, slope };
}

function lightOf({ brightness, seen }: Unwrapped, form: Plane, sideLight: Plane) {
  const rest = planeOf(form, (index) => brightness.data[index] - form.data[index]);
  return fitLine(valuesIn(sideLight, seen), valuesIn(rest, seen), 0.01);
}

export function averageSkin(samples: Unwrapped[]): Omit<SkinMap, 'detail'> {
  const size = samples[0].seen;
  const at = (cell: number) => samples.flatMap(({ seen }, sample) => (seen.data[cell] ? [sample] : []));
  const witnesses = Array.from(size.data, (_, cell) => at(cell));
  const known = maskOf(size, (cell) => witnesses[cell].length >= LEAST_SAMPLES);
  const confidence = planeOf(size, (cell) => known.data[cell] * Math.min(1, witnesses[cell].length / 40));
  const finish = (plane: Plane, sigma: number) => {
    const smooth = maskedBlur(plane, confidence, sigma);
    return samples[0].part === 'trunk' ? fill(smooth, known) : continueUpwards(smooth, known);
  };

  const ramp = planeOf(size, (_, x) => (2 * x) / (size.width - 1) - 1);
  let [form, sideLight] = [newPlane(size), ramp];
  for (let round = 0; round < ROUNDS; round++) {
    const lights = samples.map((sample) => lightOf(sample, form, sideLight));
    const lines = witnesses.map((seenBy, cell) => {
      if (!known.data[cell]) return { level: 0, slope: 0 };
      const slopes = seenBy.map((sample) => lights[sample].slope);
      const errors = seenBy.map((sample, index) => {
        const expected = lights[sample].level + form.data[cell] + slopes[index] * ramp.data[cell];
        return clamp(samples[sample].brightness.data[cell] - expected, -OUTLIER, OUTLIER);
      });
      const { level, slope } = fitLine(slopes, errors, 0.02);
      return { level: form.data[cell] + level, slope: ramp.data[cell] + slope };
    });
    form = finish(
      planeOf(size, (cell) => lines[cell].level),
      1.5,
    );
    sideLight = finish(
      planeOf(size, (cell) => lines[cell].slope),
      2,
    );
  }

  const usualBlush = samples.map(({ blush, seen }) => mean(valuesIn(blush, seen)));
  const blush = planeOf(
    size,
    (cell) =>
      mean(witnesses[cell].map((sample) => samples[sample].blush.data[cell] - usualBlush[sample])) || 0,
  );
  return { form, sideLight, blush: finish(blush, 2) };
}

/** Hardly any photo shows the top of a thigh or the inside of a shoulder, so the skin below stands in. */
function continueUpwards(plane: Plane, known: Mask): Plane {
  const { width, height, data } = plane;
  const usable = shrink(known, 6).data;
  for (let cell = (height >> 1) * width; cell >= 0; cell--)
    if (!usable[cell]) data[cell] = data[cell + width];
  return blur(plane, 1);
}

/** One person's knee or elbow, tendons and muscles. */
export function detailOf({ brightness, seen }: Unwrapped): Plane {
  const [near, broad] = [maskedBlur(brightness, seen, 0.7), maskedBlur(brightness, seen, DETAIL_SIGMA)];
  const relief = planeOf(seen, (cell) => near.data[cell] - broad.data[cell]);
  const strength = Math.sqrt(mean(valuesIn(relief, seen).map((value) => value ** 2)));
  const inside = blur(seen, 3).data;
  return planeOf(
    seen,
    (cell) =>
      DETAIL_STRENGTH * smoothstep(0.6, 1, inside[cell]) * clamp(relief.data[cell] / strength, -2.5, 2.2),
  );
}
