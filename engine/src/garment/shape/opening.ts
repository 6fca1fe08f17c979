import {
  argMax,
  bothSides,
  linspace,
  mix,
  move,
  perpendicular,
  point,
  resample,
  smoothLine,
  tangents,
  type Point,
} from '../../geometry/index.ts';
import type { Pixels } from '../../image/index.ts';
import type { Landmarks } from '../perceive/landmarks.ts';

const POINTS_PER_SIDE = 21;
/** The places tried across the line, and how far they reach to either side, in half chests. */
const OFFSETS = linspace(-1, 1, 13);
const SEARCH_REACH = 0.055;
/** Against an edge's strength, which runs from 0 to about 1. */
const STRAY_COST = 0.16;
const KINK_COST = 2.5;
/** In pixels: the cut lies just inside the front's cloth, so that nothing of the inside stays on it. */
const CLEARANCE = 1.5;

/** The parabola that passes through three points. */
const arcThrough = (from: Point, through: Point, to: Point): Point[] =>
  linspace(0, 1, POINTS_PER_SIDE).map((share) =>
    mix(mix(from, through, 2 * share), mix(through, to, 2 * share - 1), share),
  );

function colorDistance({ width, height, data }: Pixels, a: Point, b: Point): number {
  const [first, second] = [a, b].map(({ x, y }) => {
    const inside = x >= 0 && y >= 0 && x < width && y < height;
    return inside ? 3 * (Math.floor(y) * width + Math.floor(x)) : 0;
  });
  return Math.hypot(...[0, 1, 2].map((channel) => data[first + channel] - data[second + channel]));
}

function edgeStrength(picture: Pixels, at: Point, along: Point): number {
  const across = perpendicular(along);
  let total = 0;
  for (const step of [-3, -1, 1, 3]) {
    const spot = move(at, along, step);
    total += colorDistance(picture, move(spot, across, 2), move(spot, across, -2));
  }
  return Math.sqrt(Math.min(1, total / 400));
}

/** Moves the line onto the strongest unbroken edge near it, by dynamic programming. */
function followEdge(picture: Pixels, line: Point[], reach: number): Point[] {
  const headings = tangents(line);
  const place = (index: number, offset: number) => move(line[index], perpendicular(headings[index]), offset);
  let paths = OFFSETS.map(() => ({ score: 0, offsets: [] as number[] }));
  line.forEach((_, index) => {
    paths = OFFSETS.map((offset) => {
      const scores = paths.map(({ score }, before) => score - KINK_COST * (OFFSETS[before] - offset) ** 2);
      const best = argMax(scores);
      const gain =
        edgeStrength(picture, place(index, offset * reach), headings[index]) - STRAY_COST * offset ** 2;
      return { score: scores[best] + gain, offsets: [...paths[best].offsets, offset] };
    });
  });
  const { offsets } = paths[argMax(paths.map(({ score }) => score))];
  return offsets.map((offset, index) => place(index, offset * reach - CLEARANCE));
}

export type OpeningForm = 'rounded' | 'pointed' | 'straps';

/** The front edge of the neck opening, from left to right. */
export function traceOpening(
  picture: Pixels,
  marks: Landmarks,
  form: OpeningForm,
  halfChest: number,
): Point[] {
  const { openingTop: tops, openingMiddle: middles, neckLow } = marks;
  const lowest = point(Math.min(Math.max(neckLow.x, middles[0].x), middles[1].x), neckLow.y);
  const [left, right] = bothSides((side) => {
    const corners = [tops[side], middles[side], lowest] as const;
    return resample(form === 'straps' ? corners : arcThrough(...corners), POINTS_PER_SIDE);
  });
  const rough = [...left, ...right.reverse().slice(1)];
  const traced = followEdge(
    picture,
    form === 'rounded' ? smoothLine(rough, 1.5) : rough,
    SEARCH_REACH * halfChest,
  );
  if (form !== 'pointed') return smoothLine(traced, form === 'rounded' ? 2.2 : 1);
  const [down, up] = [traced.slice(0, POINTS_PER_SIDE), traced.slice(POINTS_PER_SIDE - 1)];
  return [...smoothLine(down, 2.5), ...smoothLine(up, 2.5).slice(1)];
}
