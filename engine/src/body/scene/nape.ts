import { boxAround, lerp, padBox, smoothstep } from '../../geometry/index.ts';
import { blur, closing, maskOf, shrink, withLabels, type Pixels } from '../../image/index.ts';
import { CLOTHES } from '../labels.ts';
import { Label, type Figure } from '../types.ts';
import { inView, narrow, type View } from '../view.ts';
import { smoothColors } from './colorField.ts';
import { strandsAt } from './matte/index.ts';

/** In body units. */
const AROUND_CHIN = 0.45;
const WIDEST_GAP = 0.13;
const LOCK = 0.012;
const SHADE = { reach: 0.03, depth: 0.5, strands: 0.16 };

/** Long hair hangs behind the neck too. Where a collar hid it, this paints it into `scene`, in shadow. */
export function hangHairBehind(scene: Pixels, person: View, { head, neck, unit }: Figure): void {
  const part = padBox(boxAround([inView(person, head.chin)]), AROUND_CHIN * unit, person.box);
  const view = narrow(person, part);
  const [chin, base] = [inView(view, head.chin), inView(view, neck.base)];
  const hair = shrink(withLabels(view.labels, Label.hair), LOCK * unit);
  // A beard lies in front of the neck.
  const hanging = maskOf(
    hair,
    (index, x, y) =>
      hair.data[index] && y > chin.y - 0.1 * unit && Math.abs(x - base.x) > 1.3 * neck.halfWidth,
  );
  if (hanging.data.lastIndexOf(1) < chin.y * hair.width) return;

  const column = maskOf(
    hair,
    (_, x, y) => y > base.y - 0.05 * unit || Math.abs(x - base.x) < 0.7 * neck.halfWidth,
  );
  const reachesDown = closing(
    { ...hair, data: hanging.data.map((isHair, index) => isHair | column.data[index]) },
    WIDEST_GAP * unit,
  );
  const lowest = lowestRows(hanging.data, hair.width, Math.round(base.x));
  const covered = withLabels(view.labels, ...CLOTHES, Label.hair, Label.skin);
  const behind = maskOf(
    hair,
    (index, x, y) =>
      reachesDown.data[index] &&
      covered.data[index] &&
      y > chin.y - 0.15 * unit &&
      y < Math.min(base.y, lowest[x]),
  );
  const [shares, depth] = [blur(behind, 0.008 * unit).data, blur(behind, SHADE.reach * unit).data];
  const color = smoothColors(view.picture, hanging, 0.05 * unit);
  shares.forEach((share, index) => {
    if (share < 0.1) return;
    const [x, y] = [index % part.width, Math.floor(index / part.width)];
    const byte = 3 * ((part.top + y) * scene.width + part.left + x);
    const light = 1 - SHADE.depth * depth[index] + SHADE.strands * strandsAt(index, part.width, unit);
    for (let channel = 0; channel < 3; channel++) {
      const shaded = color(channel, x, y) * light;
      scene.data[byte + channel] = lerp(scene.data[byte + channel], shaded, smoothstep(0.3, 0.9, share));
    }
  });
}

/** For each column, the lowest row that hair reaches there or further from the `middle`. */
function lowestRows(hair: Uint8Array, width: number, middle: number): Int32Array {
  const lowest = new Int32Array(width);
  hair.forEach((isHair, index) => {
    if (isHair) lowest[index % width] = index / width;
  });
  for (let x = 1; x < middle; x++) lowest[x] = Math.max(lowest[x], lowest[x - 1]);
  for (let x = width - 2; x >= middle; x--) lowest[x] = Math.max(lowest[x], lowest[x + 1]);
  return lowest;
}
