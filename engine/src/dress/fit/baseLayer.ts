import { Label, type Figure } from '../../body/types.ts';
import { linspace, mix, move, point, type Pair, type Point } from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { shadeTorso } from '../shade/torso.ts';
import { LEVEL, rowAt } from './anatomy.ts';
import { columnOf, placesOf, withMargin } from './strip.ts';

export type Srgb = [number, number, number];
export const BASE_LAYER_COLOR: Srgb = [52, 52, 56];

const ROWS = 16;
const NECKLINE_DEPTH = 0.11;

function scoopNeck({ shoulders: [left, right], neck, unit }: Figure): Point[] {
  const scoop = linspace(-1, 1, 17).map((across) =>
    move(
      mix(left.neck, right.neck, (across + 1) / 2),
      neck.up,
      -NECKLINE_DEPTH * unit * Math.sqrt(1 - across ** 2),
    ),
  );
  return [left.middle, ...scoop, right.middle];
}

/** A plain, close vest between two levels, for wherever the outfit would leave the trunk bare. */
export function fitBaseLayer(body: Figure, [from, to]: Pair<number>, color: Srgb, lighting: Lighting): Part {
  const span: Pair<number> = [-0.3, to];
  const levels = linspace(from, to, ROWS);
  const profile = levels.map((level) => ({ level, halfWidth: rowAt(body, level).halfWidth }));
  const mesh = levels.map((level) => {
    const row = rowAt(body, level);
    return linspace(-1, 1, 9).map((across) => ({
      at: move(row.centre, row.across, across * row.halfWidth),
      source: point(0, 0),
      across,
      along: (level - span[0]) / (span[1] - span[0]),
    }));
  });
  const sides = mesh.filter((_, row) => levels[row] >= LEVEL.armpit);
  const top = from < LEVEL.armpit ? scoopNeck(body) : [];
  const { shading, creases } = shadeTorso(body, profile, span, undefined, lighting);
  const texels = Uint8Array.from({ length: 16 }, (_, index) => color[index % 4] ?? 255);
  return {
    cloth: { origin: point(0, 0), width: 2, height: 2, channels: 4, data: texels },
    mesh: withMargin(mesh, 0.02 * body.unit),
    outline: [...top, ...placesOf(columnOf(sides, -1)), ...placesOf(columnOf(sides, 0)).reverse()],
    shading,
    creases,
    borrowsFrom: [Label.top],
  };
}
