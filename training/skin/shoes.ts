import { footPoints } from '../../engine/src/body/measure/feet.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { shoeFrame } from '../../engine/src/body/skin/standIns.ts';
import { shoeTraits } from '../../engine/src/body/skin/traits.ts';
import { Label } from '../../engine/src/body/types.ts';
import { smoothstep, type Side } from '../../engine/src/geometry/index.ts';
import {
  blur,
  fillRgb,
  keepComponents,
  planeOf,
  sample,
  shrink,
  withLabels,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import type { Person } from './person.ts';
import { placesOn, unwrap, type Locate } from './unwrap.ts';

/** In pixels: the data set's outlines are ragged, and take in a little of the ground. */
const OUTLINE = { sigma: 1.8, from: 0.45, to: 0.8 };

export function shoeDonor({ figure, labels, colors }: Person, side: Side): Donor {
  const foot = new Set(
    footPoints(labels, figure.feet, side, figure.unit).map(({ x, y }) => y * labels.width + x),
  );
  const own = keepComponents(
    withLabels(labels, Label.shoes),
    ({ pixels }) => pixels.filter((index) => foot.has(index)).length > pixels.length / 3,
  );
  const onShoe = shoeFrame(figure, side);
  const locate: Locate = ({ x, y }) => onShoe(x, y);
  const { shading, seen, tone } = unwrap(colors, shrink(own, 1), TILES.shoe, locate);
  const [outline, places] = [blur(own, OUTLINE.sigma), placesOn(TILES.shoe, locate)];
  return {
    shading: fillRgb(shading, seen),
    coverage: planeOf(TILES.shoe, (cell) =>
      smoothstep(OUTLINE.from, OUTLINE.to, sample(outline, places[cell].x, places[cell].y)),
    ),
    traits: shoeTraits(figure, side, tone),
  };
}
