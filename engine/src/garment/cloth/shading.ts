/** Tells the light and shade on cloth of one main colour from its prints, trims and panels. */
import { median, quantile, smoothstep, sum } from '../../geometry/index.ts';
import {
  blur,
  channelOf,
  crop,
  indexesIn,
  lumaOf,
  maskedBlur,
  maskOf,
  newPlane,
  planeOf,
  reduce,
  rgbOf,
  toLinear,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
} from '../../image/index.ts';
import { findPrints } from './prints.ts';

/** Light is worked out in cells of three pixels a side: finer than that is the cloth's own weave. */
export const STEP = 3;
/** Added to linear light before taking its logarithm, so that noise in black cloth does not count as creases. */
const BLACK_FLOOR = 0.012;
/** Keeps the main colour of pitch-black cloth from being zero. */
const FAINTEST = 0.0005;
const MOST_UNDERSTATED = 2.2;
/** The weak channels of a strong colour swing widely with sheen and clipping, and the eye hardly sees it. */
const WEAK_CHANNEL = 0.15;
/** How unlike the main colour a pixel may be, in hue and in log brightness, and still be that colour. */
const SAME = { printed: { hue: 0.7, brightness: 1 }, plain: { hue: 1.1, brightness: 2.1 } };
/** Shares of the picture's longer side: shading narrower than the first is seams, wider than the second is the room. */
const CREASE_SIGMA = 0.004;
const ROOM_SIGMA = 0.035;
/** In cells. */
const WEAVE_SIGMA = 0.7;
/** The blur that leaves only panels, and the squared hues at which cloth is surely one and surely not. */
const PANEL = { sigma: 0.012, hue: [0.13, 0.06] } as const;
export const SAMPLING = 7;
/** The median depth of shading, in log brightness, from smooth cloth to cloth that is full of folds. */
const FOLD_DEPTH = { smooth: 0.03, folded: 0.14 };

/** Logarithms, relative to the cloth's main colour. `weights` is 1 on that colour and 0 on prints and trims. */
export type Tones = {
  brightness: Plane;
  redness: Plane;
  blueness: Plane;
  weights: Plane;
  inside: Mask;
  /** The main colour's strongest channel, in linear light. */ strongest: number;
};

export type Shading = { creases: Plane; room: Plane };

/** The cells that lie on the cloth, and their colours in linear light. */
function cellColors(picture: Pixels, pure: Mask): { inside: Mask; colors: Rgb } {
  const size = { width: Math.floor(picture.width / STEP), height: Math.floor(picture.height / STEP) };
  const middleOf = (x: number, y: number) => (STEP * y + 1) * picture.width + STEP * x + 1;
  const inside = maskOf(size, (_, x, y) => pure.data[middleOf(x, y)]);
  // A cell's mean, or the weave would beat against the grid.
  const colors = toLinear(
    rgbOf((channel) => crop(reduce(channelOf(picture, channel), STEP), { ...size, left: 0, top: 0 })),
  );
  return { inside, colors };
}

/** Hue is measured from the main colour in the same shade, or a strong colour's shadows would count as another hue. */
export function findTones(picture: Pixels, pure: Mask, hasPrint: boolean): Tones {
  const { inside, colors } = cellColors(picture, pure);
  const [brightness, redness, blueness, weights] = Array.from({ length: 4 }, () => newPlane(inside));
  const cells = indexesIn(inside);
  const main = colors.map(({ data }) => median(samplesOf(data, cells)) + FAINTEST);
  const [total, strongest, weakest] = [sum(main), Math.max(...main), Math.min(...main)];
  const [red, green, blue] = colors.map(({ data }) => data);
  const over = (seen: number, expected: number, floor: number) =>
    Math.log((seen + floor) / (expected + floor));
  for (const cell of cells) {
    const share = (red[cell] + green[cell] + blue[cell]) / total;
    const floor = BLACK_FLOOR + WEAK_CHANNEL * share * (strongest - weakest);
    const tooRed = over(red[cell], share * main[0], floor);
    const tooBlue = over(blue[cell], share * main[2], floor);
    const level = lumaOf(tooRed, over(green[cell], share * main[1], floor), tooBlue);
    brightness.data[cell] = over(share * strongest, strongest, BLACK_FLOOR);
    redness.data[cell] = tooRed - level;
    blueness.data[cell] = tooBlue - level;
  }
  const same = SAME[hasPrint ? 'printed' : 'plain'];
  for (let place = 0; place < cells.length; place++) {
    const cell = cells[place];
    const hue =
      (redness.data[cell] * redness.data[cell] + blueness.data[cell] * blueness.data[cell]) / same.hue ** 2;
    const level =
      brightness.data[cell] / (brightness.data[cell] > 0 ? SAME.printed.brightness : same.brightness);
    const likeness = Math.max(0, 1 - hue - level * level * level * level);
    weights.data[cell] = likeness * likeness;
  }
  return { brightness, redness, blueness, weights, inside, strongest };
}

/** How many times as large a difference really is at a log brightness, where the floor has hidden part of it. */
export function understatementAt({ strongest }: Tones, brightness: number): number {
  const floored = (strongest + BLACK_FLOOR) * Math.exp(brightness);
  return floored / Math.max(floored - BLACK_FLOOR, floored / MOST_UNDERSTATED);
}

/** A panel of another colour, however near, is not light: it is broad, and its hue differs more than a lamp's could. */
export function sparingPanels(tones: Tones): Tones {
  const { redness, blueness, weights, inside } = tones;
  const sigma = PANEL.sigma * Math.max(inside.width, inside.height);
  const [red, blue] = [redness, blueness].map((hue) => maskedBlur(hue, inside, sigma).data);
  const spared = planeOf(
    weights,
    (cell) => weights.data[cell] * smoothstep(...PANEL.hue, red[cell] ** 2 + blue[cell] ** 2),
  );
  return { ...tones, weights: spared };
}

/** A print of nearly the cloth's colour passes for creases, and would be ironed away with them. */
export function sparingPrints(tones: Tones): Tones {
  const { brightness, redness, blueness, weights, inside } = tones;
  const prints = findPrints([blur(brightness, WEAVE_SIGMA), redness, blueness], inside).data;
  return { ...tones, weights: planeOf(weights, (cell) => weights.data[cell] * (1 - prints[cell])) };
}

const samplesOf = (values: Float32Array, cells: Int32Array): number[] =>
  Array.from({ length: Math.ceil(cells.length / SAMPLING) }, (_, place) => values[cells[place * SAMPLING]]);

export function findShading({ brightness, weights }: Tones): Shading {
  const longer = Math.max(weights.width, weights.height);
  const room = maskedBlur(brightness, weights, ROOM_SIGMA * longer);
  const rest = newPlane(room);
  for (let cell = 0; cell < rest.data.length; cell++)
    rest.data[cell] = (brightness.data[cell] - room.data[cell]) * weights.data[cell];
  return { creases: blur(rest, CREASE_SIGMA * longer), room };
}

/** How folded cloth of one main colour looks, from 0 to 1. */
export function measureFolds(picture: Pixels, pure: Mask, hasPrint: boolean): number {
  const tones = findTones(picture, pure, hasPrint);
  const depths = samplesOf(findShading(tones).creases.data, indexesIn(tones.inside)).map(Math.abs);
  return smoothstep(FOLD_DEPTH.smooth, FOLD_DEPTH.folded, quantile(depths, 0.75) || 0);
}
