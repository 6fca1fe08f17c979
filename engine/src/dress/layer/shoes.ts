import { labelAt, LEGS } from '../../body/labels.ts';
import { endOf } from '../../body/measure/limb.ts';
import { Label, SECTIONS_PER_BONE, type Body, type Limb } from '../../body/types.ts';
import { pointsNear } from '../../body/measure/nearby.ts';
import { labelsOf, viewAround } from '../../body/view.ts';
import { boxAround, move, padBox, point, smoothstep, type Box, type Point } from '../../geometry/index.ts';
import { grow, intersect, planeOf, threshold, union, withLabels } from '../../image/index.ts';
import type { PlacedShoe } from '../accessories/shoes.ts';
import { limbLength } from '../fit/anatomy.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { drawFoot } from './foot.ts';
import { allOf, anyOf, inside, labelled, outside, softened, under, widened, type Stencil } from './patch.ts';
import { sceneBehind } from './scene.ts';
import { limbBeyond } from './zones.ts';

/** In body units. */
const OLD_SHOE_RIM = 0.012;
/** Heel posts, laces and the shadow under the sole pass for ground. */
const OLD_SHADOW = 0.025;
const SHREDS = 0.018;
const AROUND_FEET = 0.3;
const HIGHEST_STRAP = 0.14;
const TOE_SHADE = { sigma: 0.003, depth: 0.55 };
const HEM_SHADE = { sigma: 0.018, depth: 0.75 };
export const COLLAR_SHADE = { sigma: 0.012, depth: 0.6 };
/** A wide shadow on the ground, and a dark one right under the sole. */
const GROUND_SHADES = [
  { sigma: 0.035, depth: 0.36 },
  { sigma: 0.011, depth: 0.72 },
];
const HEMS: number[] = [Label.legwear, Label.skirt, Label.dress, Label.outer];

type Shade = { sigma: number; depth: number };

export function shade(
  canvas: Canvas,
  body: Body,
  box: Box,
  caster: Stencil,
  { sigma, depth }: Shade,
  on?: Stencil,
): void {
  const { data } = allOf(softened(caster, sigma * body.unit), on)(box);
  canvas.darken(
    box,
    planeOf(box, (index) => depth * data[index]),
  );
}

export const below =
  (height: number): Stencil =>
  (box) =>
    planeOf(box, (_, __, y) => smoothstep(height - 1, height + 1, box.top + y));

/** The clothes that stay, without the shreds where they met the old shoes. */
const hemsOf =
  (body: Body): Stencil =>
  (box) => {
    const smooth = softened(labelled(body, HEMS), SHREDS * body.unit)(box).data;
    const { data } = softened(labelled(body, HEMS), 0.7)(box);
    return planeOf(box, (index) => data[index] * smoothstep(0.45, 0.55, smooth[index]));
  };

/** The lowest height at which clothes that stay cover the leg. */
const hemOn = (body: Body, { sections }: Limb): number =>
  sections.findLast(({ centre }) => HEMS.includes(labelAt(labelsOf(body), centre)))?.centre.y ?? 0;

/** The height down to which the leg is clear of the old shoe. Skin between its straps is too patchy to keep. */
function strapless(body: Body, leg: Limb, ankle: number): number {
  const end = endOf(leg).centre;
  const straps = pointsNear(labelsOf(body), [Label.shoes, Label.accessory], end, HIGHEST_STRAP * body.unit);
  return Math.min(ankle, end.y, ...straps.slice(0, 1).map(({ y }) => y - OLD_SHOE_RIM * body.unit));
}

/** Takes off the person's own shoes, and whatever shows of the feet in them. */
function takeOffShoes(canvas: Canvas, body: Body, shoes: PlacedShoe[], newLegs: boolean): void {
  const [first, second] = shoes.map(({ leg, ankle }) =>
    allOf(limbBeyond(body, leg, 0.6 * limbLength(leg)), below(strapless(body, leg, ankle))),
  );
  const feet = allOf(
    anyOf(first, second),
    newLegs ? outside(labelled(body, [Label.bag])) : labelled(body, [...LEGS, Label.accessory]),
  );
  const byShoes = widened(labelled(body, [Label.shoes]), SHREDS * body.unit);
  const shreds = allOf(labelled(body, newLegs ? [] : HEMS), outside(hemsOf(body)), byShoes);
  const old = widened(anyOf(labelled(body, [Label.shoes]), feet, shreds), OLD_SHOE_RIM * body.unit);
  const points = shoes.flatMap(({ leg, footprint }) => [
    leg.sections[SECTIONS_PER_BONE].centre,
    ...footprint,
  ]);
  const view = viewAround({ ...body, channels: 3, data: body.pixels }, body, points, AROUND_FEET);
  const ground = grow(withLabels(view.labels, Label.shoes), OLD_SHADOW * body.unit);
  const hole = union(
    intersect(ground, withLabels(view.labels, Label.background)),
    threshold(old(view.box), 0.2),
  );
  canvas.erase(sceneBehind(view, hole), anyOf(old, labelled(body, [Label.background])));
  for (const { leg, ankle } of shoes) {
    const shin = outside(below(strapless(body, leg, ankle)));
    canvas.paint(body.bare.legs[leg.side], { only: allOf(widened(old, 1), shin) });
  }
}

/** Puts new shoes on, under whatever hems stay. */
export function layerShoes(canvas: Canvas, body: Body, shoes: PlacedShoe[], newLegs: boolean): void {
  takeOffShoes(canvas, body, shoes, newLegs);
  const around = (points: Point[]) => padBox(boxAround(points), 0.12 * body.unit, body);
  for (const { footprint } of shoes) {
    for (const ground of GROUND_SHADES) {
      const fallen = footprint.map((at) =>
        move(at, point(-3 * body.light.side, 0.45), ground.sigma * body.unit),
      );
      shade(canvas, body, around(fallen), inside(fallen), ground);
    }
  }
  const drawn = shoes.flatMap(({ draw, leg, ankle, rim, gaps }) => {
    const { behind, before } = draw();
    const [back, front] = [behind, before].map((part) => part && renderPart(body, part));
    const foot = drawFoot(body, leg, ankle, rim, strapless(body, leg, ankle));
    // A boot's shaft goes inside trousers that stay.
    const only = newLegs
      ? undefined
      : below(Math.min(hemOn(body, leg), endOf(leg).centre.y) - SHREDS * body.unit);
    if (back) canvas.paint(back, { only });
    canvas.paint(foot, { only });
    for (const gap of gaps) shade(canvas, body, around(gap), inside(gap), TOE_SHADE, under(foot));
    if (front) shade(canvas, body, foot, under(front), COLLAR_SHADE, under(foot));
    if (front) canvas.paint(front, { only });
    return back ? [back, foot] : [foot];
  });
  if (newLegs) return;
  const hems = hemsOf(body);
  const [first, ...others] = drawn.map(under);
  const box = around(
    shoes.flatMap(({ footprint, leg }) => [...footprint, leg.sections[SECTIONS_PER_BONE].centre]),
  );
  shade(canvas, body, box, hems, HEM_SHADE, anyOf(first, ...others));
  canvas.restoreIn(
    box,
    allOf(hems, widened(anyOf(first, labelled(body, [Label.shoes]), ...others), 3 * SHREDS * body.unit)),
  );
}
