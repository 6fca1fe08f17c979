import { clamp, linspace, mean } from '../../../geometry/index.ts';
import { blur, newPlane, sample, type Pixels, type Plane, type Triple } from '../../../image/index.ts';

/** One of a thing's usual colours. `variance` is that of each of its tones. */
export type Swatch = { tones: Triple; color: Triple; variance: number };
/** `sharesAt` writes how common each swatch is around a pixel; the shares add up to 1. */
export type Palette = { swatches: Swatch[]; sharesAt: (x: number, y: number, into: Float32Array) => void };

const SWATCHES = 10;
const SAMPLES = 700;
const ROUNDS = 3;
/** In bytes: sensor noise and compression. */
const NOISE = 3;
/** In cells. A colour that the thing has only far away is unlikely, not impossible. */
const SPREAD = { near: 1.2, far: 5, farShare: 0.15, anywhere: 0.004 };

/** A colour that only doubtful pixels have, and that the rival has too, is most likely the rival's. `gap` is in variances. */
const BORROWED = { trust: 0.35, gap: 6, hue: 0.25, say: 0.002 };
const DEEPEST_SHADE = 0.6;

/** Brightness, which counts for less since shading changes it, and two hues. Mixed colours give mixed tones. */
export function tonesAt({ data }: Pixels, index: number): Triple {
  const [red, green, blue] = [data[3 * index], data[3 * index + 1], data[3 * index + 2]];
  return [0.17 * red + 0.28 * green + 0.1 * blue, red - green, 0.8 * blue - 0.4 * (red + green)];
}

export const squaredGap = (a: Triple, b: Triple): number =>
  (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;

type Example = { index: number; tones: Triple; weight: number; swatch: number };

/** The colours of the pixels with any `trust`, and where they occur, to within `cell` pixels. Null without any. */
export function paletteOf(picture: Pixels, trust: Plane, cell: number, rival?: Palette): Palette | null {
  const examples = examplesOf(picture, trust);
  if (!examples.length) return null;
  const swatches = cluster(picture, examples);
  const size = { width: Math.ceil(trust.width / cell), height: Math.ceil(trust.height / cell) };
  const says = swatches.map((swatch, index) =>
    rival &&
    isBorrowed(
      swatch,
      examples.filter((example) => example.swatch === index),
      rival,
    )
      ? BORROWED.say
      : 1,
  );
  const counts = swatches.map(() => newPlane(size));
  for (const { index, weight, swatch } of examples) {
    const [column, row] = [(index % trust.width) / cell, index / trust.width / cell].map(Math.floor);
    counts[swatch].data[Math.min(row, size.height - 1) * size.width + column] += says[swatch] * weight;
  }
  const maps = counts.map(spreadOut);
  return {
    swatches,
    sharesAt(x, y, into) {
      let total = 0;
      for (let swatch = 0; swatch < maps.length; swatch++)
        total += into[swatch] = sample(maps[swatch], x / cell - 0.5, y / cell - 0.5);
      for (let swatch = 0; swatch < maps.length; swatch++) into[swatch] /= total;
    },
  };
}

function isBorrowed({ tones, variance }: Swatch, examples: Example[], rival: Palette): boolean {
  const isAlike = (other: Swatch) => {
    const light = clamp(tones[0] / other.tones[0], DEEPEST_SHADE, 1);
    const shaded: Triple = [light * other.tones[0], light * other.tones[1], light * other.tones[2]];
    const vividness = Math.hypot(shaded[1], shaded[2]);
    return (
      squaredGap(tones, shaded) < BORROWED.gap * (variance + other.variance) + (BORROWED.hue * vividness) ** 2
    );
  };
  return mean(examples.map(({ weight }) => weight)) < BORROWED.trust && rival.swatches.some(isAlike);
}

function spreadOut(counts: Plane): Plane {
  const [near, far] = [blur(counts, SPREAD.near), blur(counts, SPREAD.far).data];
  const anywhere = (SPREAD.anywhere * counts.data.reduce((total, count) => total + count)) / far.length;
  return { ...near, data: near.data.map((count, cell) => count + SPREAD.farShare * far[cell] + anywhere) };
}

function examplesOf(picture: Pixels, { data }: Plane): Example[] {
  const trusted: number[] = [];
  for (let index = 0; index < data.length; index++) if (data[index] > 0) trusted.push(index);
  return linspace(0, trusted.length - 1, SAMPLES)
    .map((at) => trusted[Math.round(at)])
    .filter((index) => index !== undefined)
    .map((index) => ({ index, tones: tonesAt(picture, index), weight: data[index], swatch: 0 }));
}

/** K-means, started from colours that lie far apart. Notes each example's swatch. */
function cluster(picture: Pixels, examples: Example[]): Swatch[] {
  let centres = [examples[0].tones];
  const gaps = examples.map(() => Infinity);
  while (centres.length < SWATCHES) {
    const last = centres[centres.length - 1];
    examples.forEach(({ tones, weight }, at) => {
      gaps[at] = Math.min(gaps[at], weight * squaredGap(tones, last));
    });
    centres.push(examples[gaps.indexOf(Math.max(...gaps))].tones);
  }
  let groups: Example[][] = [];
  for (let round = 0; round < ROUNDS; round++) {
    groups = centres.map(() => []);
    for (const example of examples) groups[nearestOf(centres, example.tones)].push(example);
    groups = groups.filter((group) => group.length);
    centres = groups.map((group) => averageOf(group, ({ tones }, axis) => tones[axis]));
  }
  return groups.map((group, swatch) => {
    for (const example of group) example.swatch = swatch;
    const tones = centres[swatch];
    const [spread] = averageOf(group, (example) => squaredGap(example.tones, tones) / 3);
    const color = averageOf(group, ({ index }, channel) => picture.data[3 * index + channel]);
    return { tones, color, variance: spread + NOISE ** 2 };
  });
}

function nearestOf(centres: Triple[], tones: Triple): number {
  let nearest = 0;
  for (let index = 1; index < centres.length; index++)
    if (squaredGap(centres[index], tones) < squaredGap(centres[nearest], tones)) nearest = index;
  return nearest;
}

function averageOf(group: Example[], value: (example: Example, axis: number) => number): Triple {
  const totals: Triple = [0, 0, 0];
  let weight = 0;
  for (const example of group) {
    weight += example.weight;
    for (let axis = 0; axis < 3; axis++) totals[axis] += example.weight * value(example, axis);
  }
  return [totals[0] / weight, totals[1] / weight, totals[2] / weight];
}
