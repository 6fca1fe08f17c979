import {
  bothSides,
  cubicBezier,
  direction,
  distance,
  dot,
  lerp,
  move,
  perpendicular,
  scale,
  SIDE_SIGN,
  smoothstep,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import {
  blur,
  complement,
  distanceTo,
  grow,
  intersect,
  maskOf,
  planeOf,
  sample,
  shrink,
  union,
  withLabels,
  without,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
  type Triple,
} from '../../image/index.ts';
import { feather, smoothEdge, soften } from '../edges.ts';
import { ARMS, CLOTHES } from '../labels.ts';
import { headMask } from '../scene/head.ts';
import { Label, ROWS_PER_TORSO, type ColorPatch, type Figure, type Light } from '../types.ts';
import { colorPatch, shapeIn, viewAround, type View } from '../view.ts';
import { sideLight } from './camera.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import { chestChart, onChestChart } from './chestChart.ts';
import { closest, shadingOf, unlikeness } from './donors.ts';
import { MIXED_EDGE } from './limbLayers.ts';
import type { SkinSource } from './limbs.ts';
import { BLEED, paintSkin } from './paint.ts';
import { matchSwatches, shadeSkin, swatchesOf, type Scale, type Swatch } from './texture.ts';
import { chestTraits, STEPS } from './traits.ts';

/** In body units. */
const COLLAR_SHADOW = 0.035;
/** In pixels. */
const HAIR_OVERLAP = 4;
const ROUNDING = 1.5;
/** The trunk includes the arms down to this section, and its own rows from the armpits to the hips. */
const SHOULDER_SECTIONS = 8;
const ARMPIT_ROW = 6;
/** On the trunk's chart. */
const SHOULDER_END = onChestChart(0, 0.26).y;
/** Log brightness, and reach in body units: skin turns from the light at its outline, and lies in the shade of the jaw. */
const RIM = { depth: 0.2, skylight: 0.2, reach: 0.06 };
const UNDER_JAW = { depth: 0.4, reach: 0.04 };
/** The head's own shadow: how far it falls down and, for each unit of side light, aside; its blur in soft light and hard. */
const HEAD_SHADOW = { depth: [0.3, 0.7], drop: 0.06, aside: 0.1, sigma: [0.02, 0.008] } as const;
/** An open chest slopes towards the sky, and is that much paler than the arms. */
const SKYLIT: Triple = [0.06, 0.12, 0.16];
/** Tiles lean to an average, which is flatter than any one chest: the contrast in soft light and in hard. */
const MODELLING = [1.15, 1.5] as const;
/** A throat lies in the chin's shadow, and says nothing of how light the chest below it is. */
const THROAT_END = onChestChart(0, -0.07).y;
const BROAD_SCALES: Scale[] = [{ width: 3, height: 3, doubt: 0.002 }];
const CLOSE_SCALES: Scale[] = [
  { width: 14, height: 16, doubt: 0.0003 },
  { width: 36, height: 34, doubt: 0.00001 },
];

/** One side of the neck, from behind the jaw to the middle of the shoulder. */
function throatOf({ neck, head, shoulders, unit }: Figure, side: Side): Point[] {
  const outward = scale(perpendicular(neck.up), -SIDE_SIGN[side]);
  const earLevel = dot(subtract(head.centre, neck.base), neck.up) - 0.04 * unit;
  const lean = dot(subtract(head.centre, neck.base), outward);
  const jaw = move(move(neck.base, neck.up, earLevel), outward, 1.02 * neck.halfWidth + lean);
  const nape = move(shoulders[side].neck, outward, -0.17 * neck.halfWidth);
  return cubicBezier([jaw, nape, nape, shoulders[side].middle], 12);
}

/** One side of the bare trunk, from the middle of the shoulder down to the hip. */
function flankOf({ shoulders, arms, torso, unit }: Figure, side: Side): Point[] {
  const line = shoulders[side];
  const [root, ...upperArm] = arms[side].sections.slice(3, SHOULDER_SECTIONS + 1);
  const deltoid = move(root.centre, root.outward, root.radius);
  const bend = 0.4 * distance(line.tip, deltoid);
  const cap = cubicBezier(
    [
      line.middle,
      move(line.tip, direction(line.middle, line.tip), 0.1 * bend),
      move(deltoid, direction(upperArm[0].centre, root.centre), 1.9 * bend),
      deltoid,
    ],
    12,
  );
  const last = upperArm[upperArm.length - 1];
  const arm = [
    ...upperArm.map(({ centre, outward: out, radius }) => move(centre, out, radius)),
    move(last.centre, last.outward, -last.radius),
  ];
  const waist = torso
    .slice(ARMPIT_ROW, ROWS_PER_TORSO + 2)
    .map(({ centre, across, halfWidth }) =>
      move(centre, across, SIDE_SIGN[side] * (halfWidth - 0.01 * unit)),
    );
  return [...cap, ...arm, ...waist];
}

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

/** What follows this person's own outline and jaw, in log brightness. */
function occlusion({ labels, unit }: View, shape: Mask, head: Mask, { side, hardness }: Light): Plane {
  const shadow = blur(head, lerp(...HEAD_SHADOW.sigma, hardness) * unit);
  const [aside, drop] = [HEAD_SHADOW.aside * side * unit, HEAD_SHADOW.drop * unit];
  const toEdge = distanceTo(complement(shape)).data;
  const toHead = distanceTo(head).data;
  const nearness = (length: number, reach: number) => Math.max(0, 1 - length / (reach * unit)) ** 2;
  const belowTop = new Float32Array(shape.width);
  return planeOf(labels, (index, x, y) => {
    if (!shape.data[index]) return (belowTop[x] = 0);
    // An edge that is as near straight up as any other way faces the sky, and is lit.
    const facesUp = smoothstep(0.55, 0.9, toEdge[index] / ++belowTop[x]);
    return (
      lerp(-RIM.depth, RIM.skylight, facesUp) * nearness(toEdge[index], RIM.reach) -
      UNDER_JAW.depth * nearness(toHead[index], UNDER_JAW.reach) -
      lerp(...HEAD_SHADOW.depth, hardness) * sample(shadow, x + aside, y - drop)
    );
  });
}

export function bareTrunk(source: SkinSource, bareArms: ColorPatch[]): ColorPatch {
  const { photo, figure, light } = source;
  const { unit } = figure;
  const throats = bothSides((side) => throatOf(figure, side));
  const [left, right] = bothSides((side) => [...throats[side], ...flankOf(figure, side)]);
  const outline = [...left, ...right.reverse()];
  const view = viewAround(photo, figure, outline, 0.06);
  const { labels } = view;
  const shape = shapeIn(view, outline);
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
  const toCollar = distanceTo(without(withLabels(labels, ...CLOTHES), head)).data;
  const inner = shrink(without(skin, head), MIXED_EDGE * unit).data;
  const clear = maskOf(labels, (index) => inner[index] && toCollar[index] > 0.5 * COLLAR_SHADOW * unit);
  const swatches = [
    ...swatchesOf(view.picture, chart, clear, unit),
    ...bareArms.flatMap((arm) => armSwatches(arm, chart, shape, unit)),
  ];
  const open = swatches.filter(({ along }) => along > THROAT_END);
  const texture = matchSwatches(
    matchSwatches(chestTexture(source), open, BROAD_SCALES),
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
      soft[index] *
        (head.data[index] || smoothstep(0.2 * COLLAR_SHADOW * unit, COLLAR_SHADOW * unit, toCollar[index])),
  );
  const layers = { drawn, real, shade: occlusion(view, shape, head, light) };
  const { picture, coverage } = paintSkin(view.picture, chart, texture, layers, light.grain);
  return colorPatch(view, picture, coverage);
}
