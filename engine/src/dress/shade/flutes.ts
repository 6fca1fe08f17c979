import { clamp, smoothstep } from '../../geometry/index.ts';

/** Waves that do not repeat, as [folds across the front, phase, drift with the drop, weight]. */
const WAVES = [
  [3.1, 0.7, 0.9, 0.55],
  [5.3, 2.9, -1.3, 0.6],
  [8.7, 4.4, 1.9, 0.3],
] as const;

/**
 * The vertical folds of cloth that hangs free: round ridges between narrow, dark furrows, with the flank that
 * faces the light brighter. `drop` is in body units below the point that the cloth hangs from.
 */
export function fluteAt(across: number, drop: number, sideLight: number): number {
  // Folds crowd together towards the edges, as on a cylinder.
  const angle = 2.2 * Math.asin(clamp(across, -1, 1) * 0.92);
  let [height, slope] = [0, 0];
  for (const [folds, phase, drift, weight] of WAVES) {
    const turned = folds * angle + phase + drift * drop + 0.5 * Math.sin(2.3 * drop + phase);
    height += weight * Math.sin(turned);
    slope += weight * Math.cos(turned);
  }
  const furrow = smoothstep(0.1, -1.2, height);
  return 0.25 * height - 0.9 * furrow + 0.25 - 0.4 * slope * (sideLight < 0 ? -1 : 1);
}

/** How deep the folds are, in log brightness, for cloth that is `spare` times as wide as the body under it. */
export const fluteDepth = (spare: number, drop: number): number =>
  (0.16 + 0.3 * smoothstep(1.03, 1.45, spare)) * smoothstep(0, 0.6, drop);
