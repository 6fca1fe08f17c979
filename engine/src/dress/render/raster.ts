import type { Box } from '../../geometry/index.ts';
import type { Mesh, Vertex } from '../part.ts';

/** What is known of the cloth at each pixel, as offsets into its record. */
export const Field = {
  sourceX: 0,
  sourceY: 1,
  across: 2,
  along: 3,
  borrowed: 4,
  light: 5,
  triangle: 6,
} as const;
export const FIELDS = 7;
const BLENDED_FIELDS = 6;

export type Surface = {
  /** `FIELDS` numbers for each pixel of the box. `triangle` counts from 1, and is 0 where there is no cloth. */
  fields: Float32Array;
  /** For each triangle, how far the source point moves for a pixel to the right (x, y) and one down (x, y). */
  footprints: Float32Array;
};

type Corner = { x: number; y: number; values: number[] };

/** Pixels on a shared edge belong to both triangles, so that rounding leaves no cracks. */
const SLACK = 1e-4;
const slopes = { right: new Float64Array(BLENDED_FIELDS), down: new Float64Array(BLENDED_FIELDS) };

const crossingAt = (from: Corner, to: Corner, y: number): number =>
  from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y || 1);

function drawTriangle(
  { fields, footprints }: Surface,
  box: Box,
  id: number,
  a: Corner,
  b: Corner,
  c: Corner,
): void {
  const top = a.y < b.y ? (a.y < c.y ? a : c) : b.y < c.y ? b : c;
  const bottom = a.y < b.y ? (b.y < c.y ? c : b) : a.y < c.y ? c : a;
  const middle = a !== top && a !== bottom ? a : b !== top && b !== bottom ? b : c;
  const x1 = middle.x - top.x;
  const y1 = middle.y - top.y;
  const x2 = bottom.x - top.x;
  const y2 = bottom.y - top.y;
  const area = x1 * y2 - x2 * y1;
  if (Math.abs(area) < SLACK) return;
  const { right, down } = slopes;
  for (let field = 0; field < BLENDED_FIELDS; field++) {
    const toMiddle = middle.values[field] - top.values[field];
    const toBottom = bottom.values[field] - top.values[field];
    right[field] = (toMiddle * y2 - toBottom * y1) / area;
    down[field] = (toBottom * x1 - toMiddle * x2) / area;
  }
  footprints[id * 4] = right[Field.sourceX];
  footprints[id * 4 + 1] = right[Field.sourceY];
  footprints[id * 4 + 2] = down[Field.sourceX];
  footprints[id * 4 + 3] = down[Field.sourceY];

  for (let y = Math.max(0, Math.ceil(top.y)); y <= bottom.y && y < box.height; y++) {
    const long = crossingAt(top, bottom, y);
    const short = y < middle.y ? crossingAt(top, middle, y) : crossingAt(middle, bottom, y);
    const first = Math.max(0, Math.ceil(Math.min(long, short) - SLACK));
    const last = Math.min(box.width - 1, Math.floor(Math.max(long, short) + SLACK));
    const start = (y * box.width + first) * FIELDS;
    const end = (y * box.width + last) * FIELDS;
    for (let field = 0; field < BLENDED_FIELDS; field++) {
      const step = right[field];
      let value = top.values[field] + step * (first - top.x) + down[field] * (y - top.y);
      for (let record = start; record <= end; record += FIELDS, value += step) fields[record + field] = value;
    }
    for (let record = start; record <= end; record += FIELDS) fields[record + Field.triangle] = id;
  }
}

let scratch = new Float32Array(0);

/** The largest allocation of a try-on by far; made anew for each part, it keeps the garbage collector busy. */
function clearedFields(length: number): Float32Array {
  if (scratch.length < length) scratch = new Float32Array(length);
  return scratch.subarray(0, length).fill(0);
}

/** What the body photo lends a vertex: how far the old clothes' creases apply, and the broad light. */
export type Lender = (vertex: Vertex) => [borrowed: number, light: number];

/** The surface is valid until the next call. */
export function rasterise(mesh: Mesh, box: Box, lend: Lender): Surface {
  const corners = mesh.map((row) =>
    row.map((vertex) => ({
      x: vertex.at.x - box.left,
      y: vertex.at.y - box.top,
      values: [vertex.source.x, vertex.source.y, vertex.across, vertex.along, ...lend(vertex)],
    })),
  );
  const surface = {
    fields: clearedFields(box.width * box.height * FIELDS),
    footprints: new Float32Array(mesh.length * mesh[0].length * 2 * 4),
  };
  let id = 0;
  for (let row = 1; row < corners.length; row++) {
    const [above, below] = [corners[row - 1], corners[row]];
    for (let column = 1; column < above.length; column++) {
      drawTriangle(surface, box, ++id, above[column - 1], above[column], below[column - 1]);
      drawTriangle(surface, box, ++id, above[column], below[column], below[column - 1]);
    }
  }
  return surface;
}
