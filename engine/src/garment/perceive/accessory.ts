import { argMax, invert, transform, type Point } from '../../geometry/index.ts';
import type { Plane } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import { resized } from '../view.ts';
import { peakOf, planesOf } from './landmarks.ts';
import type { Look } from './look.ts';

export const SHOE_STYLES = ['low', 'flat', 'boot', 'pump', 'slide', 'strappy'] as const;
export const HAT_STYLES = ['cap', 'knit', 'bucket', 'brimmed'] as const;
const MARKS = ['toe', 'throat', 'counter', 'top', 'front', 'peak'] as const;

/** How a shoe or a hat is turned. Each mark is found once or, as on a pair of shoes, twice; the surer comes first. */
export type Bearing = {
  /** The log odds of `SHOE_STYLES`, and of `HAT_STYLES`. */
  shoe: number[];
  hat: number[];
  marks: Record<(typeof MARKS)[number], Point[]>;
};

/** In cells of the heat map. */
const PEAK_RADIUS = 4;
/** As a share of the first peak's heat. */
const FAINTEST_SECOND = 0.3;

function peaksOf(heat: Plane): Point[] {
  const first = peakOf(heat).at;
  const data = heat.data.map((value, index) =>
    Math.hypot((index % heat.width) - first.x, Math.floor(index / heat.width) - first.y) > PEAK_RADIUS
      ? value
      : 0,
  );
  const hasSecond = data[argMax(data)] > FAINTEST_SECOND * heat.data[argMax(heat.data)];
  return hasSecond ? [first, peakOf({ ...heat, data }).at] : [first];
}

/** The marks are in the photo's pixels. */
export async function findBearing(models: Models, { features, silhouette }: Look): Promise<Bearing> {
  const network = await models.network('accessories.onnx');
  const { heat, style } = await network({ tokens: features.tokens });
  const heatMaps = planesOf(heat);
  const toPhoto = invert(resized(silhouette, heatMaps[0]).map);
  const found = MARKS.map((name, index) => [
    name,
    peaksOf(heatMaps[index]).map((at) => transform(toPhoto, at)),
  ]);
  return {
    shoe: [...style.data.subarray(0, SHOE_STYLES.length)],
    hat: [...style.data.subarray(SHOE_STYLES.length)],
    marks: Object.fromEntries(found) as Bearing['marks'],
  };
}
