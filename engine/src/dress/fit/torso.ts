import { Label, type Figure } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import {
  bothSides,
  lerp,
  linspace,
  point,
  smoothLine,
  smoothstep,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Mesh, Part } from '../part.ts';
import { bump, type Lighting } from '../shade/lighting.ts';
import { shadeTorso } from '../shade/torso.ts';
import { rowAt } from './anatomy.ts';
import { armpitOf, intoArmhole, meetArm } from './armpit.ts';
import { hemCurve, hemWaviness } from './drape.ts';
import { traceHem } from './hem.ts';
import type { Placement } from './placement.ts';
import { pressedByHands } from './press.ts';
import type { ProfileRow } from './profile.ts';
import type { Shoulder } from './shoulder.ts';
import { RIM_INSET, placesOf, rippledEdge, hemWaves, withMargin } from './strip.ts';
import { outlineYoke } from './yoke.ts';

const HALF_COLUMNS = 20;
/** The middle is there twice, so that the front can part. */
const COLUMNS = [...linspace(-1, -1e-3, HALF_COLUMNS), ...linspace(1e-3, 1, HALF_COLUMNS)];
const YOKE_ROWS = 28;
const TRUNK_ROWS = 48;
/** Without sleeves, the cut-out draws the armholes and hands over to the outline this far below them. */
const ARMHOLE_ROWS = 5;
/** In body units. */
const HEM_SAG = { top: 0.064, outer: 0.064, dress: 0.095 };
/** Rows bow as they go round the chest. */
const CHEST_BOW = 0.045;
const HEM_TILT = 0.016;
const RIPPLE = 0.011;
const MARGIN = 0.09;
/** The share of its hem's curve that a dress keeps. */
const DRESS_HEM_KEPT = 0.3;
/** In points of the outline. */
const CORNER_ROUNDING = 0.6;

export type Torso = { part: Part; armpits: Pair<Point>; neckline: Point[] };

type Layout = {
  profile: ProfileRow[];
  placement: Placement;
  shoulders: Pair<Shoulder>;
  zoom: number;
  tuckedAt?: number;
  open?: boolean;
};

function buildMesh(
  body: Figure,
  garment: UpperGarment,
  { profile, placement, zoom }: Layout,
  span: Pair<number>,
): Mesh {
  const [armpitY, hemY] = [profile[0].source.y, profile[profile.length - 1].source.y];
  const topY = Math.min(garment.torso.origin.y, garment.neck.back?.origin.y ?? Infinity);
  const ys = [...linspace(topY, armpitY, YOKE_ROWS + 1).slice(0, -1), ...linspace(armpitY, hemY, TRUNK_ROWS)];
  const hem = traceHem(
    garment.torso,
    COLUMNS.map((column) => placement.sourceAt(column * 0.9, hemY)),
    COLUMNS.map(() => point(0, 1)),
    Math.min(0.45 * garment.halfChest, 0.3 * (hemY - armpitY)),
  );
  // A flared dress lies with its hem in an arc, and hangs with it level.
  const designZoom = garment.layer === 'dress' ? DRESS_HEM_KEPT * zoom : zoom;
  return ys.map((y) => {
    const toHem = Math.max(0, (y - armpitY) / (hemY - armpitY));
    const inset = garment.sleeves ? RIM_INSET : lerp(1, RIM_INSET, smoothstep(0, 0.15, toHem));
    return COLUMNS.map((column, index) => {
      const { at, across, level } = placement.place(placement.sourceAt(column, y));
      const drop =
        toHem ** 2 * hem.designed[index] * designZoom +
        (toHem * HEM_SAG[garment.layer] + CHEST_BOW * bump(level, 0.45, 0.4)) * body.unit * hemCurve(across);
      // Only the rim is squeezed, so that the print stays where it was placed.
      const source = placement.sourceAt(column * (1 - (1 - inset) * column ** 4), y);
      return {
        at: point(at.x, at.y + drop),
        source: point(source.x, y + toHem ** 2 * hem.found[index]),
        across,
        along: (level - span[0]) / (span[1] - span[0]),
      };
    });
  });
}

function frontGap(mesh: Mesh): Point[] {
  const [left, right] = [HALF_COLUMNS - 1, HALF_COLUMNS].map((column) => mesh.map((row) => row[column].at));
  const pastHem = (edge: Point[]) => [
    ...edge,
    point(edge[edge.length - 1].x, 2 * edge[edge.length - 1].y - edge[0].y),
  ];
  return [...pastHem(smoothLine(left, 2)), ...pastHem(smoothLine(right, 2)).reverse()];
}

export function fitTorso(body: Figure, garment: UpperGarment, layout: Layout, lighting: Lighting): Torso {
  const { profile, placement } = layout;
  const span: Pair<number> = [-0.3, profile[profile.length - 1].level];
  const { shading, creases } = shadeTorso(body, profile, span, layout.tuckedAt, lighting);
  const even = pressedByHands(body, buildMesh(body, garment, layout, span), profile, (along) =>
    lerp(...span, along),
  );
  const waves = hemWaves(
    creases,
    even[even.length - 1].map(({ across }) => across),
  );
  const { level, halfWidth } = profile[profile.length - 1];
  const waviness =
    garment.layer === 'dress' ? hemWaviness(halfWidth / rowAt(body, level).halfWidth) : hemWaviness(1);
  const mesh = even.map((row) =>
    row.map((vertex, column) => {
      const { across, along } = vertex;
      const unevenness =
        waviness * waves[column] +
        HEM_TILT * (Math.sin(3.4 * across + 0.6) + 0.35 * Math.sin(9 * across + 2));
      const wave = body.unit * Math.max(0, along) ** 4 * unevenness;
      return { ...vertex, at: point(vertex.at.x, vertex.at.y + wave) };
    }),
  );
  const neckline = smoothLine(
    garment.neck.opening.map((at) => placement.place(at).at),
    0.7,
  );
  const trunk = mesh.slice(YOKE_ROWS);
  const [left, right] = bothSides((side) => {
    const edge = rippledEdge(trunk, side ? -1 : 0, creases, RIPPLE * body.unit);
    return meetArm(body, body.arms[side], edge);
  });
  const hem = placesOf(trunk[trunk.length - 1]).reverse();
  const joined = (sides: Pair<Point[]>) =>
    smoothLine([...sides[1], ...hem.slice(1, -1), ...sides[0].toReversed()], CORNER_ROUNDING);
  const lower = joined([left, right]);
  const solid = garment.sleeves ? lower : joined([intoArmhole(body, 0, left), intoArmhole(body, 1, right)]);
  const armpits = bothSides((side) => armpitOf(body, body.arms[side], [left, right][side][0]));
  const yoke = outlineYoke(
    body,
    garment,
    layout.shoulders,
    garment.sleeves ? [left[0], right[0]] : armpits,
    neckline,
  );
  return {
    part: {
      cloth: garment.torso,
      mesh: withMargin(mesh, MARGIN * body.unit, garment.sleeves ? 0 : YOKE_ROWS + ARMHOLE_ROWS),
      outline: [...yoke.outline, ...solid],
      trim: yoke.trim && [...yoke.trim, ...lower],
      gap: layout.open ? frontGap(mesh) : undefined,
      shading,
      creases,
      borrowsFrom: [Label.top, Label.dress],
    },
    armpits,
    neckline,
  };
}
