import type { Body } from '../../body/types.ts';
import type { Box } from '../../geometry/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, softened, type Stencil } from './patch.ts';

/** `sigma` is in body units. */
type Shade = { sigma: number; depth: number };

export const TOE_SHADE: Shade = { sigma: 0.003, depth: 0.55 };
export const HEM_SHADE: Shade = { sigma: 0.018, depth: 0.75 };
export const COLLAR_SHADE: Shade = { sigma: 0.012, depth: 0.6 };
/** A wide shadow on the ground, and a dark one right under the sole. */
export const GROUND_SHADES: Shade[] = [
  { sigma: 0.035, depth: 0.36 },
  { sigma: 0.01, depth: 0.82 },
];

/** Darkens what is near the `caster`, the ground included, which the shadows of layers leave alone. */
export function shade(
  canvas: Canvas,
  body: Body,
  box: Box,
  caster: Stencil,
  { sigma, depth }: Shade,
  on?: Stencil,
): void {
  canvas.darkenIn(box, allOf(softened(caster, sigma * body.unit), on), depth);
}
