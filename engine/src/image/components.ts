import { newMask, type Mask } from './grid.ts';
import { complement } from './mask.ts';

/** Pixels joined side by side, as indexes into the mask's data. */
export type Component = { pixels: Int32Array; touchesBorder: boolean };

/** Largest first. */
export function components({ width, height, data }: Mask): Component[] {
  const waiting = new Uint8Array(data);
  const queue = new Int32Array(data.length);
  const found: Component[] = [];
  let end = 0;
  const visit = (index: number) => {
    if (!waiting[index]) return;
    waiting[index] = 0;
    queue[end++] = index;
  };
  for (let seed = 0; seed < data.length; seed++) {
    if (!waiting[seed]) continue;
    const start = end;
    let touchesBorder = false;
    visit(seed);
    for (let next = start; next < end; next++) {
      const index = queue[next];
      const x = index % width;
      const y = (index - x) / width;
      if (x > 0) visit(index - 1);
      if (x < width - 1) visit(index + 1);
      if (y > 0) visit(index - width);
      if (y < height - 1) visit(index + width);
      touchesBorder ||= x === 0 || y === 0 || x === width - 1 || y === height - 1;
    }
    found.push({ pixels: queue.subarray(start, end), touchesBorder });
  }
  return found.sort((a, b) => b.pixels.length - a.pixels.length);
}

/** `rank` is 0 for the largest. */
export function keepComponents(mask: Mask, keep: (component: Component, rank: number) => boolean): Mask {
  const kept = newMask(mask);
  for (const { pixels } of components(mask).filter(keep)) {
    for (let index = 0; index < pixels.length; index++) kept.data[pixels[index]] = 1;
  }
  return kept;
}

export const largest = (mask: Mask): Mask => keepComponents(mask, (_, rank) => rank === 0);

export const fillHoles = (mask: Mask, largestHole = Infinity): Mask =>
  complement(keepComponents(complement(mask), (gap) => gap.touchesBorder || gap.pixels.length > largestHole));
