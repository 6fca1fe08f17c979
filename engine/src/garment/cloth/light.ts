import { clamp, lerp, smoothstep, sum } from '../../geometry/index.ts';
import {
  area,
  blur,
  GAMMA,
  lumaOf,
  maskedBlur,
  newPlane,
  rgbOf,
  runsOf,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
} from '../../image/index.ts';
import {
  findShading,
  findTones,
  SAMPLING,
  sparingPanels,
  sparingPrints,
  STEP,
  understatementAt,
  type Shading,
  type Tones,
} from './shading.ts';

/** As a share of the picture's longer side: the narrowest tint that is the room's. */
const STAIN_SIGMA = 0.009;
const ROOM_REMOVED = 0.9;
/** With less of the main colour around it than this, a place's light is not known, and it is left as it is. */
const NEAR_MAIN_COLOR = { sigma: 0.045, shares: [0.02, 0.4] } as const;
/** The log brightness below its surroundings at which a fold is deep, and the squared hue at which it is a trim instead. */
const DEEP_FOLD = { brightness: [-0.12, -0.45], hue: [1, 0.5] } as const;
/** Where much is too light or dark to count as the main colour, ironing the rest would leave it standing in patches. */
const PLAIN_SHARE = [0.55, 0.8] as const;
/** Around a collar or pockets only soft creases go, and less of them. `fade` is a share of the height. */
const DETAIL = { smoothing: 0.35, fade: 0.1 };
/** In logarithms. A panel of a near colour passes for light, so this bounds the harm; only shade has much tint. */
const MOST_REMOVED = { light: 0.22, shade: 0.6, tint: 0.04, tintPerShade: 0.4 };

/**
 * A fold's shadow is tinted by the bed, and shimmers like shot silk if it is brightened and keeps that tint. Only
 * what is broad or goes with the creases counts, so a print that differs in hue alone is left.
 */
function tintOf(hue: Plane, { creases, room }: Shading, weights: Plane): Float32Array {
  const { data: tint } = maskedBlur(hue, weights, STAIN_SIGMA * Math.max(hue.width, hue.height));
  let [together, spread] = [0, 1e-6];
  for (let cell = 0; cell < tint.length; cell += SAMPLING) {
    together += weights.data[cell] * creases.data[cell] * (hue.data[cell] - tint[cell]);
    spread += weights.data[cell] * creases.data[cell] ** 2;
  }
  for (let cell = 0; cell < tint.length; cell++) {
    const most =
      MOST_REMOVED.tint +
      MOST_REMOVED.tintPerShade * clamp(-room.data[cell] - creases.data[cell], 0, MOST_REMOVED.shade);
    tint[cell] = clamp(tint[cell], -most, most) + (together / spread) * creases.data[cell];
  }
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
function gainsOf(seen: Tones, ironing: Ironing): Rgb {
  const { detailed, print } = ironing;
  const main = sparingPanels(seen);
  const tones = print === 'unlikely' ? main : sparingPrints(main);
  const { creases, room } = findShading(tones);
  const { brightness, redness, blueness, weights } = tones;
  const [tooRed, tooBlue] = [redness, blueness].map((hue) => tintOf(hue, { creases, room }, weights));
  if (print === 'unlikely') addDeepTints(tones, room, tooRed, tooBlue);
  const nearness = blur(main.weights, NEAR_MAIN_COLOR.sigma * Math.max(room.width, room.height)).data;
  const plainShare = sum(main.weights.data) / area(main.inside);
  const smoothing = ironing.smoothing * (print === 'seen' ? 1 : smoothstep(...PLAIN_SHARE, plainShare));
  const gains = rgbOf(() => newPlane(room));
  for (let cell = 0; cell < tooRed.length; cell++) {
    const removed = ROOM_REMOVED * smoothstep(...NEAR_MAIN_COLOR.shares, nearness[cell]);
    // Creases go at every scale alike, or their sharp middles would be left as scratches.
    const crease = weights.data[cell] * (brightness.data[cell] - room.data[cell]);
    const plainness = smoothstep(detailed - DETAIL.fade, detailed, cell / tooRed.length);
    const seenLight =
      removed * clamp(room.data[cell], -MOST_REMOVED.shade, MOST_REMOVED.light) +
      smoothing * lerp(DETAIL.smoothing * creases.data[cell], crease, plainness);
    const light =
      seenLight * understatementAt(tones, weights.data[cell] * (brightness.data[cell] - seenLight / 2));
    const untinting = removed * understatementAt(tones, brightness.data[cell]);
    const red = untinting * tooRed[cell];
    const blue = untinting * tooBlue[cell];
    gains[0].data[cell] = Math.exp(-(light + red) / GAMMA);
    gains[1].data[cell] = Math.exp(-(light - lumaOf(red, 0, blue) / lumaOf(0, 1, 0)) / GAMMA);
    gains[2].data[cell] = Math.exp(-(light + blue) / GAMMA);
  }
  return gains;
}

/** Gains are whole numbers of this many bits to 1, since integer arithmetic is the fastest. */
const GAIN_BITS = 14;

/** The gains along one of the picture's rows: three for each cell, over `STEP`, with a cell to spare at either end. */
function gainsAlong(gains: Rgb, y: number, line: Int32Array): void {
  const { width, height } = gains[0];
  const place = clamp((y - 1) / STEP, 0, height - 1);
  const [above, below, down] = [Math.floor(place) * width, Math.ceil(place) * width, place % 1];
  const scale = (1 << GAIN_BITS) / STEP;
  gains.forEach(({ data }, channel) => {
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

export type Ironing = {
  /** The share of creases that goes. */
  smoothing: number;
  /** The share of the height, from the top, that has a collar or pockets. */
  detailed: number;
  print: Print;
};

/** Takes the room's uneven light, and creases with their tints, out of cloth of one main colour. */
export function evenLight(picture: Pixels, pure: Mask, ironing: Ironing): Pixels {
  const { width, height, channels } = picture;
  const data = picture.data.slice();
  const gains = gainsOf(findTones(picture, pure, ironing.print === 'seen'), ironing);
  const line = new Int32Array(3 * (Math.ceil(width / STEP) + 2));
  const runs = runsOf(pure);
  for (let y = 0, run = 0; y < height; y++) {
    const [start, end] = [y * width, (y + 1) * width];
    if (runs[run] < end) gainsAlong(gains, y, line);
    for (; runs[run] < end; run += 2)
      applyGains(data.subarray(3 * start, 3 * end), runs[run] - start, runs[run + 1] - start, line);
  }
  return { width, height, channels, data };
}
