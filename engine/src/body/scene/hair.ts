import { smoothstep } from '../../geometry/index.ts';
import {
  distanceTo,
  intersect,
  lumaOf,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { CLOTHES } from '../labels.ts';
import { Label } from '../types.ts';
import type { View } from '../view.ts';
import { smoothColors } from './colorField.ts';
import { CLEAN_EDGE, matte, type Edge, type Matte } from './matte/index.ts';
import { soften } from '../edges.ts';

export const HAIR_EDGE: Edge = { inwards: 0.11, outwards: 0.05, doubt: 0.009, mixing: 0.5, fraying: 0.022 };
/** In bytes: cloth whose hue differs less from the hair's leaves no tint that shows. */
const FAINTEST_TINT = 22;
const CELL = 0.05;

/** The head, with the old clothes taken out from between its strands of hair and from under its jaw. */
export function matteHead(view: View, head: Mask): Matte {
  const cloth = without(withLabels(view.labels, ...CLOTHES), head);
  const hair = intersect(head, withLabels(view.labels, Label.hair));
  const rest = without(head, hair);
  const [strands, face] = [matte(view, hair, cloth, HAIR_EDGE), matte(view, rest, cloth, CLEAN_EDGE)];
  removeTint(strands, view, hair, cloth);
  // Neither cut-out may leave a seam where it meets the other.
  const whole = soften(head, 0.15).data;
  const [toHair, toRest, toCloth] = [hair, rest, cloth].map((mask) => distanceTo(mask).data);
  for (let index = 0; index < whole.length; index++) {
    const { coverage, picture } = toHair[index] < toRest[index] ? strands : face;
    const isSeam = toHair[index] + toRest[index] < 3.5 && toCloth[index] > 2 && coverage.data[index] > 0.1;
    strands.coverage.data[index] = isSeam ? whole[index] : coverage.data[index];
    if (picture === face.picture)
      strands.picture.data.set(picture.data.subarray(3 * index, 3 * index + 3), 3 * index);
  }
  return strands;
}

/** Bright cloth shines through hair and onto it. This takes its hue out, and leaves the brightness. */
function removeTint({ coverage, picture }: Matte, view: View, hair: Mask, cloth: Mask): void {
  const reach = HAIR_EDGE.inwards * view.unit;
  const toCloth = distanceTo(cloth);
  const clear = intersect(hair, threshold(toCloth, 0.6 * reach));
  if (!clear.data.includes(1)) return;
  const fields = [clear, cloth].map((known) => smoothColors(view.picture, known, CELL * view.unit));
  const { data: tinted } = without(union(hair, cloth), threshold(toCloth, reach));
  for (let index = 0; index < tinted.length; index++) {
    if (!tinted[index] || !coverage.data[index]) continue;
    const [x, y] = [index % hair.width, Math.floor(index / hair.width)];
    const [own, other] = fields.map((field) => [0, 1, 2].map((channel) => field(channel, x, y)));
    const offHue = (color: ArrayLike<number>) => {
      const gain = (lumaOf(color[0], color[1], color[2]) + 20) / (lumaOf(own[0], own[1], own[2]) + 20);
      return own.map((value, channel) => color[channel] + 20 - gain * (value + 20));
    };
    const color = picture.data.subarray(3 * index, 3 * index + 3);
    const [tint, stray] = [offHue(other), offHue(color)];
    const strength = Math.hypot(...tint);
    const excess = (tint[0] * stray[0] + tint[1] * stray[1] + tint[2] * stray[2]) / strength;
    const share =
      smoothstep(FAINTEST_TINT, 2 * FAINTEST_TINT, strength) *
      smoothstep(reach, 0.6 * reach, toCloth.data[index]) *
      smoothstep(2, 10, excess);
    if (!(share > 0)) continue;
    color.set(Uint8ClampedArray.from(color, (value, channel) => value - share * stray[channel]));
    coverage.data[index] = Math.min(coverage.data[index], 0.99);
  }
}
