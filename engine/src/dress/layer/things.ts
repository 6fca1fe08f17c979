import { Label, type Body } from '../../body/types.ts';
import type { PlacedBag } from '../accessories/bag.ts';
import { jointDistance, limbBend, limbLength, limbTube } from '../fit/anatomy.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { anyOf, inside, labelled, outside, softened } from './patch.ts';
import { SHADOW } from './shadow.ts';

/** From this bend on, a forearm is held out in front of what hangs on the body. */
const RAISED = 0.35;

export function layerBag(canvas: Canvas, body: Body, { straps, bag }: PlacedBag): void {
  const forearms = body.arms
    .filter((arm) => straps.length && !arm.behind && limbBend(arm) > RAISED)
    .map((arm) => inside(limbTube(arm, jointDistance(arm), limbLength(arm), 1.25)));
  const only = outside(anyOf(softened(labelled(body, [Label.hair]), 1), ...forearms));
  for (const strap of straps) canvas.paint(renderPart(body, strap), { only, shadow: SHADOW.cloth });
  canvas.paint(renderPart(body, bag), { only, shadow: SHADOW.outerwear });
}

/** The arms run into the hair. */
export function layerGlasses(canvas: Canvas, body: Body, parts: Part[]): void {
  const onSkin = softened(labelled(body, [Label.skin]), 1);
  parts.forEach((part, index) =>
    canvas.paint(renderPart(body, part), {
      only: index < parts.length - 1 ? onSkin : undefined,
      shadow: SHADOW.strap,
    }),
  );
}
