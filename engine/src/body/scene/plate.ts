import { smoothstep } from '../../geometry/index.ts';
import { complement, grow, threshold } from '../../image/index.ts';
import type { ColorPatch } from '../types.ts';
import { colorPatch, type View } from '../view.ts';
import { NO_SOURCE, reflect, smoothColors } from './mirror.ts';

/** In body units. Old clothes tint the pixels next to them, so the background counts only from a margin away. */
export const HALO = 0.018;
const MIRROR_DEPTH = 0.2;
const SMOOTH_CELL = 0.03;
/** Deep inside the person, mirrored things would be recognised, so they fade into the smooth fill. */
const FADE = { from: 0.05, to: 0.35, most: 0.55 };

/** What is behind the person. Rows are mirrored inwards from both sides, which continues kerbs, walls and floors. */
export function paintPlate(view: View): ColorPatch {
  const { picture, labels, unit } = view;
  const hidden = grow(threshold(labels, 0), HALO * unit);
  const known = complement(hidden);
  const smooth = smoothColors(picture, known, SMOOTH_CELL * unit);
  const [fromLeft, fromRight] = [
    reflect(known, 'right', MIRROR_DEPTH * unit),
    reflect(known, 'left', MIRROR_DEPTH * unit),
  ];
  const data = picture.data.slice();
  for (let index = 0; index < hidden.data.length; index++) {
    if (!hidden.data[index]) continue;
    const [leftGap, rightGap] = [fromLeft.gap[index], fromRight.gap[index]];
    const rightShare = leftGap ** 2 / (leftGap ** 2 + rightGap ** 2);
    const nearest = Math.min(leftGap, rightGap);
    const fade =
      nearest === NO_SOURCE ? 1 : FADE.most * smoothstep(FADE.from * unit, FADE.to * unit, nearest);
    for (let channel = 0; channel < 3; channel++) {
      const left = picture.data[3 * fromLeft.source[index] + channel];
      const mirrored = left + (picture.data[3 * fromRight.source[index] + channel] - left) * rightShare;
      data[3 * index + channel] =
        mirrored +
        ((fade && smooth(channel, index % picture.width, Math.floor(index / picture.width))) - mirrored) *
          fade +
        0.5;
    }
  }
  return colorPatch(view, { ...picture, data }, hidden);
}
