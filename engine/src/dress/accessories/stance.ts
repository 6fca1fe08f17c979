import { groundOf } from '../../body/measure/feet.ts';
import { endOf } from '../../body/measure/limb.ts';
import type { Figure, Limb } from '../../body/types.ts';
import {
  SIDE_SIGN,
  bothSides,
  clamp,
  indexOfValue,
  lerp,
  mean,
  point,
  valueAt,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { liftAt, type Last } from '../../solid/last.ts';
import type { Camera } from '../../solid/space.ts';

/** In body units. */
const SHOE_LENGTH = 0.5;
const TOGETHER = 0.13;
/** In lengths of the shoe. */
export const ANKLE = { along: 0.21, height: 0.34 };
/** Radians. A foot that points straight at the camera hides the design, and few do. */
const LEAST_TURN = 0.34;
const MOST_TURN = 1.25;
const PITCHES = [0.27, 0.5] as const;

/** The leg's middle and radius at a height in the photo. */
export function legAt({ sections }: Limb, y: number): { x: number; radius: number } {
  const index = indexOfValue(
    sections.map(({ centre }) => centre.y),
    y,
  );
  return {
    x: valueAt(
      sections.map(({ centre }) => centre.x),
      index,
    ),
    radius: valueAt(
      sections.map(({ radius }) => radius),
      index,
    ),
  };
}

/** By the old shoes and by the pose. Feet that seem to cross, or that stand one behind the other, are misread. */
function turnsOf(body: Figure, toes: Point[]): Pair<number> {
  const length = SHOE_LENGTH * body.unit;
  const ankles = body.legs.map((leg) => endOf(leg).centre);
  const seen = bothSides((side) => {
    const { heel, toe } = body.feet[side];
    const aside = lerp(
      (toes[side].x - ankles[side].x) / (0.5 * length),
      (toe.x - heel.x) / (0.8 * length),
      0.3,
    );
    return Math.asin(clamp(aside, -1, 1));
  });
  const apart = ankles[1].x - ankles[0].x;
  const isMisread = Math.abs(apart) < TOGETHER * body.unit || (seen[1] - seen[0]) * apart < 0;
  return bothSides((side) => {
    const turn = isMisread ? mean(seen) : seen[side];
    const sign = Math.abs(turn) > LEAST_TURN / 2 ? Math.sign(turn) : SIDE_SIGN[side] * Math.sign(apart || 1);
    return sign * clamp(sign * turn, LEAST_TURN, MOST_TURN);
  });
}

/** Stands each shoe where the old one stood, with its opening under the leg. */
export function stances(body: Figure, last: Last): Pair<Camera> {
  const zoom = SHOE_LENGTH * body.unit;
  const grounds = body.legs.map((leg) => groundOf(body, leg.side));
  const yaws = turnsOf(
    body,
    grounds.map(({ toe }) => toe),
  );
  const height = ANKLE.height + liftAt(last, ANKLE.along);
  return bothSides((side) => {
    const [leg, yaw, { floor }] = [body.legs[side], yaws[side], grounds[side]];
    // How far in front of the ankle the sole's nearest point is.
    const reach = Math.max(0.76 * Math.cos(yaw), 0.6 * Math.cos(yaw) + 0.19 * Math.abs(Math.sin(yaw)));
    const pitch = clamp(((floor - endOf(leg).centre.y) / zoom - 0.95 * height) / reach, ...PITCHES);
    const underAnkle = floor - zoom * reach * Math.sin(pitch);
    const origin = point(
      legAt(leg, underAnkle - height * zoom).x - zoom * ANKLE.along * Math.sin(yaw),
      underAnkle - zoom * ANKLE.along * Math.cos(yaw) * Math.sin(pitch),
    );
    return { yaw, pitch, roll: 0, zoom, origin };
  });
}
