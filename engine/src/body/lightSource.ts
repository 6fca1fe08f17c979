import {
  bothSides,
  clamp,
  linspace,
  mean,
  median,
  move,
  point,
  quantile,
  SIDE_SIGN,
  smoothstep,
  type Point,
  type Side,
} from '../geometry/index.ts';
import { LINEAR_OF_BYTE, type Pixels } from '../image/index.ts';
import type { Daylight } from './daylight.ts';
import { GARMENTS, labelAt, SKIN } from './labels.ts';
import { Label, ROWS_PER_TORSO, type Figure, type Light } from './types.ts';
import { labelsOf } from './view.ts';

const MAX_SIDE_LIGHT = 0.55;
/** How much of the difference between right and left goes into the estimate; a face is the more deeply modelled. */
const SHARES = { body: 0.6, face: 0.22 };
/** The range of log brightness over a face under an overcast sky, and in full sun. */
const FACE_RANGE = [1.15, 1.9] as const;
/** A beard, a fringe or a brim widens it as much as a hard lamp does. */
const FACE_TRUST = 0.5;
/** Dark skin shines, which widens that range under any light: the brightness at which that begins to count, and ends. */
const SHINE = { brightness: [0.3, 0.08], range: 0.5 } as const;

/** A face that is burnt out has lost its range, and is most likely in the sun. */
const BURNT = { brightness: [0.78, 0.95], hardness: 0.6 } as const;

/** In body units inside the outline: where a rim of light shows, and where it has faded. */
const RIM = { edge: 0.02, inside: 0.075, least: -0.45, most: 0.6, rows: 120, ofBacklight: 0.25 };
/** Few readings say little, so this many of no rim are added to them. */
const RIM_DOUBT = 25;
/** The reading is taken short of the very edge, where a rim is brightest. */
const RIM_GAIN = 1.7;

type Disc = { centre: Point; radius: number };

function logBrightness({ width, data }: Pixels, { x, y }: Point): number {
  const byte = 3 * (Math.round(y) * width + Math.round(x));
  return Math.log((LINEAR_OF_BYTE[data[byte]] + LINEAR_OF_BYTE[data[byte + 1]]) / 2 + 0.01);
}

/** Compares the right half of each cross-section with the left, where both show the same thing. */
function rightOverLeft(photo: Pixels, figure: Figure, sections: Disc[], kinds: number[]): number {
  const labels = labelsOf(figure);
  const differences = sections.flatMap(({ centre, radius }) => {
    const pairs = linspace(0.3, 0.85, 6)
      .map((share) => [-1, 1].map((sign) => move(centre, point(sign, 0), share * radius)))
      .filter(
        ([left, right]) =>
          labelAt(labels, left) === labelAt(labels, right) && kinds.includes(labelAt(labels, left)),
      );
    return pairs.length
      ? [mean(pairs.map(([left, right]) => logBrightness(photo, right) - logBrightness(photo, left)))]
      : [];
  });
  return median(differences) || 0;
}

/** The outline against the same cloth or skin a little further in. Prints average out over the figure's height. */
function rimOf(photo: Pixels, figure: Figure, side: Side): number {
  const { width, height, unit, torso, feet } = figure;
  const labels = labelsOf(figure);
  const heights = linspace(torso[2].centre.y, feet[side].ankle.y, RIM.rows).map(Math.round);
  const differences = heights
    .filter((y) => y >= 0 && y < height)
    .flatMap((y) => {
      const row = figure.labels.subarray(y * width, (y + 1) * width);
      const x = side ? row.findLastIndex(Boolean) : row.findIndex(Boolean);
      const [edge, inside] = [RIM.edge, RIM.inside].map((depth) =>
        point(x - SIDE_SIGN[side] * depth * unit, y),
      );
      const label = labelAt(labels, edge);
      if (label !== labelAt(labels, inside) || ![...GARMENTS, ...SKIN].includes(label)) return [];
      return [clamp(logBrightness(photo, edge) - logBrightness(photo, inside), -1, 1)];
    });
  return (mean(differences) || 0) * (differences.length / (differences.length + RIM_DOUBT));
}

function hardnessOf(photo: Pixels, figure: Figure, face: Disc[]): number {
  const labels = labelsOf(figure);
  const levels = face
    .flatMap(({ centre, radius }) =>
      linspace(-0.85, 0.85, 15).map((share) => move(centre, point(1, 0), share * radius)),
    )
    .filter((at) => labelAt(labels, at) === Label.skin)
    .map((at) => logBrightness(photo, at));
  if (!levels.length) return 0;
  const [shaded, lit] = [quantile(levels, 0.25), quantile(levels, 0.9)];
  const range = lit - shaded - SHINE.range * smoothstep(...SHINE.brightness, Math.exp(lit));
  return Math.max(
    smoothstep(...FACE_RANGE, range),
    BURNT.hardness * smoothstep(...BURNT.brightness, Math.exp(lit)),
  );
}

/** Where the light comes from, and how hard it is. */
export function measureLightSource(
  photo: Pixels,
  figure: Figure,
  { sun, backlight }: Daylight,
): Pick<Light, 'side' | 'rims' | 'hardness' | 'backlight'> {
  const { head, neck, torso, legs } = figure;
  const face = linspace(0.6, -1.9, 20).map((height) => ({
    centre: move(head.centre, neck.up, height * head.halfWidth),
    radius: head.halfWidth,
  }));
  const body = [
    ...torso
      .slice(0.3 * ROWS_PER_TORSO, ROWS_PER_TORSO)
      .map(({ centre, halfWidth }) => ({ centre, radius: halfWidth })),
    ...legs.flatMap(({ sections }) => sections.slice(4, -6)),
  ];
  const slope =
    SHARES.body * rightOverLeft(photo, figure, body, [...GARMENTS, ...SKIN]) +
    SHARES.face * rightOverLeft(photo, figure, face, [Label.skin]);
  const side = clamp(slope, -MAX_SIDE_LIGHT, MAX_SIDE_LIGHT);
  const rims = bothSides((edge) =>
    clamp(
      RIM_GAIN * rimOf(photo, figure, edge) - SIDE_SIGN[edge] * side + RIM.ofBacklight * backlight,
      RIM.least,
      RIM.most,
    ),
  );
  const hardness = Math.max(sun, FACE_TRUST * (1 - backlight) * hardnessOf(photo, figure, face));
  return { side, rims, hardness, backlight };
}
