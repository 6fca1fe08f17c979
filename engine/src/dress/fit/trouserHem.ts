import { pointsNear } from '../../body/measure/nearby.ts';
import { Label, type Figure, type Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Cloth } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  clamp,
  direction,
  distance,
  dot,
  move,
  point,
  quantile,
  smoothstep,
  subtract,
} from '../../geometry/index.ts';
import type { Plane } from '../../image/index.ts';
import type { Mesh } from '../part.ts';
import { bump } from '../shade/lighting.ts';
import { jointDistance, limbLength, sectionAt } from './anatomy.ts';
import { traceHem } from './hem.ts';
import { hemWaves } from './strip.ts';

/** In body units: how far up the leg a hem's shape is felt, and the cloth stacks. */
const FELT = 0.3;
const STACK = [0.45, 0.15] as const;
/** In body units. The instep holds up the front of a hem, and one wide enough falls on either side of it. */
const BREAK = { lift: 0.025, fall: 0.05, widths: [0.13, 0.24] } as const;
/** In body units: how far short shorts ride up at the side, and what a unit of log brightness waves a free hem by. */
const RIDE_UP = 0.022;
const WAVE = 0.1;
/** In body units: with its toes this far aside, a foot leaves the hem at its edge. */
const TURNED_FOOT = 0.25;

/** In body units: how far around the ankle, and below it, a shoe goes inside the hem. */
const COLLAR = { around: 0.15, below: 0.01 };
/** In square body units. */
const LEAST_COLLAR = 0.001;

/** How far inwards and outwards from the ankle a hem must reach to take in the top of the shoe or boot. */
export function collarOf(body: Figure, limb: Limb): number[] {
  const [own, other] = [limb, body.legs[1 - limb.side]].map((leg) => sectionAt(leg, limbLength(leg)));
  const places = pointsNear(labelsOf(body), [Label.shoes], own.centre, COLLAR.around * body.unit)
    .filter((at) => distance(at, own.centre) < distance(at, other.centre))
    .map((at) => subtract(at, own.centre))
    .filter((at) => dot(at, own.heading) < COLLAR.below * body.unit)
    .map((at) => dot(at, own.outward));
  return places.length < LEAST_COLLAR * body.unit ** 2
    ? [0, 0]
    : [-quantile(places, 0.01), quantile(places, 0.99)];
}

export const stackedShare = (body: Figure, limb: Limb, travelled: number): number =>
  smoothstep(...STACK, (limbLength(limb) - travelled) / body.unit);

/** How far a cut-out's hem may curve, as shares of its width and of the inseam. */
const CURVE = { width: 0.18, inseam: 0.45 };

/** Draws the rows below `crotchRow` out to where the cloth ends, so that a cuff or a trim lies on the edge. */
export function toOwnHem(tube: Mesh, cloth: Cloth, crotchRow: number): Mesh {
  const [top, hem] = [crotchRow, tube.length - 1].map((row) => tube[row].map(({ source }) => source));
  const headings = hem.map((at, column) => direction(top[column], at));
  const leeway = Math.min(
    CURVE.width * distance(hem[0], hem[hem.length - 1]),
    CURVE.inseam * distance(top[0], hem[0]),
  );
  // The edges may run just outside the cloth.
  const { found } = traceHem(cloth, hem.slice(1, -1), headings.slice(1, -1), leeway);
  return tube.map((vertices, row) => {
    const share = Math.max(0, (row - crotchRow) / (tube.length - 1 - crotchRow));
    return vertices.map((vertex, column) => ({
      ...vertex,
      source: move(vertex.source, headings[column], share * found[clamp(column - 1, 0, found.length - 1)]),
    }));
  });
}

/** Shapes the end of a tube whose rows lie at `stops` down the leg: it hangs free, or breaks on the shoe. */
export function withHem(body: Figure, limb: Limb, tube: Mesh, stops: number[], creases: Plane): Mesh {
  const { unit } = body;
  const [hem, reach] = [tube[tube.length - 1], stops[stops.length - 1]];
  const { ankle, toe } = body.feet[limb.side];
  const instep = clamp((SIDE_SIGN[limb.side] * (toe.x - ankle.x)) / (TURNED_FOOT * unit), -1, 1);
  const resting = smoothstep(0, 0.05 * unit, reach - limbLength(limb));
  const wide = smoothstep(...BREAK.widths, distance(hem[0].at, hem[hem.length - 1].at) / unit);
  const short = smoothstep(0.9, 0.4, reach / jointDistance(limb));
  const columns = hem.map(({ across }) => across);
  const drops = hemWaves(creases, columns).map((wave, column) => {
    const held = bump(columns[column], instep, 1.3);
    const broken = wide * BREAK.fall * (1 - held) - BREAK.lift * held;
    return unit * (resting * broken + (1 - resting) * WAVE * wave - short * RIDE_UP * columns[column]);
  });
  return tube.map((vertices, row) => {
    const share = Math.max(0, 1 - (reach - stops[row]) / (FELT * unit)) ** 2;
    return vertices.map((vertex, column) => ({
      ...vertex,
      at: point(vertex.at.x, vertex.at.y + share * drops[column]),
    }));
  });
}
