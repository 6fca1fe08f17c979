import type { Fit } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import type { Skirt } from '../../garment/types.ts';
import {
  clamp,
  direction,
  distance,
  interpolate,
  lerp,
  lineLength,
  linspace,
  midpoint,
  mix,
  move,
  point,
  resample,
  smoothLine,
  smoothSeries,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import type { Mesh } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { shadeSkirt } from '../shade/skirt.ts';
import { LEVEL, levelAtHeight, rowAt } from './anatomy.ts';
import { hang, hemCurve, hemWaviness, taut, turn, wrap } from './drape.ts';
import { traceHem } from './hem.ts';
import { easeFor } from './size.ts';
import { RIM_INSET, placesOf, rippledEdge, hemWaves, withMargin } from './strip.ts';
import { HIP_SPREAD, type FittedLower } from './trousers.ts';

const ROWS = 48;
const COLUMNS = linspace(-1, 1, 41);
/** In body units. */
const EASE = 0.012;
const AVERAGE_HALF_WAIST = 0.26;
const SAG = { waist: 0.045, hem: 0.11 };
const RIPPLE = 0.005;
const LENGTH_PER_STEP = 0.16;
const WAIST_LEVEL = 0.66;
const SHORTEST_LEVEL = 1.36;
const FLARE_POWER = 0.6;
const FLARE_PER_STEP = 0.06;
/** In pixels for each pixel down. */
const STEEPEST_FLARE = { held: 0.17, free: 0.42 };
/** Its weight draws a long skirt in: in body units, it stands out by this much of the root of its fall. */
const STANDS_OUT = 0.2;
const BULGE = 1.2;

/** A place on the flat skirt, whose rows are arcs through both sides and the middle. */
function arcs({ sides, middle }: Skirt): (across: number, row: number) => Point {
  const [left, right, centre] = [...sides, middle].map((line) => smoothLine(resample(line, ROWS), 1.5));
  return (across, row) =>
    move(
      mix(left[row], right[row], (across + 1) / 2),
      subtract(centre[row], midpoint(left[row], right[row])),
      1 - across ** 2,
    );
}

/** Down to the level `coveredTo`, a top hangs over the skirt and holds its flare in. */
export function fitSkirt(
  body: Figure,
  garment: Skirt,
  fit: Fit,
  { highestNeeded, coveredTo }: { highestNeeded: number; coveredTo: number },
  lighting: Lighting,
): FittedLower {
  const flatAt = arcs(garment);
  const flat = smoothSeries(
    Array.from({ length: ROWS }, (_, row) => distance(flatAt(-1, row), flatAt(1, row)) / 2),
    2,
  );
  const waistLevel = clamp(highestNeeded, LEVEL.waist - 0.08, WAIST_LEVEL);
  const waist = lerp(AVERAGE_HALF_WAIST * body.unit, rowAt(body, waistLevel).halfWidth, 0.3);
  const length = (lineLength(garment.middle) * waist * HIP_SPREAD[garment.shown]) / flat[1];
  const ankleLevel = levelAtHeight(body, Math.min(...body.feet.map(({ ankle }) => ankle.y)));
  const natural = clamp(waistLevel + length / body.torsoLength, SHORTEST_LEVEL + 0.08, ankleLevel - 0.05);
  const levels = linspace(
    waistLevel,
    clamp(natural + fit.length * LENGTH_PER_STEP, SHORTEST_LEVEL, ankleLevel),
    ROWS,
  );

  const ease = easeFor(body, fit, EASE);
  const around = levels.map((level, row) => rowAt(body, level).halfWidth + ease * Math.min(1, 0.4 + row / 8));
  const heldTo = Math.max(coveredTo, waistLevel);
  const held = interpolate(heldTo, levels, around);
  const steepest = heldTo > LEVEL.hips - 0.2 ? STEEPEST_FLARE.held : STEEPEST_FLARE.free;
  const stiffness = STANDS_OUT * (1 + FLARE_PER_STEP * fit.ease);
  const needed = around.map((width, row) => {
    const cut = around[0] * (flat[row] / flat[0]) ** (FLARE_POWER + FLARE_PER_STEP * fit.ease);
    const fall = (Math.max(0, levels[row] - heldTo) * body.torsoLength) / body.unit;
    return Math.max(
      width,
      Math.min(cut, held + body.unit * Math.min(steepest * fall, stiffness * Math.sqrt(fall))),
    );
  });
  const free = levels.filter((level) => level < heldTo).length;
  const hung = hang(needed, 0.06 * (levels[1] - levels[0]) * body.torsoLength);
  const widths = smoothSeries([...hung.slice(0, free), ...taut(hung.slice(free))], 2);
  const { shading, creases } = shadeSkirt(body, levels, widths, lighting);

  const hemPoints = COLUMNS.map((column) => flatAt(column * 0.9, ROWS - 1));
  const headings = COLUMNS.map((column, index) =>
    direction(flatAt(column * 0.9, ROWS - 6), hemPoints[index]),
  );
  const hem = traceHem(garment.cloth, hemPoints, headings, 0.2 * lineLength(garment.middle));
  const waves = hemWaves(
    creases,
    COLUMNS.map((column) => turn(wrap(column, BULGE), body.yaw)),
  );
  const waviness = hemWaviness(widths[ROWS - 1] / around[ROWS - 1]);
  const mesh: Mesh = levels.map((level, row) => {
    const { centre, across: sideways } = rowAt(body, level);
    const along = row / (ROWS - 1);
    return COLUMNS.map((column, index) => {
      const across = turn(wrap(column, BULGE), body.yaw);
      const at = move(centre, sideways, across * widths[row]);
      const drop = lerp(SAG.waist, SAG.hem, along) * hemCurve(across) + waviness * along ** 3 * waves[index];
      const source = move(flatAt(column * RIM_INSET, row), headings[index], along ** 2 * hem.found[index]);
      return { at: point(at.x, at.y + drop * body.unit), source, across, along };
    });
  });
  const edge = (column: 0 | -1) => rippledEdge(mesh, column, creases, RIPPLE * body.unit);
  const outline = [
    ...edge(0),
    ...placesOf(mesh[ROWS - 1]),
    ...edge(-1).reverse(),
    ...placesOf(mesh[0]).reverse(),
  ];
  return {
    parts: [
      {
        cloth: garment.cloth,
        mesh: withMargin(mesh, 2 * RIPPLE * body.unit + 2),
        outline,
        shading,
        creases,
        borrowsFrom: [Label.skirt],
      },
    ],
    waistLevel,
    halfWidthAt: (level) => (level < waistLevel ? 0 : interpolate(level, levels, widths)),
  };
}
