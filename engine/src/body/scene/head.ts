import {
  boxAround,
  direction,
  distance,
  dot,
  padBox,
  point,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import { withLabels, type Mask } from '../../image/index.ts';
import { CLOTHES, HEADWEAR } from '../labels.ts';
import { Label, type Figure, type Head } from '../types.ts';
import { inView, type View } from '../view.ts';

const NEAR_FACE: number[] = [Label.skin, Label.accessory];
/** As shares of the way from nose to chin: this much is kept whatever its labels say, and this much unless it is cloth. */
export const SURELY_FACE = 0.55;
const FACE_CORE = 0.8;
/** In pixels: room for the cut-out's edge to fade in. */
const SOFT_EDGE = 1;
/** In half-widths of the head. */
const HEAD_REACH = 2.6;

/** Whether a point lies above the jaw line: in the lower half of an ellipse through chin and ears, or higher. */
export function faceTest({ centre, chin, halfWidth }: Head): (at: Point) => boolean {
  const down = direction(centre, chin);
  const length = dot(subtract(chin, centre), down);
  return ({ x, y }) => {
    const below = ((x - centre.x) * down.x + (y - centre.y) * down.y) / length;
    const aside = ((x - centre.x) * down.y - (y - centre.y) * down.x) / halfWidth;
    return below < 0.35 ? Math.abs(aside) < 2.2 : Math.abs(below) ** 2.3 + Math.abs(aside / 1.08) ** 2.3 < 1;
  };
}

/** In body units: hair hangs, so what is lower than this where it crosses the throat is a collar's shadow. */
const SHORTEST_LOCK = 0.07;
const THROAT = { halfWidths: 1.1, depth: 0.3 };

/** Labels here are left as the parser gave them, since all but cloth is put back from the photo. */
export const isMidFace = ({ nose, chin }: Head, at: Point): boolean =>
  distance(at, nose) <= FACE_CORE * distance(nose, chin);

/** Gives such a band back to the old top, in place. */
export function clearThroat({ labels, width, height, head, neck, unit }: Figure): void {
  const reach = THROAT.halfWidths * neck.halfWidth;
  const ends = [-reach, reach].map((aside, end) =>
    point(neck.base.x + aside, head.chin.y + end * THROAT.depth * unit),
  );
  const box = padBox(boxAround(ends), 0, { width, height });
  for (let x = box.left; x < box.left + box.width; x++) {
    for (let y = box.top + 1; y < box.top + box.height; y++) {
      const isHair = (row: number) => labels[row * width + x] === Label.hair;
      if (!isHair(y) || isHair(y - 1) || isMidFace(head, point(x, y))) continue;
      let end = y;
      while (isHair(end)) end++;
      if (end - y < SHORTEST_LOCK * unit) for (; y < end; y++) labels[y * width + x] = Label.top;
    }
  }
}

/** Face, hair and headwear: the pixels that no try-on changes. */
export function headMask(view: View, { head }: Figure): Mask {
  const { labels, box } = view;
  const mask = withLabels(labels, ...HEADWEAR);
  const isFace = faceTest(head);
  const core = FACE_CORE * distance(head.nose, head.chin) + SOFT_EDGE;
  const middle = SURELY_FACE * distance(head.nose, head.chin) + SOFT_EDGE;
  const { left, top, width, height } = padBox(
    boxAround([inView(view, head.centre)]),
    HEAD_REACH * head.halfWidth,
    box,
  );
  for (let y = top; y < top + height; y++) {
    for (let x = left, index = y * box.width + left; x < left + width; x++, index++) {
      const at = point(x + box.left, y + box.top);
      const label = labels.data[index];
      if (
        distance(at, head.nose) < (CLOTHES.includes(label) ? middle : core) ||
        (NEAR_FACE.includes(label) && isFace(at))
      )
        mask.data[index] = 1;
    }
  }
  return mask;
}
