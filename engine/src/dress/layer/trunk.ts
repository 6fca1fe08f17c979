import { Label, type Body } from '../../body/types.ts';
import {
  dot,
  linspace,
  midpoint,
  mix,
  move,
  boxAround,
  overlap,
  padBox,
  SIDE_SIGN,
  SIDES,
  subtract,
  type Box,
  type Point,
} from '../../geometry/index.ts';
import { blur, planeOf } from '../../image/index.ts';
import { LEVEL, rowAt } from '../fit/anatomy.ts';
import { ARMPIT_DISTANCE } from '../fit/armpit.ts';
import { fitBaseLayer } from '../fit/baseLayer.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedUpper } from '../fit/upper.ts';
import { shareShowing, wornHemLevel } from '../fit/worn.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, inside, labelled, outside, softened, under, type Stencil } from './patch.ts';
import { between, limbBeyond, trunkOutline } from './zones.ts';

/** Log brightness of the inside of a collar, which lies in the neck's shadow. */
const BACK_DIM = -0.2;
/** `sigma` is in body units. */
const OPENING_SHADE = { sigma: 0.014, depth: 0.45 };
/** In half widths of the neck, and body units. */
const WIDEST_NECK = 1.25;
const PAST_NECKLINE = 0.025;
const AROUND_NECKLINE = 0.06;
const CREW_DEPTH = 0.11;
const BASE_LAYER_HEM = 0.86;
const UNDER_SCARF = 0.2;

/** Where the trunk's skin is, and the box in which any of it may show. */
type Openings = { skin: Stencil; box: Box };

/** Under sleeves, skin shows only through the neck's opening. */
function neckZone(body: Body, neckline: Point[]): Point[] {
  const { base, up, halfWidth } = body.neck;
  const { across } = body.torso[0];
  const [left, right] = SIDES.map((side) => {
    const { middle, tip } = body.shoulders[side];
    const shoulder = move(midpoint(middle, tip), up, -0.02 * body.unit);
    const outOf = (at: Point) => SIDE_SIGN[side] * dot(subtract(at, base), across);
    // Real skin may stand higher than the new shoulder, and would show along it.
    const opening = Math.max(WIDEST_NECK * halfWidth, ...neckline.map(outOf)) + PAST_NECKLINE * body.unit;
    return move(shoulder, across, SIDE_SIGN[side] * Math.min(0, opening - outOf(shoulder)));
  });
  const chest = trunkOutline(body, LEVEL.chest + 0.1, LEVEL.chest + 0.1, 0.6);
  return [
    move(left, up, body.unit),
    left,
    chest[0],
    chest[chest.length - 1],
    right,
    move(right, up, body.unit),
  ];
}

/** Skin darkens as it goes in under the `clothes`, along a neckline, a strap or an armhole. */
export function shadeOpenings(canvas: Canvas, body: Body, { box, skin }: Openings, clothes: Stencil): void {
  const covered = clothes(box);
  const [near, bare] = [blur(covered, OPENING_SHADE.sigma * body.unit).data, skin(box).data];
  canvas.darken(
    box,
    planeOf(box, (index) => OPENING_SHADE.depth * near[index] * (1 - covered.data[index]) * bare[index]),
  );
}

/** Everything behind the clothes' fronts: collars' backs, neck, chest and upper arms. */
export function layerSkin(canvas: Canvas, body: Body, uppers: FittedUpper[]): Openings {
  for (const { back } of uppers.toReversed()) if (back) canvas.paint(renderPart(body, back, BACK_DIM));
  const hasSleeves = uppers.some(({ sleeves }) => sleeves);
  const shoulders = hasSleeves
    ? []
    : [between(body, -1, LEVEL.armpit), inside(trunkOutline(body, 0, LEVEL.chest + 0.1, 0.92))];
  const zone = anyOf(inside(neckZone(body, uppers[0].neckline)), ...shoulders);
  canvas.paint(body.bare.trunk, { only: zone });
  for (const arm of body.arms) {
    const reach = Math.max(0, ...uppers.map(({ sleeves }) => sleeves?.[arm.side].reach ?? 0));
    if (reach > 2 * ARMPIT_DISTANCE * body.unit) continue;
    canvas.paint(body.bare.arms[arm.side], {
      only: allOf(
        between(body, -2, LEVEL.waist),
        reach ? limbBeyond(body, arm, reach - 0.04 * body.unit) : undefined,
      ),
    });
  }
  const { trunk } = body.bare;
  const chest = { ...trunk, height: Math.round(rowAt(body, LEVEL.chest + 0.1).centre.y) - trunk.top };
  const aroundNeck = padBox(
    boxAround([...uppers[0].neckline, body.head.chin]),
    AROUND_NECKLINE * body.unit,
    body,
  );
  return { skin: allOf(under(trunk), zone), box: overlap(chest, hasSleeves ? aroundNeck : chest) };
}

/** Fills what the outfit would leave bare between chest and waistband. Goes under the bottoms. */
export function layerBase(canvas: Canvas, body: Body, { top }: FittedOutfit, lighting: Lighting): void {
  const from = top ? top.hemLevel - 0.15 : LEVEL.chest;
  if (from < BASE_LAYER_HEM - 0.15)
    canvas.paint(renderPart(body, fitBaseLayer(body, [from, BASE_LAYER_HEM], lighting)));
}

/** An ellipse through the sides of the neck. */
const crewNeck = ({ shoulders: [left, right], neck, unit }: Body): Point[] =>
  linspace(0, 2 * Math.PI, 32).map((angle) =>
    move(mix(left.neck, right.neck, (1 + Math.cos(angle)) / 2), neck.up, CREW_DEPTH * unit * Math.sin(angle)),
  );

/** Outerwear alone goes over the person's own top, which shows wherever it is open. */
export function layerWornTop(canvas: Canvas, body: Body, outer: FittedUpper): void {
  const hem = Math.max(outer.hemLevel - 0.06, BASE_LAYER_HEM);
  const front = inside(trunkOutline(body, -0.25, Math.max(hem, wornHemLevel(body)), 0.6));
  const throat = crewNeck(body);
  const belowThroat = outside(inside(throat));
  // Of a coat that was taken off, neither collar nor hem is left showing. A scarf leaves only scraps of the neckline.
  const own = allOf(
    softened(labelled(body, [Label.top, Label.dress]), 0.7),
    shareShowing(body, throat, [Label.scarf]) > UNDER_SCARF ? belowThroat : undefined,
  );
  const collarless = anyOf(own, allOf(belowThroat, between(body, -1, hem)));
  const sides = inside(trunkOutline(body, LEVEL.chest, hem, 1.1));
  canvas.paint(body.outfit.inner, { only: allOf(anyOf(front, sides), collarless) });
}
