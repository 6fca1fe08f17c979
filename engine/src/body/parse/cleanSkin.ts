import { boxAround, midpoint, mix, padBox, type Point } from '../../geometry/index.ts';
import { paste, withLabels, type Mask, type Pixels } from '../../image/index.ts';
import { CLOTHES } from '../labels.ts';
import { midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { matte, type Edge } from '../scene/matte/index.ts';
import { Label } from '../types.ts';
import { narrow, type View } from '../view.ts';
import { regionsOf, relabel } from './regions.ts';
import { surrounding } from './tidy.ts';

/** In body units. */
const AROUND = { neck: 0.38, hand: 0.3 };
const NECKLINE: Edge = { inwards: 0.07, outwards: 0.005, doubt: 0.012, mixing: 0.05, fraying: 0 };
const FINGERS: Edge = { inwards: 0.07, outwards: 0.005, doubt: 0.007, mixing: 0.05, fraying: 0 };
/** Stands in for the cloth's label until that is known. */
const DOUBTFUL = Label.leg;

/** The parser is too coarse for a collar's rim or the gaps between fingers. This gives them back to the cloth, in place. */
export function cleanSkin(photo: Pixels, labels: Mask, skeleton: Skeleton): void {
  const { unit, wrists, indexFingers, mouth } = skeleton;
  const whole: View = {
    box: { left: 0, top: 0, width: photo.width, height: photo.height },
    picture: photo,
    labels,
    unit,
  };
  const clean = (centre: Point, radius: number, edge: Edge) => {
    const view = narrow(whole, padBox(boxAround([centre]), radius * unit, photo));
    const skin = withLabels(view.labels, Label.skin, Label.accessory);
    const { data: coverage } = matte(view, skin, withLabels(view.labels, ...CLOTHES), edge).coverage;
    const before = view.labels.data.slice();
    for (let index = 0; index < coverage.length; index++)
      if (skin.data[index] && coverage[index] < 0.1) view.labels.data[index] = DOUBTFUL;
    for (const region of regionsOf(view.labels))
      if (region.label === DOUBTFUL)
        relabel(
          view.labels,
          region,
          surrounding(view.labels, region, CLOTHES) ?? before[region.runs[0].start],
        );
    paste(labels, view.labels, view.box);
  };
  clean(mix(midpoint(...mouth), midShoulder(skeleton), 0.5), AROUND.neck, NECKLINE);
  wrists.forEach((wrist, side) => clean(mix(wrist, indexFingers[side], 0.7), AROUND.hand, FINGERS));
}
