import { GARMENTS, labelAt, LEGS } from '../../body/labels.ts';
import { footPoints } from '../../body/measure/feet.ts';
import { endOf } from '../../body/measure/limb.ts';
import { Label, type Body, type Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import { boxAround, move, padBox, point, smoothstep, type Point } from '../../geometry/index.ts';
import { blur, planeOf } from '../../image/index.ts';
import { standInShoes } from '../accessories/standIn.ts';
import type { Canvas } from './canvas.ts';
import { drawFoot } from './foot.ts';
import { COLLAR_SHADE, shade } from './footShade.ts';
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
import { layerShoes } from './shoes.ts';
import { below } from './zones.ts';

/** In body units. */
const AROUND_FOOT = 0.3;
const WIDEST_INSTEP = 0.095;
const INTO_SHOE = 0.02;
const RAGGED = 0.011;

/** Where an old hem lay on the shoe, column by column. Skin has to come down to all of it. */
function hiddenEdge(body: Body, leg: Limb): Point[] {
  const labels = labelsOf(body);
  const ankle = endOf(leg).centre;
  const tops = new Map<number, Point>();
  for (const at of footPoints(labels, body.feet, leg.side, body.unit))
    if (!tops.has(at.x)) tops.set(at.x, at);
  const isUnderHem = (at: Point) => GARMENTS.includes(labelAt(labels, move(at, point(0, -1), 2)));
  return [...tops.values()]
    .filter((at) => Math.abs(at.x - ankle.x) < WIDEST_INSTEP * body.unit && isUnderHem(at))
    .filter((at) => labelAt(labels, move(at, point(0, 1), 1.5 * INTO_SHOE * body.unit)) === Label.shoes)
    .map((at) => move(at, point(0, 1), INTO_SHOE * body.unit));
}

/** The shreds and horns that an old hem leaves along the tops of the shoes. */
const shreds =
  (body: Body): Stencil =>
  (box) => {
    const shoes = under(body.foreground.shoes)(box);
    const smooth = blur(shoes, RAGGED * body.unit).data;
    const byHem = widened(labelled(body, GARMENTS), RAGGED * body.unit)(box).data;
    return planeOf(box, (index) => byHem[index] * smoothstep(0.64, 0.46, smooth[index]));
  };

/** Drawn skin that would show beside a boot or a sock, from its top down. */
function besideShaft(body: Body, leg: Limb): Stencil {
  const labels = labelsOf(body);
  const top = leg.sections.find(({ centre }) => labelAt(labels, centre) === Label.shoes)?.centre.y;
  const from = (top ?? endOf(leg).centre.y) + INTO_SHOE * body.unit;
  return allOf(under(body.bare.legs[leg.side]), below(from), labelled(body, [Label.background]));
}

/** Brings drawn legs into the person's own shoes, or into plain ones where the old hems hid those. */
export function layerOwnShoes(canvas: Canvas, body: Body): void {
  const standIns = standInShoes(body);
  if (standIns) return layerShoes(canvas, body, standIns, true);
  const shins = body.legs.flatMap(({ sections }) => sections.slice(-6).map(({ centre }) => centre));
  const box = padBox(boxAround(shins), AROUND_FOOT * body.unit, body);
  const [left, right] = body.legs.map((leg) => besideShaft(body, leg));
  canvas.erase(body.plate, anyOf(left, right), box);
  const feet = body.legs.flatMap((leg) => {
    const edge = hiddenEdge(body, leg);
    return edge.length ? [drawFoot(body, leg, endOf(leg).centre.y, edge)] : [];
  });
  for (const foot of feet) canvas.paint(foot, { only: outside(softened(labelled(body, LEGS), 2)) });
  const kept = outside(workedOut(shreds(body), box));
  const drawn = allOf(
    anyOf(under(body.bare.legs[0]), under(body.bare.legs[1]), ...feet.map(under)),
    outside(labelled(body, [...LEGS, Label.background])),
  );
  shade(canvas, body, box, allOf(under(body.foreground.shoes), kept), COLLAR_SHADE, drawn);
  canvas.restore(body.foreground.shoes, { only: kept });
}
