import type { Fit } from '#contract';
import { Label, type Arm, type Figure } from '../../body/types.ts';
import { type Sleeve, type UpperGarment } from '../../garment/types.ts';
import {
  clamp,
  distance,
  dot,
  interpolate,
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
import { bump, type Lighting } from '../shade/lighting.ts';
import { shadeSleeve } from '../shade/sleeve.ts';
import { jointDistance, limbLength, sectionAt } from './anatomy.ts';
import { followWorn } from './drape.ts';
import { CAP_END, type Shoulder } from './shoulder.ts';
import { halfWidths, placesOf, rippledEdge, startingAt, tubeMesh, withMargin, type Edges } from './strip.ts';
import { ARMPIT_DISTANCE } from './armpit.ts';

/** How far down the arm a sleeve goes, and how thick it is on the way. */
export type SleeveCut = { reach: number; radiusAt(travelled: number): number };

const ROWS = 56;
/** A flat sleeve's half width, as the radius of the tube that it opens into. */
const FLAT_TO_ROUND = 0.68;
/** The underarm is where a photo most often shows bed or shadow, and where a worn sleeve is least seen. */
const UNDERARM_INSET = 0.22;
/** In body units. */
const SHORTEST = 0.19;
const TIP_ABOVE_JOINT = 0.035;
const MOST_DROP = 0.1;
const CUFF = 0.12;
const CUFF_SAG = 0.028;
const RIPPLE = 0.011;
const WORN_TOLERANCE = 0.022;

function reachOf(body: Figure, arm: Arm, garment: UpperGarment, sleeve: Sleeve, zoom: number): number {
  if (sleeve.reach === 'wrist') return limbLength(arm) - 0.01 * body.unit;
  // A shoulder seam that is wider than the wearer drops down the arm, and takes the sleeve with it.
  const spare =
    distance(...garment.shoulders) * zoom -
    distance(body.shoulders[0].tip, body.shoulders[1].tip) / Math.max(0.6, Math.cos(body.yaw));
  const own = sleeve.length * zoom + clamp(spare / 2, 0, MOST_DROP * body.unit) - TIP_ABOVE_JOINT * body.unit;
  const elbow = jointDistance(arm);
  return sleeve.reach === 'upperArm'
    ? clamp(own, SHORTEST * body.unit, 0.88 * elbow)
    : clamp(own, elbow, 0.86 * limbLength(arm));
}

export function cutSleeve(
  body: Figure,
  arm: Arm,
  garment: UpperGarment,
  sleeve: Sleeve,
  { zoom, ease, fit }: { zoom: number; ease: number; fit: Fit },
): SleeveCut {
  const reach = reachOf(body, arm, garment, sleeve, zoom);
  const flat = halfWidths([sleeve.outer, sleeve.inner]);
  const stops = linspace(0, reach, flat.length);
  const roomiest = 1.28 + 0.08 * fit.ease;
  const radii = stops.map((travelled, row) => {
    const { radius } = sectionAt(arm, travelled);
    const own = flat[sleeve.reach === 'upperArm' ? flat.length - 1 : row] * zoom * FLAT_TO_ROUND;
    // The cap lies on the shoulder, so slack only shows further down.
    const slack = smoothstep(0, 0.35 * body.unit, travelled);
    const toCuff = sleeve.reach === 'wrist' ? smoothstep(0, CUFF * body.unit, reach - travelled) : 1;
    const snug = radius + ease * lerp(0.35, sleeve.reach === 'upperArm' ? 0.9 : 0.6, slack * toCuff);
    return lerp(snug, clamp(own, snug, snug * roomiest), slack * lerp(0.55, 1, toCuff));
  });
  const smooth = smoothSeries(radii, 1.5);
  return {
    reach,
    radiusAt: (travelled) =>
      travelled > reach
        ? Math.max(smooth[smooth.length - 1], sectionAt(arm, travelled).radius)
        : interpolate(travelled, stops, smooth),
  };
}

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
      Math.min(1, (0.25 * body.unit) / (cut.reach - capEnd)),
    );
    return smoothLine(resample([...cap, ...joined.slice(1)], ROWS), 1);
  }
  const [end] = armEdge(body, arm, cut, [cut.reach], 1);
  const index = Math.max(1, nearestOnLine(cap, end).index);
  return resample([...cap.slice(0, Math.ceil(index)), pointAt(cap, index)], ROWS);
}

export function fitSleeve(
  body: Figure,
  arm: Arm,
  sleeve: Sleeve,
  cut: SleeveCut,
  shoulder: Shoulder,
  armpit: Point,
  lighting: Lighting,
): Part {
  const outer = outerEdge(body, arm, cut, shoulder);
  const root = sectionAt(arm, 0);
  const start = clamp(
    dot(subtract(armpit, root.centre), root.heading),
    0.08 * body.unit,
    ARMPIT_DISTANCE * body.unit,
  );
  const end = Math.max(cut.reach, start + 0.05 * body.unit);
  // The inner edge starts lower, and waits for the outer one so that the rings come to lie square to the arm.
  const catchUp = Math.min(1, (0.62 * body.unit) / end);
  const cap = Math.max(0, lineLength(outer) - cut.reach);
  const stops = linspace(0, 1, ROWS).map(
    (share) =>
      lerp(-cap, end, share) + (start + cap) * Math.max(0, 1 - share / catchUp) ** (catchUp < 1 ? 1.3 : 1),
  );
  const inner = startingAt(
    armEdge(body, arm, cut, stops, -1),
    armpit,
    clamp((0.45 * body.unit) / end, 0, 1.6),
  );

  const [flatInner, flatOuter] = [sleeve.inner, sleeve.outer].map((edge) => resample(edge, ROWS));
  const source: Edges = [
    flatInner.map((at, row) => mix(at, flatOuter[row], UNDERARM_INSET * bump(row / ROWS, 0.3, 0.45))),
    flatOuter,
  ];
  const mesh = tubeMesh(source, [smoothLine(inner, 1), outer], linspace(0, 1, ROWS), CUFF_SAG * body.unit);
  const { shading, creases } = shadeSleeve(body, arm, cut.reach, lighting);
  const edge = (column: 0 | -1) => rippledEdge(mesh, column, creases, RIPPLE * body.unit);
  return {
    cloth: sleeve.cloth,
    mesh: withMargin(mesh, 2 * RIPPLE * body.unit),
    outline: [...edge(0), ...placesOf(mesh[ROWS - 1]), ...edge(-1).reverse()],
    shading,
    creases,
    borrowsFrom: [Label.top, Label.outer, Label.dress],
  };
}
