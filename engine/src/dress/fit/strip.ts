import {
  blurSeries,
  direction,
  distance,
  dot,
  lerp,
  linspace,
  midpoint,
  mix,
  move,
  perpendicular,
  scale,
  smoothLine,
  smoothstep,
  subtract,
  tangents,
  type Point,
} from '../../geometry/index.ts';
import { sample, type Plane } from '../../image/index.ts';
import type { Mesh, Vertex } from '../part.ts';
import { hemCurve, wrap } from './drape.ts';

/** The edges at `across` -1 and 1. Points of equal index face each other. */
export type Edges = [Point[], Point[]];

const COLUMNS = linspace(-1, 1, 11);
const TUBE_BULGE = 1.2;
/** The cut-out's rim holds the shadow that it cast on the bed. */
export const RIM_INSET = 0.94;

/** Carries the cloth between two edges onto a tube. Its rings sag more and more, to `sag` at the end. */
export function tubeMesh(
  source: Edges,
  target: Edges,
  along: number[],
  sag: number,
  roundness: (row: number) => number = () => 1,
): Mesh {
  const headings = tangents(target[0].map((at, row) => midpoint(at, target[1][row])));
  const between = ([from, to]: Edges, row: number, across: number) =>
    mix(from[row], to[row], (across + 1) / 2);
  return along.map((_, row) =>
    COLUMNS.map((column) => {
      const across = wrap(column, lerp(1, TUBE_BULGE, roundness(row)));
      const drop = (sag * hemCurve(across) * row) / (along.length - 1);
      return {
        at: move(between(target, row, across), headings[row], drop),
        source: between(source, row, column * (column > 0 ? RIM_INSET : lerp(1, RIM_INSET, roundness(row)))),
        across,
        along: along[row],
      };
    }),
  );
}

const pushedOut = (edge: Vertex, inside: Vertex, margin: number): Vertex => ({
  ...edge,
  at: move(edge.at, direction(inside.at, edge.at), margin),
});

/**
 * Adds a border, so that there is cloth under an outline that strays past the mesh. At the sides it reflects the
 * cloth, but the first `ownRows` show what lies beyond them in the garment's picture.
 */
export function withMargin(mesh: Mesh, margin: number, ownRows = 0): Mesh {
  const rows = mesh.map((row, index) => {
    const widen = (edge: Vertex, inside: Vertex): Vertex => ({
      ...pushedOut(edge, inside, margin),
      source: mix(
        edge.source,
        inside.source,
        (index < ownRows ? -margin : margin) / Math.max(margin, distance(edge.at, inside.at)),
      ),
    });
    const [first, last] = [row[0], row[row.length - 1]];
    return [widen(first, last), ...row, widen(last, first)];
  });
  const beyond = (edge: Vertex[], inside: Vertex[]) =>
    edge.map((vertex, column) => pushedOut(vertex, inside[column], margin));
  return [beyond(rows[0], rows[2]), ...rows, beyond(rows[rows.length - 1], rows[rows.length - 3])];
}

export const columnOf = (mesh: Mesh, column: 0 | -1): Vertex[] =>
  mesh.map((row) => row[column ? row.length - 1 : 0]);
export const placesOf = (vertices: readonly Vertex[]): Point[] => vertices.map(({ at }) => at);

const shadingAt = (shading: Plane, across: number, along: number): number =>
  sample(shading, ((across + 1) / 2) * (shading.width - 1), along * (shading.height - 1));

/** Where creases are read for the outline: just inside it, since they fade at the very edge. */
const RIPPLE_ACROSS = 0.7;
/** In rows or columns of a mesh: broader shading is light, and does not move an edge. */
const BROADEST_RIPPLE = 4;

function finerThan(values: number[], sigma: number): number[] {
  const broad = blurSeries(values, sigma);
  return values.map((value, index) => value - broad[index]);
}

/** For each column: ridges hang lower at the hem than furrows, which lie further back. */
export const hemWaves = (creases: Plane, columns: number[]): number[] =>
  finerThan(
    blurSeries(
      columns.map((across) => shadingAt(creases, 0.9 * across, 0.96)),
      1.6,
    ),
    BROADEST_RIPPLE,
  );

/** One side of the mesh, pushed out where a ridge of `creases` meets it and pulled in at a furrow. */
export function rippledEdge(mesh: Mesh, column: 0 | -1, creases: Plane, depth: number): Point[] {
  const edge = columnOf(mesh, column);
  const opposite = columnOf(mesh, column ? 0 : -1);
  const headings = tangents(placesOf(edge));
  const heights = finerThan(
    edge.map(({ across, along }) => shadingAt(creases, across * RIPPLE_ACROSS, along)),
    BROADEST_RIPPLE,
  );
  const rippled = edge.map(({ at }, row) => {
    const normal = perpendicular(headings[row]);
    const outward = scale(normal, Math.sign(dot(normal, direction(opposite[row].at, at))));
    const isEnd = row === 0 || row === edge.length - 1;
    const height = Math.tanh(4 * heights[row]);
    return isEnd ? at : move(at, outward, depth * height);
  });
  return smoothLine(rippled, 0.45);
}

/** Half the distance between facing points, measured square to the strip. */
export function halfWidths([from, to]: Edges): number[] {
  const headings = tangents(from.map((at, row) => midpoint(at, to[row])));
  return from.map(
    (at, row) =>
      (distance(at, to[row]) * Math.abs(dot(direction(at, to[row]), perpendicular(headings[row])))) / 2,
  );
}

/** Bends the line so that it begins at `start`, and is itself again after its first `share`. */
export function startingAt(line: Point[], start: Point, share: number): Point[] {
  const shift = subtract(start, line[0]);
  return line.map((at, row) => move(at, shift, smoothstep(share, 0, row / (line.length - 1))));
}
