import { type Body } from '../../body/types.ts';
import { midpoint, move, type Point } from '../../geometry/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import { fitBaseLayer } from '../fit/baseLayer.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedUpper } from '../fit/upper.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import type { Canvas } from './canvas.ts';
import { anyOf, inside } from './patch.ts';
import { limbBeyond, trunkOutline } from './zones.ts';
import { ARMPIT_DISTANCE } from '../fit/armpit.ts';
import { wornHemLevel } from '../fit/worn.ts';

/** Log brightness of the inside of a collar, which lies in the neck's shadow. */
const BACK_DIM = -0.2;
const BASE_LAYER_HEM = 0.86;

/** Under sleeves, skin shows only through the neck's opening. */
function neckZone(body: Body): Point[] {
  const { up } = body.neck;
  const [left, right] = body.shoulders.map(({ middle, tip }) =>
    move(midpoint(middle, tip), up, -0.02 * body.unit),
  );
  const chest = trunkOutline(body, LEVEL.chest + 0.1, LEVEL.chest + 0.1, 0.6);
  return [
    move(left, up, body.unit),
    left,
    chest[0],
    chest[chest.length - 1],
    right,
    move(right, up, body.unit),
  ];
}

/** Everything behind the clothes' fronts: collars' backs, neck, chest and upper arms. */
export function layerSkin(canvas: Canvas, body: Body, uppers: FittedUpper[]): void {
  for (const { back } of uppers.toReversed()) if (back) canvas.paint(renderPart(body, back, BACK_DIM));
  const hasSleeves = uppers.some(({ sleeves }) => sleeves);
  const zone = hasSleeves ? neckZone(body) : trunkOutline(body, -1, LEVEL.chest + 0.1, 3);
  canvas.paint(body.bare.trunk, { only: inside(zone) });
  for (const arm of body.arms) {
    const reach = Math.max(0, ...uppers.map(({ sleeves }) => sleeves?.[arm.side].reach ?? 0));
    if (reach > 2 * ARMPIT_DISTANCE * body.unit) continue;
    canvas.paint(body.bare.arms[arm.side], {
      only: reach ? limbBeyond(body, arm, reach - 0.04 * body.unit) : undefined,
    });
  }
}

/** Fills what the outfit would leave bare between chest and waistband. Goes under the bottoms. */
export function layerBase(canvas: Canvas, body: Body, { top }: FittedOutfit, lighting: Lighting): void {
  const from = top ? top.hemLevel - 0.15 : LEVEL.chest;
  if (from < BASE_LAYER_HEM - 0.15)
    canvas.paint(renderPart(body, fitBaseLayer(body, [from, BASE_LAYER_HEM], lighting)));
}

/** Outerwear alone goes over the person's own top, which shows wherever it is open. */
export function layerWornTop(canvas: Canvas, body: Body, outer: FittedUpper): void {
  const hem = Math.max(outer.hemLevel - 0.06, BASE_LAYER_HEM);
  const front = inside(trunkOutline(body, -0.25, Math.max(hem, wornHemLevel(body)), 0.6));
  canvas.paint(body.outfit.inner, { only: anyOf(front, inside(trunkOutline(body, LEVEL.chest, hem, 1.1))) });
}
