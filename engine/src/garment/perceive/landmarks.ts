import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import {
  argMax,
  bothSides,
  invert,
  mean,
  point,
  transform,
  type Affine,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Plane } from '../../image/index.ts';
import type { Features } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';
import type { Floats } from '../../models/onnx.ts';
import { placed, resized, type Placed } from '../view.ts';

// In the order of the network's heat maps: left and right of each pair, then the single points.
const PAIRED = [
  'neck',
  'shoulder',
  'elbowOuter',
  'cuffOuter',
  'cuffInner',
  'elbowInner',
  'armpit',
  'hem',
  'waist',
  'legOuter',
  'legInner',
  'skirtHem',
  'openingTop',
  'openingMiddle',
] as const;
const SINGLE = ['neckLow', 'waistFront', 'crotch'] as const;
const SLEEVE_LENGTHS = ['none', 'short', 'long'] as const;
const NECKS = ['round', 'v', 'collar', 'roll', 'hood'] as const;

type PairedName = (typeof PAIRED)[number];
type SingleName = (typeof SINGLE)[number];

/** Every point is always given; those of other cuts mean nothing. */
export type Landmarks = Record<PairedName, Pair<Point>> & Record<SingleName, Point>;

export type Cut = 'upper' | 'trousers' | 'skirt';

export function cutOf(type: GarmentType): Cut | undefined {
  const category = CATEGORY_OF_TYPE[type];
  if (category === 'shoes' || category === 'accessories') return undefined;
  if (category === 'bottoms') return type === 'skirt' ? 'skirt' : 'trousers';
  return 'upper';
}

/** The pairs that every garment of a cut has, from top to bottom. */
export const MAIN_PAIRS = {
  upper: ['shoulder', 'armpit', 'hem'],
  trousers: ['waist', 'legOuter'],
  skirt: ['waist', 'skirtHem'],
} as const satisfies Record<Cut, PairedName[]>;

export type Marking = {
  /** In the photo. */
  landmarks: Landmarks;
  /** The mean probability that a main point lies close to where it was put. */
  certainty: number;
  /** How much surer the network is of a waistband than of a neck, shoulders and armpits, from -1 to 1. */
  waistLead: number;
  sleeves: (typeof SLEEVE_LENGTHS)[number];
  neck: (typeof NECKS)[number];
  /** Set once a strapless garment has been given the points of straps to hang by. */
  strapless?: boolean;
  /** For each sleeve, the probability that cloth belongs to it. */
  sleeveShares: Pair<Placed<Plane>>;
};

const PEAK_RADIUS = 3;

export function planesOf({ data, dims: [, count, height, width] }: Floats): Plane[] {
  const size = width * height;
  return Array.from({ length: count }, (_, index) => ({
    width,
    height,
    data: data.subarray(index * size, (index + 1) * size),
  }));
}

/** The centre of the heat around its highest cell, and how much of the heat lies there. */
export function peakOf({ width, height, data }: Plane): { at: Point; mass: number } {
  const best = argMax(data);
  const [peakX, peakY] = [best % width, Math.floor(best / width)];
  let [mass, sumX, sumY] = [0, 0, 0];
  for (let y = Math.max(0, peakY - PEAK_RADIUS); y <= Math.min(height - 1, peakY + PEAK_RADIUS); y++) {
    for (let x = Math.max(0, peakX - PEAK_RADIUS); x <= Math.min(width - 1, peakX + PEAK_RADIUS); x++) {
      const heat = data[y * width + x];
      mass += heat;
      sumX += heat * x;
      sumY += heat * y;
    }
  }
  return { at: point(sumX / mass, sumY / mass), mass };
}

function named(points: Point[]): Landmarks {
  return Object.fromEntries([
    ...PAIRED.map((name, index) => [name, bothSides((side) => points[2 * index + side])]),
    ...SINGLE.map((name, index) => [name, points[2 * PAIRED.length + index]]),
  ]) as Landmarks;
}

export function moveLandmarks(landmarks: Landmarks, map: Affine): Landmarks {
  const points = [...PAIRED, ...SINGLE].flatMap((name) => landmarks[name]);
  return named(points.map((at) => transform(map, at)));
}

/** `features` and `silhouette` show the upright garment through the same frame. */
export async function findLandmarks(
  models: Models,
  { tokens, rgb }: Features,
  silhouette: Placed<Plane>,
  cut: Cut,
): Promise<Marking> {
  const network = await models.network('landmarks.onnx');
  const mask = { data: silhouette.data, dims: [1, 1, silhouette.height, silhouette.width] };
  const output = await network({ tokens, rgb, mask });
  const heatMaps = planesOf(output.heat);
  const { map } = resized(silhouette, heatMaps[0]);
  const peaks = heatMaps.map(peakOf);
  const certaintyOf = (names: readonly PairedName[]) =>
    mean(names.flatMap((name) => bothSides((side) => peaks[2 * PAIRED.indexOf(name) + side].mass)));
  const shares = planesOf(output.sleeve_shares);
  return {
    landmarks: moveLandmarks(named(peaks.map(({ at }) => at)), invert(map)),
    certainty: certaintyOf(MAIN_PAIRS[cut]),
    waistLead: certaintyOf(['waist']) - certaintyOf(['neck', 'shoulder', 'armpit']),
    sleeves: SLEEVE_LENGTHS[argMax(output.sleeves.data)],
    neck: NECKS[argMax(output.neck.data)],
    sleeveShares: bothSides((side) => placed(shares[side], map)),
  };
}
