import type { Figure, Light } from '../../body/types.ts';
import { bothSides, interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { LEVEL, levelNearShoulders, rowAt } from '../fit/anatomy.ts';
import type { ProfileRow } from '../fit/profile.ts';
import { mixOf, type Mix } from '../../creases/atlas.ts';
import { hangingShade } from '../../creases/hanging.ts';
import { bump, litAround, shadingMap, type Lighting } from './lighting.ts';
import { flankOpenness } from './openness.ts';

const MAP = { width: 112, height: 176 };
const UNDERARM_SHADOW = 0.5;
const CHIN_SHADOW = 0.42;
/** Light from above, by level: bright on the shoulders and the top of the chest, dimmer below it. */
const TOP_LIGHT = {
  levels: [-0.2, 0.05, 0.25, 0.5, 0.8, 1.1, 3],
  values: [0.12, 0.05, 0, -0.01, 0.04, 0.02, -0.12],
};
/** The chest stands out on either side of the breastbone: lit above its crest, and shaded below. */
const CHEST = { crest: 0.36, above: 0.2, below: 0.17, across: 0.42, width: 0.62, light: 0.12, shade: 0.19 };
/** The tops of the shoulders face the sky: how much brighter they are, and for how many levels down. */
const SKY = { light: 0.42, ofBacklight: 0.9, depth: 0.085 };
/** The head's shadow on the far shoulder, when the sun is to one side: an ellipse, across and in levels. */
const HEAD_SHADOW = {
  depth: 0.75,
  width: 0.4,
  level: -0.1,
  height: 0.24,
  throw: 1.2,
  sides: [0.2, 0.4],
  edge: [1.1, 0.85],
} as const;
/** Where the neck's side lies across the yoke. */
const NECK_ACROSS = 0.35;
/** The levels of a donor's first two rungs, the shoulder tips and the armpits; there are five. */
const RUNGS = [-0.05, 0.3];
/** A hem below this level hangs like a skirt. */
const SKIRTED = 1.35;

/** Each way of hanging has a few mixes of real garments, so that not every look creases alike. */
const MIXES: Record<'thin' | 'thick' | 'tucked' | 'bodice', Mix[]> = {
  thin: [
    { fittedTorso: 0.28, softTorso: 0.08 },
    { softTorso: 0.28, stiffTorso: 0.05 },
    { softTorso: 0.2, tuckedTorso: 0.1, fittedTorso: 0.08 },
  ],
  thick: [
    { thickTorso: 0.26, fittedTorso: 0.1 },
    { blousedTorso: 0.26, softTorso: 0.08 },
    { fittedTorso: 0.26, looseTorso: 0.08 },
  ],
  tucked: [{ tuckedTorso: 0.3, softTorso: 0.1 }, { crumpledTorso: 0.26 }, { blousedTorso: 0.28 }],
  bodice: [{ fittedTorso: 0.26 }, { softTorso: 0.24, stiffTorso: 0.08 }],
};

function chestShade(across: number, level: number): number {
  const aside = Math.abs(across) - CHEST.across;
  // The crest rises towards the armpit and the breastbone.
  const down = level - CHEST.crest + 0.3 * aside ** 2;
  const lit = CHEST.light * bump(down, -0.45 * CHEST.above, CHEST.above) * bump(aside, 0, CHEST.width);
  return (
    lit - CHEST.shade * bump(down, 0.75 * CHEST.below, CHEST.below) * bump(aside, 0.08, 1.25 * CHEST.width)
  );
}

function headShadow(across: number, level: number, { side, hardness }: Light): number {
  const down = (level - HEAD_SHADOW.level) / HEAD_SHADOW.height;
  const aside = (across + HEAD_SHADOW.throw * side * (0.7 + 0.5 * down)) / HEAD_SHADOW.width;
  return (
    HEAD_SHADOW.depth *
    hardness ** 2 *
    smoothstep(...HEAD_SHADOW.sides, Math.abs(side)) *
    smoothstep(...HEAD_SHADOW.edge, Math.hypot(aside, down))
  );
}

/** `span` is the levels at which `along` is 0 and 1. */
export function shadeTorso(
  body: Figure,
  profile: Pick<ProfileRow, 'level' | 'halfWidth'>[],
  span: Pair<number>,
  tuckedAt: number | undefined,
  lighting: Lighting,
) {
  const { atlas, light, relief, form, thick, variant } = lighting;
  const hem = profile[profile.length - 1];
  const skirted = !tuckedAt && hem.level > SKIRTED;
  const end = tuckedAt ?? (skirted ? LEVEL.hips : hem.level);
  const mixes = MIXES[tuckedAt ? 'tucked' : thick ? 'thick' : skirted ? 'bodice' : 'thin'];
  const bodice = mixOf(atlas, mixes[variant % mixes.length]);
  // Folds run down to the hip that is pushed out, which in the donors is the left one.
  const sway = rowAt(body, LEVEL.hips).centre.x < rowAt(body, 0).centre.x ? 1 : -1;
  const drop = hem.level - LEVEL.waist;
  const hanging = hangingShade(lighting, hem.halfWidth / rowAt(body, hem.level).halfWidth, drop);

  const stops = [...RUNGS, end];
  const creases = shadingMap(MAP, (along) => {
    const level = lerp(...span, along);
    const down = interpolate(level, stops, [0, 0.25, 1]);
    const lower = skirted ? relief * smoothstep(LEVEL.waist, LEVEL.hips, level) : 0;
    const upper = (relief - lower) * smoothstep(-0.2, 0.15, level);
    return (across) =>
      (upper && upper * bodice(0.92 * sway * across, down)) +
      (lower && lower * hanging(across, (level - LEVEL.waist) / drop));
  });
  const ridges = body.shoulders.map(({ neck, tip }) => [neck, tip].map((at) => levelNearShoulders(body, at)));
  const skyAt = (across: number, level: number) => {
    const [neck, tip] = ridges[across < 0 ? 0 : 1];
    const out = (Math.abs(across) - NECK_ACROSS) / (1 - NECK_ACROSS);
    return (
      (SKY.light + SKY.ofBacklight * light.backlight) *
      smoothstep(SKY.depth, -0.3 * SKY.depth, level - lerp(neck, tip, out)) *
      smoothstep(-0.1, 0.3, out)
    );
  };
  const shading = shadingMap(MAP, (along) => {
    const level = lerp(...span, along);
    const round = lerp(0.45, 1, smoothstep(0.1, 0.4, level));
    const tuck = tuckedAt ? 0.3 * bump(level, tuckedAt + 0.02, 0.07) : 0;
    const even = form * interpolate(level, TOP_LIGHT.levels, TOP_LIGHT.values) - tuck;
    const underarm = UNDERARM_SHADOW * bump(level, 0.47, 0.3);
    const underChin = CHIN_SHADOW * smoothstep(0.2, -0.12, level);
    const flanks = bothSides((side) => flankOpenness(body, side, level));
    return (across, index) =>
      even +
      (level < LEVEL.hips ? form * chestShade(across - 0.45 * Math.sin(body.yaw), level) : 0) +
      (level < LEVEL.armpit ? skyAt(across, level) : 0) +
      form * litAround(across * round, light, flanks[across < 0 ? 0 : 1]) -
      underarm * (1 - 0.6 * flanks[across < 0 ? 0 : 1]) * smoothstep(0.86, 1, Math.abs(across)) -
      underChin * bump(across, -0.7 * light.side, 0.6) -
      (level < LEVEL.armpit ? headShadow(across, level, light) : 0) +
      creases.data[index];
  });
  return { shading, creases };
}
