/** Makes up what a donor's clothes hid, from the average of everyone who shows that part. */
import { mean, median, smoothstep } from '../../engine/src/geometry/index.ts';
import {
  blur,
  fill,
  maskedBlur,
  planeOf,
  rgbOf,
  valuesIn,
  type Grid,
  type Mask,
  type Plane,
  type Rgb,
} from '../../engine/src/image/index.ts';
import type { Unwrapped } from './unwrap.ts';

export type Sample = Pick<Unwrapped, 'shading' | 'seen'>;

/** Carries what is `known` on over the rest. */
type Spread = (plane: Plane, known: Grid) => Plane;

/** The average is made up wherever no more people than this show their skin. */
const FEW = 4;
const ROUNDS = 3;
const FEWEST_CELLS = 200;
/** In cells: what is broader than this is light, and what is finer is anatomy. */
const BROAD = 5;

const difference = (from: Plane, other: Plane) => planeOf(from, (cell) => from.data[cell] - other.data[cell]);

/** Each person shows another part, and so their levels are found together with the average. */
export function averageOf(everyone: Sample[], sigma: number, spread: Spread = fill): Rgb {
  const samples = everyone.filter(({ seen }) => valuesIn(seen, seen).length > FEWEST_CELLS);
  const [{ seen: size }] = samples;
  const showing = Array.from(size.data, (_, cell) =>
    samples.flatMap(({ seen }, index) => (seen.data[cell] ? [index] : [])),
  );
  const trust = planeOf(size, (cell) => smoothstep(FEW, 3 * FEW, showing[cell].length));
  return rgbOf((channel) => {
    let average = planeOf(size, () => 0);
    for (let round = 0; round < ROUNDS; round++) {
      const levels = samples.map(({ shading, seen }) =>
        median(valuesIn(difference(shading[channel], average), seen)),
      );
      average = planeOf(
        size,
        (cell) =>
          median(showing[cell].map((index) => samples[index].shading[channel].data[cell] - levels[index])) ||
          0,
      );
    }
    return blur(spread(average, trust), sigma);
  });
}

/** From 0 at the edge of what was seen to 1 well inside it. */
export function wellInside(seen: Mask): Plane {
  const { data } = blur(seen, 2.5);
  return planeOf(seen, (cell) => seen.data[cell] * smoothstep(0.5, 0.95, data[cell]));
}

/** `kept` is how much of the donor's departure from the average stays, in its light and in its detail. */
export function completed(
  { shading, seen }: Sample,
  average: Rgb,
  kept: { light: number; detail: number },
  spread: Spread = fill,
): Rgb {
  const inside = wellInside(seen).data;
  return rgbOf((channel) => {
    const own = difference(shading[channel], average[channel]);
    const level = mean(valuesIn(own, seen));
    const light = blur(spread(maskedBlur(own, seen, BROAD), seen), BROAD / 2).data;
    return planeOf(
      seen,
      (cell) =>
        average[channel].data[cell] +
        kept.light * (light[cell] - level) +
        kept.detail * inside[cell] * (own.data[cell] - light[cell]),
    );
  });
}
