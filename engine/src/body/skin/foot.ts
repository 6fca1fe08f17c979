import {
  boxAround,
  centroid,
  clamp,
  mix,
  move,
  padBox,
  point,
  SIDE_SIGN,
  smoothstep,
  type Box,
  type Size,
} from '../../geometry/index.ts';
import { newMask, paste, type Pixels, type Triple } from '../../image/index.ts';
import { GARMENTS, labelAt } from '../labels.ts';
import { footPoints, SMALLEST_SHOE } from '../measure/feet.ts';
import { endOf } from '../measure/limb.ts';
import { medianColor } from '../parse/colors.ts';
import { Label, type ColorPatch, type Figure, type Limb } from '../types.ts';
import { labelsOf } from '../view.ts';
import { coneChart, type Cone } from './chart.ts';

/** What long trousers or a long skirt hid of a foot, which must be there once they are gone. */
export type HiddenFoot = {
  /** The leg's skin carries on to here, inside the shoe. */
  instep: Cone;
  /** A plain flat shoe, when too little shows of the person's own. */
  shoe: { heel: Cone; toe: Cone; color: Triple } | null;
};

/** In body units, and square body units. */
const WHOLE_SHOE = 0.014;

const SHOE_RADIUS = { heel: 0.06, toe: 0.082 };
const HEEL_DROP = 0.1;
const TOE_DROP = 0.215;
const TURNOUT = 0.03;
const FARTHEST_TOE = 0.16;
const UNKNOWN_SHOE: Triple = [38, 34, 34];
const FLOOR_SHADOW = 0.45;

export function hiddenFoot(photo: Pixels, figure: Figure, leg: Limb): HiddenFoot {
  const { unit, feet } = figure;
  const labels = labelsOf(figure);
  const { centre: ankle, radius } = endOf(leg);
  const seen = footPoints(labels, feet, leg.side, unit);
  const isSeen = seen.length > SMALLEST_SHOE * unit ** 2;
  const isCovered = GARMENTS.includes(labelAt(labels, ankle));
  if (seen.length > WHOLE_SHOE * unit ** 2 || !isCovered) {
    return {
      instep: { centre: isSeen ? mix(ankle, centroid(seen), 0.85) : ankle, radius: 1.15 * radius },
      shoe: null,
    };
  }
  const guess = isSeen
    ? centroid(seen)
    : point(feet[leg.side].toe.x + SIDE_SIGN[leg.side] * TURNOUT * unit, ankle.y + TOE_DROP * unit);
  const toe = point(
    clamp(guess.x, ankle.x - FARTHEST_TOE * unit, ankle.x + FARTHEST_TOE * unit),
    guess.y - 0.025 * unit,
  );
  const heel = point(ankle.x, Math.min(toe.y, ankle.y + HEEL_DROP * unit));
  const leather = seen.filter((at) => labelAt(labels, at) === Label.shoes);

  return {
    instep: { centre: mix(ankle, toe, 0.58), radius: SHOE_RADIUS.heel * unit },
    shoe: {
      heel: { centre: heel, radius: SHOE_RADIUS.heel * unit },
      toe: { centre: toe, radius: SHOE_RADIUS.toe * unit },
      color: leather.length ? medianColor(photo, leather) : UNKNOWN_SHOE,
    },
  };
}

/** The leg with the shoe, and its shadow on the floor, behind its skin. */
export function withShoe(
  bare: ColorPatch,
  { heel, toe, color }: NonNullable<HiddenFoot['shoe']>,
  photo: Size,
): ColorPatch {
  const corners = [point(bare.left, bare.top), point(bare.left + bare.width, bare.top + bare.height)];
  const reach = [-1, 1].map((sign) => move(toe.centre, point(1, 1), 1.6 * sign * toe.radius));
  const leg = widened(bare, padBox(boxAround([...corners, ...reach]), 0.5 * toe.radius, photo));
  const { across, along, depth } = coneChart(leg, heel, toe);
  const drop = Math.round(0.2 * toe.radius) * leg.width;
  for (let index = drop; index < depth.data.length; index++) {
    const cover = smoothstep(-0.9, 0.9, depth.data[index]);
    const shadow =
      FLOOR_SHADOW *
      smoothstep(-0.3 * toe.radius, 0.3 * toe.radius, depth.data[index - drop]) *
      smoothstep(0, 0.6, along.data[index - drop]);
    const behind = cover + shadow * (1 - cover);
    if (behind < 0.01) continue;
    const bulge = smoothstep(0, toe.radius, depth.data[index]);
    const gloss = 38 * bulge ** 3 * smoothstep(0.7, 0.35, across.data[index]);
    const skin = leg.data[4 * index + 3] / 255;
    const alpha = skin + behind * (1 - skin);
    for (let channel = 0; channel < 3; channel++) {
      const shoe = Math.min(255, color[channel] * (0.62 + 0.42 * bulge) + gloss);
      leg.data[4 * index + channel] =
        (leg.data[4 * index + channel] * skin + shoe * cover * (1 - skin)) / alpha;
    }
    leg.data[4 * index + 3] = 255 * alpha;
  }
  return leg;
}

function widened(patch: ColorPatch, box: Box): ColorPatch {
  const inBytes = ({ width, height }: Size) => ({ width: 4 * width, height });
  const place = { ...inBytes(patch), left: 4 * (patch.left - box.left), top: patch.top - box.top };
  return { ...box, data: paste(newMask(inBytes(box)), { ...inBytes(patch), data: patch.data }, place).data };
}
