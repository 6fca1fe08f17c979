import { Label, type Arm, type Figure } from '../../body/types.ts';
import type { Sleeve } from '../../garment/types.ts';
import {
  clamp,
  dot,
  lerp,
  lineLength,
  linspace,
  mix,
  move,
  nearestOnLine,
  pointAt,
  resample,
  smoothLine,
  smoothSeries,
  smoothstep,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { shadeSleeve } from '../shade/sleeve.ts';
import { sectionAt } from './anatomy.ts';
import { ARMPIT_DISTANCE } from './armpit.ts';
import { followWorn } from './drape.ts';
import { hinged, isFolded, straightened } from './elbow.ts';
import { CAP_END, type Shoulder } from './shoulder.ts';
import type { SleeveCut } from './sleeveCut.ts';
import { placesOf, rippledEdge, startingAt, tubeMesh, withMargin, type Edges } from './strip.ts';

const ROWS = 56;
/** The underarm is where a photo most often shows bed or shadow, and where a worn sleeve is least seen. */
const UNDERARM_INSET = 0.22;
/** The share of the cap that is left out. On a hanger it comes to a point, which would be stretched into streaks. */
const CAP_INSET = 0.25;
const SQUARING = 0.8;
/** In body units. */
const HIGHEST_ARMPIT = 0.08;
/** The sleeve laps over the trunk there, or the inside of the arm would show between them. */
const ARMPIT_OVERLAP = 0.02;
const SHORTEST_SEAM = 0.06;
const SQUARE_FROM = 0.62;
const BLEND = { outer: 0.25, inner: 0.45 };
/** A short sleeve falls straight from the shoulder, so its hem stands off the arm. */
const SHORT_FLARE = 0.011;
const CUFF_SAG = 0.036;
const RIPPLE = 0.011;
const WORN_TOLERANCE = 0.022;

function armEdge(body: Figure, arm: Arm, cut: SleeveCut, stops: number[], sign: 1 | -1): Point[] {
  const sections = stops.map((travelled) => sectionAt(arm, travelled));
  const worn = sections.map((section) => (sign > 0 ? section.wornOuter : section.wornInner));
  const radii = followWorn(stops.map(cut.radiusAt), worn, WORN_TOLERANCE * body.unit);
  return sections.map(({ centre, outward, radius }, row) => {
    // Slack cloth rests on top of a lifted arm and hangs below it.
    const sagged = 0.6 * (cut.radiusAt(stops[row]) - radius) * outward.y;
    return move(centre, outward, sign * radii[row] + sagged);
  });
}

function outerEdge(body: Figure, arm: Arm, cut: SleeveCut, { cap }: Shoulder): Point[] {
  const capEnd = CAP_END * body.unit;
  if (cut.reach > capEnd * 1.05) {
    const below = armEdge(body, arm, cut, linspace(capEnd, cut.reach, ROWS), 1);
    const joined = startingAt(
      below,
      cap[cap.length - 1],
      Math.min(1, (BLEND.outer * body.unit) / (cut.reach - capEnd)),
    );
    return smoothLine(resample([...cap, ...joined.slice(1)], ROWS), 1);
  }
  const [end] = armEdge(body, arm, cut, [cut.reach], 1);
  const index = Math.max(1, nearestOnLine(cap, end).index);
  return resample([...cap.slice(0, Math.ceil(index)), pointAt(cap, index)], ROWS);
}

function innerEdge(body: Figure, arm: Arm, cut: SleeveCut, armpit: Point, outer: Point[]): Point[] {
  const root = sectionAt(arm, 0);
  const start = clamp(
    dot(subtract(armpit, root.centre), root.heading),
    HIGHEST_ARMPIT * body.unit,
    ARMPIT_DISTANCE * body.unit,
  );
  const end = Math.max(cut.reach, start + SHORTEST_SEAM * body.unit);
  // The inner edge starts lower, and waits for the outer one so that the rings come to lie square to the arm.
  const catchUp = Math.min(1, (SQUARE_FROM * body.unit) / end);
  const cap = Math.max(0, lineLength(outer) - cut.reach);
  const stops = linspace(0, 1, ROWS).map(
    (share) =>
      lerp(-cap, end, share) + (start + cap) * Math.max(0, 1 - share / catchUp) ** (catchUp < 1 ? 1.3 : 1),
  );
  const covering = move(armpit, root.outward, -ARMPIT_OVERLAP * body.unit);
  const share = clamp((BLEND.inner * body.unit) / end, 0, 1.6);
  return smoothLine(startingAt(armEdge(body, arm, cut, stops, -1), covering, share), 1);
}

/** Spaces the flat sleeve's inner edge as the worn one's is, or stripes and checks would be sheared. */
function squareTo(outer: Point[], inner: Point[]): Point[] {
  let reached = 0;
  const facing = outer.map((at) => (reached = Math.max(reached, nearestOnLine(inner, at).index)));
  return smoothSeries(facing, 4).map((index, row) =>
    pointAt(
      inner,
      lerp(row, index, SQUARING * smoothstep(ROWS - 1, 0.7 * ROWS, row) * smoothstep(0, 4, row)),
    ),
  );
}

/** The edges of the flat sleeve, clear of the crease in which it meets the trunk. */
function wornPartOf({ outer, inner }: Sleeve): Edges {
  const clear = resample(inner, ROWS).map((at, row) =>
    mix(
      at,
      pointAt(outer, nearestOnLine(outer, at).index),
      UNDERARM_INSET * smoothstep(0.75, 0.3, row / ROWS),
    ),
  );
  const start = CAP_INSET * nearestOnLine(outer, inner[0]).index;
  const lowered = resample([pointAt(outer, start), ...outer.slice(Math.floor(start) + 1)], ROWS);
  return [squareTo(lowered, clear), lowered];
}

/** `reach` is the distance down the arm. A `forearm` is the lower half, where that lies over the upper. */
export type FittedSleeve = { part: Part; forearm?: Part; reach: number };

export function fitSleeve(
  body: Figure,
  posed: Arm,
  sleeve: Sleeve,
  cut: SleeveCut,
  shoulder: Shoulder,
  armpit: Point,
  lighting: Lighting,
): FittedSleeve {
  const { reach } = cut;
  const isHinged = isFolded(body, posed, reach);
  const arm = isHinged ? straightened(posed) : posed;
  const flare = sleeve.reach === 'upperArm' ? SHORT_FLARE * body.unit : 0;
  const { outward } = sectionAt(arm, reach);
  const outer = outerEdge(body, arm, cut, shoulder).map((at, row) =>
    move(at, outward, flare * (row / ROWS) ** 3),
  );
  const inner = innerEdge(body, arm, cut, armpit, outer);
  const mesh = tubeMesh(wornPartOf(sleeve), [inner, outer], linspace(0, 1, ROWS), CUFF_SAG * body.unit);
  const { shading, creases } = shadeSleeve(body, posed, reach, lighting);
  const edge = (column: 0 | -1) => rippledEdge(mesh, column, creases, RIPPLE * body.unit);
  const edges: Edges = [edge(0), edge(-1)];
  const cuff = placesOf(mesh[ROWS - 1]);
  const part = {
    cloth: sleeve.cloth,
    mesh: withMargin(mesh, 2 * RIPPLE * body.unit),
    outline: [...edges[0], ...cuff, ...edges[1].toReversed()],
    shading,
    creases,
    borrowsFrom: [Label.top, Label.outer, Label.dress],
  };
  return isHinged ? { ...hinged(posed, arm, part, edges, cuff), reach } : { part, reach };
}
