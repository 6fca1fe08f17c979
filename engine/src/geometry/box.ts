import type { Point } from './point.ts';
import { clamp } from './scalar.ts';

export type Size = { width: number; height: number };
/** Whole pixels, as sharp's `extract` takes them. */
export type Box = Size & { left: number; top: number };

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, Math.floor(x));
    top = Math.min(top, Math.floor(y));
    right = Math.max(right, Math.ceil(x));
    bottom = Math.max(bottom, Math.ceil(y));
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Widens a box on every side, but not past the picture. One that lies outside comes back empty. */
export function padBox(box: Box, margin: number, within: Size): Box {
  const whole = Math.ceil(margin);
  const left = clamp(box.left - whole, 0, within.width);
  const top = clamp(box.top - whole, 0, within.height);
  const right = clamp(box.left + box.width + whole, left, within.width);
  const bottom = clamp(box.top + box.height + whole, top, within.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Empty when the two do not meet. */
export function overlap(a: Box, b: Box): Box {
  const [left, top] = [Math.max(a.left, b.left), Math.max(a.top, b.top)];
  const width = Math.max(0, Math.min(a.left + a.width, b.left + b.width) - left);
  return { left, top, width, height: Math.max(0, Math.min(a.top + a.height, b.top + b.height) - top) };
}
