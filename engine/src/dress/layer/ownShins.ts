import { CLOTHES } from '../../body/labels.ts';
import { endOf } from '../../body/measure/limb.ts';
import { Label, type Body } from '../../body/types.ts';
import { labelsOf, rowsOf } from '../../body/view.ts';
import { smoothstep } from '../../geometry/index.ts';
import { area, crop, planeOf, withLabels } from '../../image/index.ts';
import { rowAt, sectionAt } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, labelled, outside, photoIn, type Stencil } from './patch.ts';

/** In body units: the stretch below the old clothes over which their shadow ends, and the widest speck that is not one of them. */
const PAST_SHADOW = [0.14, 0.32] as const;
const SPECK = 0.04;

function lowestCloth(body: Body): number {
  const widthAt = (top: number) =>
    area(withLabels(crop(labelsOf(body), { ...body.plate, top, height: 1 }), ...CLOTHES, Label.bag));
  let y = body.plate.top + body.plate.height - 1;
  while (y > 0 && widthAt(y) < SPECK * body.unit) y--;
  return y;
}

/** Below both the old clothes and the new, the photo is right as it is: the heights at which that begins and is full. */
function untouched(body: Body, { bottom, outer }: FittedOutfit): number[] {
  const oldHem = lowestCloth(body);
  const newHems = bottom?.reach?.map((reach, side) => sectionAt(body.legs[side], reach).centre.y) ?? [];
  if (outer) newHems.push(rowAt(body, outer.hemLevel).centre.y);
  return PAST_SHADOW.map((past) => Math.max(oldHem + past * body.unit, ...newHems));
}

const highestAnkle = ({ legs }: Body) => Math.min(...legs.map((leg) => endOf(leg).centre.y));

export const leavesFeetAlone = (body: Body, outfit: FittedOutfit): boolean =>
  untouched(body, outfit)[1] < Math.min(highestAnkle(body), body.foreground.shoes.top);

/** No cut-out has as true an edge as the photo. */
export function restoreBareShins(canvas: Canvas, body: Body, outfit: FittedOutfit): void {
  const [from, full] = untouched(body, outfit);
  const rows = rowsOf(body.plate, from, body.height);
  if (from >= highestAnkle(body) || !rows.height) return;
  const photo = photoIn(body, rows);
  const fading: Stencil = (box) => planeOf(box, (_, __, y) => smoothstep(from, full + 1, box.top + y));
  // The ground comes back as scene, which takes no shadows.
  canvas.erase(photo, allOf(fading, labelled(body, [Label.background])));
  canvas.paint(photo, { only: allOf(fading, outside(labelled(body, [Label.background]))) });
}
