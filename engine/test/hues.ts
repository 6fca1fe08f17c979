import { maskOf, planeOf } from '../src/image/index.ts';

// Every piece has a hue of its own, so that a pixel tells whose it is.
export const HUES = {
  skin: 22,
  oldTop: 60,
  oldBottoms: 180,
  t_shirt: 350,
  shirt: 215,
  trousers: 120,
  skirt: 270,
  dress: 310,
  jacket: 240,
};
export const colorOf = (piece) => `hsl(${HUES[piece]},70%,42%)`;

export function hueAt({ data }, index) {
  const red = data[index * 3];
  const green = data[index * 3 + 1];
  const blue = data[index * 3 + 2];
  const isVivid =
    Math.max(red, green, blue) - Math.min(red, green, blue) > 0.35 * Math.max(red, green, blue, 40);
  return isVivid ? (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI : NaN;
}

export function shownIn(pixels) {
  const { data: hues } = planeOf(pixels, (index) => hueAt(pixels, index));
  return (piece) =>
    maskOf(
      pixels,
      (index) => hues[index] > -Infinity && Math.abs(((hues[index] - HUES[piece] + 540) % 360) - 180) < 12,
    );
}
