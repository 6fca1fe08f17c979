import type { SkipReason } from '#contract';
import { footPoints, SMALLEST_SHOE } from '../../body/measure/feet.ts';
import { endOf } from '../../body/measure/limb.ts';
import type { Figure, Body, Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Shoe } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  centroid,
  clamp,
  indexOfValue,
  lerp,
  linspace,
  point,
  quantile,
  smoothstep,
  valueAt,
  type Point,
} from '../../geometry/index.ts';
import { footRim, heelPost, lastSheets, liftAt, soleHalfWidth, type Last } from '../../solid/last.ts';
import { projection, type Camera, type Projection } from '../../solid/space.ts';
import { wear, type Worn } from './solid.ts';

/** `rim` is the edge of the foot's skin, `ankle` the height at which the foot begins, and `footprint` lies on the ground. */
export type PlacedShoe = Worn & {
  leg: Limb;
  ankle: number;
  rim: Point[];
  footprint: Point[];
  toes?: Point[];
};

/** In body units. */
const SHOE_LENGTH = 0.52;
const TOE_TO_FLOOR = 0.035;
const SHAFT_EASE = 0.012;
/** In lengths of the shoe: where the ankle is, and the half width of a boot's shaft on its last. */
const ANKLE = { along: 0.21, height: 0.34 };
const SHAFT_RADIUS = 0.145;
/** Radians. A foot that points straight at the camera hides the design, and few do. */
const LEAST_TURN = 0.38;
const MOST_TURN = 1.25;
const PITCHES = [0.24, 0.5] as const;
const GLOSS = 22;

/** The middle of the front of what the foot wears now, and how low it reaches. */
function groundOf(body: Figure, { side }: Limb): { toe: Point; floor: number } {
  const seen = footPoints(labelsOf(body), body.feet, side, body.unit);
  const { toe } = body.feet[side];
  if (seen.length < SMALLEST_SHOE * body.unit ** 2) return { toe, floor: toe.y + TOE_TO_FLOOR * body.unit };
  const heights = seen.map(({ y }) => y);
  const low = quantile(heights, 0.6);
  return { toe: centroid(seen.filter(({ y }) => y >= low)), floor: quantile(heights, 0.995) };
}

export function legAt({ sections }: Limb, y: number): { x: number; radius: number } {
  const index = indexOfValue(
    sections.map(({ centre }) => centre.y),
    y,
  );
  return {
    x: valueAt(
      sections.map(({ centre }) => centre.x),
      index,
    ),
    radius: valueAt(
      sections.map(({ radius }) => radius),
      index,
    ),
  };
}

/** Stands the shoe where the old one stood, with its opening under the leg. */
function stance(body: Figure, leg: Limb, last: Last): Camera {
  const zoom = SHOE_LENGTH * body.unit;
  const ankle = endOf(leg).centre;
  const { toe, floor } = groundOf(body, leg);
  const seen = Math.asin(clamp((toe.x - ankle.x) / (0.5 * zoom), -1, 1));
  const sign = Math.abs(seen) > LEAST_TURN / 2 ? Math.sign(seen) : SIDE_SIGN[leg.side];
  const yaw = sign * clamp(sign * seen, LEAST_TURN, MOST_TURN);
  // How far in front of the ankle the sole's nearest point is.
  const reach = Math.max(0.76 * Math.cos(yaw), 0.6 * Math.cos(yaw) + 0.19 * Math.abs(Math.sin(yaw)));
  const height = ANKLE.height + liftAt(last, ANKLE.along);
  const pitch = clamp(((floor - ankle.y) / zoom - 0.95 * height) / reach, ...PITCHES);
  const underAnkle = floor - zoom * reach * Math.sin(pitch);
  const origin = point(
    legAt(leg, underAnkle - height * zoom).x - zoom * ANKLE.along * Math.sin(yaw),
    underAnkle - zoom * ANKLE.along * Math.cos(yaw) * Math.sin(pitch),
  );
  return { yaw, pitch, roll: 0, zoom, origin };
}

/** Above the ankle a boot leans with the leg and widens with the calf. */
function aroundLeg(body: Figure, leg: Limb, last: Last, camera: Camera): Projection {
  const project = projection(camera);
  const ankle = ANKLE.height + liftAt(last, ANKLE.along);
  return (at) => {
    const share = smoothstep(ankle - 0.06, ankle + 0.2, at[1]);
    if (!share) return project(at);
    const axis = project([0, at[1], ANKLE.along]);
    const { x, radius } = legAt(leg, axis.y);
    const wider = lerp(
      1,
      Math.max(0.95, (radius + SHAFT_EASE * body.unit) / (SHAFT_RADIUS * camera.zoom)),
      share,
    );
    const spot = project([at[0] * wider, at[1], lerp(ANKLE.along, at[2], lerp(1, 0.8, share) * wider)]);
    return { ...spot, x: spot.x + share * (x - axis.x) };
  };
}

function placeShoe(body: Body, leg: Limb, { last, skins }: Shoe): PlacedShoe {
  const camera = stance(body, leg, last);
  const project = aroundLeg(body, leg, last, camera);
  const post = last.style === 'pump' ? [heelPost(last)] : [];
  const worn = wear(body.light, [...lastSheets(last), ...post], [...skins, skins[0]], project, {
    gloss: GLOSS,
    // The bare foot stands on a slide's sole.
    isBefore: ({ normal }, sheet) => (sheet ? -1 : normal[2] + 0.05),
    occlusion: (_, up) => lerp(0.5, 1, smoothstep(0, 0.12, up)),
  });
  const edge = (sign: number) =>
    linspace(0, 1, 14).map((along) => project([sign * soleHalfWidth(along), 0, along]));
  const ankle = project([0, Math.max(ANKLE.height, last.collar) + liftAt(last, ANKLE.along), ANKLE.along]).y;
  return {
    ...worn,
    leg,
    ankle,
    rim: footRim(last).map(project),
    footprint: [...edge(1), ...edge(-1).reverse()],
  };
}

/** The farther shoe comes first. */
export function placeShoes(body: Body, shoe: Shoe): PlacedShoe[] | SkipReason {
  if (body.feet.some(({ toe }) => toe.y >= body.height)) return 'wrong_view';
  const lowest = ({ footprint }: PlacedShoe) => Math.max(...footprint.map(({ y }) => y));
  return body.legs.map((leg) => placeShoe(body, leg, shoe)).sort((a, b) => lowest(a) - lowest(b));
}
