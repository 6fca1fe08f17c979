import { ROWS_PER_TORSO, type Figure } from '../../body/types.ts';
import { SIDE_SIGN, blurSeries, lerp, point, smoothstep } from '../../geometry/index.ts';

/** Cloth bridges hollows: from one row to the next its width shrinks by `mostPerRow` at most. */
export function hang(widths: readonly number[], mostPerRow: number): number[] {
  let previous = -Infinity;
  return widths.map((width) => (previous = Math.max(width, previous - mostPerRow)));
}

/** Cloth that hangs free runs straight from each bulge to the next, and never bends inwards. */
export function taut(widths: readonly number[]): number[] {
  const bridged = [...widths];
  for (let row = 1; row < widths.length; row++)
    bridged[row] = Math.max(
      ...widths.slice(row).map((width, gap) => lerp(bridged[row - 1], width, 1 / (gap + 1))),
    );
  return bridged;
}

/**
 * Widens to the old clothes' outline where that is within `tolerance`. It brings real wrinkles to the edge
 * and leaves no sliver of background to invent.
 */
export function followWorn(
  radii: readonly number[],
  worn: readonly (number | null)[],
  tolerance: number,
): number[] {
  const extra = radii.map((radius, index) => {
    const gap = Math.max(0, (worn[index] ?? 0) - radius);
    return Math.min(gap, tolerance) * smoothstep(2 * tolerance, tolerance, gap);
  });
  return blurSeries(extra, 1.5).map((added, index) => radii[index] + added);
}

const SINE_SLOPE = Math.PI / 2;

/**
 * From a place across flat cloth (-1 to 1) to its place across a round body. The middle is magnified by
 * `bulge` and the sides crowd together, so that a print keeps its proportions.
 */
export const wrap = (across: number, bulge: number): number =>
  lerp(across, Math.sin(across * SINE_SLOPE), (bulge - 1) / (SINE_SLOPE - 1));

/** Moves the middle of the cloth towards the side that the body turns to. */
export const turn = (across: number, yaw: number): number =>
  across + 0.45 * Math.sin(yaw) * Math.max(0, 1 - across * across);

/** How far a hem has dropped, as a share of its sag: it is the front half of an ellipse. */
export const hemCurve = (across: number): number => Math.sqrt(1 - 0.9 * Math.min(1, across * across)) - 0.7;

/**
 * In body units for each unit of log brightness: how far folds wave a hem that is `spare` times as wide as the body.
 * A close one has no cloth to wave with.
 */
export const hemWaviness = (spare: number): number => lerp(0.06, 0.16, smoothstep(1.1, 1.45, spare));

/** In pixels for each pixel down: how fast a skirt can close in under a knee that pushes it out. */
const SKIRT_TAPER = 0.07;

/** The figure as a skirt or a coat meets it: below the hips each side falls straight from whatever sticks out. */
export function underSkirt(body: Figure): Figure {
  const legs = body.torso.slice(ROWS_PER_TORSO);
  const [left, right] = SIDE_SIGN.map((sign) =>
    hang(
      legs.map(({ centre, halfWidth }) => sign * centre.x + halfWidth),
      (SKIRT_TAPER * body.torsoLength) / ROWS_PER_TORSO,
    ),
  );
  const hanging = legs.map(({ centre, across }, row) => ({
    centre: point((right[row] - left[row]) / 2, centre.y),
    across,
    halfWidth: (right[row] + left[row]) / 2,
  }));
  return { ...body, torso: [...body.torso.slice(0, ROWS_PER_TORSO), ...hanging] };
}
