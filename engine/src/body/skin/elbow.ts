import { distance, point, smoothstep } from '../../geometry/index.ts';
import { blur, interleave, maskedBlur, maskOf, planeOf, toRgb, type Plane } from '../../image/index.ts';
import { endOf, straightnessOf } from '../measure/limb.ts';
import { SECTIONS_PER_BONE, type Limb } from '../types.ts';
import { inView, type View } from '../view.ts';
import type { Chart } from './chart.ts';
import type { Painting, SkinLayers } from './paint.ts';

/** The cosine of the bend from which an elbow counts as bent. */
const BENT = 0.75;
/** So does one in an arm of less than this many upper arms, whose forearm points at the camera. */
const FORESHORTENED = 1.55;
/** In body units: how far from the joint its shading is smoothed, and by how much. Its point is also darker. */
const JOINT = { from: 0.08, to: 0.16, sigma: 0.011, shade: 0.25 };
/** The shadow of a raised forearm on its upper arm, in body units and log brightness, and how far its edge is smoothed. */
const FOLD = { sigma: 0.028, depth: 1.9, smoothing: 0.7 };
/** Along the arm. */
const FOREARM = 0.6;
const UPPER_ARM = 0.45;

const isBent = (arm: Limb): boolean =>
  straightnessOf(arm) < BENT ||
  endOf(arm).distance < FORESHORTENED * arm.sections[SECTIONS_PER_BONE].distance;

/** Without it a folded arm would be one lump. */
export function foldShade(view: View, arm: Limb, { along, depth }: Chart): Plane | undefined {
  if (!isBent(arm)) return undefined;
  const forearm = maskOf(along, (index) => depth.data[index] > 0 && along.data[index] > FOREARM);
  const { data: near } = blur(forearm, FOLD.sigma * view.unit);
  return planeOf(
    along,
    (index) =>
      -FOLD.depth * near[index] * smoothstep(FOREARM, UPPER_ARM, along.data[index]) -
      JOINT.shade * smoothstep(0.12, 0, Math.abs(along.data[index] - 0.5)),
  );
}

/** A straight donor's shading breaks into wedges around a bent joint, and a folded forearm has a jagged edge. */
export function roundElbow(
  view: View,
  arm: Limb,
  { along }: Chart,
  { real }: SkinLayers,
  painting: Painting,
): Painting {
  if (!isBent(arm)) return painting;
  const { picture, coverage } = painting;
  const elbow = inView(view, arm.sections[SECTIONS_PER_BONE].centre);
  const steps = [-1, 1, -along.width, along.width];
  const isAtFold = (index: number) =>
    steps.some(
      (step) =>
        coverage.data[index + step] > 0 &&
        Math.abs(along.data[index + step] - along.data[index]) > FOREARM - UPPER_ARM,
    );
  const { data: shares } = planeOf(
    coverage,
    (index, x, y) =>
      coverage.data[index] &&
      (1 - real.data[index]) *
        Math.max(
          isAtFold(index) ? FOLD.smoothing : 0,
          smoothstep(JOINT.to, JOINT.from, distance(point(x, y), elbow) / view.unit),
        ),
  );
  const channels = toRgb(picture).map((plane) => {
    const smooth = maskedBlur(plane, coverage, JOINT.sigma * view.unit).data;
    return planeOf(plane, (index) => plane.data[index] + shares[index] * (smooth[index] - plane.data[index]));
  });
  return { picture: interleave(channels), coverage };
}
