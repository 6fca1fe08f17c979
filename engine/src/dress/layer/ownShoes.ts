import { GARMENTS, labelAt, LEGS } from '../../body/labels.ts';
import { backToFront } from '../../body/measure/feet.ts';
import { INTO_SHOE } from '../../body/measure/footwear.ts';
import { endOf } from '../../body/measure/limb.ts';
import { Label, type Body, type ColorPatch, type Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import { boxAround, padBox, smoothstep } from '../../geometry/index.ts';
import { blur, planeOf } from '../../image/index.ts';
import { limbLength } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { Canvas } from './canvas.ts';
import { drawFoot } from './foot.ts';
import { COLLAR_SHADE, shade } from './footShade.ts';
import { leavesFeetAlone } from './ownShins.ts';
import {
  allOf,
  anyOf,
  labelled,
  outside,
  photoIn,
  softened,
  under,
  widened,
  workedOut,
  type Stencil,
} from './patch.ts';
import { layerStandIns } from './standIns.ts';
import { below } from './zones.ts';

/** In body units. */
const AROUND_FOOT = 0.24;
const SHAFT = 0.04;
const RAGGED = 0.02;

/** The shreds and horns that an old hem leaves along the tops of the shoes. */
const shreds =
  (body: Body): Stencil =>
  (box) => {
    const shoes = under(body.foreground.shoes)(box);
    const smooth = blur(shoes, RAGGED * body.unit).data;
    const byHem = widened(labelled(body, GARMENTS), 2 * RAGGED * body.unit)(box).data;
    return planeOf(box, (index) => byHem[index] * smoothstep(0.6, 0.49, smooth[index]));
  };

/** Drawn skin that would show beside a boot or a sock, from its top down. */
function besideShafts(body: Body): Stencil {
  const labels = labelsOf(body);
  const [left, right] = body.legs.map((leg) => {
    const top = leg.sections.find(({ centre }) => labelAt(labels, centre) === Label.shoes) ?? endOf(leg);
    const [skin, inShoe] = [under(body.bare.legs[leg.side]), below(top.centre.y + INTO_SHOE * body.unit)];
    return { shod: allOf(widened(skin, 1), inShoe), shin: allOf(skin, outside(inShoe)) };
  });
  return allOf(
    anyOf(left.shod, right.shod),
    outside(anyOf(left.shin, right.shin)),
    labelled(body, [Label.background]),
  );
}

/** The shafts of boots go inside long trousers. */
function layerUnderTrousers(canvas: Canvas, body: Body): void {
  const { shoes } = body.foreground;
  const hem = Math.min(...body.legs.map((leg) => endOf(leg).centre.y)) - SHAFT * body.unit;
  const shafts = padBox({ ...shoes, height: Math.floor(hem - shoes.top) }, 0, body);
  if (shoes.height && shafts.height > 0)
    canvas.erase(body.plate, widened(under(shoes), 2), padBox(shafts, 4, body));
  canvas.restore(shoes, { only: below(hem - 2) });
}

/** Skin from each ankle down to where the old hem lay on the shoe. */
function layerInsteps(canvas: Canvas, body: Body): ColorPatch[] {
  const [far, near] = backToFront(body);
  return [far, near].flatMap((side) => {
    const [leg, edge] = [body.legs[side], body.footwear.hiddenEdges[side]];
    if (!edge.length) return [];
    const foot = drawFoot(body, leg, endOf(leg).centre.y, edge);
    const unhidden = side === far ? outside(under(body.bare.legs[near])) : undefined;
    canvas.paint(foot, { only: allOf(outside(softened(labelled(body, LEGS), 2)), unhidden) });
    return [foot];
  });
}

/** Brings drawn legs into the person's own shoes, or into plain ones where the old hems hid those. */
export function layerOwnShoes(canvas: Canvas, body: Body, outfit: FittedOutfit): void {
  if (leavesFeetAlone(body, outfit)) return;
  const { bottom } = outfit;
  const isHidden = (leg: Limb) => (bottom?.reach?.[leg.side] ?? 0) >= limbLength(leg) - INTO_SHOE * body.unit;
  const isUnderTrousers = body.legs.every(isHidden);
  const standIns = isUnderTrousers && body.footwear.showsToes ? null : body.footwear.standIns;
  if (standIns) return layerStandIns(canvas, body, standIns);
  if (isUnderTrousers) return layerUnderTrousers(canvas, body);
  const shins = body.legs.flatMap(({ sections }) => sections.slice(-6).map(({ centre }) => centre));
  const box = padBox(boxAround(shins), AROUND_FOOT * body.unit, body);
  const stray = workedOut(besideShafts(body), box);
  // The plate ends close to the old outline, and drawn skin may reach past it.
  for (const scene of [photoIn(body, box), body.plate]) canvas.erase(scene, stray, box);
  const feet = layerInsteps(canvas, body);
  const kept = outside(workedOut(shreds(body), box));
  const drawn = allOf(
    anyOf(under(body.bare.legs[0]), under(body.bare.legs[1]), ...feet.map(under)),
    outside(labelled(body, [...LEGS, Label.background])),
  );
  shade(canvas, body, box, allOf(under(body.foreground.shoes), kept), COLLAR_SHADE, drawn);
  canvas.restore(body.foreground.shoes, { only: kept });
}
