import { CLOTHES, reach } from '../../body/labels.ts';
import { cuffOutline, showsForearm, sleeveOutline } from '../../body/scene/zones.ts';
import type { Figure, Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import {
  direction,
  linspace,
  move,
  perpendicular,
  point,
  scale,
  smoothstep,
  type Point,
} from '../../geometry/index.ts';
import { planeOf } from '../../image/index.ts';
import { jointDistance, limbBend, limbLength, limbTube, rowAt, sectionAt } from '../fit/anatomy.ts';
import { hemCurve, underSkirt } from '../fit/drape.ts';
import { anyOf, fadingInside, inside, type Stencil } from './patch.ts';

/** The trunk between two levels, `widen` times as wide. */
export function trunkOutline(body: Figure, from: number, to: number, widen: number): Point[] {
  const rows = linspace(from, to, 12).map((level) => rowAt(body, level));
  const edge = (sign: number) =>
    rows.map(({ centre, across, halfWidth }) => move(centre, across, sign * widen * halfWidth));
  return [...edge(-1), ...edge(1).reverse()];
}

/** In half-widths of the trunk: where its clothes may end. Further out is a sleeve. */
const WORN = { from: 0.8, to: 1.18 };

/** The clothes on the trunk between two levels, up to a gap beside them and `margin` pixels further. */
export function wornOutline(body: Figure, from: number, to: number, margin: number): Point[] {
  const rows = linspace(from, to, 24).map((level) => rowAt(body, level));
  const edge = (sign: number) =>
    rows.map(({ centre, across, halfWidth }) => {
      const heading = scale(across, sign);
      const start = move(centre, heading, WORN.from * halfWidth);
      const limit = (WORN.to - WORN.from) * halfWidth;
      return move(start, heading, reach(labelsOf(body), CLOTHES, start, heading, limit).length + margin);
    });
  return [...edge(-1), ...edge(1).reverse()];
}

/** Everything between two levels of the trunk, however wide. */
export const between = (body: Figure, from: number, to: number): Stencil =>
  inside(trunkOutline(body, from, to, 5));

/** In body units. */
const BLOUSING = { drop: 0.014, dip: 0.04, puckers: 0.004, rise: 1.1 };

/** Everything above the edge that a tucked top makes where it puffs over the waistband. */
export function aboveWaistband(body: Figure, level: number): Stencil {
  const { centre, across, halfWidth } = rowAt(body, level);
  const edge = linspace(-1.6, 1.6, 65).map((share) => {
    const puckers = Math.sin(11 * share) + 0.6 * Math.sin(19 * share + 1);
    const { x, y } = move(centre, across, share * halfWidth);
    return point(
      x,
      y +
        body.unit *
          (BLOUSING.drop +
            BLOUSING.dip * hemCurve(share) +
            BLOUSING.puckers * puckers -
            BLOUSING.rise * Math.max(0, Math.abs(share) - 0.95) ** 1.5),
    );
  });
  const top = trunkOutline(body, -1, -1, 5);
  return inside([top[0], ...edge, top[top.length - 1]]);
}

/** Wide enough for a hand or a foot. */
const LIMB_ZONE = 2.4;
const BENT = 0.45;

/** The limb from `travelled` onwards, with its hand or foot. `fade` is in body units. */
export function limbBeyond(body: Figure, limb: Limb, travelled: number, fade = 0): Stencil {
  const [first, ...others] = zonesBeyond(body, limb, travelled).map((outline) =>
    fade ? fadingInside(outline, fade * body.unit) : inside(outline),
  );
  return anyOf(first, ...others);
}

/** One outline would cross itself around a bent joint, so each bone then has its own, which reaches past the joint. */
function zonesBeyond(body: Figure, limb: Limb, travelled: number): Point[][] {
  const [joint, end] = [jointDistance(limb), limbLength(limb) + 0.45 * body.unit];
  if (limbBend(limb) < BENT || travelled > joint) return [limbTube(limb, travelled, end, LIMB_ZONE)];
  const { centre, radius } = sectionAt(limb, joint);
  return [travelled, end].map((stop) => {
    const far = sectionAt(limb, stop).centre;
    const heading = direction(far, centre);
    const near = move(centre, heading, LIMB_ZONE * radius);
    const aside = (at: Point, sign: number) => move(at, perpendicular(heading), sign * LIMB_ZONE * radius);
    return [aside(far, 1), aside(near, 1), aside(near, -1), aside(far, -1)];
  });
}

/** Around each arm, as far down as the photo shows it clothed. */
export const wornSleeves = (body: Figure): Stencil[] =>
  body.arms
    .filter((arm) => showsForearm(body, arm))
    .flatMap((arm) => [sleeveOutline(arm), cuffOutline(body, arm)].map(inside));

/** By levels below a hem: how wide cloth that comes out from under it can be, for the trunk's width. */
const FUNNEL = { drops: [-0.3, -0.06, 0.04, 0.2, 0.5, 0.8, 4], widths: [0.85, 0.93, 1.02, 1.2, 1.9, 4, 4] };

export function outFromUnder(body: Figure, hemLevel: number): Stencil {
  const draped = underSkirt(body);
  const atHem = rowAt(draped, hemLevel).halfWidth;
  const edge = (sign: number) =>
    FUNNEL.drops.map((drop, index) => {
      const { centre, across, halfWidth } = rowAt(draped, hemLevel + drop);
      return move(
        centre,
        across,
        sign * FUNNEL.widths[index] * (drop > 0 ? Math.max(halfWidth, atHem) : halfWidth),
      );
    });
  return inside([...edge(-1), ...edge(1).reverse()]);
}

export const below =
  (height: number): Stencil =>
  (box) =>
    planeOf(box, (_, __, y) => smoothstep(height - 1, height + 1, box.top + y));
