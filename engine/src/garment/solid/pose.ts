import {
  add,
  argMax,
  centroid,
  clamp,
  distance,
  dot,
  linspace,
  point,
  scale,
  subtract,
  sum,
  thinPlateSpline,
  type Point,
} from '../../geometry/index.ts';
import { projection, type Projection, type Sheet, type Vector } from '../../solid/space.ts';

/** A shape, and where its `marks` lie on it. */
export type Form = { sheets: Sheet[]; marks: Vector[] };

/** What a photo shows of the thing. */
export type Sight = {
  marks: Point[];
  /** Points that span its outline. */
  outline: Point[];
  /** From 0 to 1: how far the outline can be trusted in a direction. */
  trust?: (heading: Point) => number;
};

/** Radians, and the log of how much wider and taller than the form the thing is. */
type Pose = [yaw: number, pitch: number, roll: number, wider: number, taller: number];
/** What to expect of each number of the pose: its usual value, and how far it strays. */
export type Habit = { usual: Pose; spread: Pose };

/** `misfit` is about the squared error as a share of the thing's size. */
export type Posed = { project: Projection; pose: Pose; misfit: number; toPhoto: (at: Point) => Point };

/** Styles within these log odds of the likeliest are tried too, each unit costing this much misfit. */
export const DOUBT = { most: 4, cost: 0.0007 };

const HEADINGS = linspace(0, 2 * Math.PI, 21)
  .slice(1)
  .map((angle) => point(Math.cos(angle), Math.sin(angle)));
const MARK_WEIGHT = 3;
/** What straying from the habit by its spread costs, against errors as shares of the thing's size. */
const HABIT_COST = 0.0006;
const STEPS = [0.4, 0.2, 0.1, 0.05];
const STARTING_YAWS = [0, -0.9, 0.9, -1.6, 1.6, Math.PI];
/** As a share of the thing's size: an outline that is further off than this belongs to something else. */
const FARTHEST_SNAP = 0.08;

function farthest(points: Point[], { x, y }: Point): Point {
  let best = points[0];
  for (const at of points) if (at.x * x + at.y * y > best.x * x + best.y * y) best = at;
  return best;
}

function stretched([yaw, pitch, roll, wider, taller]: Pose, zoom = 1, origin = point(0, 0)): Projection {
  const project = projection({ yaw, pitch, roll, zoom, origin });
  const [width, height] = [Math.exp(wider), Math.exp(taller)];
  return (at) => project([at[0] * width, at[1] * height, at[2]]);
}

/** That `dot(heading, origin) + zoom * own` should be `seen`. */
type Demand = { heading: Point; own: number; seen: number; weight: number };

/** The zoom and the origin that meet the demands best, by turns, since the two hardly interact once centred. */
function settle(demands: Demand[]): { zoom: number; origin: Point; error: number } {
  let [zoom, origin] = [1, point(0, 0)];
  const miss = ({ heading, own, seen }: Demand) => seen - dot(heading, origin) - zoom * own;
  const total = sum(demands.map(({ weight }) => weight));
  const spread = sum(demands.map(({ weight, own }) => weight * own * own));
  for (let round = 0; round < 6; round++) {
    zoom += sum(demands.map((one) => one.weight * one.own * miss(one))) / spread;
    const pull = demands.map((one) => scale(one.heading, one.weight * miss(one))).reduce(add);
    origin = add(origin, scale(pull, 2 / total));
  }
  return { zoom, origin, error: sum(demands.map((one) => one.weight * miss(one) ** 2)) / total };
}

function descend(start: Pose, cost: (pose: Pose) => number, steps: number[]): Pose {
  let [best, least] = [start, cost(start)];
  for (const step of steps.flatMap((size) => [size, size])) {
    for (let axis = 0; axis < best.length; axis++) {
      for (const sign of [1, -1]) {
        const tried = best.with(axis, best[axis] + sign * step * (axis > 2 ? 0.5 : 1)) as Pose;
        const value = cost(tried);
        if (value < least) [best, least] = [tried, value];
      }
    }
  }
  return best;
}

/** Turns the form until its marks and its outline lie on the photo's. */
export function findPose({ sheets, marks }: Form, sight: Sight, { usual, spread }: Habit): Posed {
  const sparse = <Item>(items: Item[], step: number) =>
    items.filter((_, index) => index % step === 0 || index === items.length - 1);
  const hull = sheets
    .flatMap((sheet) => sparse(sheet, 3).flatMap((row) => sparse(row, 3)))
    .flatMap(([x, y, z]): Vector[] => [
      [x, y, z],
      [-x, y, z],
    ]);
  const extremes = HEADINGS.map((heading) => farthest(sight.outline, heading));
  const middle = centroid(extremes);
  const size = 2 * Math.max(...extremes.map((at) => distance(at, middle)));
  const trusts = HEADINGS.map((heading) => sight.trust?.(heading) ?? 1);

  const place = (pose: Pose) => {
    const project = stretched(pose);
    const spots = hull.map(project);
    const centre = centroid(spots);
    const demand = (heading: Point, own: Point, seen: Point, weight: number): Demand => ({
      heading,
      own: dot(subtract(own, centre), heading),
      seen: dot(subtract(seen, middle), heading) / size,
      weight,
    });
    const { zoom, origin, error } = settle([
      ...HEADINGS.map((heading, index) =>
        demand(heading, farthest(spots, heading), extremes[index], trusts[index]),
      ),
      ...marks.flatMap((mark, index) =>
        [point(1, 0), point(0, 1)].map((axis) =>
          demand(axis, project(mark), sight.marks[index], MARK_WEIGHT),
        ),
      ),
    ]);
    const oddness = sum(pose.map((value, axis) => ((value - usual[axis]) / spread[axis]) ** 2));
    return {
      zoom: zoom * size,
      origin: add(middle, scale(subtract(origin, scale(centre, zoom)), size)),
      misfit: error + HABIT_COST * oddness,
    };
  };
  const cost = (pose: Pose) => place(pose).misfit;
  const starts = STARTING_YAWS.filter((yaw) => Math.abs(yaw) < 3 * spread[0]).map((yaw) =>
    descend(usual.with(0, yaw) as Pose, cost, STEPS.slice(0, 1)),
  );
  const pose = descend(starts[argMax(starts.map((start) => -cost(start)))], cost, STEPS.slice(1));
  const { zoom, origin, misfit } = place(pose);
  const project = stretched(pose, zoom, origin);

  // No thing has just the form's shape, so what is left over is bent away.
  const spots = hull.map(project);
  const pins = [
    ...HEADINGS.map((heading, index) => {
      const at = farthest(spots, heading);
      const gap = dot(subtract(extremes[index], at), heading) / size;
      return { at, value: scale(heading, trusts[index] * clamp(gap, -FARTHEST_SNAP, FARTHEST_SNAP)) };
    }),
    ...marks
      .map(project)
      .map((at, index) => ({ at, value: scale(subtract(sight.marks[index], at), 0.8 / size) })),
  ];
  const bend = thinPlateSpline(
    pins.map(({ at, value }) => ({ at: scale(at, 1 / size), value })),
    0.02,
  );
  return { project, pose, misfit, toPhoto: (at) => add(at, scale(bend(scale(at, 1 / size)), size)) };
}
