import { lerp, smoothstep } from '../../geometry/index.ts';
import {
  area,
  closing,
  distanceTo,
  grow,
  intersect,
  maskOf,
  newMask,
  planeOf,
  shrink,
  union,
  withLabels,
  without,
  type Mask,
  type Pixels,
  type Rgb,
  type Triple,
} from '../../image/index.ts';
import { feather, smoothEdge, soften } from '../edges.ts';
import { ARMS, CLOTHES } from '../labels.ts';
import { palmOf } from '../measure/hand.ts';
import { bareCount } from '../measure/limb.ts';
import { headMask } from '../scene/head.ts';
import { ARMPIT } from '../scene/zones.ts';
import { Label, type ColorPatch, type Figure } from '../types.ts';
import { colorPatch, discIn, inView, keepRows, shapeIn, viewAround, type View } from '../view.ts';
import { sideLight } from './camera.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import { chestChart, onChestChart } from './chestChart.ts';
import { closest, shadingOf, unlikeness } from './donors.ts';
import { MIXED_EDGE } from './limbLayers.ts';
import type { SkinSource } from './limbs.ts';
import { BLEED, paintSkin } from './paint.ts';
import { matchSwatches, shadeSkin, swatchesOf, underPeak, type Scale, type Swatch } from './texture.ts';
import { chestTraits, STEPS } from './traits.ts';
import { bareOutline } from './trunkOutline.ts';
import { trunkShade } from './trunkShade.ts';

/** In body units. */
const COLLAR_SHADOW = 0.035;
const SHOULDER_FILLET = 0.12;
/** In pixels. */
const HAIR_OVERLAP = 4;
const ROUNDING = 1.5;
/** On the trunk's chart. */
const SHOULDER_END = onChestChart(0, 0.26).y;
/** In body units and log brightness: a collar that came this near the face left no neck to match, so it takes after the jaw. */
const JAW = { reach: 0.03, shade: 0.25 };
/** An open chest slopes towards the sky, and is that much lighter than the arms. */
const SKYLIT: Triple = [0.19, 0.19, 0.15];
/** Tiles lean to an average, which is flatter than any one chest: the contrast in soft light and in hard. */
const MODELLING = [1.25, 1.55] as const;
/** A throat lies in the chin's shadow, and says nothing of how light the chest below it is. */
const THROAT_END = onChestChart(0, -0.07).y;
const BROAD_SCALES: Scale[] = [{ width: 3, height: 3, doubt: 0.002 }];
const CLOSE_SCALES: Scale[] = [
  { width: 14, height: 16, doubt: 0.0003 },
  { width: 36, height: 34, doubt: 0.00001 },
];

/** The shoulders must meet the arms in the arms' own colour. */
function armSwatches(arm: ColorPatch, chart: Chart, trunk: Mask, unit: number): Swatch[] {
  const picture: Pixels = { ...trunk, channels: 3, data: new Uint8Array(3 * trunk.data.length) };
  const overlap = maskOf(trunk, (index, x, y) => {
    const [column, row] = [x + chart.box.left - arm.left, y + chart.box.top - arm.top];
    if (!trunk.data[index] || chart.along.data[index] > SHOULDER_END || column < 0 || column >= arm.width)
      return false;
    const byte = 4 * (row * arm.width + column);
    if (!(arm.data[byte + 3] > 200)) return false;
    picture.data.set(arm.data.subarray(byte, byte + 3), 3 * index);
    return true;
  });
  return swatchesOf(picture, chart, overlap, unit);
}

/** The closest donor's neck and chest, either way round, in this person's complexion and light. */
function chestTexture({ figure, light, complexion, donors }: SkinSource): Rgb {
  const choices = [1, -1].flatMap((sign) => {
    const wanted = chestTraits(figure, { ...complexion, light: sideLight(light) }, sign);
    return donors.chests.map((donor) => ({ donor, sign, cost: unlikeness(donor, wanted) }));
  });
  const { donor, sign } = closest(choices, ({ cost }) => cost);
  const lacking = sideLight(light) - sign * donor.traits.light * STEPS.light;
  // Most of the turn is across the neck, which is a quarter of the chart wide.
  const lightAt = (across: number) => 0.6 * lacking * Math.tanh(4 * across);
  return shadeSkin(
    shadingOf(donors, donor, sign < 0),
    {
      ...complexion,
      tone: complexion.chestTone,
      contrast: complexion.contrast * lerp(...MODELLING, light.hardness),
    },
    SKYLIT,
    lightAt,
  );
}

/** A bare shoulder that stands higher than the drawn one would end in a spike where an old strap lay. */
function meetingShoulders(view: View, { torso, arms }: Figure, drawn: Mask): Mask {
  const reach = SHOULDER_FILLET * view.unit;
  const shoulders = arms
    .filter((arm) => bareCount(arm, 0, 0.5) && palmOf(arm, view.unit).y > torso[ARMPIT].centre.y)
    .map(({ sections }) => discIn(view, sections[0].centre, 1.5 * reach));
  const bare = intersect(withLabels(view.labels, ...ARMS), union(newMask(drawn), ...shoulders));
  const higher = keepRows(without(bare, drawn), 0, inView(view, torso[0].centre).y);
  if (!area(higher)) return drawn;
  const bridged = closing(union(drawn, higher), 2 * reach);
  return union(drawn, intersect(bridged, grow(higher, reach), withLabels(view.labels, ...CLOTHES, ...ARMS)));
}

export function bareTrunk(source: SkinSource, bareArms: ColorPatch[]): ColorPatch {
  const { photo, figure, light } = source;
  const { unit } = figure;
  const outline = bareOutline(figure);
  const view = viewAround(photo, figure, outline, 0.06);
  const { labels } = view;
  const shape = meetingShoulders(view, figure, shapeIn(view, outline));
  const inside = smoothEdge(shape, ROUNDING);
  const around = grow(shape, BLEED).data;
  const chart = chestChart(
    figure,
    view.box,
    planeOf(shape, (index) => (around[index] ? 1 : UNCHARTED)),
  );

  const arms = withLabels(labels, ...ARMS).data;
  const shoulderSkin = maskOf(
    labels,
    (index) =>
      arms[index] && chart.along.data[index] < SHOULDER_END && Math.abs(chart.across.data[index] - 0.5) > 0.2,
  );
  const skin = union(withLabels(labels, Label.skin), shoulderSkin);
  const head = headMask(view, figure);
  const toCollar = distanceTo(without(withLabels(labels, ...CLOTHES, Label.accessory), head)).data;
  const inner = shrink(without(skin, head), MIXED_EDGE * unit).data;
  const clear = maskOf(labels, (index) => inner[index] && toCollar[index] > 0.5 * COLLAR_SHADOW * unit);
  const shade = trunkShade(view, figure, shape, head, light);
  const jaw = intersect(
    shrink(skin, MIXED_EDGE * unit),
    head,
    maskOf(labels, (index) => toCollar[index] < JAW.reach * unit),
  );
  const swatches = [
    ...swatchesOf(view.picture, chart, clear, unit, shade),
    ...swatchesOf(
      view.picture,
      chart,
      jaw,
      unit,
      planeOf(labels, () => JAW.shade),
    ),
    ...bareArms.flatMap((arm) => armSwatches(arm, chart, shape, unit)),
  ];
  const open = swatches.filter(({ along }) => along > THROAT_END);
  const texture = matchSwatches(
    underPeak(matchSwatches(chestTexture(source), open, BROAD_SCALES), source.complexion),
    swatches,
    CLOSE_SCALES,
  );

  const outside = feather(withLabels(labels, Label.background)).data;
  const drawn = planeOf(
    labels,
    (index) =>
      inside.data[index] *
      smoothstep(0.85, 0.4, outside[index] * smoothstep(0, COLLAR_SHADOW * unit, toCollar[index])),
  );
  // The photo also goes on under the hair's soft edge, or drawn skin would outline it.
  const soft = soften(union(skin, intersect(head, grow(skin, HAIR_OVERLAP)))).data;
  const real = planeOf(
    labels,
    (index) =>
      soft[index] &&
      soft[index] * smoothstep(0.2 * COLLAR_SHADOW * unit, COLLAR_SHADOW * unit, toCollar[index]),
  );
  const layers = { drawn, real, shade };
  const { picture, coverage } = paintSkin(view.picture, chart, texture, layers, light.grain);
  return colorPatch(view, picture, coverage);
}
