import type { SkipReason } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Cloth } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  clamp,
  direction,
  dot,
  lerp,
  linspace,
  midpoint,
  mix,
  move,
  perpendicular,
  point,
  scale,
  smoothLine,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import { newPlane, ray, withLabels } from '../../image/index.ts';
import { clothEnd } from '../fit/hem.ts';
import { columnOf, placesOf, withMargin } from '../fit/strip.ts';
import { showsAt } from '../fit/worn.ts';
import type { Part } from '../part.ts';
import { roundness, shadingMap } from '../shade/lighting.ts';
import { filledAt, spotOn, symmetry } from './sticker.ts';

const ROWS = linspace(0, 1, 20).map((share) => share ** 1.5);
const COLUMNS = linspace(-1, 1, 13);
/** Radians. */
const MOST_YAW = 0.9;
/** Only a hat seen from the front shows how wide its brim is. */
const FRONTAL_SYMMETRY = 0.8;
/** In half widths of the skull. */
const ABOVE_EYES = 0.2;
const FRONT_ARCH = 0.2;
const HEIGHTS = [1.35, 1.9] as const;
const HAIR_WIDTHS = [0.9, 1.3] as const;
const WIDEST_BRIM = 1.75;

/** The ends of the picture's rows, from its top down to where it narrows into a corner, a strap or ear flaps. */
function rowsOf(cloth: Cloth): Point[][] {
  const shares = linspace(0.04, 0.97, 32);
  const widths = shares.map((down) => filledAt(cloth, down));
  const last = shares[widths.findLastIndex((width) => width >= 0.75 * Math.max(...widths))];
  return SIDE_SIGN.map((sign) =>
    smoothLine(
      ROWS.map((share) => {
        const middle = spotOn(cloth, 0.5, lerp(0.05, last, share));
        return move(
          middle,
          point(sign, 0),
          clothEnd(cloth, middle, point(sign, 0), cloth.width / 2) - 0.03 * cloth.width,
        );
      }),
      1,
    ),
  );
}

/** Wraps the hat's picture over a dome that holds the head, keeping the flare of its brim. */
export function placeHat(body: Figure, cloth: Cloth): Part | SkipReason {
  const { centre, crown, eyes, halfWidth, yaw } = body.head;
  const across = direction(...eyes);
  const up = perpendicular(across);
  const forehead = move(centre, up, dot(subtract(midpoint(...eyes), centre), up) + ABOVE_EYES * halfWidth);
  const scalp = linspace(0.4, 0.9, 7).map((share) => mix(forehead, crown, share));
  if (showsAt(body, scalp, [Label.hat, Label.accessory, Label.scarf])) return 'no_room';
  if (Math.abs(yaw) > MOST_YAW) return 'wrong_view';

  const head = withLabels(labelsOf(body), Label.hair, Label.skin, Label.glasses);
  const [left, right] = SIDE_SIGN.map(
    (sign) =>
      halfWidth *
      clamp(
        ray(head, move(forehead, up, 0.2 * halfWidth), scale(across, sign), 2 * halfWidth) / halfWidth,
        ...HAIR_WIDTHS,
      ),
  );
  const base = move(forehead, across, (right - left) / 2);
  const radius = 0.53 * (left + right);
  const height = halfWidth * clamp(dot(subtract(crown, base), up) / halfWidth + 0.15, ...HEIGHTS);
  const [starts, ends] = rowsOf(cloth);
  const widthAt = (row: number) => Math.max(1, ends[row].x - starts[row].x);
  const mostFlare = symmetry(cloth) >= FRONTAL_SYMMETRY ? WIDEST_BRIM : 1.08;

  const mesh = ROWS.map((share, row) => {
    const dome = (1 - (0.985 * (1 - share)) ** 2.4) ** (1 / 2.4);
    const flare = clamp(
      widthAt(row) / widthAt(Math.round(0.6 * ROWS.length)),
      0,
      lerp(1, mostFlare, share ** 2),
    );
    const middle = move(base, up, (1 - share) * height);
    return COLUMNS.map((column) => ({
      at: move(
        move(middle, across, column * radius * Math.max(dome, share > 0.5 ? flare : 0)),
        up,
        FRONT_ARCH * halfWidth * (1 - column ** 2) * (0.2 + 0.8 * share),
      ),
      source: mix(starts[row], ends[row], (column + 1) / 2),
      across: column,
      along: share,
    }));
  });
  const rim = [
    ...mesh[0],
    ...columnOf(mesh, -1),
    ...mesh[mesh.length - 1].toReversed(),
    ...columnOf(mesh, 0).reverse(),
  ];
  return {
    cloth,
    mesh: withMargin(mesh, 2),
    outline: placesOf(rim),
    shading: shadingMap(
      { width: 16, height: 8 },
      (column, along) => 0.7 * roundness(column, 0) - 0.15 * along,
    ),
    creases: newPlane({ width: 1, height: 1 }),
    borrowsFrom: [],
  };
}
