import { ARMS } from '../../body/labels.ts';
import { asPhotographed } from '../../body/measure/hand.ts';
import { Label, type Body, type ColorPatch } from '../../body/types.ts';
import { boxAround, overlap, padBox } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedLower } from '../fit/trousers.ts';
import { endsAtWaist, wornCoatLevel, wornHemLevel } from '../fit/worn.ts';
import { renderPart } from '../render/index.ts';
import { layerOwnArms } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerBottoms } from './lower.ts';
import { layerHandsBehind, layerHandsInFront } from './ownHands.ts';
import {
  allOf,
  anyOf,
  inside,
  labelled,
  outside,
  softened,
  under,
  widened,
  workedOut,
  type Stencil,
} from './patch.ts';
import { SHADOW } from './shadow.ts';
import { aboveWaistband, between, outFromUnder, trunkOutline, wornOutline, wornSleeves } from './zones.ts';

/** A top darkens as it turns in under itself, over this many body units. */
const TUCK_SHADE = { reach: 0.025, depth: 0.5 };

/** In pixels. */
const RIM = 2;

/** Tucks the person's own top or dress in: its corners are rounded off, and the bottoms close over its hem. */
function layerTucked(
  canvas: Canvas,
  body: Body,
  bottom: FittedLower,
  keptUpper: ColorPatch,
  only?: Stencil,
): void {
  const above = aboveWaistband(body, bottom.waistLevel);
  const inFront = anyOf(
    softened(labelled(body, [Label.outer, Label.scarf, ...ARMS]), 0.7),
    ...wornSleeves(body),
  );
  // Higher up, the top shows whole and the bottoms do not reach it.
  const waist = padBox(boxAround(trunkOutline(body, LEVEL.chest, bottom.waistLevel + 0.15, 1.8)), 0, body);
  const rest = overlap(padBox(keptUpper, 2 * RIM, body), {
    left: 0,
    top: waist.top,
    width: body.width,
    height: body.height,
  });
  const front = workedOut(inFront, rest);
  const tuckedAway = workedOut(allOf(outside(above), outside(front)), rest);
  const top = labelled(body, [Label.top, Label.dress]);
  // In the middle, a waistband that dips would let the scene show through the body.
  const atFlanks = allOf(
    inside(wornOutline(body, LEVEL.chest, bottom.waistLevel + 0.15, 2 * RIM)),
    outside(inside(trunkOutline(body, LEVEL.chest, LEVEL.crotch, 0.85))),
  );
  canvas.erase(body.plate, allOf(widened(top, RIM), tuckedAway, atFlanks), waist);
  layerBottoms(canvas, body, bottom, only);
  canvas.paint(keptUpper, {
    shadow: SHADOW.cloth,
    shadowOnly: allOf(under(body.outfit.lowerArea), tuckedAway),
    only: outside(tuckedAway),
  });

  const turningIn = softened(outside(above), TUCK_SHADE.reach * body.unit);
  canvas.darkenIn(waist, allOf(turningIn, top, outside(tuckedAway), outside(front)), TUCK_SHADE.depth);
}

function layerNewBottoms(canvas: Canvas, body: Body, bottom: FittedLower, keptUpper: ColorPatch): void {
  const replaced = under(body.outfit.lowerArea);
  canvas.paint(body.outfit.inner, {
    only: allOf(replaced, between(body, LEVEL.chest, bottom.waistLevel + 0.08)),
  });
  // Where a top or a coat hangs over them, they may not stick out beside it.
  const coatLevel = wornCoatLevel(body);
  const outFrom = (level: number) => anyOf(replaced, outFromUnder(body, level));
  if (endsAtWaist(body)) {
    layerTucked(canvas, body, bottom, keptUpper, coatLevel > LEVEL.hips ? outFrom(coatLevel) : undefined);
    return;
  }
  layerBottoms(canvas, body, bottom, outFrom(Math.max(coatLevel, wornHemLevel(body))));
  canvas.paint(keptUpper, { shadow: SHADOW.cloth, shadowOnly: replaced });
}

/** With the person's own top left on, over new bottoms or under a waistcoat. */
export function layerOwnTop(
  canvas: Canvas,
  body: Body,
  { bottom, outer }: FittedOutfit,
  keptUpper: ColorPatch,
): void {
  const seen = asPhotographed(body);
  if (bottom) {
    layerHandsBehind(canvas, body);
    layerNewBottoms(canvas, seen, bottom, keptUpper);
  }
  if (outer) canvas.paint(renderPart(body, outer.torso), { shadow: SHADOW.outerwear });
  if (bottom ?? outer) layerOwnArms(canvas, seen, Boolean(outer));
  if (bottom) layerHandsInFront(canvas, body);
}
