import { clamp, lerp, median, quantile, smoothstep } from '../../geometry/index.ts';
import {
  blur,
  GAMMA,
  indexesIn,
  LINEAR_OF_BYTE,
  lumaOf,
  maskedBlur,
  newMask,
  newPlane,
  planeOf,
  rgbOf,
  runsOf,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
  type Triple,
} from '../../image/index.ts';
import { findPrints } from './prints.ts';

/** Light is worked out on every third pixel of every third row: finer than that is the cloth's own weave. */
const STEP = 3;
/** Added to linear light before taking its logarithm, so that noise in black cloth does not count as creases. */
const BLACK_FLOOR = 0.012;
/** How unlike the cloth's main colour a pixel may be, in hue and in log brightness, and still be that colour. Only shadows stray far. */
const SAME = { printed: { hue: 0.7, brightness: 1 }, plain: { hue: 1.1, brightness: 2.1 } };
/** Shares of the picture's longer side: shading narrower than the first is seams, wider than the second is the room. */
const CREASE_SIGMA = 0.004;
const ROOM_SIGMA = 0.035;
const STAIN_SIGMA = 0.022;
const ROOM_REMOVED = 0.9;
/** With less of the main colour around it than this, a place's light is not known, and it is left as it is. */
const NEAR_MAIN_COLOR = { sigma: 0.045, shares: [0.02, 0.4] } as const;
/** In cells. */
const WEAVE_SIGMA = 0.7;
/** The log brightness below its surroundings at which a fold is deep, and the squared hue at which it is a trim instead. */
const DEEP_FOLD = { brightness: [-0.12, -0.45], hue: [1, 0.5] } as const;
/** The blur that leaves only panels, and the squared hues at which cloth is surely one and surely not. */
const PANEL = { sigma: 0.012, hue: [0.13, 0.06] } as const;
const SAMPLING = 7;
const UNCHANGED: Plane = { width: 1, height: 1, data: Float32Array.of(1) };
/** The median depth of shading, in log brightness, from smooth cloth to cloth that is full of folds. */
const FOLD_DEPTH = { smooth: 0.03, folded: 0.14 };

/** Logarithms, relative to the cloth's main colour. `weights` is 1 on that colour and 0 on prints and trims. */
type Tones = { brightness: Plane; redness: Plane; blueness: Plane; weights: Plane; inside: Mask };

const LOG_OF_BYTE = LINEAR_OF_BYTE.map((light) => Math.log(light + BLACK_FLOOR));

function findTones(picture: Pixels, pure: Mask, hasPrint: boolean): Tones {
  const size = { width: Math.floor(picture.width / STEP), height: Math.floor(picture.height / STEP) };
  const [brightness, redness, blueness, weights] = Array.from({ length: 4 }, () => newPlane(size));
  const inside = newMask(size);
  for (let y = 0, cell = 0; y < size.height; y++) {
    for (let x = 0, index = (STEP * y + 1) * picture.width + 1; x < size.width; x++, cell++, index += STEP) {
      if (!pure.data[index]) continue;
      const red = LOG_OF_BYTE[picture.data[3 * index]];
      const blue = LOG_OF_BYTE[picture.data[3 * index + 2]];
      const level = lumaOf(red, LOG_OF_BYTE[picture.data[3 * index + 1]], blue);
      inside.data[cell] = 1;
      brightness.data[cell] = level;
      redness.data[cell] = red - level;
      blueness.data[cell] = blue - level;
    }
  }
  const cells = indexesIn(inside);
  for (const { data } of [brightness, redness, blueness]) {
    const usual = median(samplesOf(data, cells));
    for (let place = 0; place < cells.length; place++) data[cells[place]] -= usual;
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
  return { brightness, redness, blueness, weights, inside };
}

/** A panel of another colour, however near, is not light: it is broad, and its hue differs more than a lamp's could. */
function sparingPanels(tones: Tones): Tones {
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
function sparingPrints(tones: Tones): Tones {
  const { brightness, redness, blueness, weights, inside } = tones;
  const prints = findPrints([blur(brightness, WEAVE_SIGMA), redness, blueness], inside).data;
  return { ...tones, weights: planeOf(weights, (cell) => weights.data[cell] * (1 - prints[cell])) };
}

const samplesOf = (values: Float32Array, cells: Int32Array): number[] =>
  Array.from({ length: Math.ceil(cells.length / SAMPLING) }, (_, place) => values[cells[place * SAMPLING]]);

function findShading({ brightness, weights }: Tones): { creases: Plane; room: Plane } {
  const longer = Math.max(weights.width, weights.height);
  const room = maskedBlur(brightness, weights, ROOM_SIGMA * longer);
  const rest = newPlane(room);
  for (let cell = 0; cell < rest.data.length; cell++)
    rest.data[cell] = (brightness.data[cell] - room.data[cell]) * weights.data[cell];
  return { creases: blur(rest, CREASE_SIGMA * longer), room };
}

/**
 * A fold's shadow is tinted by the bed, and shimmers like shot silk if it is brightened and keeps that tint. Only
 * what is broad or goes with the creases counts, so a print that differs in hue alone is left.
 */
function tintOf(hue: Plane, creases: Plane, weights: Plane): Float32Array {
  const { data: tint } = maskedBlur(hue, weights, STAIN_SIGMA * Math.max(hue.width, hue.height));
  let [together, spread] = [0, 1e-6];
  for (let cell = 0; cell < tint.length; cell += SAMPLING) {
    together += weights.data[cell] * creases.data[cell] * (hue.data[cell] - tint[cell]);
    spread += weights.data[cell] * creases.data[cell] ** 2;
  }
  for (let cell = 0; cell < tint.length; cell++) tint[cell] += (together / spread) * creases.data[cell];
  return tint;
}

/** Without a print, whatever is dark and a little off colour is a deep fold, and all of its tint is the bed's. */
function addDeepTints(
  { brightness, redness, blueness }: Tones,
  room: Plane,
  tooRed: Float32Array,
  tooBlue: Float32Array,
) {
  for (let cell = 0; cell < tooRed.length; cell++) {
    const depth = smoothstep(...DEEP_FOLD.brightness, brightness.data[cell] - room.data[cell]);
    if (!depth) continue;
    const share = depth * smoothstep(...DEEP_FOLD.hue, redness.data[cell] ** 2 + blueness.data[cell] ** 2);
    tooRed[cell] = lerp(tooRed[cell], redness.data[cell], share);
    tooBlue[cell] = lerp(tooBlue[cell], blueness.data[cell], share);
  }
}

/** For each cell, what its bytes are multiplied by: light is a plain power of them. */
function gainsOf(seen: Tones, smoothing: number, print: Print): Rgb {
  const tones = sparingPanels(print === 'unlikely' ? seen : sparingPrints(seen));
  const { creases, room } = findShading(tones);
  const { redness, blueness, weights } = tones;
  const [tooRed, tooBlue] = [redness, blueness].map((hue) => tintOf(hue, creases, weights));
  if (print === 'unlikely') addDeepTints(tones, room, tooRed, tooBlue);
  const nearness = blur(weights, NEAR_MAIN_COLOR.sigma * Math.max(room.width, room.height)).data;
  const gains = rgbOf(() => newPlane(room));
  for (let cell = 0; cell < tooRed.length; cell++) {
    const removed = ROOM_REMOVED * smoothstep(...NEAR_MAIN_COLOR.shares, nearness[cell]);
    const light = removed * room.data[cell] + smoothing * creases.data[cell];
    const red = removed * tooRed[cell];
    const blue = removed * tooBlue[cell];
    gains[0].data[cell] = Math.exp(-(light + red) / GAMMA);
    gains[1].data[cell] = Math.exp(-(light - lumaOf(red, 0, blue) / lumaOf(0, 1, 0)) / GAMMA);
    gains[2].data[cell] = Math.exp(-(light + blue) / GAMMA);
  }
  return gains;
}

/** Gains are whole numbers of this many bits to 1, since integer arithmetic is the fastest. */
const GAIN_BITS = 14;

/** The gains along one of the picture's rows: three for each cell, over `STEP`, with a cell to spare at either end. */
function gainsAlong(gains: Rgb, overall: number[], y: number, line: Int32Array): void {
  const { width, height } = gains[0];
  const place = clamp((y - 1) / STEP, 0, height - 1);
  const [above, below, down] = [Math.floor(place) * width, Math.ceil(place) * width, place % 1];
  gains.forEach(({ data }, channel) => {
    const scale = (overall[channel] * (1 << GAIN_BITS)) / STEP;
    for (let cell = 0, x = 0; 3 * cell < line.length; x = Math.min(width - 1, cell++))
      line[3 * cell + channel] = scale * lerp(data[above + x], data[below + x], down);
  });
}

const gained = (byte: number, line: Int32Array, at: number, steps: number): number =>
  Math.min(
    255,
    (Math.imul(byte, Math.imul(line[at], STEP - steps) + Math.imul(line[at + 3], steps)) +
      (1 << (GAIN_BITS - 1))) >>
      GAIN_BITS,
  );

function applyGains(row: Uint8Array, start: number, end: number, line: Int32Array): void {
  let at = 3 * Math.floor((start + STEP - 1) / STEP);
  let steps = (start + STEP - 1) % STEP;
  for (let index = 3 * start; index < 3 * end; index += 3) {
    row[index] = gained(row[index], line, at, steps);
    row[index + 1] = gained(row[index + 1], line, at + 1, steps);
    row[index + 2] = gained(row[index + 2], line, at + 2, steps);
    if (++steps < STEP) continue;
    steps = 0;
    at += 3;
  }
}

/** What is known of prints on the cloth. Looking for an unlikely one would mostly spare crumples. */
type Print = 'seen' | 'possible' | 'unlikely';

/** Takes the room's uneven light, and the share `smoothing` of creases and their tints, out of cloth of one main colour. */
export function evenLight(
  picture: Pixels,
  pure: Mask,
  balance: Triple,
  smoothing: number,
  print: Print,
): Pixels {
  const { width, height, channels } = picture;
  const data = picture.data.slice();
  const gains = smoothing
    ? gainsOf(findTones(picture, pure, print === 'seen'), smoothing, print)
    : rgbOf(() => UNCHANGED);
  const overall = balance.map((gain) => gain ** (1 / GAMMA));
  const line = new Int32Array(3 * (Math.ceil(width / STEP) + 2));
  const runs = runsOf(pure);
  for (let y = 0, run = 0; y < height; y++) {
    const [start, end] = [y * width, (y + 1) * width];
    if (runs[run] < end) gainsAlong(gains, overall, y, line);
    for (; runs[run] < end; run += 2)
      applyGains(data.subarray(3 * start, 3 * end), runs[run] - start, runs[run + 1] - start, line);
  }
  return { width, height, channels, data };
}

/** How folded cloth of one main colour looks, from 0 to 1. */
export function measureFolds(picture: Pixels, pure: Mask, hasPrint: boolean): number {
  const tones = findTones(picture, pure, hasPrint);
  const depths = samplesOf(findShading(tones).creases.data, indexesIn(tones.inside)).map(Math.abs);
  return smoothstep(FOLD_DEPTH.smooth, FOLD_DEPTH.folded, quantile(depths, 0.75) || 0);
}
