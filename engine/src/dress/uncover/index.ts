import type { Body, ColorPatch, MaskPatch } from '../../body/types.ts';
import { rowsOf } from '../../body/view.ts';

/** Which halves of the outfit are taken off. */
export type Replaced = { upper: boolean; lower: boolean };

export type Uncovered = {
  /** The background, over all that is replaced; it goes on the photo first. */
  scene: ColorPatch;
  /** The halves that stay, to be layered with the new clothes. */
  keptUpper: ColorPatch | null;
  keptLower: ColorPatch[];
};

export function uncover(body: Body, { upper, lower }: Replaced): Uncovered {
  const { outfit } = body;
  const areas = [...(upper ? [outfit.upperArea] : []), ...(lower ? [outfit.lowerArea] : [])];
  const plate = rowsOf(
    body.plate,
    Math.min(body.height, ...areas.map(({ top }) => top)),
    Math.max(0, ...areas.map(({ top, height }) => top + height)),
  );
  const data = plate.data.slice();
  for (let alpha = 3; alpha < data.length; alpha += 4) data[alpha] = 0;
  const scene = { ...plate, data };
  for (const area of areas) reveal(scene, plate, area);
  return { scene, keptUpper: upper ? null : outfit.upper, keptLower: lower ? [] : outfit.lower };
}

function reveal(scene: ColorPatch, plate: ColorPatch, area: MaskPatch): void {
  const [left, top] = [area.left - plate.left, area.top - plate.top];
  for (let y = Math.max(0, top); y < Math.min(plate.height, top + area.height); y++) {
    for (let x = Math.max(0, left); x < Math.min(plate.width, left + area.width); x++) {
      const alpha = 4 * (y * plate.width + x) + 3;
      const wanted = scene.data[alpha] + area.data[(y - top) * area.width + x - left];
      scene.data[alpha] = Math.min(plate.data[alpha], wanted);
    }
  }
}
