/** Clothes are alike on their left and right, so a smooth difference between the two is the light of a window or a lamp. */
import {
  clamp,
  interpolate,
  linspace,
  mean,
  median,
  smoothSeries,
  smoothstep,
} from '../../geometry/index.ts';
import { boundsOf, GAMMA, LINEAR_OF_BYTE, type Mask, type Pixels } from '../../image/index.ts';

/** Distances from the middle, as shares of half the width. */
const REACHES = linspace(0.1, 0.9, 9);
const ROWS = 120;
const LEAST_PAIRS = 20;
/** In pixels: a spot is the mean along this much of its row, which evens out fine patterns. */
const SPOT = linspace(-8, 8, 9);
const BLACK_FLOOR = 0.004;
/** In logarithms. Past these, two halves differ by design: in hue, in brightness, or already beside the middle. */
const BY_DESIGN = { hue: [0.55, 0.3], brightness: [2.4, 1.8], step: [0.7, 0.4] } as const;
const REMOVED = 0.85;

type Halves = { middle: number; halfWidth: number; rows: number[] };

/** For each channel, the usual log ratio of right to left at a distance from the middle; null with too little cloth there. */
function ratiosAt(
  { width, data }: Pixels,
  pure: Mask,
  { middle, halfWidth, rows }: Halves,
  reach: number,
): number[] | null {
  const spotAt = (y: number, sign: number) =>
    SPOT.map(
      (step) => y * width + clamp(Math.round(middle + sign * (reach * halfWidth + step)), 0, width - 1),
    );
  const pairs = rows
    .map((y) => [spotAt(y, -1), spotAt(y, 1)])
    .filter((pair) => pair.flat().every((index) => pure.data[index]));
  if (pairs.length < LEAST_PAIRS) return null;
  const level = (spot: number[], channel: number) =>
    mean(spot.map((index) => LINEAR_OF_BYTE[data[3 * index + channel]])) + BLACK_FLOOR;
  return [0, 1, 2].map((channel) =>
    median(pairs.map(([left, right]) => Math.log(level(right, channel) / level(left, channel)))),
  );
}

function chanceOfLight(ratios: number[][]): number {
  const brightness = ratios.map((ratio) => Math.abs(mean(ratio)));
  const hue = Math.max(...ratios.map((ratio) => Math.max(...ratio) - Math.min(...ratio)));
  const steps = ratios.map((ratio, place) => Math.abs(mean(ratio) - (place ? mean(ratios[place - 1]) : 0)));
  return (
    smoothstep(...BY_DESIGN.hue, hue / (1 + Math.max(...brightness))) *
    smoothstep(...BY_DESIGN.brightness, Math.max(...brightness)) *
    smoothstep(...BY_DESIGN.step, Math.max(...steps) / Math.max(1, Math.max(...brightness)))
  );
}

/** The garment must be level. Its own side light would add to the body photo's, or contradict it. */
export function withoutSideLight(picture: Pixels, pure: Mask): Pixels {
  const box = boundsOf(pure);
  if (!box) return picture;
  const [middle, halfWidth] = [box.left + (box.width - 1) / 2, box.width / 2];
  const rows = linspace(box.top, box.top + box.height - 1, ROWS).map(Math.round);
  const readings = REACHES.flatMap((reach) => {
    const ratio = ratiosAt(picture, pure, { middle, halfWidth, rows }, reach);
    return ratio ? [{ reach, ratio }] : [];
  });
  if (readings.length < 3) return picture;
  const share = REMOVED * chanceOfLight(readings.map(({ ratio }) => ratio));
  const reaches = [0, ...readings.map(({ reach }) => reach)];
  const profiles = [0, 1, 2].map((channel) =>
    smoothSeries([0, ...readings.map(({ ratio }) => ratio[channel])], 1),
  );
  const gains = Float32Array.from({ length: 3 * picture.width }, (_, byte) => {
    const aside = (Math.floor(byte / 3) - middle) / halfWidth;
    const excess = (Math.sign(aside) * interpolate(Math.abs(aside), reaches, profiles[byte % 3])) / 2;
    return Math.exp((-share * excess) / GAMMA);
  });
  const bytes = new Uint8ClampedArray(picture.data.length);
  for (let start = 0; start < bytes.length; start += gains.length)
    for (let byte = 0; byte < gains.length; byte++)
      bytes[start + byte] = picture.data[start + byte] * gains[byte];
  return { ...picture, data: new Uint8Array(bytes.buffer) };
}
