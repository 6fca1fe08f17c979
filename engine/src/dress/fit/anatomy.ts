import { straightnessOf } from '../../body/measure/limb.ts';
import {
  ROWS_PER_TORSO,
  SECTIONS_PER_BONE,
  type Figure,
  type Limb,
  type TorsoRow,
} from '../../body/types.ts';
import {
  clamp,
  dot,
  indexOfValue,
  lerp,
  linspace,
  mix,
  move,
  perpendicular,
  scale,
  subtract,
  unit,
  type Point,
} from '../../geometry/index.ts';

/** Levels count torso lengths down from the shoulder joints. */
export const LEVEL = { armpit: 0.28, chest: 0.35, waist: 0.63, hips: 1, crotch: 1.2 } as const;

/** The trunk's cross-section at any level; above the shoulders it carries straight on. */
export function rowAt({ torso, torsoLength }: Figure, level: number): TorsoRow {
  const index = clamp(level * ROWS_PER_TORSO, 0, torso.length - 1);
  const [above, below, share] = [torso[Math.floor(index)], torso[Math.ceil(index)], index % 1];
  const across = unit(mix(above.across, below.across, share));
  const beyond = (index / ROWS_PER_TORSO - level) * torsoLength;
  return {
    centre: move(mix(above.centre, below.centre, share), perpendicular(across), beyond),
    across,
    halfWidth: lerp(above.halfWidth, below.halfWidth, share),
  };
}

/** The level of a point near the shoulders. */
export function levelNearShoulders({ torso: [first], torsoLength }: Figure, at: Point): number {
  return dot(subtract(first.centre, at), perpendicular(first.across)) / torsoLength;
}

/** The level of the trunk's row that passes through height `y`. */
export const levelAtHeight = ({ torso }: Figure, y: number): number =>
  indexOfValue(
    torso.map(({ centre }) => centre.y),
    y,
  ) / ROWS_PER_TORSO;

export type Section = {
  centre: Point;
  outward: Point;
  /** Unit vector towards the hand or foot. */
  heading: Point;
  radius: number;
  wornOuter: number | null;
  wornInner: number | null;
};

export const limbLength = ({ sections }: Limb): number => sections[sections.length - 1].distance;
export const jointDistance = ({ sections }: Limb): number => sections[SECTIONS_PER_BONE].distance;

/** The limb's cross-section at a distance from its root; past either end it carries straight on. */
export function sectionAt(limb: Limb, travelled: number): Section {
  const { sections } = limb;
  const index = indexOfValue(
    sections.map(({ distance }) => distance),
    travelled,
  );
  const [before, after, share] = [sections[Math.floor(index)], sections[Math.ceil(index)], index % 1];
  const outward = unit(mix(before.outward, after.outward, share));
  const heading = scale(perpendicular(outward), limb.side ? -1 : 1);
  const beyond = travelled - clamp(travelled, 0, limbLength(limb));
  const { wornOuter, wornInner } = share < 0.5 ? before : after;
  return {
    centre: move(mix(before.centre, after.centre, share), heading, beyond),
    outward,
    heading,
    radius: lerp(before.radius, after.radius, share),
    wornOuter,
    wornInner,
  };
}

/** 0 for a straight limb, 1 for a right angle at the elbow or knee. */
export const limbBend = (limb: Limb): number => 1 - straightnessOf(limb);

const TUBE_SECTIONS = 24;

/** An outline around a stretch of the limb, `widen` times as thick. */
export function limbTube(limb: Limb, from: number, to: number, widen: number): Point[] {
  const sections = linspace(from, to, TUBE_SECTIONS).map((travelled) => sectionAt(limb, travelled));
  const edge = (sign: number) =>
    sections.map(({ centre, outward, radius }) => move(centre, outward, sign * widen * radius));
  return [...edge(1), ...edge(-1).reverse()];
}

/** How far down a leg a level of the trunk lies. */
export const downLeg = (body: Figure, level: number): number => (level - LEVEL.hips) * body.torsoLength;
