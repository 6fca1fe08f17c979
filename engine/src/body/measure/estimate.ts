import { blurSeries, sum } from '../../geometry/index.ts';

/** One reading along a limb or the trunk; a weight of 0 means that nothing could be seen there. */
export type Reading = { value: number; weight: number };

export const UNSEEN: Reading = { value: 0, weight: 0 };

/** Smooths the readings. Where they are sparse it leans to `usual`, which counts as `doubt` of a reading. */
export function smoothReadings(readings: Reading[], sigma: number, usual: number, doubt: number): number[] {
  const totals = blurSeries(
    readings.map(({ value, weight }) => value * weight),
    sigma,
  );
  const weights = blurSeries(
    readings.map(({ weight }) => weight),
    sigma,
  );
  return totals.map((total, index) => (total + doubt * usual) / (weights[index] + doubt));
}

export function meanReading(readings: Reading[], usual: number, doubt: number): number {
  const total = sum(readings.map(({ value, weight }) => value * weight));
  return (total + doubt * usual) / (sum(readings.map(({ weight }) => weight)) + doubt);
}
