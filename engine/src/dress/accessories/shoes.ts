import type { SkipReason } from '#contract';
import { GARMENTS } from '../../body/labels.ts';
import type { Body, Figure, Limb } from '../../body/types.ts';
import type { Shoe } from '../../garment/types.ts';
import { SIDE_SIGN, lerp, linspace, move, point, smoothstep, type Point } from '../../geometry/index.ts';
import {
  footRim,
  heelPost,
  lastSheets,
  liftAt,
  soleHalfWidth,
  toeGaps,
  type Last,
} from '../../solid/last.ts';
import { projection, type Camera, type Projection } from '../../solid/space.ts';
import { showsAt } from '../fit/worn.ts';
import { wear, type Worn } from './solid.ts';
import { ANKLE, legAt, stances } from './stance.ts';

export type PlacedShoe = Worn & {
  leg: Limb;
  /** The height at which the foot begins. */
  ankle: number;
  /** The edge of the foot's skin. */
  rim: Point[];
  /** The gaps between bare toes. */
  gaps: Point[][];
  footprint: Point[];
};

/** In body units. */
const SHAFT_EASE = 0.012;
const SHOWING = 0.055;
/** In lengths of the shoe: the half width of a boot's shaft on its last. */
const SHAFT_RADIUS = 0.145;
const GLOSS = 22;

/** Above the ankle a boot leans with the leg and widens with the calf. */
function aroundLeg(body: Figure, leg: Limb, last: Last, camera: Camera): Projection {
  const project = projection(camera);
  const ankle = ANKLE.height + liftAt(last, ANKLE.along);
  return (at) => {
    const share = last.style === 'boot' ? smoothstep(ankle - 0.06, ankle + 0.2, at[1]) : 0;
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

function placeShoe(body: Body, leg: Limb, { last, skins }: Shoe, camera: Camera): PlacedShoe {
  const project = aroundLeg(body, leg, last, camera);
  const post = last.style === 'pump' ? [heelPost(last)] : [];
  const worn = wear(body.light, [...lastSheets(last), ...post], [...skins, skins[0]], project, {
    gloss: GLOSS,
    // The bare foot stands on a slide's sole.
    isBefore: ({ normal }, sheet) => (sheet ? -1 : normal[2] + 0.08),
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
    gaps: toeGaps(last, SIDE_SIGN[leg.side]).map((gap) => gap.map(project)),
    footprint: [...edge(1), ...edge(-1).reverse()],
  };
}

/** Whether the clothes in the photo reach over the toe. */
function isUnderHem(body: Figure, { footprint }: PlacedShoe): boolean {
  const front = footprint.toSorted((a, b) => b.y - a.y).slice(0, 7);
  return showsAt(
    body,
    front.map((at) => move(at, point(0, -1), SHOWING * body.unit)),
    GARMENTS,
  );
}

/** The farther shoe comes first. With `newLegs`, the bottoms in the photo are taken off. */
export function placeShoes(body: Body, shoe: Shoe, newLegs: boolean): PlacedShoe[] | SkipReason {
  if (body.feet.some(({ toe }) => toe.y >= body.height)) return 'wrong_view';
  const lowest = ({ footprint }: PlacedShoe) => Math.max(...footprint.map(({ y }) => y));
  const cameras = stances(body, shoe.last);
  const placed = body.legs.map((leg) => placeShoe(body, leg, shoe, cameras[leg.side]));
  if (!newLegs && placed.every((one) => isUnderHem(body, one))) return 'covered';
  return placed.sort((a, b) => lowest(a) - lowest(b));
}
