import {
  bothSides,
  indexOfValue,
  interpolate,
  linspace,
  move,
  point,
  quantile,
  scale,
  SIDE_SIGN,
  smoothSeries,
  type Point,
} from '../../geometry/index.ts';
import { ray, type Mask } from '../../image/index.ts';
import { ARMS, CLOTHES, labelAt, LEGS, reach } from '../labels.ts';
import { Label, ROWS_PER_TORSO, type Figure, type Limb } from '../types.ts';
import { inView, shapeIn, type View } from '../view.ts';
import { HIPS, WAISTBAND } from './zones.ts';

/** In body units. */
export const EASE = 0.014;
export const FRINGE = 0.05;
const FARTHEST_EDGE = 1;
const HEM_DIP = 0.035;
const HEM_WAVE = 0.006;
const SHORTEST_HEM = 0.1;
/** At the inseam, and at the side. */
const WIDEST_EASE = [0.12, 0.45];
/** As a share of the body's width: an edge further in is that of a slit or a slanting hem. */
const NARROWEST = 0.75;
const STEEPEST_FLARE = 0.5;
const STEEPEST_TAPER = 0.1;
export const SHORTEST = Math.round(1.45 * ROWS_PER_TORSO);
const BELOW_HEM = [...LEGS, Label.legwear, Label.shoes, Label.background];

/** The row at which `cloth` ends. Where something covers all of its hem, that is no higher than `shortest`. */
export function hemOf({ labels, unit }: View, cloth: Mask, shortest: number): number {
  const { width, data } = cloth;
  const lowest = new Int32Array(width);
  for (let index = 0; index < data.length; index++) if (data[index]) lowest[index % width] = index / width;
  const shown = lowest.filter(
    (row, x) => row && BELOW_HEM.includes(labelAt(labels, point(x, row + EASE * unit))),
  );
  return shown.length > SHORTEST_HEM * unit ? quantile(shown, 0.7) : Math.max(shortest, ...lowest);
}

/** From `from` along `heading` to where `cloth` ends against the scene; null when something else hides its edge. */
function edgeOf(view: View, cloth: Mask, from: Point, heading: Point): number | null {
  const start = inView(view, from);
  const { length, stop } = reach(
    view.labels,
    [...CLOTHES, ...ARMS],
    start,
    heading,
    FARTHEST_EDGE * view.unit,
  );
  const isOwn = labelAt(cloth, move(start, heading, Math.max(0, length - EASE * view.unit)));
  return stop === Label.background && isOwn ? length : null;
}

/** Fills the gaps in a series of readings from those around them. The first is always known. */
function bridged(readings: (number | null)[]): number[] {
  const stops = readings.flatMap((reading, index) => (reading === null ? [] : [index]));
  const known = readings.filter((reading) => reading !== null);
  return smoothSeries(
    readings.map((_, index) => (known.length > 1 ? interpolate(index, stops, known) : known[0])),
    1.2,
  );
}

/** As loose where it is hidden as where it shows. */
export function trouserLeg(view: View, { sections }: Limb, legwear: Mask): Mask {
  const { unit } = view;
  const [inner, outer] = SIDE_SIGN.map((sign, flank) => {
    const eases = sections.map(({ centre, outward, radius }, index) => {
      if (!index) return EASE * unit;
      const heading = scale(outward, sign);
      const edge = edgeOf(view, legwear, centre, heading);
      // A wide leg counts only where all of it shows, since a bag beside it may pass for its edge.
      const shown = ray(legwear, inView(view, centre), heading, WIDEST_EASE[flank] * unit + radius);
      return edge === null || edge > Math.max(radius + WIDEST_EASE[0] * unit, shown + EASE * unit)
        ? null
        : Math.max(edge - radius, -EASE * unit);
    });
    return bridged(eases).map((ease, index) => {
      const { centre, outward, radius } = sections[index];
      return move(centre, outward, sign * (radius + ease));
    });
  });
  return shapeIn(view, [...outer, ...inner.reverse()]);
}

/** It hangs straight from the hips to wherever its edge shows, and its hem goes on level. */
export function skirtShape(view: View, { torso }: Figure, skirt: Mask): Mask {
  const { unit, box } = view;
  const levels = torso.map(({ centre }) => centre.y);
  const hem = box.top + hemOf(view, skirt, levels[SHORTEST] - box.top) + HEM_DIP * unit;
  const rows = torso.slice(WAISTBAND, Math.ceil(indexOfValue(levels, hem)) + 1);
  const [left, right] = bothSides((side) => {
    const heading = point(SIDE_SIGN[side], 0);
    const shown = rows.map(({ centre }) => edgeOf(view, skirt, centre, heading));
    const edges = rows.map(({ centre, halfWidth }, index) => {
      const edge = index + WAISTBAND > HIPS ? shown[index] : halfWidth + EASE * unit;
      // What stands out further than a skirt can flare is a cuff.
      const widest = halfWidth + FRINGE * unit + STEEPEST_FLARE * Math.max(0, centre.y - levels[HIPS]);
      return edge === null || edge > widest || edge < NARROWEST * halfWidth
        ? null
        : centre.x + heading.x * edge;
    });
    const isSeen = edges.slice(HIPS - WAISTBAND + 1).some((edge) => edge !== null);
    return bridged(edges).map((seenAt, index) => {
      const { centre, halfWidth } = rows[index];
      // With no edge in sight, it is a pencil skirt that follows the legs.
      const pencil = torso[HIPS].halfWidth - STEEPEST_TAPER * (centre.y - levels[HIPS]);
      const x = isSeen || centre.y < levels[HIPS] ? seenAt : centre.x + heading.x * pencil;
      // Hips that a thick coat made too wide would put a step in the outline.
      const limits = edges.flatMap((edge, row) =>
        edge === null || row < index || row + WAISTBAND <= HIPS
          ? []
          : heading.x * (edge - centre.x) + STEEPEST_TAPER * (rows[row].centre.y - centre.y),
      );
      const aside = Math.min(
        Math.max(heading.x * (x - centre.x), halfWidth + EASE * unit),
        ...limits.slice(0, 3),
      );
      return point(centre.x + heading.x * aside, Math.min(centre.y, hem - HEM_DIP * unit));
    });
  });
  const ends = [left, right].map((flank) => flank[flank.length - 1].x);
  const dip = linspace(0.06, 0.94, 16).map((share) => {
    const wave = HEM_WAVE * (Math.sin(13 * share) + 0.6 * Math.sin(23 * share + 1));
    return point(ends[0] + share * (ends[1] - ends[0]), hem + unit * (wave - HEM_DIP * (2 * share - 1) ** 2));
  });
  return shapeIn(view, [...left, ...dip, ...right.reverse()]);
}
