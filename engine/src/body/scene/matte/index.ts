import { clamp, lerp, smoothstep } from '../../../geometry/index.ts';
import {
  distanceTo,
  grow,
  keepComponents,
  newPlane,
  threshold,
  type Mask,
  type Pixels,
  type Plane,
} from '../../../image/index.ts';
import { soften } from '../../edges.ts';
import { noiseAt } from '../../skin/noise.ts';
import type { View } from '../../view.ts';
import { paletteOf } from './palette.ts';
import { unmixer, type Prior } from './unmix.ts';

/** How a thing meets the old clothes. Lengths are in body units. */
export type Edge = {
  /** How far the true edge may lie inside and outside the labelled one. */
  inwards: number;
  outwards: number;
  /** The odds that the label is right grow by a factor of e over this distance from its edge. */
  doubt: number;
  /** The chance that a pixel near the edge shows some of both. */
  mixing: number;
  /** How far strands stand out from an edge that colours do not tell. */
  fraying: number;
};

/** For skin and leather, which have no strands. */
export const CLEAN_EDGE: Edge = { inwards: 0.03, outwards: 0.012, doubt: 0.004, mixing: 0, fraying: 0 };

/** A thing's coverage, and its own colours without those of what was behind it. */
export type Matte = { coverage: Plane; picture: Pixels };

/** In body units. */
const CELL = 0.04;
const EXAMPLE_REACH = 0.16;
const STRAND = { width: 0.006, length: 0.09 };
/** Log odds that a label is right: at most this, and at the ends of the doubtful zone beyond all doubt. */
const ODDS = { usual: 2.5, certain: 9 };
/** The outermost pixel of a cut-out has some of its surroundings' colour. */
const INSET = 0.15;
/** Coverage beyond these is rounded off. */
const CLEAR = { below: 0.12, above: 0.9 };

/** Lifts `thing` off `cloth`, by their colours. Its other edges stay where they are labelled. */
export function matte({ picture, unit }: View, thing: Mask, cloth: Mask, edge: Edge): Matte {
  const coverage = soften(thing, INSET);
  const [toThing, toCloth] = [distanceTo(thing).data, distanceTo(cloth).data];
  const [inwards, outwards] = [edge.inwards * unit, edge.outwards * unit];
  const [ownTrust, clothTrust] = [newPlane(thing), newPlane(thing)];
  for (let index = 0; index < toThing.length; index++) {
    if (thing.data[index]) ownTrust.data[index] = smoothstep(0.1 * inwards, inwards, toCloth[index]) ** 2;
    else if (cloth.data[index] && toThing[index] < EXAMPLE_REACH * unit)
      clothTrust.data[index] = smoothstep(1, 1.5 * outwards + 2, toThing[index]);
  }
  const back = paletteOf(picture, clothTrust, CELL * unit);
  const front = back && paletteOf(picture, ownTrust, CELL * unit, back);
  if (!front || !back) return { coverage, picture: { ...picture, data: picture.data.slice() } };

  const unmix = unmixer(picture, front, back);
  const bytes = new Uint8ClampedArray(picture.data);
  for (let index = 0; index < toThing.length; index++) {
    const isInside = thing.data[index];
    const remoteness = isInside ? toCloth[index] / inwards : toThing[index] / outwards;
    if (remoteness >= 1 || !(isInside || cloth.data[index])) continue;
    const depth = (isInside ? toCloth[index] - 0.5 : 0.5 - toThing[index]) / unit;
    const frayed = edge.fraying && edge.fraying * (strandsAt(index, thing.width, unit) - 0.5);
    const odds =
      clamp((depth + frayed) / edge.doubt, -ODDS.usual, ODDS.usual) +
      Math.sign(depth) * ODDS.certain * smoothstep(0.7, 1, remoteness);
    const mixing = Math.max(edge.mixing, smoothstep(2, 0.5, Math.abs(depth) * unit) / 2);
    const { coverage: share, color } = unmix(index, priorOf(odds, mixing));
    const isAtOtherEdge = isInside && toCloth[index] > 2;
    coverage.data[index] =
      (isAtOtherEdge ? coverage.data[index] : 1) *
      clamp((share - CLEAR.below) / (CLEAR.above - CLEAR.below), 0, 1);
    if (coverage.data[index] < 1) bytes.set(color, 3 * index);
  }
  dropSpecks(coverage, ownTrust);
  return { coverage, picture: { ...picture, data: new Uint8Array(bytes.buffer) } };
}

function priorOf(odds: number, mixing: number): Prior {
  const front = 1 / (1 + Math.exp(-odds));
  return { front, back: 1 - front, mixed: 2 * mixing * Math.sqrt(front * (1 - front)) };
}

/** From -1 to 1, in upright streaks. */
export function strandsAt(index: number, width: number, unit: number): number {
  const across = (index % width) / Math.max(1.3, STRAND.width * unit);
  const [column, down] = [Math.floor(across), index / width / (STRAND.length * unit)];
  return lerp(strandAt(column, down), strandAt(column + 1, down), across % 1);
}

function strandAt(column: number, down: number): number {
  const along = down + noiseAt(column) + 1;
  const knot = column * 997 + Math.floor(along);
  return lerp(noiseAt(knot), noiseAt(knot + 1), along % 1);
}

/** A pattern's spots may have the thing's colour, but they do not hang together with it. */
function dropSpecks(coverage: Plane, trust: Plane): void {
  const joined = keepComponents(threshold(coverage, 0.3), ({ pixels }) =>
    pixels.some((index) => trust.data[index] > 0.2),
  );
  const { data: near } = grow(joined, 2);
  for (let index = 0; index < near.length; index++) if (!near[index]) coverage.data[index] = 0;
}
