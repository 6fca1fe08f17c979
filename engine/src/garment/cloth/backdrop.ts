import {
  clamp,
  linspace,
  mean,
  median,
  point,
  quantile,
  smoothstep,
  transform,
} from '../../geometry/index.ts';
import { LINEAR_OF_BYTE, lumaOf, pick, type Pixels, type Plane, type Triple } from '../../image/index.ts';
import type { Placed } from '../view.ts';

const GRID = 48;
/** A studio's backdrop is pale and has no grain, though it may darken towards the edges; on a scale of 0 to 255. */
const STUDIO = { leastBrightness: 165, mostGrain: 1.35, mostSpread: 35, mostColor: 20 };
/** A phone exposes a pale backdrop as grey, so one this bright is a shop's whatever its grain. */
const STUDIO_WHITE = { darker: 210, lighter: 238 };
const HIGHLIGHTS = 0.93;
/** In linear light: what the brightest things in a well exposed photo come out as, and the most that is made up. */
const WHITE = 0.8;
const MOST_BRIGHTENING = 1.35;
/** Highlights that are more coloured than this are a coloured thing, not a coloured light. */
const STRONGEST_CAST = 0.35;
const CAST_REMOVED = 0.6;
/** In linear light. Darker highlights are a carpet's own colour. */
const DARKEST_WHITE = 0.3;

function colorAt({ width, height, data }: Pixels, across: number, down: number): Triple {
  const index = 3 * (Math.round(down * (height - 1)) * width + Math.round(across * (width - 1)));
  return [data[index], data[index + 1], data[index + 2]];
}

/** Whether a shop took the photo, in which case its light and colours are right as they are. */
export function isStudioPhoto(photo: Pixels): boolean {
  const colors = linspace(0, 0.8, GRID).flatMap((down) =>
    [0.01, 0.99].map((across) => colorAt(photo, across, down)),
  );
  const shades = colors.map((color) => lumaOf(...color));
  const grain = shades
    .slice(4)
    .map((shade, index) => Math.abs(shade - 2 * shades[index + 2] + shades[index]));
  const [darker, lighter] = [quantile(shades, 0.15), quantile(shades, 0.9)];
  if (median(colors.map((color) => Math.max(...color) - Math.min(...color))) > STUDIO.mostColor) return false;
  return (
    (darker > STUDIO_WHITE.darker && lighter > STUDIO_WHITE.lighter) ||
    (darker > STUDIO.leastBrightness &&
      lighter - darker < STUDIO.mostSpread &&
      quantile(grain, 0.7) < STUDIO.mostGrain)
  );
}

/**
 * Gains in linear light that undo a room's dim or coloured lamp. Its colour is judged by the backdrop's
 * highlights alone, since a pale blue shirt is no proof of blue light.
 */
export function whiteBalance(photo: Pixels, garment: Placed<Plane>): Triple {
  const places = linspace(0, 1, GRID);
  const spots = places.flatMap((down) => places.map((across) => point(across, down)));
  const everything = spots.map(({ x, y }) => colorAt(photo, x, y));
  const colors = everything.filter((_, index) => {
    const at = point(spots[index].x * photo.width, spots[index].y * photo.height);
    return index === 0 || pick(garment, transform(garment.map, at)) < 0.1;
  });
  // Ranked by their weakest channel, white things come before brightly coloured ones.
  const least = quantile(
    colors.map((color) => Math.min(...color)),
    HIGHLIGHTS,
  );
  const highlights = colors.filter((color) => Math.min(...color) >= least);
  const light = [0, 1, 2].map(
    (channel) => mean(highlights.map((color) => LINEAR_OF_BYTE[color[channel]])) + 0.01,
  ) as Triple;
  const cast = Math.log(Math.max(...light) / Math.min(...light));
  const removed =
    CAST_REMOVED *
    clamp(2 - cast / STRONGEST_CAST, 0, 1) *
    smoothstep(DARKEST_WHITE / 2, DARKEST_WHITE, lumaOf(...light));
  const brightest = quantile(
    everything.map((color) => LINEAR_OF_BYTE[Math.max(...color)]),
    0.98,
  );
  const brightening = clamp(WHITE / brightest, 1, MOST_BRIGHTENING);
  return light.map((channel) => brightening * (lumaOf(...light) / channel) ** removed) as Triple;
}
