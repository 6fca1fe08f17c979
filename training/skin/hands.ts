import { armLabel } from '../../engine/src/body/labels.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { onHand } from '../../engine/src/body/skin/handFrame.ts';
import { handTraits } from '../../engine/src/body/skin/traits.ts';
import { smoothEdge } from '../../engine/src/body/edges.ts';
import type { Side } from '../../engine/src/geometry/index.ts';
import {
  blur,
  fillRgb,
  largest,
  planeOf,
  rgbOf,
  sample,
  shrink,
  withLabels,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import { looksOf } from './limbs.ts';
import type { Person } from './person.ts';
import { placesOn, unwrap, type Locate } from './unwrap.ts';

/** In pixels. */
const ROUNDING = 1.4;
const MIXED_RIM = 2;
/** The share of its tile that a hand is wide. */
const BREADTH = 0.35;
/** In levels: a shadow between fingers that is any deeper looks like a hole on other skin. */
const DEEPEST = 1.7;
/** Unwrapping and drawing each blur the lines between fingers, and this much is put back. */
const FINGERS = { sigma: 1.5, gain: 0.6 };

export function handDonor({ figure, labels, colors }: Person, side: Side): Donor {
  const own = largest(withLabels(labels, armLabel(side)));
  const locate: Locate = ({ x, y }) => onHand(figure.arms[side], figure.unit, x, y);
  const skin = unwrap(colors, shrink(own, MIXED_RIM), TILES.hand, locate);
  const [outline, places] = [smoothEdge(own, ROUNDING), placesOn(TILES.hand, locate)];
  const filled = fillRgb(skin.shading, skin.seen);
  const [green, broad] = [filled[1].data, blur(filled[1], FINGERS.sigma).data];
  const form = green.map((level, cell) => {
    const sharp = level + FINGERS.gain * Math.tanh(level - broad[cell]);
    return sharp < 0 ? DEEPEST * Math.tanh(sharp / DEEPEST) : sharp;
  });
  return {
    shading: rgbOf((channel) =>
      planeOf(skin.seen, (cell) => filled[channel].data[cell] - green[cell] + form[cell]),
    ),
    coverage: planeOf(TILES.hand, (cell) => sample(outline, places[cell].x, places[cell].y)),
    traits: handTraits(figure, looksOf({ ...skin, light: BREADTH * skin.light }, side), side),
  };
}
