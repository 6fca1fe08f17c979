import { boxAround, lerp, move, nearestOnLine, padBox, point, smoothstep } from '../../geometry/index.ts';
import { blur, complement, distanceTo, planeOf, sample, type Mask, type Plane } from '../../image/index.ts';
import type { Arm, Figure, Light } from '../types.ts';
import { inView, type View } from '../view.ts';

/** Log brightness, and reach in body units: skin turns from the light at its outline, and lies in the shade of the jaw. */
const RIM = { depth: 0.2, skylight: 0.08, reach: 0.06 };
/** In pixels: right at the outline, the steps of its pixels would swing the slope. */
const STEADY = 3;
const UNDER_JAW = { depth: 0.3, reach: 0.04 };
/** The head's own shadow: how far it falls down and, for each unit of side light, aside; its blur in soft light and hard. */
const HEAD_SHADOW = { depth: [0.15, 0.6], drop: 0.06, aside: 0.1, sigma: [0.02, 0.008] } as const;
/** The fold between arm and chest: its ends as [section, radii inwards], then its width at each in body units. */
const ARMPIT = {
  ends: [
    [1, 1.25],
    [8, 1],
  ],
  widths: [0.03, 0.013],
  depth: 0.75,
} as const;

/** What follows this person's own outline and jaw, in log brightness. */
export function trunkShade(
  view: View,
  { arms }: Figure,
  shape: Mask,
  head: Mask,
  { side, hardness }: Light,
): Plane {
  const { labels, unit } = view;
  const shadow = blur(head, lerp(...HEAD_SHADOW.sigma, hardness) * unit);
  const [aside, drop] = [HEAD_SHADOW.aside * side * unit, HEAD_SHADOW.drop * unit];
  const toEdge = distanceTo(complement(shape)).data;
  const toHead = distanceTo(head).data;
  const nearness = (length: number, reach: number) => Math.max(0, 1 - length / (reach * unit)) ** 2;
  const belowTop = new Float32Array(shape.width);
  const shade = planeOf(labels, (index, x, y) => {
    if (!shape.data[index]) return (belowTop[x] = 0);
    // An edge that is as near straight up as any other way faces the sky, and is lit.
    const facesUp = smoothstep(0.55, 0.9, (toEdge[index] + STEADY) / (++belowTop[x] + STEADY));
    return (
      lerp(-RIM.depth, RIM.skylight, facesUp) * nearness(toEdge[index], RIM.reach) -
      UNDER_JAW.depth * nearness(toHead[index], UNDER_JAW.reach) -
      lerp(...HEAD_SHADOW.depth, hardness) * sample(shadow, x + aside, y - drop)
    );
  });
  for (const arm of arms) foldArmpit(view, arm, shade);
  return shade;
}

/** In place. Without it, a bare shoulder and the chest are one swollen mass. */
function foldArmpit(view: View, { sections }: Arm, { width, data }: Plane): void {
  const line = ARMPIT.ends.map(([index, radii]) => {
    const { centre, outward, radius } = sections[index];
    return inView(view, move(centre, outward, -radii * radius));
  });
  const box = padBox(boxAround(line), 2 * ARMPIT.widths[0] * view.unit, view.box);
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++) {
      const { index: down, distance } = nearestOnLine(line, point(x, y));
      data[y * width + x] -=
        ARMPIT.depth * down * Math.exp(-((distance / view.unit / lerp(...ARMPIT.widths, down)) ** 2));
    }
  }
}
