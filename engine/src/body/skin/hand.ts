import {
  clamp,
  lerp,
  linspace,
  mean,
  median,
  smoothstep,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { boundsOf, lumaOf, planeOf, threshold, valuesIn, type Plane, type Rgb } from '../../image/index.ts';
import { endOf } from '../measure/limb.ts';
import type { Arm } from '../types.ts';
import { inView, type View } from '../view.ts';
import { sideLight } from './camera.ts';
import { UNCHARTED, type Chart } from './chart.ts';
import { perChannel } from './complexion.ts';
import { closest, coverageOf, shadingOf, unlikeness, type DonorEntry } from './donors.ts';
import { HAND_SPAN, handFrame, onHand } from './handFrame.ts';
import { onTexture } from './limbEnd.ts';
import type { SkinSource } from './limbs.ts';
import type { HandTile } from './otherHand.ts';
import { paintSkin, type Painting } from './paint.ts';
import { sampleChart, shadeSkin } from './texture.ts';
import { handTraits } from './traits.ts';

/** Where a hand's wrist crosses its tile, and its radius in the tile's body units. */
type Wrist = { middle: number; radius: number };

/** In body units from the wrist: the forearm gives way to the hand between the first two, which is its own by the last. */
const JOIN = { from: -0.06, to: -0.01, palm: 0.08 };
/** On the arm's chart: the same place, and the forearm whose tone a hand takes. */
const ARM_JOIN = 0.95;
const FOREARM = linspace(0.7, ARM_JOIN, 6);
/** In half-widths of the wrist. */
const ASIDES = linspace(-0.7, 0.7, 7);
/** A hanging hand, in body units and square body units. Its area grows with the wrist's radius. */
const SIZE = { area: 0.032, longest: 0.305, usualWrist: 0.046, stoutest: 1.3 };
/** A relaxed hand does not go on in line with a slanted forearm: it sinks by this share of the slant. */
const DROOP = 0.55;
/** In levels: a hanging hand turns further from the sky than its arm, and is pinker. */
const HAND_SHADE = [0.12, 0.17, 0.11];
/** In levels: skin between these tones begins to burn out, and a hand is dimmed so that its fingers still show. */
const PALE = { tones: [-0.7, 0.4], shade: 0.4 } as const;
const MODELLING = 1.1;
const LIGHT_SHARE = 0.8;

const TILE_LENGTH = HAND_SPAN.above + HAND_SPAN.below;
const alongTile = (fromWrist: number) => (fromWrist + HAND_SPAN.above) / TILE_LENGTH;

/** The corners of the hand that `withHand` draws. */
export const roomForHand = (arm: Arm, unit: number): Point[] =>
  [0, 1].flatMap((across) => [0, 1].map((along) => onHand(arm, unit, across, along)));

function wristOf(coverage: Plane): Wrist {
  const places = linspace(0, 1, coverage.width).filter(
    (across) => sampleChart(coverage, across, alongTile((JOIN.from + JOIN.to) / 2)) > 0.5,
  );
  return { middle: mean(places), radius: (HAND_SPAN.halfWidth * places.length) / coverage.width };
}

function handChart(view: View, arm: Arm, { middle, radius }: Wrist, scale: number): Chart {
  const { wrist, down, right } = handFrame(arm);
  const [atWrist, size] = [endOf(arm).radius / radius, scale * view.unit];
  const origin = inView(view, wrist);
  const measure = (axis: Point, x: number, y: number) => (x - origin.x) * axis.x + (y - origin.y) * axis.y;
  const along = planeOf(view.box, (_, x, y) => alongTile(measure(down, x, y) / size));
  const across = planeOf(view.box, (_, x, y) => {
    const past = measure(down, x, y);
    // Its wrist is as wide as the arm's, or there would be a step.
    const onPalm = smoothstep(JOIN.from, JOIN.palm, past / view.unit);
    const sunk = DROOP * right.y * Math.max(0, past) * onPalm;
    return middle + (measure(right, x, y) - sunk) / lerp(atWrist, size, onPalm) / (2 * HAND_SPAN.halfWidth);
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

export function donorHand({ figure, donors, complexion, light }: SkinSource, arm: Arm): HandTile {
  const closestFor = (side: Side, hands: DonorEntry[]) => {
    const traits = handTraits(figure, { ...complexion, light: sideLight(light) }, side);
    return closest(hands, (hand) => unlikeness(hand, traits));
  };
  // Nobody holds both hands exactly alike.
  const left = closestFor(0, donors.hands);
  const donor = arm.side
    ? closestFor(
        1,
        donors.hands.filter((hand) => hand !== left),
      )
    : left;
  const lightAt = (across: number) => LIGHT_SHARE * sideLight(light) * across;
  const coverage = coverageOf(donors, donor, arm.side === 0);
  const stoutness = clamp(endOf(arm).radius / figure.unit / SIZE.usualWrist, 1, SIZE.stoutest);
  const { height } = boundsOf(coverage, 0.5) ?? coverage;
  const donorLength = (TILE_LENGTH * height) / coverage.height - HAND_SPAN.above;
  const pastWrist = coverage.data.subarray(coverage.width * Math.round(alongTile(0) * coverage.height));
  const donorArea = mean(pastWrist) * 2 * HAND_SPAN.halfWidth * HAND_SPAN.below;
  return {
    skin: shadeSkin(
      shadingOf(donors, donor, arm.side === 0),
      { ...complexion, contrast: MODELLING * complexion.contrast },
      [0, 0, 0],
      lightAt,
    ),
    coverage,
    scale: Math.sqrt(stoutness) * Math.min(Math.sqrt(SIZE.area / donorArea), SIZE.longest / donorLength),
  };
}

/** In place: the whole hand takes the tone of the `forearm`, and its wrist the light and shade where they meet. */
function matchForearm({ skin, coverage }: HandTile, { middle, radius }: Wrist, forearm: Rgb): void {
  const [hand, halfWidth] = [threshold(coverage), radius / (2 * HAND_SPAN.halfWidth)];
  const onArm = (channel: number, aside: number, along: number) =>
    sampleChart(forearm[channel], 0.5 + aside / 2, onTexture(along));
  const tone = perChannel((channel) =>
    median(FOREARM.flatMap((along) => ASIDES.map((aside) => onArm(channel, aside, along)))),
  );
  const dimming = PALE.shade * smoothstep(...PALE.tones, lumaOf(...tone));
  skin.forEach((plane, channel) => {
    const overall = tone[channel] - dimming - HAND_SHADE[channel] - median(valuesIn(plane, hand));
    const atJoin = mean(
      ASIDES.map(
        (aside) =>
          onArm(channel, aside, ARM_JOIN) -
          sampleChart(plane, middle + halfWidth * aside, alongTile(JOIN.to)),
      ),
    );
    plane.data.forEach((level, cell) => {
      const onPalm = smoothstep(alongTile(JOIN.to), alongTile(2 * JOIN.palm), cell / plane.data.length);
      plane.data[cell] = level + lerp(atJoin, overall, onPalm);
    });
  });
}

/** Ends the painted `forearm` in a hand, in the colours of its `texture`. */
export function withHand(
  view: View,
  arm: Arm,
  forearm: Painting,
  texture: Rgb,
  hand: HandTile,
  grain: number,
): Painting {
  const wrist = wristOf(hand.coverage);
  matchForearm(hand, wrist, texture);
  const chart = handChart(view, arm, wrist, hand.scale);
  const [from, to] = [alongTile(JOIN.from), alongTile(JOIN.to)];
  const { across, along, depth } = chart;
  const drawn = planeOf(view.box, (index) =>
    depth.data[index] > 0
      ? sampleChart(hand.coverage, across.data[index], along.data[index]) *
        smoothstep(0, from, along.data[index])
      : 0,
  );
  const real = planeOf(
    view.box,
    (index) =>
      forearm.coverage.data[index] * (depth.data[index] > 0 ? smoothstep(to, from, along.data[index]) : 1),
  );
  return paintSkin(forearm.picture, chart, hand.skin, { drawn, real }, grain);
}
