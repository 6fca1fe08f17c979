import { point } from '../../geometry/index.ts';
import {
  crop,
  fillRuns,
  grow,
  intersect,
  keepComponents,
  newMask,
  opening,
  paste,
  runsOf,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { palmOf } from '../measure/hand.ts';
import { Label, type Figure } from '../types.ts';
import { boundsAround, discIn, labelsOf, shapeIn, viewOf, type View } from '../view.ts';
import { sortBags, type Bags } from './bags.ts';
import { giveUpEmptiedHands } from './hiddenHands.ts';
import { findUnclaimed } from './scraps.ts';
import { ARMPIT, band, CROTCH, KNEES, tubes } from './zones.ts';

/** In body units: how far from the person scraps of their clothes are looked for, with room to spare. */
const SURROUNDINGS = 0.16;

/**
 * Decides which of the things that the person carries stay, and in place gives up the hands that lose theirs.
 * Returns the view of all that may be theirs, and what in it is neither labelled nor surely the scene.
 */
export function settleThings(
  photo: Pixels,
  figure: Figure,
  suspect: Mask,
): { view: View; unclaimed: Mask; bags: Bags } {
  const box = boundsAround(union(threshold(labelsOf(figure), 0), suspect), SURROUNDINGS * figure.unit);
  const [view, doubtful] = [viewOf(photo, figure, box), crop(suspect, box)];
  labelHeldThings(view, figure);
  const unclaimed = findUnclaimed(view, doubtful);
  const bags = sortBags(view, figure, missedParts(view, figure, doubtful, unclaimed));
  const lost = union(without(withLabels(view.labels, Label.bag), bags.kept), bags.shreds);
  giveUpEmptiedHands(figure, paste(newMask(photo), lost, box));
  return { view: { ...view, labels: crop(labelsOf(figure), box) }, unclaimed, bags };
}

/** In body units, and square body units. */
const GRIP = 0.2;
const BRACELET = 0.04;
const BESIDE_BAG = 0.03;
const LARGEST_RING = 0.003;
/** The share of a bracelet that lies around its arm. */
const ON_ARM = 0.7;

/**
 * The parser calls one thing part bag and part accessory. In place, this labels as a bag what a hand carries, or what
 * hangs on a bag, so that it stays or goes in one piece. Jewellery, and a phone that is held up, remain accessories.
 */
function labelHeldThings(view: View, figure: Figure): void {
  const { labels, unit, box } = view;
  const { arms, torso } = figure;
  const grips = arms
    .filter((arm) => arm.handVisible && palmOf(arm, unit).y > torso[ARMPIT].centre.y + GRIP * unit)
    .map((arm) => discIn(view, palmOf(arm, unit), GRIP * unit));
  const thighs = band(view, torso.slice(CROTCH, KNEES), unit);
  const near = union(grow(withLabels(labels, Label.bag), BESIDE_BAG * unit), ...grips, thighs);
  const { data: onArms } = tubes(view, arms, BRACELET * unit);
  const held = keepComponents(
    withLabels(labels, Label.accessory),
    (piece) =>
      piece.size > LARGEST_RING * unit ** 2 &&
      piece.overlaps(near) &&
      piece.pixels.filter((index) => onArms[index]).length < ON_ARM * piece.size,
  );
  const chest = (torso[ARMPIT].centre.y - box.top) * box.width;
  const hats = keepComponents(withLabels(labels, Label.hat), ({ pixels }) => pixels[0] > chest);
  paste(labelsOf(figure), fillRuns(labels, runsOf(union(held, hats)), Label.bag), box);
}

/** In body units: the rim that the backbone's tokens leave around anyone, and where a hand's load can hang. */
const RIM = 0.085;
const THINNEST = { unclaimed: 0.02, suspect: 0.07 };
const LOAD = { aside: 0.28, down: 0.9 };

/** The parts of carried things that the parser left to the background. A large one may run on into the scene. */
function missedParts(view: View, { arms }: Figure, suspect: Mask, unclaimed: Mask): Mask {
  const { labels, unit } = view;
  const person = threshold(labels, 0);
  const bags = withLabels(labels, Label.bag);
  const withRim = grow(person, RIM * unit);
  const cores = union(
    opening(without(unclaimed, withRim), THINNEST.unclaimed * unit),
    without(opening(without(suspect, without(person, bags)), (RIM / 2 + THINNEST.suspect) * unit), withRim),
  );
  const underHands = arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => {
      const { x, y } = palmOf(arm, unit);
      const [aside, down] = [LOAD.aside * unit, LOAD.down * unit];
      return shapeIn(view, [
        point(x, y - aside),
        point(x + aside, y),
        point(x + aside, y + down),
        point(x - aside, y + down),
        point(x - aside, y),
      ]);
    });
  const carried = union(grow(bags, 1.5 * RIM * unit), ...underHands);
  const loads = keepComponents(cores, (core) => core.overlaps(carried));
  return without(intersect(union(suspect, unclaimed), grow(loads, RIM * unit)), person);
}
