import { clamp, lerp } from './scalar.ts';

/** `count` evenly spaced values, both ends included. */
export const linspace = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => lerp(from, to, index / (count - 1)));

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total;
}

export const mean = (values: ArrayLike<number>): number => sum(values) / values.length;

/** The value at a fractional index, held at both ends. */
export function valueAt(values: ArrayLike<number>, index: number): number {
  const held = clamp(index, 0, values.length - 1);
  const before = Math.floor(held);
  return before === held ? values[before] : lerp(values[before], values[before + 1], held - before);
}

/** `share` runs from 0 to 1. NaN when there are no values. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  values.length ? valueAt(Float32Array.from(values).sort(), share * (values.length - 1)) : NaN;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export function softmax(logits: number[]): number[] {
  const highest = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - highest));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

export function argMax(values: ArrayLike<number>): number {
  let best = 0;
  for (let index = 1; index < values.length; index++) if (values[index] > values[best]) best = index;
  return best;
}

export const argMin = (values: readonly number[]): number => argMax(values.map((value) => -value));

/** The fractional index at which the ascending `stops` reach `value`, held at both ends. */
export function indexOfValue(stops: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = stops.length - 1;
  if (value <= stops[low]) return low;
  if (value >= stops[high]) return high;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (stops[middle] <= value) low = middle;
    else high = middle;
  }
  return low + (value - stops[low]) / (stops[high] - stops[low]);
}

/** Piecewise linear through (`stops`, `values`), held at both ends. `stops` ascend. */
export const interpolate = (at: number, stops: ArrayLike<number>, values: ArrayLike<number>): number =>
  valueAt(values, indexOfValue(stops, at));

/** Weights from -radius to radius that sum to 1. */
export function gaussianKernel(sigma: number, radius = Math.max(1, Math.round(3 * sigma))): number[] {
  const weights = linspace(-radius, radius, 2 * radius + 1).map((at) => Math.exp(-0.5 * (at / sigma) ** 2));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

function convolve(length: number, kernel: number[], read: (index: number) => number): number[] {
  const radius = (kernel.length - 1) / 2;
  return Array.from({ length }, (_, index) =>
    kernel.reduce((total, weight, tap) => total + weight * read(index + tap - radius), 0),
  );
}

/** Gaussian smoothing that keeps both end values and their slopes. */
export function smoothSeries(values: readonly number[], sigma: number): number[] {
  const last = values.length - 1;
  if (last < 2) return [...values];
  return convolve(values.length, gaussianKernel(sigma, Math.min(last, Math.ceil(3 * sigma))), (index) => {
    if (index < 0) return 2 * values[0] - values[-index];
    return index > last ? 2 * values[last] - values[2 * last - index] : values[index];
  });
}

/** Gaussian smoothing in which the ends are averaged like the rest. */
export const blurSeries = (values: readonly number[], sigma: number): number[] =>
  convolve(values.length, gaussianKernel(sigma), (index) => valueAt(values, index));

export const medianFilter = (values: readonly number[], radius: number): number[] =>
  values.map((_, index) =>
    median(
      linspace(index - radius, index + radius, 2 * radius + 1).map((at) => valueAt(values, Math.round(at))),
    ),
  );
