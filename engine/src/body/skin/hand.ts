import { clamp, lerp, linspace, mean, smoothstep, type Point } from '../../geometry/index.ts';
import { planeOf, type Plane, type Rgb } from '../../image/index.ts';
import { endOf } from '../measure/limb.ts';
import type { Arm } from '../types.ts';
import { inView, type View } from '../view.ts';
import { sideLight } from './camera.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import { closest, coverageOf, shadingOf, unlikeness } from './donors.ts';
import { HAND_SPAN, handFrame, onHand } from './handFrame.ts';
import type { SkinSource } from './limbs.ts';
import type { HandTile } from './otherHand.ts';
import { paintSkin, type Painting } from './paint.ts';
import { sampleChart, shadeSkin } from './texture.ts';
import { handTraits } from './traits.ts';

/** In body units from the wrist: the forearm gives way to the hand between these. */
const JOIN = { from: -0.055, middle: -0.025, to: -0.005 };
/** On the arm's chart, the same place. */
const ARM_JOIN = 0.96;
const PALM = 0.12;
const SIZES = { least: 0.9, most: 1.07 };
const LIGHT_SHARE = 0.8;

const alongTile = (fromWrist: number) => (fromWrist + HAND_SPAN.above) / (HAND_SPAN.above + HAND_SPAN.below);

/** The corners of the hand that `withHand` draws. */
export const roomForHand = (arm: Arm, unit: number): Point[] =>
  [0, 1].flatMap((across) => [0, 1].map((along) => onHand(arm, unit, across, along)));

/** Where a hand's wrist crosses its tile, and its radius in body units. */
function wristOf(coverage: Plane): { middle: number; radius: number } {
  const places = linspace(0, 1, coverage.width).filter(
    (across) => sampleChart(coverage, across, alongTile(JOIN.middle)) > 0.5,
  );
  return { middle: mean(places), radius: (HAND_SPAN.halfWidth * places.length) / coverage.width };
}

function handChart(view: View, arm: Arm, coverage: Plane): Chart {
  const { wrist, down, right } = handFrame(arm);
  const { middle, radius } = wristOf(coverage);
  const atWrist = endOf(arm).radius / radius;
  const size = view.unit * clamp(atWrist / view.unit, SIZES.least, SIZES.most);
  const origin = inView(view, wrist);
  const measure = (axis: Point, x: number, y: number) => (x - origin.x) * axis.x + (y - origin.y) * axis.y;
  const along = planeOf(view.box, (_, x, y) => alongTile(measure(down, x, y) / size));
  const across = planeOf(view.box, (_, x, y) => {
    // Its wrist is as wide as the arm's, or there would be a step.
    const breadth = lerp(atWrist, size, smoothstep(0, PALM * view.unit, measure(down, x, y)));
    return middle + measure(right, x, y) / breadth / (2 * HAND_SPAN.halfWidth);
  });
  const isOnTile = (index: number) =>
    Math.max(Math.abs(across.data[index] - 0.5), Math.abs(along.data[index] - 0.5)) < 0.5;
  return {
    box: view.box,
    across,
    along,
    depth: planeOf(across, (index) => (isOnTile(index) ? 1 : UNCHARTED)),
  };
}

export function donorHand({ figure, donors, complexion, light }: SkinSource, { side }: Arm): HandTile {
  const wanted = handTraits(figure, { ...complexion, light: sideLight(light) }, side);
  const donor = closest(donors.hands, (hand) => unlikeness(hand, wanted));
  const lightAt = (across: number) => LIGHT_SHARE * sideLight(light) * across;
  return {
    skin: shadeSkin(shadingOf(donors, donor, side === 0), complexion, [0, 0, 0], lightAt),
    coverage: coverageOf(donors, donor, side === 0),
  };
}

/** Ends the painted `forearm` in a hand, in the colour that its `texture` has at the wrist. */
export function withHand(
  view: View,
  arm: Arm,
  forearm: Painting,
  texture: Rgb,
  { skin, coverage }: HandTile,
  grain: number,
): Painting {
  const { middle } = wristOf(coverage);
  skin.forEach((plane, channel) => {
    const steps = linspace(-1, 1, 7).map(
      (aside) =>
        sampleChart(texture[channel], 0.5 + 0.35 * aside, ARM_JOIN) -
        sampleChart(plane, middle + 0.08 * aside, alongTile(JOIN.to)),
    );
    const step = mean(steps);
    plane.data.forEach((level, cell) => (plane.data[cell] = level + step));
  });

  const chart = handChart(view, arm, coverage);
  const [from, to] = [alongTile(JOIN.from), alongTile(JOIN.to)];
  const { across, along, depth } = chart;
  const drawn = planeOf(view.box, (index) =>
    depth.data[index] > 0
      ? sampleChart(coverage, across.data[index], along.data[index]) * smoothstep(0, from, along.data[index])
      : 0,
  );
  const real = planeOf(
    view.box,
    (index) =>
      forearm.coverage.data[index] * (depth.data[index] > 0 ? smoothstep(to, from, along.data[index]) : 1),
  );
  return paintSkin(forearm.picture, chart, skin, { drawn, real }, grain);
}
