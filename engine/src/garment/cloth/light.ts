import { clamp, median, quantile, smoothstep } from '../../geometry/index.ts';
import {
  blur,
  LINEAR_OF_BYTE,
  lumaOf,
  maskedBlur,
  maskOf,
  newPlane,
  planeOf,
  resize,
  rgbOf,
  runsOf,
  GAMMA,
  valuesIn,
  type Mask,
  type Pixels,
  type Plane,
  type Triple,
} from '../../image/index.ts';

/** Light is worked out on every third pixel of every third row: finer than that is the cloth's own weave. */
const STEP = 3;
/** Added to linear light before taking its logarithm, so that noise in black cloth does not count as creases. */
const BLACK_FLOOR = 0.012;
/** How unlike the cloth's main colour a pixel may be, in hue and in log brightness, and still be that colour. */
const SAME_HUE = 0.07;
const SAME_BRIGHTNESS = 1.0;
/** Shares of the picture's longer side: shading narrower than the first is seams, wider than the second is the room. */
const CREASE_SIGMA = 0.004;
const ROOM_SIGMA = 0.035;
const ROOM_REMOVED = 0.85;
/** The median depth of shading, in log brightness, from smooth cloth to cloth that is full of folds. */
const FOLD_DEPTH = { smooth: 0.03, folded: 0.14 };

type Shading = { creases: Plane; room: Plane; inside: Mask };

/** Log brightness relative to the cloth's main colour, measured on that colour alone so that prints do not count. */
function findShading(picture: Pixels, pure: Mask): Shading {
  const size = { width: Math.floor(picture.width / STEP), height: Math.floor(picture.height / STEP) };
  const indexOf = (x: number, y: number) => (STEP * y + 1) * picture.width + STEP * x + 1;
  const inside = maskOf(size, (_, x, y) => pure.data[indexOf(x, y)]);
  const [red, green, blue] = rgbOf((channel) =>
    planeOf(size, (_, x, y) => LINEAR_OF_BYTE[picture.data[3 * indexOf(x, y) + channel]] + BLACK_FLOOR),
  ).map(({ data }) => data);
  const [brightness, redness, blueness] = [
    planeOf(size, (index) => Math.log(lumaOf(red[index], green[index], blue[index]))),
    planeOf(size, (index) => red[index] / (red[index] + green[index] + blue[index])),
    planeOf(size, (index) => blue[index] / (red[index] + green[index] + blue[index])),
  ].map((plane) => {
    const usual = median(valuesIn(plane, inside).filter((_, index) => index % 7 === 0));
    return { ...plane, data: plane.data.map((value) => value - usual) };
  });
  const weights = planeOf(size, (index) => {
    const hue = (redness.data[index] ** 2 + blueness.data[index] ** 2) / SAME_HUE ** 2;
    return (
      inside.data[index] && Math.max(0, 1 - hue / 4 - (brightness.data[index] / SAME_BRIGHTNESS) ** 4) ** 2
    );
  });
  const longer = Math.max(size.width, size.height);
  const room = maskedBlur(brightness, weights, ROOM_SIGMA * longer);
  const rest = planeOf(size, (index) => (brightness.data[index] - room.data[index]) * weights.data[index]);
  return { creases: blur(rest, CREASE_SIGMA * longer), room, inside };
}

/** Light is a plain power of the bytes, so a gain in light is a gain in bytes. Only the `cloth` is changed. */
function applyGains(picture: Pixels, cloth: Mask, logGain: Plane, balance: Triple): Pixels {
  const gains = logGain.data.map((gain) => Math.exp(gain / GAMMA));
  const [red, green, blue] = balance.map((gain) => gain ** (1 / GAMMA));
  const from = picture.data;
  const data = new Uint8Array(from);
  const pixelGains = resize({ ...logGain, data: gains }, picture, 1 / STEP).data;
  const runs = runsOf(cloth);
  for (let run = 0; run < runs.length; run += 2) {
    for (let pixel = runs[run], end = runs[run + 1]; pixel < end; pixel++) {
      const index = 3 * pixel;
      data[index] = Math.min(255, (from[index] * pixelGains[pixel] * red + 0.5) | 0);
      data[index + 1] = Math.min(255, (from[index + 1] * pixelGains[pixel] * green + 0.5) | 0);
      data[index + 2] = Math.min(255, (from[index + 2] * pixelGains[pixel] * blue + 0.5) | 0);
    }
  }
  return { ...picture, data };
}

/**
 * Takes the room's uneven light, and the share `smoothing` of the creases, out of cloth of one main colour.
 * `folds` says how folded it still looks, from 0 to 1.
 */
export function evenLight(
  picture: Pixels,
  pure: Mask,
  balance: Triple,
  smoothing: number,
): { picture: Pixels; folds: number } {
  if (!smoothing)
    return { picture: applyGains(picture, pure, newPlane({ width: 1, height: 1 }), balance), folds: 0.3 };
  const { creases, room, inside } = findShading(picture, pure);
  const logGain = planeOf(
    room,
    (index) => -ROOM_REMOVED * room.data[index] - smoothing * creases.data[index],
  );
  const depth = (1 - smoothing) * quantile(valuesIn(creases, inside).map(Math.abs), 0.75);
  return {
    picture: applyGains(picture, pure, logGain, balance),
    folds: clamp(smoothstep(FOLD_DEPTH.smooth, FOLD_DEPTH.folded, depth), 0, 1),
  };
}
