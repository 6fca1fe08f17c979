import type { Cloth } from '../garment/types.ts';
import type { Point } from '../geometry/index.ts';
import type { Plane } from '../image/index.ts';

export type Vertex = {
  /** In the body photo. */
  at: Point;
  /** In the garment's frame. */
  source: Point;
  /** From -1 to 1 across the part, and from 0 to 1 down it: where to read its `shading`. */
  across: number;
  along: number;
};

/** Rows of equal length. Later rows are drawn over earlier ones. */
export type Mesh = Vertex[][];

/**
 * One part of a garment as it lies on the body. Its outline comes from the body and not from the cut-out,
 * whose dents and bumps only tell how the garment happened to lie when it was photographed.
 */
export type Part = {
  cloth: Cloth;
  mesh: Mesh;
  /** Left out for a solid thing, which covers whatever its mesh does. */
  outline?: Point[];
  /** Where the cut-out's own edge is the design and decides instead: collars, necklines and straps. */
  trim?: Point[];
  /** Left out, for a front that hangs open. */
  gap?: Point[];
  /** Log brightness over `across` and `along`. */
  shading: Plane;
  /** The part of `shading` that is creases, which also bend the print. */
  creases: Plane;
  /** The labels of old clothes whose creases suit this part. */
  borrowsFrom: number[];
};

/** The height of the part's lowest point. */
export const hemOf = ({ outline = [] }: Part): number => Math.max(...outline.map(({ y }) => y));
