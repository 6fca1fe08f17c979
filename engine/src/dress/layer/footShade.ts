import type { Body } from '../../body/types.ts';
import type { Box } from '../../geometry/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, softened, type Stencil } from './patch.ts';

/** `sigma` is in body units. */
type Shade = { sigma: number; depth: number };

export const TOE_SHADE: Shade = { sigma: 0.003, depth: 0.55 };
export const HEM_SHADE: Shade = { sigma: 0.026, depth: 0.95 };
export const COLLAR_SHADE: Shade = { sigma: 0.02, depth: 0.66 };
/** A wide shadow on the ground, a closer one, and a dark one right under the sole. `drop` is in sigmas. */
const GROUND_SHADES = [
  { sigma: 0.06, depth: 0.38, drop: 0.1 },
  { sigma: 0.022, depth: 0.6, drop: 0.8 },
  { sigma: 0.007, depth: 0.85, drop: 1.1 },
];
/** In body units: room for those shadows. */
export const AROUND_SHOE = 0.16;
/** How far side light throws them, in sigmas. */
const SIDE_THROW = 3;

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

export function shadeGround(canvas: Canvas, body: Body, box: Box, sole: Stencil): void {
  for (const ground of GROUND_SHADES) {
    const [right, down] = [-SIDE_THROW * body.light.side, ground.drop].map((sigmas) =>
      Math.round(sigmas * ground.sigma * body.unit),
    );
    const fallen: Stencil = (part) => sole({ ...part, left: part.left - right, top: part.top - down });
    shade(canvas, body, box, fallen, ground);
  }
}
