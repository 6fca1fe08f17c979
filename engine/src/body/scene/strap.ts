import {
  centroid,
  direction,
  distance,
  move,
  perpendicular,
  point,
  type Point,
} from '../../geometry/index.ts';
import { grow, intersect, newMask, threshold, union, type Triple } from '../../image/index.ts';
import { soften } from '../edges.ts';
import { medianColor } from '../parse/colors.ts';
import type { ColorPatch } from '../types.ts';
import { colorPatch, inView, nearMask, shapeIn, type View } from '../view.ts';
import type { Strap } from './carrying.ts';

/** In body units. */
const HALF_WIDTH = 0.01;
const OVERLAP = 0.03;
const RIM = 0.1;
const SHADE = 0.75;

/** A strap over the old clothes goes with them, so a bag that no hand holds gets a new one in its own colour. */
export function drawStraps(view: View, straps: Strap[]): ColorPatch {
  const { unit, picture, labels } = view;
  const ribbons = straps.flatMap((strap) =>
    endsOf(strap, unit).map((end) => {
      const start = move(end, direction(strap.anchor, end), OVERLAP * unit);
      const shape = shapeIn(view, ribbon(start, strap.anchor, HALF_WIDTH * unit));
      // Against the scene, the real handles are still there.
      return strap.isHandle ? intersect(shape, grow(threshold(labels, 0), OVERLAP * unit)) : shape;
    }),
  );
  const color: Triple = medianColor(
    picture,
    straps.flatMap(({ body }) => body.map((at) => inView(view, at))),
  );
  return nearMask(view, union(newMask(labels), ...ribbons), 3, (near, part) => {
    const data = near.picture.data.map((_, byte) => SHADE * color[byte % 3]);
    return colorPatch(near, { ...near.picture, data }, soften(part));
  });
}

/** A strap goes on from what shows of it. Without that, it meets the bag's rim: a handle in two places. */
function endsOf({ whole: [top], body, isHandle }: Strap, unit: number): Point[] {
  if (isHandle && distance(top, body[0]) > RIM * unit) return [top];
  const rim = body.filter(({ y }) => y < body[0].y + RIM * unit).sort((a, b) => a.x - b.x);
  const middle = centroid(rim);
  if (!isHandle) return [middle];
  return [0.15, 0.85].map((share) => point(rim[Math.floor(share * rim.length)].x, middle.y));
}

function ribbon(from: Point, to: Point, halfWidth: number): Point[] {
  const across = perpendicular(direction(from, to));
  return [
    move(from, across, halfWidth),
    move(to, across, halfWidth),
    move(to, across, -halfWidth),
    move(from, across, -halfWidth),
  ];
}
