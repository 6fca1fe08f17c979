import { smoothstep } from '../geometry/index.ts';
import { mixOf, type CreaseAtlas, type Mix } from './atlas.ts';

/** How many times as wide as the body cloth is when it begins to flute, and when it falls in many folds. */
const SPARE = { flared: [1.04, 1.25], full: [1.2, 1.5] } as const;
/** In levels: the length of a skirt that knees begin to push at, and of one that they crease fully. */
const LONG = [1.2, 1.8] as const;

/** For cloth that is, from 0 to 1, flared and full. */
const FLUTINGS: ((flared: number, full: number) => Mix)[] = [
  (flared, full) => ({ flaredSkirt: 0.08 + 0.08 * flared, gatheredSkirt: 0.04 + 0.08 * flared + 0.1 * full }),
  (flared, full) => ({
    shortFlaredSkirt: 0.04 + 0.1 * flared + 0.06 * full,
    flaredSkirt: 0.08,
    fullSkirt: 0.08 * full,
  }),
  (flared, full) => ({ flowingSkirt: 0.07 + 0.08 * flared, gatheredSkirt: 0.05 * flared + 0.11 * full }),
];

/**
 * The log brightness of cloth that hangs from the waist for `length` levels, and at its hem is `spare` times as
 * wide as the legs under it.
 */
export function hangingShade(
  { atlas, variant }: { atlas: CreaseAtlas; variant: number },
  spare: number,
  length: number,
) {
  const flared = smoothstep(...SPARE.flared, spare);
  const long = smoothstep(...LONG, length) * (1 - flared);
  const close = mixOf(atlas, { straightSkirt: 0.15 * (1 - flared - long), longSkirt: 0.22 * long });
  const fluted = mixOf(atlas, FLUTINGS[variant % FLUTINGS.length](flared, smoothstep(...SPARE.full, spare)));
  const inside = variant % 2 ? -0.85 : 0.85;
  return (across: number, along: number): number =>
    close(inside * across, along) +
    smoothstep(-0.1, 0.5, along) * fluted(inside * across, 0.04 + 0.91 * along);
}
