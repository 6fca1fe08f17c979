import { move, type Point, type Side } from '../geometry/index.ts';
import type { Mask } from '../image/index.ts';
import { Label } from './types.ts';

export const armLabel = (side: Side): number => Label.arm + side;
export const legLabel = (side: Side): number => Label.leg + side;

export const ARMS = [armLabel(0), armLabel(1)];
export const LEGS = [legLabel(0), legLabel(1)];
export const SKIN = [Label.skin, ...ARMS, ...LEGS];
export const GARMENTS: number[] = [Label.top, Label.outer, Label.dress, Label.skirt, Label.legwear];
export const BOTTOMS: number[] = [Label.legwear, Label.skirt, Label.dress];
export const CLOTHES = [...GARMENTS, Label.belt, Label.scarf];
export const HEADWEAR: number[] = [Label.hair, Label.hat, Label.glasses];
export const LABEL_COUNT = Label.leg + 2;

/** Background outside the picture. */
export function labelAt({ width, height, data }: Mask, at: Point): number {
  const [x, y] = [Math.round(at.x), Math.round(at.y)];
  return x >= 0 && y >= 0 && x < width && y < height ? data[y * width + x] : Label.background;
}

export type Reach = {
  length: number;
  /** The label that ended the walk; null when it reached its limit. */
  stop: number | null;
};

/** Walks from `from` along the unit `heading` for as long as the labels are among `through`. */
export function reach(
  labels: Mask,
  through: readonly number[],
  from: Point,
  heading: Point,
  limit: number,
): Reach {
  for (let length = 0; length <= limit; length++) {
    const label = labelAt(labels, move(from, heading, length));
    if (!through.includes(label)) return { length: Math.max(0, length - 0.5), stop: label };
  }
  return { length: limit, stop: null };
}
