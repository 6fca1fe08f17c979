import type { Arm, Figure } from '../../body/types.ts';
import { clamp, dot, interpolate, move, SIDE_SIGN, smoothstep, subtract } from '../../geometry/index.ts';
import type { Mesh } from '../part.ts';
import { bump } from '../shade/lighting.ts';
import { jointDistance, LEVEL, levelAtHeight, limbLength, rowAt, sectionAt } from './anatomy.ts';
import type { ProfileRow } from './profile.ts';

/** In body units: how far the elbow stands out past a wrist that rests on the hip, and how near that is to the side. */
const AKIMBO = { elbow: [0.06, 0.14], wrist: [0.16, 0.09] } as const;
/** In levels. */
const HIP = { from: LEVEL.chest + 0.1, to: LEVEL.hips + 0.1, reach: 0.36 };
/** In body units. A hand also presses a little into the body. */
const LEAST_DENT = 0.012;
export const DEEPEST_DENT = 0.07;

/** Where a hand rests on the hip, and how many pixels it presses the cloth in. */
function dentOf(body: Figure, arm: Arm, profile: ProfileRow[]): { level: number; depth: number } {
  const [elbow, wrist] = [jointDistance(arm), limbLength(arm)].map(
    (travelled) => sectionAt(arm, travelled).centre,
  );
  const level = levelAtHeight(body, wrist.y);
  if (!arm.handVisible || level < HIP.from || level > HIP.to) return { level, depth: 0 };
  const { centre, across, halfWidth } = rowAt(body, level);
  const [elbowOut, wristOut] = [elbow, wrist].map(
    (at) => SIDE_SIGN[arm.side] * dot(subtract(at, centre), across),
  );
  const rests =
    smoothstep(...AKIMBO.elbow, (elbowOut - wristOut) / body.unit) *
    smoothstep(...AKIMBO.wrist, Math.abs(wristOut - halfWidth) / body.unit);
  const cloth = interpolate(
    level,
    profile.map((row) => row.level),
    profile.map((row) => row.halfWidth),
  );
  return {
    level,
    depth: rests * body.unit * clamp(LEAST_DENT + (cloth - halfWidth) / body.unit, 0, DEEPEST_DENT),
  };
}

/** A hand on the hip presses the garment's side to the body. `levelAt` turns a vertex's `along` into a level. */
export function pressedByHands(
  body: Figure,
  mesh: Mesh,
  profile: ProfileRow[],
  levelAt: (along: number) => number,
): Mesh {
  const dents = body.arms.map((arm) => dentOf(body, arm, profile));
  return mesh.map((row) =>
    row.map((vertex) => {
      const { level, depth } = dents[vertex.across < 0 ? 0 : 1];
      const inwards =
        depth * bump(levelAt(vertex.along), level, HIP.reach) * vertex.across * Math.abs(vertex.across);
      return { ...vertex, at: move(vertex.at, body.torso[0].across, -inwards) };
    }),
  );
}
