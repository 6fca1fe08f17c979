import type { GarmentType } from '#contract';
import {
  argMin,
  centroid,
  direction,
  distance,
  dot,
  move,
  nearestOnLine,
  perpendicular,
  smoothstep,
  subtract,
  sum,
  type Point,
} from '../../geometry/index.ts';
import { lastMarks, lastSheets, USUAL_COLLAR, type Last } from '../../solid/last.ts';
import { SHOE_STYLES, type Bearing } from '../perceive/accessory.ts';
import type { Shoe } from '../types.ts';
import { DOUBT, findPose, type Habit, type Sight } from './pose.ts';
import { liftSkin, type Swatch } from './skin.ts';

type Style = (typeof SHOE_STYLES)[number];

const HABIT: Habit = { usual: [0, 0.6, 0, 0, 0], spread: [20, 0.8, 0.3, 0.2, 0.2] };
const BOOT_HABIT: Habit = { usual: [0, 0.4, 0, 0, 0], spread: [20, 0.4, 0.3, 0.2, 0.1] };
const BOOT_COLLARS = [0.48, 0.7, 1, 1.35];
/** What a shoe's type says of its style, in log odds. */
const STYLES_OF_TYPE: Partial<Record<GarmentType, Partial<Record<Style, number>>>> = {
  sneakers: { low: 2.5, boot: 1.5, slide: -4, strappy: -6 },
  smart_shoes: { low: 1, flat: 1, strappy: -2 },
  boots: { boot: 5 },
  heels: { pump: 3, boot: 1, strappy: 1 },
};
/** A closed shoe that is drawn with open toes looks worse than the reverse. */
const SLIDE_HANDICAP = 2;
/** With the first misfit no other reading of the marks is tried; with more than the second, none was right. */
const MISFIT = { good: 0.0016, most: 0.007 };
/** How far apart the shoes of a pair stand, for their length. */
const BESIDE = 0.36;

/** Toe, throat and counter of both shoes. They lie side by side, which keeps these spines short. */
function pairedSpines({ toe, throat, counter }: Bearing['marks']): Point[][] {
  const orders = (found: Point[]) => [found, found.toReversed()];
  const pairings = orders(throat).flatMap((throats) =>
    orders(counter).map((counters) =>
      [0, -1].map((end) => [toe, throats, counters].map((found) => found.at(end)!)),
    ),
  );
  const stretch = ([tip, middle, back]: Point[]) => distance(tip, middle) ** 2 + distance(middle, back) ** 2;
  return pairings[argMin(pairings.map((spines) => sum(spines.map(stretch))))];
}

function besideOther(marks: Point[], other: Point[], points: Point[]): Sight {
  const towardsOther = direction(centroid(marks), centroid(other));
  const own = points.filter((at) => nearestOnLine(marks, at).distance < nearestOnLine(other, at).distance);
  return {
    marks,
    outline: [...marks, ...own],
    trust: (heading) => 1 - 0.7 * smoothstep(0, 0.7, dot(heading, towardsOther)),
  };
}

/** The ways to read the marks as one shoe, likeliest first. Of a pair, the lower shoe is in front and shows whole. */
function readings(marks: Bearing['marks'], points: Point[]): Sight[] {
  const [near, far] = pairedSpines(marks).sort((a, b) => centroid(b).y - centroid(a).y);
  const surest = [marks.toe[0], marks.throat[0], marks.counter[0]];
  const alone = { marks: surest, outline: points };
  const unmarkedTwin = [-1, 1].map((sign) => {
    const aside = perpendicular(subtract(surest[0], surest[2]));
    return besideOther(
      surest,
      surest.map((at) => move(at, aside, sign * BESIDE)),
      points,
    );
  });
  const twice = [marks.toe, marks.throat, marks.counter].filter((found) => found.length > 1).length;
  if (!twice) return [alone, ...unmarkedTwin];
  const pair = [besideOther(near, far, points), besideOther(far, near, points)];
  return twice > 1 ? [pair[0], alone, pair[1], ...unmarkedTwin] : [alone, ...pair, ...unmarkedTwin];
}

/** The likeliest first, each with what choosing it costs. Thin straps cannot be told from their soles. */
function likelyLasts(odds: number[], type: GarmentType): { last: Last; cost: number }[] {
  const styles = SHOE_STYLES.map((style, index) => ({
    style,
    odds: odds[index] - (style === 'slide' ? SLIDE_HANDICAP : 0) + (STYLES_OF_TYPE[type]?.[style] ?? 0),
  }));
  const [likeliest] = styles.sort((a, b) => b.odds - a.odds);
  if (likeliest.style === 'strappy') return [];
  return styles.flatMap(({ style, odds }) => {
    const doubt = likeliest.odds - odds;
    if (style === 'strappy' || doubt > (style === 'slide' ? 0 : DOUBT.most)) return [];
    const collars = style === 'boot' ? BOOT_COLLARS : [USUAL_COLLAR[style]];
    return collars.map((collar) => ({ last: { style, collar }, cost: DOUBT.cost * doubt }));
  });
}

function tryLast(sight: Sight, last: Last, cost: number) {
  const sheets = lastSheets(last);
  const posed = findPose(
    { sheets, marks: lastMarks(last) },
    sight,
    last.style === 'boot' ? BOOT_HABIT : HABIT,
  );
  return { sight, last, sheets, posed, misfit: posed.misfit + cost };
}

/** Null when no last fits what the photo shows. */
export async function liftShoe(
  type: GarmentType,
  { shoe, marks }: Bearing,
  points: Point[],
  swatch: Swatch,
): Promise<Shoe | null> {
  const [first, ...others] = likelyLasts(shoe, type);
  if (!first) return null;
  const fits: ReturnType<typeof tryLast>[] = [];
  const best = () => fits[argMin(fits.map(({ misfit }) => misfit))];
  for (const sight of readings(marks, points)) {
    fits.push(tryLast(sight, first.last, fits.length ? MISFIT.good / 2 : 0));
    if (best().misfit < MISFIT.good) break;
  }
  const { sight, misfit, posed: firstPose } = best();
  for (const { last, cost } of others) fits.push(tryLast(sight, last, cost + misfit - firstPose.misfit));
  const { last, sheets, posed } = best();
  if (posed.misfit > MISFIT.most) return null;
  const skins = await Promise.all(sheets.map((sheet) => liftSkin(sheet, posed, swatch)));
  return skins.every((skin) => skin !== null) ? { last, skins } : null;
}
