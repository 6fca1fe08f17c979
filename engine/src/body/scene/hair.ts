import { smoothstep } from '../../geometry/index.ts';
import {
  blur,
  distanceTo,
  grow,
  intersect,
  keepComponents,
  largest,
  multiply,
  lumaOf,
  newMask,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../../image/index.ts';
import { CLOTHES } from '../labels.ts';
import { Label } from '../types.ts';
import type { View } from '../view.ts';
import { byPixel, smoothColors } from './colorField.ts';
import { CLEAN_EDGE, matte, strandsAt, type Edge, type Matte } from './matte/index.ts';
import { withCleanRim } from './matte/rim.ts';
import { soften } from '../edges.ts';

export const HAIR_EDGE: Edge = { inwards: 0.11, outwards: 0.05, doubt: 0.009, mixing: 0.5, fraying: 0.022 };
/** In bytes: cloth whose hue differs less from the hair's leaves no tint that shows. */
const FAINTEST_TINT = 22;
/** In body units, and square body units. */
const CELL = 0.05;
const PARTING = 0.015;
const SPECK = 0.0015;

/** The head, with the old clothes taken out from between its strands of hair and from under its jaw. */
export function matteHead(view: View, head: Mask, jaw = newMask(head)): Matte {
  const cloth = without(withLabels(view.labels, ...CLOTHES), head);
  // A beard lies on the jaw, and no cloth shows through it.
  const hair = without(intersect(head, withLabels(view.labels, Label.hair)), jaw);
  const rest = without(head, hair);
  const strands = matte(view, hair, cloth, HAIR_EDGE);
  const face = withCleanRim(view, threshold(matte(view, rest, cloth, CLEAN_EDGE).coverage), cloth);
  featherJaw(face.coverage, cloth, view.unit);
  removeTint(strands, view, hair, cloth);
  // Neither cut-out may leave a seam where it meets the other.
  const whole = soften(head, 0.15).data;
  const [toHair, toRest, toCloth] = [hair, rest, cloth].map((mask) => distanceTo(mask).data);
  comb(strands.coverage, toCloth, view.unit);
  for (let index = 0; index < whole.length; index++) {
    const { coverage, picture } = toHair[index] < toRest[index] ? strands : face;
    const isSeam = toHair[index] + toRest[index] < 3.5 && toCloth[index] > 2 && coverage.data[index] > 0.1;
    strands.coverage.data[index] = isSeam ? whole[index] : coverage.data[index];
    if (picture === face.picture)
      strands.picture.data.set(picture.data.subarray(3 * index, 3 * index + 3), 3 * index);
  }
  // A lock that came out from under a scarf would hang from nothing.
  const joined = largest(grow(head, PARTING * view.unit));
  const pieces = keepComponents(
    threshold(strands.coverage, 0.3),
    (piece) => piece.size > SPECK * view.unit ** 2 && piece.overlaps(joined),
  );
  return { ...strands, coverage: multiply(strands.coverage, grow(pieces, 2)) };
}

/** `sigma` is in body units. The face fades in as the share of cloth around it falls between these. */
const JAW_EDGE = { sigma: 0.011, cloth: [0.55, 0.12] } as const;

/** A collar's ragged edge would show on a drawn neck. In place, this lets the face fade into that. */
function featherJaw({ data }: Plane, cloth: Mask, unit: number): void {
  const { data: near } = blur(cloth, JAW_EDGE.sigma * unit);
  for (let index = 0; index < data.length; index++)
    if (data[index]) data[index] *= smoothstep(...JAW_EDGE.cloth, near[index]);
}

/** In body units: half the length of the shortest strand, and how far from the old clothes strands are combed. */
const COMB = { reach: 0.022, depth: 0.03 };
/** The share of that length that has to be hair, and how much it varies from strand to strand. */
const FILLED = { from: 0.3, to: 0.62, spread: 0.16 };

/** Less coverage than this is no strand. */
const THINNEST = 0.3;

/** Hair hangs. This fades out, in place, the specks and stripes that a pattern leaves in it, and frays blunt ends. */
function comb({ width, height, data }: Plane, toCloth: Float32Array, unit: number): void {
  const reach = Math.max(1, Math.round(COMB.reach * unit));
  const before = data.slice();
  for (let index = reach * width; index < (height - reach) * width; index++) {
    if (!before[index] || toCloth[index] > COMB.depth * unit) continue;
    let filled = 0;
    for (let step = -reach; step <= reach; step++)
      if (before[index + step * width] > THINNEST) filled += 1 / (2 * reach + 1);
    if (filled > FILLED.to + FILLED.spread) continue;
    const varied = filled + FILLED.spread * strandsAt(index, width, unit);
    data[index] = Math.min(before[index], smoothstep(FILLED.from, FILLED.to, varied));
  }
}

/** Bright cloth shines through hair and onto it. This takes its hue out, and leaves the brightness. */
function removeTint({ coverage, picture }: Matte, view: View, hair: Mask, cloth: Mask): void {
  const reach = HAIR_EDGE.inwards * view.unit;
  const toCloth = distanceTo(cloth);
  const clear = intersect(hair, threshold(toCloth, 0.6 * reach));
  if (!clear.data.includes(1)) return;
  const [hairAt, clothAt] = [clear, cloth].map((known) =>
    byPixel(smoothColors(view.picture, known, CELL * view.unit), hair.width),
  );
  const { data: tinted } = without(union(hair, cloth), threshold(toCloth, reach));
  for (let index = 0; index < tinted.length; index++) {
    if (!tinted[index] || !coverage.data[index]) continue;
    const [own, other] = [hairAt(index), clothAt(index)];
    const color = picture.data.subarray(3 * index, 3 * index + 3);
    const [tint, stray] = [offHue(other, own), offHue(color, own)];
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

/** In bytes: added to both colours, so that the hue of black does not count. */
const BLACK = 20;

/** What is left of a colour once `hue` is taken out of it at the same brightness. */
function offHue(color: ArrayLike<number>, hue: number[]): number[] {
  const gain = (lumaOf(color[0], color[1], color[2]) + BLACK) / (lumaOf(hue[0], hue[1], hue[2]) + BLACK);
  return hue.map((value, channel) => color[channel] + BLACK - gain * (value + BLACK));
}
