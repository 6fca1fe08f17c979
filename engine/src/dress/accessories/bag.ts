import type { SkipReason } from '#contract';
import { palmOf } from '../../body/measure/hand.ts';
import { Label, type Body } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Bag } from '../../garment/types.ts';
import {
  SIDES,
  SIDE_SIGN,
  centroid,
  direction,
  linspace,
  mix,
  move,
  perpendicular,
  point,
  transform,
  type Affine,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { pointsIn, withLabels } from '../../image/index.ts';
import { limbLength, rowAt, sectionAt } from '../fit/anatomy.ts';
import type { Part } from '../part.ts';
import { roundness, shadingMap } from '../shade/lighting.ts';
import { ribbon, sticker } from './sticker.ts';

export type PlacedBag = { straps: Part[]; bag: Part };

/** In body units. */
const SIZE = { withHandle: 0.68, without: 0.44 };
const STRAP_HALF_WIDTH = 0.009;
const OVER_CLOTHES = 0.02;
const SMALLEST_OWN_BAG = 0.2;
/** A bag hangs turned a little, along the body's side. */
const TURNED = 0.84;
/** How straight down a forearm has to point to carry a bag. */
const HANGING = 0.85;
/** The level of the top of a bag that hangs from the shoulder. */
const SHOULDER_BAG_LEVEL = 0.85;

/** The sides on which the person carries no bag yet. */
function freeSides(body: Body): Side[] {
  const own = pointsIn(withLabels(labelsOf(body), Label.bag));
  if (own.length < (SMALLEST_OWN_BAG * body.unit) ** 2) return [...SIDES];
  const { centre, halfWidth } = rowAt(body, 1);
  const aside = centroid(own).x - centre.x;
  return Math.abs(aside) < 0.5 * halfWidth ? [] : [aside > 0 ? 0 : 1];
}

/** A shop lights a bag from all round; in a scene it darkens towards its sides and its base. */
const bulge = ({ light }: Body) =>
  shadingMap(
    { width: 16, height: 8 },
    (along) => (across) => 0.7 * roundness(across, light.side) - 0.4 * along ** 2,
  );

function hanging(body: Body, { box, grip }: Bag, from: Point, to: Point): Affine {
  const zoom = ((grip ? SIZE.withHandle : SIZE.without) * body.unit) / Math.sqrt(box.width * box.height);
  return {
    xx: TURNED * zoom,
    xy: 0,
    dx: to.x - TURNED * zoom * from.x,
    yx: 0,
    yy: zoom,
    dy: to.y - zoom * from.y,
  };
}

function fromShoulder(body: Body, bag: Bag, side: Side): PlacedBag {
  const { left, top, width, height } = bag.box;
  const { centre, across, halfWidth } = rowAt(body, SHOULDER_BAG_LEVEL);
  const map = hanging(
    body,
    bag,
    point(left + width / 2, top),
    move(centre, across, 0.85 * SIDE_SIGN[side] * halfWidth),
  );
  const { middle, tip } = body.shoulders[side];
  const straps = [0.1, 0.9].map((share) => {
    const end = transform(map, point(left + share * width, top + 0.2 * height));
    const start = move(mix(middle, tip, 0.2), point(0, -1), OVER_CLOTHES * body.unit);
    // A strap bows over the chest.
    const bow = perpendicular(direction(start, end));
    const line = linspace(0, 1, 12).map((along) =>
      move(
        mix(start, end, along),
        bow,
        -SIDE_SIGN[side] * 0.025 * body.unit * Math.sin(Math.PI * along ** 0.6),
      ),
    );
    return ribbon(
      bag.cloth,
      point(left + 0.2 * width, top + 0.3 * height),
      line,
      STRAP_HALF_WIDTH * body.unit,
      -0.6,
    );
  });
  return { straps, bag: sticker(bag.cloth, map, bulge(body)) };
}

/** A bag with a handle goes into the lowest free hand, and any other over a shoulder. */
export function placeBag(body: Body, bag: Bag): PlacedBag | SkipReason {
  const sides = freeSides(body);
  if (!sides.length) return 'no_room';
  const [hand] = sides
    .map((side) => body.arms[side])
    .filter((arm) => arm.handVisible && sectionAt(arm, limbLength(arm)).heading.y > HANGING)
    .map((arm) => move(palmOf(arm, body.unit), point(0, 1), 0.04 * body.unit))
    .sort((a, b) => b.y - a.y);
  if (hand && bag.grip)
    return { straps: [], bag: sticker(bag.cloth, hanging(body, bag, bag.grip, hand), bulge(body)) };
  return fromShoulder(body, bag, sides.find((side) => !body.arms[side].far) ?? sides[0]);
}
