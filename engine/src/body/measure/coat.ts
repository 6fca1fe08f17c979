import {
  bothSides,
  clamp,
  direction,
  distance,
  dot,
  lerp,
  linspace,
  mean,
  mix,
  move,
  perpendicular,
  SIDE_SIGN,
  SIDES,
  smoothstep,
  subtract,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { CLOTHES, labelAt, SKIN } from '../labels.ts';
import { midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label, type Head } from '../types.ts';

/** What tells a coat's thickness from the body's: `bulkOf` the coat, and the `stoutestLegs` that can be under it. */
export type Coat = { bulk: number; legGirth: number };

const BULKY: number[] = [Label.outer, Label.scarf];
/** In body units, from CCP's people with and without coats. */
const SHOULDERS = { usual: 0.635, padding: 0.016 };
const ELBOWS = { pastShoulders: 0.06, padding: 0.018, akimbo: 0.24 };
const CHIN_TO_SHOULDERS = { usual: 0.22, farthestDrop: 0.04 };
/** Of what a joint in a coat lies beyond the usual, this share is put down to the coat. */
const COAT_SHARE = { usual: 0.4, overSlimLegs: 0.6 };
/** Past this a coat is not that thick, and the person is that large. */
const THICKEST = { usual: 0.028, overSlimLegs: 0.05 };
/** As multiples of average legs: those of a large build, and those that rule one out. */
const SLIM_LEGS = [1.3, 1.08] as const;

/** From 0 to 1: how far a coat or a scarf hides the shape of the shoulders and upper arms. */
export function bulkOf(labels: Mask, skeleton: Skeleton): number {
  const { shoulders, elbows } = skeleton;
  const worn = SIDES.flatMap((side) =>
    linspace(0, 0.8, 6).flatMap((share) => [
      mix(shoulders[side], elbows[side], share),
      mix(shoulders[side], midShoulder(skeleton), 0.4 * share),
    ]),
  )
    .map((at) => labelAt(labels, at))
    .filter((label) => CLOTHES.includes(label) || SKIN.includes(label));
  return smoothstep(0.2, 0.7, mean(worn.map((label) => Number(BULKY.includes(label)))) || 0);
}

/** The pose network follows a coat's outline, and so puts the joints wider and higher than they are. */
export function underCoat(skeleton: Skeleton, head: Head, { bulk, legGirth }: Coat): Skeleton {
  const { shoulders, elbows, unit } = skeleton;
  const across = direction(...shoulders);
  const [up, middle] = [perpendicular(across), midShoulder(skeleton)];
  const slim = smoothstep(...SLIM_LEGS, legGirth);
  const [share, thickest] = [COAT_SHARE, THICKEST].map(({ usual, overSlimLegs }) =>
    lerp(usual, overSlimLegs, slim),
  );
  const excess = (length: number, usual: number) => clamp(share * (length / unit - usual), 0, thickest);
  const narrowing = (SHOULDERS.padding + excess(distance(...shoulders), SHOULDERS.usual)) / 2;
  const shortfall = CHIN_TO_SHOULDERS.usual - dot(subtract(head.chin, middle), up) / unit;
  const drop = clamp(0.6 * shortfall, 0, CHIN_TO_SHOULDERS.farthestDrop);
  return {
    ...skeleton,
    shoulders: bothSides((side) => ({
      ...shoulders[side],
      ...move(
        move(shoulders[side], across, -SIDE_SIGN[side] * bulk * narrowing * unit),
        up,
        -bulk * drop * unit,
      ),
    })),
    elbows: bothSides((side) => {
      const out = SIDE_SIGN[side] * dot(subtract(elbows[side], shoulders[side]), across);
      const hanging = smoothstep(ELBOWS.akimbo, ELBOWS.pastShoulders + 0.08, out / unit);
      const inwards = ELBOWS.padding + hanging * excess(out, ELBOWS.pastShoulders);
      return { ...elbows[side], ...move(elbows[side], across, -SIDE_SIGN[side] * bulk * inwards * unit) };
    }),
  };
}
