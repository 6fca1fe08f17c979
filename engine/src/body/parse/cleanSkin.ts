import { boxAround, midpoint, mix, padBox, SIDES, type Point } from '../../geometry/index.ts';
import { paste, withLabels, type Mask, type Pixels, type Triple } from '../../image/index.ts';
import { CLOTHES, labelAt } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import { midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { matte, type Edge } from '../scene/matte/index.ts';
import { Label } from '../types.ts';
import { narrow, type View } from '../view.ts';
import { medianColor } from './colors.ts';
import { regionsOf, relabel } from './regions.ts';
import { surrounding } from './tidy.ts';

/** A place to clean, `radius` body units around some points, with the labels that are the person's and those that are worn. */
type Place = { radius: number; edge: Edge; own: number[]; worn: number[] };

const NECK: Place = {
  radius: 0.38,
  edge: { inwards: 0.07, outwards: 0.005, doubt: 0.012, mixing: 0.05, fraying: 0 },
  own: [Label.skin],
  worn: [...CLOTHES, Label.accessory],
};
const HAND: Place = {
  radius: 0.3,
  edge: { inwards: 0.07, outwards: 0.005, doubt: 0.009, mixing: 0, fraying: 0 },
  own: [Label.skin, Label.accessory],
  worn: CLOTHES,
};
/** Only its rim is in doubt, or a tattoo beside dark cloth would go. */
const ARM: Place = { ...HAND, radius: 0.14, edge: { ...HAND.edge, inwards: 0.03 } };
/** In body units. */
const FACE = 0.1;
const BELOW_LIPS = 0.06;
const LEAST_COVERAGE = 0.35;
/** No shadow makes skin this much redder than the face. */
const TOO_RED = 1.8;
/** Stands in for the cloth's label until that is known. */
const DOUBTFUL = Label.leg;

const redness = ([red, green]: Triple | Uint8Array) => (red + 20) / (green + 20);

/** The parser is too coarse for a collar's rim or the gaps between fingers. This gives them back to the cloth, in place. */
export function cleanSkin(photo: Pixels, labels: Mask, skeleton: Skeleton): void {
  const { unit, shoulders, elbows, wrists, indexFingers, mouth, nose } = skeleton;
  const box = { left: 0, top: 0, width: photo.width, height: photo.height };
  const reddest = TOO_RED * redness(medianColor(photo, pointsNear(labels, [Label.skin], nose, FACE * unit)));
  const lips = midpoint(...mouth);
  const clean = (points: Point[], place: Place) => {
    const view = narrow(
      { box, picture: photo, labels, unit },
      padBox(boxAround(points), place.radius * unit, photo),
    );
    const belowLips = (lips.y + BELOW_LIPS * unit - view.box.top) * view.box.width;
    const isTooRed = (index: number) =>
      index > belowLips &&
      view.labels.data[index] === Label.skin &&
      redness(view.picture.data.subarray(3 * index, 3 * index + 2)) > reddest;
    paste(labels, cleaned(view, place, isTooRed), view.box);
  };
  clean([mix(lips, midShoulder(skeleton), 0.5)], NECK);
  for (const side of SIDES) {
    clean([mix(wrists[side], indexFingers[side], 0.7)], HAND);
    const forearm = mix(elbows[side], wrists[side], 0.6);
    if (labelAt(labels, forearm) === Label.skin)
      clean([mix(shoulders[side], elbows[side], 0.4), elbows[side], forearm], ARM);
  }
}

function cleaned(view: View, { edge, own, worn }: Place, isTooRed: (index: number) => boolean): Mask {
  const skin = withLabels(view.labels, ...own);
  const { data: coverage } = matte(view, skin, withLabels(view.labels, ...worn), edge).coverage;
  const labels = { ...view.labels, data: view.labels.data.slice() };
  for (let index = 0; index < coverage.length; index++)
    if (skin.data[index] && (coverage[index] < LEAST_COVERAGE || isTooRed(index)))
      labels.data[index] = DOUBTFUL;
  for (const region of regionsOf(labels).filter(({ label }) => label === DOUBTFUL))
    relabel(labels, region, surrounding(labels, region, worn) ?? view.labels.data[region.runs[0].start]);
  return labels;
}
