import type { SkipReason } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import type { Cloth } from '../../garment/types.ts';
import {
  clamp,
  direction,
  dot,
  midpoint,
  move,
  perpendicular,
  similarity,
  smoothstep,
  subtract,
  type Affine,
} from '../../geometry/index.ts';
import { area, withLabels } from '../../image/index.ts';
import { labelsOf } from '../fit/worn.ts';
import type { Part } from '../part.ts';
import { filledAt, spotOn, sticker, symmetry } from './sticker.ts';

/** Radians. */
const MOST_YAW = { hat: 0.9, glasses: 0.45 };
const LEAST_SYMMETRY = { hat: 0.7, glasses: 0.8 };
/** In half widths of the skull. */
const HAT = { aboveEyes: 0.28, crownWidth: 2.15, widest: 4.2, tallest: 2.1 };
const GLASSES_WIDTH = 1.95;
/** Glasses that are taller than this for their width were photographed at an angle or with open arms. */
const TALLEST_GLASSES = 0.5;

const wears = (body: Figure, label: number): boolean =>
  area(withLabels(labelsOf(body), label)) > 0.25 * body.head.halfWidth ** 2;

const tiltOf = ({ head: { eyes } }: Figure): number =>
  Math.atan2(eyes[1].y - eyes[0].y, eyes[1].x - eyes[0].x);

/** Scales the cloth's height about the row `fixedY`, before the rest of the map. */
const stretched = (map: Affine, factor: number, fixedY: number): Affine => ({
  ...map,
  xy: map.xy * factor,
  yy: map.yy * factor,
  dx: map.dx + map.xy * fixedY * (1 - factor),
  dy: map.dy + map.yy * fixedY * (1 - factor),
});

export function placeHat(body: Figure, cloth: Cloth): Part | SkipReason {
  const { centre, crown, eyes, halfWidth, yaw } = body.head;
  if (wears(body, Label.hat)) return 'no_room';
  if (Math.abs(yaw) > MOST_YAW.hat || symmetry(cloth) < LEAST_SYMMETRY.hat) return 'wrong_view';
  const up = perpendicular(direction(...eyes));
  const eyeLevel = dot(subtract(midpoint(...eyes), centre), up);
  const brim = move(centre, up, eyeLevel + HAT.aboveEyes * halfWidth);
  const width = Math.min(HAT.crownWidth / Math.max(0.1, filledAt(cloth, 0.55)), HAT.widest) * halfWidth;
  const zoom = width / cloth.width;
  const toCoverHair = dot(subtract(crown, brim), up) + 0.15 * halfWidth;
  const height = clamp(
    cloth.height * zoom * 0.85,
    Math.min(toCoverHair, HAT.tallest * halfWidth),
    HAT.tallest * halfWidth,
  );
  const bottom = spotOn(cloth, 0.5, 1);
  return sticker(
    cloth,
    stretched(similarity(bottom, brim, zoom, tiltOf(body)), height / (cloth.height * zoom), bottom.y),
  );
}

/** A clear lens shows the pale backdrop of its photo, which has to give way to the eyes. */
function withClearLenses(cloth: Cloth): Cloth {
  const data = new Uint8Array(cloth.data);
  for (let byte = 0; byte < data.length; byte += 4) {
    data[byte + 3] *= smoothstep(215, 150, Math.min(data[byte], data[byte + 1], data[byte + 2]));
  }
  return { ...cloth, data };
}

export function placeGlasses(body: Figure, cloth: Cloth): Part | SkipReason {
  const { eyes, halfWidth, yaw } = body.head;
  if (wears(body, Label.glasses)) return 'no_room';
  const isFrontal =
    symmetry(cloth) >= LEAST_SYMMETRY.glasses && cloth.height <= TALLEST_GLASSES * cloth.width;
  if (!isFrontal || Math.abs(yaw) > MOST_YAW.glasses) return 'wrong_view';
  const zoom = (GLASSES_WIDTH * halfWidth) / cloth.width;
  return sticker(
    withClearLenses(cloth),
    similarity(spotOn(cloth, 0.5, 0.42), midpoint(...eyes), zoom, tiltOf(body)),
  );
}
