import { Label, type Body } from '../../body/types.ts';
import { boxAround, median, move, padBox, type Point } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import { BASE_LAYER_COLOR, fitBaseLayer, type Srgb } from '../fit/baseLayer.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedUpper } from '../fit/upper.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, labelled, softened } from './patch.ts';
import { trunkOutline } from './zones.ts';

/** Log brightness of the inside of a collar, which lies in the neck's shadow. */
const BACK_DIM = -0.55;
const BASE_LAYER_HEM = 0.98;
const STAYS_UNDER_OUTERWEAR: number[] = [Label.top, Label.dress];

/** Skin shows through the neck's opening, and around it when there are no sleeves. */
function bareZone(body: Body, { neckline, sleeves }: FittedUpper): Point[] {
  if (!sleeves) return trunkOutline(body, -1, LEVEL.chest + 0.05, 2);
  const { up } = body.neck;
  const [left, right] = body.shoulders.map(({ middle }) => move(middle, up, -0.03 * body.unit));
  const lowest = move(neckline[neckline.length >> 1], up, -0.08 * body.unit);
  const below = (at: Point) => ({ x: at.x, y: Math.max(at.y, lowest.y) });
  return [move(left, up, body.unit), below(left), below(right), move(right, up, body.unit)];
}

/** Everything behind the clothes' fronts: collars' backs, neck, chest, and bare shoulders. */
export function layerSkin(canvas: Canvas, body: Body, uppers: FittedUpper[]): void {
  for (const { back } of uppers.toReversed()) if (back) canvas.paint(renderPart(body, back, BACK_DIM));
  const sleeved = uppers.findLast(({ sleeves }) => sleeves);
  const zone = bareZone(body, { ...uppers[0], sleeves: sleeved?.sleeves });
  canvas.paint(body.bare.trunk, { only: inside(zone) });
  if (!sleeved) for (const arm of body.bare.arms) canvas.paint(arm, { only: inside(zone) });
}

function wornTopColor(body: Body): Srgb {
  const box = padBox(boxAround(trunkOutline(body, 0.1, LEVEL.waist, 0.6)), 0, body);
  const pixels: number[] = [];
  for (let y = box.top; y < box.top + box.height; y += 2) {
    for (let pixel = y * body.width + box.left, x = 0; x < box.width; x += 2, pixel += 2) {
      if (STAYS_UNDER_OUTERWEAR.includes(body.labels[pixel])) pixels.push(pixel);
    }
  }
  if (pixels.length < 0.01 * box.width * box.height) return BASE_LAYER_COLOR;
  const channel = (index: number) => median(pixels.map((pixel) => body.pixels[pixel * 3 + index]));
  return [channel(0), channel(1), channel(2)];
}

/** Fills what the outfit would leave bare between chest and waistband. Goes under the bottoms. */
export function layerBase(
  canvas: Canvas,
  body: Body,
  { top, outer }: FittedOutfit,
  lighting: Lighting,
): void {
  if (top && top.hemLevel < BASE_LAYER_HEM) {
    canvas.paint(
      renderPart(body, fitBaseLayer(body, [top.hemLevel - 0.15, BASE_LAYER_HEM], BASE_LAYER_COLOR, lighting)),
    );
  } else if (!top && outer) {
    canvas.paint(renderPart(body, fitBaseLayer(body, [-0.3, BASE_LAYER_HEM], wornTopColor(body), lighting)), {
      shadow: 0.4,
    });
  }
}

/** Outerwear alone goes over the person's own top, which shows wherever it is open. */
export function layerWornTop(canvas: Canvas, body: Body, outer: FittedUpper): void {
  const front = trunkOutline(body, -0.25, outer.hemLevel - 0.04, 0.6);
  const stencil = allOf(softened(labelled(body, STAYS_UNDER_OUTERWEAR), 0.8), inside(front));
  canvas.restoreIn(padBox(boxAround(front), 0, body), stencil);
}
