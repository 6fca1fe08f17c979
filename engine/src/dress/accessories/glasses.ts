import type { SkipReason } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import type { Cloth } from '../../garment/types.ts';
import { linspace, midpoint, mix, similarity, smoothstep } from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import { spotOn, sticker, symmetry } from './sticker.ts';
import { pick } from '../../image/index.ts';
import { labelsOf } from '../../body/view.ts';

/** Radians. */
const MOST_YAW = 0.45;
const LEAST_SYMMETRY = 0.8;
/** In half widths of the skull. */
const GLASSES_WIDTH = 2.12;
/** Glasses that are taller than this for their width were photographed at an angle or with open arms. */
const TALLEST_GLASSES = 0.5;

const tiltOf = ({ head: { eyes } }: Figure): number =>
  Math.atan2(eyes[1].y - eyes[0].y, eyes[1].x - eyes[0].x);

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
  // Behind clear lenses the eyes are labelled as skin, so the whole line of the frame is looked at.
  const frame = linspace(-0.5, 1.5, 15).map((share) => mix(...eyes, share));
  if (frame.filter((at) => pick(labelsOf(body), at) === Label.glasses).length > 2) return 'no_room';
  const isFrontal = symmetry(cloth) >= LEAST_SYMMETRY && cloth.height <= TALLEST_GLASSES * cloth.width;
  if (!isFrontal || Math.abs(yaw) > MOST_YAW) return 'wrong_view';
  const zoom = (GLASSES_WIDTH * halfWidth) / cloth.width;
  return sticker(
    withClearLenses(cloth),
    similarity(spotOn(cloth, 0.5, 0.42), midpoint(...eyes), zoom, tiltOf(body)),
  );
}
