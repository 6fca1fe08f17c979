import { smoothstep, subtract, magnitude, unit, type Point } from '../../geometry/index.ts';

/** A single fold that fades out towards both ends. `bow` bends it sideways, as a share of its length. */
export type Fold = { from: Point; to: Point; width: number; bow: number; depth: number };

/** The fold's log brightness at a point: a lit ridge with a narrower, darker furrow under it. */
export function foldShading({ from, to, width, bow, depth }: Fold): (x: number, y: number) => number {
  const [length, heading] = [magnitude(subtract(to, from)), unit(subtract(to, from))];
  const downwards = Math.sign(heading.x) || 1;
  return (x, y) => {
    const along = ((x - from.x) * heading.x + (y - from.y) * heading.y) / length;
    if (along < 0 || along > 1) return 0;
    const aside = downwards * (heading.x * (y - from.y) - heading.y * (x - from.x));
    const below = (aside - bow * length * 4 * along * (1 - along)) / (width * (0.6 + along));
    if (Math.abs(below) > 4) return 0;
    const profile =
      0.55 * Math.exp(-((below + 1.3) ** 2) / 1.6) - Math.exp(-(below ** 2) / (below < 0 ? 0.35 : 1.5));
    return depth * profile * smoothstep(0, 0.12, along) * smoothstep(1, 0.35, along);
  };
}
