import { armLabel, legLabel } from '../../engine/src/body/labels.ts';
import { contourOf } from '../../engine/src/body/skin/contour.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { armTraits, legTraits } from '../../engine/src/body/skin/traits.ts';
import { bareCount } from '../../engine/src/body/measure/limb.ts';
import { Label, type Limb } from '../../engine/src/body/types.ts';
import {
  mean,
  median,
  move,
  pointAt,
  SIDE_SIGN,
  valueAt,
  type Side,
} from '../../engine/src/geometry/index.ts';
import {
  fill,
  maskOf,
  planeOf,
  rgbOf,
  shrink,
  withLabels,
  threshold,
  type Grid,
  type Mask,
  type Plane,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import { averageOf, completed } from './complete.ts';
import type { Person } from './person.ts';
import { slopeAcross, unwrap, type Locate, type Unwrapped } from './unwrap.ts';
import { withUpperArm } from './upperArm.ts';

/** Limbs are read a little inside their outline, where no background mixes in. */
const INSET = 0.92;
/** In rows of the tile: what lies in a hem's shadow. */
const HEM_SHADOW = { arm: 8, leg: 18 };
/** In log brightness. What is darker is the crease of an elbow or a gap, which would not fall in the same place. */
const DEEPEST = 1.8;
const PROFILE_ROWS = 8;
const KEPT = { light: 0.8, detail: 1 };
/** A limb with fewer bare sections than this is not measured well enough to count. */
const FEWEST_SECTIONS = 12;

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

/** A limb stays as round past a hem as it is beside it, so each column carries on by itself. */
function lengthwise(plane: Plane, known: Grid): Plane {
  const { first, last } = bareRows(threshold(known));
  const filled = fill(plane, known);
  const profileAt = (start: number) =>
    Array.from(rowOf(filled, start), (_, x) =>
      mean(Array.from({ length: PROFILE_ROWS }, (_, row) => rowOf(filled, start + row)[x])),
    );
  const [top, bottom] = [profileAt(first), profileAt(last - PROFILE_ROWS)];
  return planeOf(plane, (cell, x, y) => (y < first ? top[x] : y > last ? bottom[x] : filled.data[cell]));
}

function unwrapLimb({ labels, colors }: Person, limb: Limb, kind: 'arm' | 'leg'): Unwrapped {
  const own = kind === 'arm' ? [armLabel(limb.side), Label.skin] : [legLabel(limb.side)];
  const skin = unwrap(colors, shrink(withLabels(labels, ...own), 1), TILES[kind], onLimb(limb));
  const { first, last } = bareRows(skin.seen);
  const from = first && first + HEM_SHADOW[kind];
  return {
    ...skin,
    seen: maskOf(skin.seen, (cell, _, y) => skin.seen.data[cell] && y >= from && y < last - 2),
  };
}

/** The traits want the light as the photo has it, and the tile has the left limb mirrored. */
export const looksOf = ({ tone, light }: Unwrapped, side: Side) => ({ tone, light: SIDE_SIGN[side] * light });

/** Makes donors of arms or of legs, which the average of `everyone` completes. */
export function limbDonors(kind: 'arm' | 'leg', everyone: Person[]): (person: Person, side: Side) => Donor {
  const limbsOf = ({ figure }: Person) => (kind === 'arm' ? figure.arms : figure.legs);
  const samples = everyone.flatMap((person) =>
    limbsOf(person)
      .filter((limb) => bareCount(limb, 0, 2) >= FEWEST_SECTIONS)
      .map((limb) => unwrapLimb(person, limb, kind)),
  );
  const average = averageOf(samples, 1, lengthwise);
  return (person, side) => {
    const limb = limbsOf(person)[side];
    const skin = unwrapLimb(person, limb, kind);
    const whole = completed(skin, average, KEPT, lengthwise);
    const shading = rgbOf((channel) => {
      const { data } = kind === 'arm' ? withUpperArm(whole[channel]) : whole[channel];
      const middle = median(data.subarray(Math.round(data.length / 4)));
      return planeOf(skin.seen, (cell) => {
        const level = data[cell] - middle;
        return level < 0 ? DEEPEST * Math.tanh(level / DEEPEST) : level;
      });
    });
    // Any limb is darker towards the body, which says nothing of the light.
    const light = slopeAcross(shading, skin.seen) - slopeAcross(average, skin.seen);
    const traitsOf = kind === 'arm' ? armTraits : legTraits;
    return {
      shading,
      traits: traitsOf(person.figure, limb, looksOf({ ...skin, light }, side)),
      contour: contourOf(limb),
    };
  };
}
