import { magnitude, point, smoothstep, subtract, unit, type Point } from '../../geometry/index.ts';

/** A single fold that fades out towards both ends. */
type Fold = { from: Point; to: Point; width: number; depth: number };

/** How far a fold's middle sags, as a share of its length. */
const BOW = 0.06;

/** The fold's log brightness at a point: a lit ridge with a narrower, darker furrow under it. */
function foldShading({ from, to, width, depth }: Fold): (x: number, y: number) => number {
  const [length, heading] = [magnitude(subtract(to, from)), unit(subtract(to, from))];
  const downwards = Math.sign(heading.x) || 1;
  return (x, y) => {
    const along = ((x - from.x) * heading.x + (y - from.y) * heading.y) / length;
    if (along < 0 || along > 1) return 0;
    const aside = downwards * (heading.x * (y - from.y) - heading.y * (x - from.x));
    const below = (aside - BOW * length * 4 * along * (1 - along)) / (width * (0.6 + along));
    if (Math.abs(below) > 4) return 0;
    const profile =
      0.55 * Math.exp(-((below + 1.3) ** 2) / 1.6) - Math.exp(-(below ** 2) / (below < 0 ? 0.35 : 1.5));
    return depth * profile * smoothstep(0, 0.12, along) * smoothstep(1, 0.35, along);
  };
}

/** As [from x, from y, to x, to y, width, depth], in radii from the end of the tube. */
const STACKED = [
  [-1.3, -1.9, 0.9, -1.3, 0.13, 0.36],
  [1.3, -1.3, -0.9, -0.8, 0.12, 0.42],
  [-1.3, -0.85, 0.7, -0.45, 0.09, 0.32],
  [1.3, -2.8, -0.5, -2.1, 0.16, 0.24],
].map(([fromX, fromY, toX, toY, width, depth]) =>
  foldShading({ from: point(fromX, fromY), to: point(toX, toY), width, depth }),
);
const HIGHEST_STACKED = -3.5;

/** The zigzag that a tube of cloth makes where it comes to rest on a hand or a shoe. */
export const stackingAt = (x: number, y: number): number =>
  y < HIGHEST_STACKED ? 0 : STACKED.reduce((total, fold) => total + fold(x, y), 0);
