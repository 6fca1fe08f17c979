import { armLabel, legLabel } from '../../engine/src/body/labels.ts';
import { contourOf } from '../../engine/src/body/skin/contour.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { onHand } from '../../engine/src/body/skin/handFrame.ts';
import { armTraits, handTraits, legTraits } from '../../engine/src/body/skin/traits.ts';
import { soften } from '../../engine/src/body/edges.ts';
import type { Limb } from '../../engine/src/body/types.ts';
import {
  blurSeries,
  clamp,
  lerp,
  mean,
  move,
  pointAt,
  SIDE_SIGN,
  smoothstep,
  valueAt,
  type Side,
} from '../../engine/src/geometry/index.ts';
import {
  blur,
  fillRgb,
  keepComponents,
  planeOf,
  rgbOf,
  sample,
  shrink,
  withLabels,
  type Mask,
  type Plane,
  type Rgb,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import type { Person } from './person.ts';
import { placesOn, unwrap, type Locate, type Unwrapped } from './unwrap.ts';

/** Limbs are read a little inside their outline, where no background mixes in. */
const INSET = 0.9;
/** In rows of the tile: what lies in a hem's shadow, and how much skin is repeated where none was seen. */
const HEM_SHADOW = { arm: 3, leg: 16 };
/** Above this row an arm shows the creases of its armpit. */
const ARMPIT_ROW = 38;
const REPEATED = 16;
/** In log brightness: only the grain of repeated skin is kept, or the repeat would show. */
const GRAIN = 0.04;
/** In log brightness. What is darker is the crease of an elbow or a gap, which would not fall in the same place. */
const DEEPEST = 1.05;
/** In rows: changes slower than this are mostly the donor's own street. */
const TREND = { sigma: 9, removed: 0.55 };

function onLimb({ sections }: Limb): Locate {
  const [centres, outwards] = [sections.map(({ centre }) => centre), sections.map(({ outward }) => outward)];
  const radii = sections.map(({ radius }) => radius);
  return ({ x, y }) => {
    const index = y * (sections.length - 1);
    return move(
      pointAt(centres, index),
      pointAt(outwards, index),
      INSET * (2 * x - 1) * valueAt(radii, index),
    );
  };
}

const rowOf = ({ width, data }: Mask | Plane, row: number) => data.subarray(row * width, (row + 1) * width);

/** The longest run of rows that show skin nearly all the way across. */
function bareRows(seen: Mask): { first: number; last: number } {
  let [best, start] = [{ first: 0, last: 0 }, 0];
  for (let row = 0; row < seen.height; row++) {
    if (mean(rowOf(seen, row)) < 0.6) start = row + 1;
    else if (row - start > best.last - best.first) best = { first: start, last: row };
  }
  return best;
}

/** Evens the light along the limb, and carries its skin on to both ends of the tile. */
function completed({ shading, seen }: Unwrapped, hemShadow: number): Rgb {
  const rows = bareRows(seen);
  const [first, last] = [Math.max(rows.first + hemShadow, ARMPIT_ROW), rows.last - 3];
  const folded = (beyond: number) => REPEATED - Math.abs((beyond % (2 * REPEATED)) - REPEATED);
  const sourceOf = (row: number) =>
    row < first ? first + folded(first - row) : row > last ? last - folded(row - last) : row;
  const filled = fillRgb(shading, seen);
  return rgbOf((channel) => {
    const means = Array.from({ length: last - first + 1 }, (_, row) =>
      mean(rowOf(filled[channel], first + row)),
    );
    const [close, broad] = [blurSeries(means, 1.5), blurSeries(means, TREND.sigma)];
    const trend = means.map((_, row) => {
      const atEnd = smoothstep(1.8 * REPEATED, REPEATED, Math.min(row, means.length - 1 - row));
      return lerp(TREND.removed * broad[row], close[row], atEnd);
    });
    const even = planeOf(
      seen,
      (_, x, y) => rowOf(filled[channel], sourceOf(y))[x] - trend[sourceOf(y) - first],
    );
    const [soft, smooth] = [blur(even, 2), blur(even, 4)];
    const profileFrom = (start: number) =>
      Array.from(rowOf(smooth, start), (_, x) =>
        mean(Array.from({ length: REPEATED }, (_, row) => rowOf(smooth, start + row)[x])),
      );
    const [top, bottom] = [profileFrom(first), profileFrom(last - REPEATED)];
    return planeOf(seen, (cell, x, y) => {
      const continued =
        (y < (first + last) / 2 ? top : bottom)[x] + clamp(even.data[cell] - soft.data[cell], -GRAIN, GRAIN);
      const level = lerp(even.data[cell], continued, smoothstep(-8, 4, Math.max(first - y, y - last)));
      return level < 0 ? DEEPEST * Math.tanh(level / DEEPEST) : level;
    });
  });
}

/** The traits want the light as the photo has it, and the tile has the left limb mirrored. */
const looksOf = ({ tone, light }: Unwrapped, side: Side) => ({ tone, light: SIDE_SIGN[side] * light });

export function armDonor({ figure, labels, colors }: Person, side: Side): Donor {
  const arm = figure.arms[side];
  const skin = unwrap(colors, shrink(withLabels(labels, armLabel(side)), 1), TILES.arm, onLimb(arm));
  return { shading: completed(skin, HEM_SHADOW.arm), traits: armTraits(figure, arm, looksOf(skin, side)) };
}

export function legDonor({ figure, labels, colors }: Person, side: Side): Donor {
  const leg = figure.legs[side];
  const skin = unwrap(colors, shrink(withLabels(labels, legLabel(side)), 1), TILES.leg, onLimb(leg));
  return {
    shading: completed(skin, HEM_SHADOW.leg),
    traits: legTraits(figure, leg, looksOf(skin, side)),
    contour: contourOf(leg),
  };
}

export function handDonor({ figure, labels, colors }: Person, side: Side): Donor {
  const arm = figure.arms[side];
  const own = keepComponents(withLabels(labels, armLabel(side)), (_, rank) => rank === 0);
  const locate: Locate = ({ x, y }) => onHand(arm, figure.unit, x, y);
  const skin = unwrap(colors, shrink(own, 1.5), TILES.hand, locate);
  const [outline, places] = [soften(own, 0.3), placesOn(TILES.hand, locate)];
  return {
    shading: fillRgb(skin.shading, skin.seen),
    coverage: planeOf(TILES.hand, (cell) => sample(outline, places[cell].x, places[cell].y)),
    traits: handTraits(skin),
  };
}
