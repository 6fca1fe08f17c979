import type { Figure, Limb } from '../../body/types.ts';
import { linspace, move, type Point } from '../../geometry/index.ts';
import { limbLength, limbTube, rowAt } from '../fit/anatomy.ts';
import { fadingInside, inside, type Stencil } from './patch.ts';

/** The trunk between two levels, `widen` times as wide. */
export function trunkOutline(body: Figure, from: number, to: number, widen: number): Point[] {
  const rows = linspace(from, to, 12).map((level) => rowAt(body, level));
  const edge = (sign: number) =>
    rows.map(({ centre, across, halfWidth }) => move(centre, across, sign * widen * halfWidth));
  return [...edge(-1), ...edge(1).reverse()];
}

/** Everything between two levels of the trunk, however wide. */
export const between = (body: Figure, from: number, to: number): Stencil =>
  inside(trunkOutline(body, from, to, 5));

/** Wide enough for a hand or a foot. */
const LIMB_ZONE = 2.4;

/** The limb from `travelled` onwards, with its hand or foot. `fade` is in body units. */
export function limbBeyond(body: Figure, limb: Limb, travelled: number, fade = 0): Stencil {
  const outline = limbTube(limb, travelled, limbLength(limb) + 0.45 * body.unit, LIMB_ZONE);
  return fade ? fadingInside(outline, fade * body.unit) : inside(outline);
}
