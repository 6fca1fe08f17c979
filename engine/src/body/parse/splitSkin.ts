import {
  argMin,
  direction,
  distance,
  midpoint,
  mix,
  move,
  nearestOnLine,
  point,
  SIDES,
  type Point,
} from '../../geometry/index.ts';
import { components, withLabels, type Mask } from '../../image/index.ts';
import { armLabel, legLabel } from '../labels.ts';
import { midHip, midShoulder, type Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';

/** A chain of bones, and the half-width of the flesh around it in pixels. */
type Part = { label: number; bones: Point[]; radius: number };

/** In body units. */
const ARM_RADIUS = 0.085;
const LEG_RADIUS = 0.13;
const HEAD_RADIUS = 0.17;
const HAND_LENGTH = 0.27;
/** As a share of the distance between the shoulders. */
const TRUNK_RADIUS = 0.36;
/** A patch of skin that lies this much on one part belongs to it whole. */
const CLEAR_MAJORITY = 0.88;
const BLOCK = 3;

function bodyParts(skeleton: Skeleton): Part[] {
  const { shoulders, elbows, wrists, indexFingers, littleFingers, hips, knees, ankles, toes, unit } =
    skeleton;
  const limbs = SIDES.flatMap((side) => {
    const knuckles = midpoint(indexFingers[side], littleFingers[side]);
    const fingertips = move(wrists[side], direction(wrists[side], knuckles), HAND_LENGTH * unit);
    const arm = [shoulders[side], elbows[side], wrists[side], fingertips];
    const leg = [mix(hips[side], knees[side], 0.15), knees[side], ankles[side], toes[side]];
    return [
      { label: armLabel(side), bones: arm, radius: ARM_RADIUS * unit },
      { label: legLabel(side), bones: leg, radius: LEG_RADIUS * unit },
    ];
  });
  const head = midpoint(...skeleton.ears);
  const spine = [midShoulder(skeleton), mix(midShoulder(skeleton), midHip(skeleton), 0.9)];
  return [
    ...limbs,
    { label: Label.skin, bones: [head, midShoulder(skeleton)], radius: HEAD_RADIUS * unit },
    { label: Label.skin, bones: spine, radius: TRUNK_RADIUS * Math.max(distance(...shoulders), 0.55 * unit) },
  ];
}

/** The parser knows one class of skin. This relabels, in place, the skin of each arm and leg. */
export function splitSkin(labels: Mask, skeleton: Skeleton): void {
  const parts = bodyParts(skeleton);
  const owners = new Map<number, number>();
  const ownerOf = (index: number): number => {
    const [x, y] = [index % labels.width, Math.floor(index / labels.width)];
    const block = index - (x % BLOCK) - (y % BLOCK) * labels.width;
    const owner = owners.get(block) ?? nearestPart(parts, point(x, y));
    owners.set(block, owner);
    return owner;
  };
  for (const { pixels } of components(withLabels(labels, Label.skin))) {
    const counts = new Map<number, number>();
    for (const index of pixels) {
      const owner = (labels.data[index] = ownerOf(index));
      counts.set(owner, (counts.get(owner) ?? 0) + 1);
    }
    const [main, count] = [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
    const isSmall = pixels.length - count < 0.008 * skeleton.unit ** 2;
    if (isSmall && count > CLEAR_MAJORITY * pixels.length)
      for (const index of pixels) labels.data[index] = main;
  }
}

function nearestPart(parts: Part[], at: Point): number {
  const gaps = parts.map(({ bones, radius }) => nearestOnLine(bones, at).distance / radius);
  // Arms lie in front of the trunk, so their own width is theirs even over the spine.
  const arm = parts.findIndex(
    ({ label }, index) => label < Label.leg && label >= Label.arm && gaps[index] < 0.8,
  );
  return parts[arm >= 0 && gaps[arm] <= Math.min(gaps[0], gaps[2]) ? arm : argMin(gaps)].label;
}
