import { bothSides, SIDE_SIGN, smoothstep, type Pair } from '../../geometry/index.ts';
import type { Pixels, Rgb, Triple } from '../../image/index.ts';
import { armLabel, legLabel } from '../labels.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Arm, ColorPatch, Figure, Light, Limb } from '../types.ts';
import { labelsOf, viewOf, type View } from '../view.ts';
import { limbChart, type Chart, type Cone } from './chart.ts';
import { REGIONS, type Complexion } from './complexion.ts';
import { instepOf } from './foot.ts';
import { limbLayers, type LimbKind } from './limbLayers.ts';
import type { SkinMap, SkinMaps } from './maps.ts';
import { paintSkin, type SkinLayers } from './paint.ts';
import { matchSwatches, shadeSkin, swatchesOf, type Scale, type Swatch } from './texture.ts';

export type SkinSource = {
  photo: Pixels;
  figure: Figure;
  light: Light;
  complexion: Complexion;
  maps: SkinMaps;
};

type Survey = { view: View; chart: Chart; layers: SkinLayers; swatches: Swatch[] };

const ARM: LimbKind = { labelOf: armLabel, hemShadow: 0.05, end: 1, jewelleryFrom: 0.7 };
const LEG: LimbKind = { labelOf: legLabel, hemShadow: 0.11, end: Infinity, jewelleryFrom: Infinity };
/** In body units: how far a hand or a foot reaches, and the room around the limb. */
const EXTREMITY = 0.4;
const MARGIN = 0.1;
/** Along the arm. */
const SHOULDER_FADE = { from: 0.1, to: 0.17, slant: 0.08 };
const HIDDEN_HAND_SHADE = { from: 0.78, depth: 0.6 };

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

export function bareArms(source: SkinSource): Pair<ColorPatch> {
  const { figure, light, maps } = source;
  const surveys = bothSides((side) => survey(source, figure.arms[side], ARM));
  const textures = texturesOf(source, surveys, maps.arm, REGIONS.arms.offset);
  return bothSides((side) => {
    const { view, chart, layers } = surveys[side];
    fadeShoulder(figure.arms[side], chart, layers);
    if (!figure.arms[side].handVisible) shadeWrist(textures[side]);
    return paintSkin(view, chart, textures[side], layers, light.grain);
  });
}

export function bareLegs(source: SkinSource): Pair<ColorPatch> {
  const { figure, light, maps } = source;
  const surveys = bothSides((side) =>
    survey(source, figure.legs[side], LEG, instepOf(figure, figure.legs[side])),
  );
  const textures = texturesOf(source, surveys, maps.leg, REGIONS.legs.offset);
  return bothSides((side) => {
    const { view, chart, layers } = surveys[side];
    return paintSkin(view, chart, textures[side], layers, light.grain);
  });
}

function survey({ photo, figure }: SkinSource, limb: Limb, kind: LimbKind, tip?: Cone): Survey {
  const { unit } = figure;
  const extremity = pointsNear(
    labelsOf(figure),
    [kind.labelOf(limb.side)],
    endOf(limb).centre,
    EXTREMITY * unit,
  );
  const chart = limbChart(figure, limb, MARGIN * unit, tip ? [...extremity, tip.centre] : extremity, tip);
  const view = viewOf(photo, figure, chart.box);
  const { clear, ...layers } = limbLayers(view, chart, limb, kind);
  return { view, chart, layers, swatches: swatchesOf(view.picture, chart, clear, unit) };
}

function texturesOf(
  { complexion, light }: SkinSource,
  surveys: Pair<Survey>,
  maps: Pair<SkinMap>,
  offset: Triple,
): Pair<Rgb> {
  const together = surveys.flatMap(({ swatches }) => swatches);
  return bothSides((side) => {
    const texture = matchSwatches(
      shadeSkin(maps[side], complexion, offset, light.side),
      together,
      PAIR_SCALES,
    );
    return matchSwatches(texture, surveys[side].swatches, OWN_SCALES);
  });
}

/** The shoulder is left to the trunk, which goes under a garment's straps. */
function fadeShoulder({ side }: Arm, { across, along }: Chart, { drawn, real }: SkinLayers): void {
  const { from, to, slant } = SHOULDER_FADE;
  for (let index = 0; index < drawn.data.length; index++) {
    if (!drawn.data[index]) continue;
    const share = smoothstep(
      from,
      to,
      along.data[index] + slant * SIDE_SIGN[side] * (across.data[index] - 0.5),
    );
    drawn.data[index] *= share;
    real.data[index] *= share;
  }
}

function shadeWrist(texture: Rgb): void {
  for (const { data } of texture) {
    data.forEach(
      (_, cell) =>
        (data[cell] -= HIDDEN_HAND_SHADE.depth * smoothstep(HIDDEN_HAND_SHADE.from, 1, cell / data.length)),
    );
  }
}
