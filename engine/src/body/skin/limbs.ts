import {
  bothSides,
  clamp,
  lerp,
  SIDE_SIGN,
  smoothstep,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import type { Pixels, Rgb, Triple } from '../../image/index.ts';
import { armLabel, legLabel } from '../labels.ts';
import { backToFront } from '../measure/feet.ts';
import { backOfHand, pastCuff } from '../measure/hand.ts';
import { endOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Arm, BareSkin, ColorPatch, Figure, Light, Limb } from '../types.ts';
import { colorPatch, labelsOf, viewOf, type View } from '../view.ts';
import { sideLight } from './camera.ts';
import { limbChart, UNCHARTED, type Chart, type Cone } from './chart.ts';
import { perChannel, type Complexion } from './complexion.ts';
import { withContour } from './contour.ts';
import { closest, closestPair, shadingOf, unlikeness, type DonorEntry, type Donors } from './donors.ts';
import { foldShade, roundElbow } from './elbow.ts';
import { instepOf, meetingFoot } from './foot.ts';
import { groundShade } from './ground.ts';
import { donorHand, roomForHand, withHand } from './hand.ts';
import { blendTowardsEnd, onTexture, textureChart, withEnd } from './limbEnd.ts';
import { limbLayers, type LimbKind } from './limbLayers.ts';
import { ARM_ANATOMY, LEG_ANATOMY, modelLimb, shadeBehind, type Anatomy } from './limbShade.ts';
import { mirroredHand } from './otherHand.ts';
import { paintSkin, type Painting, type SkinLayers } from './paint.ts';
import {
  depthOf,
  lightFromAbove,
  matchSwatches,
  roundness,
  shadeSkin,
  swatchesOf,
  underPeak,
  type Scale,
  type Swatch,
} from './texture.ts';
import { armTraits, legTraits, STEPS } from './traits.ts';

export type SkinSource = {
  photo: Pixels;
  figure: Figure;
  light: Light;
  complexion: Complexion;
  donors: Donors;
};

type Survey = { limb: Limb; view: View; chart: Chart; layers: SkinLayers; swatches: Swatch[] };

const ARM: LimbKind = { labelOf: armLabel, hemShadow: 0.05, end: 1, jewelleryFrom: 0.7, sharesSkin: false };
const LEG: LimbKind = {
  labelOf: legLabel,
  hemShadow: 0.11,
  end: Infinity,
  jewelleryFrom: Infinity,
  sharesSkin: true,
};
/** In body units: how far a hand or a foot reaches, and the room around the limb. */
const EXTREMITY = 0.4;
const MARGIN = 0.1;
/** Along the arm. */
const SHOULDER_FADE = { from: 0.02, to: 0.15, slant: 0.12 };
/** How much of the difference between the donor's light and the photo's is made up. */
const RELIGHT = 1.2;
/** The limb on the light's side is brighter all over, by this share of the light's slope across one limb. */
const NEARER_LIGHT = 0.3;
const OWN_WRIST = { from: 0.85, to: 0.93 };
const HIDDEN_HAND_SHADE = { from: 0.78, depth: 0.6 };

/** The deviation of log brightness over a real limb, by the light, and how far a donor's is brought to it. */
const MODELLING = { soft: 0.66, hard: 0.9, evened: 0.7, range: [0.9, 2.2] } as const;

/** The roll-off flattens pale skin, so it is modelled this much more deeply, from and by these levels of green. */
const PALE = { depth: 1.55, levels: [-1.2, 0.2] } as const;

/** Tone is read mostly from hands and faces, which are pinker than arms, and on pale skin darker too. */
const ARM_TONE: Triple = [-0.04, -0.03, -0.07];
const PALE_ARMS = 0.14;
/** How legs differ from the same person's arms: far less than they do in CCP, whose light falls from straight above. */
const LEG_TONE = -0.36;
/** The further red lies above green in the face and hands, the yellower the legs are than those. */
const LEG_HUE = { from: 0.5, slopes: [-0.07, 0.02, -0.12] };

/** Both limbs stand in the same light, so the broadest scales learn from the pair. */
const TONE: Scale = { width: 1, height: 1, doubt: 0.008 };
const PAIR_LIGHT: Scale = { width: 7, height: 1, doubt: 0.008 };
const OWN_LIGHT: Scale = { width: 8, height: 4, doubt: 0.0008 };
const SEAM_SCALES: Scale[] = [
  { width: 8, height: 16, doubt: 0.00007 },
  { width: 16, height: 48, doubt: 0.000006 },
];
/** A hand or a foot is lit in its own way. The hands are in the complexion already, but only feet tell how dim legs are. */
const isOnLimb = ({ along }: Swatch) => along < onTexture(0.97);

export function bareArms(source: SkinSource): Pick<BareSkin, 'arms' | 'pocketed'> {
  const { figure, light, complexion, donors } = source;
  const chosen = bothSides((side) => {
    const wanted = armTraits(figure, figure.arms[side], { ...complexion, light: sideLight(light) });
    return closest(donors.arms, (donor) => unlikeness(donor, wanted));
  });
  const surveys = bothSides((side) => {
    const arm = figure.arms[side];
    const room = arm.handDrawn ? roomForHand(arm, figure.unit) : [];
    return survey(
      source,
      withContour(arm, chosen[side].contour),
      ARM,
      room,
      arm.handVisible ? backOfHand(figure, arm) : arm.pocket && arm.knuckles,
      arm.handVisible ? (view) => pastCuff(view, arm) : undefined,
    );
  });
  const lift = PALE_ARMS * smoothstep(...PALE.levels, complexion.tone[1]);
  const offset = perChannel((channel) => ARM_TONE[channel] + lift);
  const textures = texturesOf(source, surveys, chosen, offset, isOnLimb, ARM_ANATOMY);
  const patches = bothSides((side) => {
    const [arm, { view, chart, layers }] = [figure.arms[side], surveys[side]];
    fadeShoulder(arm, chart, layers);
    if (!arm.handVisible && !arm.handDrawn) shadeWrist(textures[side]);
    return patchOf(view, paintArm(arm, surveys[side], textures[side], light));
  });
  const withDrawnHand = (arm: Arm) => {
    const [{ view, chart, layers }, texture, other] = [surveys[arm.side], textures[arm.side], 1 - arm.side];
    const hand = mirroredHand(figure, light, figure.arms[other], patches[other]) ?? donorHand(source, arm);
    dropOwnHand(chart, layers);
    const forearm = paintArm(arm, surveys[arm.side], texture, light);
    return patchOf(view, withHand(view, arm, forearm, texture, hand, light.grain));
  };
  return {
    arms: bothSides((side) =>
      figure.arms[side].handDrawn ? withDrawnHand(figure.arms[side]) : patches[side],
    ),
    pocketed: bothSides((side) => (figure.arms[side].pocket ? patches[side] : null)),
  };
}

const patchOf = (view: View, { picture, coverage }: Painting) => colorPatch(view, picture, coverage);

function paintArm(arm: Arm, { view, chart, layers }: Survey, texture: Rgb, { grain }: Light): Painting {
  const shade = foldShade(view, arm, chart);
  const painting = paintSkin(view.picture, textureChart(chart), texture, { ...layers, shade }, grain);
  return roundElbow(view, arm, chart, layers, painting);
}

export function bareLegs(source: SkinSource): Pair<ColorPatch> {
  const { photo, figure, light, complexion, donors } = source;
  const looks = { ...complexion, light: sideLight(light) };
  const chosen = closestPair(
    donors.legs,
    bothSides((side) => legTraits(figure, figure.legs[side], looks)),
  );
  const surveys = bothSides((side) => {
    const leg = meetingFoot(figure, withContour(figure.legs[side], chosen[side].contour));
    const instep = instepOf(figure, leg);
    return survey(source, leg, LEG, [instep.centre], instep);
  });
  const shade = groundShade(photo, figure, light);
  const redness = Math.max(0, complexion.tone[0] - complexion.tone[1] - LEG_HUE.from);
  const offset = perChannel((channel) => LEG_TONE + LEG_HUE.slopes[channel] * redness + shade[channel]);
  const textures = texturesOf(source, surveys, chosen, offset, () => true, LEG_ANATOMY);
  const [back, front] = backToFront(figure).map((side) => surveys[side]);
  back.layers.shade = shadeBehind(back.chart, front.chart, figure.unit);
  return bothSides((side) => {
    const { view, chart, layers } = surveys[side];
    return patchOf(view, paintSkin(view.picture, textureChart(chart), textures[side], layers, light.grain));
  });
}

/** `shownIn` fades out real skin that is of no use, such as the hard, shaded edge where a hand came out of its sleeve. */
function survey(
  { photo, figure }: SkinSource,
  limb: Limb,
  kind: LimbKind,
  room: Point[],
  tip?: Cone,
  shownIn?: (view: View) => (index: number) => number,
): Survey {
  const { unit } = figure;
  const extremity = pointsNear(
    labelsOf(figure),
    [kind.labelOf(limb.side)],
    endOf(limb).centre,
    EXTREMITY * unit,
  );
  const chart = limbChart(figure, limb, MARGIN * unit, [...extremity, ...room], tip);
  const view = viewOf(photo, figure, chart.box);
  const { clear, ...layers } = limbLayers(view, chart, limb, kind, shownIn?.(view));
  return { limb, view, chart, layers, swatches: swatchesOf(view.picture, textureChart(chart), clear, unit) };
}

function texturesOf(
  { complexion, light, donors }: SkinSource,
  surveys: Pair<Survey>,
  chosen: Pair<DonorEntry>,
  offset: Triple,
  tellsTone: (swatch: Swatch) => boolean,
  anatomy: Anatomy,
): Pair<Rgb> {
  const together = surveys.flatMap(({ swatches }) => swatches);
  return bothSides((side) => {
    const shading = shadingOf(donors, chosen[side], side === 0);
    const depth = lerp(1, PALE.depth, smoothstep(...PALE.levels, complexion.tone[1] + offset[1]));
    const wanted =
      Math.sqrt(depth) * complexion.contrast * lerp(MODELLING.soft, MODELLING.hard, light.hardness);
    const contrast = clamp((wanted / depthOf(shading)) ** MODELLING.evened, ...MODELLING.range);
    const lacking = sideLight(light) - contrast * SIDE_SIGN[side] * chosen[side].traits.light * STEPS.light;
    const nearer = NEARER_LIGHT * SIDE_SIGN[side] * sideLight(light);
    const skin = shadeSkin(
      shading,
      { ...complexion, contrast },
      perChannel((channel) => offset[channel] + nearer),
      roundness(RELIGHT * lacking, light.rims),
    );
    const { swatches, limb } = surveys[side];
    lightFromAbove(skin, limb);
    modelLimb(skin, limb, anatomy, depth);
    const texture = withEnd(underPeak(skin, complexion));
    matchSwatches(texture, together.filter(tellsTone), [TONE]);
    matchSwatches(texture, together.filter(isOnLimb), [PAIR_LIGHT]);
    matchSwatches(texture, swatches.filter(isOnLimb), [OWN_LIGHT]);
    blendTowardsEnd(
      texture,
      swatches.filter((swatch) => !isOnLimb(swatch)),
    );
    return matchSwatches(texture, swatches, SEAM_SCALES);
  });
}

/** The shoulder is left to the trunk, which goes under a garment's straps. */
function fadeShoulder({ side }: Arm, { across, along }: Chart, { drawn, real }: SkinLayers): void {
  const { from, to, slant } = SHOULDER_FADE;
  for (let index = 0; index < drawn.data.length; index++) {
    if (!drawn.data[index]) continue;
    const share = smoothstep(
      from,
      to,
      along.data[index] + slant * SIDE_SIGN[side] * (across.data[index] - 0.5),
    );
    drawn.data[index] *= share;
    real.data[index] *= share;
  }
}

/** The little that shows of a hidden hand would lie on top of the drawn one. */
function dropOwnHand({ along, depth }: Chart, { real }: SkinLayers): void {
  real.data.forEach(
    (share, index) =>
      (real.data[index] =
        share && depth.data[index] > UNCHARTED
          ? share * smoothstep(OWN_WRIST.to, OWN_WRIST.from, along.data[index])
          : 0),
  );
}

function shadeWrist(texture: Rgb): void {
  for (const { data } of texture) {
    data.forEach(
      (_, cell) =>
        (data[cell] -=
          HIDDEN_HAND_SHADE.depth *
          smoothstep(onTexture(HIDDEN_HAND_SHADE.from), onTexture(1), cell / data.length)),
    );
  }
}
