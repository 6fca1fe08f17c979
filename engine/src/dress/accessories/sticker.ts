import type { Cloth } from '../../garment/types.ts';
import {
  add,
  move,
  perpendicular,
  point,
  tangents,
  transform,
  type Affine,
  type Point,
} from '../../geometry/index.ts';
import { newPlane } from '../../image/index.ts';
import type { Part } from '../part.ts';
import { roundness, shadingMap } from '../shade/lighting.ts';

const UNSHADED = newPlane({ width: 1, height: 1 });

/** A rigid thing, which is moved onto the photo with its own outline. */
export function sticker(cloth: Cloth, map: Affine, shading = UNSHADED): Part {
  const mesh = [0, 0.5, 1].map((along) =>
    [-1, 1].map((across) => {
      const source = spotOn(cloth, (across + 1) / 2, along);
      return { at: transform(map, source), source, across, along };
    }),
  );
  const trim = [...mesh[0], ...mesh[2].toReversed()].map(({ at }) => at);
  return { cloth, mesh, outline: [], trim, shading, creases: UNSHADED, borrowsFrom: [] };
}

/** A point of the cloth's rectangle, by shares of its width and height. */
export const spotOn = ({ origin, width, height }: Cloth, across: number, down: number): Point =>
  add(origin, point(across * width, down * height));

/** A round strap along `line`, in the colour of the cloth at `source`, with `dim` added to its log brightness. */
export function ribbon(cloth: Cloth, source: Point, line: Point[], halfWidth: number, dim: number): Part {
  const headings = tangents(line);
  const edge = (across: number, reach: number) =>
    line.map((at, row) => move(at, perpendicular(headings[row]), across * reach));
  // The mesh is wider than the outline, to leave room for its soft edge.
  const mesh = [-1, 1].map((across) =>
    edge(across, halfWidth + 2).map((at) => ({ at, source, across, along: 0 })),
  );
  const shading = shadingMap({ width: 8, height: 2 }, () => (across) => dim + 2 * roundness(across, 0));
  const outline = [...edge(-1, halfWidth), ...edge(1, halfWidth).reverse()];
  return { cloth, mesh, outline, shading, creases: UNSHADED, borrowsFrom: [] };
}
