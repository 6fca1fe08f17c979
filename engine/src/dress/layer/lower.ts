import { backToFront } from '../../body/measure/feet.ts';
import type { Body, ColorPatch } from '../../body/types.ts';
import { rowsOf } from '../../body/view.ts';
import { padBox, smoothstep, type Box } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedLower } from '../fit/trousers.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { restoreBareShins } from './ownShins.ts';
import { allOf, anyOf, fadingInside, outside, under, widened, type Stencil } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { below, limbBeyond, trunkOutline } from './zones.ts';
import { hemOf, type Part } from '../part.ts';
import { type FittedOutfit } from '../fit/index.ts';
import { planeOf } from '../../image/index.ts';

/** In body units: skin starts this far inside a hem, so that none shows beside the cloth higher up. */
const HEM_OVERLAP = 0.05;
const SKIRT_OVERLAP = 0.3;

/** Skirts and shorts keep the light from the legs far below their hems. `reach` is in body units. */
const UNDER_HEM = { reach: 0.26, depth: 0.26 };

function shadeBelow(canvas: Canvas, body: Body, worn: Part, leg: Box, shown: Stencil): void {
  const hem = hemOf(worn);
  const reach = UNDER_HEM.reach * body.unit;
  const band = padBox({ ...leg, top: Math.round(hem - reach), height: Math.round(2 * reach) }, 0, body);
  const { data: skin } = shown(band);
  const fading = (y: number) => smoothstep(hem + reach, hem - 0.3 * reach, band.top + y);
  canvas.darken(
    band,
    planeOf(band, (index, _, y) => UNDER_HEM.depth * skin[index] * fading(y)),
  );
}

export function layerLegs(canvas: Canvas, body: Body, outfit: FittedOutfit): void {
  const { top, bottom } = outfit;
  const [far, near] = backToFront(body).map((side) => {
    const [skin, reach] = [body.bare.legs[side], bottom?.reach?.[side]];
    const worn = bottom ? bottom.parts[bottom.reach ? side : 0] : top?.torso;
    const only =
      reach === undefined
        ? worn && below(hemOf(worn) - SKIRT_OVERLAP * body.unit)
        : limbBeyond(body, body.legs[side], reach - HEM_OVERLAP * body.unit);
    return { skin, only, worn, shown: allOf(under(skin), only) };
  });
  for (const { skin, only } of [far, near]) canvas.paint(skin, { only });
  restoreBareShins(canvas, body, outfit);
  if (far.worn) shadeBelow(canvas, body, far.worn, far.skin, allOf(far.shown, outside(near.shown)));
  if (near.worn) shadeBelow(canvas, body, near.worn, near.skin, near.shown);
}

/** In pixels. */
const RIM = 3;

/** A long coat may have hidden some of the legs below the bottoms that stay. */
export function layerUncoveredLegs(canvas: Canvas, body: Body): void {
  const { lower, upperArea } = body.outfit;
  const hem = Math.max(...lower.map(({ top, height }) => top + height)) - 3 * HEM_OVERLAP * body.unit;
  for (const side of backToFront(body)) {
    const leg = rowsOf(body.bare.legs[side], hem, upperArea.top + upperArea.height + RIM);
    if (leg.height) canvas.paint(leg, { only: widened(under(upperArea), 1) });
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
