import { smoothstep } from '../../geometry/index.ts';
import {
  area,
  crop,
  distanceTo,
  intersect,
  shrink,
  threshold,
  union,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { soften } from '../edges.ts';
import type { ColorPatch } from '../types.ts';
import { boundsAround, colorPatch, narrow, type View } from '../view.ts';
import { smoothColors } from './colorField.ts';
import { NO_SOURCE, reflect } from './mirror.ts';

/** In body units. Cloth next to what covered it lies in that thing's shadow, and is painted over too. */
const SHADOW = 0.03;
const EDGE = 0.012;
const PATTERN_DEPTH = 0.3;
const SMOOTH_CELL = 0.06;
const LEAST_CLEAR_AREA = 0.003;
/** For bottoms that are wholly hidden: a plain dark cloth. */
const UNKNOWN_CLOTH = [44, 46, 54];

type Heading = 'up' | 'down';

/** Extends the visible `cloth` over `hidden`, with its own colour and weave. `towards` is where most is missing. */
export function continueCloth(view: View, cloth: Mask, hidden: Mask, towards: Heading): ColorPatch {
  const box = boundsAround(union(cloth, hidden), 3);
  const near = narrow(view, box);
  const seen = crop(cloth, box);
  const missing = without(crop(hidden, box), seen);
  const picture = area(missing) ? paintMissing(near, seen, missing, towards) : near.picture;
  return colorPatch(near, picture, soften(union(seen, missing)));
}

function paintMissing({ picture, unit }: View, cloth: Mask, missing: Mask, towards: Heading): Pixels {
  const toMissing = distanceTo(missing);
  const clear = intersect(shrink(cloth, EDGE * unit), threshold(toMissing, SHADOW * unit));
  const known = area(clear) > LEAST_CLEAR_AREA * unit ** 2 ? clear : cloth;
  const smooth = area(known)
    ? smoothColors(picture, known, SMOOTH_CELL * unit)
    : (channel: number) => UNKNOWN_CLOTH[channel];
  const [lengthwise, leftwards, rightwards] = ([towards, 'left', 'right'] as const).map((heading) =>
    reflect(known, heading, PATTERN_DEPTH * unit),
  );
  const { width } = picture;
  const bytes = new Uint8ClampedArray(picture.data);
  for (let index = 0; index < known.data.length; index++) {
    if (toMissing.data[index] >= SHADOW * unit || known.data[index]) continue;
    const share = smoothstep(SHADOW * unit, 0.4 * SHADOW * unit, toMissing.data[index]);
    const sideways = leftwards.gap[index] < rightwards.gap[index] ? leftwards : rightwards;
    const nearest = 2 * sideways.gap[index] < lengthwise.gap[index] ? sideways : lengthwise;
    const source = nearest.source[index];
    for (let channel = 0; channel < 3; channel++) {
      const weave =
        nearest.gap[index] === NO_SOURCE
          ? 0
          : picture.data[3 * source + channel] - smooth(channel, source % width, Math.floor(source / width));
      const painted = smooth(channel, index % width, Math.floor(index / width)) + weave;
      bytes[3 * index + channel] += (painted - bytes[3 * index + channel]) * share;
    }
  }
  return { ...picture, data: new Uint8Array(bytes.buffer) };
}
