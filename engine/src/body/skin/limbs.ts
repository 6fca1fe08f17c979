import { blurSeries, bothSides, smoothstep, valueAt, type Pair, type Point } from '../../geometry/index.ts';
import {
  distanceTo,
  maskOf,
  planeOf,
  shrink,
  withLabels,
  type Pixels,
  type Plane,
} from '../../image/index.ts';
import { feather, soften } from '../edges.ts';
import { armLabel, CLOTHES, legLabel } from '../labels.ts';
import { Label, type Arm, type ColorPatch, type Figure, type Light, type Limb } from '../types.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { labelsOf, viewOf, type View } from '../view.ts';
import { limbChart, UNCHARTED, type Chart } from './chart.ts';
import { REGIONS, type Complexion } from './complexion.ts';
import { hiddenFoot, withShoe, type HiddenFoot } from './foot.ts';
import type { SkinMaps } from './maps.ts';
import { paintSkin, type SkinLayers } from './paint.ts';
import { matchSwatches, shadeSkin, swatchesOf, type Scale, type Swatch } from './texture.ts';

export type SkinSource = {
  photo: Pixels;
  figure: Figure;
  light: Light;
  complexion: Complexion;
  maps: SkinMaps;
};

type Survey = { view: View; chart: Chart; layers: SkinLayers; swatches: Swatch[]; shoe?: HiddenFoot['shoe'] };

/** In body units: room around the limb, and how far the old hem's shadow falls on real skin. */
const KINDS = {
  arm: { labelOf: armLabel, offset: REGIONS.arms.offset, margin: 0.12, hemShadow: 0.05 },
  leg: { labelOf: legLabel, offset: REGIONS.legs.offset, margin: 0.08, hemShadow: 0.11 },
};
/** Along the arm: watches and bracelets stay on it. */
const BRACELETS_FROM = 0.7;
const EXTREMITY = 0.4;
type Kind = keyof typeof KINDS;

/** Both limbs stand in the same light, so the broad scales learn from the pair. */
const PAIR_SCALES: Scale[] = [
  { width: 1, height: 1, doubt: 0.006 },
  { width: 9, height: 1, doubt: 0.003 },
];
const OWN_SCALES: Scale[] = [
  { width: 8, height: 4, doubt: 0.0004 },
  { width: 10, height: 14, doubt: 0.00004 },
  { width: 16, height: 40, doubt: 0.000006 },
];

export function bareLimbs(source: SkinSource, kind: Kind): Pair<ColorPatch> {
  const { figure, light, complexion, maps } = source;
  const limbs = kind === 'arm' ? figure.arms : figure.legs;
  const surveys = bothSides((side) => survey(source, kind, limbs[side]));
  const together = surveys.flatMap(({ swatches }) => swatches);
  return bothSides((side) => {
    const { view, chart, layers, swatches, shoe } = surveys[side];
    const texture = shadeSkin(maps[kind][side], complexion, KINDS[kind].offset, light.side);
    matchSwatches(matchSwatches(texture, together, PAIR_SCALES), swatches, OWN_SCALES);
    if (kind === 'arm') shapeArm(figure.arms[side], chart, layers, texture);
    const patch = paintSkin(view, chart, texture, layers, light.grain);
    return shoe ? withShoe(patch, shoe, figure) : patch;
  });
}

function survey({ photo, figure }: SkinSource, kind: Kind, limb: Limb): Survey {
  const { labelOf, margin, hemShadow } = KINDS[kind];
  const { unit } = figure;
  const foot = kind === 'leg' ? hiddenFoot(photo, figure, limb) : undefined;
  const chart = limbChart(
    figure,
    limb,
    margin * unit,
    [...extremityOf(figure, kind, limb), ...(foot ? [foot.instep.centre] : [])],
    foot?.instep,
  );
  const view = viewOf(photo, figure, chart.box);
  const [depth, across, along] = [chart.depth.data, chart.across.data, chart.along.data];
  const skin = withLabels(view.labels, labelOf(limb.side));
  const clothes = withLabels(view.labels, ...CLOTHES).data;
  // Only clothes that lie on the limb shade it; those beside it must not cost it its own skin.
  const toHem = distanceTo(
    maskOf(
      skin,
      (index) =>
        clothes[index] &&
        depth[index] > 0 &&
        Math.abs(across[index] - 0.5) < 0.25 &&
        along[index] < (kind === 'arm' ? 1 : 1.1),
    ),
  ).data;
  const inner = shrink(skin, 0.007 * unit).data;
  const clear = maskOf(
    skin,
    (index) =>
      inner[index] && depth[index] > 0 && along[index] < 1.1 && toHem[index] > 0.45 * hemShadow * unit,
  );
  const drawn = drawnCoverage(view, chart, kind, limb);
  const trinkets = withLabels(view.labels, Label.accessory).data;
  const isWorn = (index: number) =>
    kind === 'arm' && trinkets[index] && depth[index] > UNCHARTED && along[index] > BRACELETS_FROM;
  const soft = soften(
    maskOf(skin, (index) => skin.data[index] || isWorn(index)),
    0.08,
  ).data;
  const real = planeOf(skin, (index) => {
    if (!soft[index]) return 0;
    const fade = along[index] > 0.93 ? 0.4 * hemShadow : hemShadow;
    const unshaded = smoothstep(0.2 * fade * unit, fade * unit, toHem[index]);
    return soft[index] * (along[index] > 1 ? 1 - drawn.data[index] * (1 - unshaded) : unshaded);
  });
  return {
    shoe: foot?.shoe,
    view,
    chart,
    layers: { drawn, real },
    swatches: swatchesOf(view.picture, chart, clear, unit),
  };
}

/** The hand or the foot. */
const extremityOf = (figure: Figure, kind: Kind, limb: Limb): Point[] =>
  pointsNear(labelsOf(figure), [KINDS[kind].labelOf(limb.side)], endOf(limb).centre, EXTREMITY * figure.unit);

/** Where the limb is bare, and past the wrist, the photo's outline holds; under clothes the drawn one does. */
function drawnCoverage(
  { labels }: View,
  { depth, along }: Chart,
  kind: Kind,
  { side, sections }: Limb,
): Plane {
  const outside = feather(withLabels(labels, Label.background)).data;
  const otherLimb = feather(withLabels(labels, KINDS[kind].labelOf(side ? 0 : 1))).data;
  const bareness = blurSeries(
    sections.map(({ bare }) => (bare ? 2 : 0)),
    1,
  );
  return planeOf(labels, (index) => {
    if (depth.data[index] < -1) return 0;
    const isOutlined = Math.min(
      1,
      valueAt(bareness, along.data[index] * (sections.length - 1)) +
        (kind === 'arm' && along.data[index] > 1 ? 1 : 0),
    );
    return (
      smoothstep(-0.9, 0.9, depth.data[index]) *
      smoothstep(0.85, 0.4, isOutlined * outside[index] + otherLimb[index])
    );
  });
}

/** The shoulder is left to the trunk, which goes under a garment's straps; a hidden hand fades into shadow. */
function shapeArm(
  { side, handVisible }: Arm,
  { across, along }: Chart,
  { drawn, real }: SkinLayers,
  texture: Plane[],
): void {
  for (let index = 0; index < drawn.data.length; index++) {
    if (!drawn.data[index]) continue;
    const outwards = side ? across.data[index] : 1 - across.data[index];
    const share = smoothstep(0.1, 0.17, along.data[index] + 0.08 * (outwards - 0.5));
    drawn.data[index] *= share;
    real.data[index] *= share;
  }
  if (handVisible) return;
  for (const { width, height, data } of texture) {
    for (let index = 0; index < data.length; index++)
      data[index] -= 0.6 * smoothstep(0.78, 1, index / width / height);
  }
}
