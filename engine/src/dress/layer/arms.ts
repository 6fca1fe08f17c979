import { bareCount, endOf } from '../../body/measure/limb.ts';
import { armLabel } from '../../body/labels.ts';
import { Label, type Arm, type Body, type ColorPatch } from '../../body/types.ts';
import { boxAround, distance, move, padBox, smoothstep, type Point } from '../../geometry/index.ts';
import { LEVEL, jointDistance, limbBend, limbLength, limbTube, sectionAt } from '../fit/anatomy.ts';
import type { FittedUpper } from '../fit/upper.ts';
import { shareShowing } from '../fit/worn.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, around, inside, labelled, outside, softened, under, type Stencil } from './patch.ts';
import { insidePocket, shadePocket } from './pockets.ts';
import { SHADOW } from './shadow.ts';
import { below, between, limbBeyond } from './zones.ts';

export type DrawnSleeve = { patch: ColorPatch; forearm?: ColorPatch; reach: number };

/** In body units. */
const CUFF_OVERLAP = 0.035;
const BRACELET = 0.06;
const FADE = 0.015;
const BELOW_ARMPIT = 0.18;
const AT_ELBOW = [0.1, 0.2] as const;
const SLEEVE_GAP = 0.27;
const AROUND_FOREARM = { sigma: 0.03, depth: 0.95 };
/** In radii of the wrist. */
const HAND_RADII = 1.4;
/** An outline, in body units down the arm and radii outwards. */
const ARMHOLE = [
  [0, 1.2],
  [0.1, 0.3],
  [0.18, -0.35],
  [0.25, -0.8],
  [0.32, -1.15],
  [0.32, -3],
  [0, -3],
];

/** Innermost first. A sleeve that a longer one hides is left out. */
export function drawSleeves(body: Body, arm: Arm, uppers: FittedUpper[]): DrawnSleeve[] {
  const sleeves = uppers.flatMap((upper) => upper.sleeves?.[arm.side] ?? []);
  return sleeves
    .filter(({ reach }, layer) => sleeves.slice(layer + 1).every((over) => over.reach < reach))
    .map(({ part, forearm, reach }) => ({
      patch: renderPart(body, part),
      forearm: forearm && renderPart(body, forearm),
      reach,
    }));
}

/** Where an arm shows, if some of it passes behind the `clothes` on the trunk. */
function visiblePart(body: Body, arm: Arm, clothes: Stencil): Stencil | undefined {
  if (arm.pocket) return outside(insidePocket(body, arm, arm.pocket));
  if (!arm.far && !arm.behind) return undefined;
  const hidden = limbBeyond(body, arm, arm.far ? 0.1 * body.unit : 0.8 * jointDistance(arm), 2 * FADE);
  // A drawn hand droops out of the arm's line.
  return outside(allOf(clothes, arm.handDrawn ? anyOf(hidden, below(endOf(arm).centre.y)) : hidden));
}

/** The part of the upper arm that a sleeveless garment lies over, down to the armpit. */
function behindArmhole({ unit }: Body, arm: Arm): Point[] {
  return ARMHOLE.map(([travelled, radii]) => {
    const { centre, outward, radius } = sectionAt(arm, travelled * unit);
    return move(centre, outward, radii * radius);
  });
}

/** Carried straight back to the elbow, since the arm's own sections fan out there. */
function forearmOutline(arm: Arm): Point[] {
  const elbow = jointDistance(arm);
  const { heading } = sectionAt(arm, 1.3 * elbow);
  const tube = limbTube(arm, 1.3 * elbow, limbLength(arm), 1.05);
  const atElbow = (at: Point) => move(at, heading, -0.35 * elbow);
  return [atElbow(tube[0]), ...tube, atElbow(tube[tube.length - 1])];
}

/** The two halves of a hinged sleeve are one cloth at the elbow, so neither shades the other there. */
function awayFromElbow({ unit }: Body, arm: Arm): Stencil {
  const { centre } = sectionAt(arm, jointDistance(arm));
  return around(centre, (gap) => smoothstep(...AT_ELBOW, gap / unit));
}

/** The drawn skin from the wrist to where the real hand begins. */
function backOfHand({ unit }: Body, arm: Arm): Stencil {
  const hidden = arm.knuckles ? distance(endOf(arm).centre, arm.knuckles.centre) : 0;
  const [wrist, overlap] = [limbLength(arm), CUFF_OVERLAP * unit];
  return inside(limbTube(arm, wrist - overlap, wrist + hidden + overlap, HAND_RADII));
}

/** A raised sleeve lies on its own cloth, and only the shade all round it sets it apart from that. */
function outlineForearm(canvas: Canvas, body: Body, arm: Arm, forearm: ColorPatch, cloth: Stencil): void {
  const sigma = AROUND_FOREARM.sigma * body.unit;
  const shade = allOf(softened(under(forearm), sigma), cloth, awayFromElbow(body, arm));
  canvas.darkenIn(padBox(forearm, 2 * sigma, body), shade, AROUND_FOREARM.depth);
}

/** The arm as it hangs in front of the trunk: skin from the cuff or the armpit on, then its sleeves. */
export function layerArm(
  canvas: Canvas,
  body: Body,
  arm: Arm,
  sleeves: DrawnSleeve[],
  clothes: Stencil,
): void {
  const skin = body.bare.arms[arm.side];
  const reach = Math.max(0, ...sleeves.map((sleeve) => sleeve.reach));
  const visible = visiblePart(body, arm, clothes);
  const [armpit, cuff] = [BELOW_ARMPIT * body.unit, reach - CUFF_OVERLAP * body.unit];
  const longest = sleeves.find((sleeve) => sleeve.reach === reach);
  const bare = longest
    ? allOf(
        limbBeyond(body, arm, Math.max(cuff, armpit), cuff > armpit ? 0 : FADE),
        // The gap between a short sleeve and the trunk shows cloth, down to the sleeve's hem.
        anyOf(
          outside(clothes),
          under(longest.patch),
          limbBeyond(body, arm, Math.max(reach, SLEEVE_GAP * body.unit)),
        ),
      )
    : allOf(limbBeyond(body, arm, 0.6 * armpit, FADE), outside(inside(behindArmhole(body, arm))));
  // What the photo shows of a hand in a pocket has the true edge.
  const shown =
    visible && arm.pocket ? anyOf(visible, softened(labelled(body, [armLabel(arm.side)]), 0.7)) : visible;
  canvas.paint(skin, { only: allOf(bare, shown), shadow: SHADOW.arm, shadowOnly: outside(under(skin)) });
  canvas.restore(body.foreground.hands[arm.side]);
  for (const { patch, forearm } of sleeves) {
    canvas.paint(patch, {
      only: visible,
      shadow: SHADOW.sleeve,
      shadowOnly: limbBeyond(body, arm, 0.7 * armpit, 2 * FADE),
    });
    if (forearm) {
      outlineForearm(canvas, body, arm, forearm, anyOf(clothes, under(patch)));
      canvas.paint(skin, { only: allOf(backOfHand(body, arm), visible) });
      canvas.paint(forearm, { only: visible, shadow: SHADOW.sleeve, shadowOnly: awayFromElbow(body, arm) });
    }
  }
  shadePocket(canvas, body, arm, clothes);
  // A raised forearm passes in front of its own short sleeve or armhole.
  if (reach < jointDistance(arm) && limbBend(arm) > 1)
    canvas.paint(skin, { only: allOf(anyOf(inside(forearmOutline(arm)), backOfHand(body, arm)), visible) });
}

/** Whatever the photo shows of a hand stays in front, except by its own cuff, which shades it. */
export function layerHand(canvas: Canvas, body: Body, arm: Arm, sleeves: DrawnSleeve[]): void {
  const hasCuff = sleeves.some(({ reach }) => reach > 0.9 * limbLength(arm));
  const hand = body.foreground.hands[arm.side];
  const beyondWrist = limbBeyond(body, arm, limbLength(arm) + 0.06 * body.unit, FADE);
  canvas.restore(hand, {
    only: hasCuff ? beyondWrist : undefined,
    shadow: SHADOW.hand,
    shadowOnly: allOf(beyondWrist, outside(under(hand))),
  });
}

/** Where an own bag shows: one that hung beside an arm, and not across it, goes behind the new sleeve. */
export function behindSleeves(body: Body, sleeves: DrawnSleeve[][]): Stencil | undefined {
  const [first, ...others] = body.arms
    .filter(
      ({ sections }) =>
        !shareShowing(
          body,
          sections.map(({ centre }) => centre),
          [Label.bag],
        ),
    )
    .flatMap(({ side }) => sleeves[side].map(({ patch }) => under(patch)));
  return first && outside(anyOf(first, ...others));
}

/** With the top left as it is, the arms stay in front of what is new: their skin, or `withSleeves` all of them. */
export function layerOwnArms(canvas: Canvas, body: Body, withSleeves: boolean): void {
  for (const arm of body.arms.filter(({ far }) => !far)) {
    const tube = limbTube(arm, FADE * body.unit, limbLength(arm), withSleeves ? 1.15 : 1.7);
    const parts = [
      armLabel(arm.side),
      Label.accessory,
      ...(withSleeves ? [Label.top, Label.outer, Label.dress] : []),
    ];
    const shape = allOf(
      softened(labelled(body, parts), 0.7),
      inside(tube),
      outside(inside(behindArmhole(body, arm))),
    );
    canvas.restoreIn(padBox(boxAround(tube), 0, body), shape, {
      shadow: SHADOW.hand,
      shadowOnly: withSleeves ? between(body, LEVEL.chest, 3) : under(body.outfit.lowerArea),
    });
    // A bracelet may have passed for the bottoms behind it.
    const wrist = limbTube(
      arm,
      limbLength(arm) - BRACELET * body.unit,
      limbLength(arm) + BRACELET * body.unit,
      0.8,
    );
    if (arm.handVisible && bareCount(arm, 1.6, 2))
      canvas.restoreIn(padBox(boxAround(wrist), 1, body), inside(wrist));
    shadePocket(canvas, body, arm, anyOf(under(body.outfit.lowerArea), shape));
  }
}
