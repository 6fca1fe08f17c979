/** Hands that the old bottoms hid, on arms whose sleeves stay. */
import { armLabel, BOTTOMS } from '../../body/labels.ts';
import { asPhotographed, headingOf } from '../../body/measure/hand.ts';
import { bareCount, endOf } from '../../body/measure/limb.ts';
import { pointsNear } from '../../body/measure/nearby.ts';
import { CUT_OFF, HALF_A_HAND } from '../../body/scene/hiddenHands.ts';
import { showsForearm } from '../../body/scene/zones.ts';
import { Label, type Arm, type Body, type ColorPatch, type Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import {
  argMax,
  boxAround,
  cross,
  dot,
  linspace,
  move,
  padBox,
  point,
  SIDE_SIGN,
  similarity,
  type Box,
  type Point,
} from '../../geometry/index.ts';
import { warpPixels } from '../../image/index.ts';
import { jointDistance, limbLength } from '../fit/anatomy.ts';
import { shareShowing, showsAt } from '../fit/worn.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, labelled, outside, softened, under, widened } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { below, limbBeyond } from './zones.ts';

/** In body units. */
const HAND = { from: 0.04, to: 0.24, halfWidth: 0.04, reach: 0.34, room: 0.4 };
const INTO_CUFF = 0.1;
const BESIDE = 0.02;
const CUFF_SHADE = { sigma: 0.025, depth: 0.9 };
const FADE = 0.015;
/** In radii of the arm. */
const ROOM = 3;
/** The share of a hand that may lie on the old bottoms, without them being what hid it. */
const LEAST_HIDDEN = 0.4;
const STAYING = { labels: [Label.bag, Label.outer], most: 0.25 };
/** In square body units: less of a hand is a speck, and more passes for a whole one. */
const GLIMPSE = { least: 0.001, most: 0.013 };
/** The downward part of a forearm's direction. */
const HANGING = 0.8;

/** What shows of a hand that was given up. It is labelled as a scarf, and stays with the top. */
function glimpseOf(body: Body, arm: Limb): Point[] {
  const points = pointsNear(labelsOf(body), [Label.scarf], endOf(arm).centre, HAND.reach * body.unit);
  return points.length > GLIMPSE.least * body.unit ** 2 ? points : [];
}

/** A sleeve that went into a pocket ends at its mouth, wherever the pose has the wrist. */
function wristOf(arm: Arm): Point {
  const { centre, radius } = endOf(arm);
  return arm.knuckles && !arm.photographed
    ? move(arm.knuckles.centre, headingOf(arm), -1.5 * radius)
    : centre;
}

function wasBehindBottoms(body: Body, arm: Arm): boolean {
  const [centre, { outward }] = [wristOf(arm), endOf(arm)];
  const hand = linspace(HAND.from, HAND.to, 6).flatMap((past) =>
    [-1, 0, 1].map((aside) =>
      move(move(centre, headingOf(arm), past * body.unit), outward, aside * HAND.halfWidth * body.unit),
    ),
  );
  return (
    shareShowing(body, hand, BOTTOMS) > LEAST_HIDDEN &&
    shareShowing(body, hand, STAYING.labels) < STAYING.most
  );
}

/** The wrist of a hand whose outer edge showed beside the bottoms; null if the `glimpse` is anything else. */
function wristBeside(body: Body, arm: Limb, glimpse: Point[]): Point | null {
  const [{ centre, outward, radius }, { unit }] = [endOf(arm), body];
  const fingertips = glimpse[glimpse.length - 1].y;
  const most = unit * Math.min(GLIMPSE.most * unit, HALF_A_HAND * (fingertips - glimpse[0].y));
  if (glimpse.length > most || headingOf(arm).y < HANGING) return null;
  const inwards = glimpse.map((at) => move(at, outward, -BESIDE * unit));
  if (shareShowing(body, inwards, BOTTOMS) < CUT_OFF) return null;
  const atCuff = glimpse.filter(({ y }) => y < glimpse[0].y + 2 * BESIDE * unit);
  const { x, y: cuff } = move(atCuff[argMax(atCuff.map((at) => dot(at, outward)))], outward, -radius);
  // A long cuff hides the wrist, and what shows below it may reach to the fingertips.
  return point(x, Math.min(cuff, Math.max(centre.y, fingertips - HAND.to * unit)));
}

/** The forearm and hand that were drawn for an arm, turned as the photo has it, and moved to `wrist`. */
function skinAt(body: Body, seen: Limb, wrist: Point): ColorPatch {
  const [drawn, skin] = [body.arms[seen.side], body.bare.arms[seen.side]];
  const [from, to] = [headingOf(drawn), headingOf(seen)];
  const ends = SIDE_SIGN.map((sign) => move(wrist, to, sign * HAND.room * body.unit));
  const box = padBox(boxAround(ends), ROOM * endOf(seen).radius, body);
  const within = ({ left, top }: Box, { x, y }: Point) => point(x - left, y - top);
  const turn = Math.atan2(cross(from, to), dot(from, to));
  const map = similarity(within(skin, endOf(drawn).centre), within(box, wrist), 1, turn);
  return { ...box, data: warpPixels({ ...skin, channels: 4 }, map, box, 0).data };
}

/** The far arm does, and one whose cuff the old bottoms hid too. */
const passesBehind = (body: Body, arm: Arm): boolean =>
  arm.far || (Boolean(arm.photographed) && showsAt(body, [endOf(arm).centre], [Label.legwear, Label.skirt]));

const leavesPocketBare = (arm: Arm): boolean => Boolean(arm.lostPocket && bareCount(arm, 1.7, 2));

const isFreed = (body: Body, arm: Arm): boolean =>
  leavesPocketBare(arm) || (showsForearm(body, arm) && wasBehindBottoms(body, arm));

const handlessArms = (body: Body): Arm[] =>
  asPhotographed(body).arms.filter(({ handDrawn, pocket }) => handDrawn && !pocket);

/** Before the new bottoms: completes a hand that passes behind them, or one of which only an edge showed beside the old ones. */
export function layerHandsBehind(canvas: Canvas, body: Body): void {
  for (const arm of handlessArms(body)) {
    const glimpse = glimpseOf(body, arm);
    const wrist = glimpse.length
      ? wristBeside(body, arm, glimpse)
      : passesBehind(body, arm) && isFreed(body, arm) && wristOf(arm);
    if (wrist)
      canvas.paint(skinAt(body, arm, wrist), { only: anyOf(under(body.outfit.lowerArea), below(wrist.y)) });
  }
}

/** After them: ends an arm in a drawn hand, if nothing showed of it and no pocket is left to hide it. */
export function layerHandsInFront(canvas: Canvas, body: Body): void {
  const { upper, lowerArea } = body.outfit;
  for (const arm of handlessArms(body)) {
    if (passesBehind(body, arm) || glimpseOf(body, arm).length || !isFreed(body, arm)) continue;
    const forearm = allOf(limbBeyond(body, arm, jointDistance(arm)), under(lowerArea));
    const hand = limbBeyond(body, arm, limbLength(arm) - INTO_CUFF * body.unit, FADE);
    const ownSkin = leavesPocketBare(arm) ? hand : widened(labelled(body, [armLabel(arm.side)]), 1);
    const offSleeve = anyOf(outside(under(upper)), ownSkin);
    const skin = skinAt(body, arm, wristOf(arm));
    canvas.paint(skin, {
      only: allOf(anyOf(forearm, hand), offSleeve),
      shadow: SHADOW.hand,
      shadowOnly: under(lowerArea),
    });
    const byCuff = softened(outside(offSleeve), CUFF_SHADE.sigma * body.unit);
    canvas.darkenIn(skin, allOf(byCuff, under(skin), hand, offSleeve), CUFF_SHADE.depth);
  }
}
