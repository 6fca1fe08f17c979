import {
  argMin,
  centroid,
  direction,
  distance,
  dot,
  median,
  move,
  nearestOnLine,
  perpendicular,
  point,
  resample,
  type Point,
} from '../../geometry/index.ts';
import { components, type Mask } from '../../image/index.ts';
import { soften } from '../edges.ts';
import { labelAt } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import { endOf } from '../measure/limb.ts';
import {
  Label,
  ROWS_PER_TORSO,
  SECTIONS_PER_BONE,
  type Arm,
  type ColorPatch,
  type Figure,
} from '../types.ts';
import { colorPatch, inView, nearMask, NOWHERE, shapeIn, type View } from '../view.ts';

/** In body units. */
const HALF_WIDTH = 0.011;
const HAND_REACH = 0.28;
const FORESHORTENED = 0.36;
const STUB_LENGTH = 0.12;
const OVERLAP = 0.03;
/** In square body units: the most that the top of a bag can cover and still be the start of a strap. */
const THIN_STUB = 0.007;
/** The downward part of its direction. */
const RAISED_FOREARM = 0.75;
const SHADE = 0.8;

/** A strap over the old clothes goes with them, so a bag that no hand holds gets a new one, up to the shoulder. */
export function drawStrap(view: View, figure: Figure, bags: Mask): ColorPatch {
  const { unit, box, labels, picture } = view;
  const none = { ...NOWHERE, data: new Uint8Array() };
  const [bag] = components(bags);
  if (!bag) return none;
  // Components start at their topmost pixel.
  const top = point((bag.pixels[0] % box.width) + box.left, Math.floor(bag.pixels[0] / box.width) + box.top);
  const isHeld = figure.arms.some((arm) => carries(arm, top, unit));
  const anchors = figure.shoulders.map(({ middle }) => middle);
  if (
    isHeld ||
    top.y < Math.min(anchors[0].y, anchors[1].y) + OVERLAP * unit ||
    top.y > figure.torso[ROWS_PER_TORSO].centre.y
  )
    return none;

  const stub = pointsNear(labels, [Label.bag], inView(view, top), STUB_LENGTH * unit).map(({ x, y }) =>
    point(x + box.left, y + box.top),
  );
  const pointing = stub.length < THIN_STUB * unit ** 2 ? direction(centroid(stub), top) : point(0, -1);
  const shoulder = anchors[argMin(anchors.map((anchor) => -dot(direction(top, anchor), pointing)))];
  const crossed = resample([top, shoulder], 20).map((at) => labelAt(labels, inView(view, at)));
  // A strap that hangs beside the body is still in the picture.
  if (crossed.filter((label) => label === Label.background).length > 2) return none;
  const band = shapeIn(
    view,
    ribbon(move(top, direction(shoulder, top), OVERLAP * unit), shoulder, HALF_WIDTH * unit),
  );
  const color = [0, 1, 2].map(
    (channel) =>
      SHADE *
      median(stub.map(({ x, y }) => picture.data[3 * ((y - box.top) * box.width + x - box.left) + channel])),
  );
  return nearMask(view, band, 3, (near, part) => {
    return colorPatch(
      near,
      { ...near.picture, data: near.picture.data.map((_, byte) => color[byte % 3]) },
      soften(part),
    );
  });
}

/** In the hand, or over a raised forearm. */
function carries(arm: Arm, top: Point, unit: number): boolean {
  const [elbow, wrist] = [arm.sections[SECTIONS_PER_BONE].centre, endOf(arm).centre];
  const isRaised =
    direction(elbow, wrist).y < RAISED_FOREARM || distance(elbow, wrist) < FORESHORTENED * unit;
  return nearestOnLine(isRaised ? [elbow, wrist] : [wrist], top).distance < HAND_REACH * unit;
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
