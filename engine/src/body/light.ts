import { clamp, linspace, mean, median, move, point, quantile, type Point } from '../geometry/index.ts';
import { LINEAR_OF_BYTE, lumaOf, type Pixels, type Triple } from '../image/index.ts';
import { GARMENTS, labelAt, SKIN } from './labels.ts';
import { Label, ROWS_PER_TORSO, type Figure, type Light } from './types.ts';
import { labelsOf } from './view.ts';

const SAMPLES = 20_000;
const WHITE = { least: 0.45, most: 0.86, mostOverBrightest: 1.6 };
const DARKEST_BLACK = 0.02;
/** Bright surfaces have colours of their own, so only part of their cast is taken for the light's. */
const TINT_SHARE = 0.3;
const MAX_TINT = 0.1;
const MAX_SIDE_LIGHT = 0.4;
const MAX_GRAIN = 0.008;
/** Quantiles come back in single precision. */
const ROUNDING = 1e-6;

export const linearAt = ({ data }: Pixels, index: number): Triple => [
  LINEAR_OF_BYTE[data[3 * index]],
  LINEAR_OF_BYTE[data[3 * index + 1]],
  LINEAR_OF_BYTE[data[3 * index + 2]],
];

export function measureLight(photo: Pixels, figure: Figure): Light {
  const indexes = linspace(0, figure.labels.length - 1, SAMPLES).map(Math.round);
  const colors = indexes.map((index) => linearAt(photo, index));
  const levels = colors.map((color) => lumaOf(...color));
  const onPerson = levels.filter((_, at) => figure.labels[indexes[at]] !== Label.background);
  return {
    white: Math.max(
      whiteOf(colors),
      whiteOf(colors.filter((_, at) => SKIN.includes(figure.labels[indexes[at]]))),
    ),
    black: Math.min(quantile(onPerson, 0.005) || 0, DARKEST_BLACK),
    tint: tintOf(colors, levels),
    side: sideLight(photo, figure),
    grain: grainOf(
      photo,
      indexes.filter((index) => SKIN.includes(figure.labels[index])),
    ),
  };
}

/** The brightest things in view. When none of them is white, white is taken to be brighter, but a dim photo stays dim. */
function whiteOf(colors: Triple[]): number {
  const brightest = quantile(
    colors.map((color) => Math.max(...color)),
    0.98,
  );
  return clamp(brightest, Math.min(WHITE.least, WHITE.mostOverBrightest * brightest), WHITE.most);
}

function tintOf(colors: Triple[], levels: number[]): Triple {
  const brightFrom = quantile(levels, 0.75) - ROUNDING;
  const bright = colors.filter((_, index) => levels[index] >= brightFrom);
  const level = mean(bright.map((color) => lumaOf(...color)));
  const gain = (channel: number) =>
    clamp((mean(bright.map((color) => color[channel])) / level) ** TINT_SHARE, 1 - MAX_TINT, 1 + MAX_TINT);
  return [gain(0), gain(1), gain(2)];
}

/** Compares the right half of the trunk and of each leg with the left, where both show the same thing. */
function sideLight(photo: Pixels, figure: Figure): number {
  const labels = labelsOf(figure);
  const trunk = figure.torso
    .slice(0.3 * ROWS_PER_TORSO, ROWS_PER_TORSO)
    .map(({ centre, halfWidth }) => ({ centre, radius: halfWidth }));
  const logAt = ({ x, y }: Point) =>
    Math.log(lumaOf(...linearAt(photo, Math.round(y) * photo.width + Math.round(x))) + 0.01);
  const differences = [...trunk, ...figure.legs.flatMap(({ sections }) => sections.slice(4, -6))].flatMap(
    ({ centre, radius }) => {
      const pairs = linspace(0.3, 0.85, 6)
        .map((share) => [-1, 1].map((sign) => move(centre, point(sign, 0), share * radius)))
        .filter(
          ([left, right]) =>
            labelAt(labels, left) === labelAt(labels, right) &&
            [...GARMENTS, ...SKIN].includes(labelAt(labels, left)),
        );
      return pairs.length ? [mean(pairs.map(([left, right]) => logAt(right) - logAt(left)))] : [];
    },
  );
  return clamp(0.85 * (median(differences) || 0), -MAX_SIDE_LIGHT, MAX_SIDE_LIGHT);
}

/** Skin is smooth, so what differs between its neighbouring pixels is noise. */
function grainOf({ width, data }: Pixels, skin: number[]): number {
  const green = (index: number) => data[3 * index + 1] / 255;
  const inside = skin.filter((index) => index > width && 3 * (index + width) < data.length);
  const roughness = inside.map((index) =>
    Math.abs(green(index) - mean([-1, 1, -width, width].map((step) => green(index + step)))),
  );
  return Math.min(MAX_GRAIN, 1.5 * (quantile(roughness, 0.5) || 0));
}
