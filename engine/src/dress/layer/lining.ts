/** The back of a long coat that hangs open shows between and beside the legs. */
import { pointsNear } from '../../body/measure/nearby.ts';
import { medianColor } from '../../body/parse/colors.ts';
import { coatRows } from '../../body/scene/coat.ts';
import { Label, type Body } from '../../body/types.ts';
import { labelsOf, photoOf } from '../../body/view.ts';
import { boxAround, lerp, padBox } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, labelled, softened, under } from './patch.ts';
import { between } from './zones.ts';

/** The log brightness of the inside of a coat. */
const LINING = -1.5;
/** The share of its sRGB colour that the inside of the person's own coat has at the waist, and at the hem. */
const OWN_LINING = [0.25, 0.55] as const;
/** In body units around the coat's flank. */
const SAMPLED = 0.15;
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
  const rows = coat.filter(({ level }) => level >= LEVEL.waist).map(({ flanks }) => flanks);
  const outline = [...rows.map(([left]) => left), ...rows.map(([, right]) => right).reverse()];
  const box = padBox(boxAround(outline), 2, body);
  const color = medianColor(
    photoOf(body),
    pointsNear(labelsOf(body), [Label.outer], outline[0], SAMPLED * body.unit),
  );
  const data = new Uint8Array(4 * box.width * box.height).map((_, byte) => {
    const lit = lerp(...OWN_LINING, byte / 4 / box.width / box.height);
    return byte % 4 === 3 ? 255 : lit * color[byte % 4];
  });
  canvas.paint({ ...box, data }, { only: allOf(softened(inside(outline), 1), under(body.outfit.lowerArea)) });
}
