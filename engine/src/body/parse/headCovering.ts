import {
  boxAround,
  direction,
  dot,
  midpoint,
  move,
  nearestOnLine,
  padBox,
  perpendicular,
  point,
  SIDE_SIGN,
  SIDES,
  subtract,
  type Box,
  type Point,
} from '../../geometry/index.ts';
import {
  crop,
  intersect,
  keepComponents,
  maskedBlur,
  newPlane,
  pointsIn,
  threshold,
  withLabels,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { CLOTHES, GARMENTS, labelAt } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import { midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { colorAt, paletteGap } from './colors.ts';

const CLOTH = [...CLOTHES, Label.hat, Label.accessory];
/** In body units from the middle of the head. */
const TEMPLE = { aside: 0.155, below: -0.03 };
const CHEEK = { aside: 0.165, below: 0.045 };
const JAW = { aside: 0.13, below: 0.13 };
const CROWN = -0.12;
const PROBE_RADIUS = 0.035;
const HEAD_RADIUS = 0.36;
const CHIN_DEPTH = 0.18;
const RAISED_ARM = 0.13;
/** A head scarf keeps all that lies this near the throat, and what has its colours up to the larger distance. */
const DRAPE = { sure: 0.19, farthest: 0.42 };
const RAGGED = 0.025;
const SAME_CLOTH = 42;
const SHADED_CLOTH = 70;

/** Tells the cloth within `box` that hangs together with some of the points `from`. */
function joinedTo(labels: Mask, from: Point[], box: Box): (at: Point) => boolean {
  const indexOf = ({ x, y }: Point) => (y - box.top) * box.width + x - box.left;
  const starts = new Set(from.map(indexOf));
  const joined = keepComponents(withLabels(crop(labels, box), ...CLOTH), ({ pixels }) =>
    pixels.some((index) => starts.has(index)),
  );
  return (at) => joined.data[indexOf(at)] === 1;
}

/** Relabels as a hat, in place, any cloth on the head, and a head scarf with its drape. They are never taken off. */
export function markHeadCovering(photo: Pixels, labels: Mask, skeleton: Skeleton): void {
  const { ears, shoulders, elbows, wrists, unit } = skeleton;
  const centre = midpoint(...ears);
  const down = direction(centre, midShoulder(skeleton));
  const depthOf = (at: Point) => dot(subtract(at, centre), down) / unit;
  const onArm = (at: Point) =>
    SIDES.some(
      (side) => nearestOnLine([shoulders[side], elbows[side], wrists[side]], at).distance < RAISED_ARM * unit,
    );
  const markHat = ({ x, y }: Point) => (labels.data[y * labels.width + x] = Label.hat);

  const onHead = pointsNear(labels, CLOTH, centre, HEAD_RADIUS * unit).filter(
    (at) => depthOf(at) < 0 && !onArm(at),
  );
  const probeAt = ({ aside, below }: typeof JAW, sign: number) =>
    move(move(centre, down, below * unit), perpendicular(down), sign * aside * unit);
  const coveredSides = (place: typeof JAW) =>
    SIDE_SIGN.filter((sign) => {
      const count = (wanted: number[]) =>
        pointsNear(labels, wanted, probeAt(place, sign), PROBE_RADIUS * unit).length;
      return count(CLOTH) > 2 * count([Label.hair]) + 0.2 * count([Label.skin, Label.background]);
    }).length;
  const gapToScarf = paletteGap(
    photo,
    onHead.filter((at) => depthOf(at) < TEMPLE.below),
  );
  const isScarf = (at: Point) => gapToScarf(colorAt(photo, at)) < SAME_CLOTH;
  // A hat above a high collar frames the face too, but in two kinds of cloth.
  const byJaw = SIDE_SIGN.flatMap((sign) =>
    pointsNear(labels, CLOTH, probeAt(JAW, sign), PROBE_RADIUS * unit),
  );
  const isCollar = (at: Point) => GARMENTS.includes(labelAt(labels, at)) && !isScarf(at);
  const crown = onHead.filter((at) => depthOf(at) < CROWN);
  const hangsFromCrown = joinedTo(labels, crown, padBox(boxAround([centre]), HEAD_RADIUS * unit, labels));
  // A loosely worn scarf shows hair at one temple.
  const framesFace =
    coveredSides(JAW) === 2 &&
    coveredSides(TEMPLE) >= 1 &&
    byJaw.some(hangsFromCrown) &&
    byJaw.filter(isCollar).length < 0.7 * byJaw.length;
  // A collar or a hood at the back may stand as high as the ears.
  for (const at of onHead.filter(hangsFromCrown))
    if (labels.data[at.y * labels.width + at.x] !== Label.accessory) markHat(at);
  if (!framesFace) {
    // Seen from the side, a scarf or a hood covers only one cheek.
    if ([TEMPLE, CHEEK].some((place) => !coveredSides(place))) return;
    const aroundHead = pointsNear(labels, CLOTH, centre, HEAD_RADIUS * unit).filter(hangsFromCrown);
    return aroundHead
      .filter((at) => depthOf(at) < CHIN_DEPTH && !onArm(at) && gapToScarf(colorAt(photo, at)) < SHADED_CLOTH)
      .forEach(markHat);
  }

  const throat = move(centre, down, 0.2 * unit);
  const drape = pointsNear(labels, CLOTH, throat, DRAPE.farthest * unit).filter(
    (at) => depthOf(at) < CHIN_DEPTH || isScarf(at),
  );
  const box = padBox(boxAround([throat]), DRAPE.farthest * unit, labels);
  evened(
    labels,
    [...drape, ...pointsNear(labels, CLOTH, throat, DRAPE.sure * unit)],
    box,
    RAGGED * unit,
  ).forEach(markHat);
}

/** The cloth that lies mostly among the `points`: colours alone give a torn edge. */
function evened(labels: Mask, points: Point[], box: Box, sigma: number): Point[] {
  const cloth = withLabels(crop(labels, box), ...CLOTH);
  const chosen = newPlane(box);
  for (const { x, y } of points) chosen.data[(y - box.top) * box.width + x - box.left] = 1;
  return pointsIn(intersect(cloth, threshold(maskedBlur(chosen, cloth, sigma)))).map(({ x, y }) =>
    point(box.left + x, box.top + y),
  );
}
