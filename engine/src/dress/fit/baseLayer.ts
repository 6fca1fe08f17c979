import { Label, type Figure } from '../../body/types.ts';
import { linspace, move, point, type Pair } from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { shadeTorso } from '../shade/torso.ts';
import { rowAt } from './anatomy.ts';
import { columnOf, placesOf, withMargin } from './strip.ts';

const RGBA = [52, 52, 56, 255];
const ROWS = 16;

/** A plain, close vest between two levels, for wherever the outfit would leave the trunk bare. */
export function fitBaseLayer(body: Figure, [from, to]: Pair<number>, lighting: Lighting): Part {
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
  const { shading, creases } = shadeTorso(body, profile, span, undefined, lighting);
  const texels = Uint8Array.from({ length: 16 }, (_, index) => RGBA[index % 4]);
  return {
    cloth: { origin: point(0, 0), width: 2, height: 2, channels: 4, data: texels },
    mesh: withMargin(mesh, 0.02 * body.unit),
    outline: [...placesOf(columnOf(mesh, -1)), ...placesOf(columnOf(mesh, 0)).reverse()],
    shading,
    creases,
    borrowsFrom: [Label.top],
  };
}
