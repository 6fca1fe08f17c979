import type { Light } from '../../body/types.ts';
import { lerp, smoothstep } from '../../geometry/index.ts';
import { newPlane, type Plane } from '../../image/index.ts';
import type { CreaseAtlas } from '../../creases/atlas.ts';

/** What shading a part needs besides its shape. */
export type Lighting = {
  atlas: CreaseAtlas;
  light: Light;
  /** From 0 to 1: less for a garment whose picture already shows creases. */
  relief: number;
  /** The same for roundness, which only a filled-out garment's picture has. */
  form: number;
  /** Knits and coats fall in fewer, softer folds. */
  thick: boolean;
  /** Any whole number; it picks among ways of creasing that suit equally. */
  variant: number;
};

export type MapSize = { width: number; height: number };

/** Tabulates log brightness over a part's `along` and `across`; what depends on `along` alone is worked out once a row. */
export function shadingMap(
  size: MapSize,
  rowAt: (along: number) => (across: number, index: number) => number,
): Plane {
  const map = newPlane(size);
  for (let y = 0, index = 0; y < size.height; y++) {
    const valueAt = rowAt(y / (size.height - 1));
    for (let x = 0; x < size.width; x++, index++)
      map.data[index] = valueAt((2 * x) / (size.width - 1) - 1, index);
  }
  return map;
}

const EDGE_FALLOFF = 0.5;
const OPEN_FALLOFF = 0.3;
const CREVICE = 0.7;

/** A cylinder darkens towards its edges, and more on the side away from the light. */
export function roundness(across: number, sideLight: number): number {
  const squared = across * across;
  return 0.06 - EDGE_FALLOFF * squared * (0.6 + 0.4 * squared) + 0.95 * sideLight * across;
}

/**
 * Cloth is matt and lit from all round, so unlike a solid in a spotlight it stays bright up to its outline, unless
 * the body is in the way. `facing` runs from -1 at the left edge to 1 at the right one.
 */
export function litAround(facing: number, { side, rims }: Light, openness = 1): number {
  const squared = facing * facing;
  const open = side * facing + rims[facing < 0 ? 0 : 1] * squared * Math.abs(facing) - OPEN_FALLOFF * squared;
  return lerp(side * facing - CREVICE * squared * (0.4 + 0.6 * squared), open, openness) + 0.09;
}

/** A smooth bump that is 1 at `centre` and 0 at `radius` from it. */
export const bump = (value: number, centre: number, radius: number): number =>
  smoothstep(radius, 0, Math.abs(value - centre));
