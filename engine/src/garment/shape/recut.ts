/**
 * A sleeve lies limp and crumpled, so its pattern would swirl on an arm, and come out larger than on the trunk. Where
 * it is of the trunk's own cloth it is cut again from there, and keeps only its cuff.
 */
import {
  add,
  bothSides,
  clamp,
  distance,
  lerp,
  linspace,
  mean,
  midpoint,
  point,
  quantile,
  SIDE_SIGN,
  smoothstep,
  type Pair,
  type Side,
} from '../../geometry/index.ts';
import { rgbOf, planeOf, interleave } from '../../image/index.ts';
import type { Sleeve, UpperGarment } from '../types.ts';
import { stripSwatch, swatchOf, type Swatch } from './swatch.ts';

type Trunk = Pick<UpperGarment, 'torso' | 'sides' | 'halfChest'>;

// In half chests.
/** What the panel keeps clear of: the side seam, the buttons, a breast pocket and the hem. */
const CLEAR = { side: 0.08, middle: 0.16, armpit: 0.4, hem: 0.3 };
const PANEL = { leastWidth: 0.5, leastHeight: 0.7, mostHeight: 1.5 };
const WORN_WIDTH = { top: 0.72, wrist: 0.45 };
const ARMHOLE_DEPTH = 0.55;
const CUFF = { upperArm: 0.08, forearm: 0.22, wrist: 0.26 };
const JOIN = 0.015;

const SHARES = linspace(0.15, 0.85, 14);
const QUANTILES = [0.1, 0.3, 0.5, 0.7, 0.9];
/** On a scale of 0 to 1: how far the colours of one cloth differ from place to place, and as ratios, its contrast and the light on it. */
const SAME_CLOTH = { color: 0.085, contrast: 1.55, light: 1.3 };

function spreadOf(swatch: Swatch, [from, to]: Pair<number>): number[][] {
  return [0, 1, 2].map((channel) => {
    const values = linspace(from, to, 40).flatMap((along) =>
      SHARES.map((across) => swatch(channel, across, along)),
    );
    return QUANTILES.map((share) => quantile(values, share));
  });
}

function isSameCloth(first: number[][], second: number[][]): boolean {
  const exposure = clamp(mean(first.flat()) / mean(second.flat()), 1 / SAME_CLOTH.light, SAME_CLOTH.light);
  const others = second.flat().map((level) => exposure * level);
  const contrasts = [first, second].map((spread) =>
    mean(spread.map((levels) => levels[levels.length - 1] - levels[0])),
  );
  return (
    mean(first.flat().map((level, index) => Math.abs(level - others[index]))) < SAME_CLOTH.color &&
    Math.max(...contrasts) < SAME_CLOTH.contrast * Math.min(...contrasts)
  );
}

/** The flattest cloth of a garment: below the chest, between a side seam and the middle. */
function panelOf({ torso, sides, halfChest }: Trunk, side: Side) {
  const seam = sides[side];
  const top = seam[0].y + CLEAR.armpit * halfChest;
  const height = Math.min(
    seam[seam.length - 1].y - CLEAR.hem * halfChest - top,
    PANEL.mostHeight * halfChest,
  );
  const middle = midpoint(sides[0][seam.length >> 1], sides[1][seam.length >> 1]).x;
  const reach = Math.min(...seam.filter(({ y }) => y < top + height).map(({ x }) => Math.abs(x - middle)));
  const width = Math.min(reach - (CLEAR.side + CLEAR.middle) * halfChest, WORN_WIDTH.top * halfChest);
  const edge = middle + SIDE_SIGN[side] * (reach - CLEAR.side * halfChest);
  const swatch = swatchOf(torso, (across, along) =>
    point(edge - SIDE_SIGN[side] * across * width, top + along * height),
  );
  return { width, height, swatch };
}

function recutSleeve(trunk: Trunk, sleeve: Sleeve, side: Side): Sleeve | null {
  const { halfChest } = trunk;
  const [panel, own] = [panelOf(trunk, side), stripSwatch(sleeve)];
  if (panel.width < PANEL.leastWidth * halfChest || panel.height < PANEL.leastHeight * halfChest) return null;
  const [upper, lower] = [spreadOf(panel.swatch, [0, 0.5]), spreadOf(panel.swatch, [0.5, 1])];
  if (!isSameCloth(upper, lower) || !isSameCloth(spreadOf(panel.swatch, [0, 1]), spreadOf(own, [0.1, 0.85])))
    return null;

  const size = { width: Math.round(panel.width), height: Math.round(sleeve.length) };
  const cuffWidth = clamp(
    distance(sleeve.outer[sleeve.outer.length - 1], sleeve.inner[sleeve.inner.length - 1]),
    WORN_WIDTH.wrist * halfChest,
    size.width,
  );
  const widthAt = (y: number) => lerp(size.width, cuffWidth, y / size.height);
  const fromOuter = (x: number) => (side ? size.width - 1 - x : x);
  const cuffFrom = size.height - CUFF[sleeve.reach] * halfChest;
  const colors = rgbOf((channel) =>
    planeOf(size, (_, x, y) => {
      // Repeated and not reflected, since a pattern may have lettering.
      const cloth = panel.swatch(channel, fromOuter(x) / size.width, (y / panel.height) % 1);
      const cuff = smoothstep(cuffFrom - JOIN * halfChest, cuffFrom, y);
      return cuff
        ? lerp(cloth, own(channel, Math.min(1, fromOuter(x) / widthAt(y)), y / size.height), cuff)
        : cloth;
    }),
  );
  // It hangs straight down beside its shoulder.
  const origin = point(
    Math.round(sleeve.outer[0].x) - (side ? 0 : size.width),
    Math.round(sleeve.outer[0].y),
  );
  const at = (inwards: number, y: number) => add(origin, point(fromOuter(inwards), y));
  const rows = (from: number) => linspace(from, size.height - 1, sleeve.outer.length);
  return {
    ...sleeve,
    cloth: { ...interleave([...colors, planeOf(size, () => 1)]), origin },
    outer: rows(0).map((y) => at(0, y)),
    inner: rows(Math.min(ARMHOLE_DEPTH * halfChest, 0.7 * size.height)).map((y) => at(widthAt(y) - 1, y)),
  };
}

/** For cloth with a pattern all over. */
export function recutSleeves(trunk: Trunk, sleeves: Pair<Sleeve>): Pair<Sleeve> {
  return bothSides((side) => recutSleeve(trunk, sleeves[side], side) ?? sleeves[side]);
}
