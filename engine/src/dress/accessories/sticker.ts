import type { Cloth } from '../../garment/types.ts';
import { add, point, transform, type Affine, type Point } from '../../geometry/index.ts';
import { newPlane } from '../../image/index.ts';
import { hasCloth } from '../fit/hem.ts';
import type { Part } from '../part.ts';

const UNSHADED = newPlane({ width: 1, height: 1 });

/** A rigid thing, which is moved onto the photo with its own outline and its own shading. */
export function sticker(cloth: Cloth, map: Affine): Part {
  const mesh = [0, cloth.height / 2, cloth.height].map((y) =>
    [0, cloth.width].map((x) => {
      const source = add(cloth.origin, point(x, y));
      return { at: transform(map, source), source, across: 0, along: 0 };
    }),
  );
  const trim = [...mesh[0], ...mesh[2].toReversed()].map(({ at }) => at);
  return { cloth, mesh, outline: [], trim, shading: UNSHADED, creases: UNSHADED, borrowsFrom: [] };
}

/** A point of the cloth's rectangle, by shares of its width and height. */
export const spotOn = ({ origin, width, height }: Cloth, across: number, down: number): Point =>
  add(origin, point(across * width, down * height));

const PROBES = 32;
const SHARES = Array.from({ length: PROBES }, (_, index) => (index + 0.5) / PROBES);

/** The share of the cloth's width that is filled at a share of its height. */
export const filledAt = (cloth: Cloth, down: number): number =>
  SHARES.filter((across) => hasCloth(cloth, spotOn(cloth, across, down))).length / PROBES;

/** From 0 to 1: how much the outline overlaps its mirror image. A thing seen from the front is near 1. */
export function symmetry(cloth: Cloth): number {
  const filled = SHARES.flatMap((down) =>
    SHARES.filter((across) => hasCloth(cloth, spotOn(cloth, across, down))).map((across) =>
      spotOn(cloth, 1 - across, down),
    ),
  );
  return filled.filter((mirrored) => hasCloth(cloth, mirrored)).length / Math.max(1, filled.length);
}
