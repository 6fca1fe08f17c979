import {
  argMin,
  direction,
  distance,
  dot,
  nearestOnLine,
  point,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import { headingOf, palmOf } from '../measure/hand.ts';
import { endOf } from '../measure/limb.ts';
import { ROWS_PER_TORSO, SECTIONS_PER_BONE, type Arm, type Figure } from '../types.ts';

/** Points of a bag, with and without its handles, from the top down. */
export type Outline = { whole: Point[]; body: Point[] };
/** What hangs a bag from a shoulder, or by its handles from a hand or forearm. */
export type Strap = Outline & { anchor: Point; isHandle: boolean };

/** In body units. */
const PALM = 0.1;
const ABOVE_WRIST = 0.22;
/** The longest handles that are drawn; those over a bare forearm would not bear a look. */
const HANDLES = { fromHand: 0.4, fromForearm: 0.07, aside: 0.16 };
const RESTING = 0.02;
const FORESHORTENED = 0.36;
const FARTHEST_FROM_SHOULDER = 0.4;
const BELOW_HIPS = 0.15;
/** The downward part of its direction. */
const RAISED_FOREARM = 0.75;

const elbowOf = ({ sections }: Arm): Point => sections[SECTIONS_PER_BONE].centre;

const touches = (points: Point[], at: Point, reach: number) =>
  points.some((other) => distance(at, other) < reach);

export const isInHand = ({ arms, unit }: Figure, { whole, body }: Outline): boolean =>
  arms.some(
    (arm) =>
      arm.handVisible &&
      touches(whole, palmOf(arm, unit), PALM * unit) &&
      body[0].y > endOf(arm).centre.y - ABOVE_WRIST * unit,
  );

/** In body units, and square body units. */
const HANDFUL = { reach: 0.38, upArm: 0.02, area: 0.045 };

/** A phone, a purse or a cup, clear of the sleeve. Erasing it would take the fingers' edges along. */
export const fitsInHand = ({ arms, unit }: Figure, thing: Point[]): boolean =>
  thing.length < HANDFUL.area * unit ** 2 &&
  arms.some((arm) => {
    const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
    const isHeld = (at: Point) =>
      distance(at, palm) < HANDFUL.reach * unit && dot(subtract(at, wrist), heading) > -HANDFUL.upArm * unit;
    return arm.handVisible && touches(thing, palm, 1.5 * PALM * unit) && thing.every(isHeld);
  });

/** Whether all of it hangs below a hand. */
export const hangsFree = ({ arms, unit }: Figure, { body: [top] }: Outline): boolean =>
  arms.some((arm) => {
    const palm = palmOf(arm, unit);
    return top.y > palm.y && Math.abs(top.x - palm.x) < HANDLES.fromHand * unit;
  });

/** The outline of the space between a bag and a hand straight above it, in which any straps run. Null without such a hand. */
export function spaceUnderHand({ arms, unit }: Figure, [top]: Point[]): Point[] | null {
  const aside = HANDLES.aside * unit;
  const palm = arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => palmOf(arm, unit))
    .find(({ x, y }) => top.y > y && Math.abs(top.x - x) < aside);
  return palm
    ? [
        point(palm.x - aside / 2, palm.y),
        point(palm.x + aside / 2, palm.y),
        point(top.x + aside, top.y),
        point(top.x - aside, top.y),
      ]
    : null;
}

/** Null when there is nothing above the bag to hang it from. */
export function strapFor({ arms, shoulders, torso, unit }: Figure, outline: Outline): Strap | null {
  const [top] = outline.whole;
  const hook = arms
    .flatMap((arm) => hookOn(arm, top, unit) ?? [])
    .find((at) => at.y < outline.body[0].y && Math.abs(at.x - top.x) < HANDLES.aside * unit);
  if (hook) return { ...outline, anchor: hook, isHandle: true };
  const asides = shoulders.map(({ middle }) => Math.abs(middle.x - top.x));
  const anchor = shoulders[argMin(asides)].middle;
  const hangs = top.y > anchor.y - PALM * unit && top.y < torso[ROWS_PER_TORSO].centre.y + BELOW_HIPS * unit;
  // A drawn strap passes on the chest, and looks like a stick in the air.
  const liesOnBody = torso.some(
    ({ centre, halfWidth }) => distance(top, centre) < halfWidth + RESTING * unit,
  );
  return hangs && liesOnBody && Math.min(...asides) < FARTHEST_FROM_SHOULDER * unit
    ? { ...outline, anchor, isHandle: false }
    : null;
}

/** A raised forearm carries a bag anywhere along it, and a lowered arm in its hand. */
function hookOn(arm: Arm, top: Point, unit: number): Point | null {
  const [elbow, wrist] = [elbowOf(arm), endOf(arm).centre];
  const within = (at: Point, reach: number) => (distance(at, top) < reach * unit ? at : null);
  if (direction(elbow, wrist).y > RAISED_FOREARM && distance(elbow, wrist) > FORESHORTENED * unit)
    return arm.handVisible ? within(palmOf(arm, unit), HANDLES.fromHand) : null;
  const forearm = arm.sections.slice(SECTIONS_PER_BONE + 3).map(({ centre }) => centre);
  return within(forearm[Math.round(nearestOnLine(forearm, top).index)], HANDLES.fromForearm);
}
