import type { CreaseAtlas } from '../../dress/shade/atlas.ts';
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
import {
  area,
  blur,
  complement,
  crop,
  grow,
  intersect,
  keepComponents,
  opening,
  ray,
  shrink,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { ARMS, CLOTHES, labelAt, LEGS, reach } from '../labels.ts';
import { Label, ROWS_PER_TORSO, type ColorPatch, type Figure, type Limb } from '../types.ts';
import { boundsAround, inView, keepRows, narrow, shapeIn, type View } from '../view.ts';
import { withoutBulges } from './bulges.ts';
import { coatRows } from './coat.ts';
import { continueCloth, type Tailoring } from './cloth.ts';
import { skirtFolds, trouserFolds } from './drape.ts';
import { findOddities } from './oddities.ts';
import { band, CROTCH, HIPS, WAISTBAND } from './zones.ts';

/** In body units, and square body units. */
const EASE = 0.014;
/** At the inseam, and at the side. */
const WIDEST_EASE = [0.12, 0.45];
const THREAD = 0.014;
const FARTHEST_EDGE = 1;
const HEM_DIP = 0.035;
const HEM_WAVE = 0.006;
const SHORTEST_HEM = 0.1;
const FRINGE = 0.05;
const SMALLEST = { skirt: 0.01, legs: 0.06, piece: 0.15 };
/** Beside this many times as much legwear, a skirt is only a shirt tail. */
const LEGWEAR_TO_SKIRT = 7;
const STEEPEST_FLARE = 0.5;
/** As a share of the body's width: an edge further in is that of a slit or a slanting hem. */
const NARROWEST = 0.75;
const STEEPEST_TAPER = 0.1;
const SHORTEST = Math.round(1.45 * ROWS_PER_TORSO);
const KNEES = Math.round(1.8 * ROWS_PER_TORSO);
/** In bytes. */
const FOREIGN = 24;
const SKIRTS = [Label.skirt, Label.dress];
const BELOW_HEM = [...LEGS, Label.legwear, Label.shoes, Label.background];
const COVERING = [...CLOTHES, ...ARMS, Label.bag, Label.accessory, Label.hair];

/** The bottoms as they would show if the top, the arms and any bag were gone: legwear first, then a skirt over it. */
export function wholeBottoms(
  person: View,
  figure: Figure,
  wholeLower: Mask,
  atlas: CreaseAtlas,
): ColorPatch[] {
  const { unit } = person;
  const waist = inView(person, figure.torso[WAISTBAND - 3].centre).y;
  const box = boundsAround(keepRows(threshold(person.labels, 0), waist), 3);
  const view = narrow(person, box);
  const lower = withoutForeignBits(view, crop(wholeLower, box));
  const onLegs = withLabels(view.labels, Label.legwear);
  const [legwear, skirt] = [intersect(lower, onLegs), without(lower, onLegs)].map((cloth) =>
    withoutBulges(view, figure, cloth),
  );
  /** What pokes out of the likely shape beside a coat is the coat's own edge. */
  const complete = (seen: Mask, shape: Mask, tailoring?: Tailoring) => {
    const covering = without(withLabels(view.labels, ...COVERING), seen);
    const fringe = without(
      union(
        grow(intersect(covering, withLabels(view.labels, Label.outer, Label.bag)), FRINGE * unit),
        without(seen, grow(opening(seen, THREAD * unit), THREAD * unit)),
      ),
      shape,
    );
    const joined = keepComponents(
      without(seen, fringe),
      ({ pixels }) => pixels.length > SMALLEST.piece * unit ** 2 || pixels.some((index) => shape.data[index]),
    );
    return continueCloth(view, joined, intersect(shape, grow(covering, 2)), tailoring);
  };
  const legs = figure.legs.map((leg) => trouserLeg(view, leg, legwear));
  const hemRow = lastRowOf(legwear);
  const overThighs = area(intersect(skirt, band(view, figure.torso.slice(HIPS, KNEES), 0)));
  if (overThighs > Math.max(SMALLEST.skirt * unit ** 2, area(legwear) / LEGWEAR_TO_SKIRT)) {
    const shape = skirtShape(view, figure, skirt);
    const tights = without(keepRows(union(legs[0], legs[1]), lastRowOf(shape) - 0.1 * unit, hemRow), skirt);
    return [
      ...(area(legwear) ? [complete(legwear, tights)] : []),
      complete(skirt, without(shape, legwear), { folds: skirtFolds(view, shape, atlas) }),
    ];
  }
  const hips = band(view, figure.torso.slice(WAISTBAND, CROTCH + 1), EASE * unit);
  const showsLegs = area(withLabels(view.labels, ...LEGS)) > SMALLEST.legs * unit ** 2;
  const hem = showsLegs ? hemOf(view, legwear, inView(view, figure.torso[SHORTEST].centre).y) : Infinity;
  const shape = threshold(blur(keepRows(union(hips, ...legs), 0, hem), EASE * unit));
  const inseam = figure.torso.slice(HIPS + 2, SHORTEST + 8).map((row) => ({ ...row, halfWidth: 0 }));
  // The back of a long coat shows between the legs, and passes for them.
  const coatsBack = keepRows(
    complement(grow(shape, EASE * unit)),
    inView(view, figure.torso[CROTCH].centre).y,
    (coatRows(figure).at(-1)?.flanks[0].y ?? 0) - box.top,
  );
  const seen = without(union(legwear, skirt), withLabels(view.labels, ...SKIRTS), coatsBack);
  return [
    complete(seen, shape, {
      seams: band(view, inseam, 0.7),
      folds: trouserFolds(view, figure, legs, atlas),
    }),
  ];
}

/** Edges of a coat, a glove or a bag that were taken for the bottoms would stay on them, and be copied all over. */
function withoutForeignBits({ picture, labels, unit }: View, lower: Mask): Mask {
  const cover = without(withLabels(labels, ...COVERING), lower);
  const odd = findOddities(
    picture,
    { surface: shrink(lower, (EASE * unit) / 2), cover, least: FOREIGN },
    unit,
  );
  return without(lower, grow(odd, EASE * unit));
}

const lastRowOf = ({ data, width }: Mask): number => Math.floor(data.lastIndexOf(1) / width);

/** The row at which `cloth` ends. Where something covers all of its hem, that is no higher than `shortest`. */
function hemOf({ labels, unit }: View, cloth: Mask, shortest: number): number {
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
function trouserLeg(view: View, { sections }: Limb, legwear: Mask): Mask {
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
function skirtShape(view: View, { torso }: Figure, skirt: Mask): Mask {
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
