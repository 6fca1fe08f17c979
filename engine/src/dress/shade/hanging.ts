import { smoothstep } from '../../geometry/index.ts';
import { deepened, donorAt, type CreaseAtlas } from './atlas.ts';

/** How many times as wide as the body cloth is when it begins to flute, and when it falls in many folds. */
const SPARE = { flared: [1.04, 1.25], full: [1.2, 1.5] } as const;
/** In levels: the length of a skirt that knees begin to push at, and of one that they crease fully. */
const LONG = [1.2, 1.8] as const;

/**
 * The log brightness of cloth that hangs from the waist for `length` levels, and at its hem is `spare` times as
 * wide as the legs under it.
 */
export function hangingShade(atlas: CreaseAtlas, spare: number, length: number) {
  const flared = smoothstep(...SPARE.flared, spare);
  const full = smoothstep(...SPARE.full, spare);
  const long = smoothstep(...LONG, length) * (1 - flared);
  const straight = 1 - flared - long;
  return (across: number, along: number): number => {
    const opened = smoothstep(-0.1, 0.5, along);
    return deepened(
      0.22 * straight * donorAt(atlas.straightSkirt, 0.85 * across, along) +
        0.28 * long * donorAt(atlas.longSkirt, 0.9 * across, along) +
        (0.13 + 0.09 * flared) * opened * donorAt(atlas.flaredSkirt, 0.12 + 0.8 * across, 0.95 * along) +
        (0.03 + 0.07 * flared + 0.11 * full) *
          opened *
          donorAt(atlas.fullSkirt, -0.9 * across, 0.1 + 0.87 * along),
    );
  };
}
