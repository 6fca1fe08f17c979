import {
  argMax,
  argMin,
  centroid,
  direction,
  distance,
  dot,
  nearestOnLine,
  smoothstep,
  sum,
  type Point,
} from '../../geometry/index.ts';
import { lastMarks, lastSheets, USUAL_COLLAR, type Last } from '../../solid/last.ts';
import type { Bearing } from '../perceive/accessory.ts';
import type { Shoe } from '../types.ts';
import { findPose, type Habit, type Sight } from './pose.ts';
import { liftSkin, type Swatch } from './skin.ts';

const HABIT: Habit = { usual: [0, 0.6, 0, 0, 0], spread: [20, 0.8, 0.3, 0.2, 0.2] };
const BOOT_HABIT: Habit = { usual: [0, 0.4, 0, 0, 0], spread: [20, 0.4, 0.3, 0.2, 0.1] };
const BOOT_COLLARS = [0.48, 0.7, 1, 1.35];

/** Toe, throat and counter for each shoe. The shoes of a pair lie side by side, which keeps their spines short. */
function spinesOf({ toe, throat, counter }: Bearing['marks']): Point[][] {
  if ([toe, throat, counter].filter((found) => found.length > 1).length < 2)
    return [[toe[0], throat[0], counter[0]]];
  const orders = (found: Point[]) => [found, found.toReversed()];
  const pairings = orders(throat).flatMap((throats) =>
    orders(counter).map((counters) =>
      [0, -1].map((end) => [toe, throats, counters].map((found) => found.at(end)!)),
    ),
  );
  const stretch = ([tip, middle, back]: Point[]) => distance(tip, middle) ** 2 + distance(middle, back) ** 2;
  return pairings[argMin(pairings.map((spines) => sum(spines.map(stretch))))];
}

/** Of a pair, the lower shoe is in front and shows whole. */
function nearestShoe(spines: Point[][], points: Point[]): Sight {
  const marks = spines[argMax(spines.map((spine) => centroid(spine).y))];
  const other = spines.find((spine) => spine !== marks);
  if (!other) return { marks, outline: points };
  const towardsOther = direction(centroid(marks), centroid(other));
  return {
    marks,
    outline: [
      ...marks,
      ...points.filter((at) => nearestOnLine(marks, at).distance < nearestOnLine(other, at).distance),
    ],
    trust: (heading) => 1 - 0.7 * smoothstep(0, 0.7, dot(heading, towardsOther)),
  };
}

/** Null for shoes of thin straps, which cannot be told from their soles. */
export async function liftShoe(
  { shoe: style, marks }: Bearing,
  points: Point[],
  swatch: Swatch,
): Promise<Shoe | null> {
  if (style === 'strappy') return null;
  const sight = nearestShoe(spinesOf(marks), points);
  const fits = (style === 'boot' ? BOOT_COLLARS : [USUAL_COLLAR[style]]).map((collar) => {
    const last: Last = { style, collar };
    const sheets = lastSheets(last);
    return {
      last,
      sheets,
      posed: findPose({ sheets, marks: lastMarks(last) }, sight, style === 'boot' ? BOOT_HABIT : HABIT),
    };
  });
  const { last, sheets, posed } = fits[argMin(fits.map(({ posed }) => posed.misfit))];
  const skins = await Promise.all(sheets.map((sheet) => liftSkin(sheet, posed, swatch)));
  return skins.every((skin) => skin !== null) ? { last, skins } : null;
}
