import { interpolate, lerp, linspace, smoothstep } from '../geometry/index.ts';
import type { Sheet, Vector } from './space.ts';

/* A shoe's shape, one unit long from its heel at z = 0, standing on y = 0. */

export type ShoeStyle = 'low' | 'flat' | 'boot' | 'pump' | 'slide';
/** `collar` is the height of the opening above the insole at the heel. */
export type Last = { style: ShoeStyle; collar: number };

export const USUAL_COLLAR: Record<ShoeStyle, number> = {
  low: 0.29,
  flat: 0.21,
  boot: 0.55,
  pump: 0.22,
  slide: 0.05,
};
/** Where the opening ends. */
const THROAT: Record<ShoeStyle, number> = { low: 0.42, flat: 0.68, boot: 0.41, pump: 0.7, slide: 0.48 };
const HEEL_LIFT = 0.27;
/** Where a slide's band ends, and how thick a sole is that has no upper on it. */
const BAND_END = 0.8;
const BARE_SOLE = 0.05;

const PLAN = {
  stops: [0, 0.2, 0.42, 0.68, 1],
  halfWidth: [0.135, 0.145, 0.16, 0.19, 0.17],
};
const VAMP = {
  stops: [0.41, 0.5, 0.68, 0.85, 0.95, 1],
  shod: [0.38, 0.32, 0.22, 0.17, 0.135, 0.085],
  thin: [0.3, 0.25, 0.165, 0.125, 0.1, 0.06],
};
const ROWS = linspace(0, Math.PI / 2, 11);

const quarterCircle = (share: number): number => Math.sqrt(Math.max(0, 1 - Math.min(1, share) ** 2));

/** Crowded at both ends, where the surface turns fastest. */
const crowded = (from: number, to: number, count: number): number[] =>
  linspace(0, Math.PI, count).map((angle) => lerp(from, to, (1 - Math.cos(angle)) / 2));

export const soleHalfWidth = (along: number): number =>
  interpolate(along, PLAN.stops, PLAN.halfWidth) *
  quarterCircle(Math.max(0, 1 - along / 0.15, (along - 0.7) / 0.3));

/** How far the sole is off the ground: on a heel, and where the toe springs up. */
export const liftAt = ({ style }: Last, along: number): number =>
  (style === 'pump' ? HEEL_LIFT * smoothstep(0.72, 0.08, along) : 0) + 0.025 * smoothstep(0.75, 1.05, along);

function heightAt({ style, collar }: Last, along: number): number {
  const throat = THROAT[style];
  const vamp = interpolate(along, VAMP.stops, style === 'low' || style === 'boot' ? VAMP.shod : VAMP.thin);
  if (style === 'slide') return along >= throat && along <= BAND_END ? vamp + 0.02 : BARE_SOLE;
  if (style === 'boot')
    return lerp(collar, vamp, smoothstep(0, 1, Math.max(0, (along - throat) / 0.14) ** 0.5));
  if (along >= throat) return vamp;
  const atThroat = heightAt({ style, collar }, throat);
  return interpolate(
    along / throat,
    [0, 0.5, 0.8, 1],
    [collar, 0.8 * collar, lerp(0.8 * collar, atThroat, 0.4), atThroat],
  );
}

function openingAt({ style }: Last, along: number): number {
  if (style === 'slide') return 0;
  const share = Math.abs((2 * along) / THROAT[style] - 1);
  return Math.min(
    0.96 * soleHalfWidth(along),
    (style === 'low' ? 0.125 : 0.15) * quarterCircle(share ** 1.3),
  );
}

function flank(last: Last, columns: number[], height: (along: number) => number): Sheet {
  return ROWS.map((angle) =>
    columns.map((along): Vector => {
      const rise = lerp(Math.sin(angle), angle / (Math.PI / 2), 0.35);
      return [
        lerp(openingAt(last, along), soleHalfWidth(along), Math.max(0, Math.cos(angle)) ** 0.75),
        liftAt(last, along) + rise * height(along),
        along,
      ];
    }),
  );
}

/** The flank, from the sole up to the opening or the middle of the vamp. A slide is a band and a sole. */
export function lastSheets(last: Last): Sheet[] {
  const throat = THROAT[last.style];
  const height = (along: number) => heightAt(last, along);
  if (last.style === 'slide')
    return [
      flank(last, linspace(throat, BAND_END, 8), height),
      flank(last, crowded(0, 1, 24), () => BARE_SOLE),
    ];
  return [flank(last, [...crowded(0, throat, 14), ...crowded(throat, 1, 20).slice(1)], height)];
}

/** The post under a raised heel. */
export const heelPost = (last: Last): Sheet =>
  linspace(0, 1, 6).map((share) =>
    linspace(0, Math.PI, 7).map((angle): Vector => {
      const radius = lerp(0.028, 0.1, share ** 3);
      return [radius * Math.sin(angle), share * liftAt(last, 0.1) * 1.1, 0.11 - radius * Math.cos(angle)];
    }),
  );

/** The tip of the toe, the front of the opening and the top of the heel. */
export function lastMarks(last: Last): Vector[] {
  const top = (along: number): Vector => [0, liftAt(last, along) + heightAt(last, along), along];
  return [[0, liftAt(last, 1) + 0.03, 1], top(THROAT[last.style]), top(0)];
}

/** Points on the edge of what shows of the foot, on both sides. */
export function footRim(last: Last): Vector[] {
  const isSlide = last.style === 'slide';
  return crowded(0.03, isSlide ? 0.95 : THROAT[last.style] + 0.03, 14).flatMap((along) =>
    [-1, 1].map((sign): Vector => [
      sign * 0.86 * (isSlide ? soleHalfWidth(along) : openingAt(last, along)),
      liftAt(last, along) + (isSlide ? BARE_SOLE : heightAt(last, along) - 0.04),
      along,
    ]),
  );
}

/** Thin wedges between the toes, where those show. The little toe is on the side of `sign`. */
export const toeGaps = ({ style }: Last, sign: number): Vector[][] =>
  (style === 'slide' ? [-0.05, 0.01, 0.06, 0.105] : []).map((aside) => [
    [sign * aside, 0.12, BAND_END],
    [sign * aside - 0.009, BARE_SOLE, 0.97 - Math.abs(aside) / 2],
    [sign * aside + 0.009, BARE_SOLE, 0.97 - Math.abs(aside) / 2],
  ]);
