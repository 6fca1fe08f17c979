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
  valuesIn,
  type Grid,
  type Plane,
} from '../../engine/src/image/index.ts';
import type { Unwrapped } from './unwrap.ts';

/** Each sample's own level and side light are estimated against the last round's maps. */
const ROUNDS = 5;
const LEAST_SAMPLES = 4;
const OUTLIER = 0.6;
/** In cells of the map: what is finer than this comes from the donor. */
const DETAIL_SIGMA = 11;
const DETAIL_STRENGTH = 0.075;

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

export function averageSkin(samples: Unwrapped[], donors: Unwrapped[]): SkinMap {
  const size = samples[0].seen;
  const at = (cell: number) => samples.flatMap(({ seen }, sample) => (seen.data[cell] ? [sample] : []));
  const witnesses = Array.from(size.data, (_, cell) => at(cell));
  const known = maskOf(size, (cell) => witnesses[cell].length >= LEAST_SAMPLES);
  const confidence = planeOf(size, (cell) => known.data[cell] * Math.min(1, witnesses[cell].length / 40));
  const finish = (plane: Plane, sigma: number) => fill(maskedBlur(plane, confidence, sigma), confidence);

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
      0.9,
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
  return { form, sideLight, blush: finish(blush, 2), detail: detailOf(donors, form) };
}

/** Each donor fills what the ones before it do not show. */
function detailOf(donors: Unwrapped[], form: Plane): Plane {
  const detail = newPlane(form);
  for (const { brightness, seen } of donors.toReversed()) {
    const rest = planeOf(form, (cell) => brightness.data[cell] - form.data[cell]);
    const [near, broad] = [maskedBlur(rest, seen, 0.8), maskedBlur(rest, seen, DETAIL_SIGMA)];
    const relief = planeOf(form, (cell) => near.data[cell] - broad.data[cell]);
    const strength = Math.sqrt(mean(valuesIn(relief, seen).map((value) => value ** 2)));
    blur(seen, 3).data.forEach((inside, cell) => {
      const own = DETAIL_STRENGTH * clamp(relief.data[cell] / strength, -2.5, 2.2);
      detail.data[cell] += (own - detail.data[cell]) * smoothstep(0.55, 1, inside);
    });
  }
  return detail;
}
