import { sum } from '../../geometry/index.ts';
import { withLabels, type Mask } from '../../image/index.ts';
import { LABEL_COUNT, LEGS } from '../labels.ts';
import { midHip, type Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { regionsOf, relabel } from './regions.ts';

/** Bands across the picture, in body units below the hips. */
const SEAT = { from: -0.1, to: 0.15 };
const UPPER_THIGH = { from: 0.15, to: 0.32 };
const KNEES = { from: 0.55, to: 0.9 };
const SHINS = { from: 1.2, to: 1.45 };
const PROBE = 0.03;

/** Nobody's trousers begin below a bare seat: what passes for skin there is the tail of a shirt. */
function coverHips(labels: Mask, skeleton: Skeleton): void {
  const { width, data } = labels;
  const [thighs, knees] = [UPPER_THIGH.to + PROBE, KNEES.to].map(
    (depth) => midHip(skeleton).y + depth * skeleton.unit,
  );
  const step = width * Math.ceil(PROBE * skeleton.unit);
  for (const region of regionsOf(withLabels(labels, ...LEGS)).filter(({ label }) => label)) {
    const [top, bottom] = [region.runs[0], region.runs[region.runs.length - 1]].map(
      ({ start }) => start / width,
    );
    if (top > thighs || bottom > knees) continue;
    const [above, below] = [region.runs[0], region.runs[region.runs.length - 1]].map(
      ({ start, end }, index) => data[((start + end) >> 1) + (index ? step : -step)],
    );
    if (below === Label.legwear && (above === Label.top || above === Label.outer))
      relabel(labels, region, Label.top);
  }
}

/** The parser has no sense of where the hips are. This corrects, in place, the kinds of garment that it mixes up. */
export function settleGarments(labels: Mask, skeleton: Skeleton): void {
  const { width, data } = labels;
  coverHips(labels, skeleton);
  const countIn = ({ from, to }: typeof SEAT) => {
    const [start, end] = [from, to].map(
      (depth) => width * Math.max(0, Math.round(midHip(skeleton).y + depth * skeleton.unit)),
    );
    const counts = new Uint32Array(LABEL_COUNT);
    for (const label of data.subarray(start, end)) counts[label]++;
    return counts;
  };
  const merge = (label: number, into: number) => {
    for (let index = data.indexOf(label); index >= 0; index = data.indexOf(label, index + 1))
      data[index] = into;
  };
  const [seat, thighs, knees, shins] = [SEAT, UPPER_THIGH, KNEES, SHINS].map(countIn);
  const isTopOverThighs =
    thighs[Label.top] > thighs[Label.skirt] + thighs[Label.legwear] + thighs[Label.outer] / 4;
  const hasBareKnees = knees[Label.leg] + knees[Label.leg + 1] > knees[Label.legwear] + knees[Label.skirt];
  // A jumpsuit, or a suit of one cloth, passes for a coat down to the ankles.
  const belowCoat = sum(
    [Label.legwear, Label.skirt, Label.dress, Label.shoes, ...LEGS].map((label) => shins[label]),
  );
  if (shins[Label.outer] + shins[Label.top] > belowCoat) {
    for (const label of [Label.outer, Label.top, Label.legwear]) merge(label, Label.dress);
  } else if (isTopOverThighs && hasBareKnees) {
    merge(Label.top, Label.dress);
    merge(Label.skirt, Label.dress);
  } else if (seat[Label.legwear] > 2 * seat[Label.skirt]) {
    merge(Label.skirt, Label.legwear);
  } else if (hasBareKnees && seat[Label.skirt] && !shins[Label.legwear]) {
    // Over bare legs, patches of both are one pair of shorts or one skirt.
    if (seat[Label.legwear] > seat[Label.skirt]) merge(Label.skirt, Label.legwear);
    else merge(Label.legwear, Label.skirt);
  }
}
