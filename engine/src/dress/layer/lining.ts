/** The back of a long coat that hangs open shows between and beside the legs. */
import { coatRows } from '../../body/scene/coat.ts';
import { Label, type Body } from '../../body/types.ts';
import { boxAround, padBox } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, labelled, under } from './patch.ts';
import { between } from './zones.ts';

/** The log brightness of the inside of a coat. */
const LINING = -1.5;
/** The share of light that a coat's inside takes from whatever was painted there; its colour is not known. */
const UNKNOWN_LINING = 0.9;
/** Levels. */
const BELOW_SLEEVES = 1.4;

export function layerNewLining(canvas: Canvas, body: Body, { outer, newLegs }: FittedOutfit): void {
  if (!outer?.torso.gap || outer.hemLevel < LEVEL.crotch) return;
  const back = { ...outer.torso, outline: outer.torso.gap, trim: undefined, gap: undefined };
  canvas.paint(renderPart(body, back, LINING), {
    only: allOf(
      between(body, LEVEL.hips, outer.hemLevel - 0.04),
      newLegs ? undefined : labelled(body, [Label.background, Label.outer]),
    ),
  });
}

/** Where the old bottoms hid it. */
export function layerOwnLining(canvas: Canvas, body: Body): void {
  const coat = coatRows(body);
  if (coat.every(({ level }) => level < BELOW_SLEEVES)) return;
  const rows = coat.filter(({ level }) => level >= LEVEL.hips).map(({ flanks }) => flanks);
  const outline = [...rows.map(([left]) => left), ...rows.map(([, right]) => right).reverse()];
  const box = padBox(boxAround(outline), 2, body);
  canvas.darkenIn(box, allOf(inside(outline), under(body.outfit.lowerArea)), UNKNOWN_LINING);
}
