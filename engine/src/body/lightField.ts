import { clamp, lerp, median, point, quantile, smoothstep, type Box } from '../geometry/index.ts';
import {
  area,
  blur,
  maskedBlur,
  multiply,
  newPlane,
  planeOf,
  reduce,
  shrink,
  valuesIn,
  withLabels,
  type Mask,
  type Plane,
} from '../image/index.ts';
import { GARMENTS, LEGS } from './labels.ts';
import { hueDeviation, textureOf, type Study } from './study.ts';
import { Label, type LightField } from './types.ts';

/** In body units: the margin left at a seam, the blurs for plain cloth and for a pattern, and the field's own. */
const MARGIN = 0.015;
const PATTERN_SIGMA = [0.02, 0.12] as const;
const FIELD_SIGMA = 0.04;
const SMALLEST_AREA = 0.03;
/** Cloth counts as one tone below the first value, and as panels or a large print above the second. */
const EVEN = { hue: [0.04, 0.07], range: [2.2, 2.8], texture: [0.09, 0.2] } as const;
/** How far a place may be from its garment's hue and log brightness before it is a print on it. */
const PRINT = { hue: [0.09, 0.04], darker: [-1.8, -1.2], lighter: [1.3, 0.9] } as const;
const RANGE = [-0.7, 0.45] as const;
/** With this little known around it, a place gets half of the light that is read there. */
const DOUBT = 0.12;
/** In the study's pixels. */
const CELL = 3;
/** A coat or a skirt has lapels and folds of its own, which would come through as stains. */
const STANDING_OFF: number[] = [Label.outer, Label.skirt];
const STANDING_OFF_SIGMA = 0.11;
const SURFACES = [...GARMENTS.map((label) => [label]), LEGS];

function readSurface(study: Study, surface: Mask, leastSigma: number, [light, trust]: Plane[]): void {
  const { rgb, brightness, unit } = study;
  const patterned = smoothstep(...EVEN.texture, textureOf(study, surface));
  const sigma = unit * Math.max(leastSigma, lerp(...PATTERN_SIGMA, patterned));
  const [levels, hue] = [maskedBlur(brightness, surface, sigma), hueDeviation(rgb, surface, sigma)];
  const seen = valuesIn(levels, surface);
  const usual = median(seen);
  const evenness =
    (1 - smoothstep(...EVEN.hue, quantile(valuesIn(hue, surface), 0.8))) *
    (1 - smoothstep(...EVEN.range, quantile(seen, 0.93) - quantile(seen, 0.07)));
  surface.data.forEach((isOn, index) => {
    if (!isOn) return;
    const level = levels.data[index] - usual;
    light.data[index] = clamp(level, ...RANGE);
    trust.data[index] =
      evenness *
      smoothstep(...PRINT.hue, hue.data[index]) *
      smoothstep(...PRINT.darker, level) *
      smoothstep(...PRINT.lighter, level);
  });
}

/**
 * The broad light and shade on the person, in log brightness: patches of sun, and the turn of chest and hips.
 * Whatever they put on would be lit alike. Each garment is read against its own usual tone.
 */
export function readLightField(study: Study, box: Box): LightField {
  const { labels, unit } = study;
  const [light, trust] = [newPlane(labels), newPlane(labels)];
  for (const kinds of SURFACES) {
    const surface = shrink(withLabels(labels, ...kinds), MARGIN * unit);
    if (area(surface) > SMALLEST_AREA * unit ** 2)
      readSurface(study, surface, STANDING_OFF.includes(kinds[0]) ? STANDING_OFF_SIGMA : 0, [light, trust]);
  }
  const [sums, weights] = [multiply(light, trust), trust].map((plane) =>
    blur(reduce(plane, CELL), (FIELD_SIGMA * unit) / CELL),
  );
  const cells = planeOf(sums, (cell) => ((1 + DOUBT) * sums.data[cell]) / (weights.data[cell] + DOUBT));
  return { corner: point(box.left, box.top), cellSize: (CELL * box.width) / labels.width, cells };
}
