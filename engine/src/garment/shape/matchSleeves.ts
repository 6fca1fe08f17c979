/**
 * Sleeves lie at the edges of a photo, where a window, a shadow or the bed's glow changes them most. A design is
 * alike on both, so each place takes the middle one of three tones: its own, its twin's and the trunk's.
 */
import {
  bothSides,
  clamp,
  distance,
  linspace,
  mean,
  median,
  point,
  smoothstep,
  sum,
  type Pair,
} from '../../geometry/index.ts';
import { planeOf, resize, rgbOf } from '../../image/index.ts';
import type { Sleeve, UpperGarment } from '../types.ts';
import { onStrip, stripSwatch, type Swatch } from './swatch.ts';

type Patch = { across: number; along: number };
/** The logarithm of each sRGB channel. */
type Tone = number[];

const PATCHES: Patch[] = linspace(0.06, 0.94, 9).flatMap((along) =>
  [0.2, 0.5, 0.8].map((across) => ({ across, along })),
);
const PATCH_REACH = { across: 0.16, along: 0.07 };
const WHOLE = { middle: { across: 0.5, along: 0.55 }, reach: { across: 0.42, along: 0.35 } };
const STEPS = linspace(-1, 1, 9);
/** Keeps the noise in black cloth from counting as a difference. */
const FLOOR = 0.06;
/** Where cloth is surely another one, and surely not: in log brightness, and in sRGB levels of tint. */
const OTHER_CLOTH = { brightness: [0.85, 0.6], tint: [0.12, 0.08] } as const;
/** In pixels, and in half chests. */
const CELL = 12;
const BLEND = 0.13;

const toneOf = (swatch: Swatch, { across, along }: Patch, reach: Patch): Tone =>
  [0, 1, 2].map((channel) => {
    const levels = STEPS.flatMap((down) =>
      STEPS.map((aside) =>
        swatch(channel, across + aside * reach.across, clamp(along + down * reach.along, 0, 1)),
      ),
    );
    return Math.log(median(levels) + FLOOR);
  });

const gapsTo = (own: Tone, wanted: Tone): Tone => own.map((level, channel) => wanted[channel] - level);

/** As much of the way to `wanted` as light can account for. */
function changeOf(own: Tone, wanted: Tone): Tone {
  const gaps = gapsTo(own, wanted);
  const tint = (Math.max(...gaps) - Math.min(...gaps)) * Math.exp(Math.max(...own, ...wanted));
  const share =
    smoothstep(...OTHER_CLOTH.brightness, Math.abs(mean(gaps))) *
    smoothstep(...OTHER_CLOTH.tint, tint / (1 + 2 * Math.abs(mean(gaps))));
  return gaps.map((gap) => share * gap);
}

/** `changes` has one difference of tone for each patch. */
function retoned(sleeve: Sleeve, changes: Tone[], halfChest: number): Sleeve {
  const { cloth } = sleeve;
  const places = PATCHES.map(({ across, along }) => onStrip(sleeve, across, along));
  const cells = { width: Math.ceil(cloth.width / CELL), height: Math.ceil(cloth.height / CELL) };
  const weightsByCell = Array.from({ length: cells.width * cells.height }, (_, cell) => {
    const [x, y] = [cell % cells.width, Math.floor(cell / cells.width)];
    const at = point(cloth.origin.x + CELL * (x + 0.5), cloth.origin.y + CELL * (y + 0.5));
    return places.map((place) => (4 + (distance(place, at) / (BLEND * halfChest)) ** 2) ** -4);
  });
  const gains = rgbOf((channel) => {
    const coarse = planeOf(cells, (cell) => {
      const weights = weightsByCell[cell];
      return Math.exp(sum(weights.map((weight, patch) => weight * changes[patch][channel])) / sum(weights));
    });
    return resize(coarse, cloth, 1 / CELL);
  });
  const bytes = new Uint8ClampedArray(cloth.data);
  gains.forEach(({ data }, channel) => {
    for (let index = 0, byte = channel; index < data.length; index++, byte += 4)
      bytes[byte] = (bytes[byte] + 255 * FLOOR) * data[index] - 255 * FLOOR;
  });
  return { ...sleeve, cloth: { ...cloth, data: new Uint8Array(bytes.buffer) } };
}

/** For cloth of one main colour. */
export function matchSleeves(
  { torso, shoulders, sides, halfChest }: Pick<UpperGarment, 'torso' | 'shoulders' | 'sides' | 'halfChest'>,
  sleeves: Pair<Sleeve>,
): Pair<Sleeve> {
  const [yoke, trunk] = [bothSides((side) => [shoulders[side], sides[side][0]]), sides].map(
    ([outer, inner]) => toneOf(stripSwatch({ cloth: torso, outer, inner }), WHOLE.middle, WHOLE.reach),
  );
  const tones = sleeves
    .map(stripSwatch)
    .map((swatch) => PATCHES.map((patch) => toneOf(swatch, patch, PATCH_REACH)));
  return bothSides((side) => {
    const changes = tones[side].map((own, patch) => {
      // A yoke of another colour runs on into the sleeves.
      const front = Math.hypot(...gapsTo(own, yoke)) < Math.hypot(...gapsTo(own, trunk)) / 2 ? yoke : trunk;
      const twin = tones[1 - side][patch];
      return changeOf(
        own,
        own.map((level, channel) => median([level, twin[channel], front[channel]])),
      );
    });
    return retoned(sleeves[side], changes, halfChest);
  });
}
