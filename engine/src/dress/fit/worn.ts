import { LEGS } from '../../body/labels.ts';
import { coatRows } from '../../body/scene/coat.ts';
import { Label, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import {
  SIDE_SIGN,
  blurSeries,
  interpolate,
  linspace,
  move,
  scale,
  type Point,
} from '../../geometry/index.ts';
import { pick } from '../../image/index.ts';
import { LEVEL, rowAt } from './anatomy.ts';

const BOTTOMS: number[] = [Label.legwear, Label.skirt, Label.belt];
/** Arms, bags and scarves pass in front of a top, so only these show that it has ended. */
const BELOW_TOP: number[] = [...BOTTOMS, ...LEGS, Label.dress, Label.skin];
const PROBES = linspace(-0.7, 0.7, 9);

/** The share of the points at which the photo shows one of `labels`. */
export const shareShowing = (body: Figure, points: Point[], labels: number[]): number =>
  points.filter((at) => labels.includes(pick(labelsOf(body), at))).length / points.length;

/** Whether the photo shows one of `labels` at most of the points. */
export const showsAt = (body: Figure, points: Point[], labels: number[]): boolean =>
  shareShowing(body, points, labels) > 0.5;

function shareOfRow(body: Figure, level: number, wanted: number[]): number {
  const { centre, across, halfWidth } = rowAt(body, level);
  return shareShowing(
    body,
    PROBES.map((probe) => move(centre, across, probe * halfWidth)),
    wanted,
  );
}

/** The level at which the bottoms in the photo begin to show; Infinity for a dress or under a long coat. */
export const wornWaistLevel = (body: Figure): number =>
  linspace(0.5, 1.4, 46).find((level) => shareOfRow(body, level, BOTTOMS) > 0.5) ?? Infinity;

export const wearsDress = (body: Figure): boolean =>
  [LEVEL.waist - 0.15, LEVEL.hips].every((level) => shareOfRow(body, level, [Label.dress]) > 0.4);

/** The highest level at which the top in the photo ends. */
export const wornHemLevel = (body: Figure): number =>
  linspace(0.5, 1.4, 46).find((level) => shareOfRow(body, level, BELOW_TOP) > 0.4) ?? 1.4;

/** The level of the hem of outerwear in the photo; 0 without any. */
export const wornCoatLevel = (body: Figure): number => coatRows(body).at(-1)?.level ?? 0;

const LOWEST_TUCK = 0.78;

/** Whether the photo's top ends at the waist, so that new bottoms close over it instead of going under it. */
export const endsAtWaist = (body: Figure): boolean => wearsDress(body) || wornHemLevel(body) <= LOWEST_TUCK;

/** A hem over bottoms that stay has to get around them. */
export function wornBottomsWidth(body: Figure): (level: number) => number {
  const levels = linspace(LEVEL.waist, 2.2, 32);
  const labels = labelsOf(body);
  const widths = levels.map((level) => {
    const { centre, across, halfWidth } = rowAt(body, level);
    const reaches = SIDE_SIGN.map((sign) =>
      linspace(1.16 * halfWidth, halfWidth, 12).find((reach) =>
        [...BOTTOMS, Label.dress].includes(pick(labels, move(centre, scale(across, sign), reach))),
      ),
    );
    return Math.max(halfWidth, ...reaches.map((reach) => reach ?? 0)) + 0.006 * body.unit;
  });
  const smooth = blurSeries(widths, 1).map((width, row) => Math.max(width, widths[row]));
  return (level) => (level < LEVEL.waist ? 0 : interpolate(level, levels, smooth));
}
