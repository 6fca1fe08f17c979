import { labelAt, LEGS } from '../../body/labels.ts';
import { endOf } from '../../body/measure/limb.ts';
import { pointsNear } from '../../body/measure/nearby.ts';
import { Label, type Body, type Limb } from '../../body/types.ts';
import { boundsAround, labelsOf, photoOf, viewAround } from '../../body/view.ts';
import { point, smoothstep, type Box } from '../../geometry/index.ts';
import { grow, intersect, planeOf, threshold, union, withLabels } from '../../image/index.ts';
import type { PlacedShoe } from '../accessories/shoes.ts';
import { limbLength } from '../fit/anatomy.ts';
import type { Canvas } from './canvas.ts';
import {
  allOf,
  anyOf,
  labelled,
  outside,
  softened,
  under,
  widened,
  workedOut,
  type Stencil,
} from './patch.ts';
import { sceneBehind } from './scene.ts';
import { below, limbBeyond } from './zones.ts';

/** In body units. */
const OLD_SHOE_RIM = 0.012;
/** Heel posts, laces and the shadow under the sole pass for ground. */
const OLD_SHADOW = 0.025;
export const SHREDS = 0.018;
const AROUND_FEET = 0.24;
const HIGHEST_STRAP = 0.14;
const HEMS: number[] = [Label.legwear, Label.skirt, Label.dress, Label.outer];

/** The clothes that stay, without the shreds where they met the old shoes. */
export const hemsOf =
  (body: Body): Stencil =>
  (box) => {
    const smooth = softened(labelled(body, HEMS), SHREDS * body.unit)(box).data;
    const { data } = softened(labelled(body, HEMS), 0.7)(box);
    return planeOf(box, (index) => smoothstep(0.5, 1, data[index]) * smoothstep(0.5, 0.6, smooth[index]));
  };

/** The lowest height at which clothes that stay cover the leg. */
export const hemOn = (body: Body, { sections }: Limb): number =>
  sections.findLast(({ centre }) => HEMS.includes(labelAt(labelsOf(body), centre)))?.centre.y ?? 0;

/** The height down to which the leg is clear of both the old shoe and the new. Skin between straps is too patchy to keep. */
export function strapless(body: Body, { leg, ankle, rim }: PlacedShoe): number {
  const end = endOf(leg).centre;
  const straps = pointsNear(labelsOf(body), [Label.shoes, Label.accessory], end, HIGHEST_STRAP * body.unit);
  return Math.min(
    ankle,
    end.y,
    ...[...rim, ...straps.slice(0, 1)].map(({ y }) => y - 2 * OLD_SHOE_RIM * body.unit),
  );
}

/** Takes off the person's own shoes, and whatever shows of the feet in them. Returns the box around it all. */
export function takeOffShoes(canvas: Canvas, body: Body, shoes: PlacedShoe[], newLegs: boolean): Box {
  const [first, second] = shoes.map((shoe) =>
    allOf(
      newLegs ? under(body.bare.legs[shoe.leg.side]) : labelled(body, [...LEGS, Label.accessory]),
      limbBeyond(body, shoe.leg, 0.6 * limbLength(shoe.leg)),
      below(strapless(body, shoe)),
    ),
  );
  const byShoes = widened(labelled(body, [Label.shoes]), SHREDS * body.unit);
  const shreds = allOf(labelled(body, newLegs ? [] : HEMS), outside(hemsOf(body)), byShoes);
  const oldShoes = boundsAround(withLabels(labelsOf(body), Label.shoes), 0);
  const points = shoes.flatMap(({ ankle, footprint }) => [
    ...footprint,
    point(footprint[0].x, oldShoes.height ? Math.min(ankle, oldShoes.top) : ankle),
  ]);
  const view = viewAround(photoOf(body), body, points, AROUND_FEET);
  const old = workedOut(
    widened(anyOf(labelled(body, [Label.shoes]), first, second, shreds), OLD_SHOE_RIM * body.unit),
    view.box,
  );
  const ground = grow(withLabels(view.labels, Label.shoes), OLD_SHADOW * body.unit);
  const hole = union(
    intersect(ground, withLabels(view.labels, Label.background)),
    threshold(old(view.box), 0.2),
  );
  const scene = sceneBehind(view, hole);
  const erased = workedOut(widened(newLegs ? under(scene) : old, 1), view.box);
  canvas.erase(scene, anyOf(old, labelled(body, [Label.background])));
  for (const shoe of shoes) {
    const shin = outside(below(strapless(body, shoe)));
    canvas.paint(body.bare.legs[shoe.leg.side], { only: allOf(erased, shin) });
  }
  return view.box;
}
