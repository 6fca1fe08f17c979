import type { Body, ColorPatch } from '../../body/types.ts';
import { SIDES } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedLower } from '../fit/trousers.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { anyOf, fadingInside, outside, under, type Stencil } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { limbBeyond, trunkOutline } from './zones.ts';

/** In body units: skin starts this far inside a hem, so that none shows beside the cloth higher up. */
const HEM_OVERLAP = 0.05;

/** Of two legs, the one whose foot stands higher in the picture is further away. */
const backToFront = ({ feet }: Body) => (feet[0].toe.y > feet[1].toe.y ? SIDES.toReversed() : SIDES);

export function layerLegs(canvas: Canvas, body: Body, bottom?: FittedLower): void {
  for (const side of backToFront(body)) {
    const reach = bottom?.reach?.[side];
    const only =
      reach === undefined ? undefined : limbBeyond(body, body.legs[side], reach - HEM_OVERLAP * body.unit);
    canvas.paint(body.bare.legs[side], { only });
  }
}

export function layerBottoms(
  canvas: Canvas,
  body: Body,
  { parts }: FittedLower,
  only?: Stencil,
): ColorPatch[] {
  const patches = parts.map((part) => renderPart(body, part));
  const [back, front] = patches.length > 1 ? backToFront(body).map((side) => patches[side]) : patches;
  canvas.paint(back, { only, shadow: SHADOW.bottoms });
  // The two halves of the seat are one surface, and only below it does one leg shade the other.
  const legs = fadingInside(trunkOutline(body, LEVEL.crotch + 0.1, 5, 5), 0.04 * body.unit);
  if (front)
    canvas.paint(front, { only, shadow: SHADOW.bottoms, shadowOnly: anyOf(legs, outside(under(back))) });
  return patches;
}
