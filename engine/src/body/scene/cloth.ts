import { clamp, smoothstep } from '../../geometry/index.ts';
import { area, distanceTo, intersect, shrink, union, without, type Mask } from '../../image/index.ts';
import type { ColorPatch } from '../types.ts';
import { colorPatch, soften, type View } from '../view.ts';
import { NO_SOURCE, reflect, smoothColors } from './mirror.ts';

/** In body units. Cloth next to what covered it lies in that thing's shadow, and is painted over too. */
const SHADOW = 0.03;
const EDGE = 0.012;
const PATTERN_DEPTH = 0.3;
const SMOOTH_CELL = 0.06;
/** For bottoms that are wholly hidden: a plain dark cloth. */
const UNKNOWN_CLOTH = [44, 46, 54];

/** Extends the visible `cloth` over `hidden`, with its own colour and weave. `towards` is where most is missing. */
export function continueCloth(view: View, cloth: Mask, hidden: Mask, towards: 'up' | 'down'): ColorPatch {
  const { picture, unit } = view;
  const missing = without(hidden, cloth);
  const toMissing = distanceTo(missing).data;
  const clear = intersect(shrink(cloth, EDGE * unit), {
    ...cloth,
    data: Uint8Array.from(toMissing, (gap) => +(gap > SHADOW * unit)),
  });
  const known = area(clear) > 0.003 * unit ** 2 ? clear : cloth;
  const isKnown = area(known) > 0;
  const smooth = smoothColors(picture, known, SMOOTH_CELL * unit);
  const reflections = ([towards, 'left', 'right'] as const).map((heading) =>
    reflect(known, heading, PATTERN_DEPTH * unit),
  );
  const whole = union(cloth, missing);
  const data = picture.data.slice();
  for (let index = 0; index < toMissing.length; index++) {
    const share = smoothstep(SHADOW * unit, 0.4 * SHADOW * unit, toMissing[index]);
    if (!share || known.data[index]) continue;
    const nearest = reflections.reduce((best, other) =>
      2 * other.gap[index] < best.gap[index] ? other : best,
    );
    const source = nearest.gap[index] === NO_SOURCE ? -1 : nearest.source[index];
    for (let channel = 0; channel < 3; channel++) {
      const { data: base } = smooth[channel];
      const weave = source < 0 ? 0 : picture.data[3 * source + channel] - 255 * base[source];
      const painted = isKnown ? clamp(255 * base[index] + weave, 0, 255) : UNKNOWN_CLOTH[channel];
      data[3 * index + channel] += (painted - data[3 * index + channel]) * share + 0.5;
    }
  }
  return colorPatch(view, { ...picture, data }, soften(whole));
}
