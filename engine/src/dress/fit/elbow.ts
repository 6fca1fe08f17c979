/**
 * One tube cannot follow an arm that is folded up: it turns inside out at the elbow. Its sleeve is fitted to a
 * straight arm instead, and then hinged.
 */
import { SECTIONS_PER_BONE, type Arm, type Figure } from '../../body/types.ts';
import {
  argMin,
  cross,
  direction,
  distance,
  dot,
  linspace,
  magnitude,
  midpoint,
  mix,
  move,
  perpendicular,
  similarity,
  subtract,
  transform,
  type Point,
} from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import { jointDistance, limbBend, limbLength, sectionAt } from './anatomy.ts';
import type { Edges } from './strip.ts';

/** About 105 degrees. */
const SHARPEST_BEND = 1.25;
/** In body units: a sleeve that ends sooner past the elbow does not go round it. */
const SHORTEST_FOREARM = 0.1;
/** The last section that the elbow's curve has not yet turned. */
const BEFORE_ELBOW = SECTIONS_PER_BONE - 4;
const CAP_POINTS = 9;

export const isFolded = (body: Figure, arm: Arm, reach: number): boolean =>
  limbBend(arm) > SHARPEST_BEND && reach > jointDistance(arm) + SHORTEST_FOREARM * body.unit;

export function straightened(arm: Arm): Arm {
  const last = arm.sections[BEFORE_ELBOW];
  const heading = direction(arm.sections[BEFORE_ELBOW - 4].centre, last.centre);
  const sections = arm.sections.map((section, index) =>
    index <= BEFORE_ELBOW
      ? section
      : {
          ...section,
          centre: move(last.centre, heading, section.distance - last.distance),
          outward: last.outward,
          wornOuter: null,
          wornInner: null,
        },
  );
  return { ...arm, sections };
}

/** Turns and stretches about `pivot` so that `from` lands on `to`. */
function swing(pivot: Point, from: Point, to: Point): (at: Point) => Point {
  const [before, after] = [subtract(from, pivot), subtract(to, pivot)];
  const angle = Math.atan2(cross(before, after), dot(before, after));
  const map = similarity(pivot, pivot, magnitude(after) / magnitude(before), angle);
  return (at) => transform(map, at);
}

/** A half circle between two points, on the side of `towards`. */
function cap(from: Point, to: Point, towards: Point): Point[] {
  const normal = perpendicular(direction(from, to));
  const bulge = (Math.sign(dot(normal, subtract(towards, from))) * distance(from, to)) / 2;
  return linspace(0, Math.PI, CAP_POINTS).map((angle) =>
    move(mix(from, to, (1 - Math.cos(angle)) / 2), normal, bulge * Math.sin(angle)),
  );
}

/** `sleeve` lies on the `straight` arm, between `inner` and `outer`. */
export function hinged(
  arm: Arm,
  straight: Arm,
  sleeve: Part,
  [inner, outer]: Edges,
  cuff: Point[],
): { part: Part; forearm: Part } {
  const [elbow, wrist] = [jointDistance(arm), limbLength(arm)].map(
    (travelled) => sectionAt(straight, travelled).centre,
  );
  const row = argMin(inner.map((at, index) => distance(midpoint(at, outer[index]), elbow)));
  const bend = swing(elbow, wrist, sectionAt(arm, limbLength(arm)).centre);
  const upper = [
    ...inner.slice(0, row),
    ...cap(inner[row], outer[row], wrist),
    ...outer.slice(0, row).reverse(),
  ];
  const lower = [
    ...inner.slice(row),
    ...cuff,
    ...outer.slice(row).reverse(),
    ...cap(outer[row], inner[row], outer[0]),
  ];
  return {
    part: { ...sleeve, outline: upper },
    forearm: {
      ...sleeve,
      mesh: sleeve.mesh.map((vertices) => vertices.map((vertex) => ({ ...vertex, at: bend(vertex.at) }))),
      outline: lower.map(bend),
    },
  };
}
