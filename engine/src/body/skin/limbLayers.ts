import { blurSeries, lerp, smoothstep, valueAt } from '../../geometry/index.ts';
import {
  distanceTo,
  grow,
  intersect,
  newMask,
  newPlane,
  pick,
  shrink,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../../image/index.ts';
import { feather, soften } from '../edges.ts';
import { CLOTHES } from '../labels.ts';
import { Label, type Limb } from '../types.ts';
import { inView, type View } from '../view.ts';
import { hemShadowOf } from './hemShadow.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import type { SkinLayers } from './paint.ts';

export type LimbKind = {
  labelOf: (side: Limb['side']) => number;
  /** In body units: how far the old hem's shadow falls on real skin, at least. */
  hemShadow: number;
  /** Along the limb: where drawing stops, and from where jewellery stays on. */
  end: number;
  jewelleryFrom: number;
  /** Whether the border between the two limbs' labels is only a guess, so that each keeps the skin on both sides of it. */
  sharesSkin: boolean;
};

/** In body units: this much of the skin's edge has other colours mixed in. */
export const MIXED_EDGE = 0.007;
/** Along the limb. Past this so little skin shows that the shadow under a cuff has to do. */
const NEAR_END = 0.93;
/** Skin that is faded further than this gives no colour. */
const CLEAR = 0.7;
const BACK_OF_HAND = 0.1;
/** Sections nearer the trunk than this are never measured as bare. */
const FIRST_MEASURED = 8;
/** In body units: beside old clothes the labels are ragged and the colours mixed, and the drawn edge is the cleaner. */
const BESIDE_CLOTHES = 0.016;
/** How fast real skin may widen past the drawn outline below a hem, so that the two meet without a step. */
const FLARE = 0.16;
/** In pixels: two soft edges that only met would leave a hairline. */
const OVERLAP = 4;

/** Which of a limb's pixels are drawn and which are the photo's, and the `clear` skin to take colours from. */
export function limbLayers(
  view: View,
  chart: Chart,
  limb: Limb,
  kind: LimbKind,
  shown: (index: number) => number = () => 1,
): SkinLayers & { clear: Mask } {
  const { labels, unit } = view;
  const [depth, along] = [chart.depth.data, chart.along.data];
  const skin = skinOf(labels, chart, limb, kind);
  const inner = shrink(skin, MIXED_EDGE * unit).data;
  const toHem = distanceTo(clothesOn(labels, chart, kind)).data;
  const toClothes = distanceTo(withLabels(labels, ...CLOTHES)).data;
  const shadow = hemShadowOf(view, inner, toHem, kind.hemShadow * unit);
  const bareAt = smoothAlong(limb.sections.map(({ bare }) => bare));
  const drawn = drawnCoverage(view, chart, limb, kind, skin, (index) => toClothes[index] / shadow);
  const real = soften(withJewellery(skin, labels, chart, kind), 0.08);
  if (kind.sharesSkin) dropBuriedRim(view, skin, drawn, real);
  const clear = newMask(skin);
  for (let index = 0; index < depth.length; index++) {
    if (!real.data[index]) continue;
    real.data[index] *= shown(index);
    if (
      inner[index] &&
      real.data[index] > CLEAR &&
      depth[index] > 0 &&
      toHem[index] > (along[index] > NEAR_END ? 0.45 * kind.hemShadow * unit : 0.65 * shadow)
    )
      clear.data[index] = 1;
    const fade = lerp(shadow, 0.4 * kind.hemShadow * unit, smoothstep(0.8, NEAR_END, along[index]));
    const shaded = smoothstep(fade, 0.35 * fade, toHem[index]);
    real.data[index] *= 1 - shaded * (along[index] > 1 ? drawn.data[index] : 1);
    const beside = smoothstep(BESIDE_CLOTHES * unit, 0.3 * BESIDE_CLOTHES * unit, toClothes[index]);
    if (kind.sharesSkin) real.data[index] *= 1 - beside;
    const onLimb = smoothstep(1, NEAR_END, along[index]);
    if (!onLimb || depth[index] <= UNCHARTED) continue;
    const fringe = bareAt(along[index]) * beside;
    const step = smoothstep(-1, 1, -depth[index] - FLARE * Math.max(0, toHem[index] - 0.5 * shadow));
    real.data[index] *= 1 - onLimb * Math.max(fringe, step);
  }
  return { drawn, real, clear };
}

function skinOf(labels: Mask, { depth }: Chart, { side }: Limb, { labelOf, sharesSkin }: LimbKind): Mask {
  const own = withLabels(labels, labelOf(side));
  if (!sharesSkin) return own;
  const near = union(grow(own, OVERLAP), threshold(depth, -OVERLAP));
  return intersect(withLabels(labels, labelOf(0), labelOf(1)), near);
}

/** Real skin's rim has other colours mixed in, and is a line wherever drawn skin carries on past it. In place. */
function dropBuriedRim({ labels, unit }: View, skin: Mask, drawn: Plane, real: Plane): void {
  const beyond = without(threshold(drawn, 0.9), skin, withLabels(labels, Label.shoes, Label.accessory));
  const { data } = feather(grow(beyond, 1 + MIXED_EDGE * unit));
  for (let index = 0; index < data.length; index++) real.data[index] *= 1 - data[index] * drawn.data[index];
}

/** Only clothes that lie on the limb shade it; those beside it must not cost it its own skin. */
function clothesOn(labels: Mask, { depth, across, along }: Chart, { end }: LimbKind): Mask {
  const clothes = withLabels(labels, ...CLOTHES);
  const { data } = clothes;
  for (let index = 0; index < data.length; index++) {
    if (
      data[index] &&
      !(
        depth.data[index] > 0 &&
        Math.abs(across.data[index] - 0.5) < 0.25 &&
        along.data[index] < end + BACK_OF_HAND
      )
    )
      data[index] = 0;
  }
  return clothes;
}

function withJewellery(skin: Mask, labels: Mask, { depth, along }: Chart, { jewelleryFrom }: LimbKind): Mask {
  const data = skin.data.slice();
  for (let index = 0; index < data.length; index++) {
    if (
      labels.data[index] === Label.accessory &&
      depth.data[index] > UNCHARTED &&
      along.data[index] > jewelleryFrom
    )
      data[index] = 1;
  }
  return { ...skin, data };
}

/** From 0 to 1, for a place along the limb. */
function smoothAlong(holds: boolean[]): (along: number) => number {
  const shares = blurSeries(
    holds.map((does) => (does ? 2 : 0)),
    1,
  );
  return (along) => Math.min(1, valueAt(shares, along * (holds.length - 1)));
}

/** Where the limb is bare, and past its end, the photo's outline holds; under clothes the drawn one does. `pastShadow` is the distance to the old clothes, in lengths of their shadow. */
function drawnCoverage(
  view: View,
  { depth, along }: Chart,
  limb: Limb,
  kind: LimbKind,
  skin: Mask,
  pastShadow: (index: number) => number,
): Plane {
  const { labels } = view;
  const outside = feather(withLabels(labels, Label.background)).data;
  const otherLimb = kind.sharesSkin
    ? null
    : feather(withLabels(labels, kind.labelOf(limb.side ? 0 : 1))).data;
  const bareAt = smoothAlong(
    limb.sections.map(
      ({ centre, bare }, index) => (bare || index < FIRST_MEASURED) && pick(skin, inView(view, centre)) > 0,
    ),
  );
  const drawn = newPlane(labels);
  for (let index = 0; index < outside.length; index++) {
    if (depth.data[index] < -1) continue;
    const outlined = Math.max(
      bareAt(along.data[index]) * (kind.sharesSkin ? smoothstep(0, 1.2, pastShadow(index)) : 1),
      smoothstep(0.7, 1.3, (along.data[index] - kind.end) / BACK_OF_HAND),
    );
    const hidden = otherLimb ? otherLimb[index] * smoothstep(1, 1.5, pastShadow(index)) : 0;
    drawn.data[index] =
      smoothstep(-0.9, 0.9, depth.data[index]) * smoothstep(0.85, 0.4, outlined * outside[index] + hidden);
  }
  return drawn;
}
